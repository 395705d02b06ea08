package timetable

import (
	"cmp"
	"slices"
	"sync"

	"kinme.app/server/internal/transit/gtfs"
)

// scheduledDeparture is a trip leaving a stop, on any of its service dates.
type scheduledDeparture struct {
	time     Seconds
	trip     TripIndex
	service  ServiceIndex
	position int32
	// line is the first route with this route's name. Many feeds give each branch a route of its own.
	line RouteIndex
}

type patternPosition struct {
	pattern  *Pattern
	position int32
}

// indexDepartures prepares each stop's departures in order of time, to be built on first use.
func (t *Timetable) indexDepartures() {
	positionsByStop := make([][]patternPosition, len(t.Stops))
	for index, pattern := range t.Patterns {
		for position, patternStop := range pattern.Stops {
			if patternStop.CanBoard {
				stop := t.ChildStops[t.Nodes[patternStop.Node].ChildStop].Stop
				positionsByStop[stop] = append(positionsByStop[stop], patternPosition{&t.Patterns[index], int32(position)})
			}
		}
	}
	for stop, positions := range positionsByStop {
		t.Stops[stop].getDepartures = sync.OnceValue(func() []scheduledDeparture { return t.sortDepartures(positions) })
	}
}

func (t *Timetable) sortDepartures(positions []patternPosition) []scheduledDeparture {
	var departures []scheduledDeparture
	for _, at := range positions {
		name := t.GetRoute(at.pattern.Trips[0]).Name
		line := RouteIndex(slices.IndexFunc(t.Routes, func(route Route) bool { return route.Name == name }))
		for _, trip := range at.pattern.Trips {
			departures = append(departures, scheduledDeparture{
				time:     t.Trips[trip].Times[at.position].Departure,
				trip:     trip,
				service:  t.Trips[trip].Service,
				position: at.position,
				line:     line,
			})
		}
	}
	slices.SortFunc(departures, func(a, b scheduledDeparture) int {
		return cmp.Or(cmp.Compare(a.time, b.time), cmp.Compare(a.trip, b.trip), cmp.Compare(a.position, b.position))
	})
	return departures
}

// hasSameDirection reports whether two departures have the same next stop, or one route's same direction_id.
func (t *Timetable) hasSameDirection(a, b scheduledDeparture) bool {
	first, second := t.GetVariant(a.trip), t.GetVariant(b.trip)
	if first.Route == second.Route && first.Direction != gtfs.None && first.Direction == second.Direction {
		return true
	}
	return t.ChildStops[first.Stops[a.position+1].ChildStop].Stop == t.ChildStops[second.Stops[b.position+1].ChildStop].Stop
}
