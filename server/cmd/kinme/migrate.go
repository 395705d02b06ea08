package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/postgres"
)

func runMigrate(ctx context.Context, call invocation) error {
	pool, err := connectDatabase(ctx, call)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.Migrate(pool); err != nil {
		return err
	}
	fmt.Fprintln(call.output, "The schema is up to date.")
	return nil
}

func connectDatabase(ctx context.Context, call invocation) (*pgxpool.Pool, error) {
	databaseURL := call.environment["DATABASE_URL"]
	if databaseURL == "" {
		return nil, errors.New("DATABASE_URL is required")
	}
	pool, err := postgres.Connect(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	return pool, nil
}
