package gtfs

import "kinme.app/server/internal/clock"

// Service is the dates of one service_id, from calendar.txt and calendar_dates.txt.
type Service struct {
	ID string
	// Weekdays is indexed by time.Weekday, and applies from Start to End, both included. All three
	// are zero for a service without a row in calendar.txt.
	Weekdays   [7]bool
	Start, End clock.Date
	// Exceptions maps an added date to true and a removed date to false.
	Exceptions map[clock.Date]bool
}

// RunsOn reports whether the service runs on date.
func (s *Service) RunsOn(date clock.Date) bool {
	if isAdded, isException := s.Exceptions[date]; isException {
		return isAdded
	}
	return !date.Before(s.Start) && !date.After(s.End) && s.Weekdays[date.Weekday()]
}

// GetDateRange returns the first and last date on which the service runs, or zero dates.
func (s *Service) GetDateRange() (first, last clock.Date) {
	var dates dateRange
	for date, isAdded := range s.Exceptions {
		if isAdded {
			dates.include(date)
		}
	}
	if s.Weekdays != [7]bool{} {
		dates.include(s.findRunningDate(s.Start, 1))
		dates.include(s.findRunningDate(s.End, -1))
	}
	return dates.first, dates.last
}

func (s *Service) findRunningDate(from clock.Date, stepDays int) clock.Date {
	for date := from; !date.Before(s.Start) && !date.After(s.End); date = date.AddDays(stepDays) {
		if s.RunsOn(date) {
			return date
		}
	}
	return clock.Date{}
}

// GetCalendarRange returns the first and last service date of any trip. Load guarantees that they
// exist. Feeds without an end of service give a last date such as 9999-12-31.
func (f *Feed) GetCalendarRange() (first, last clock.Date) {
	var dates dateRange
	isIncluded := make([]bool, len(f.Services))
	for index := range f.Trips {
		if service := f.Trips[index].Service; !isIncluded[service] {
			isIncluded[service] = true
			serviceFirst, serviceLast := f.Services[service].GetDateRange()
			dates.include(serviceFirst)
			dates.include(serviceLast)
		}
	}
	return dates.first, dates.last
}

type dateRange struct {
	first, last clock.Date
}

func (r *dateRange) include(date clock.Date) {
	if date.IsZero() {
		return
	}
	if r.first.IsZero() || date.Before(r.first) {
		r.first = date
	}
	if r.last.IsZero() || date.After(r.last) {
		r.last = date
	}
}
