package timetable_test

import (
	"testing"

	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

func TestFrequencyBecomesOneTripForEachStartBeforeItsEnd(t *testing.T) {
	merged := texttimetable.New(t, `
		T1: A 0:00, B 0:15
		frequencies trip_id=T1 start_time=09:00:00 end_time=10:00:00 headway_secs=1200`)

	var actual []string
	for _, trip := range merged.FindTrips("test:T1") {
		arrival := merged.Trips[trip].Times[1].Arrival
		actual = append(actual, texttimetable.FormatTime(arrival.On(texttimetable.DefaultDate)))
	}

	assert.Equal(t, actual, []string{"09:15", "09:35", "09:55"})
}

func TestOvertakingTripGetsAnotherPattern(t *testing.T) {
	merged := texttimetable.New(t, `
		local1 route_id=R: A 9:00, B 10:00
		express route_id=R: A 9:10, B 9:40
		local2 route_id=R: A 9:30, B 10:30`)

	var actual [][]timetable.TripIndex
	for _, pattern := range merged.Patterns {
		actual = append(actual, pattern.Trips)
	}

	assert.Equal(t, actual, [][]timetable.TripIndex{{0, 2}, {1}})
}

func TestHeadsignFallsBackFromStopToTripToLastStop(t *testing.T) {
	merged := texttimetable.New(t, `
		T1 trip_headsign=Shimoda: A 9:00 stop_headsign=Ito, B 9:30, C 10:00
		T2: A 9:00, B 9:30, C 10:00`)

	withHeadsigns, without := merged.GetVariant(0).Stops, merged.GetVariant(1).Stops

	actual := []string{withHeadsigns[0].Headsign.En, withHeadsigns[1].Headsign.En, without[0].Headsign.En}
	assert.Equal(t, actual, []string{"Ito", "Shimoda", "C"})
}
