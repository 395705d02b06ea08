package httpapi_test

import (
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp/cmpopts"
	"github.com/google/uuid"
	"github.com/twpayne/go-polyline"

	"kinme.app/server/api"
	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
	"kinme.app/server/test/testshuttle"
)

const itinerariesPath = "/itineraries?from=" + fakerouting.AtamiStopID + "&to=" + fakerouting.ShimodaStopID

// captureRoutingQuery requests path, and returns the query that the routing provider received.
func captureRoutingQuery(t *testing.T, server *apitest.Server, path string) routing.ItineraryQuery {
	t.Helper()
	getAsGuest[api.ItineraryList](t, server, path)
	return server.Routing.(*fakerouting.Provider).GetCalls().LastItineraryQuery
}

// findCoveringProductIDs returns the covering products of the train, bus and walk legs.
func findCoveringProductIDs(t *testing.T, server *apitest.Server) [][]uuid.UUID {
	t.Helper()
	server.RunJobs(t)
	var productIDs [][]uuid.UUID
	for _, leg := range getAsGuest[api.ItineraryList](t, server, itinerariesPath).Items[0].Legs {
		productIDs = append(productIDs, leg.CoveringProductIds)
	}
	return productIDs
}

func TestTrainLegCarriesTimetableAndRealtimeFields(t *testing.T) {
	server := apitest.NewServer(t)
	now, shimoda := server.Clock.Now(), &locale.Text{En: "Izukyu-Shimoda", Ja: "伊豆急下田"}

	actual := getAsGuest[api.ItineraryList](t, server, itinerariesPath).Items[0].Legs[0]

	assert.Equal(t, actual, api.Leg{
		ID: new(fakerouting.TrainLegID), Mode: "train", TripID: new("izu:101"), Headsign: shimoda,
		Line: &locale.Text{En: "Izu Kyuko Line", Ja: "伊豆急行線"}, LineColor: new("#2A5F9A"),
		FromStopID: new(fakerouting.AtamiStopID), ToStopID: new(fakerouting.ShimodaStopID),
		From:   api.LegEndpoint{Name: &locale.Text{En: "Atami", Ja: "熱海"}, Lat: 35.10357, Lng: 139.07768, Platform: new("1")},
		To:     api.LegEndpoint{Name: shimoda, Lat: 34.6794, Lng: 138.9446},
		Depart: now, Arrive: now.Add(90 * time.Minute), RealtimeDelaySec: new(fakerouting.TrainDelaySec),
		IntermediateStops: []api.IntermediateStop{
			{StopID: "izu:ito", Name: locale.Text{En: "Ito", Ja: "伊東"}, Arrive: now.Add(25 * time.Minute)},
		},
		FareJpy: new(1980), AlertIds: []string{fakerouting.AlertID},
	}, cmpopts.IgnoreFields(api.Leg{}, "Polyline"))
}

func TestLegPolylineDecodesToItsPath(t *testing.T) {
	leg := getAsGuest[api.ItineraryList](t, apitest.NewServer(t), itinerariesPath).Items[0].Legs[0]

	actual, _, err := polyline.DecodeCoords([]byte(leg.Polyline))

	assert.NoError(t, err)
	assert.Equal(t, actual, [][]float64{{35.10357, 139.07768}, {34.6794, 138.9446}}, cmpopts.EquateApprox(0, 1e-6))
}

func TestItineraryDurationIncludesDelay(t *testing.T) {
	actual := getAsGuest[api.ItineraryList](t, apitest.NewServer(t), itinerariesPath)

	assert.Equal(t, actual.Items[0].DurationMin, 153)
}

func TestEmptyItineraryListNamesItsCause(t *testing.T) {
	actual := getAsGuest[api.ItineraryList](t, apitest.NewServer(t), "/itineraries?from=35,139&to=35,139")

	assert.Equal(t, actual, api.ItineraryList{
		EmptyReason: new(api.EmptyReason("same_place")), Attribution: fakerouting.Attribution,
	})
}

func TestProductCoversOnlyLegsWithBothStopsInItsArea(t *testing.T) {
	server := apitest.NewServer(t)
	product := testcatalogue.NewProduct()
	product.AreaID = catalogue.AreaEast
	product = testcatalogue.SaveProduct(t, server.Catalogue, product)

	assert.Equal(t, findCoveringProductIDs(t, server), [][]uuid.UUID{{product.ID}, {}, {}})
}

func TestProductCoversOnlyLegsOfItsModes(t *testing.T) {
	server := apitest.NewServer(t)
	product := testcatalogue.NewProduct()
	product.Modes = []routing.Mode{routing.ModeBus}
	product = testcatalogue.SaveProduct(t, server.Catalogue, product)

	assert.Equal(t, findCoveringProductIDs(t, server), [][]uuid.UUID{{}, {product.ID}, {}})
}

