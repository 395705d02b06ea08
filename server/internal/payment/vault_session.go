package payment

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

const (
	vaultSessionLifetime = time.Hour
	// vaultSessionCleanupDelay exceeds the lifetime, so cleanup never races a card that is being saved.
	vaultSessionCleanupDelay = 2 * time.Hour
	maxOpenVaultSessions     = 30
)

type saveProfileInput struct {
	SessionID string `json:"vaultSessionId" validate:"required,max=255,singleline"`
}

// CreateVaultSession opens a card form in the user's language, which ends at returnURL.
func (s *Service) CreateVaultSession(ctx context.Context, user account.User, returnURL string) (VaultSession, error) {
	now := s.clock.Now()
	if err := s.checkOpenSessionCount(ctx, user.ID, now); err != nil {
		return VaultSession{}, err
	}
	session, err := s.provider.CreateVaultSession(ctx, returnURL, user.Language)
	if err != nil {
		return VaultSession{}, errors.Join(ErrGatewayUnavailable, err)
	}
	_, err = s.pool.Exec(ctx,
		"INSERT INTO vault_sessions (id, user_id, expires_at, next_attempt_at) VALUES ($1, $2, $3, $4)",
		session.ID, user.ID, now.Add(vaultSessionLifetime), now.Add(vaultSessionCleanupDelay))
	if postgres.ViolatesConstraint(err, "vault_sessions_user_id_fkey") {
		return VaultSession{}, apperror.ErrUnauthorized
	}
	return session, err
}

func (s *Service) checkOpenSessionCount(ctx context.Context, userID uuid.UUID, now time.Time) error {
	var openCount int
	var firstExpiresAt *time.Time
	const query = "SELECT count(*), min(expires_at) FROM vault_sessions WHERE user_id = $1 AND expires_at > $2"
	err := s.pool.QueryRow(ctx, query, userID, now).Scan(&openCount, &firstExpiresAt)
	if err == nil && openCount >= maxOpenVaultSessions {
		return apperror.ErrRateLimited.WithRetryAt(*firstExpiresAt).
			WithReason("open vault sessions per user must be at most %d", maxOpenVaultSessions)
	}
	return err
}

// SaveProfile saves the card of the user's completed vault session in place of any other card.
// A repeat returns the same profile.
func (s *Service) SaveProfile(ctx context.Context, userID uuid.UUID, sessionID string) (Profile, error) {
	card, err := s.getConfirmedCard(ctx, userID, sessionID)
	if err != nil {
		return Profile{}, err
	}
	var profile Profile
	var replacedVaultID string
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		if err := account.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if profile, err = getProfile(ctx, tx, userID); err == nil && profile.VaultSessionID == sessionID {
			return nil
		}
		if err != nil && !errors.Is(err, ErrProfileRequired) {
			return err
		}
		// A session is saved once, so a late repeat cannot restore a card that was since replaced.
		const statement = "DELETE FROM vault_sessions WHERE id = $1 RETURNING id"
		if _, err := postgres.QueryOne[struct{ ID string }](ctx, tx, statement, sessionID); err != nil {
			return err
		}
		now := s.clock.Now()
		if replacedVaultID, err = deleteProfile(ctx, tx, userID, now); err != nil {
			return err
		}
		profile = Profile{Card: card, ID: uuid.New(), VaultSessionID: sessionID, CreatedAt: now}
		profile, err = insertProfile(ctx, tx, userID, profile)
		return err
	})
	if err != nil {
		return Profile{}, err
	}
	s.tryDeleteVault(ctx, replacedVaultID)
	return profile, nil
}

// getConfirmedCard returns apperror.ErrNotFound unless the session is the user's.
func (s *Service) getConfirmedCard(ctx context.Context, userID uuid.UUID, sessionID string) (Card, error) {
	if err := validation.ValidateStruct(saveProfileInput{SessionID: sessionID}); err != nil {
		return Card{}, err
	}
	_, err := postgres.QueryOne[struct{}](ctx, s.pool, `
		SELECT FROM vault_sessions WHERE user_id = $1 AND id = $2 AND expires_at > $3
		UNION ALL
		SELECT FROM payment_profiles WHERE user_id = $1 AND vault_session_id = $2`, userID, sessionID, s.clock.Now())
	if err != nil {
		return Card{}, err
	}
	card, err := s.provider.GetVaultSession(ctx, sessionID)
	if err != nil {
		return Card{}, errors.Join(ErrGatewayUnavailable, err)
	}
	if card == nil {
		return Card{}, ErrCardNotConfirmed
	}
	return *card, nil
}
