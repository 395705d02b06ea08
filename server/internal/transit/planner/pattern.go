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
	// times is grouped by row, for the scan while riding.
	times         []timetable.StopTime
	isTrain       bool
	continuations []continuation
}

func (p *pattern) getDepartures(position int32) []seconds {
	return p.departures[int(position)*len(p.trips):][:len(p.trips)]
}

func (p *pattern) getTimes(r run) runTimes {
	return runTimes{dayStart: getDayStart(r.day), times: p.times[int(r.row)*len(p.stops):][:len(p.stops)]}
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
		isTrain:    mode == routing.ModeTrain,
		stops:      make([]timetable.PatternStop, len(stops)),
		trips:      make([]timetable.TripIndex, len(rows)),
		calendars:  make([]calendarIndex, len(rows)),
		departures: make([]seconds, len(rows)*len(stops)),
		times:      make([]timetable.StopTime, len(rows)*len(stops)),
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
			p.times[index*len(stops)+position] = timetable.StopTime{Arrival: arrival, Departure: departure}
			p.departures[position*len(rows)+index] = departure
		}
	}
	p.distinctCalendars = slices.Clone(slices.Compact(slices.Sorted(slices.Values(p.calendars))))
	return p
}
