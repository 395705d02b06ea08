package transit_test

import (
	"testing"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

func TestLateTripIsListedAfterItsScheduledTime(t *testing.T) {
	provider, _ := newLiveProvider(t, twoBusesText, newTripUpdate("T2", newStopDelay(10, 480)))

	actual := listDepartures(t, provider, "test:A", "17:33")

	assertFirstDepartures(t, actual, "17:30 R live 17:38 last", "05-15 07:30 R")
}

func TestLateLegKeepsScheduledTimeAndItineraryHasExpectedTime(t *testing.T) {
	provider, _ := newLiveProvider(t, twoBusesText, newTripUpdate("T2", newStopDelay(10, 480)))
	expectedFrom := newLegEndpoint(t, "A", "17:30")
	expectedFrom.DelaySec = new(480)

	actual := findItineraries(t, provider, "test:A", "test:B", "17:33").Itineraries[0]

	assert.Equal(t, actual.Legs[0].From, expectedFrom)
	assert.Equal(t, actual.Depart, texttimetable.ParseTime(t, "17:38"))
}

func TestDeparturesAreInOrderOfExpectedTime(t *testing.T) {
	provider, _ := newLiveProvider(t, "R: A 10:00, B 10:30\nS: A 10:05, C 10:30", newTripUpdate("R", newStopDelay(10, 600)))

	actual := listDepartures(t, provider, "test:A", "09:00")

	assertFirstDepartures(t, actual, "10:05 S last", "10:00 R live 10:10 last")
}

func TestCancelledDepartureIsListedAndPreviousOneIsLast(t *testing.T) {
	provider, _ := newLiveProvider(t, twoBusesText, newCancellation("T2"))

	actual := listDepartures(t, provider, "test:A", "07:00")

	assertFirstDepartures(t, actual, "07:30 R last", "17:30 R cancelled", "05-15 07:30 R")
}

func TestDeletedDepartureIsNotListed(t *testing.T) {
	const deleted gtfsrt.TripDescriptor_ScheduleRelationship = 7
	deletion := newTripUpdate("T2")
	deletion.TripUpdate.Trip.ScheduleRelationship = deleted.Enum()
	provider, _ := newLiveProvider(t, twoBusesText, deletion)

	actual := listDepartures(t, provider, "test:A", "07:00")

	assertFirstDepartures(t, actual, "07:30 R last", "05-15 07:30 R")
}

const threeStopsText = "R: A 10:00, B 10:02, C 10:04"

func TestDepartureFromSkippedStopIsCancelled(t *testing.T) {
	skip := newStopState(20, gtfsrt.TripUpdate_StopTimeUpdate_SKIPPED)
	provider, _ := newLiveProvider(t, threeStopsText, newTripUpdate("R", skip))

	assertFirstDepartures(t, listDepartures(t, provider, "test:B", "09:00"), "10:02 R cancelled")
}

func TestSkippedStopIsNotIntermediateStop(t *testing.T) {
	skip := newStopState(20, gtfsrt.TripUpdate_StopTimeUpdate_SKIPPED)
	provider, _ := newLiveProvider(t, threeStopsText, newTripUpdate("R", skip))

	assert.Equal(t, findFirstItinerary(t, provider, "test:A", "test:C").Legs[0].IntermediateStops, nil)
}

func TestEarlyArrivalGivesNoLegOfNegativeLength(t *testing.T) {
	provider, _ := newLiveProvider(t, threeStopsText, newTripUpdate("R", newStopDelay(20, -180)))

	actual := findFirstItinerary(t, provider, "test:A", "test:B")

	assert.Equal(t, actual.Arrive, actual.Depart)
}

func TestStopWithoutDataAfterDelayGivesNoLegOfNegativeLength(t *testing.T) {
	noData := newStopState(20, gtfsrt.TripUpdate_StopTimeUpdate_NO_DATA)
	provider, _ := newLiveProvider(t, threeStopsText, newTripUpdate("R", newStopDelay(10, 300), noData))

	actual := findFirstItinerary(t, provider, "test:A", "test:B").Legs[0]

	assert.Equal(t, actual.To.DelaySec, new(180))
}

func TestExpiryOfLiveValuesRestoresScheduleAndSignalsChange(t *testing.T) {
	provider, testClock := newLiveProvider(t, twoBusesText, newTripUpdate("T2", newStopDelay(10, 480)))
	changed := provider.WatchChanges()

	testClock.Advance(181 * time.Second)
	runJobs(t, provider)

	assertFirstDepartures(t, listDepartures(t, provider, "test:A", "09:00"), "17:30 R last")
	assert.Equal(t, isClosed(changed), true)
}

func TestLegStatusHasDelaysForIDFromAnotherReplica(t *testing.T) {
	legID := findFirstItinerary(t, newProvider(t, twoBusesText), "test:A", "test:B").Legs[0].ID
	provider, _ := newLiveProvider(t, twoBusesText, newTripUpdate("T2", newStopDelay(10, 0), newStopDelay(20, 120)))

	actual := provider.GetLegStatus(legID)

	expected := routing.LegStatus{State: routing.LegStateRunning, DepartureDelaySec: new(0), ArrivalDelaySec: new(120)}
	assert.Equal(t, actual, expected)
}

func TestLegStatusShowsCancellation(t *testing.T) {
	legID := findFirstItinerary(t, newProvider(t, twoBusesText), "test:A", "test:B").Legs[0].ID
	provider, _ := newLiveProvider(t, twoBusesText, newCancellation("T2"))

	assert.Equal(t, provider.GetLegStatus(legID), routing.LegStatus{State: routing.LegStateCancelled})
}

func TestItineraryIDSurvivesDelay(t *testing.T) {
	expected := findFirstItinerary(t, newProvider(t, twoBusesText), "test:A", "test:B").ID
	provider, _ := newLiveProvider(t, twoBusesText, newTripUpdate("T2", newStopDelay(10, 480)))

	assert.Equal(t, findFirstItinerary(t, provider, "test:A", "test:B").ID, expected)
}

func TestRouteAlertIsOnItsLegsAndDepartures(t *testing.T) {
	provider, _ := newLiveProvider(t, twoBusesText, newAlert("Detour", &gtfsrt.EntitySelector{RouteId: new("R")}))
	expected := []string{provider.ListAlerts()[0].ID}

	assert.Equal(t, findFirstItinerary(t, provider, "test:A", "test:B").Legs[0].AlertIDs, expected)
	assert.Equal(t, listDepartures(t, provider, "test:A", "09:00").Departures[0].AlertIDs, expected)
}

func TestStopAlertIsOnItsDepartureList(t *testing.T) {
	provider, _ := newLiveProvider(t, twoBusesText, newAlert("Stop moved", &gtfsrt.EntitySelector{StopId: new("A")}))

	assert.Equal(t, listDepartures(t, provider, "test:A", "09:00").AlertIDs, []string{provider.ListAlerts()[0].ID})
}

func TestFeedStatusHasRealtimeTimestamp(t *testing.T) {
	provider, testClock := newLiveProvider(t, twoBusesText)

	actual := provider.ListFeedStatuses()[0]

	assert.Equal(t, actual.HasRealtimeSource, true)
	assert.Equal(t, actual.RealtimeTimestamp, testClock.Now())
}
