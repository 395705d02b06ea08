package planner

import (
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// minWalkLegMeters is the distance below which a change within one stop has no walk leg.
const minWalkLegMeters = 30

func (r *request) newItinerary(selected *journey) Itinerary {
	departureTime, arrivalTime := r.direction.orientInterval(selected.startTime, selected.endTime)
	return Itinerary{
		Depart:        departureTime.On(r.date),
		Arrive:        arrivalTime.On(r.date),
		TransferCount: selected.transferCount,
		Legs:          r.listLegs(selected, departureTime, arrivalTime),
	}
}

func (r *request) listLegs(selected *journey, departureTime, arrivalTime seconds) []Leg {
	if len(selected.rides) == 0 {
		mode := routing.ModeShuttle
		if selected.isWalk() {
			mode = routing.ModeWalk
		}
		return []Leg{r.newLeg(mode, r.query.From.getWaypoint(), r.query.To.getWaypoint(), departureTime, arrivalTime)}
	}

	origin, destination, rides := selected.terminals.origin, selected.terminals.destination, selected.rides
	first := r.chooseFirstStop(&rides[0], origin, departureTime)
	last := r.chooseLastStop(&rides[len(rides)-1], destination, arrivalTime)
	for index := 1; index < len(rides); index++ {
		if !rides[index].staysOnBoard {
			r.chooseTransferStops(&rides[index-1], &rides[index])
		}
	}

	legs := make([]Leg, 0, 2*len(rides)+1)
	if first.duration > 0 {
		stop := r.getNodeWaypoint(first.node)
		legs = append(legs, r.newLeg(origin.getMode(), first.endpoint, stop, departureTime, departureTime+first.duration))
	}
	for index, current := range rides {
		if index > 0 && !current.staysOnBoard {
			legs = r.appendTransferWalk(legs, rides[index-1], current)
		}
		legs = append(legs, r.newRideLeg(current))
	}
	if last.duration > 0 {
		stop := r.getNodeWaypoint(last.node)
		legs = append(legs, r.newLeg(destination.getMode(), stop, last.endpoint, arrivalTime-last.duration, arrivalTime))
	}
	return legs
}

func (r *request) newLeg(mode routing.Mode, from, to Waypoint, departureTime, arrivalTime seconds) Leg {
	return Leg{Mode: mode, From: from, To: to, Depart: departureTime.On(r.date), Arrive: arrivalTime.On(r.date)}
}

func (r *request) newRideLeg(source ride) Leg {
	pattern, trip := source.pattern, source.pattern.rows[source.run.row].trip
	from, to := r.getNodeWaypoint(pattern.stops[source.from].Node), r.getNodeWaypoint(pattern.stops[source.to].Node)
	leg := r.newLeg(r.timetable.GetRoute(trip).Mode, from, to, source.getDeparture(), source.getArrival())
	leg.Ride = &Ride{
		Run:          timetable.Run{Trip: trip, ServiceDate: r.date.AddDays(int(source.run.day))},
		FromPosition: int(source.from),
		ToPosition:   int(source.to),
		StaysOnBoard: source.staysOnBoard,
	}
	return leg
}

func (r *request) appendTransferWalk(legs []Leg, before, after ride) []Leg {
	from := r.getNodeWaypoint(before.pattern.stops[before.to].Node)
	to := r.getNodeWaypoint(after.pattern.stops[after.from].Node)
	walk := geo.EstimateWalk(from.Position, to.Position)
	isSameStop := r.timetable.ChildStops[from.ChildStop].Stop == r.timetable.ChildStops[to.ChildStop].Stop
	if isSameStop && walk.DistanceMeters < minWalkLegMeters {
		return legs
	}
	// A feed's transfer rule may allow less time than the estimate.
	endTime := min(before.getArrival()+roundUpToMinute(walk.Duration), after.getDeparture())
	return append(legs, r.newLeg(routing.ModeWalk, from, to, before.getArrival(), endTime))
}

func (p *Planner) getNodeWaypoint(node timetable.NodeIndex) Waypoint {
	return p.getWaypoint(p.timetable.Nodes[node].ChildStop)
}
