package planner

import (
	"math/bits"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/timetable"
)

// calendarIndex refers to Planner.calendars, which starts with one calendar for each service.
type calendarIndex int32

// calendar is the dates of a service. Real-time data moves a run from its scheduled pattern, which
// then excludes the date, to a pattern of its own, which has only that date.
type calendar struct {
	service       timetable.ServiceIndex
	excludedDates []clock.Date
	onlyDate      clock.Date
}

func listScheduledCalendars(schedule *timetable.Timetable) []calendar {
	calendars := make([]calendar, len(schedule.Services))
	for index := range calendars {
		calendars[index].service = timetable.ServiceIndex(index)
	}
	return calendars
}

// daySet is a bit set of the days from -maxDay to maxDay, counted from the query's date. Bit 0 is
// day -maxDay, and bit 63 is unused.
type daySet uint64

const (
	maxDay         = 31
	allDays daySet = 1<<(2*maxDay+1) - 1
)

// newDaySet returns the set of one day, or the empty set if day is out of range: Go shifts by
// 64 or more to 0, and a negative bit index converts to such a count.
func newDaySet(day int32) daySet { return 1 << uint32(day+maxDay) & allDays }

func (s daySet) contains(day int32) bool { return s&newDaySet(day) != 0 }

// getFirst returns a day after maxDay for the empty set.
func (s daySet) getFirst() int32 { return int32(bits.TrailingZeros64(uint64(s))) - maxDay }

// getLast returns a day before -maxDay for the empty set.
func (s daySet) getLast() int32 { return int32(bits.Len64(uint64(s))) - 1 - maxDay }

// orient negates every day for a backward search. Reversing moves the unused bit 63 to bit 0, and the
// shift removes it.
func (s daySet) orient(searchDirection direction) daySet {
	if searchDirection == backward {
		return daySet(bits.Reverse64(uint64(s)) >> 1)
	}
	return s
}

func getDayStart(day int32) seconds { return seconds(day) * timetable.Day }

// getDay returns the day that contains time.
func getDay(time seconds) int32 {
	if time < 0 {
		time -= timetable.Day - 1
	}
	return int32(time / timetable.Day)
}

// roundUpToDay returns the first day that starts at time or later.
func roundUpToDay(time seconds) int32 { return -getDay(-time) }

// listCalendarDays returns, for each calendar, its days from firstDay to lastDay, counted from date.
func (p *Planner) listCalendarDays(date clock.Date, firstDay, lastDay int32) []daySet {
	days := make([]daySet, len(p.calendars))
	for day := firstDay; day <= lastDay; day++ {
		for service := range p.timetable.Services {
			if p.timetable.Services[service].RunsOn(date.AddDays(int(day))) {
				days[service] |= newDaySet(day)
			}
		}
	}
	for index, serviceCalendar := range p.calendars {
		days[index] = days[serviceCalendar.service]
		if !serviceCalendar.onlyDate.IsZero() {
			days[index] &= newDaySet(int32(serviceCalendar.onlyDate.DaysSince(date)))
		}
		for _, excluded := range serviceCalendar.excludedDates {
			days[index] &^= newDaySet(int32(excluded.DaysSince(date)))
		}
	}
	return days
}

// activeDays holds the oriented days on which each calendar, and any trip of each pattern, runs.
type activeDays struct {
	byCalendar, byPattern []daySet
}

func newActiveDays(oriented *network, calendarDays []daySet) activeDays {
	active := activeDays{byCalendar: make([]daySet, len(calendarDays)), byPattern: make([]daySet, len(oriented.patterns))}
	for index, days := range calendarDays {
		active.byCalendar[index] = days.orient(oriented.direction)
	}
	for index := range oriented.patterns {
		for _, patternCalendar := range oriented.patterns[index].distinctCalendars {
			active.byPattern[index] |= active.byCalendar[patternCalendar]
		}
	}
	return active
}
