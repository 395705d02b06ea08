package account

import (
	"context"
	"crypto/rand"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/blake2b"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

const (
	sessionLifetime = 90 * 24 * time.Hour
	// sessionRenewalInterval keeps a burst of requests from writing the session's row each time.
	sessionRenewalInterval = time.Minute
)

// Session is the result of a sign-in. Only a hash of Token is stored.
type Session struct {
	Token string
	User  User
}

type sessionRow struct {
	User
	ExpiresAt time.Time
}

// Authenticate returns the user whose session has token, and renews that session. It returns
// apperror.ErrUnauthorized for a token that is unknown, revoked or expired.
func (s *Service) Authenticate(ctx context.Context, token string) (User, error) {
	now := s.clock.Now()
	tokenHash := HashToken(token)
	session, err := postgres.QueryOne[sessionRow](ctx, s.pool, `
		SELECT `+userColumns+`, expires_at
		FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE token_hash = $1 AND expires_at > $2`, tokenHash, now)
	if errors.Is(err, apperror.ErrNotFound) {
		return User{}, apperror.ErrUnauthorized
	}
	if err != nil {
		return User{}, err
	}
	if expiresAt := now.Add(sessionLifetime); expiresAt.Sub(session.ExpiresAt) >= sessionRenewalInterval {
		_, err = s.pool.Exec(ctx, "UPDATE sessions SET expires_at = $2 WHERE token_hash = $1", tokenHash, expiresAt)
	}
	return session.User, err
}

// RevokeSession deletes the session that has token.
func (s *Service) RevokeSession(ctx context.Context, token string) error {
	_, err := s.pool.Exec(ctx, "DELETE FROM sessions WHERE token_hash = $1", HashToken(token))
	return err
}

// HashToken returns the stored form of a random token. Its entropy makes a key unnecessary.
func HashToken(token string) []byte {
	hash := blake2b.Sum256([]byte(token))
	return hash[:]
}

func insertSession(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) (token string, err error) {
	token = rand.Text()
	const statement = "INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)"
	_, err = tx.Exec(ctx, statement, HashToken(token), userID, now.Add(sessionLifetime))
	return token, err
}
