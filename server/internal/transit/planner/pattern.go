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

func (p *pattern) getTimes(tripRun run) runTimes {
	trip := p.rows[tripRun.row]
	return runTimes{startTime: getDayStart(tripRun.day) + trip.startTime, profile: p.profiles[trip.profileOffset:]}
}

func (p *pattern) getLastPosition() int32 { return int32(len(p.stops) - 1) }

// patternTrip is a trip with the dates and times that a pattern is to hold for it.
type patternTrip struct {
	trip     timetable.TripIndex
	calendar calendarIndex
	times    []timetable.StopTime
}

func newScheduledPattern(schedule *timetable.Timetable, source timetable.Pattern) pattern {
	trips := make([]patternTrip, len(source.Trips))
	for index, trip := range source.Trips {
		trips[index] = patternTrip{
			trip:     trip,
			calendar: calendarIndex(schedule.Trips[trip].Service),
			times:    schedule.Trips[trip].Times,
		}
	}
	return newPattern(schedule.GetRoute(source.Trips[0]).Mode, source.Stops, trips)
}

// newPattern returns the forward pattern of stops and trips, which are both in order of time.
func newPattern(mode routing.Mode, stops []timetable.PatternStop, trips []patternTrip) pattern {
	result := pattern{stops: stops, rows: make([]row, len(trips)), isTrain: mode == routing.ModeTrain}
	profile := make([]timetable.StopTime, len(stops))
	for index, trip := range trips {
		startTime := trip.times[0].Departure
		for position, stopTime := range trip.times {
			profile[position].Arrival = stopTime.Arrival - startTime
			profile[position].Departure = stopTime.Departure - startTime
		}
		result.rows[index] = row{
			trip: trip.trip, calendar: trip.calendar, startTime: startTime, profileOffset: result.internProfile(profile),
		}
		if !slices.Contains(result.distinctCalendars, trip.calendar) {
			result.distinctCalendars = append(result.distinctCalendars, trip.calendar)
		}
	}
	return result
}

// orient returns the forward pattern p as a search in searchDirection sees it.
func (p *pattern) orient(searchDirection direction) pattern {
	oriented := *p
	if searchDirection == forward {
		return oriented
	}
	oriented.stops = mapReversed(p.stops, func(stop timetable.PatternStop) timetable.PatternStop {
		return timetable.PatternStop{Node: stop.Node, CanBoard: stop.CanAlight, CanAlight: stop.CanBoard}
	})
	oriented.profiles = mapReversed(p.profiles, func(stopTime timetable.StopTime) timetable.StopTime {
		return timetable.StopTime{Arrival: -stopTime.Departure, Departure: -stopTime.Arrival}
	})
	lastProfileOffset := int32(len(p.profiles) - len(p.stops))
	oriented.rows = mapReversed(p.rows, func(trip row) row {
		trip.startTime, trip.profileOffset = -trip.startTime, lastProfileOffset-trip.profileOffset
		return trip
	})
	return oriented
}

func mapReversed[Value any](values []Value, convert func(Value) Value) []Value {
	reversed := make([]Value, len(values))
	for index, value := range values {
		reversed[len(values)-1-index] = convert(value)
	}
	return reversed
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
