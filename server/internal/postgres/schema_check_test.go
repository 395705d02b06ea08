package postgres_test

import (
	"strings"
	"testing"

	"golang.org/x/sync/errgroup"

	"kinme.app/server/internal/postgres"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testdb"
)

func checkSchemaAfter(t *testing.T, statement string) error {
	t.Helper()
	pool := testdb.New(t)
	_, err := pool.Exec(t.Context(), statement)
	assert.NoError(t, err)
	return postgres.CheckSchema(t.Context(), pool)
}

func TestCheckSchemaRefusesIncompleteSchema(t *testing.T) {
	for name, testCase := range map[string]struct{ statement, expectedText string }{
		"one migration behind": {"UPDATE schema_migrations SET version = version - 1", "run `kinme migrate`"},
		"failed migration":     {"UPDATE schema_migrations SET dirty = true", "has failed"},
	} {
		t.Run(name, func(t *testing.T) {
			err := checkSchemaAfter(t, testCase.statement)

			if err == nil || !strings.Contains(err.Error(), testCase.expectedText) {
				t.Errorf("error = %v, expected it to contain %q", err, testCase.expectedText)
			}
		})
	}
}

func TestCheckSchemaAcceptsNewerSchema(t *testing.T) {
	assert.NoError(t, checkSchemaAfter(t, "UPDATE schema_migrations SET version = version + 1"))
}

func TestConcurrentMigrationsCompleteSchema(t *testing.T) {
	pool, err := postgres.Connect(t.Context(), testdb.CreateEmpty(t))
	assert.NoError(t, err)
	t.Cleanup(pool.Close)

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return postgres.Migrate(pool) })
	}

	assert.NoError(t, group.Wait())
	assert.NoError(t, postgres.CheckSchema(t.Context(), pool))
}
