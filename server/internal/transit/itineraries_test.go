package transit_test

import (
	"testing"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

func newText(text string) locale.Text { return locale.Text{En: text, Ja: text} }

func newLegEndpoint(t *testing.T, stopID, time string) routing.LegEndpoint {
	t.Helper()
	return routing.LegEndpoint{
		StopID:   "test:" + stopID,
		Name:     newText(stopID),
		Position: texttimetable.GetPosition(stopID),
		Time:     texttimetable.ParseTime(t, time),
	}
}

func TestRideLegHasPlatformAndNotesAtItsEndpoints(t *testing.T) {
	provider := newProvider(t, `
		stops stop_id=C platform_code=2
		T1: A 10:00, C 10:20 pickup_type=2, D 10:30 drop_off_type=3`)
	expectedFrom, expectedTo := newLegEndpoint(t, "C", "10:20"), newLegEndpoint(t, "D", "10:30")
	expectedFrom.Platform, expectedFrom.Note = "2", routing.StopNotePhoneAgency
	expectedTo.Note = routing.StopNoteTellDriver

	actual := findFirstItinerary(t, provider, "test:C", "test:D").Legs[0]

	assert.Equal(t, actual.From, expectedFrom)
	assert.Equal(t, actual.To, expectedTo)
}

func TestIntermediateStopsLeaveOutThosePassedWithoutStopping(t *testing.T) {
	provider := newProvider(t, "T1: A 10:00, B 10:10 pickup_type=1 drop_off_type=1, C 10:20-10:22, D 10:30")

	actual := findFirstItinerary(t, provider, "test:A", "test:D").Legs[0].IntermediateStops

	assert.Equal(t, actual, []routing.IntermediateStop{
		{StopID: "test:C", Name: newText("C"), Arrive: texttimetable.ParseTime(t, "10:20")},
	})
}

func TestBlankTimeHalfwayIsApproximate(t *testing.T) {
	provider := newProvider(t, "T1: A 10:00, B, C 10:20")

	actual := findFirstItinerary(t, provider, "test:A", "test:B").Legs[0]

	assert.Equal(t, actual.To.Time, texttimetable.ParseTime(t, "10:10"))
	assert.Equal(t, actual.Approximate, true)
}

func TestWalkToPOIEndsAtItsName(t *testing.T) {
	provider := newProvider(t, "T1: A 10:00, B 10:30")
	provider.SetPOIs([]routing.Place{aquarium})

	actual := findFirstItinerary(t, provider, "test:A", aquarium.ID).Legs[1]

	assert.Equal(t, actual, routing.Leg{
		Mode: routing.ModeWalk,
		From: newLegEndpoint(t, "B", "10:30"),
		To: routing.LegEndpoint{
			Name: aquarium.Name, Position: aquarium.Position, Time: texttimetable.ParseTime(t, "10:40"),
		},
		Approximate:    true,
		Path:           []geo.Point{texttimetable.GetPosition("B"), aquarium.Position},
		DistanceMeters: 780,
	})
}

func TestItineraryChangesBetweenFeeds(t *testing.T) {
	directory := t.TempDir()
	writeFeed(t, directory, "north", "T1: B+100 10:40, C 11:00")
	writeFeed(t, directory, "south", "T1: A 10:00, B 10:30")

	legs := findFirstItinerary(t, loadProvider(t, directory), "south:A", "north:C").Legs

	actual := []string{legs[0].Trip.ID, string(legs[1].Mode), legs[2].Trip.ID}
	assert.Equal(t, actual, []string{"south:T1", "walk", "north:T1"})
}

func TestTransferRulesOfLaterFeedApply(t *testing.T) {
	directory := t.TempDir()
	writeFeed(t, directory, "first", "T1: E 10:00, F 10:30")
	writeFeed(t, directory, "second", `
		T1: A 10:00, B 10:30
		T2: B 10:30, C 11:00
		T3: C 11:00, D 11:30
		transfers from_trip_id=T1 to_trip_id=T2 transfer_type=4
		transfers from_stop_id=C to_stop_id=C to_route_id=T3 transfer_type=1`)

	actual := findFirstItinerary(t, loadProvider(t, directory), "second:A", "second:D")

	assert.Equal(t, actual.Arrive, texttimetable.ParseTime(t, "11:30"))
}

func TestItinerariesOfOneResultHaveDistinctIDs(t *testing.T) {
	provider := newProvider(t, twoBusesText)

	ids := map[string]bool{}
	for _, itinerary := range findItineraries(t, provider, "test:A", "test:B", "09:00").Itineraries {
		ids[itinerary.ID] = true
	}

	assert.Equal(t, len(ids), 6)
}

func TestLastReturnIsOnServiceDateOfFirstItinerary(t *testing.T) {
	provider := newProvider(t, twoBusesText+"\nT3: B 19:00, A 19:30")

	actual := findItineraries(t, provider, "test:A", "test:B", "17:31").LastReturn

	assert.Equal(t, actual.Legs[0].From, newLegEndpoint(t, "B", "05-15 19:00"))
}

func TestTwoChildStopsOfOneStopAreSamePlace(t *testing.T) {
	provider := newProvider(t, twoBusesText+"\nstops stop_id=A+150 stop_name=A")

	actual := findItineraries(t, provider, "test:A", "test:A+150", "09:00")

	assert.Equal(t, actual, routing.ItineraryResult{EmptyReason: routing.EmptyReasonSamePlace})
}

func TestEmptyResultHasReason(t *testing.T) {
	provider := newProvider(t, twoBusesText)

	actual := findItineraries(t, provider, "test:B", "test:A", "09:00")

	assert.Equal(t, actual, routing.ItineraryResult{EmptyReason: routing.EmptyReasonNoConnection})
}

func TestItinerariesToUnknownPlaceAreNotFound(t *testing.T) {
	provider := newProvider(t, twoBusesText)
	query := routing.ItineraryQuery{From: routing.Location{PlaceID: "test:A"}, To: routing.Location{PlaceID: "test:Z"}}

	_, err := provider.FindItineraries(t.Context(), query)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
