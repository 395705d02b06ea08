package planner

import (
	"slices"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
)

// GetEmptyReason returns the cause for a query to which FindItineraries has no answer.
func (p *Planner) GetEmptyReason(query Query) routing.EmptyReason {
	origin, destination := p.newWalkingTerminal(query.From), p.newWalkingTerminal(query.To)
	isInCalendar := func(date clock.Date) bool { return p.hasCalendar(origin, date) && p.hasCalendar(destination, date) }
	date, nextDate := clock.DateOf(query.Time), clock.DateOf(query.Time).AddDays(1)
	if query.ArriveBy {
		nextDate = date.AddDays(-1)
	}
	unrestricted, opposite := query, query
	unrestricted.Coverages, opposite.ArriveBy = nil, !query.ArriveBy

	switch {
	case len(query.Coverages) > 0 && p.hasConnection(unrestricted):
		return routing.EmptyReasonNotCoveredByPass
	case len(origin.accesses) == 0:
		return routing.EmptyReasonOriginOutOfRange
	case len(destination.accesses) == 0:
		return routing.EmptyReasonDestinationOutOfRange
	case !isInCalendar(date):
		return routing.EmptyReasonOutsideCalendar
	case !isInCalendar(nextDate) && p.hasConnection(opposite):
		// The calendar's last connection has left.
		return routing.EmptyReasonOutsideCalendar
	default:
		return routing.EmptyReasonNoConnection
	}
}

// hasCalendar reports whether date is within the calendar of a feed that serves the terminal.
func (p *Planner) hasCalendar(end *terminal, date clock.Date) bool {
	return slices.ContainsFunc(end.accesses, func(nodeAccess access) bool {
		feed := p.timetable.ChildStops[p.timetable.Nodes[nodeAccess.node].ChildStop].Feed
		return p.timetable.Feeds[feed].CoversDate(date)
	})
}

func (p *Planner) hasConnection(query Query) bool {
	request := p.newRequest(query)
	defer request.release()
	return slices.ContainsFunc(request.listTerminalPairs(), func(terminals terminalPair) bool {
		return len(request.findOutcomesOnce(terminals)) > 0
	})
}
