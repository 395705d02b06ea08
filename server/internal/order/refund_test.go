package order_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
)

var onePassRefunded = apitest.SalesTotals{
	OrderCount: 1, ItemCount: 1, InvoiceCount: 1, CreditNoteCount: 1, ChargeRequestCount: 1, BalanceJPY: 0,
}

func refundPass(t *testing.T, fixture *apitest.SalesFixture, id uuid.UUID) api.PassRefund {
	t.Helper()
	return apitest.Decode[api.PassRefund](t, fixture.RefundPass(t, id), http.StatusOK)
}

func TestRefundIssuesCreditNoteThatNamesOriginalInvoice(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	purchase := fixture.BuyPasses(t, "2027-05-03", 1)
	fixture.Clock.Set(t, "2027-05-02T23:59:59+09:00")

	actual := *refundPass(t, fixture, purchase.Passes[0].ID).CreditNote

	assert.Equal(t, actual, api.Invoice{
		ID: actual.ID, OrderID: purchase.Order.ID, UserID: purchase.Order.UserID, Kind: api.InvoiceKindCreditNote,
		Number: "2027-000002", IssuedAt: fixture.Clock.Now(), TotalJpy: -4300, TaxJpy: -390, PdfURL: actual.PdfURL,
		Lines: []api.InvoiceLine{
			{ItemKind: api.ItemKindPass, Name: fixture.Product.Name, Quantity: 1, UnitPriceJpy: 4300, AmountJpy: -4300},
		},
		OriginalInvoice: &api.InvoiceReference{Number: "2027-000001", IssuedAt: purchase.Invoice.IssuedAt},
	})
}

func TestRefundIsRefusedOncePassStarts(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-03", 1).Passes[0]
	for _, now := range []string{"2027-05-03T00:00:00+09:00", "2027-05-05T00:00:00+09:00"} {
		fixture.Clock.Set(t, now)

		response := fixture.RefundPass(t, pass.ID)

		response.AssertError(t, api.ErrorCodeRefundNotAllowed, "")
	}
}

func TestRepeatedRefundReturnsSameRefundAfterDeadline(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-03", 1).Passes[0]
	expected := refundPass(t, fixture, pass.ID)
	fixture.Clock.Set(t, "2027-05-03T09:00:00+09:00")

	actual := refundPass(t, fixture, pass.ID)

	assert.Equal(t, actual, expected)
}

func TestCreditNotesCancelInvoiceTaxExactly(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.SetPassPrice(t, 3700)

	for _, pass := range fixture.BuyPasses(t, "2027-05-03", 5).Passes {
		refundPass(t, fixture, pass.ID)
	}

	var taxes []int
	for _, document := range slices.Backward(fixture.ListInvoices(t)) {
		taxes = append(taxes, document.TaxJpy)
	}
	assert.Equal(t, taxes, []int{1681, -336, -336, -337, -336, -336})
}

func TestConcurrentRefundsOfOneOrderCancelItsTaxExactly(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.SetPassPrice(t, 3700)
	passes := fixture.BuyPasses(t, "2027-05-03", 5).Passes

	apitest.SendConcurrently(5, func(index int) apitest.Response { return fixture.RefundPass(t, passes[index].ID) })

	netTaxJPY := 0
	for _, document := range fixture.ListInvoices(t) {
		netTaxJPY += document.TaxJpy
	}
	assert.Equal(t, netTaxJPY, 0)
}

func TestConcurrentRefundsOfOnePassReturnPricePaidOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-03", 3).Passes[0]
	fixture.SetPassPrice(t, 5000)

	responses := apitest.SendConcurrently(10, func(int) apitest.Response { return fixture.RefundPass(t, pass.ID) })

	assert.Equal(t, apitest.CountStatuses(responses), map[int]int{http.StatusOK: 10})
	assert.Equal(t, fixture.GetSalesTotals(t), apitest.SalesTotals{
		OrderCount: 1, ItemCount: 3, InvoiceCount: 1, CreditNoteCount: 1, ChargeRequestCount: 1, BalanceJPY: 8600,
	})
}

func TestOrderIsRefundedOnceAllItsItemsAre(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	purchase := fixture.BuyPasses(t, "2027-05-03", 2)

	var statuses []api.OrderStatus
	for _, pass := range purchase.Passes {
		refundPass(t, fixture, pass.ID)
		statuses = append(statuses, fixture.GetOrder(t, purchase.Order.ID).Order.Status)
	}

	assert.Equal(t, statuses, []api.OrderStatus{api.OrderStatusPaid, api.OrderStatusRefunded})
}

func TestRefundVoidsPassAtOnceWhileGatewayIsDown(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-03", 1).Passes[0]
	fixture.Gateway.SetAvailable(false)

	actual := refundPass(t, fixture, pass.ID)

	pass.Status = api.PassStatusRefunded
	assert.Equal(t, actual, api.PassRefund{Pass: pass, RefundStatus: api.RefundStatusPending})
}

func TestJobCompletesRefundWhenGatewayRecovers(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-03", 1).Passes[0]
	fixture.Gateway.SetAvailable(false)
	refundPass(t, fixture, pass.ID)
	fixture.Gateway.SetAvailable(true)

	fixture.RunJobs(t)

	assert.Equal(t, fixture.GetSalesTotals(t), onePassRefunded)
}

func TestRefundWithLostReplyMovesMoneyOnce(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-03", 2).Passes[0]
	fixture.Gateway.SetReplyHook(fakepayment.DropReply)
	assert.Equal(t, refundPass(t, fixture, pass.ID).RefundStatus, api.RefundStatusPending)

	fixture.RunJobs(t)

	assert.Equal(t, fixture.GetSalesTotals(t), apitest.SalesTotals{
		OrderCount: 1, ItemCount: 2, InvoiceCount: 1, CreditNoteCount: 1, ChargeRequestCount: 1, BalanceJPY: 4300,
	})
}

func TestTicketIsRefundableBeforeVisitDate(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	ticketID := fixture.BuyTicket(t, "2027-05-02").ID

	response := fixture.Buyer.Send(t, http.MethodPost, "/tickets/"+ticketID.String()+"/refund", nil)

	refund := apitest.Decode[api.TicketRefund](t, response, http.StatusOK)
	assert.Equal(t, refund.Ticket.Status, api.TicketStatusRefunded)
	assert.Equal(t, refund.CreditNote.TotalJpy, -2400)
}

func TestTicketIsNotRefundableOnVisitDate(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	ticketID := fixture.BuyTicket(t, "2027-05-01").ID

	response := fixture.Buyer.Send(t, http.MethodPost, "/tickets/"+ticketID.String()+"/refund", nil)

	response.AssertError(t, api.ErrorCodeRefundNotAllowed, "")
}

func TestPassThatExpiredWhileOrderWasPendingIsRefunded(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetReplyHook(fakepayment.DropReply)
	sendPassOrder(t, fixture, "key")
	fixture.Gateway.SetReplyHook(nil)
	fixture.Clock.Set(t, "2027-05-03T00:00:00+09:00")

	fixture.RunJobs(t)

	assert.Equal(t, fixture.GetSalesTotals(t), onePassRefunded)
}
