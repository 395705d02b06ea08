package order_test

import (
	"net/http"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
)

func TestFiftyConcurrentOrdersWithOneKeyMakeOneCharge(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)

	responses := apitest.SendConcurrently(50, func(int) apitest.Response { return sendPassOrder(t, fixture, "key") })

	countByStatus := apitest.CountStatuses(responses)
	assert.Equal(t, countByStatus[http.StatusCreated]+countByStatus[http.StatusAccepted], 50)
	assert.Equal(t, fixture.GetSalesTotals(t), onePassSold)
}

func TestRepeatedKeyReturnsStoredResultAfterDatePriceAndCardChange(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	expected := apitest.Decode[api.OrderResult](t, sendPassOrder(t, fixture, "key"), http.StatusCreated)
	fixture.Clock.Set(t, "2027-05-02T00:01:00+09:00")
	fixture.SetPassPrice(t, 4500)
	fixture.Buyer.Send(t, http.MethodDelete, "/payment-profile", nil)

	response := sendPassOrder(t, fixture, "key")

	assert.Equal(t, apitest.Decode[api.OrderResult](t, response, http.StatusCreated), expected)
}

func TestRepeatedKeyOfDeclinedOrderStaysDeclined(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetOutcome(fakepayment.OutcomeDecline)
	sendPassOrder(t, fixture, "key")
	fixture.Gateway.SetOutcome(fakepayment.OutcomeApprove)

	response := sendPassOrder(t, fixture, "key")

	response.AssertStatus(t, http.StatusPaymentRequired)
}

func TestRepeatedKeyOfPendingOrderDoesNotChargeAgain(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetReplyHook(fakepayment.DropReply)
	sendPassOrder(t, fixture, "key")

	response := sendPassOrder(t, fixture, "key")

	response.AssertStatus(t, http.StatusAccepted)
	assert.Equal(t, fixture.GetSalesTotals(t).ChargeRequestCount, 1)
}

func TestSameKeyWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	sendPassOrder(t, fixture, "key")
	otherTotal := apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 1)
	otherTotal.ExpectedTotalJpy = 4500
	for name, request := range map[string]api.OrderRequest{
		"date":     apitest.NewPassRequest(t, fixture.Product, "2027-05-02", 1),
		"quantity": apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 2),
		"item":     apitest.NewTicketRequest(t, fixture.POI, "2027-05-01"),
		"total":    otherTotal,
	} {
		t.Run(name, func(t *testing.T) {
			response := fixture.Buyer.SendOrder(t, "key", request)

			response.AssertError(t, api.ErrorCodeIdempotencyKeyReused, "")
		})
	}
}

func TestSameKeyFromAnotherUserIsIndependentOrder(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	sendPassOrder(t, fixture, "key")
	fixture.Buyer = fixture.CreateBuyer(t, "ken@example.com")

	result := apitest.Decode[api.OrderResult](t, sendPassOrder(t, fixture, "key"), http.StatusCreated)

	assert.Equal(t, result.Order.UserID, fixture.Buyer.User.ID)
	assert.Equal(t, fixture.GetSalesTotals(t).BalanceJPY, 8600)
}
