package realtime_test

import (
	"fmt"
	"testing"

	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
)

func TestDelayPassesSkippedStopAndEndsAtNoData(t *testing.T) {
	var rows []string
	for number := 1; number <= 8; number++ {
		rows = append(rows, fmt.Sprintf("T1,10:%02[1]d:00,10:%02[1]d:00,%c,%d", 7*number, "ABC"[number%3], 10*number))
	}
	fixture := newFixture(t, createStopTimes(rows...))

	fixture.pollEntities(t, formatUpdate(`trip_id: "T1"`,
		`stop_sequence: 20 arrival { delay: 300 }`,
		`stop_sequence: 40 schedule_relationship: SKIPPED`,
		`stop_sequence: 60 schedule_relationship: NO_DATA`,
		`stop_sequence: 80 arrival { delay: 0 }`,
	))

	assert.Equal(t, fixture.describeRun(0, today), "? 300 300 skipped 300 ? ? 0")
}

func TestStopUpdate(t *testing.T) {
	for name, testCase := range map[string]struct{ stopUpdate, expected string }{
		"departure alone applies":      {`stop_sequence: 10 departure { delay: 480 }`, "480 480 480"},
		"departure delay propagates":   {`stop_sequence: 20 arrival { delay: 60 } departure { delay: 120 }`, "? 120 120"},
		"stop_id selects the stop":     {`stop_id: "B" arrival { delay: 60 }`, "? 60 60"},
		"absolute time gives a delay":  {`stop_sequence: 20 ` + formatArrivalTime("10:13"), "? 180 180"},
		"time 0 is no time":            {`stop_sequence: 20 arrival { time: 0 delay: 60 }`, "? 60 60"},
		"empty event is no prediction": {`stop_sequence: 20 arrival {}`, "? ? ?"},
		"unknown sequence is ignored":  {`stop_sequence: 25 arrival { delay: 60 }`, "? ? ?"},
		"time a day late is ignored":   {`stop_sequence: 20 ` + formatArrivalTime("34:10"), "? ? ?"},
		"time wins over delay": {
			fmt.Sprintf(`stop_sequence: 30 arrival { delay: 60 time: %d }`, (11 * timetable.Hour).On(today).Unix()), "? ? 2400",
		},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t, nil)

			fixture.pollEntities(t, formatUpdate(`trip_id: "T1" start_date: "20270501"`, testCase.stopUpdate))

			assert.Equal(t, fixture.describeRun(0, today), testCase.expected)
		})
	}
}

func TestUnsortedStopUpdatesApplyInStopOrder(t *testing.T) {
	fixture := newFixture(t, nil)

	fixture.pollEntities(t, formatUpdate(`trip_id: "T1"`, `stop_sequence: 30 arrival { delay: 60 }`, firstStopDelay))

	assert.Equal(t, fixture.describeRun(0, today), "480 480 60")
}

func TestTripDelayAppliesUntilFirstStopUpdate(t *testing.T) {
	fixture := newFixture(t, nil)

	fixture.pollEntities(t, `trip_update {
		trip { trip_id: "T1" } delay: 120 stop_time_update { stop_sequence: 30 arrival { delay: 0 } }
	}`)

	assert.Equal(t, fixture.describeRun(0, today), "120 120 0")
}

func TestUpdateOfLoopsSecondVisitLeavesFirstUnchanged(t *testing.T) {
	for name, stopUpdates := range map[string][]string{
		"by sequence":          {`stop_sequence: 30 stop_id: "A" arrival { delay: 240 }`},
		"by stop_id and time":  {`stop_id: "A" ` + formatArrivalTime("10:24")},
		"by stop_id and order": {`stop_id: "B" schedule_relationship: NO_DATA`, `stop_id: "A" arrival { delay: 240 }`},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t, createStopTimes("T1,10:00,10:00,A,10", "T1,10:10,10:10,B,20", "T1,10:20,10:20,A,30"))

			fixture.pollEntities(t, formatUpdate(`trip_id: "T1"`, stopUpdates...))

			assert.Equal(t, fixture.describeRun(0, today), "? ? 240")
		})
	}
}

func TestEarlyArrivalGivesNoLegOfNegativeLength(t *testing.T) {
	fixture := newFixture(t, createStopTimes("T1,10:00,10:00,A,10", "T1,10:02,10:02,B,20"))

	snapshot := fixture.pollEntities(t, formatUpdate(`trip_id: "T1"`, `stop_sequence: 20 arrival { delay: -180 }`))

	assert.Equal(t, snapshot.Overlay.GetUpdate(timetable.Run{ServiceDate: today}).GetStop(1).ArrivalDelay, -120)
}
