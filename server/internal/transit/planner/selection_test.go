package planner_test

import (
	"testing"
)

func TestSlowerDirectTripIsOfferedBesideFasterConnection(t *testing.T) {
	fixture := newFixture(t, `
		direct: A 9:00, C 10:20
		T1: A 9:05, B 9:30
		T2: B 9:35, C 10:00`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:00 A -direct- C 10:20", "09:05 A -T1- B -T2- C 10:00")
}

func TestMuchSlowerDirectTripIsDropped(t *testing.T) {
	fixture := newFixture(t, `
		direct: A 9:00, C 10:31
		T1: A 9:05, B 9:30
		T2: B 9:35, C 10:00`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:05 A -T1- B -T2- C 10:00", "05-15 09:05 A -T1- B -T2- C 05-15 10:00")
}

func TestTransferThatSavesLittleIsKeptOnlyForEarliestArrival(t *testing.T) {
	fixture := newFixture(t, `
		direct: A 9:00, B 9:30, C 10:02
		T2: B 9:35, C 10:00`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual,
		"09:00 A -direct- B -T2- C 10:00",
		"09:00 A -direct- C 10:02",
		"05-15 09:00 A -direct- C 05-15 10:02",
	)
}

const eveningText = `
	T1 route_id=R: A 9:00, B 9:30
	T2 route_id=R: A 20:00, B 20:30
	T3 route_id=S: B 7:00, C 7:30
	T4 route_id=S: B 10:00, C 10:30`

func TestOvernightWaitIsDropped(t *testing.T) {
	fixture := newFixture(t, eveningText)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:00 A -T1- B -T4- C 10:30", "05-15 09:00 A -T1- B -T4- C 05-15 10:30")
}

func TestOvernightWaitIsKeptForEarliestArrival(t *testing.T) {
	fixture := newFixture(t, eveningText)

	actual := fixture.planJourney(t, "A to C at 19:00")

	assertFirst(t, actual, "20:00 A -T2- B -T3- C 05-15 07:30", "05-15 09:00 A -T1- B -T4- C 05-15 10:30")
}

func TestShortRideBeforeLongWalkIsKeptOnlyForEarliestArrival(t *testing.T) {
	fixture := newFixture(t, `
		nearby: A 9:00, A+900 9:02
		direct: A 9:20, A+2000 9:27`)

	actual := fixture.planJourney(t, "A to A+1990 at 08:00")

	assertFirst(t, actual,
		"09:00 A -nearby- A+900 -walk- * 09:20",
		"09:20 A -direct- A+2000 -walk- * 09:28",
		"05-15 09:20 A -direct- A+2000 -walk- * 05-15 09:28",
	)
}
