package planner

// scanContinuations rides on, within the same round, as the trips that a boarded trip turns into.
func (s *search) scanContinuations(current boardingIndex) {
	s.stayOnBoard(current)

	// A later day's run may have a continuation that this day's run lacks.
	later := s.boardings[current]
	if later.previous != noBoarding {
		return
	}
	pattern := &s.network.patterns[later.pattern]
	lastPosition := pattern.getLastPosition()
	for later.run.day++; pattern.getTimes(later.run).getArrival(lastPosition) < s.bounds.endTime; later.run.day++ {
		if s.days.byCalendar[pattern.rows[0].calendar].contains(later.run.day) {
			s.stayOnBoard(s.addBoarding(later))
		}
	}
}

func (s *search) stayOnBoard(current boardingIndex) {
	from := s.boardings[current]
	pattern := &s.network.patterns[from.pattern]
	arrivalTime := pattern.getTimes(from.run).getArrival(pattern.getLastPosition())
	for _, link := range pattern.continuations {
		nextRun := run{day: from.run.day + link.dayOffset}
		for _, index := range s.network.continuedPatterns[link.trip] {
			next := &s.network.patterns[index]
			remainingDays := s.days.byCalendar[next.rows[0].calendar] &^ s.continuedDays[index]
			if remainingDays.contains(nextRun.day) && next.getTimes(nextRun).getDeparture(0) >= arrivalTime {
				s.continuedDays[index] |= newDaySet(nextRun.day)
				s.scanContinuedRun(s.addBoarding(boarding{pattern: index, run: nextRun, previous: current}))
			}
		}
	}
}

func (s *search) scanContinuedRun(current boardingIndex) {
	index := s.boardings[current].pattern
	pattern := &s.network.patterns[index]
	for coverageIndex := range s.coverages {
		passCoverage := &s.coverages[coverageIndex]
		if passCoverage.includesMode(pattern) && passCoverage.includesNode[pattern.stops[0].Node] {
			s.scanPattern(index, 1, current, passCoverage)
		}
	}
}
