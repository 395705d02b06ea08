package shuttle

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/shuttle/dispatch"
)

const (
	pendingTimeout = 5 * time.Minute
	// adjacentDateMargin includes the rides of the previous and next dates that can reach across midnight.
	adjacentDateMargin = 3 * time.Hour
)

// decideBooking confirms or rejects a booking that is still pending, and leaves any other unchanged.
func (s *Service) decideBooking(ctx context.Context, bookingID uuid.UUID) (Booking, error) {
	return s.changeBooking(ctx, bookingID, func(tx pgx.Tx, booking Booking) error {
		if booking.Status != StatusPending {
			return nil
		}
		now := s.getNow()
		if now.Sub(booking.CreatedAt) >= pendingTimeout {
			return saveRejection(ctx, tx, bookingID, RejectReasonTimedOut, nil)
		}
		decision, err := findDecision(ctx, tx, booking, now)
		if err != nil {
			return err
		}
		if decision.Insertion == nil {
			return saveRejection(ctx, tx, bookingID, RejectReasonNoVehicle, decision.AlternativeTime)
		}
		return saveInsertion(ctx, tx, *decision.Insertion)
	})
}

// findDecision applies the settings again, because they can change while a booking is pending.
func findDecision(ctx context.Context, tx pgx.Tx, booking Booking, now time.Time) (dispatch.Decision, error) {
	settings, err := readSettings(ctx, tx)
	if err != nil || !settings.containsEndpoints(booking) {
		return dispatch.Decision{}, err
	}
	date := clock.DateOf(booking.RequestedTime)
	schedules, err := readSchedules(ctx, tx, settings, date)
	if err != nil {
		return dispatch.Decision{}, err
	}
	request := dispatch.Request{Ride: booking.toRide(), IsImmediate: booking.IsImmediate}
	request.EarliestStart, request.LatestStart = settings.Hours.getRange(date)
	if bookingHorizon := now.Add(maxAdvanceDuration); request.LatestStart.After(bookingHorizon) {
		request.LatestStart = bookingHorizon
	}
	return dispatch.Decide(schedules, request, now), nil
}

// readSchedules returns the active vehicles' schedules. Completed rides tell where a vehicle is.
func readSchedules(ctx context.Context, tx pgx.Tx, settings Settings, date clock.Date) ([]dispatch.Schedule, error) {
	vehicles, err := postgres.QueryRows[Vehicle](ctx, tx, selectVehicles+` WHERE active ORDER BY label`)
	if err != nil {
		return nil, err
	}
	bookings, err := postgres.QueryRows[Booking](ctx, tx, selectBookings+`
		WHERE status IN ('confirmed', 'completed') AND window_start >= $1 AND window_start < $2`,
		date.Start().Add(-adjacentDateMargin), date.AddDays(1).Start().Add(adjacentDateMargin))
	schedules := make([]dispatch.Schedule, len(vehicles))
	for index, vehicle := range vehicles {
		schedules[index] = newSchedule(vehicle, filterByVehicle(bookings, vehicle.ID))
		schedules[index].StartPosition = settings.getZoneCentroid()
	}
	return schedules, err
}

func saveRejection(
	ctx context.Context, tx pgx.Tx, bookingID uuid.UUID, reason RejectReason, alternativeTime *time.Time,
) error {
	_, err := tx.Exec(ctx,
		`UPDATE shuttle_bookings SET status = 'rejected', reject_reason = $2, alternative_time = $3 WHERE id = $1`,
		bookingID, reason, alternativeTime)
	return err
}

func saveInsertion(ctx context.Context, tx pgx.Tx, insertion dispatch.Insertion) error {
	var batch pgx.Batch
	ride := insertion.Ride
	batch.Queue(`
		UPDATE shuttle_bookings
		SET status = 'confirmed', vehicle_id = $2, window_start = $3, pickup_time = $4, dropoff_time = $5
		WHERE id = $1`, ride.BookingID, insertion.VehicleID, ride.WindowStart, ride.PickupTime, ride.DropoffTime)
	for _, moved := range insertion.MovedRides {
		batch.Queue(`UPDATE shuttle_bookings SET pickup_time = $2, dropoff_time = $3 WHERE id = $1`,
			moved.BookingID, moved.PickupTime, moved.DropoffTime)
	}
	return tx.SendBatch(ctx, &batch).Close()
}
