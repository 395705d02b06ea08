package order_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/api"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/order"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
	"kinme.app/server/test/testcatalogue"
)

// onePassSold is the state after exactly one paid order for one pass.
var onePassSold = apitest.SalesTotals{
	OrderCount: 1, ItemCount: 1, InvoiceCount: 1, ChargeRequestCount: 1, BalanceJPY: 4300,
}

// sendPassOrder orders one pass at ¥4,300 that starts on the fixture's first day.
func sendPassOrder(t *testing.T, fixture *apitest.SalesFixture, idempotencyKey string) apitest.Response {
	t.Helper()
	request := apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 1)
	request.ExpectedTotalJpy = 4300
	return fixture.Buyer.SendOrder(t, idempotencyKey, request)
}

func listOrderStatuses(t *testing.T, fixture *apitest.SalesFixture) []order.Status {
	t.Helper()
	page, err := fixture.Orders.ListOrders(t.Context(), "")
	assert.NoError(t, err)
	var statuses []order.Status
	for _, item := range page.Items {
		statuses = append(statuses, item.Status)
	}
	return statuses
}

func TestEachPassOfOrderHasItsOwnQRPayload(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)

	result := fixture.BuyPasses(t, "2027-05-31", 5)

	payloads := map[string]bool{}
	for _, pass := range result.Passes {
		payloads[pass.QrPayload] = true
	}
	assert.Equal(t, len(payloads), 5)
}

func TestDeclineIssuesNoPassOrInvoice(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetOutcome(fakepayment.OutcomeDecline)

	response := sendPassOrder(t, fixture, "key")

	response.AssertError(t, api.ErrorCodePaymentDeclined, "")
	assert.Equal(t, fixture.GetSalesTotals(t), apitest.SalesTotals{OrderCount: 1, ChargeRequestCount: 1})
}

func TestDeclineThenNewCardMakesOneFailedAndOnePaidOrder(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Buyer.SaveCard(t, fakepayment.Card{Number: fakepayment.DeclinedCardNumber, ExpMonth: 1, ExpYear: 2030})

	sendPassOrder(t, fixture, "first")
	fixture.Buyer.SaveCard(t, fixture.Gateway.NewTestCard())
	sendPassOrder(t, fixture, "second")

	assert.Equal(t, listOrderStatuses(t, fixture), []order.Status{order.StatusPaid, order.StatusFailed})
}

func TestOrderIsRefusedWithoutCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Buyer.Send(t, http.MethodDelete, "/payment-profile", nil)

	response := sendPassOrder(t, fixture, "key")

	response.AssertError(t, api.ErrorCodePaymentProfileRequired, "")
}

func TestOrderIsRefusedWithExpiredCard(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Buyer.SaveCard(t, fakepayment.Card{Number: fakepayment.TestCardNumber, ExpMonth: 4, ExpYear: 2027})

	response := sendPassOrder(t, fixture, "key")

	response.AssertError(t, api.ErrorCodeCardExpired, "")
}

func TestChangedPriceIsRefusedBeforeAnyCharge(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.SetPassPrice(t, 4500)

	response := sendPassOrder(t, fixture, "key")

	response.AssertError(t, api.ErrorCodePriceChanged, "")
	assert.Equal(t, fixture.GetSalesTotals(t), apitest.SalesTotals{})
}

func TestStartDateThatPassedAtMidnightIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Clock.Set(t, "2027-05-02T00:01:00+09:00")

	response := sendPassOrder(t, fixture, "key")

	response.AssertError(t, api.ErrorCodeValidationFailed, "startDate")
}

