package migrations_test

import (
	"context"
	"strings"
	"testing"

	"kinme.app/server/dev/devdatabase"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testdb"
)

func createASCIIDatabase(t *testing.T) devdatabase.Database {
	t.Helper()
	devDatabase, err := devdatabase.FromEnvironment()
	assert.NoError(t, err)
	pool := testdb.New(t)
	database := devDatabase.WithName(pool.Config().ConnConfig.Database + "_ascii")
	_, err = pool.Exec(t.Context(), "CREATE DATABASE "+database.Name()+" TEMPLATE template0 ENCODING SQL_ASCII LOCALE 'C'")
	assert.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.WithoutCancel(t.Context()))) })
	return database
}

func TestMigrationRefusesDatabaseThatIsNotUTF8(t *testing.T) {
	pool, err := postgres.Connect(t.Context(), createASCIIDatabase(t).URL())
	assert.NoError(t, err)
	defer pool.Close()

	err = postgres.Migrate(pool)

	if expected := "encoding must be UTF8, got SQL_ASCII"; err == nil || !strings.Contains(err.Error(), expected) {
		t.Errorf("Migrate error = %v, expected it to contain %q", err, expected)
	}
}
