package order_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/internal/account"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/order"
	"kinme.app/server/internal/payment"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
)

// createPassOrder is sendPassOrder without HTTP.
func createPassOrder(ctx context.Context, service *order.Service, fixture *apitest.SalesFixture) (order.Result, error) {
	return service.CreateOrder(ctx, account.User{ID: fixture.Buyer.User.ID, DisplayName: "aiko"}, order.Request{
		IdempotencyKey: "key", ProductID: fixture.Product.ID, StartDate: clock.NewDate(2027, time.May, 1),
		Quantity: 1, ExpectedTotalJPY: 4300,
	})
}

func TestGatewayTimeoutLeavesOrderPendingWithNothingIssued(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetOutcome(fakepayment.OutcomeTimeout)

	response := sendPassOrder(t, fixture, "key")

	response.AssertStatus(t, http.StatusAccepted)
	assert.Equal(t, fixture.GetSalesTotals(t), apitest.SalesTotals{OrderCount: 1, ChargeRequestCount: 1, BalanceJPY: 4300})
}

func TestPassAppearsAfterApprovalReplyIsLost(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetReplyHook(fakepayment.DropReply)
	sendPassOrder(t, fixture, "key").AssertStatus(t, http.StatusAccepted)

	fixture.RunJobs(t)

	result := apitest.Decode[api.OrderResult](t, sendPassOrder(t, fixture, "key"), http.StatusCreated)
	assert.Equal(t, len(result.Passes), 1)
	assert.Equal(t, fixture.GetSalesTotals(t), onePassSold)
}

func TestJobIssuesOnceAfterReplicaStopsBetweenChargeAndIssue(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	replicaPool, err := postgres.Connect(t.Context(), fixture.Pool.Config().ConnString())
	assert.NoError(t, err)
	gateway, err := payment.NewGatewayClient(fixture.Config.PaymentGatewayURL, fixture.Config.PaymentGatewayKey)
	assert.NoError(t, err)
	fixture.Gateway.SetReplyHook(replicaPool.Close)
	_, err = createPassOrder(t.Context(), order.NewService(replicaPool, fixture.Clock, fixture.Logger, gateway), fixture)
	assert.NoError(t, err)
	assert.Equal(t, listOrderStatuses(t, fixture), []order.Status{order.StatusPending})

	fixture.RunJobs(t)
	fixture.Clock.Advance(time.Hour)
	fixture.RunJobs(t)

	assert.Equal(t, fixture.GetSalesTotals(t), onePassSold)
}

func TestOrderCompletesWhenClientDisconnectsDuringCharge(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	ctx, disconnect := context.WithCancel(t.Context())
	fixture.Gateway.SetReplyHook(disconnect)

	_, err := createPassOrder(ctx, fixture.Orders, fixture)

	assert.NoError(t, err)
	assert.Equal(t, fixture.GetSalesTotals(t), onePassSold)
}

func TestRequestAndJobThatBothSeeApprovalIssueOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	jobResult := make(chan error, 1)
	fixture.Gateway.SetReplyHook(func() { jobResult <- fixture.Orders.SettlePendingOrders(t.Context()) })

	result := fixture.BuyPasses(t, "2027-05-01", 4)

	assert.NoError(t, <-jobResult)
	assert.Equal(t, result, fixture.GetOrder(t, result.Order.ID))
	assert.Equal(t, fixture.GetSalesTotals(t), apitest.SalesTotals{
		OrderCount: 1, ItemCount: 4, InvoiceCount: 1, ChargeRequestCount: 1, BalanceJPY: 17_200,
	})
}

func TestRolledBackIssueLeavesNoGapInInvoiceNumbers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	jobResult := make(chan error, 1)
	fixture.Gateway.SetReplyHook(func() { jobResult <- fixture.Orders.SettlePendingOrders(t.Context()) })
	fixture.BuyPasses(t, "2027-05-01", 1)
	assert.NoError(t, <-jobResult)
	fixture.Gateway.SetReplyHook(nil)

	result := fixture.BuyPasses(t, "2027-05-01", 1)

	assert.Equal(t, result.Invoice.Number, "2027-000002")
}

func TestJobFailsOrderWhoseDeclineReplyWasLost(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetOutcome(fakepayment.OutcomeDecline)
	fixture.Gateway.SetReplyHook(fakepayment.DropReply)
	pending := apitest.Decode[api.OrderResult](t, sendPassOrder(t, fixture, "key"), http.StatusAccepted)

	fixture.RunJobs(t)

	assert.Equal(t, fixture.GetOrder(t, pending.Order.ID).Order.Status, api.OrderStatusFailed)
}

func TestOrderWithoutChargeFailsOnlyAfterExpiryAndClockSkew(t *testing.T) {
	t.Parallel()
	for age, expected := range map[time.Duration]order.Status{
		59 * time.Second: order.StatusPending,
		60 * time.Second: order.StatusFailed,
	} {
		t.Run(age.String(), func(t *testing.T) {
			fixture := apitest.NewSalesFixture(t)
			fixture.Gateway.SetAvailable(false)
			sendPassOrder(t, fixture, "key")
			fixture.Gateway.SetAvailable(true)
			fixture.Clock.Advance(age)

			fixture.RunJobs(t)

			assert.Equal(t, listOrderStatuses(t, fixture), []order.Status{expected})
			assert.Equal(t, fixture.Gateway.ListCharges(), nil)
		})
	}
}

func TestOrderStaysPendingWhileLookUpFails(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetReplyHook(fakepayment.DropReply)
	sendPassOrder(t, fixture, "key")
	fixture.Gateway.SetAvailable(false)
	fixture.Clock.Advance(time.Hour)

	err := fixture.Orders.SettlePendingOrders(t.Context())

	assert.Equal(t, err.Error(), "payment gateway: status 503")
	assert.Equal(t, listOrderStatuses(t, fixture), []order.Status{order.StatusPending})
}
