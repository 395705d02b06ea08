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
	"kinme.app/server/test/assert"
)

// New creates a migrated database, and drops it when the test ends.
func New(tb testing.TB) *pgxpool.Pool {
	tb.Helper()
	template, err := getTemplate()
	assert.NoError(tb, err)
	database := template.WithName(generateName())
	assert.NoError(tb, database.CreateFromTemplate(tb.Context(), template))
	dropOnCleanup(tb, database)

	pool, err := postgres.Connect(tb.Context(), database.URL())
	assert.NoError(tb, err)
	tb.Cleanup(pool.Close)
	return pool
}

// CreateEmpty creates a database without tables, returns its URL, and drops it when the test ends.
func CreateEmpty(tb testing.TB) string {
	tb.Helper()
	devDatabase, err := devdatabase.FromEnvironment()
	assert.NoError(tb, err)
	database := devDatabase.WithName(generateName())
	assert.NoError(tb, database.Create(tb.Context()))
	dropOnCleanup(tb, database)
	return database.URL()
}

func generateName() string {
	return "kinme_test_" + strings.ToLower(rand.Text())
}

func dropOnCleanup(tb testing.TB, database devdatabase.Database) {
	tb.Helper()
	tb.Cleanup(func() {
		// tb.Context is already cancelled when cleanups run.
		if err := database.Drop(context.WithoutCancel(tb.Context())); err != nil {
			tb.Errorf("drop database %s: %v", database.Name(), err)
		}
	})
}
