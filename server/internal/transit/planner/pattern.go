package planner

import (
	"slices"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// pattern is a timetable.Pattern, or one run with real-time data, oriented for a network.
type pattern struct {
	stops []timetable.PatternStop
	// trips and calendars are indexed by a trip's row in the pattern.
	trips     []timetable.TripIndex
	calendars []calendarIndex
	// distinctCalendars lets a search skip the days on which no row runs.
	distinctCalendars []calendarIndex
	// departures is grouped by position, for the binary search when boarding.
	departures []seconds
	// arrivals is grouped by row, for the scan while riding.
	arrivals      []seconds
	mode          routing.Mode
	continuations []continuation
}

// run is a row of a pattern on an oriented day, which counts from the query's date.
type run struct {
	day, row int32
}

func (p *pattern) getDepartures(position int32) []seconds {
	return p.departures[int(position)*len(p.trips):][:len(p.trips)]
}

func (p *pattern) getArrivals(row int32) []seconds {
	return p.arrivals[int(row)*len(p.stops):][:len(p.stops)]
}

func (p *pattern) getDeparture(r run, position int32) seconds {
	return getDayStart(r.day) + p.getDepartures(position)[r.row]
}

func (p *pattern) getArrival(r run, position int32) seconds {
	return getDayStart(r.day) + p.getArrivals(r.row)[position]
}

func (p *pattern) getLastPosition() int32 { return int32(len(p.stops) - 1) }

// patternRow is a trip with the dates and times that a pattern is to hold for it.
type patternRow struct {
	trip     timetable.TripIndex
	calendar calendarIndex
	times    []timetable.StopTime
}

func newScheduledPattern(t *timetable.Timetable, source timetable.Pattern, d direction) pattern {
	rows := make([]patternRow, len(source.Trips))
	for index, trip := range source.Trips {
		rows[index] = patternRow{trip: trip, calendar: calendarIndex(t.Trips[trip].Service), times: t.Trips[trip].Times}
	}
	return newPattern(t.GetRoute(source.Trips[0]).Mode, source.Stops, rows, d)
}

// newPattern orients stops and rows, which are both in order of time.
func newPattern(mode routing.Mode, stops []timetable.PatternStop, rows []patternRow, d direction) pattern {
	p := pattern{
		mode:       mode,
		stops:      make([]timetable.PatternStop, len(stops)),
		trips:      make([]timetable.TripIndex, len(rows)),
		calendars:  make([]calendarIndex, len(rows)),
		departures: make([]seconds, len(rows)*len(stops)),
		arrivals:   make([]seconds, len(rows)*len(stops)),
	}
	for position, stop := range orientSlice(d, stops) {
		stop.CanBoard, stop.CanAlight = orientPair(d, stop.CanBoard, stop.CanAlight)
		p.stops[position] = stop
	}
	for index, row := range orientSlice(d, rows) {
		p.trips[index], p.calendars[index] = row.trip, row.calendar
		for sourcePosition, stopTime := range row.times {
			position, _ := orientPair(d, sourcePosition, len(stops)-1-sourcePosition)
			arrival, departure := d.orientInterval(stopTime.Arrival, stopTime.Departure)
			p.arrivals[index*len(stops)+position], p.departures[position*len(rows)+index] = arrival, departure
		}
	}
	p.distinctCalendars = slices.Clone(slices.Compact(slices.Sorted(slices.Values(p.calendars))))
	return p
}
