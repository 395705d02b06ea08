// Package testdb gives each test its own migrated database on the DEV_DATABASE_URL server.
package testdb

import (
	"context"
	"crypto/rand"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/dev/devdatabase"
	"kinme.app/server/internal/postgres"
)

// New creates and migrates a database, and drops it when the test ends.
func New(tb testing.TB) *pgxpool.Pool {
	tb.Helper()
	pool, err := postgres.Connect(tb.Context(), CreateEmpty(tb))
	if err != nil {
		tb.Fatal(err)
	}
	tb.Cleanup(pool.Close)
	if err := postgres.Migrate(pool); err != nil {
		tb.Fatal(err)
	}
	return pool
}

// CreateEmpty creates a database without tables, returns its URL, and drops it when the test ends.
func CreateEmpty(tb testing.TB) string {
	tb.Helper()
	devDatabase, err := devdatabase.FromEnvironment()
	if err != nil {
		tb.Fatal(err)
	}
	database := devDatabase.WithName("kinme_test_" + strings.ToLower(rand.Text()))
	if err := database.Create(tb.Context()); err != nil {
		tb.Fatal(err)
	}
	tb.Cleanup(func() {
		// tb.Context is already cancelled when cleanups run.
		if err := database.Drop(context.WithoutCancel(tb.Context())); err != nil {
			tb.Errorf("drop database %s: %v", database.Name(), err)
		}
	})
	return database.URL()
}
