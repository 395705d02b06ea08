package planner_test

import (
	"slices"
	"testing"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

// newShuttle serves the surroundings of B from 09:00 to 17:00. The 2 km to B+2000 take it 10 minutes.
func newShuttle(t *testing.T) *routing.ShuttleAvailability {
	t.Helper()
	return &routing.ShuttleAvailability{
		Zone:           texttimetable.NewArea("B", "B"),
		Opens:          9 * 60,
		Closes:         17 * 60,
		EarliestPickup: texttimetable.ParseTime(t, "06:00"),
		LatestPickup:   texttimetable.ParseTime(t, "05-21 06:00"),
	}
}

func (f *fixture) planJourneyWithShuttle(t *testing.T, text string) []string {
	t.Helper()
	query := f.parseQuery(t, text)
	query.Shuttle = newShuttle(t)
	return f.planQuery(t, query)
}

func TestShuttleIsLastLeg(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")

	actual := fixture.planJourneyWithShuttle(t, "A to B+2000 at 08:00")

	assertFirst(t, actual, "10:00 A -T1- B -shuttle- * 10:42")
}

func TestShuttleIsLastLegWithArriveBy(t *testing.T) {
	fixture := newFixture(t, `
		T1: A 10:00, B 10:30
		T2: A 17:00, B 17:30`)

	actual := fixture.planJourneyWithShuttle(t, "A to B+2000 by 20:00")

	assert.Equal(t, actual, []string{"10:00 A -T1- B -shuttle- * 10:42"})
}

func TestShuttleAsFirstLegAllowsForPickupWindowAndSharing(t *testing.T) {
	fixture := newFixture(t, "T1: B 10:00, A 10:30")

	actual := fixture.planJourneyWithShuttle(t, "B+2000 to A at 08:00")

	assertFirst(t, actual, "09:28 * -shuttle- B -T1- A 10:30")
}

func TestShuttleAsFirstLegLeavesByClosingTime(t *testing.T) {
	fixture := newFixture(t, "T1: B 17:40, A 18:10")

	actual := fixture.planJourneyWithShuttle(t, "B+2000 to A at 08:00")

	assertFirst(t, actual, "17:00 * -shuttle- B -T1- A 18:10")
}

func TestShuttleIsOnlyLeg(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")

	actual := fixture.planJourneyWithShuttle(t, "B to B+2000 at 12:00")

	assert.Equal(t, actual, []string{"12:00 * -shuttle- * 12:10"})
}

func TestShuttleAfterClosingTimeWaitsForNextDay(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")

	actual := fixture.planJourneyWithShuttle(t, "B to B+2000 at 17:01")

	assert.Equal(t, actual, []string{"05-15 09:00 * -shuttle- * 05-15 09:10"})
}

func TestShuttleIsNotOfferedBeforeEarliestPickup(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")
	query := fixture.parseQuery(t, "B to B+2000 at 12:00")
	query.Shuttle = newShuttle(t)
	query.Shuttle.EarliestPickup = texttimetable.ParseTime(t, "12:05")

	actual := fixture.planQuery(t, query)

	assert.Equal(t, actual, []string{"12:05 * -shuttle- * 12:15"})
}

func TestShuttleIsNotOfferedAfterLatestPickup(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")

	actual := fixture.planJourneyWithShuttle(t, "A to B+2000 at 05-21 08:00")

	assert.Equal(t, actual, nil)
}

func TestShuttleIsNotOfferedOutsideZone(t *testing.T) {
	fixture := newFixture(t, "T1: B 10:00, A 10:30")

	actual := fixture.planJourneyWithShuttle(t, "B to A+2000 at 08:00")

	assert.Equal(t, actual, nil)
}

func TestShuttleIsNotOfferedForShortWalk(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")

	actual := fixture.planJourneyWithShuttle(t, "B to B+250 at 12:00")

	assert.Equal(t, actual, []string{"12:00 * -walk- * 12:05"})
}

func TestItineraryWithoutShuttleIsOfferedHoweverLate(t *testing.T) {
	fixture := newFixture(t, hourlyText+`
		T2: B 17:30, B+2000 17:40`)

	actual := fixture.planJourneyWithShuttle(t, "A to B+2000 at 09:00")

	assert.Equal(t, actual[4:], []string{"13:20 A -T1- B -shuttle- * 14:02", "16:20 A -T1- B -T2- B+2000 17:40"})
}

func TestChangeToShuttleCountsAsTransfer(t *testing.T) {
	fixture := newFixture(t, "T1: A 10:00, B 10:30")
	query := fixture.parseQuery(t, "A to B+2000 at 08:00")
	query.Shuttle = newShuttle(t)

	actual := fixture.findItineraries(t, query)

	assert.Equal(t, actual[0].TransferCount, 1)
}

func TestShuttleLegsOnRandomTimetablesCanBeBookedAndHideNoOtherJourney(t *testing.T) {
	t.Parallel()
	runScenario(t, scenario{hasRealtime: true}, func(checker *reference, query planner.Query) bool {
		query.Shuttle = newShuttle(t)
		query.Shuttle.Zone, query.Shuttle.Closes = texttimetable.NewArea("A", "B"), 23*60

		var withoutShuttle []planner.Itinerary
		itineraries := checker.findItineraries(t, query)
		for _, itinerary := range itineraries {
			index := slices.IndexFunc(itinerary.Legs, func(leg planner.Leg) bool {
				return leg.Mode == routing.ModeShuttle
			})
			if index < 0 {
				withoutShuttle = append(withoutShuttle, itinerary)
			} else if !isBookable(itinerary.Legs[index], query.Shuttle) || !isInTimeOrder(itinerary) {
				t.Errorf("%s has an impossible shuttle leg", checker.formatItinerary(itinerary))
			}
		}

		checker.checkBestItinerary(t, query, checker.newSearch(query), withoutShuttle)
		return len(withoutShuttle) < len(itineraries)
	})
}

func isBookable(leg planner.Leg, shuttle *routing.ShuttleAvailability) bool {
	timeOfDay := clock.TimeOfDayOf(leg.Depart)
	return shuttle.Zone.Contains(leg.From.Position) && shuttle.Zone.Contains(leg.To.Position) &&
		timeOfDay >= shuttle.Opens && timeOfDay <= shuttle.Closes &&
		!leg.Depart.Before(shuttle.EarliestPickup) && !leg.Depart.After(shuttle.LatestPickup)
}
