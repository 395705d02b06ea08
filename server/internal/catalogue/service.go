// Package catalogue stores what the operator maintains: areas, pass products, points of interest
// with their photos, partner stations, the seller's details and notices.
//
// Texts are stored and returned as entered, so one language may be empty; whoever shows one to a
// visitor applies locale.Text.WithFallback. A Save method inserts or replaces the row with the
// value's ID, and generates an ID when that is zero.
package catalogue

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
)

// Service reads and edits the catalogue.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns the catalogue in pool's database.
func NewService(pool *pgxpool.Pool, serviceClock clock.Clock) *Service {
	return &Service{pool: pool, clock: serviceClock}
}

func (s *Service) getToday() clock.Date {
	return clock.DateOf(s.clock.Now())
}

// changeRow executes sql, and returns apperror.ErrNotFound if it affected no row.
func (s *Service) changeRow(ctx context.Context, sql string, args ...any) error {
	result, err := s.pool.Exec(ctx, sql, args...)
	if err == nil && result.RowsAffected() == 0 {
		return apperror.ErrNotFound
	}
	return err
}

// deleteUnsoldRow deletes a row of pass_products or pois unless its has_sales is set.
func (s *Service) deleteUnsoldRow(ctx context.Context, table string, id uuid.UUID) error {
	err := s.changeRow(ctx, `DELETE FROM `+table+` WHERE id = $1 AND NOT has_sales`, id)
	if !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	var exists bool
	if err := s.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM `+table+` WHERE id = $1)`, id).Scan(&exists); err != nil {
		return err
	}
	if exists {
		return ErrHasSales
	}
	return apperror.ErrNotFound
}

func ensureID(id uuid.UUID) uuid.UUID {
	if id == uuid.Nil {
		return uuid.New()
	}
	return id
}
