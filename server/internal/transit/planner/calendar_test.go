package planner_test

import (
	"testing"

	"kinme.app/server/test/assert"
)

func TestTripPastMidnightBelongsToPreviousServiceDate(t *testing.T) {
	fixture := newFixture(t, `
		calendar service_id=friday friday=1
		T1 service_id=friday: A 24:20, B 24:50`)

	actual := fixture.planJourney(t, "A to B at 05-15 00:10")

	assert.Equal(t, actual, []string{"05-15 00:20 A -T1- B 05-15 00:50", "05-22 00:20 A -T1- B 05-22 00:50"})
}

func TestHolidayReplacesWeekdayService(t *testing.T) {
	fixture := newFixture(t, `
		calendar service_id=weekday monday=1 tuesday=1
		calendar service_id=holiday sunday=1
		calendar_dates service_id=weekday date=20270503 exception_type=2
		calendar_dates service_id=holiday date=20270503 exception_type=1
		W service_id=weekday: A 9:00, B 9:30
		H service_id=holiday: A 10:00, B 10:30`)

	actual := fixture.planJourney(t, "A to B at 05-03 08:00")

	assertFirst(t, actual, "05-03 10:00 A -H- B 05-03 10:30", "05-04 09:00 A -W- B 05-04 09:30")
}

func TestServiceWithoutCalendarRowRunsOnlyOnItsDates(t *testing.T) {
	fixture := newFixture(t, `
		calendar_dates service_id=festival date=20270516 exception_type=1
		T1 service_id=festival: A 10:00, B 10:30`)

	actual := fixture.planJourney(t, "A to B at 08:00")

	assert.Equal(t, actual, []string{"05-16 10:00 A -T1- B 05-16 10:30"})
}

func TestQueryAfterLastBusContinuesIntoNextDay(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 7:30, B 8:00
		T2: A 17:30, B 18:00`)

	actual := fixture.planJourney(t, "A to B at 17:31")

	assertFirst(t, actual, "05-15 07:30 A -T1- B 05-15 08:00")
}

func TestConnectionCrossesServiceDates(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 23:30, B 24:10
		T2: B 0:15, C 0:45`)

	actual := fixture.planJourney(t, "A to C at 23:00")

	assertFirst(t, actual, "23:30 A -T1- B -T2- C 05-15 00:45")
}

func TestNextServiceDateOvertakesTripPastMidnight(t *testing.T) {
	fixture := newFixture(t, `
		T1 route_id=R: A 24:10, B 25:30
		T2 route_id=R: A 0:20, B 0:50`)

	actual := fixture.planJourney(t, "A to B at 05-15 00:00")

	assertFirst(t, actual, "05-15 00:20 A -T2- B 05-15 00:50")
}
