package order_test

import (
	"net/http"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/internal/order"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

func TestListPendingOrdersOmitsSettledOrders(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	sendPassOrder(t, fixture, "paid")
	fixture.Gateway.SetAvailable(false)
	pending := apitest.Decode[api.OrderResult](t, sendPassOrder(t, fixture, "pending"), http.StatusAccepted)

	page, err := fixture.Orders.ListPendingOrders(t.Context(), "")

	assert.NoError(t, err)
	assert.Equal(t, len(page.Items), 1)
	assert.Equal(t, page.Items[0].ID, pending.Order.ID)
}

func TestListUserOrdersOmitsOtherUsers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	expected := fixture.BuyPasses(t, "2027-05-01", 1).Order
	fixture.Buyer = fixture.CreateBuyer(t, "ken@example.com")
	fixture.BuyPasses(t, "2027-05-01", 1)

	page, err := fixture.Orders.ListUserOrders(t.Context(), expected.UserID, "")

	assert.NoError(t, err)
	assert.Equal(t, len(page.Items), 1)
	assert.Equal(t, page.Items[0].ID, expected.ID)
}

// createOrderWithRefunds buys two passes. The first refund is completed and the second is pending.
func createOrderWithRefunds(t *testing.T, fixture *apitest.SalesFixture) api.OrderResult {
	t.Helper()
	purchase := fixture.BuyPasses(t, "2027-05-03", 2)
	refundPass(t, fixture, purchase.Passes[0].ID)
	fixture.Gateway.SetAvailable(false)
	refundPass(t, fixture, purchase.Passes[1].ID)
	return purchase
}

func TestListPendingRefundsOmitsCompletedRefunds(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	purchase := createOrderWithRefunds(t, fixture)

	page, err := fixture.Orders.ListPendingRefunds(t.Context(), "")

	assert.NoError(t, err)
	assert.Equal(t, page.Items, []order.Refund{
		{ID: purchase.Passes[1].ID, OrderID: purchase.Order.ID, AmountJPY: 4300, CreatedAt: fixture.Clock.Now()},
	})
}

func TestOrderDetailsHaveCreditNoteOnlyForCompletedRefund(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	purchase := createOrderWithRefunds(t, fixture)

	details, err := fixture.Orders.GetOrderDetails(t.Context(), purchase.Order.ID)

	assert.NoError(t, err)
	assert.Equal(t, len(details.Refunds), 2)
	assert.Equal(t, len(details.CreditNotes), 1)
}
