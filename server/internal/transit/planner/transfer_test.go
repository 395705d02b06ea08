package planner_test

import (
	"testing"

	"kinme.app/server/test/assert"
)

const connectionsText = `
	T1: A 9:30, B 10:00
	T00: B 10:00, C 10:30
	T01: B 10:01, C 10:31
	T02: B 10:02, C 10:32
	T04: B 10:04, C 10:34
	T05: B 10:05, C 10:35`

func TestChangeNeedsTwoMinutes(t *testing.T) {
	fixture := newFixture(t, connectionsText)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -T02- C 10:32")
}

func TestMinimumTransferTimeReplacesDefault(t *testing.T) {
	fixture := newFixture(t, connectionsText+`
		transfers from_stop_id=B to_stop_id=B transfer_type=2 min_transfer_time=300`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -T05- C 10:35")
}

func TestTimedTransferNeedsNoTime(t *testing.T) {
	fixture := newFixture(t, connectionsText+`
		transfers from_stop_id=B to_stop_id=B transfer_type=1`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -T00- C 10:30")
}

func TestRuleOnParentStationAppliesToItsChildStops(t *testing.T) {
	fixture := newFixture(t, connectionsText+`
		stops stop_id=Bstation location_type=1
		stops stop_id=B parent_station=Bstation
		transfers from_stop_id=Bstation to_stop_id=Bstation transfer_type=2 min_transfer_time=240`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -T04- C 10:34")
}

func TestRuleOnRouteLeavesOtherRoutesAlone(t *testing.T) {
	fixture := newFixture(t, connectionsText+`
		transfers from_stop_id=B to_stop_id=B to_route_id=T02 transfer_type=3`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -T04- C 10:34")
}

func TestRuleOnTripsOutranksRuleOnStops(t *testing.T) {
	fixture := newFixture(t, connectionsText+`
		transfers from_stop_id=B to_stop_id=B transfer_type=3
		transfers from_stop_id=B to_stop_id=B from_trip_id=T1 to_trip_id=T01 transfer_type=1`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -T01- C 10:31")
}

func TestChangeBetweenStopsNeedsTwoMinutesPlusWalk(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 9:30, B 10:00
		T2: B+300 10:06, C 10:36
		T3: B+300 10:07, C 10:37`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -walk- B+300 -T3- C 10:37")
}

func TestNoChangeBeyondWalkingLimit(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 9:30, B 10:00
		T2: B+320 11:00, C 11:30`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assert.Equal(t, actual, nil)
}

func TestRuleAllowsChangeBeyondWalkingLimit(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 9:30, B 10:00
		T2: B+600 11:00, C 11:30
		transfers from_stop_id=B to_stop_id=B+600 transfer_type=0`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -walk- B+600 -T2- C 11:30")
}

func TestNoChangeWhereTransferIsForbidden(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 9:30, B 10:00
		T2: B+30 10:10, C 10:40
		transfers from_stop_id=B to_stop_id=B+30 transfer_type=3`)

	actual := fixture.planJourney(t, "A to C at 08:00")

	assert.Equal(t, actual, nil)
}

func TestChangeIsAtStopWithoutWalk(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 9:30, B 10:00, C 10:10
		T2: B+250 10:20, C 10:30, D 10:40`)

	actual := fixture.planJourney(t, "A to D at 08:00")

	assertFirst(t, actual, "09:30 A -T1- C -T2- D 10:40")
}

func TestChangeDoesNotPassStopOnlyToComeBack(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 9:30, B 10:00, C 10:10
		T2: C 10:20, B+40 10:30, D 10:40`)

	actual := fixture.planJourney(t, "A to D at 08:00")

	assertFirst(t, actual, "09:30 A -T1- B -walk- B+40 -T2- D 10:40")
}
