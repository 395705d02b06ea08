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
	"kinme.app/server/test/testshuttle"
)

// listBearerRoutes returns the method and path template of each operation that allows no guest.
func listBearerRoutes(t *testing.T) []apitest.Request {
	t.Helper()
	document, err := api.LoadDocument()
	assert.NoError(t, err)
	var routes []apitest.Request
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			if operation.Security != nil && len(*operation.Security) == 1 {
				routes = append(routes, apitest.Request{Method: method, Path: path})
			}
		}
	}
	if len(routes) == 0 {
		t.Fatal("the OpenAPI document has no bearer route")
	}
	return routes
}

func TestEveryBearerRouteRefusesMissingOrUnknownToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, request := range listBearerRoutes(t) {
		t.Run(request.Method+" "+request.Path, func(t *testing.T) {
			request.Path = strings.ReplaceAll(request.Path, "{id}", uuid.NewString())
			for _, request.Token = range []string{"", "unknown"} {
				server.Send(t, request).AssertError(t, api.ErrorCodeUnauthorized, "")
			}
		})
	}
}

func TestEveryBearerRouteAnswers404ForAnotherUsersID(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	purchase := fixture.BuyPasses(t, "2027-05-03", 1)
	testshuttle.SaveService(t, fixture.Shuttles)
	ride := testshuttle.NewRequest(fixture.Clock.Now().Add(time.Hour), 1)
	booking, err := fixture.Shuttles.CreateBooking(t.Context(), fixture.Buyer.User.ID, ride)
	assert.NoError(t, err)
	idByResource := map[string]uuid.UUID{
		"orders":   purchase.Order.ID,
		"passes":   purchase.Passes[0].ID,
		"invoices": purchase.Invoice.ID,
		"tickets":  fixture.BuyTicket(t, "2027-05-03").ID,
		"shuttles": booking.ID,
	}
	otherUser := fixture.CreateBuyer(t, "ken@example.com")

	for _, route := range listBearerRoutes(t) {
		resource := strings.Split(route.Path, "/")[1]
		if hasOwner := strings.Contains(route.Path, "{id}") && resource != "pois"; !hasOwner {
			continue
		}
		t.Run(route.Method+" "+route.Path, func(t *testing.T) {
			path := strings.ReplaceAll(route.Path, "{id}", idByResource[resource].String())

			otherUser.Send(t, route.Method, path, nil).AssertError(t, api.ErrorCodeNotFound, "")

			if fixture.Buyer.Send(t, route.Method, path, nil).Status == http.StatusNotFound {
				t.Errorf("the owner also gets 404, so idByResource needs an id for %q", resource)
			}
		})
	}
}
