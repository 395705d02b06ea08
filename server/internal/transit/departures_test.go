package transit_test

import (
	"path/filepath"
	"testing"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
	"kinme.app/server/test/texttimetable"
)

func TestDeparturesAreNextTwenty(t *testing.T) {
	provider := newProvider(t, `
		R: A 6:00, B 6:30
		frequencies trip_id=R start_time=06:00:00 end_time=20:00:00 headway_secs=600 exact_times=1`)

	actual := listDepartures(t, provider, "test:A", "09:00")

	assert.Equal(t, len(actual.Departures), 20)
	assertFirstDepartures(t, actual, "09:00 R", "09:10 R")
}

func TestDepartureDescribesTripAndChildStop(t *testing.T) {
	provider := newProvider(t, `
		stops stop_id=A
		stops stop_id=A+50 stop_name=A platform_code=7
		routes route_id=S20 route_color=45C7B6
		T1 route_id=S20 trip_headsign=Aquarium: A+50 10:00 pickup_type=2 timepoint=0, B 10:30`)

	actual := listDepartures(t, provider, "test:A", "09:00").Departures[0]

	assert.Equal(t, actual, routing.Departure{
		StopID:       "test:A+50",
		Mode:         routing.ModeBus,
		Trip:         routing.Trip{ID: "test:T1", Line: newText("S20"), LineColor: "#45C7B6", Headsign: newText("Aquarium")},
		Platform:     "7",
		Scheduled:    texttimetable.ParseTime(t, "10:00"),
		Approximate:  true,
		LastOfDay:    true,
		BoardingNote: routing.StopNotePhoneAgency,
	})
}

func TestFridayTripPastMidnightIsListedOnSaturday(t *testing.T) {
	provider := newProvider(t, `
		calendar service_id=friday friday=1
		R service_id=friday: A 24:20, B 24:50`)

	actual := listDepartures(t, provider, "test:A", "05-15 00:10")

	assertFirstDepartures(t, actual, "05-15 00:20 R last", "05-22 00:20 R last")
}

const twoBusesText = `
	T1 route_id=R: A 7:30, B 8:00
	T2 route_id=R: A 17:30, B 18:00`

func TestDeparturesAfterLastBusContinueIntoNextDay(t *testing.T) {
	provider := newProvider(t, twoBusesText)

	actual := listDepartures(t, provider, "test:A", "17:31")

	assertFirstDepartures(t, actual, "05-15 07:30 R", "05-15 17:30 R last", "05-16 07:30 R")
}

func TestLastDepartureTimeIsOnServiceDateOfFirstDeparture(t *testing.T) {
	provider := newProvider(t, twoBusesText)

	actual := listDepartures(t, provider, "test:A", "17:31").LastDepartureTime

	assert.Equal(t, actual, new(texttimetable.ParseTime(t, "05-15 17:30")))
}

func TestTripIsAbsentFromDeparturesOfItsLastStop(t *testing.T) {
	provider := newProvider(t, "T1: A 10:00, B 10:10, C 10:20")

	assert.Equal(t, listDepartures(t, provider, "test:C", "09:00").Departures, nil)
}

func TestTripIsAbsentFromDeparturesWherePickupIsUnavailable(t *testing.T) {
	provider := newProvider(t, "T1: A 10:00, B 10:10 pickup_type=1, C 10:20")

	assert.Equal(t, listDepartures(t, provider, "test:B", "09:00").Departures, nil)
}

func TestEachDirectionOfLineHasItsOwnLastDeparture(t *testing.T) {
	provider := newProvider(t, `
		T1 route_id=R: B 16:00, C 16:30
		T2 route_id=R: B 17:00, A 17:30
		T3 route_id=R: B 18:00, C 18:30`)

	actual := listDepartures(t, provider, "test:B", "09:00")

	assertFirstDepartures(t, actual, "16:00 R", "17:00 R last", "18:00 R last")
}

func TestRoutesWithOneNameShareTheirLastDeparture(t *testing.T) {
	provider := newProvider(t, `
		routes route_id=branch route_short_name=R
		R: A 16:00, B 16:30
		branch: A 17:00, B 17:30, C 18:00`)

	actual := listDepartures(t, provider, "test:A", "09:00")

	assertFirstDepartures(t, actual, "16:00 R", "17:00 R last")
}

func TestExpressInSameDirectionIsLastDeparture(t *testing.T) {
	provider := newProvider(t, `
		local route_id=R direction_id=0: A 16:00, B 16:30, C 17:00
		express route_id=R direction_id=0: A 17:00, C 17:30`)

	actual := listDepartures(t, provider, "test:A", "09:00")

	assertFirstDepartures(t, actual, "16:00 R", "17:00 R last")
}

func TestStopIDMayHoldSpaceAndKanji(t *testing.T) {
	directory := gtfstest.CreateFiles(gtfstest.Files{
		"stops.txt":      gtfstest.AppendRows("stops.txt", "下田 1,下田港,34.9,139.0,,,,"),
		"stop_times.txt": gtfstest.AppendRows("stop_times.txt", "T1,09:30:00,09:30:00,下田 1,1"),
	}).WriteDirectory(t)

	actual := listDepartures(t, loadProvider(t, directory), filepath.Base(directory)+":下田 1", "09:00")

	assertFirstDepartures(t, actual, "09:30 海岸線 last")
}

func TestDeparturesOfUnknownStopAreNotFound(t *testing.T) {
	provider := newProvider(t, twoBusesText)

	_, err := provider.ListDepartures("test:Z", texttimetable.ParseTime(t, "09:00"))

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
