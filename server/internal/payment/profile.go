package payment

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

const profileColumns = "id, vault_session_id, vault_id, brand, last4, exp_month, exp_year, created_at"

// Profile is a user's saved card.
type Profile struct {
	Card
	ID             uuid.UUID
	VaultSessionID string
	CreatedAt      time.Time
}

// GetProfile returns the user's profile, or ErrProfileRequired.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (Profile, error) {
	return getProfile(ctx, s.pool, userID)
}

// GetChargeableCard returns the user's card, or ErrProfileRequired or ErrCardExpired.
func GetChargeableCard(ctx context.Context, querier postgres.Querier, userID uuid.UUID, now time.Time) (Card, error) {
	profile, err := getProfile(ctx, querier, userID)
	if err == nil && profile.IsExpired(now) {
		return Card{}, ErrCardExpired
	}
	return profile.Card, err
}

// DeleteProfile deletes the user's profile, if there is one, and its vault.
func (s *Service) DeleteProfile(ctx context.Context, userID uuid.UUID) error {
	vaultID, err := deleteProfile(ctx, s.pool, userID, s.clock.Now())
	if err == nil {
		s.tryDeleteVault(ctx, vaultID)
	}
	return err
}

// DeleteUserData is an account.DeletionStep. It leaves the vault for DeleteUnusedVaults.
func (s *Service) DeleteUserData(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := deleteProfile(ctx, tx, userID, s.clock.Now())
	return err
}

func getProfile(ctx context.Context, querier postgres.Querier, userID uuid.UUID) (Profile, error) {
	const query = "SELECT " + profileColumns + " FROM payment_profiles WHERE user_id = $1"
	profile, err := postgres.QueryOne[Profile](ctx, querier, query, userID)
	if errors.Is(err, apperror.ErrNotFound) {
		return Profile{}, ErrProfileRequired
	}
	return profile, err
}

func insertProfile(ctx context.Context, tx pgx.Tx, userID uuid.UUID, profile Profile) (Profile, error) {
	return postgres.QueryOne[Profile](ctx, tx, `
		INSERT INTO payment_profiles (user_id, `+profileColumns+`) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		RETURNING `+profileColumns,
		userID, profile.ID, profile.VaultSessionID, profile.VaultID, profile.Brand, profile.Last4,
		profile.ExpMonth, profile.ExpYear, profile.CreatedAt)
}

// deleteProfile queues the profile's vault for deletion and returns its id, or "" without a profile.
func deleteProfile(ctx context.Context, querier postgres.Querier, userID uuid.UUID, now time.Time) (string, error) {
	var vaultID string
	err := querier.QueryRow(ctx, `
		WITH deleted AS (DELETE FROM payment_profiles WHERE user_id = $1 RETURNING vault_id)
		INSERT INTO unused_vaults (id, next_attempt_at) SELECT vault_id, $2 FROM deleted
		ON CONFLICT DO NOTHING
		RETURNING id`, userID, now).Scan(&vaultID)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", nil
	}
	return vaultID, err
}
