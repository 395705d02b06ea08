package planner_test

import (
	"testing"

	"kinme.app/server/test/texttimetable"
)

const tightConnectionText = `
	T1: A 9:30, B 10:00
	T2 route_id=R: B 10:05, C 10:30
	T3 route_id=R: B 11:05, C 11:30`

func TestLateTripIsRoutableAfterItsScheduledTime(t *testing.T) {
	fixture := newFixture(t, "T1: A 17:30, B 18:00")
	fixture.applyUpdates(texttimetable.Updates{"T1": texttimetable.NewDelays(8, 8)})

	actual := fixture.planJourney(t, "A to B at 17:33")

	assertFirst(t, actual, "17:38 A -T1- B 18:08", "05-15 17:30 A -T1- B 05-15 18:00")
}

func TestEarlyTripCannotBeCaughtAtItsScheduledTime(t *testing.T) {
	fixture := newFixture(t, "T1: A 17:30, B 18:00")
	fixture.applyUpdates(texttimetable.Updates{"T1": texttimetable.NewDelays(-2, -2)})

	actual := fixture.planJourney(t, "A to B at 17:29")

	assertFirst(t, actual, "05-15 17:30 A -T1- B 05-15 18:00")
}

func TestConnectionBrokenByDelayIsNotOffered(t *testing.T) {
	fixture := newFixture(t, tightConnectionText)
	fixture.applyUpdates(texttimetable.Updates{"T1": texttimetable.NewDelays(4, 4)})

	actual := fixture.planJourney(t, "A to C at 09:00")

	assertFirst(t, actual, "09:34 A -T1- B -T3- C 11:30")
}

func TestConnectionMadePossibleByDelayIsOffered(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 9:30, B 10:00
		T2: B 9:55, C 10:30`)
	fixture.applyUpdates(texttimetable.Updates{"T2": texttimetable.NewDelays(10, 10)})

	actual := fixture.planJourney(t, "A to C at 09:00")

	assertFirst(t, actual, "09:30 A -T1- B -T2- C 10:40")
}

func TestCancelledTripIsNotOffered(t *testing.T) {
	fixture := newFixture(t, tightConnectionText)
	fixture.applyUpdates(texttimetable.Updates{"T2": {Cancelled: true}})

	actual := fixture.planJourney(t, "A to C at 09:00")

	assertFirst(t, actual, "09:30 A -T1- B -T3- C 11:30", "05-15 09:30 A -T1- B -T2- C 05-15 10:30")
}

func TestSkippedStopIsNotUsed(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:10, C 10:20")
	fixture.applyUpdates(texttimetable.Updates{"T1": texttimetable.NewDelays(0, texttimetable.Skipped, 0)})

	actual := fixture.planJourney(t, "A to B at 09:00")

	assertFirst(t, actual, "05-15 10:00 A -T1- B 05-15 10:10")
}

func TestTripOvertakesDelayedOneOfSamePattern(t *testing.T) {
	fixture := newFixture(t, `
		T1 route_id=R: A 9:00, B 9:30
		T2 route_id=R: A 9:10, B 9:40`)
	fixture.applyUpdates(texttimetable.Updates{"T1": texttimetable.NewDelays(0, 25)})

	actual := fixture.planJourney(t, "A to B at 08:00")

	assertFirst(t, actual, "09:10 A -T2- B 09:40", "05-15 09:00 A -T1- B 05-15 09:30")
}

func TestOverlayLeavesScheduledPlannerUnchanged(t *testing.T) {
	fixture := newFixture(t, tightConnectionText)
	fixture.planner.WithOverlay(texttimetable.NewOverlay(fixture.timetable, texttimetable.Updates{"T2": {Cancelled: true}}))

	actual := fixture.planJourney(t, "A to C at 09:00")

	assertFirst(t, actual, "09:30 A -T1- B -T2- C 10:30")
}
