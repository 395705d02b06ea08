package planner

import (
	"maps"
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

// patternIndex refers to network.patterns, which starts with the patterns of the timetable.
type patternIndex int32

// network is a timetable laid out for searches in one direction. All of it is oriented.
type network struct {
	direction direction
	patterns  []pattern
	// visits and transfers are indexed by timetable.NodeIndex.
	visits    [][]visit
	transfers [][]timetable.Transfer
	// hops holds, for each node, its transfers and its shortest ride to each next stop.
	hops [][]timetable.Transfer
	// continuations lists the trips that a passenger can stay on board for after a trip.
	continuations map[timetable.TripIndex][]continuation
	// continuedPatterns has an entry for each trip that a continuation leads to.
	continuedPatterns map[timetable.TripIndex][]patternIndex
}

// visit is a position at which a pattern can be boarded.
type visit struct {
	pattern  patternIndex
	position int32
}

type continuation struct {
	trip      timetable.TripIndex
	dayOffset int32
}

func newNetwork(t *timetable.Timetable, forwardPatterns []pattern, d direction) *network {
	n := &network{
		direction:         d,
		patterns:          make([]pattern, 0, len(forwardPatterns)),
		visits:            make([][]visit, len(t.Nodes)),
		transfers:         make([][]timetable.Transfer, len(t.Nodes)),
		hops:              make([][]timetable.Transfer, len(t.Nodes)),
		continuations:     map[timetable.TripIndex][]continuation{},
		continuedPatterns: map[timetable.TripIndex][]patternIndex{},
	}
	for index, node := range t.Nodes {
		for _, transfer := range node.Transfers {
			from, to := orientPair(d, timetable.NodeIndex(index), transfer.To)
			n.transfers[from] = append(n.transfers[from], timetable.Transfer{To: to, Duration: transfer.Duration})
			n.addHop(from, to, transfer.Duration)
		}
	}
	for _, link := range t.Continuations {
		from, to := orientPair(d, link.From, link.To)
		n.continuations[from] = append(n.continuations[from], continuation{to, int32(t.GetDayOffset(link))})
		n.continuedPatterns[to] = nil
		fromStops, toStops := t.Patterns[t.Trips[link.From].Pattern].Stops, t.Patterns[t.Trips[link.To].Pattern].Stops
		fromNode, toNode := orientPair(d, fromStops[len(fromStops)-1].Node, toStops[0].Node)
		n.addHop(fromNode, toNode, 0)
	}
	for _, source := range forwardPatterns {
		n.addPattern(source.orient(d), true, true)
	}
	return n
}

// addPattern indexes p. A passenger can stay on board only through a stop that is served.
func (n *network) addPattern(p pattern, servesFirstStop, servesLastStop bool) {
	index, trip := patternIndex(len(n.patterns)), p.rows[0].trip
	if servesLastStop {
		p.continuations = n.continuations[trip]
	}
	if patterns, isContinued := n.continuedPatterns[trip]; isContinued && servesFirstStop {
		n.continuedPatterns[trip] = append(slices.Clip(patterns), index)
	}
	for position, stop := range p.stops {
		if stop.CanBoard {
			n.visits[stop.Node] = append(n.visits[stop.Node], visit{pattern: index, position: int32(position)})
		}
	}
	n.addPatternHops(&p)
	n.patterns = append(n.patterns, p)
}

// clone returns a copy to which patterns can be added without changing n.
func (n *network) clone() *network {
	clone := *n
	clone.patterns = slices.Clone(n.patterns)
	clone.continuedPatterns = maps.Clone(n.continuedPatterns)
	clone.visits, clone.hops = clipEach(n.visits), clipEach(n.hops)
	return &clone
}

// clipEach returns lists that share their elements with the originals until they are appended to.
func clipEach[T any](lists [][]T) [][]T {
	clipped := make([][]T, len(lists))
	for index, list := range lists {
		clipped[index] = slices.Clip(list)
	}
	return clipped
}
