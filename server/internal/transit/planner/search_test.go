package planner_test

import (
	"context"
	"testing"

	"kinme.app/server/test/assert"
)

const hourlyText = `
	T1: A 7:20, B 7:50
	frequencies trip_id=T1 start_time=07:20:00 end_time=16:21:00 headway_secs=3600 exact_times=1`

func TestDepartAtListsSixItinerariesFromEarliestDeparture(t *testing.T) {
	fixture := newFixture(t, hourlyText)

	actual := fixture.planJourney(t, "A to B at 09:20")

	assert.Equal(t, actual, []string{
		"09:20 A -T1- B 09:50",
		"10:20 A -T1- B 10:50",
		"11:20 A -T1- B 11:50",
		"12:20 A -T1- B 12:50",
		"13:20 A -T1- B 13:50",
		"14:20 A -T1- B 14:50",
	})
}

func TestArriveByListsLatestArrivalFirst(t *testing.T) {
	fixture := newFixture(t, hourlyText)

	actual := fixture.planJourney(t, "A to B by 17:00")

	assertFirst(t, actual, "16:20 A -T1- B 16:50", "15:20 A -T1- B 15:50")
}

func TestArriveByAcceptsArrivalAtExactTime(t *testing.T) {
	fixture := newFixture(t, hourlyText)

	actual := fixture.planJourney(t, "A to B by 09:50")

	assertFirst(t, actual, "09:20 A -T1- B 09:50")
}

func TestArriveByContinuesIntoPreviousDay(t *testing.T) {
	fixture := newFixture(t, hourlyText)

	actual := fixture.planJourney(t, "A to B by 07:00")

	assertFirst(t, actual, "05-13 16:20 A -T1- B 05-13 16:50")
}

func TestOvertakingTripReplacesSlowerOne(t *testing.T) {
	fixture := newFixture(t, `
		local route_id=R: A 9:00, B 10:00
		express route_id=R: A 9:10, B 9:40`)

	actual := fixture.planJourney(t, "A to B at 08:00")

	assertFirst(t, actual, "09:10 A -express- B 09:40", "05-15 09:10 A -express- B 05-15 09:40")
}

func TestItineraryDepartsAsLateAsItsArrivalAllows(t *testing.T) {
	fixture := newFixture(t, `
		T1 route_id=R: A 9:00, B 9:20
		T2 route_id=R: A 9:30, B 9:50
		T3: B 10:00, C 10:30`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T2- B -T3- C 10:30")
}

func TestMiddleLegIsFirstPossibleConnection(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 9:00, B 9:20
		T2 route_id=R: B 9:25, C 9:35
		T3 route_id=R: B 9:45, C 9:55
		T4: C 10:00, D 10:30`)

	actual := fixture.planJourney(t, "A to D at 08:00")

	assertFirst(t, actual, "09:00 A -T1- B -T2- C -T4- D 10:30")
}

func TestNoBoardingWherePickupIsUnavailable(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:10 pickup_type=1, C 10:20")

	actual := fixture.planJourney(t, "B to C at 08:00")

	assert.Equal(t, actual, nil)
}

func TestNoAlightingWhereDropOffIsUnavailable(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:10 drop_off_type=1, C 10:20")

	actual := fixture.planJourney(t, "A to B at 08:00")

	assert.Equal(t, actual, nil)
}

func TestLoopIsBoardedAtLastVisitOfOrigin(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:10, C 10:20, B 10:30, A 10:40")

	actual := fixture.planJourney(t, "B to A at 08:00")

	assertFirst(t, actual, "10:30 B -T1- A 10:40")
}

func TestCancelledContextStopsSearch(t *testing.T) {
	fixture := newFixture(t, hourlyText)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := fixture.planner.FindItineraries(ctx, fixture.parseQuery(t, "A to B at 08:00"))

	assert.ErrorIs(t, err, context.Canceled)
}
