package planner

import (
	"math/bits"
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

// run is a row of a pattern on an oriented day, which counts from the query's date. A pattern's runs
// are in order of time when sorted by day and then by row.
type run struct {
	day, row int32
}

// These stand for a missing run. Their times are beyond every search, but short of unreachable.
var (
	beforeAllRuns = run{day: -1000}
	afterAllRuns  = run{day: 1000}
)

type runTimes struct {
	dayStart seconds
	times    []timetable.StopTime
}

func (r runTimes) getArrival(position int32) seconds { return r.dayStart + r.times[position].Arrival }

func (r runTimes) getDeparture(position int32) seconds {
	return r.dayStart + r.times[position].Departure
}

// findAdjacentRuns returns the last run that leaves position before time, and the first that does not.
func (a *activeDays) findAdjacentRuns(p *pattern, days daySet, position int32, time seconds) (missed, caught run) {
	departures := p.getDepartures(position)
	day := getDay(time - departures[len(departures)-1] + timetable.Day - 1)
	row, _ := slices.BinarySearch(departures, time-getDayStart(day))
	return a.findRunBefore(p, days, day, row), a.findRunFrom(p, days, day, row)
}

func (a *activeDays) findRunFrom(p *pattern, days daySet, day int32, row int) run {
	for ; day <= days.getLast(); day, row = day+1, 0 {
		for ; days.contains(day) && row < len(p.calendars); row++ {
			if a.byCalendar[p.calendars[row]].contains(day) {
				return run{day: day, row: int32(row)}
			}
		}
	}
	return afterAllRuns
}

func (a *activeDays) findRunBefore(p *pattern, days daySet, day int32, row int) run {
	for ; day >= days.getFirst(); day, row = day-1, len(p.calendars) {
		for ; days.contains(day) && row > 0; row-- {
			if a.byCalendar[p.calendars[row-1]].contains(day) {
				return run{day: day, row: int32(row - 1)}
			}
		}
	}
	return beforeAllRuns
}

func (s daySet) getFirst() int32 { return int32(bits.TrailingZeros64(uint64(s))) - maxDay }

func (s daySet) getLast() int32 { return int32(bits.Len64(uint64(s))) - 1 - maxDay }
