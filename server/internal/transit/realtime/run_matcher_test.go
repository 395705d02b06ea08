package realtime_test

import (
	"fmt"
	"testing"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/realtime"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

// listUpdatedRuns describes each run by its service date and scheduled start.
func (f *fixture) listUpdatedRuns(snapshot *realtime.Snapshot) []string {
	var runs []string
	for run := range snapshot.Overlay.All() {
		start := f.schedule.Trips[run.Trip].Times[0].Departure
		runs = append(runs, fmt.Sprint(run.ServiceDate, " ", gtfs.FormatTime(int32(start))))
	}
	return runs
}

func TestUpdateWithoutStartDateAppliesToOneRun(t *testing.T) {
	for name, testCase := range map[string]struct{ departure, now, expected string }{
		"yesterday's past midnight":       {"24:20", "00:15", "2027-04-30 24:20:00"},
		"yesterday's running late":        {"23:50", "00:30", "2027-04-30 23:50:00"},
		"tomorrow's just before midnight": {"00:10", "23:55", "2027-05-02 00:10:00"},
		"this evening's in the morning":   {"21:00", "06:00", "2027-05-01 21:00:00"},
		"this morning's in the evening":   {"07:00", "22:00", "2027-05-01 07:00:00"},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t, createStopTimes("T1,,"+testCase.departure+",A,10", "T1,"+testCase.departure+":30,,B,20"))
			fixture.clock.Set(t, "2027-05-01T"+testCase.now+":00+09:00")

			snapshot := fixture.pollEntities(t, delayedTrip)

			assert.Equal(t, fixture.listUpdatedRuns(snapshot), []string{testCase.expected})
		})
	}
}

func TestTripDescriptor(t *testing.T) {
	for name, testCase := range map[string]struct {
		trip     string
		expected []string
	}{
		"start_date selects the run": {`trip_id: "T1" start_date: "20270502"`, []string{"2027-05-02 10:00:00"}},
		"route and start select the run": {
			`route_id: "R1" direction_id: 0 start_time: "10:00:00"`, []string{"2027-05-01 10:00:00"},
		},
		"other direction is ignored":  {`route_id: "R1" direction_id: 1 start_time: "10:00:00"`, nil},
		"unscheduled date is ignored": {`trip_id: "T1" start_date: "20280101"`, nil},
		"invalid date is ignored":     {`trip_id: "T1" start_date: "tomorrow"`, nil},
		"unknown trip is ignored":     {`trip_id: "T9"`, nil},
		"duplicated trip is ignored":  {`trip_id: "T1" schedule_relationship: DUPLICATED`, nil},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t, nil)

			snapshot := fixture.pollEntities(t, formatUpdate(testCase.trip, firstStopDelay))

			assert.Equal(t, fixture.listUpdatedRuns(snapshot), testCase.expected)
		})
	}
}

func TestFrequencyBasedRun(t *testing.T) {
	for name, testCase := range map[string]struct {
		exactTimes, startTime string
		expected              []string
	}{
		"is selected by start_time":          {"1", "10:20:00", []string{"2027-05-01 10:20:00"}},
		"needs the exact start_time":         {"1", "10:23:00", nil},
		"is the nearest without exact times": {"0", "10:23:00", []string{"2027-05-01 10:20:00"}},
		"is ambiguous without start_time":    {"0", "", nil},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t, gtfstest.Files{"frequencies.txt": gtfstest.JoinRows(
				"trip_id,start_time,end_time,headway_secs,exact_times", "T1,10:00,11:00,1200,"+testCase.exactTimes,
			)})

			snapshot := fixture.pollEntities(t,
				formatUpdate(fmt.Sprintf(`trip_id: "T1" start_time: %q schedule_relationship: CANCELED`, testCase.startTime)))

			assert.Equal(t, fixture.listUpdatedRuns(snapshot), testCase.expected)
		})
	}
}

func TestUpdateAppliesOnlyToItsOwnFeed(t *testing.T) {
	fixture := newFixture(t, nil)
	feed := gtfstest.LoadFeed(t, nil)
	fixture.schedule = timetable.New(timetable.NewFeed("other", feed), timetable.NewFeed(feedID, feed))

	fixture.pollEntities(t, delayedTrip)

	actual := []string{fixture.describeRun(0, today), fixture.describeRun(1, today)}
	assert.Equal(t, actual, []string{"scheduled", "480 480 480"})
}

func TestEntityWithoutRequiredFieldLeavesOthersApplied(t *testing.T) {
	fixture := newFixture(t, nil)

	fixture.pollEntities(t, `trip_update { delay: 60 }`, delayedTrip)

	assert.Equal(t, fixture.describeRun(0, today), "480 480 480")
}

// newSundayTripFixture has T1 only on Sunday, and the given stop times for T2, which runs today.
func newSundayTripFixture(t *testing.T, todaysStopTimes ...string) *fixture {
	t.Helper()
	return newFixture(t, gtfstest.Files{
		"calendar_dates.txt": gtfstest.JoinRows("service_id,date,exception_type", "sunday,20270502,1"),
		"trips.txt":          gtfstest.JoinRows("route_id,service_id,trip_id", "R1,sunday,T1", "R1,daily,T2"),
		"stop_times.txt":     gtfstest.AppendRows("stop_times.txt", todaysStopTimes...),
	})
}

func TestDelayOfAnotherDaysTripAppliesToIdenticalTripToday(t *testing.T) {
	fixture := newSundayTripFixture(t, "T2,10:00,,A,10", "T2,10:10,,B,20", "T2,10:20,,C,30")

	fixture.pollEntities(t, delayedTrip)

	assert.Equal(t, fixture.describeRun(1, today), "480 480 480")
}

func TestDelayOfAnotherDaysTripLeavesDifferentTripUnchanged(t *testing.T) {
	fixture := newSundayTripFixture(t, "T2,10:00,,A,10", "T2,10:10,,C,20", "T2,10:20,,B,30")

	fixture.pollEntities(t, delayedTrip)

	assert.Equal(t, fixture.describeRun(1, today), "scheduled")
}

func TestCancellationOfAnotherDaysTripLeavesIdenticalTripRunning(t *testing.T) {
	fixture := newSundayTripFixture(t, "T2,10:00,,A,10", "T2,10:10,,B,20", "T2,10:20,,C,30")

	fixture.pollEntities(t, cancelledTrip)

	assert.Equal(t, fixture.describeRun(1, today), "scheduled")
}
