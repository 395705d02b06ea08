package planner

import (
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/timetable"
)

// request is the state of one query. Its times count from the start of date.
type request struct {
	*Planner
	*workspace
	query     Query
	date      clock.Date
	direction direction
	// startTime and horizon are oriented. Every journey ends before horizon.
	startTime, horizon seconds
	coverages          []coverage
	daysByDirection    map[direction]activeDays
}

// workspace holds the searches of one request. completeJourney describes the three.
type workspace struct {
	outward, reverse, final *search
}

func newWorkspace(nodeCount int) *workspace {
	return &workspace{outward: newSearch(nodeCount), reverse: newSearch(nodeCount), final: newSearch(nodeCount)}
}

// newRequest takes a workspace from the pool. The caller must call release.
func (p *Planner) newRequest(query Query) *request {
	result := &request{
		Planner:   p,
		workspace: p.workspaces.Get().(*workspace),
		query:     query,
		date:      clock.DateOf(query.Time),
		direction: forward,
		coverages: p.resolveCoverages(query.Coverages),
	}
	if query.ArriveBy {
		result.direction = backward
	}
	result.startTime = result.direction.orientTime(result.toSeconds(query.Time))
	result.horizon = result.startTime + HorizonDays*timetable.Day

	firstDay, lastDay := result.getServiceDayRange()
	calendarDays := p.listCalendarDays(result.date, firstDay, lastDay)
	result.daysByDirection = map[direction]activeDays{
		forward:  newActiveDays(p.forward, calendarDays),
		backward: newActiveDays(p.backward, calendarDays),
	}
	return result
}

func (r *request) release() { r.workspaces.Put(r.workspace) }

func (r *request) getServiceDayRange() (firstDay, lastDay int32) {
	if !r.query.onlyDate.IsZero() {
		day := int32(r.query.onlyDate.DaysSince(r.date))
		return day, day
	}
	// The day added at each end holds runs that real-time data moves across midnight.
	earliest, latest := r.direction.orientInterval(r.startTime, r.horizon)
	return getDay(earliest-r.timetable.LatestTime) - 1, getDay(latest) + 1
}

// toSeconds counts instant from the start of r.date, limited to the days that a search can reach.
func (r *request) toSeconds(instant time.Time) seconds {
	limit := getDayStart(maxDay).ToDuration()
	return timetable.ToSeconds(min(max(instant.Sub(r.date.Start()), -limit), limit))
}

func (r *request) newSearchInput(searchDirection direction, terminals terminalPair, startTime seconds) searchInput {
	source, target := orientPair(searchDirection, terminals.origin, terminals.destination)
	return searchInput{
		network:      r.getNetwork(searchDirection),
		days:         r.daysByDirection[searchDirection],
		coverages:    r.coverages,
		source:       source,
		target:       target,
		startTime:    startTime,
		maxRideCount: MaxRideCount,
	}
}
