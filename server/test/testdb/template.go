package testdb

import (
	"context"
	"errors"
	"fmt"
	"hash/fnv"
	"io/fs"
	"sync"

	"kinme.app/server/dev/devdatabase"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/migrations"
)

// getTemplate returns a migrated database to copy, which is much faster than migrating. It stays on
// the server for later runs, and its name changes with the migrations.
var getTemplate = sync.OnceValues(func() (devdatabase.Database, error) {
	devDatabase, err := devdatabase.FromEnvironment()
	if err != nil {
		return devdatabase.Database{}, err
	}
	ctx := context.Background()
	template := devDatabase.WithName(fmt.Sprintf("kinme_template_%x", computeMigrationChecksum()))
	if exists, err := template.Exists(ctx); err != nil || exists {
		return template, err
	}
	return template, createTemplate(ctx, template)
})

// createTemplate migrates under a temporary name, so no process copies an incomplete template.
func createTemplate(ctx context.Context, template devdatabase.Database) (err error) {
	temporary := template.WithName(generateName())
	if err := temporary.Create(ctx); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, temporary.Drop(ctx)) }()

	pool, err := postgres.Connect(ctx, temporary.URL())
	if err != nil {
		return err
	}
	err = postgres.Migrate(pool)
	pool.Close()
	if err != nil {
		return err
	}

	// The rename fails if another package's tests have created the template in the meantime.
	renameErr := temporary.Rename(ctx, template)
	if exists, err := template.Exists(ctx); err != nil || exists {
		return err
	}
	return renameErr
}

func computeMigrationChecksum() uint64 {
	checksum := fnv.New64a()
	// The files are embedded, so neither call can fail.
	paths, _ := fs.Glob(migrations.Files, "*.sql")
	for _, path := range paths {
		content, _ := migrations.Files.ReadFile(path)
		checksum.Write(content)
	}
	return checksum.Sum64()
}
