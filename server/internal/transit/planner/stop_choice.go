package planner

// The search decides a journey's runs and times. The functions here choose, among the stops that give
// those same times, the ones that a passenger would.

// transferWeight is how many seconds on board are as bad as one second of walking between stops.
const transferWeight = 4

// chooseFirstStop moves the start of first to the stop with the shortest access that still allows
// leaving at departureTime, and returns that access.
func (r *request) chooseFirstStop(first *ride, origin *terminal, departureTime seconds) access {
	best := access{duration: unreachable}
	for position, stop := range first.pattern.stops[:first.to] {
		from := int32(position)
		nodeAccess, found := origin.findAccess(stop.Node)
		if found && stop.CanBoard && nodeAccess.duration <= best.duration &&
			origin.traverse(nodeAccess, forward, departureTime) <= first.pattern.getTimes(first.run).getDeparture(from) &&
			isRideCovered(r.coverages, first.pattern, from, first.to) {
			best, first.from = nodeAccess, from
		}
	}
	return best
}

// chooseLastStop moves the end of last to the stop with the shortest access that still arrives by
// arrivalTime, and returns that access.
func (r *request) chooseLastStop(last *ride, destination *terminal, arrivalTime seconds) access {
	best := access{duration: unreachable}
	for to := last.from + 1; to <= last.pattern.getLastPosition(); to++ {
		stop := last.pattern.stops[to]
		nodeAccess, found := destination.findAccess(stop.Node)
		if found && stop.CanAlight && nodeAccess.duration < best.duration &&
			destination.traverse(nodeAccess, forward, last.pattern.getTimes(last.run).getArrival(to)) <= arrivalTime &&
			isRideCovered(r.coverages, last.pattern, last.from, to) {
			best, last.to = nodeAccess, to
		}
	}
	return best
}

// chooseTransferStops moves the change between two rides to where it takes the least walking and
// riding. Counting the time on board avoids passing a stop only to come back to it.
func (r *request) chooseTransferStops(before, after *ride) {
	leastCost := unreachable
	for to := before.from + 1; to <= before.pattern.getLastPosition(); to++ {
		stop, arrivalTime := before.pattern.stops[to], before.pattern.getTimes(before.run).getArrival(to)
		if !stop.CanAlight || !isRideCovered(r.coverages, before.pattern, before.from, to) {
			continue
		}
		for _, transfer := range r.forward.transfers[stop.Node] {
			for position, nextStop := range after.pattern.stops[:after.to] {
				if nextStop.Node != transfer.To || !nextStop.CanBoard {
					continue
				}
				from := int32(position)
				gap := after.pattern.getTimes(after.run).getDeparture(from) - arrivalTime
				cost := transferWeight*transfer.Duration - gap
				if gap >= transfer.Duration && cost < leastCost &&
					isRideCovered(r.coverages, after.pattern, from, after.to) {
					leastCost, before.to, after.from = cost, to, from
				}
			}
		}
	}
}
