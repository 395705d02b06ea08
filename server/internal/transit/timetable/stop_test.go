package timetable_test

import (
	"testing"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

func getStop(t *testing.T, merged *timetable.Timetable, id string) timetable.Stop {
	t.Helper()
	index, found := merged.FindStop(id)
	if !found {
		t.Fatalf("FindStop(%q) found nothing", id)
	}
	return merged.Stops[index]
}

func TestChildStopsOfOneParentAreOneStop(t *testing.T) {
	merged := texttimetable.New(t, `
		stops stop_id=Astation location_type=1
		stops stop_id=A parent_station=Astation
		stops stop_id=A+300 parent_station=Astation
		T1: A 10:00, B 10:30`)

	for _, id := range []string{"test:Astation", "test:A", "test:A+300"} {
		assert.Equal(t, getStop(t, merged, id).ID, "test:Astation")
	}
}

func TestChildStopsWithOneNameAreOneStopWithin200Meters(t *testing.T) {
	merged := texttimetable.New(t, `
		stops stop_id=A stop_name=Port
		stops stop_id=A+199 stop_name=Port
		stops stop_id=A+400 stop_name=Port
		T1: A 10:00, B 10:30`)

	assert.Equal(t, getStop(t, merged, "test:A+199").ID, "test:A")
	assert.Equal(t, getStop(t, merged, "test:A+400").ID, "test:A+400")
}

func TestSameIDInTwoFeedsIsTwoStops(t *testing.T) {
	east := texttimetable.LoadFeed(t, "stops stop_id=1 stop_name=Ito\nT1: 1 10:00, B 10:30")
	west := texttimetable.LoadFeed(t, "stops stop_id=1 stop_name=Toi\nT1: 1 10:00, B 10:30")

	merged := timetable.New(timetable.NewFeed("east", east), timetable.NewFeed("west", west))

	assert.Equal(t, getStop(t, merged, "east:1").Name.En, "Ito")
	assert.Equal(t, getStop(t, merged, "west:1").Name.En, "Toi")
}

func TestStopSharedByTwoFeedsHasModesOfBoth(t *testing.T) {
	rail := texttimetable.LoadFeed(t, "routes route_id=T1 route_type=2\nT1: A 10:00, B 10:30")
	bus := texttimetable.LoadFeed(t, "T1: B 11:00, C 11:30")

	merged := timetable.New(timetable.NewFeed("rail", rail), timetable.NewFeed("bus", bus))

	assert.Equal(t, getStop(t, merged, "bus:B").Modes, []routing.Mode{routing.ModeBus, routing.ModeTrain})
}
