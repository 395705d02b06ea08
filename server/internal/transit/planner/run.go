package planner

import (
	"sort"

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
	startTime seconds
	profile   []timetable.StopTime
}

func (r runTimes) getArrival(position int32) seconds {
	return r.startTime + r.profile[position].Arrival
}

func (r runTimes) getDeparture(position int32) seconds {
	return r.startTime + r.profile[position].Departure
}

// findAdjacentRuns returns the last run that leaves position before time, and the first that does not.
func (a *activeDays) findAdjacentRuns(
	tripPattern *pattern, days daySet, position int32, time seconds,
) (missed, caught run) {
	getDeparture := func(row int) seconds { return tripPattern.getTimes(run{row: int32(row)}).getDeparture(position) }
	day := roundUpToDay(time - getDeparture(len(tripPattern.rows)-1))
	row := sort.Search(len(tripPattern.rows), func(row int) bool { return getDayStart(day)+getDeparture(row) >= time })
	return a.findRunBefore(tripPattern, days, day, row), a.findRunFrom(tripPattern, days, day, row)
}

func (a *activeDays) findRunFrom(tripPattern *pattern, days daySet, day int32, row int) run {
	for ; day <= days.getLast(); day, row = day+1, 0 {
		for ; days.contains(day) && row < len(tripPattern.rows); row++ {
			if a.byCalendar[tripPattern.rows[row].calendar].contains(day) {
				return run{day: day, row: int32(row)}
			}
		}
	}
	return afterAllRuns
}

func (a *activeDays) findRunBefore(tripPattern *pattern, days daySet, day int32, row int) run {
	for ; day >= days.getFirst(); day, row = day-1, len(tripPattern.rows) {
		for ; days.contains(day) && row > 0; row-- {
			if a.byCalendar[tripPattern.rows[row-1].calendar].contains(day) {
				return run{day: day, row: int32(row - 1)}
			}
		}
	}
	return beforeAllRuns
}
