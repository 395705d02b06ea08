package planner_test

import (
	"testing"

	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
)

func TestEmptyResultNamesItsCause(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")
	for text, expected := range map[string]routing.EmptyReason{
		"A+1200 to B at 08:00":  routing.EmptyReasonOriginOutOfRange,
		"A to B+1200 at 08:00":  routing.EmptyReasonDestinationOutOfRange,
		"B to A at 08:00":       routing.EmptyReasonNoConnection,
		"B to A at 12-31 11:00": routing.EmptyReasonNoConnection,
		"A to B at 12-31 11:00": routing.EmptyReasonOutsideCalendar,
		"A to B by 01-01 09:00": routing.EmptyReasonOutsideCalendar,
	} {
		t.Run(text, func(t *testing.T) {
			query := fixture.parseQuery(t, text)

			assert.Equal(t, fixture.planQuery(t, query), nil)
			assert.Equal(t, fixture.planner.GetEmptyReason(query), expected)
		})
	}
}

func TestQueryYearsAfterCalendarIsOutsideCalendar(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")
	query := fixture.parseQuery(t, "A to B at 08:00")
	query.Time = query.Time.AddDate(7000, 0, 0)

	assert.Equal(t, fixture.planQuery(t, query), nil)
	assert.Equal(t, fixture.planner.GetEmptyReason(query), routing.EmptyReasonOutsideCalendar)
}

func TestConnectionOutsidePassIsNotCoveredByPass(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")
	query := fixture.parseQuery(t, "A to B at 08:00")
	query.Coverages = []routing.Coverage{newCoverage(routing.ModeTrain, "A", "B")}

	assert.Equal(t, fixture.planner.GetEmptyReason(query), routing.EmptyReasonNotCoveredByPass)
}
