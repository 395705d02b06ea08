package shuttle

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
)

// earlyPickupTolerance bounds how long before its window a ride can be marked. A served stop fixes
// every stop before it, so marking a later ride by mistake would block the vehicle until then.
const earlyPickupTolerance = 30 * time.Minute

// MarkPickedUp records that the passengers have boarded. A repeat keeps the first time.
func (s *Service) MarkPickedUp(ctx context.Context, bookingID uuid.UUID) (Booking, error) {
	return s.changeBooking(ctx, bookingID, func(tx pgx.Tx, booking Booking) error {
		if booking.PickedUpAt != nil {
			return nil
		}
		if err := s.checkRideIsDue(booking, earlyPickupTolerance); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE shuttle_bookings SET picked_up_at = $2 WHERE id = $1`, bookingID, s.getNow())
		return err
	})
}

// MarkCompleted records that the passengers have alighted. A repeat succeeds.
func (s *Service) MarkCompleted(ctx context.Context, bookingID uuid.UUID) (Booking, error) {
	return s.changeBooking(ctx, bookingID, func(tx pgx.Tx, booking Booking) error {
		if booking.Status == StatusCompleted {
			return nil
		}
		if err := s.checkRideIsDue(booking, earlyPickupTolerance); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `UPDATE shuttle_bookings SET status = 'completed' WHERE id = $1`, bookingID)
		return err
	})
}

// MarkNoShow cancels a booking whose window has started and whose passengers are absent. A repeat
// succeeds.
func (s *Service) MarkNoShow(ctx context.Context, bookingID uuid.UUID) (Booking, error) {
	return s.changeBooking(ctx, bookingID, func(tx pgx.Tx, booking Booking) error {
		if booking.Status == StatusCancelled {
			return nil
		}
		if err := s.checkRideIsDue(booking, 0); err != nil {
			return err
		}
		return saveCancellation(ctx, tx, booking, cancellation{reason: CancelReasonNoShow})
	})
}

// checkRideIsDue returns apperror.ErrConflict unless booking is confirmed and its window starts
// within tolerance. For a ride that is not due yet, the error has a RetryAt.
func (s *Service) checkRideIsDue(booking Booking, tolerance time.Duration) error {
	if booking.Status != StatusConfirmed {
		return apperror.ErrConflict.WithReason("status must be confirmed, got %s", booking.Status)
	}
	if dueTime := booking.WindowStart.Add(-tolerance); s.getNow().Before(dueTime) {
		return apperror.ErrConflict.WithReason("the pickup window has not started").WithRetryAt(dueTime)
	}
	return nil
}
