// Package account manages users, their sessions and the one-time codes that sign them in.
package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/ratelimit"
)

// DeletionStep clears one package's data about a user, or returns an error to refuse the deletion.
// It runs in the deletion's transaction, with the user's row locked.
type DeletionStep func(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error

// Dependencies holds what a Service uses.
type Dependencies struct {
	Pool          *pgxpool.Pool
	Clock         clock.Clock
	Mail          *mail.Client
	Codes         *CodeIssuer
	DeletionSteps []DeletionStep
}

// Service manages users and their sessions.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	mail          *mail.Client
	codes         *CodeIssuer
	deletionSteps []DeletionStep
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		pool:          dependencies.Pool,
		clock:         dependencies.Clock,
		mail:          dependencies.Mail,
		codes:         dependencies.Codes,
		deletionSteps: dependencies.DeletionSteps,
	}
}

// DeleteExpiredRows deletes expired sessions, rate limit events and codes of every purpose.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	now := s.clock.Now()
	batch := &pgx.Batch{}
	batch.Queue("DELETE FROM sessions WHERE expires_at <= $1", now)
	batch.Queue("DELETE FROM one_time_codes WHERE expires_at <= $1", now)
	return errors.Join(s.pool.SendBatch(ctx, batch).Close(), ratelimit.DeleteExpiredEvents(ctx, s.pool, now))
}
