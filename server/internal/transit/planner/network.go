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

func newNetwork(schedule *timetable.Timetable, forwardPatterns []pattern, searchDirection direction) *network {
	result := &network{
		direction:         searchDirection,
		patterns:          make([]pattern, 0, len(forwardPatterns)),
		visits:            make([][]visit, len(schedule.Nodes)),
		transfers:         make([][]timetable.Transfer, len(schedule.Nodes)),
		hops:              make([][]timetable.Transfer, len(schedule.Nodes)),
		continuations:     map[timetable.TripIndex][]continuation{},
		continuedPatterns: map[timetable.TripIndex][]patternIndex{},
	}
	for index, node := range schedule.Nodes {
		for _, transfer := range node.Transfers {
			from, to := orientPair(searchDirection, timetable.NodeIndex(index), transfer.To)
			result.transfers[from] = append(result.transfers[from], timetable.Transfer{
				To:       to,
				Duration: transfer.Duration,
			})
			result.addHop(from, to, transfer.Duration)
		}
	}
	for _, link := range schedule.Continuations {
		from, to := orientPair(searchDirection, link.From, link.To)
		result.continuations[from] = append(result.continuations[from], continuation{
			trip:      to,
			dayOffset: int32(schedule.GetDayOffset(link)),
		})
		result.continuedPatterns[to] = nil
		fromStops := schedule.Patterns[schedule.Trips[link.From].Pattern].Stops
		toStops := schedule.Patterns[schedule.Trips[link.To].Pattern].Stops
		fromNode, toNode := orientPair(searchDirection, fromStops[len(fromStops)-1].Node, toStops[0].Node)
		result.addHop(fromNode, toNode, 0)
	}
	for _, source := range forwardPatterns {
		result.addPattern(source.orient(searchDirection), true, true)
	}
	return result
}

// addPattern indexes added. A passenger can stay on board only through a stop that is served.
func (n *network) addPattern(added pattern, servesFirstStop, servesLastStop bool) {
	index, trip := patternIndex(len(n.patterns)), added.rows[0].trip
	if servesLastStop {
		added.continuations = n.continuations[trip]
	}
	if patterns, isContinued := n.continuedPatterns[trip]; isContinued && servesFirstStop {
		n.continuedPatterns[trip] = append(slices.Clip(patterns), index)
	}
	for position, stop := range added.stops {
		if stop.CanBoard {
			n.visits[stop.Node] = append(n.visits[stop.Node], visit{pattern: index, position: int32(position)})
		}
	}
	n.addPatternHops(&added)
	n.patterns = append(n.patterns, added)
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