func TestOrderIsRefusedForWhatIsNotOnSale(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Product.Active, fixture.POI.Published = false, false
	testcatalogue.SaveProduct(t, fixture.Catalogue, fixture.Product)
	testcatalogue.SavePOI(t, fixture.Catalogue, fixture.POI)
	discountPOI := testcatalogue.SavePOI(t, fixture.Catalogue, testcatalogue.NewDiscountPOI())
	discountPOI.TicketPriceJPY = 1
	for name, request := range map[string]api.OrderRequest{
		"inactive product":    apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 1),
		"unknown product":     apitest.NewPassRequest(t, catalogue.Product{ID: uuid.New(), PriceJPY: 1}, "2027-05-01", 1),
		"unpublished POI":     apitest.NewTicketRequest(t, fixture.POI, "2027-05-01"),
		"POI without tickets": apitest.NewTicketRequest(t, discountPOI, "2027-05-01"),
	} {
		t.Run(name, func(t *testing.T) {
			response := fixture.Buyer.SendOrder(t, name, request)

			response.AssertError(t, api.ErrorCodeNotOnSale, "")
		})
	}
}

func TestTicketIsNotSoldForClosedDate(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	request := apitest.NewTicketRequest(t, fixture.POI, "2027-05-06")
	fixture.POI.ClosedDates = []clock.Date{request.StartDate}
	testcatalogue.SavePOI(t, fixture.Catalogue, fixture.POI)

	response := fixture.Buyer.SendOrder(t, "key", request)

	response.AssertError(t, api.ErrorCodeVenueClosed, "")
}

func TestTicketForTodayIsSoldUntilLastClosingTime(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.POI.WeeklyHours = []catalogue.OpeningPeriod{
		{Weekday: time.Saturday, Opens: 9 * 60, Closes: 12 * 60}, {Weekday: time.Saturday, Opens: 13 * 60, Closes: 17 * 60},
	}
	testcatalogue.SavePOI(t, fixture.Catalogue, fixture.POI)
	for timeOfDay, expectedStatus := range map[string]int{
		"12:30:00": http.StatusCreated, "16:59:59": http.StatusCreated, "17:00:00": http.StatusUnprocessableEntity,
	} {
		fixture.Clock.Set(t, "2027-05-01T"+timeOfDay+"+09:00")

		response := fixture.Buyer.SendOrder(t, timeOfDay, apitest.NewTicketRequest(t, fixture.POI, "2027-05-01"))

		response.AssertStatus(t, expectedStatus)
	}
}

func TestNothingIsSoldBeforeSellerIsSaved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	buyer := server.CreateBuyer(t, "aiko@example.com")
	product := testcatalogue.SaveProduct(t, server.Catalogue, testcatalogue.NewProduct())
	poi := testcatalogue.SavePOI(t, server.Catalogue, testcatalogue.NewTicketPOI())

	for _, request := range []api.OrderRequest{
		apitest.NewPassRequest(t, product, "2027-05-01", 1), apitest.NewTicketRequest(t, poi, "2027-05-01"),
	} {
		buyer.SendOrder(t, "key", request).AssertError(t, api.ErrorCodeNotOnSale, "")
	}
}

func TestOrderKeepsNameAndPriceAtSale(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	expected := fixture.BuyPasses(t, "2027-05-01", 1)

	fixture.Product.Name = locale.Text{En: "Renamed", Ja: "新名称"}
	fixture.SetPassPrice(t, 9000)

	assert.Equal(t, fixture.GetOrder(t, expected.Order.ID), expected)
}

func TestSoldProductCannotBeDeleted(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.BuyPasses(t, "2027-05-01", 1)

	err := fixture.Catalogue.DeleteProduct(t.Context(), fixture.Product.ID)

	assert.ErrorIs(t, err, catalogue.ErrHasSales)
}

func TestHolderNameWithRareCharactersAndMarkupStaysText(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	const name = "𠮷田 😀 <b>'--</b>"
	fixture.Buyer.Send(t, http.MethodPatch, "/account", api.AccountUpdate{DisplayName: new(name)})

	orderID := fixture.BuyPasses(t, "2027-05-01", 1).Order.ID

	assert.Equal(t, fixture.GetOrder(t, orderID).Passes[0].HolderName, name)
}
