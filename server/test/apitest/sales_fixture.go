package apitest

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"kinme.app/server/api"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
	"kinme.app/server/test/testcatalogue"
)

// SalesFixture is a server that sells one pass at ¥4,300 and one attraction ticket at ¥2,400, with
// one buyer who has saved a card.
type SalesFixture struct {
	*Server
	Buyer   Buyer
	Product catalogue.Product
	POI     catalogue.POI
}

// SalesTotals summarises the database and the gateway's ledger.
type SalesTotals struct {
	OrderCount, ItemCount, InvoiceCount, CreditNoteCount int
	// ChargeRequestCount includes declined charges and repeated requests.
	ChargeRequestCount int
	// BalanceJPY is the approved charges minus the refunds.
	BalanceJPY int
}

// NewSalesFixture returns a SalesFixture at StartTime.
func NewSalesFixture(tb testing.TB) *SalesFixture {
	tb.Helper()
	server := NewServer(tb)
	testcatalogue.SaveSeller(tb, server.Catalogue)
	return &SalesFixture{
		Server:  server,
		Buyer:   server.CreateBuyer(tb, "aiko@example.com"),
		Product: testcatalogue.SaveProduct(tb, server.Catalogue, testcatalogue.NewProduct()),
		POI:     testcatalogue.SavePOI(tb, server.Catalogue, testcatalogue.NewTicketPOI()),
	}
}

// BuyPasses creates the buyer's paid order for passes.
func (f *SalesFixture) BuyPasses(tb testing.TB, startDate string, quantity int) api.OrderResult {
	tb.Helper()
	return f.Buyer.CreatePaidOrder(tb, NewPassRequest(tb, f.Product, startDate, quantity))
}

// BuyTicket creates the buyer's paid order for one attraction ticket.
func (f *SalesFixture) BuyTicket(tb testing.TB, visitDate string) api.AttractionTicket {
	tb.Helper()
	return f.Buyer.CreatePaidOrder(tb, NewTicketRequest(tb, f.POI, visitDate)).Tickets[0]
}

// RefundPass requests the refund of the buyer's pass.
func (f *SalesFixture) RefundPass(tb testing.TB, id uuid.UUID) Response {
	tb.Helper()
	return f.Buyer.Send(tb, http.MethodPost, "/passes/"+id.String()+"/refund", nil)
}

// GetOrder returns the buyer's order.
func (f *SalesFixture) GetOrder(tb testing.TB, id uuid.UUID) api.OrderResult {
	tb.Helper()
	return Decode[api.OrderResult](tb, f.Buyer.Send(tb, http.MethodGet, "/orders/"+id.String(), nil), http.StatusOK)
}

// ListInvoices returns the first page of the buyer's invoices and credit notes.
func (f *SalesFixture) ListInvoices(tb testing.TB) []api.Invoice {
	tb.Helper()
	return Decode[api.InvoiceList](tb, f.Buyer.Send(tb, http.MethodGet, "/invoices", nil), http.StatusOK).Items
}

// SetPassPrice changes the price of the fixture's product.
func (f *SalesFixture) SetPassPrice(tb testing.TB, priceJPY int) {
	tb.Helper()
	f.Product.PriceJPY = priceJPY
	testcatalogue.SaveProduct(tb, f.Catalogue, f.Product)
}

// GetSalesTotals returns the totals over all users.
func (f *SalesFixture) GetSalesTotals(tb testing.TB) SalesTotals {
	tb.Helper()
	var totals SalesTotals
	assert.NoError(tb, f.Pool.QueryRow(tb.Context(), `
		SELECT (SELECT count(*) FROM orders), (SELECT count(*) FROM issued_items),
			count(*) FILTER (WHERE kind = 'invoice'), count(*) FILTER (WHERE kind = 'credit_note')
		FROM invoices`).Scan(&totals.OrderCount, &totals.ItemCount, &totals.InvoiceCount, &totals.CreditNoteCount))
	for _, charge := range f.Gateway.ListCharges() {
		totals.ChargeRequestCount += charge.RequestCount
		if charge.Status == fakepayment.StatusApproved {
			totals.BalanceJPY += charge.AmountJPY - charge.RefundedJPY
		}
	}
	return totals
}
