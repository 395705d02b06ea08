package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testshuttle"
)

type shuttleClient struct {
	*apitest.Server
	session api.Session
}

func newShuttleClient(t *testing.T) shuttleClient {
	t.Helper()
	server := apitest.NewServer(t)
	testshuttle.SaveService(t, server.Shuttles)
	return shuttleClient{Server: server, session: server.SignIn(t, "visitor@example.com")}
}

func newShuttleRequest() api.ShuttleRequest {
	return api.ShuttleRequest{
		Pickup:     api.ShuttlePoint{Lat: 34.6794, Lng: 138.9446, Label: "Izukyu-Shimoda", LabelJa: new("伊豆急下田")},
		Dropoff:    api.ShuttlePoint{Lat: 34.6655, Lng: 138.9460, Label: "<b>Aquarium</b>"},
		Passengers: 2,
	}
}

func (c shuttleClient) requestRide(t *testing.T, key string, body api.ShuttleRequest) apitest.Response {
	t.Helper()
	return c.Send(t, apitest.Request{
		Method: http.MethodPost, Path: "/shuttles", Token: c.session.Token,
		Header: map[string]string{"Idempotency-Key": key}, Body: body,
	})
}

func (c shuttleClient) createBooking(t *testing.T, body api.ShuttleRequest) api.ShuttleBooking {
	t.Helper()
	return apitest.Decode[api.ShuttleBooking](t, c.requestRide(t, uuid.NewString(), body), http.StatusCreated)
}

func TestShuttleServiceIsNotFoundUntilSetUp(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Send(t, apitest.Request{Path: "/shuttle-service"})

	response.AssertError(t, api.ErrorCodeNotFound, "")
}

func TestShuttleServiceHoldsZoneHoursAndPhone(t *testing.T) {
	actual := getAsGuest[api.ShuttleService](t, newShuttleClient(t).Server, "/shuttle-service")

	assert.Equal(t, actual, api.ShuttleService{
		Zone: testshuttle.NewSettings().Zone, Hours: api.ServiceHours{Opens: 9 * 60, Closes: 17 * 60}, Phone: "0558-00-0000",
	})
}

func TestShuttleBookingIsConfirmedWithVehicleAndWindow(t *testing.T) {
	client, request := newShuttleClient(t), newShuttleRequest()
	start := fakeclock.ParseTime(t, "2027-05-01T11:00:00+09:00")
	request.RequestedTime = &start

	actual := client.createBooking(t, request)

	assert.Equal(t, actual, api.ShuttleBooking{
		ID: actual.ID, UserID: client.session.User.ID, Pickup: request.Pickup, Dropoff: request.Dropoff, Passengers: 2,
		RequestedTime: start, Status: "confirmed", VehicleLabel: new("Kinme 1"),
		PickupWindowStart: &start, PickupWindowEnd: new(start.Add(10 * time.Minute)),
		EstimatedDropoffTime: new(start.Add(452 * time.Second)), CreatedAt: client.Clock.Now(),
	})
}

func TestRejectedShuttleBookingOffersTimeThatCanBeBooked(t *testing.T) {
	client, request := newShuttleClient(t), newShuttleRequest()
	request.Passengers, request.RequestedTime = 6, new(client.Clock.Now().Add(time.Hour))
	client.createBooking(t, request)

	rejected := client.createBooking(t, request)
	request.RequestedTime = rejected.AlternativeTime
	retried := client.createBooking(t, request)

	assert.Equal(t, rejected.RejectReason, new(api.RejectReason("no_vehicle_available")))
	assert.Equal(t, *retried.PickupWindowStart, *rejected.AlternativeTime)
}

