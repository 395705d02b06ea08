package planner_test

import (
	"testing"

	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

const throughTrainText = `
	T1: A 9:30, B 10:00
	T2: B 10:01, C 10:30
	transfers from_trip_id=T1 to_trip_id=T2 transfer_type=4`

func TestInSeatTransferIsNotCountedAsTransfer(t *testing.T) {
	fixture := newFixture(t, throughTrainText)

	actual := fixture.findItineraries(t, fixture.parseQuery(t, "A to C at 08:00"))[0]

	assert.Equal(t, fixture.formatItinerary(actual), "09:30 A -T1- B =T2= C 10:30")
	assert.Equal(t, actual.TransferCount, 0)
}

func TestInSeatTransferIsFoundWithArriveBy(t *testing.T) {
	fixture := newFixture(t, throughTrainText)

	actual := fixture.planJourney(t, "A to C by 11:00")

	assertFirst(t, actual, "09:30 A -T1- B =T2= C 10:30")
}

func TestInSeatTransferContinuesOnNextServiceDate(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 23:30, B 24:10
		T2: B 0:10, C 0:40
		transfers from_trip_id=T1 to_trip_id=T2 transfer_type=4`)

	actual := fixture.planJourney(t, "A to C at 23:00")

	assertFirst(t, actual, "23:30 A -T1- B =T2= C 05-15 00:40")
}

func TestDelayCarriesOverToContinuation(t *testing.T) {
	fixture := newFixture(t, throughTrainText)
	fixture.applyUpdates(texttimetable.Updates{"T1": texttimetable.NewDelays(6, 6)})

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "09:36 A -T1- B =T2= C 10:35")
}

func TestCancelledContinuationIsNotOffered(t *testing.T) {
	fixture := newFixture(t, throughTrainText)
	fixture.applyUpdates(texttimetable.Updates{"T2": {Cancelled: true}})

	actual := fixture.planJourney(t, "A to C at 08:00")

	assertFirst(t, actual, "05-15 09:30 A -T1- B =T2= C 05-15 10:30")
}
