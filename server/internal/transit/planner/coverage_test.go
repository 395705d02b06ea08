package planner_test

import (
	"testing"

	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

const trainAndBusText = `
	routes route_id=train route_type=2
	train: A 9:10, B 9:20, C 9:30
	bus1: A 9:00, B 9:40
	bus2: B 9:50, C 10:30`

func newCoverage(mode routing.Mode, firstStop, lastStop string) routing.Coverage {
	return routing.Coverage{Modes: []routing.Mode{mode}, Area: texttimetable.NewArea(firstStop, lastStop)}
}

func TestPassOnlySearchFindsSlowerCoveredRoute(t *testing.T) {
	fixture := newFixture(t, trainAndBusText)
	query := fixture.parseQuery(t, "A to C at 08:00")
	query.Coverages = []routing.Coverage{newCoverage(routing.ModeBus, "A", "C")}

	actual := fixture.planQuery(t, query)

	assertFirst(t, actual, "09:00 A -bus1- B -bus2- C 10:30")
}

func TestPassesCombineAcrossLegs(t *testing.T) {
	fixture := newFixture(t, trainAndBusText)
	query := fixture.parseQuery(t, "A to C at 08:00")
	query.Coverages = []routing.Coverage{newCoverage(routing.ModeTrain, "A", "B"), newCoverage(routing.ModeBus, "B", "C")}

	actual := fixture.planQuery(t, query)

	assertFirst(t, actual, "09:10 A -train- B -bus2- C 10:30")
}

func TestPassesDoNotCombineWithinOneLeg(t *testing.T) {
	fixture := newFixture(t, "T1: A 9:00, C 9:30")
	query := fixture.parseQuery(t, "A to C at 08:00")
	query.Coverages = []routing.Coverage{newCoverage(routing.ModeBus, "A", "B"), newCoverage(routing.ModeBus, "B", "C")}

	actual := fixture.planQuery(t, query)

	assert.Equal(t, actual, nil)
}

func TestCoveredLegMayPassOutsideArea(t *testing.T) {
	fixture := newFixture(t, "T1: A 9:00, D 9:30, B 10:00")
	query := fixture.parseQuery(t, "A to B at 08:00")
	query.Coverages = []routing.Coverage{newCoverage(routing.ModeBus, "A", "B")}

	actual := fixture.planQuery(t, query)

	assertFirst(t, actual, "09:00 A -T1- B 10:00")
}
