package httpapi_test

import (
	"net/http"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

// newConditionalRequest returns a request for path that carries its current ETag.
func newConditionalRequest(t *testing.T, server *apitest.Server, path string) apitest.Request {
	t.Helper()
	etag := server.Send(t, apitest.Request{Path: path}).Header.Get("ETag")
	return apitest.Request{Path: path, Header: map[string]string{"If-None-Match": etag}}
}

func TestUnchangedMapLayerIsNotModified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, path := range []string{"/stops", "/pois", "/mobility-stations"} {
		t.Run(path, func(t *testing.T) {
			request := newConditionalRequest(t, server, path)

			server.Send(t, request).AssertStatus(t, http.StatusNotModified)
		})
	}
}

func TestChangedMapLayerIsSentAgain(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := newConditionalRequest(t, server, "/pois")
	testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewTicketPOI())

	server.Send(t, request).AssertStatus(t, http.StatusOK)
}

func TestStopLayerListsStopsWithModes(t *testing.T) {
	t.Parallel()
	actual := getAsGuest[api.StopList](t, apitest.NewServer(t), "/stops")

	assert.Equal(t, actual.Items[0], api.Stop{
		ID: fakerouting.AtamiStopID, Name: locale.Text{En: "Atami", Ja: "熱海"},
		Lat: 35.10357, Lng: 139.07768, Modes: []api.TransitMode{"train"},
	})
}

func TestMobilityStationCarriesOperatorName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := catalogue.MobilityOperator{ID: "bike_a", Name: locale.Text{En: "Izu Bikes", Ja: "伊豆バイク"}}
	assert.NoError(t, server.Catalogue.SaveMobilityOperator(t.Context(), operator))
	station, err := server.Catalogue.SaveStation(t.Context(), testcatalogue.NewStation())
	assert.NoError(t, err)

	actual := getAsGuest[api.MobilityStationList](t, server, "/mobility-stations")

	assert.Equal(t, actual.Items, []api.MobilityStation{{
		ID: station.ID, Operator: "bike_a", OperatorName: operator.Name, Name: station.Name,
		Lat: 34.9749, Lng: 139.0922, WebsiteURL: "https://bike.example/stations/1",
	}})
}
