package planner

import (
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/transit/timetable"
)

// getLongestWait returns the longest time that a journey spends off its buses and trains.
func getLongestWait(rides []ride, departureTime, arrivalTime seconds) seconds {
	longest, waitStart := seconds(0), departureTime
	for _, next := range rides {
		longest, waitStart = max(longest, next.getDeparture()-waitStart), next.getArrival()
	}
	return max(longest, arrivalTime-waitStart)
}

// hasMarginalRide reports whether a long walk to or from a place adjoins a ride that covers less of
// the way than the walk does.
func (r *request) hasMarginalRide(candidate *journey) bool {
	first, last := candidate.rides[0], candidate.rides[len(candidate.rides)-1]
	isMarginal := func(end *terminal, endpoint Endpoint, tripPattern *pattern, nearPosition, farPosition int32) bool {
		near := r.getNodeWaypoint(tripPattern.stops[nearPosition].Node)
		far := r.getNodeWaypoint(tripPattern.stops[farPosition].Node)
		return end.shuttle == nil && len(endpoint.ChildStops) == 0 && isLongWalk(endpoint.Position, near.Position) &&
			endpoint.Position.DistanceMeters(far.Position) < 2*endpoint.Position.DistanceMeters(near.Position)
	}
	isFirstContinued := len(candidate.rides) > 1 && candidate.rides[1].staysOnBoard
	return !isFirstContinued &&
		isMarginal(candidate.terminals.origin, r.query.From, first.pattern, first.from, first.to) ||
		!last.staysOnBoard && isMarginal(candidate.terminals.destination, r.query.To, last.pattern, last.to, last.from)
}

func isLongWalk(from, to geo.Point) bool {
	return geo.EstimateWalk(from, to).DistanceMeters > timetable.MaxStopWalkMeters
}
