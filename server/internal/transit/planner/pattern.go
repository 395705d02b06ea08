package planner

import (
	"slices"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// pattern is a timetable.Pattern, or one run with real-time data, oriented for a network.
type pattern struct {
	stops []timetable.PatternStop
	rows  []row
	// profiles holds each distinct list of times from a trip's start. Many rows share one, which keeps
	// the data of a search within the processor's cache.
	profiles      []timetable.StopTime
	isTrain       bool
	continuations []continuation
	// distinctCalendars lets a search skip the days on which no row runs.
	distinctCalendars []calendarIndex
}

// row is one trip of a pattern.
type row struct {
	trip      timetable.TripIndex
	calendar  calendarIndex
	startTime seconds
	// profileOffset is the index in pattern.profiles of the trip's first stop.
	profileOffset int32
}

func (p *pattern) getTimes(r run) runTimes {
	trip := p.rows[r.row]
	return runTimes{startTime: getDayStart(r.day) + trip.startTime, profile: p.profiles[trip.profileOffset:]}
}

func (p *pattern) getLastPosition() int32 { return int32(len(p.stops) - 1) }

// patternTrip is a trip with the dates and times that a pattern is to hold for it.
type patternTrip struct {
	trip     timetable.TripIndex
	calendar calendarIndex
	times    []timetable.StopTime
}

func newScheduledPattern(t *timetable.Timetable, source timetable.Pattern, d direction) pattern {
	trips := make([]patternTrip, len(source.Trips))
	for index, trip := range source.Trips {
		trips[index] = patternTrip{trip: trip, calendar: calendarIndex(t.Trips[trip].Service), times: t.Trips[trip].Times}
	}
	return newPattern(t.GetRoute(source.Trips[0]).Mode, source.Stops, trips, d)
}

// newPattern orients stops and trips, which are both in order of time.
func newPattern(mode routing.Mode, stops []timetable.PatternStop, trips []patternTrip, d direction) pattern {
	p := pattern{isTrain: mode == routing.ModeTrain, rows: make([]row, 0, len(trips))}
	for _, stop := range orientSlice(d, stops) {
		stop.CanBoard, stop.CanAlight = orientPair(d, stop.CanBoard, stop.CanAlight)
		p.stops = append(p.stops, stop)
	}
	profile := make([]timetable.StopTime, len(stops))
	for _, trip := range orientSlice(d, trips) {
		startTime := trip.times[0].Departure
		for index, stopTime := range trip.times {
			position, _ := orientPair(d, index, len(stops)-1-index)
			arrival, departure := d.orientInterval(stopTime.Arrival-startTime, stopTime.Departure-startTime)
			profile[position] = timetable.StopTime{Arrival: arrival, Departure: departure}
		}
		p.rows = append(p.rows, row{trip.trip, trip.calendar, d.orientTime(startTime), p.internProfile(profile)})
		if !slices.Contains(p.distinctCalendars, trip.calendar) {
			p.distinctCalendars = append(p.distinctCalendars, trip.calendar)
		}
	}
	return p
}

// internProfile compares only the latest profiles, since trips close in time share theirs.
func (p *pattern) internProfile(profile []timetable.StopTime) (offset int32) {
	const maxComparisonCount = 16
	firstOffset := max(len(p.profiles)-maxComparisonCount*len(profile), 0)
	for offset := len(p.profiles) - len(profile); offset >= firstOffset; offset -= len(profile) {
		if slices.Equal(p.profiles[offset:][:len(profile)], profile) {
			return int32(offset)
		}
	}
	p.profiles = append(p.profiles, profile...)
	return int32(len(p.profiles) - len(profile))
}
