package gtfs_test

import (
	"testing"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

const calendarDatesHeader = "service_id,date,exception_type"

// listRunningDays returns the days from Saturday 1 to Friday 7 May 2027 on which service runs.
func listRunningDays(service gtfs.Service) []int {
	var days []int
	for day := 1; day <= 7; day++ {
		if service.RunsOn(clock.NewDate(2027, time.May, day)) {
			days = append(days, day)
		}
	}
	return days
}

func TestHolidayReplacesWeekdayService(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{
		"calendar.txt": gtfstest.AppendRows("calendar.txt",
			"weekday,1,1,1,1,1,0,0,20270101,20271231", "holiday,0,0,0,0,0,0,1,20270101,20271231"),
		"calendar_dates.txt": gtfstest.JoinRows(calendarDatesHeader, "weekday,20270503,2", "holiday,20270503,1"),
	})

	assert.Equal(t, listRunningDays(feed.Services[1]), []int{4, 5, 6, 7})
	assert.Equal(t, listRunningDays(feed.Services[2]), []int{2, 3})
}

func TestServiceOnlyInCalendarDatesRunsOnItsDates(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{
		"calendar.txt":       gtfstest.Omitted,
		"calendar_dates.txt": gtfstest.JoinRows(calendarDatesHeader, "daily,20270502,1", "daily,20270505,1"),
	})

	assert.Equal(t, listRunningDays(feed.Services[0]), []int{2, 5})
}

func TestCalendarRangeSpansDatesWithTrips(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("calendar_dates.txt",
		calendarDatesHeader, "daily,20270101,2", "daily,20280105,1", "unused,20300101,1"))

	first, last := feed.GetCalendarRange()

	assert.Equal(t, []string{first.String(), last.String()}, []string{"2027-01-02", "2028-01-05"})
}

func TestRemovalFromUnknownServiceIsReported(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("calendar_dates.txt", calendarDatesHeader, "dialy,20270503,2"))

	assert.Equal(t, listProblems(feed), []string{
		`calendar_dates.txt row 2: service_id "dialy" has only removed dates and is not in calendar.txt`,
	})
}
