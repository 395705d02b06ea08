package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

func TestPlaceSearchFindsPOIAfterRefreshJob(t *testing.T) {
	server := apitest.NewServer(t)
	poi := testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewTicketPOI())
	server.RunJobs(t)

	actual := getAsGuest[api.PlaceList](t, server, "/places?query=Aquarium")

	assert.Equal(t, actual, api.PlaceList{
		Items: []api.Place{{
			ID: poi.ID.String(), Kind: "poi", Name: poi.Name, Lat: 34.6655, Lng: 138.9460,
			PoiCategory: new(api.PoiCategory("aquarium")), PoiKind: new(api.PoiKind("ticket")),
		}},
		Attribution: fakerouting.Attribution,
	})
}

func TestPlaceSearchDropsDeletedPOI(t *testing.T) {
	server := apitest.NewServer(t)
	poi := testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewTicketPOI())
	server.RunJobs(t)
	assert.NoError(t, server.Catalogue.DeletePOI(t.Context(), poi.ID))
	server.RunJobs(t)

	assert.Equal(t, getAsGuest[api.PlaceList](t, server, "/places?query=Aquarium").Items, nil)
}

func TestUnchangedPOIsDoNotRebuildPlaceIndex(t *testing.T) {
	provider := fakerouting.New()
	server := apitest.NewServerWithRouting(t, provider)
	testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewTicketPOI())

	server.RunJobs(t)
	server.RunJobs(t)

	assert.Equal(t, provider.GetCalls().SetPOIsCount, 1)
}

func TestPlaceSearchReportsDistanceFromPosition(t *testing.T) {
	actual := getAsGuest[api.PlaceList](t, apitest.NewServer(t), "/places?query=Atami&lat=35.11357&lng=139.07768")

	assert.Equal(t, actual.Items[0].DistanceMeters, new(1113))
}

func TestPlaceSearchNamesInvalidParameter(t *testing.T) {
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct{ parameters, expectedField string }{
		"long query":       {"query=" + strings.Repeat("a", 101), "query"},
		"invalid UTF-8":    {"query=%FF", "query"},
		"lat without lng":  {"query=a&lat=35", "lng"},
		"lat out of range": {"query=a&lat=91&lng=139", "lat"},
		"NaN lng":          {"query=a&lat=35&lng=NaN", "lng"},
	} {
		t.Run(name, func(t *testing.T) {
			response := server.Send(t, apitest.Request{Path: "/places?" + testCase.parameters})

			response.AssertError(t, api.ErrorCodeValidationFailed, testCase.expectedField)
		})
	}
}

func TestPlanningWorksWithoutDatabase(t *testing.T) {
	server := apitest.NewServer(t)
	server.Pool.Close()

	for _, path := range []string{"/places?query=Atami", "/stops", atamiDeparturesPath, itinerariesPath} {
		server.Send(t, apitest.Request{Path: path}).AssertStatus(t, http.StatusOK)
	}
}
