package dispatch

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/geo"
)

const (
	// WindowDuration is the length of a promised pickup window.
	WindowDuration = 10 * time.Minute
	// MaxSharingDelay is how much longer than the direct drive a ride may take.
	MaxSharingDelay = 10 * time.Minute
)

// Schedule is one vehicle's rides.
type Schedule struct {
	VehicleID uuid.UUID
	SeatCount int
	// StartPosition is where the vehicle is before its first ride.
	StartPosition geo.Point
	Rides         []Ride
}

// Ride is one booking in a schedule.
type Ride struct {
	BookingID      uuid.UUID
	Pickup         geo.Point
	Dropoff        geo.Point
	PassengerCount int
	// WindowStart begins the promised pickup window, and never changes.
	WindowStart time.Time
	// PickupTime and DropoffTime are planned. They move as other rides are inserted.
	PickupTime  time.Time
	DropoffTime time.Time
	IsPickedUp  bool
	IsCompleted bool
}

// Stop is a ride's pickup or drop-off.
type Stop struct {
	// RideIndex is the ride's index in Schedule.Rides.
	RideIndex int
	IsPickup  bool
	Position  geo.Point
	Time      time.Time
	IsServed  bool
	// OnBoardCount is the number of passengers when the vehicle leaves the stop.
	OnBoardCount int
}

// ListStops returns the stops in driving order. No two have the same time, since each takes a minute.
func (s Schedule) ListStops() []Stop {
	stops := make([]Stop, 0, 2*len(s.Rides))
	for index, ride := range s.Rides {
		pickup, dropoff := ride.getStops(index)
		stops = append(stops, pickup, dropoff)
	}
	slices.SortFunc(stops, func(a, b Stop) int { return a.Time.Compare(b.Time) })

	onBoardCount := 0
	for index, stop := range stops {
		if stop.IsPickup {
			onBoardCount += s.Rides[stop.RideIndex].PassengerCount
		} else {
			onBoardCount -= s.Rides[stop.RideIndex].PassengerCount
		}
		stops[index].OnBoardCount = onBoardCount
	}
	return stops
}

func (r Ride) getStops(rideIndex int) (pickup, dropoff Stop) {
	pickup = Stop{RideIndex: rideIndex, IsPickup: true, Position: r.Pickup, Time: r.PickupTime, IsServed: r.IsPickedUp}
	dropoff = Stop{RideIndex: rideIndex, Position: r.Dropoff, Time: r.DropoffTime, IsServed: r.IsCompleted}
	return pickup, dropoff
}

func getDriveDuration(from, to geo.Point) time.Duration {
	return geo.EstimateDrive(from, to).Duration
}
