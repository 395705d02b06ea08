package shuttle

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/shuttle/dispatch"
)

// DaySchedule is one vehicle's stops on one date, in driving order.
type DaySchedule struct {
	Vehicle Vehicle
	Stops   []Stop
}

// Stop is a pickup or drop-off as the driver needs it.
type Stop struct {
	dispatch.Stop
	// Point is the booking's Pickup or Dropoff.
	Point       Point
	Booking     Booking
	VisitorName string
}

// ListDaySchedules returns the confirmed and completed rides whose window starts on date, for every
// vehicle that is active or has such a ride.
func (s *Service) ListDaySchedules(ctx context.Context, date clock.Date) ([]DaySchedule, error) {
	vehicles, err := s.ListVehicles(ctx)
	if err != nil {
		return nil, err
	}
	bookings, nameByUserID, err := s.readDayBookings(ctx, date)
	if err != nil {
		return nil, err
	}
	var schedules []DaySchedule
	for _, vehicle := range vehicles {
		if vehicleBookings := filterByVehicle(bookings, vehicle.ID); vehicle.Active || len(vehicleBookings) > 0 {
			schedules = append(schedules, newDaySchedule(vehicle, vehicleBookings, nameByUserID))
		}
	}
	return schedules, nil
}

func (s *Service) readDayBookings(ctx context.Context, date clock.Date) ([]Booking, map[uuid.UUID]string, error) {
	type namedBooking struct {
		Booking
		VisitorName string
	}
	rows, err := postgres.QueryRows[namedBooking](ctx, s.pool, `
		SELECT `+bookingColumns+`, (SELECT display_name FROM users WHERE id = user_id) AS visitor_name
		FROM shuttle_bookings
		WHERE status IN ('confirmed', 'completed') AND window_start >= $1 AND window_start < $2`,
		date.Start(), date.AddDays(1).Start())
	bookings, nameByUserID := make([]Booking, len(rows)), map[uuid.UUID]string{}
	for index, row := range rows {
		bookings[index], nameByUserID[row.UserID] = row.Booking, row.VisitorName
	}
	return bookings, nameByUserID, err
}

func newDaySchedule(vehicle Vehicle, bookings []Booking, nameByUserID map[uuid.UUID]string) DaySchedule {
	schedule := DaySchedule{Vehicle: vehicle}
	for _, plannedStop := range newSchedule(vehicle, bookings).ListStops() {
		booking := bookings[plannedStop.RideIndex]
		stop := Stop{Stop: plannedStop, Point: booking.Dropoff, Booking: booking, VisitorName: nameByUserID[booking.UserID]}
		if stop.IsPickup {
			stop.Point = booking.Pickup
		}
		schedule.Stops = append(schedule.Stops, stop)
	}
	return schedule
}

// newSchedule returns a schedule whose rides have the indexes of bookings.
func newSchedule(vehicle Vehicle, bookings []Booking) dispatch.Schedule {
	schedule := dispatch.Schedule{VehicleID: vehicle.ID, SeatCount: vehicle.SeatCount}
	for _, booking := range bookings {
		schedule.Rides = append(schedule.Rides, booking.toRide())
	}
	return schedule
}

func filterByVehicle(assignedBookings []Booking, vehicleID uuid.UUID) []Booking {
	return slices.DeleteFunc(slices.Clone(assignedBookings), func(booking Booking) bool {
		return *booking.VehicleID != vehicleID
	})
}
