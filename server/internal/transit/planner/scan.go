package planner

import (
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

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

func (s *search) addBoarding(b boarding) boardingIndex {
	s.boardings = append(s.boardings, b)
	return boardingIndex(len(s.boardings) - 1)
}

// scanPatterns rides every pattern that can be boarded at a node that the previous round improved.
// It scans once for each coverage, since one pass must cover both ends of a ride.
func (s *search) scanPatterns() {
	for _, node := range s.readyNodes.members {
		for _, v := range s.network.visits[node] {
			s.queue.add(v)
		}
	}
	for _, index := range s.queue.members {
		for coverageIndex := range s.coverages {
			if c := &s.coverages[coverageIndex]; c.includesMode(&s.network.patterns[index]) {
				s.scanPattern(index, s.queue.firstPositions[index], noBoarding, c)
			}
		}
	}
	s.queue.clear()
}

// scanPattern moves along a pattern on the earliest run that can be boarded so far.
func (s *search) scanPattern(index patternIndex, firstPosition int32, current boardingIndex, c *coverage) {
	p := &s.network.patterns[index]
	readyTimes, remaining := s.rounds[s.round-1].readyTimes, s.bounds.afterAlighting[s.round]
	var arrivals []seconds
	var dayStart seconds
	if current != noBoarding {
		arrivals, dayStart = p.getArrivals(0), getDayStart(s.boardings[current].run.day)
	}

	for position := firstPosition; int(position) < len(p.stops); position++ {
		stop := p.stops[position]
		if !c.includesNode[stop.Node] {
			continue
		}
		if current != noBoarding && stop.CanAlight {
			time := dayStart + arrivals[position]
			if time < s.arrivalTimes[stop.Node] && s.bounds.admits(time, remaining[stop.Node]) {
				s.arrivalTimes[stop.Node] = time
				s.rounds[s.round].alightings[stop.Node] = alighting{boarding: current, position: position}
				s.arrivedNodes.add(stop.Node)
			}
		}
		if s.readyNodes.contains[stop.Node] && stop.CanBoard {
			if earlier, found := s.findEarlierRun(index, position, readyTimes[stop.Node], current); found {
				current = s.addBoarding(boarding{pattern: index, run: earlier, position: position, previous: noBoarding})
				arrivals, dayStart = p.getArrivals(earlier.row), getDayStart(earlier.day)
			}
		}
	}

	if len(p.continuations) > 0 && current != noBoarding && c.includesNode[p.stops[p.getLastPosition()].Node] {
		s.scanContinuations(current)
	}
}

// findEarlierRun returns the first run that leaves position at readyTime or later, if it precedes
// the current boarding's run and can still reach the target in time.
func (s *search) findEarlierRun(
	index patternIndex, position int32, readyTime seconds, current boardingIndex,
) (run, bool) {
	p := &s.network.patterns[index]
	departures := p.getDepartures(position)
	latestTime := s.bounds.endTime + s.bounds.offset - s.bounds.beforeBoarding[p.stops[position].Node]
	if current == noBoarding {
		return s.findRun(index, departures, readyTime, latestTime)
	}
	currentRun := s.boardings[current].run
	dayStart := getDayStart(currentRun.day)
	if currentRun.row > 0 && dayStart+departures[currentRun.row-1] < readyTime {
		return run{}, false
	}
	first, found := s.findRun(index, departures, readyTime, min(latestTime, dayStart+departures[currentRun.row]))
	return first, found && first != currentRun
}

// findRun returns the first run with one of a position's departures from earliestTime to latestTime.
func (s *search) findRun(index patternIndex, departures []seconds, earliestTime, latestTime seconds) (run, bool) {
	calendars := s.network.patterns[index].calendars
	firstDay := getDay(earliestTime - departures[len(departures)-1] + timetable.Day - 1)
	for day := firstDay; getDayStart(day)+departures[0] <= latestTime; day++ {
		if !s.days.byPattern[index].contains(day) {
			continue
		}
		row, _ := slices.BinarySearch(departures, earliestTime-getDayStart(day))
		for ; row < len(departures) && getDayStart(day)+departures[row] <= latestTime; row++ {
			if s.days.byCalendar[calendars[row]].contains(day) {
				return run{day: day, row: int32(row)}, true
			}
		}
	}
	return run{}, false
}
