package planner

import (
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

// addHop records that a passenger may get from one node to another in duration.
func (n *network) addHop(from, to timetable.NodeIndex, duration seconds) {
	isAsShort := func(hop timetable.Transfer) bool { return hop.To == to && hop.Duration <= duration }
	if from != to && !slices.ContainsFunc(n.hops[from], isAsShort) {
		n.hops[from] = append(n.hops[from], timetable.Transfer{To: to, Duration: duration})
	}
}

func (n *network) addPatternHops(tripPattern *pattern) {
	for position := range tripPattern.getLastPosition() {
		shortest := unreachable
		for profile := range slices.Chunk(tripPattern.profiles, len(tripPattern.stops)) {
			shortest = min(shortest, profile[position+1].Arrival-profile[position].Departure)
		}
		n.addHop(tripPattern.stops[position].Node, tripPattern.stops[position+1].Node, max(shortest, 0))
	}
}

// listLeastDurations returns, for each node, the duration from source if no vehicle had to be waited
// for. It is Dijkstra's algorithm with one bucket of nodes for each minute.
func (n *network) listLeastDurations(source *terminal) []seconds {
	durations := slices.Repeat([]seconds{unreachable}, len(n.hops))
	var buckets [][]timetable.NodeIndex
	improve := func(node timetable.NodeIndex, duration seconds) {
		durations[node] = duration
		minute := int(duration / timetable.Minute)
		for len(buckets) <= minute {
			buckets = append(buckets, nil)
		}
		buckets[minute] = append(buckets[minute], node)
	}
	for _, nodeAccess := range source.accesses {
		improve(nodeAccess.node, nodeAccess.duration)
	}
	for minute := 0; minute < len(buckets); {
		if len(buckets[minute]) == 0 {
			minute++
			continue
		}
		node := buckets[minute][0]
		buckets[minute] = buckets[minute][1:]
		if isStale := int(durations[node]/timetable.Minute) < minute; isStale {
			continue
		}
		for _, hop := range n.hops[node] {
			if duration := durations[node] + hop.Duration; duration < durations[hop.To] {
				improve(hop.To, duration)
			}
		}
	}
	return durations
}
