// Command devserver runs the server for development, with local stand-ins for mail, payment and
// real-time data, sample data and test logins.
package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/dev/devdatabase"
	"kinme.app/server/dev/seed"
	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/app"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/test/fakesmtp"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "devserver:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	database, err := devdatabase.FromEnvironment()
	if err != nil {
		return err
	}
	if os.Getenv("DEV_TEMPORARY_DATABASE") == "true" {
		database = database.WithName("kinme_temporary_" + strings.ToLower(rand.Text()))
		defer func() { err = errors.Join(err, database.Drop(context.WithoutCancel(ctx))) }()
	}
	pool, err := prepareDatabase(ctx, database)
	if err != nil {
		return err
	}
	defer pool.Close()
	inbox, err := fakesmtp.Start(ctx)
	if err != nil {
		return err
	}
	defer inbox.Close()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", getHTTPAddress())
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	loopbackURL := fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port)
	settings, err := loadSettings(database.URL(), inbox.URL, loopbackURL)
	if err != nil {
		return err
	}

	mux := http.NewServeMux()
	devClock := &adjustableClock{}
	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn}))
	provider, err := newRoutingProvider(mux, settings.GTFSDirectory, loopbackURL, devClock, logger)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, settings, app.Dependencies{Logger: logger, Clock: devClock, Pool: pool, Routing: provider})
	if err != nil {
		return err
	}
	server.Jobs = append(server.Jobs, provider.ListJobs()...)

	mux.Handle("/", server.Handler)
	addMailRoute(mux, inbox)
	addClockRoute(mux, devClock)
	addPaymentRoutes(mux, server)
	server.Handler = allowPreviewOrigin(mux)

	if _, err := admin.Add(ctx, pool, seed.AdminEmail); err != nil {
		return fmt.Errorf("add the test admin: %w", err)
	}
	if os.Getenv("DEV_SEED") != "false" {
		if err := seed.Apply(ctx, server); err != nil {
			return fmt.Errorf("seed the sample data: %w", err)
		}
	}
	printAddresses(settings.PublicBaseURL)
	return server.Serve(ctx, listener)
}

func prepareDatabase(ctx context.Context, database devdatabase.Database) (*pgxpool.Pool, error) {
	if err := database.Create(ctx); err != nil {
		return nil, err
	}
	pool, err := postgres.Connect(ctx, database.URL())
	if err != nil {
		return nil, err
	}
	if err := postgres.Migrate(pool); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

func printAddresses(baseURL string) {
	fmt.Printf(`
Kinme dev server
  API          %[1]s
  Back office  %[1]s/admin
  Visitor      %[2]s (or any other address)
  Admin        %[3]s
  Mailed codes %[1]s/dev/mail?to=%[2]s
  Test card    4242 4242 4242 4242

`, baseURL, seed.VisitorEmail, seed.AdminEmail)
}
