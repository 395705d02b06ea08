// Package shuttle books free shared rides inside one zone, and assigns them to vehicles.
//
// Transactions take their locks in this order: the user, the schedules (lockSchedules), bookings.
package shuttle

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/mail"
)

// Dependencies holds what a Service calls.
type Dependencies struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Mail   *mail.Client
	Logger *slog.Logger
}

// Service manages the shuttle's settings, vehicles and bookings.
type Service struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	mail   *mail.Client
	logger *slog.Logger
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		pool: dependencies.Pool, clock: dependencies.Clock, mail: dependencies.Mail, logger: dependencies.Logger,
	}
}

// getNow returns the time in whole seconds, so that planned times survive storage unchanged.
func (s *Service) getNow() time.Time {
	return s.clock.Now().Truncate(time.Second)
}

// lockSchedules serialises, across replicas, everything that reads a schedule in order to change it.
func lockSchedules(ctx context.Context, tx pgx.Tx) error {
	_, err := tx.Exec(ctx, `SELECT FROM shuttle_settings FOR UPDATE`)
	return err
}

// changeSchedules runs change in a transaction that holds lockSchedules' lock.
func (s *Service) changeSchedules(ctx context.Context, change func(tx pgx.Tx) error) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := lockSchedules(ctx, tx); err != nil {
			return err
		}
		return change(tx)
	})
}
