package shuttle

import (
	"cmp"
	"context"

	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/shuttle/dispatch"
)

// PromiseConflictError refuses an edit of Field that would break promised rides. The edit succeeds
// once the operator has cancelled Bookings. It wraps a field error.
type PromiseConflictError struct {
	Field    string
	Bookings []Booking
}

func (e *PromiseConflictError) Error() string { return e.Unwrap().Error() }

func (e *PromiseConflictError) Unwrap() error {
	return apperror.NewFieldError(e.Field, "conflicts with %d confirmed bookings", len(e.Bookings))
}

// checkNoConflicts returns a *PromiseConflictError unless bookings is empty.
func checkNoConflicts(field string, bookings []Booking) error {
	if len(bookings) == 0 {
		return nil
	}
	return &PromiseConflictError{Field: field, Bookings: bookings}
}

// readPromisedBookings returns the confirmed bookings whose window or planned ride has not ended.
func (s *Service) readPromisedBookings(ctx context.Context, tx pgx.Tx) ([]Booking, error) {
	now := s.getNow()
	return postgres.QueryRows[Booking](ctx, tx, selectBookings+`
		WHERE status = 'confirmed' AND (dropoff_time > $1 OR window_start > $2) ORDER BY pickup_time`,
		now, now.Add(-dispatch.WindowDuration))
}

func (s Settings) checkPromises(bookings []Booking) error {
	var outsideZone, outsideHours []Booking
	for _, booking := range bookings {
		if !s.containsEndpoints(booking) {
			outsideZone = append(outsideZone, booking)
		}
		if !s.Hours.contains(*booking.WindowStart) {
			outsideHours = append(outsideHours, booking)
		}
	}
	return cmp.Or(checkNoConflicts("zone", outsideZone), checkNoConflicts("hours", outsideHours))
}

func (v Vehicle) checkPromises(bookings []Booking) error {
	if !v.Active {
		return checkNoConflicts("active", bookings)
	}
	var overCapacity []Booking
	for _, stop := range newSchedule(v, bookings).ListStops() {
		if stop.IsPickup && stop.OnBoardCount > v.SeatCount {
			overCapacity = append(overCapacity, bookings[stop.RideIndex])
		}
	}
	return checkNoConflicts("seatCount", overCapacity)
}