func TestInvalidShuttleRequestIsRefused(t *testing.T) {
	client := newShuttleClient(t)
	setTime := func(timestamp string) func(*api.ShuttleRequest) {
		return func(r *api.ShuttleRequest) { r.RequestedTime = new(fakeclock.ParseTime(t, timestamp)) }
	}
	const invalid = api.ErrorCodeValidationFailed
	for name, testCase := range map[string]struct {
		change        func(*api.ShuttleRequest)
		expectedCode  api.ErrorCode
		expectedField string
	}{
		"pickup outside":  {func(r *api.ShuttleRequest) { r.Pickup.Lat = 35 }, api.ErrorCodePickupOutsideZone, ""},
		"dropoff outside": {func(r *api.ShuttleRequest) { r.Dropoff.Lat = 35 }, api.ErrorCodeDropoffOutsideZone, ""},
		"same points":     {func(r *api.ShuttleRequest) { r.Dropoff = r.Pickup }, invalid, "dropoff"},
		"latitude 91":     {func(r *api.ShuttleRequest) { r.Pickup.Lat = 91 }, invalid, "pickup.lat"},
		"blank label":     {func(r *api.ShuttleRequest) { r.Pickup.Label = " " }, invalid, "pickup.label"},
		"NUL in label":    {func(r *api.ShuttleRequest) { r.Dropoff.Label = "a\x00" }, invalid, "dropoff.label"},
		"0 passengers":    {func(r *api.ShuttleRequest) { r.Passengers = 0 }, invalid, "passengers"},
		"7 passengers":    {func(r *api.ShuttleRequest) { r.Passengers = 7 }, invalid, "passengers"},
		"past time":       {setTime("2027-05-01T09:30:00+09:00"), invalid, "requestedTime"},
		"over 7 days":     {setTime("2027-05-08T09:42:00+09:00"), invalid, "requestedTime"},
		"before opening":  {setTime("2027-05-02T08:59:59+09:00"), api.ErrorCodeOutsideServiceHours, ""},
		"after closing":   {setTime("2027-05-02T08:00:01Z"), api.ErrorCodeOutsideServiceHours, ""},
	} {
		t.Run(name, func(t *testing.T) {
			request := newShuttleRequest()
			testCase.change(&request)

			client.requestRide(t, name, request).AssertError(t, testCase.expectedCode, testCase.expectedField)
		})
	}
}

func TestShuttleRequestRefusesLongIdempotencyKey(t *testing.T) {
	response := newShuttleClient(t).requestRide(t, strings.Repeat("k", 101), newShuttleRequest())

	response.AssertError(t, api.ErrorCodeValidationFailed, "Idempotency-Key")
}

func TestThirdShuttleBookingIsRefused(t *testing.T) {
	client := newShuttleClient(t)
	client.createBooking(t, newShuttleRequest())
	client.createBooking(t, newShuttleRequest())

	client.requestRide(t, "third", newShuttleRequest()).AssertError(t, api.ErrorCodeBookingLimitReached, "")
}

func TestShuttleBookingsAreListedNewestFirst(t *testing.T) {
	client := newShuttleClient(t)
	first, second := client.createBooking(t, newShuttleRequest()), client.createBooking(t, newShuttleRequest())

	response := client.Send(t, apitest.Request{Path: "/shuttles", Token: client.session.Token})

	items := apitest.Decode[api.ShuttleBookingList](t, response, http.StatusOK).Items
	assert.Equal(t, []uuid.UUID{items[0].ID, items[1].ID}, []uuid.UUID{second.ID, first.ID})
}

func TestCancelledShuttleBookingIsReadBack(t *testing.T) {
	client := newShuttleClient(t)
	path := "/shuttles/" + client.createBooking(t, newShuttleRequest()).ID.String()

	client.Send(t, apitest.Request{Method: http.MethodDelete, Path: path, Token: client.session.Token}).
		AssertStatus(t, http.StatusOK)

	response := client.Send(t, apitest.Request{Path: path, Token: client.session.Token})
	actual := apitest.Decode[api.ShuttleBooking](t, response, http.StatusOK)
	assert.Equal(t, actual.Status, "cancelled")
	assert.Equal(t, actual.CancelReason, new(api.CancelReason("visitor")))
}

func TestAnotherUsersShuttleBookingIsHidden(t *testing.T) {
	client := newShuttleClient(t)
	path := "/shuttles/" + client.createBooking(t, newShuttleRequest()).ID.String()
	token := client.SignIn(t, "other@example.com").Token

	for _, method := range []string{http.MethodGet, http.MethodDelete} {
		client.Send(t, apitest.Request{Method: method, Path: path, Token: token}).AssertError(t, api.ErrorCodeNotFound, "")
	}
	response := client.Send(t, apitest.Request{Path: "/shuttles", Token: token})
	assert.Equal(t, apitest.Decode[api.ShuttleBookingList](t, response, http.StatusOK).Items, nil)
}
