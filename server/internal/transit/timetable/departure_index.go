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
	heading  *heading
}

// heading is the line and direction in which departures leave a stop.
type heading struct {
	// line is the first route with route's name. Many feeds give each branch a route of its own.
	line, route RouteIndex
	direction   int8
	nextStop    StopIndex
}

// matches reports whether both are one line with the same next stop, or one route with the same direction_id.
func (h *heading) matches(other *heading) bool {
	return h.line == other.line && h.nextStop == other.nextStop ||
		h.route == other.route && h.direction == other.direction && h.direction != gtfs.None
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
				positionsByStop[stop] = append(positionsByStop[stop], patternPosition{
					pattern:  &t.Patterns[index],
					position: int32(position),
				})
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
		headingByVariant := map[VariantIndex]*heading{}
		for _, trip := range at.pattern.Trips {
			variant := t.Trips[trip].Variant
			if headingByVariant[variant] == nil {
				headingByVariant[variant] = t.newHeading(&t.Variants[variant], at.position)
			}
			departures = append(departures, scheduledDeparture{
				time:     t.Trips[trip].Times[at.position].Departure,
				trip:     trip,
				service:  t.Trips[trip].Service,
				position: at.position,
				heading:  headingByVariant[variant],
			})
		}
	}
	slices.SortFunc(departures, func(left, right scheduledDeparture) int {
		return cmp.Or(
			cmp.Compare(left.time, right.time),
			cmp.Compare(left.trip, right.trip),
			cmp.Compare(left.position, right.position),
		)
	})
	return departures
}

func (t *Timetable) newHeading(variant *Variant, position int32) *heading {
	name := t.Routes[variant.Route].Name
	return &heading{
		line:      RouteIndex(slices.IndexFunc(t.Routes, func(route Route) bool { return route.Name == name })),
		route:     variant.Route,
		direction: variant.Direction,
		nextStop:  t.ChildStops[variant.Stops[position+1].ChildStop].Stop,
	}
}
