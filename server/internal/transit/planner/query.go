package planner

import (
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// Query is a routing.ItineraryQuery with its places resolved.
type Query struct {
	From, To  Endpoint
	Time      time.Time
	ArriveBy  bool
	Coverages []routing.Coverage
	Shuttle   *routing.ShuttleAvailability
	// onlyDate, if set, limits the search to the runs of one service date.
	onlyDate clock.Date
}

// Endpoint is an origin or a destination.
type Endpoint struct {
	Position geo.Point
	// ChildStops is set if the endpoint is a stop. Each of them is reached without a walk.
	ChildStops []timetable.ChildStopIndex
}

// Itinerary is a journey from origin to destination. All its times include real-time delays.
type Itinerary struct {
	Depart, Arrive time.Time
	// TransferCount counts changes of vehicle, including those to and from a shuttle.
	TransferCount int
	Legs          []Leg
}

// Leg is one walk or one ride.
type Leg struct {
	Mode           routing.Mode
	From, To       Waypoint
	Depart, Arrive time.Time
	// Ride is set on bus and train legs.
	Ride *Ride
}

// NoChildStop is Waypoint.ChildStop at an Endpoint's own position.
const NoChildStop timetable.ChildStopIndex = -1

// Waypoint is where a leg starts or ends.
type Waypoint struct {
	Position  geo.Point
	ChildStop timetable.ChildStopIndex
}

// Ride is the part of a run between two positions in its trip.
type Ride struct {
	Run                      timetable.Run
	FromPosition, ToPosition int
	// StaysOnBoard means that the vehicle of the previous leg continues as this run.
	StaysOnBoard bool
}

// GetServiceDate returns the service date of the first ride, or else the date of the departure.
func (i Itinerary) GetServiceDate() clock.Date {
	for _, leg := range i.Legs {
		if leg.Ride != nil {
			return leg.Ride.Run.ServiceDate
		}
	}
	return clock.DateOf(i.Depart)
}
