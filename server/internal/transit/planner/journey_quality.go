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
func (r *request) hasMarginalRide(j *journey) bool {
	first, last := j.rides[0], j.rides[len(j.rides)-1]
	isMarginal := func(t *terminal, endpoint Endpoint, p *pattern, nearPosition, farPosition int32) bool {
		near, far := r.getNodeWaypoint(p.stops[nearPosition].Node), r.getNodeWaypoint(p.stops[farPosition].Node)
		return t.shuttle == nil && len(endpoint.ChildStops) == 0 && isLongWalk(endpoint.Position, near.Position) &&
			endpoint.Position.DistanceMeters(far.Position) < 2*endpoint.Position.DistanceMeters(near.Position)
	}
	isFirstContinued := len(j.rides) > 1 && j.rides[1].staysOnBoard
	return !isFirstContinued && isMarginal(j.terminals.origin, r.query.From, first.pattern, first.from, first.to) ||
		!last.staysOnBoard && isMarginal(j.terminals.destination, r.query.To, last.pattern, last.to, last.from)
}

func isLongWalk(from, to geo.Point) bool {
	return geo.EstimateWalk(from, to).DistanceMeters > timetable.MaxStopWalkMeters
}
