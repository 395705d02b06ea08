package dispatch_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/shuttle/dispatch"
)

// latitudePerDriveMinute is slightly under one minute's drive, since durations are rounded up.
const latitudePerDriveMinute = 0.002138

var serviceDate = clock.NewDate(2027, time.May, 1)

func getTime(hour, minute int) time.Time {
	return clock.TimeOfDay(hour*60 + minute).On(serviceDate)
}

// getPoint returns a point on a straight road. The drive between two offsets takes their difference
// in minutes, plus 1 for the stop.
func getPoint(offset int) geo.Point {
	return geo.Point{Lat: 34.66 + float64(offset)*latitudePerDriveMinute, Lng: 138.94}
}

func newRequest(pickupOffset, dropoffOffset, passengerCount int, start time.Time) dispatch.Request {
	return dispatch.Request{
		Ride: dispatch.Ride{
			BookingID: uuid.New(), Pickup: getPoint(pickupOffset), Dropoff: getPoint(dropoffOffset),
			PassengerCount: passengerCount, WindowStart: start,
		},
		EarliestStart: getTime(9, 0),
		LatestStart:   getTime(17, 0),
	}
}

type fleet struct {
	schedules []dispatch.Schedule
	now       time.Time
}

// newFleet returns empty vehicles at offset 0, at 08:00.
func newFleet(seatCounts ...int) *fleet {
	result := &fleet{now: getTime(8, 0)}
	for _, seatCount := range seatCounts {
		schedule := dispatch.Schedule{VehicleID: uuid.New(), SeatCount: seatCount, StartPosition: getPoint(0)}
		result.schedules = append(result.schedules, schedule)
	}
	return result
}

// submitRequest decides request and applies its insertion, as the service does.
func (f *fleet) submitRequest(request dispatch.Request) dispatch.Decision {
	decision := dispatch.Decide(f.schedules, request, f.now)
	if decision.Insertion == nil {
		return decision
	}
	for _, moved := range decision.Insertion.MovedRides {
		f.removeRide(moved.BookingID)
	}
	for index, schedule := range f.schedules {
		if schedule.VehicleID == decision.Insertion.VehicleID {
			newRides := []dispatch.Ride{decision.Insertion.Ride}
			f.schedules[index].Rides = slices.Concat(schedule.Rides, decision.Insertion.MovedRides, newRides)
		}
	}
	return decision
}

func (f *fleet) confirmRequest(t *testing.T, request dispatch.Request) dispatch.Insertion {
	t.Helper()
	decision := f.submitRequest(request)
	if decision.Insertion == nil {
		t.Fatalf("request for %s was rejected, expected an insertion", request.Ride.WindowStart)
	}
	return *decision.Insertion
}

func (f *fleet) removeRide(bookingID uuid.UUID) {
	hasID := func(ride dispatch.Ride) bool { return ride.BookingID == bookingID }
	for index, schedule := range f.schedules {
		f.schedules[index].Rides = slices.DeleteFunc(schedule.Rides, hasID)
	}
}

func (f *fleet) listRides() []dispatch.Ride {
	var rides []dispatch.Ride
	for _, schedule := range f.schedules {
		rides = append(rides, schedule.Rides...)
	}
	return rides
}

func formatPlannedTimes(ride dispatch.Ride) string {
	return ride.PickupTime.Format("15:04") + "-" + ride.DropoffTime.Format("15:04")
}
