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

// Apply is not implemented yet.
func Apply(context.Context, *app.App) error { return nil }
