package httpapi_test

import (
	"net/url"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
)

const atamiDeparturesPath = "/stops/" + fakerouting.AtamiStopID + "/departures"

func TestDeparturesStartNowByDefault(t *testing.T) {
	actual := getAsGuest[api.DepartureList](t, apitest.NewServer(t), atamiDeparturesPath)

	assert.Equal(t, actual.Items, []api.Departure{{
		StopID: fakerouting.AtamiStopID, TripID: "izu:101", Mode: "train", LineColor: new("#2A5F9A"),
		Line:      locale.Text{En: "Izu Kyuko Line", Ja: "伊豆急行線"},
		Headsign:  locale.Text{En: "Izukyu-Shimoda", Ja: "伊豆急下田"},
		Scheduled: fakeclock.ParseTime(t, "2027-05-01T10:00:00+09:00"),
	}})
}

func TestDeparturesStartAtRequestedTime(t *testing.T) {
	actual := getAsGuest[api.DepartureList](t, apitest.NewServer(t), atamiDeparturesPath+"?time=2027-05-02T03:30:00Z")

	assert.Equal(t, actual.Items[0].Scheduled, time.Date(2027, time.May, 2, 4, 0, 0, 0, time.UTC))
}

func TestStopIDWithReservedCharactersWorksInPath(t *testing.T) {
	path := "/stops/" + url.PathEscape(fakerouting.BusStopID) + "/departures"

	actual := getAsGuest[api.DepartureList](t, apitest.NewServer(t), path)

	assert.Equal(t, actual.Stop.ID, fakerouting.BusStopID)
}

func TestDeparturesRefuseTimeCenturiesAhead(t *testing.T) {
	response := apitest.NewServer(t).Send(t, apitest.Request{Path: atamiDeparturesPath + "?time=2500-01-01T00:00:00Z"})

	response.AssertError(t, api.ErrorCodeValidationFailed, "time")
}

func TestUnknownStopIsNotFound(t *testing.T) {
	server := apitest.NewServer(t)

	for _, path := range []string{"/stops/izu:missing/departures", "/stops/izu:missing/departures/events"} {
		server.Send(t, apitest.Request{Path: path}).AssertError(t, api.ErrorCodeNotFound, "")
	}
}
