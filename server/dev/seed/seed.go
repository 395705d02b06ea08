// Package seed fills a development database with sample data and test logins.
package seed

import (
	"context"

	"kinme.app/server/internal/app"
)

// The test logins. They sign in with a mailed code, like every other account.
const (
	VisitorEmail = "traveller@example.com"
	AdminEmail   = "admin@example.com"
)

// Apply saves the sample data that the database lacks. It replaces no row, so a developer's edits
// survive a restart.
func Apply(ctx context.Context, server *app.App) error {
	return seedCatalogue(ctx, server)
}
