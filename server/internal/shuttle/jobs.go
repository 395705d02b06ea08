package shuttle

import (
	"context"
	"errors"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/shuttle/dispatch"
)

const (
	// completionDelay is how long after its pickup window a ride completes by itself.
	completionDelay = time.Hour
	jobBatchSize    = 100
)

// DecidePendingBookings decides the bookings that their requests left pending, oldest first. One
// that has been pending for pendingTimeout is rejected.
func (s *Service) DecidePendingBookings(ctx context.Context) error {
	bookings, err := postgres.QueryRows[Booking](ctx, s.pool,
		selectBookings+` WHERE status = 'pending' ORDER BY created_at, id LIMIT $1`, jobBatchSize)
	for _, booking := range bookings {
		// The booking is not found if its account has been deleted since the query.
		if _, decisionErr := s.decideBooking(ctx, booking.ID); !errors.Is(decisionErr, apperror.ErrNotFound) {
			err = errors.Join(err, decisionErr)
		}
	}
	return err
}

// CompleteFinishedRides completes the rides that nobody marked, so that none is held for ever.
func (s *Service) CompleteFinishedRides(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE shuttle_bookings SET status = 'completed' WHERE id IN (
			SELECT id FROM shuttle_bookings WHERE status = 'confirmed' AND window_start <= $1 FOR UPDATE SKIP LOCKED
		)`, s.getNow().Add(-dispatch.WindowDuration-completionDelay))
	return err
}
