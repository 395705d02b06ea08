package backoffice_test

import (
	"net/http"
	"testing"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
)

func TestOverviewShowsTodaysFigures(t *testing.T) {
	t.Parallel()
	sales := apitest.NewSalesFixture(t)
	sales.BuyPasses(t, "2027-05-03", 1)
	sales.Clock.Set(t, "2027-05-02T00:00:00+09:00")
	sales.RefundPass(t, sales.BuyPasses(t, "2027-05-03", 3).Passes[0].ID)

	overview := signInAdmin(t, sales.Server).getPage(t, "/admin")

	overview.assertContains(t,
		"<dt>Net sales</dt><dd>¥8,600</dd>", "<dt>Orders</dt><dd>1</dd>", "<dt>Refunds</dt><dd>−¥4,300</dd>")
}

func TestSearchByEmailListsOnlyThatVisitorsOrders(t *testing.T) {
	t.Parallel()
	sales := apitest.NewSalesFixture(t)
	ownOrder := sales.BuyPasses(t, "2027-05-01", 1).Order
	otherBuyer := sales.CreateBuyer(t, "ben@example.com")
	otherOrder := otherBuyer.CreatePaidOrder(t, apitest.NewPassRequest(t, sales.Product, "2027-05-01", 1)).Order

	result := signInAdmin(t, sales.Server).postForm(t, "/admin/orders", form.Values{"query": " Aiko@Example.com "})

	result.assertContains(t, ownOrder.ID.String())
	result.assertLacks(t, otherOrder.ID.String())
}

func TestSearchByFullWidthInvoiceNumberOpensOrder(t *testing.T) {
	t.Parallel()
	sales := apitest.NewSalesFixture(t)
	order := sales.BuyPasses(t, "2027-05-01", 1).Order

	result := signInAdmin(t, sales.Server).postForm(t, "/admin/orders", form.Values{"query": "２０２７ー０００００１"})

	assert.Equal(t, result.Header.Get("Location"), "/admin/orders/"+order.ID.String())
}

func TestSearchWithoutMatchSaysSo(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	for _, query := range []string{"nobody@example.com", "2027-000412", "Aiko", "\x00"} {
		client.postForm(t, "/admin/orders", form.Values{"query": query}).assertContains(t, "No orders found")
	}
}

func TestOrderPageShowsBuyerItemsAndDocuments(t *testing.T) {
	t.Parallel()
	sales := apitest.NewSalesFixture(t)
	purchase := sales.BuyPasses(t, "2027-05-03", 2)
	sales.RefundPass(t, purchase.Passes[0].ID)

	result := signInAdmin(t, sales.Server).getPage(t, "/admin/orders/"+purchase.Order.ID.String())

	result.assertContains(t, "aiko@example.com", ">Refunded<", ">Upcoming<", "2027-000001", "2027-000002", "−¥4,300")
}

func TestUnresolvedPageListsUnconfirmedPayment(t *testing.T) {
	t.Parallel()
	sales := apitest.NewSalesFixture(t)
	sales.Gateway.SetReplyHook(fakepayment.DropReply)
	request := apitest.NewPassRequest(t, sales.Product, "2027-05-01", 2)
	sales.Buyer.SendOrder(t, "unconfirmed-payment", request).AssertStatus(t, http.StatusAccepted)

	result := signInAdmin(t, sales.Server).getPage(t, "/admin/unresolved")

	result.assertContains(t, ">Unconfirmed<", "¥8,600")
}

func TestUnresolvedPageListsUnconfirmedRefund(t *testing.T) {
	t.Parallel()
	sales := apitest.NewSalesFixture(t)
	purchase := sales.BuyPasses(t, "2027-05-03", 2)
	sales.Gateway.SetAvailable(false)
	sales.RefundPass(t, purchase.Passes[0].ID)

	result := signInAdmin(t, sales.Server).getPage(t, "/admin/unresolved")

	result.assertContains(t, purchase.Order.ID.String(), "¥4,300")
}

func TestMonthlyReportDownloadsAsNamedFile(t *testing.T) {
	t.Parallel()
	sales := apitest.NewSalesFixture(t)
	sales.BuyPasses(t, "2027-05-01", 1)
	client := signInAdmin(t, sales.Server)
	client.getPage(t, "/admin/reports").assertContains(t, `href="/admin/reports/2027-05"`)

	report := client.getPage(t, "/admin/reports/2027-05")

	assert.Equal(t, report.Header.Get("Content-Disposition"), "attachment; filename=kinme-sales-2027-05.csv")
}
