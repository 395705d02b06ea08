package planner

import (
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

// searchInput describes one RAPTOR search. All of it is oriented.
type searchInput struct {
	network        *network
	days           activeDays
	coverages      []coverage
	source, target *terminal
	startTime      seconds
	maxRideCount   int
	bounds         bounds
}

// outcome is the earliest time at which a number of rides reaches the target.
type outcome struct {
	rideCount int
	endTime   seconds
}

// search is the state of a RAPTOR search, in which round n finds the earliest arrivals with n rides.
// Its arrays are indexed by timetable.NodeIndex, and are reused from one search to the next.
type search struct {
	searchInput
	round  int
	rounds [MaxRideCount + 1]roundLabels
	// arrivalTimes is the earliest time of alighting in any round so far.
	arrivalTimes []seconds
	// endNode is where the latest outcome alights.
	endNode timetable.NodeIndex
	// boardings holds every boarding that an alighting refers to.
	boardings []boarding
	// arrivedNodes and readyNodes hold the nodes whose labels the latest round improved.
	arrivedNodes, readyNodes nodeSet
	queue                    patternQueue
	// continuedDays holds the runs of each pattern that were already entered by staying on board.
	continuedDays map[patternIndex]daySet
	// unreachableTimes resets the arrays of times, since copying is faster than filling.
	unreachableTimes []seconds
}

// roundLabels is the result of one round. Its arrays are indexed by timetable.NodeIndex.
type roundLabels struct {
	// readyTimes is the earliest time for a next boarding, after this round's rides or fewer.
	readyTimes []seconds
	// alightings and transferSources are valid only at the nodes that this round improved.
	alightings      []alighting
	transferSources []timetable.NodeIndex
}

func newSearch(nodeCount int) *search {
	result := &search{
		arrivalTimes:  make([]seconds, nodeCount),
		arrivedNodes:  newNodeSet(nodeCount),
		readyNodes:    newNodeSet(nodeCount),
		continuedDays: map[patternIndex]daySet{},
	}
	for round := range result.rounds {
		result.rounds[round] = roundLabels{
			readyTimes:      make([]seconds, nodeCount),
			alightings:      make([]alighting, nodeCount),
			transferSources: make([]timetable.NodeIndex, nodeCount),
		}
	}
	result.unreachableTimes = slices.Repeat([]seconds{unreachable}, nodeCount)
	return result
}

// run returns the outcomes in order of ride count. Each ends earlier than the one before it.
func (s *search) run(input searchInput) []outcome {
	s.reset(input)
	for _, nodeAccess := range s.source.accesses {
		s.improveReadyTime(nodeAccess.node, s.source.traverse(nodeAccess, s.network.direction, s.startTime))
	}

	var outcomes []outcome
	for s.round < s.maxRideCount && len(s.readyNodes.members) > 0 {
		s.round++
		s.scanPatterns()
		if s.improveEndTime() {
			outcomes = append(outcomes, outcome{rideCount: s.round, endTime: s.bounds.endTime})
		}
		s.relaxTransfers()
	}
	return outcomes
}

func (s *search) reset(input searchInput) {
	s.searchInput, s.round, s.boardings = input, 0, s.boardings[:0]
	copy(s.arrivalTimes, s.unreachableTimes)
	copy(s.rounds[0].readyTimes, s.unreachableTimes)
	s.arrivedNodes.clear()
	s.readyNodes.clear()
	s.queue.clear()
	s.queue.reserve(len(s.network.patterns))
	clear(s.continuedDays)
}

// improveEndTime reports whether this round's arrivals reach the target earlier than any before.
func (s *search) improveEndTime() bool {
	previous := s.bounds.endTime
	for _, nodeAccess := range s.target.accesses {
		if !s.arrivedNodes.contains[nodeAccess.node] {
			continue
		}
		time := s.target.traverse(nodeAccess, s.network.direction, s.arrivalTimes[nodeAccess.node])
		if time < s.bounds.endTime {
			s.bounds.endTime, s.endNode = time, nodeAccess.node
		}
	}
	return s.bounds.endTime < previous
}

func (s *search) relaxTransfers() {
	labels := &s.rounds[s.round]
	copy(labels.readyTimes, s.rounds[s.round-1].readyTimes)
	s.readyNodes.clear()
	for _, node := range s.arrivedNodes.members {
		arrivalTime := s.arrivalTimes[node]
		if !s.bounds.admits(arrivalTime, s.bounds.afterAlighting[s.round][node]) {
			continue
		}
		for _, transfer := range s.network.transfers[node] {
			time := arrivalTime + transfer.Duration
			if time < labels.readyTimes[transfer.To] && s.improveReadyTime(transfer.To, time) {
				labels.transferSources[transfer.To] = node
			}
		}
	}
	s.arrivedNodes.clear()
}

// improveReadyTime sets an earlier ready time, unless the target is out of reach from there.
func (s *search) improveReadyTime(node timetable.NodeIndex, time seconds) bool {
	if !s.bounds.admits(time, s.bounds.beforeBoarding[node]) {
		return false
	}
	s.rounds[s.round].readyTimes[node] = time
	s.readyNodes.add(node)
	return true
}
