package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"kinme.app/server/internal/app"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/transit"
)

func runServe(ctx context.Context, call invocation) error {
	settings, err := loadSettings(call.environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(call.output, nil))
	pool, err := connectDatabase(ctx, call)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.CheckSchema(ctx, pool); err != nil {
		return err
	}
	provider, err := transit.NewProvider(transit.Options{
		Directory: settings.GTFSDirectory, Clock: clock.System{}, Logger: logger,
	})
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, app.Dependencies{
		Logger: logger, Clock: clock.System{}, Pool: pool, Routing: provider,
	})
	if err != nil {
		return err
	}
	server.Jobs = append(server.Jobs, provider.ListJobs()...)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}
