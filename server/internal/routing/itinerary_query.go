package routing

import (
	"slices"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
)

// ItineraryQuery is a journey search.
type ItineraryQuery struct {
	From     Location
	To       Location
	Time     time.Time
	ArriveBy bool
	// Coverages, if not empty, limits the search to bus and train legs that one of them covers.
	Coverages []Coverage
	// Shuttle, if set, allows a shuttle as the first, last or only leg.
	Shuttle *ShuttleAvailability
}

// Location is a Place.ID or any child stop's id, or else a position.
type Location struct {
	PlaceID  string
	Position geo.Point
}

// Coverage is the modes and area of a pass product.
type Coverage struct {
	Modes []Mode
	Area  geo.Polygon
}

// CoversStop reports whether a leg in mode may start or end at position.
func (c Coverage) CoversStop(mode Mode, position geo.Point) bool {
	return slices.Contains(c.Modes, mode) && c.Area.Contains(position)
}

// CoversLeg reports whether the leg's mode is included and both of its stops lie in the area.
func (c Coverage) CoversLeg(leg Leg) bool {
	return c.CoversStop(leg.Mode, leg.From.Position) && c.CoversStop(leg.Mode, leg.To.Position)
}

// ShuttleAvailability says where and for when a shuttle can be booked.
type ShuttleAvailability struct {
	Zone geo.Polygon
	// A pickup is possible daily from Opens to Closes, both included.
	Opens  clock.TimeOfDay
	Closes clock.TimeOfDay
	// EarliestPickup and LatestPickup bound the times that can still be booked.
	EarliestPickup time.Time
	LatestPickup   time.Time
}
