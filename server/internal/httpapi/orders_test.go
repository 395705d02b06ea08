package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/internal/clock"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
)

func TestPassOrderReturnsOrderPassAndInvoice(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)

	actual := fixture.BuyPasses(t, "2027-05-01", 1)

	orderID, userID, name := actual.Order.ID, fixture.Buyer.User.ID, fixture.Product.Name
	assert.Equal(t, actual, api.OrderResult{
		Order: api.Order{
			ID: orderID, UserID: userID, TotalJpy: 4300, Status: api.OrderStatusPaid, CreatedAt: fixture.Clock.Now(),
			Items:           []api.OrderItem{{ProductID: &fixture.Product.ID, Name: name, Qty: 1, UnitPriceJpy: 4300}},
			ProviderOrderID: &fixture.Gateway.ListCharges()[0].ID,
		},
		Passes: []api.Pass{{
			ID: actual.Passes[0].ID, OrderID: orderID, UserID: userID, ProductID: fixture.Product.ID, ProductName: name,
			Area: api.AreaIDWide, Modes: []api.TransitMode{api.TransitModeBus, api.TransitModeTrain},
			PriceJpy: 4300, HolderName: "aiko", QrPayload: actual.Passes[0].QrPayload, Status: api.PassStatusActive,
			ValidFrom: clock.NewDate(2027, time.May, 1), ValidUntil: fakeclock.ParseTime(t, "2027-05-02T23:59:59+09:00"),
		}},
		Invoice: &api.Invoice{
			ID: actual.Invoice.ID, OrderID: orderID, UserID: userID, Kind: api.InvoiceKindInvoice,
			Number: "2027-000001", IssuedAt: fixture.Clock.Now(), TotalJpy: 4300, TaxJpy: 390,
			PdfURL: "https://kinme.example/invoices/" + actual.Invoice.ID.String() + "/pdf",
			Lines: []api.InvoiceLine{
				{ItemKind: api.ItemKindPass, Name: name, Quantity: 1, UnitPriceJpy: 4300, AmountJpy: 4300},
			},
		},
	})
}

func TestGetOrderReturnsSameBodyAsPurchase(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	for name, request := range map[string]api.OrderRequest{
		"passes": apitest.NewPassRequest(t, fixture.Product, "2027-05-03", 5),
		"ticket": apitest.NewTicketRequest(t, fixture.POI, "2027-05-03"),
	} {
		t.Run(name, func(t *testing.T) {
			expected := fixture.Buyer.CreatePaidOrder(t, request)

			assert.Equal(t, fixture.GetOrder(t, expected.Order.ID), expected)
		})
	}
}

func TestCreateOrderNamesInvalidField(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	for name, testCase := range map[string]struct {
		field         string
		value         any
		expectedField string
	}{
		"quantity 0":              {"quantity", 0, "quantity"},
		"quantity 6":              {"quantity", 6, "quantity"},
		"quantity 1.5":            {"quantity", 1.5, "quantity"},
		"start yesterday":         {"startDate", "2027-04-30", "startDate"},
		"start in 31 days":        {"startDate", "2027-06-01", "startDate"},
		"no start date":           {"startDate", nil, "startDate"},
		"no total":                {"expectedTotalJpy", nil, "expectedTotalJpy"},
		"neither product nor POI": {"productId", nil, "productId"},
		"both product and POI":    {"poiId", fixture.POI.ID, "productId"},
	} {
		t.Run(name, func(t *testing.T) {
			body := map[string]any{
				"productId": fixture.Product.ID, "startDate": "2027-05-01", "quantity": 1, "expectedTotalJpy": 4300,
			}
			body[testCase.field] = testCase.value

			response := fixture.Buyer.SendOrder(t, name, body)

			response.AssertError(t, api.ErrorCodeValidationFailed, testCase.expectedField)
		})
	}
}

func TestCreateOrderRefusesInvalidIdempotencyKey(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	for name, key := range map[string]string{"empty": "", "too long": strings.Repeat("k", 101), "not UTF-8": "\xff"} {
		t.Run(name, func(t *testing.T) {
			response := fixture.Buyer.SendOrder(t, key, apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 1))

			response.AssertError(t, api.ErrorCodeValidationFailed, "Idempotency-Key")
		})
	}
}

func TestInvoicePDFIsServedAtItsURL(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pdfURL := fixture.BuyPasses(t, "2027-05-01", 1).Invoice.PdfURL

	response := fixture.Buyer.Send(t, http.MethodGet, pdfURL, nil)

	response.AssertStatus(t, http.StatusOK)
	assert.Equal(t, string(response.Body[:5]), "%PDF-")
}
