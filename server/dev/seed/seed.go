// Package seed fills a development database with sample data and test logins.
package seed

import (
	"context"
	"fmt"

	"kinme.app/server/internal/app"
)

// The test logins. They sign in with a mailed code, like every other account.
const (
	VisitorEmail = "traveller@example.com"
	AdminEmail   = "admin@example.com"
)

// Apply saves the sample data in a new database, and makes it searchable before it returns. It
// replaces no row, so a developer's edits survive a restart.
func Apply(ctx context.Context, server *app.App) error {
	if err := seedCatalogue(ctx, server); err != nil {
		return fmt.Errorf("catalogue: %w", err)
	}
	if err := seedShuttle(ctx, server.Shuttles); err != nil {
		return fmt.Errorf("shuttle: %w", err)
	}
	return server.Journeys.Refresh(ctx)
}
