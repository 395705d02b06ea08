package gtfs

import (
	"math"
	"strings"
	"time"

	"kinme.app/server/internal/clock"
)

const (
	exceptionTypeAdded   = 1
	exceptionTypeRemoved = 2
)

func (l *loader) readCalendar(rows *table) {
	id, start, end := rows.findColumn("service_id"), rows.findColumn("start_date"), rows.findColumn("end_date")
	var weekdays [7]column
	for weekday := range weekdays {
		weekdays[weekday] = rows.findColumn(strings.ToLower(time.Weekday(weekday).String()))
	}
	for rows.readRow() {
		rows.requireValues(id, start, end)
		service := Service{Start: rows.parseDate(start), End: rows.parseDate(end)}
		for weekday, field := range weekdays {
			service.Weekdays[weekday] = rows.parseInteger(field, 1) == 1
		}
		if rows.isRowValid && service.End.Before(service.Start) {
			rows.rejectValue(end, "must not be before start_date")
		}
		service.ID = l.serviceIDs.defineID(rows, id, len(l.feed.Services))
		if rows.isRowValid {
			l.feed.Services = append(l.feed.Services, service)
		}
	}
}

func (l *loader) readCalendarDates(rows *table) {
	id, date, exceptionType := rows.findColumn("service_id"), rows.findColumn("date"), rows.findColumn("exception_type")
	firstRowByID := map[string]int{}
	for rows.readRow() {
		rows.requireValues(id, date, exceptionType)
		exceptionDate, typeNumber := rows.parseDate(date), rows.parseInteger(exceptionType, math.MaxInt16)
		if typeNumber != None && typeNumber != exceptionTypeAdded && typeNumber != exceptionTypeRemoved {
			rows.rejectValue(exceptionType, "must be 1 or 2")
		}
		serviceID := rows.parseText(id)
		if !rows.isRowValid {
			continue
		}
		service := l.findOrCreateService(serviceID)
		if _, exists := service.Exceptions[exceptionDate]; exists {
			rows.rejectValue(date, "is a duplicate for this service_id")
			continue
		}
		if service.Exceptions == nil {
			service.Exceptions = map[clock.Date]bool{}
			firstRowByID[serviceID] = rows.lineNumber
		}
		service.Exceptions[exceptionDate] = typeNumber == exceptionTypeAdded
	}
	l.reportRemovalOnlyServices(firstRowByID)
}

// reportRemovalOnlyServices catches a mistyped service_id, which would leave a service running on a holiday.
func (l *loader) reportRemovalOnlyServices(firstRowByID map[string]int) {
	for _, service := range l.feed.Services {
		if first, _ := service.GetDateRange(); first.IsZero() && service.Start.IsZero() {
			const message = "has only removed dates and is not in " + calendarFile
			l.problems.add(Problem{
				File:    calendarDatesFile,
				Row:     firstRowByID[service.ID],
				Field:   "service_id",
				Value:   service.ID,
				Message: message,
			})
		}
	}
}

func (l *loader) findOrCreateService(id string) *Service {
	index, _ := l.serviceIDs.getIndex(id)
	if index == None {
		index = ServiceIndex(len(l.feed.Services))
		l.serviceIDs.setIndex(id, index)
		l.feed.Services = append(l.feed.Services, Service{ID: id})
	}
	return &l.feed.Services[index]
}
