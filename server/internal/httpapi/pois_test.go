package httpapi_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

// newDiscountRequest saves a discount POI, and returns a signed-in request for its code.
func newDiscountRequest(t *testing.T, server *apitest.Server) apitest.Request {
	t.Helper()
	poi := testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewDiscountPOI())
	token := server.SignIn(t, "visitor@example.com").Token
	return apitest.Request{Path: "/pois/" + poi.ID.String() + "/discount", Token: token}
}

func TestPOINamesNearestStopWithWalkTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	poi := testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewDiscountPOI())

	actual := getAsGuest[api.Poi](t, server, "/pois/"+poi.ID.String())

	assert.Equal(t, actual.NearestStop.Stop.ID, fakerouting.ShimodaStopID)
	assert.Equal(t, actual.NearestStop.WalkMin, 3)
}

func TestPOILayerListsTicketPOI(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	poi := testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewTicketPOI())

	actual := getAsGuest[api.PoiList](t, server, "/pois")

	assert.Equal(t, actual.Items, []api.Poi{{
		ID: poi.ID, Name: poi.Name, Locality: poi.Locality, Category: "aquarium", Lat: 34.6655, Lng: 138.9460,
		Kind: "ticket", TicketPriceJpy: new(2400),
	}})
}

func TestUnpublishedPOIIsHidden(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	poi := testcatalogue.NewDiscountPOI()
	poi.Published = false
	path := "/pois/" + testcatalogue.SavePOI(t, server.Catalogue, poi).ID.String()
	token := server.SignIn(t, "visitor@example.com").Token

	assert.Equal(t, getAsGuest[api.PoiList](t, server, "/pois").Items, nil)
	server.Send(t, apitest.Request{Path: path}).AssertError(t, api.ErrorCodeNotFound, "")
	server.Send(t, apitest.Request{Path: path + "/discount", Token: token}).AssertError(t, api.ErrorCodeNotFound, "")
}

func TestNoGuestResponseHoldsDiscountCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	poiPath := "/pois/" + testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewDiscountPOI()).ID.String()
	server.RunJobs(t)

	for path, expectedStatus := range map[string]int{
		"/pois":                 http.StatusOK,
		"/places?query=Ropeway": http.StatusOK,
		poiPath:                 http.StatusOK,
		poiPath + "/discount":   http.StatusUnauthorized,
	} {
		response := server.Send(t, apitest.Request{Path: path})

		response.AssertStatus(t, expectedStatus)
		if bytes.Contains(response.Body, []byte(testcatalogue.DiscountCode)) {
			t.Errorf("GET %s holds the discount code: %s", path, response.Body)
		}
	}
}

func TestDiscountCodeIsShownThroughItsLastDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := newDiscountRequest(t, server)
	server.Clock.Set(t, "2027-05-31T23:59:59+09:00")

	actual := apitest.Decode[api.Discount](t, server.Send(t, request), http.StatusOK)

	assert.Equal(t, actual.DiscountCode, testcatalogue.DiscountCode)
}

func TestExpiredOfferHasNoCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := newDiscountRequest(t, server)
	server.Clock.Set(t, "2027-06-01T00:00:00+09:00")

	server.Send(t, request).AssertError(t, api.ErrorCodeNotFound, "")
}

func TestPOIWithExpiredOfferIsListedAsInfo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewDiscountPOI())
	server.Clock.Set(t, "2027-06-01T00:00:00+09:00")

	actual := getAsGuest[api.PoiList](t, server, "/pois").Items[0]

	assert.Equal(t, actual.Kind, "info")
	assert.Equal(t, actual.DiscountText, nil)
}

func TestPhotoIsServedAsImmutableJPEG(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	poi := testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewTicketPOI())
	var upload bytes.Buffer
	assert.NoError(t, png.Encode(&upload, image.NewGray(image.Rect(0, 0, 4, 3))))
	_, err := server.Catalogue.AddPhoto(t.Context(), poi.ID, &upload)
	assert.NoError(t, err)
	photoID := getAsGuest[api.Poi](t, server, "/pois/"+poi.ID.String()).Photos[0]

	response := server.Send(t, apitest.Request{Path: "/photos/" + photoID.String()})

	assert.Equal(t, http.DetectContentType(response.Body), "image/jpeg")
	assert.Equal(t, response.Header.Get("Cache-Control"), "public, max-age=31536000, immutable")
}
