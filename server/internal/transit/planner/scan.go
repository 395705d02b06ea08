package planner

import "kinme.app/server/internal/transit/timetable"

// boardingIndex refers to search.boardings.
type boardingIndex int32

const noBoarding boardingIndex = -1

// boarding is the start of a ride.
type boarding struct {
	pattern  patternIndex
	run      run
	position int32
	// previous is the ride from which the passenger stayed on board, or noBoarding.
	previous boardingIndex
}

// alighting is the end of a ride.
type alighting struct {
	boarding boardingIndex
	position int32
}

func (s *search) addBoarding(boarded boarding) boardingIndex {
	s.boardings = append(s.boardings, boarded)
	return boardingIndex(len(s.boardings) - 1)
}

// scanPatterns rides every pattern that can be boarded at a node that the previous round improved.
// It scans once for each coverage, since one pass must cover both ends of a ride.
func (s *search) scanPatterns() {
	for _, node := range s.readyNodes.members {
		for _, patternVisit := range s.network.visits[node] {
			s.queue.add(patternVisit)
		}
	}
	for _, index := range s.queue.members {
		if s.days.byPattern[index] == 0 {
			continue
		}
		for coverageIndex := range s.coverages {
			if passCoverage := &s.coverages[coverageIndex]; passCoverage.includesMode(&s.network.patterns[index]) {
				s.scanPattern(index, s.queue.firstPositions[index], noBoarding, passCoverage)
			}
		}
	}
	s.queue.clear()
}

// scanPattern moves along a pattern on the earliest run that can be boarded so far. It looks for
// another run only where the passenger is in time for the one before the current run. current is
// noBoarding, or the boarding of a passenger who stayed on board.
func (s *search) scanPattern(index patternIndex, firstPosition int32, current boardingIndex, passCoverage *coverage) {
	pattern := &s.network.patterns[index]
	readyTimes, arrivalTimes := s.rounds[s.round-1].readyTimes, s.arrivalTimes
	onBoard, previous := pattern.getTimes(afterAllRuns), pattern.getTimes(afterAllRuns)
	if current != noBoarding {
		onBoard, previous = pattern.getTimes(s.boardings[current].run), pattern.getTimes(beforeAllRuns)
	}

	for position := firstPosition; int(position) < len(pattern.stops); position++ {
		stop := pattern.stops[position]
		if !passCoverage.includesNode[stop.Node] {
			continue
		}
		if time := onBoard.getArrival(position); time < arrivalTimes[stop.Node] && stop.CanAlight {
			s.improveArrivalTime(stop.Node, time, alighting{boarding: current, position: position})
		}
		if time := readyTimes[stop.Node]; time <= previous.getDeparture(position) && stop.CanBoard {
			missed, caught := s.days.findAdjacentRuns(pattern, s.days.byPattern[index], position, time)
			onBoard, previous = pattern.getTimes(caught), pattern.getTimes(missed)
			if caught != afterAllRuns {
				current = s.addBoarding(boarding{pattern: index, run: caught, position: position, previous: noBoarding})
			}
		}
	}

	if len(pattern.continuations) > 0 && current != noBoarding &&
		passCoverage.includesNode[pattern.stops[pattern.getLastPosition()].Node] {
		s.scanContinuations(current)
	}
}

// improveArrivalTime sets an earlier arrival time, unless the target is out of reach from there.
func (s *search) improveArrivalTime(node timetable.NodeIndex, time seconds, label alighting) {
	if s.bounds.admits(time, s.bounds.afterAlighting[s.round][node]) {
		s.arrivalTimes[node] = time
		s.rounds[s.round].alightings[node] = label
		s.arrivedNodes.add(node)
	}
}
