package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"kinme.app/server/migrations"
)

const undefinedTableCode = "42P01"

// CheckSchema returns an error unless every embedded migration is applied. It accepts a newer
// schema, on which the previous release still runs during a rolling upgrade.
func CheckSchema(ctx context.Context, querier Querier) error {
	requiredVersion, err := findLatestVersion()
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	version, isDirty, err := readSchemaVersion(ctx, querier)
	switch {
	case err != nil:
		return fmt.Errorf("read the schema version: %w", err)
	case isDirty:
		return fmt.Errorf("migration %d is still running or has failed", version)
	case version < requiredVersion:
		return fmt.Errorf("schema version must be at least %d, got %d; run `kinme migrate`", requiredVersion, version)
	}
	return nil
}

// readSchemaVersion returns version 0 for a database that was never migrated.
func readSchemaVersion(ctx context.Context, querier Querier) (version uint, isDirty bool, err error) {
	err = querier.QueryRow(ctx, "SELECT version, dirty FROM schema_migrations").Scan(&version, &isDirty)
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	if errors.Is(err, pgx.ErrNoRows) || (isPgError && pgError.Code == undefinedTableCode) {
		return 0, false, nil
	}
	return version, isDirty, err
}

func findLatestVersion() (uint, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return 0, err
	}
	latest, err := source.Parse(entries[len(entries)-1].Name())
	if err != nil {
		return 0, err
	}
	return latest.Version, nil
}
