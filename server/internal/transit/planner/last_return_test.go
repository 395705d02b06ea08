package planner_test

import (
	"testing"

	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

const returnText = `
	T1 route_id=R: C 16:00, B 16:30
	T2 route_id=R: C 17:00, B 17:30
	T3 route_id=R: C 18:00, B 18:30
	T4 route_id=S: B 6:00, A 6:30
	T5 route_id=S: B 18:00, A 18:30`

func (f *fixture) planLastReturn(query planner.Query) string {
	itinerary, found := f.planner.FindLastReturn(query, texttimetable.DefaultDate)
	if !found {
		return "none"
	}
	return f.formatItinerary(itinerary)
}

func TestLastReturnIsLastThatConnectsOnSameServiceDate(t *testing.T) {
	fixture := newFixture(t, returnText)
	query := fixture.parseQuery(t, "A to C at 09:00")

	actual := fixture.planLastReturn(query)

	assert.Equal(t, actual, "17:00 C -T2- B -T5- A 18:30")
}

func TestLastReturnIncludesTripsPastMidnight(t *testing.T) {
	fixture := newFixture(t, `
		T1: B 24:20, A 24:50
		T2: B 0:30, A 1:00`)
	query := fixture.parseQuery(t, "A to B at 09:00")

	actual := fixture.planLastReturn(query)

	assert.Equal(t, actual, "05-15 00:20 B -T1- A 05-15 00:50")
}

func TestLastReturnMovesEarlierAfterCancellation(t *testing.T) {
	fixture := newFixture(t, returnText)
	fixture.applyUpdates(texttimetable.Updates{"T2": {Cancelled: true}})
	query := fixture.parseQuery(t, "A to C at 09:00")

	actual := fixture.planLastReturn(query)

	assert.Equal(t, actual, "16:00 C -T1- B -T5- A 18:30")
}

func TestLastReturnNeverUsesShuttle(t *testing.T) {
	fixture := newFixture(t, "T1: B 16:00, A 16:30")
	query := fixture.parseQuery(t, "A to B+2000 at 09:00")
	query.Shuttle = newShuttle(t)

	actual := fixture.planLastReturn(query)

	assert.Equal(t, actual, "none")
}

func TestLastReturnIsAbsentWhereWayBackIsWalk(t *testing.T) {
	fixture := newFixture(t, "T1: A+900 16:00, A 16:03")
	query := fixture.parseQuery(t, "A to A+900 at 09:00")

	actual := fixture.planLastReturn(query)

	assert.Equal(t, actual, "none")
}
