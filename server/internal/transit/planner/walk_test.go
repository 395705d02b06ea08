package planner_test

import (
	"testing"

	"kinme.app/server/test/assert"
)

func TestWalksAreTimedToVehicle(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")

	actual := fixture.planJourney(t, "A+600 to B+300 at 08:00")

	assertFirst(t, actual, "09:50 * -walk- A -T1- B -walk- * 10:35")
}

func TestEveryChildStopOfStopIsReachedWithoutWalk(t *testing.T) {
	fixture := newFixture(t, `
		stops stop_id=A+150 stop_name=A
		T1: A 10:00, C 10:30
		T2: A+150 10:00, B 10:30`)

	actual := fixture.planJourney(t, "A to B at 08:00")

	assertFirst(t, actual, "10:00 A+150 -T2- B 10:30")
}

func TestNeighboringStopIsReachedByWalk(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 10:00, C 10:30
		T2: A+150 10:00, B 10:30`)

	actual := fixture.planJourney(t, "A to B at 08:00")

	assertFirst(t, actual, "09:57 A -walk- A+150 -T2- B 10:30")
}

func TestRideIsNotLeftEarlyForWalkThatSavesNoMinute(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B+200 10:26, B 10:30")

	actual := fixture.planJourney(t, "A to B at 08:00")

	assertFirst(t, actual, "10:00 A -T1- B 10:30")
}

func TestRideIsNotJoinedLateByWalkThatSavesNoMinute(t *testing.T) {
	fixture := newFixture(t, "T1: A+200 9:56, A 10:00, A+210 10:04, B 10:30")

	actual := fixture.planJourney(t, "A to B at 08:00")

	assertFirst(t, actual, "10:00 A -T1- B 10:30")
}

func TestPlainWalkIsOfferedWhenItArrivesFirst(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, A+900 10:03")

	actual := fixture.planJourney(t, "A to A+900 at 09:00")

	assertFirst(t, actual, "09:00 * -walk- * 09:15", "10:00 A -T1- A+900 10:03")
}

func TestPlainWalkEndsAtArriveByTime(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, A+900 10:03")

	actual := fixture.planJourney(t, "A to A+900 by 12:00")

	assertFirst(t, actual, "11:45 * -walk- * 12:00")
}

func TestPlainWalkIsDroppedWhenRideArrivesMuchEarlier(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, A+900 10:03")

	actual := fixture.planJourney(t, "A to A+900 at 09:59")

	assertFirst(t, actual, "10:00 A -T1- A+900 10:03")
}

func TestRideSlowerThanWalkingIsDropped(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:20, A+900 10:40")

	actual := fixture.planJourney(t, "A to A+900 at 09:00")

	assert.Equal(t, actual, []string{"09:00 * -walk- * 09:15"})
}
