package shuttle

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/postgres"
)

const (
	bookingColumns = `
		id, user_id, pickup, dropoff, passenger_count, requested_time, is_immediate, status, created_at,
		vehicle_id, coalesce((SELECT label FROM shuttle_vehicles WHERE id = vehicle_id), '') AS vehicle_label,
		window_start, pickup_time, dropoff_time, picked_up_at, reject_reason, alternative_time,
		cancel_reason, cancel_note`
	selectBookings = `SELECT ` + bookingColumns + ` FROM shuttle_bookings`
)

// GetBooking returns one of the user's bookings. Another user's is apperror.ErrNotFound.
func (s *Service) GetBooking(ctx context.Context, userID, bookingID uuid.UUID) (Booking, error) {
	return postgres.QueryOne[Booking](ctx, s.pool, selectBookings+` WHERE id = $1 AND user_id = $2`, bookingID, userID)
}

// GetBookingForOperator returns any user's booking.
func (s *Service) GetBookingForOperator(ctx context.Context, bookingID uuid.UUID) (Booking, error) {
	return postgres.QueryOne[Booking](ctx, s.pool, selectBookings+` WHERE id = $1`, bookingID)
}

// ListBookings returns one page of the user's bookings, newest first.
func (s *Service) ListBookings(ctx context.Context, userID uuid.UUID, cursor string) (pagination.Page[Booking], error) {
	return pagination.QueryPage(ctx, s.pool, cursor, Booking.getCursor, selectBookings+`
		WHERE user_id = $4 AND (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`, userID)
}

// DeleteUserBookings deletes all of a user's bookings, which frees their seats. It is an
// account.DeletionStep.
func DeleteUserBookings(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	// A dispatch also writes several bookings, so without this lock the two could deadlock.
	if err := lockSchedules(ctx, tx); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `DELETE FROM shuttle_bookings WHERE user_id = $1`, userID)
	return err
}

// changeBooking runs change on the locked booking and the locked schedules, and returns the booking
// as it is afterwards.
func (s *Service) changeBooking(
	ctx context.Context, bookingID uuid.UUID, change func(tx pgx.Tx, booking Booking) error,
) (Booking, error) {
	var result Booking
	err := s.changeSchedules(ctx, func(tx pgx.Tx) error {
		booking, err := postgres.QueryOne[Booking](ctx, tx, selectBookings+` WHERE id = $1 FOR UPDATE`, bookingID)
		if err != nil {
			return err
		}
		if err := change(tx, booking); err != nil {
			return err
		}
		result, err = postgres.QueryOne[Booking](ctx, tx, selectBookings+` WHERE id = $1`, bookingID)
		return err
	})
	return result, err
}