func TestInactiveProductStillCoversLegs(t *testing.T) {
	server := apitest.NewServer(t)
	product := testcatalogue.NewProduct()
	product.Active = false
	product = testcatalogue.SaveProduct(t, server.Catalogue, product)

	assert.Equal(t, findCoveringProductIDs(t, server), [][]uuid.UUID{{product.ID}, {product.ID}, {}})
}

func TestLastReturnItineraryCarriesCoverage(t *testing.T) {
	server := apitest.NewServer(t)
	product := testcatalogue.SaveProduct(t, server.Catalogue, testcatalogue.NewProduct())
	server.RunJobs(t)

	actual := getAsGuest[api.ItineraryList](t, server, itinerariesPath)

	assert.Equal(t, actual.LastReturnItinerary.Legs[0].CoveringProductIds, []uuid.UUID{product.ID})
}

func TestProductIDsLimitSearchToTheirCoverage(t *testing.T) {
	server := apitest.NewServer(t)
	product := testcatalogue.SaveProduct(t, server.Catalogue, testcatalogue.NewProduct())
	server.RunJobs(t)

	query := captureRoutingQuery(t, server, itinerariesPath+"&productIds="+product.ID.String())

	area := testcatalogue.NewArea(product.AreaID)
	assert.Equal(t, query.Coverages, []routing.Coverage{{Modes: product.Modes, Area: area.Polygon}})
}

func TestPlannerReceivesShuttleAvailability(t *testing.T) {
	server := apitest.NewServer(t)
	testshuttle.SaveService(t, server.Shuttles)
	server.RunJobs(t)

	query := captureRoutingQuery(t, server, itinerariesPath)

	assert.Equal(t, query.Shuttle, &routing.ShuttleAvailability{
		Zone: testshuttle.NewSettings().Zone, Opens: 9 * 60, Closes: 17 * 60,
		EarliestPickup: server.Clock.Now().Add(5 * time.Minute), LatestPickup: server.Clock.Now().AddDate(0, 0, 7),
	})
}

func TestPlannerReceivesNoShuttleWithoutActiveVehicle(t *testing.T) {
	server := apitest.NewServer(t)
	assert.NoError(t, server.Shuttles.SaveSettings(t.Context(), testshuttle.NewSettings()))
	server.RunJobs(t)

	assert.Equal(t, captureRoutingQuery(t, server, itinerariesPath).Shuttle, nil)
}

func TestPlannerReceivesParsedParameters(t *testing.T) {
	parameters := url.Values{
		"from": {fakerouting.BusStopID}, "to": {"34.5, 138.75"}, "time": {"2027-05-02T01:00:00Z"}, "arriveBy": {"true"},
	}

	query := captureRoutingQuery(t, apitest.NewServer(t), "/itineraries?"+parameters.Encode())

	assert.Equal(t, query, routing.ItineraryQuery{
		From:     routing.Location{PlaceID: fakerouting.BusStopID},
		To:       routing.Location{Position: geo.Point{Lat: 34.5, Lng: 138.75}},
		Time:     time.Date(2027, time.May, 2, 1, 0, 0, 0, time.UTC),
		ArriveBy: true,
	})
}

func TestItinerarySearchNamesInvalidParameter(t *testing.T) {
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct{ path, expectedField string }{
		"empty origin":          {"/itineraries?from=&to=35,139", "from"},
		"place name":            {"/itineraries?from=Atami&to=35,139", "from"},
		"latitude out of range": {"/itineraries?from=35,139&to=139,35", "to"},
		"NaN coordinates":       {"/itineraries?from=NaN,NaN&to=35,139", "from"},
		"centuries ahead":       {itinerariesPath + "&time=9999-01-01T00:00:00Z", "time"},
		"centuries ago":         {itinerariesPath + "&time=0001-01-01T00:00:00Z", "time"},
		"unknown product":       {itinerariesPath + "&productIds=" + uuid.NewString(), "productIds"},
		"malformed product id":  {itinerariesPath + "&productIds=wide", "productIds"},
		"21 leg ids":            {"/leg-statuses?ids=a" + strings.Repeat(",a", 20), "ids"},
	} {
		t.Run(name, func(t *testing.T) {
			response := server.Send(t, apitest.Request{Path: testCase.path})

			response.AssertError(t, api.ErrorCodeValidationFailed, testCase.expectedField)
		})
	}
}

func TestItinerarySearchFromUnknownPlaceIsNotFound(t *testing.T) {
	response := apitest.NewServer(t).Send(t, apitest.Request{Path: "/itineraries?from=izu:missing&to=35,139"})

	response.AssertError(t, api.ErrorCodeNotFound, "")
}

func TestLegStatusesFollowOrderOfIDs(t *testing.T) {
	actual := getAsGuest[api.LegStatusList](t, apitest.NewServer(t), "/leg-statuses?ids=missing,"+fakerouting.TrainLegID)

	assert.Equal(t, actual.Items, []api.LegStatus{
		{ID: "missing", State: "unknown"},
		{ID: fakerouting.TrainLegID, State: "running", RealtimeDelaySec: new(fakerouting.TrainDelaySec)},
	})
}
