// Package admin manages the operator's admins, their sessions and the audit log. It shares no
// table, code or token with visitors' accounts.
package admin

import (
	"context"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

// Add lets emailText sign in, and returns the normalized address. A repeat succeeds.
func Add(ctx context.Context, querier postgres.Querier, emailText string) (string, error) {
	email, err := account.ParseEmail(emailText)
	if err != nil {
		return "", err
	}
	_, err = querier.Exec(ctx, "INSERT INTO admins (email) VALUES ($1) ON CONFLICT DO NOTHING", email)
	return email, err
}

// Remove deletes an admin with all of its sessions, and returns the normalized address.
func Remove(ctx context.Context, querier postgres.Querier, emailText string) (string, error) {
	email, err := account.ParseEmail(emailText)
	if err != nil {
		return "", err
	}
	result, err := querier.Exec(ctx, "DELETE FROM admins WHERE email = $1", email)
	if err == nil && result.RowsAffected() == 0 {
		return "", apperror.ErrNotFound.WithReason("%s is not an admin", email)
	}
	return email, err
}
