package planner

// scanContinuations rides on, within the same round, as the trips that a boarded trip turns into.
func (s *search) scanContinuations(current boardingIndex) {
	s.stayOnBoard(current)

	// A later day's run may have a continuation that this day's run lacks.
	later := s.boardings[current]
	if later.previous != noBoarding {
		return
	}
	p := &s.network.patterns[later.pattern]
	for later.run.day++; p.getTimes(later.run).getArrival(p.getLastPosition()) < s.bounds.endTime; later.run.day++ {
		if s.days.byCalendar[p.rows[0].calendar].contains(later.run.day) {
			s.stayOnBoard(s.addBoarding(later))
		}
	}
}

func (s *search) stayOnBoard(current boardingIndex) {
	from := s.boardings[current]
	p := &s.network.patterns[from.pattern]
	arrivalTime := p.getTimes(from.run).getArrival(p.getLastPosition())
	for _, link := range p.continuations {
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
	p := &s.network.patterns[index]
	for coverageIndex := range s.coverages {
		if c := &s.coverages[coverageIndex]; c.includesMode(p) && c.includesNode[p.stops[0].Node] {
			s.scanPattern(index, 1, current, c)
		}
	}
}
