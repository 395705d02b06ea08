package httpapi_test

import (
	"net/http"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

// getAsGuest returns the body of a successful GET without a token.
func getAsGuest[T any](t *testing.T, server *apitest.Server, path string) T {
	t.Helper()
	return apitest.Decode[T](t, server.Send(t, apitest.Request{Path: path}), http.StatusOK)
}

func TestEmptyInstallationServesConformingResponses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, path := range []string{"/catalogue", "/operator", "/pois", "/mobility-stations", "/alerts"} {
		t.Run(path, func(t *testing.T) {
			server.Send(t, apitest.Request{Path: path}).AssertStatus(t, http.StatusOK)
		})
	}
}

func TestCatalogueListsProductWithItsArea(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := testcatalogue.SaveProduct(t, server.Catalogue, testcatalogue.NewProduct())
	area := testcatalogue.NewArea(product.AreaID)

	actual := getAsGuest[api.Catalogue](t, server, "/catalogue")

	assert.Equal(t, actual, api.Catalogue{
		Products: []api.PassProduct{{
			ID: product.ID, Code: "wide", Name: product.Name, Area: "wide", Modes: []api.TransitMode{"bus", "train"},
			ValidityDays: 2, PriceJpy: 4300, Active: true,
		}},
		Areas: []api.Area{{ID: "wide", Name: area.Name, Polygon: area.Polygon}},
	})
}

func TestCatalogueListsTrainAndBusProductFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	busOnly := testcatalogue.NewProduct()
	busOnly.Code, busOnly.Modes = "bus", []routing.Mode{routing.ModeBus}
	testcatalogue.SaveProduct(t, server.Catalogue, busOnly)
	trainAndBus := testcatalogue.SaveProduct(t, server.Catalogue, testcatalogue.NewProduct())

	actual := getAsGuest[api.Catalogue](t, server, "/catalogue")

	assert.Equal(t, actual.Products[0].ID, trainAndBus.ID)
}

func TestMissingTranslationFallsBackToOtherLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	product := testcatalogue.NewProduct()
	product.Name.En = ""
	testcatalogue.SaveProduct(t, server.Catalogue, product)

	actual := getAsGuest[api.Catalogue](t, server, "/catalogue")

	assert.Equal(t, actual.Products[0].Name.En, product.Name.Ja)
}

func TestOperatorHoldsSellerDetails(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	seller := testcatalogue.SaveSeller(t, server.Catalogue)

	actual := getAsGuest[api.Operator](t, server, "/operator")

	assert.Equal(t, actual.Seller, api.Seller{
		Name: seller.Name, RegistrationNumber: seller.RegistrationNumber, Address: seller.Address,
		Phone: seller.Phone, Email: seller.Email,
	})
}

func TestDataCreditsCombineFeedAndOperatorCreditsOnceEach(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	operator := testcatalogue.NewOperator()
	operator.DataCredits = []locale.Text{{En: "Wikidata"}, fakerouting.Attribution}
	assert.NoError(t, server.Catalogue.SaveOperator(t.Context(), operator))

	actual := getAsGuest[api.Operator](t, server, "/operator")

	assert.Equal(t, actual.DataCredits, []locale.Text{fakerouting.Attribution, {En: "Wikidata", Ja: "Wikidata"}})
}
