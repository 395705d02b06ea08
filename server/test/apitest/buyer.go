package apitest

import (
	"crypto/rand"
	"net/http"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
)

// Buyer is a signed-in user of a Server.
type Buyer struct {
	api.Session
	server *Server
}

// CreateBuyer signs email in and saves the test card.
func (s *Server) CreateBuyer(tb testing.TB, email string) Buyer {
	tb.Helper()
	buyer := Buyer{Session: s.SignIn(tb, email), server: s}
	buyer.SaveCard(tb, s.Gateway.NewTestCard())
	return buyer
}

// Send sends a request with the buyer's token. body may be nil.
func (b Buyer) Send(tb testing.TB, method, path string, body any) Response {
	tb.Helper()
	return b.server.Send(tb, Request{Method: method, Path: path, Token: b.Token, Body: body})
}

// CreateVaultSession opens a card form.
func (b Buyer) CreateVaultSession(tb testing.TB) api.VaultSession {
	tb.Helper()
	response := b.Send(tb, http.MethodPost, "/payment-profile/vault-sessions", nil)
	return Decode[api.VaultSession](tb, response, http.StatusCreated)
}

// SaveVaultSession asks the server to save the card of a vault session.
func (b Buyer) SaveVaultSession(tb testing.TB, sessionID string) Response {
	tb.Helper()
	return b.Send(tb, http.MethodPut, "/payment-profile", api.PaymentProfileRequest{VaultSessionID: sessionID})
}

// SaveCard saves card in place of any other, and returns the id of its vault session.
func (b Buyer) SaveCard(tb testing.TB, card fakepayment.Card) (sessionID string) {
	tb.Helper()
	sessionID = b.CreateVaultSession(tb).ID
	b.server.Gateway.CompleteVaultSession(sessionID, card)
	b.SaveVaultSession(tb, sessionID).AssertStatus(tb, http.StatusOK)
	return sessionID
}

// SendOrder posts body, usually an api.OrderRequest, with idempotencyKey.
func (b Buyer) SendOrder(tb testing.TB, idempotencyKey string, body any) Response {
	tb.Helper()
	header := map[string]string{"Idempotency-Key": idempotencyKey}
	return b.server.Send(tb, Request{Method: http.MethodPost, Path: "/orders", Token: b.Token, Header: header, Body: body})
}

// CreatePaidOrder posts request with a new key, and stops the test unless the order is paid.
func (b Buyer) CreatePaidOrder(tb testing.TB, request api.OrderRequest) api.OrderResult {
	tb.Helper()
	return Decode[api.OrderResult](tb, b.SendOrder(tb, rand.Text(), request), http.StatusCreated)
}

// NewPassRequest returns an order for passes at the product's price. startDate is YYYY-MM-DD.
func NewPassRequest(tb testing.TB, product catalogue.Product, startDate string, quantity int) api.OrderRequest {
	tb.Helper()
	date, err := clock.ParseDate(startDate)
	assert.NoError(tb, err)
	return api.OrderRequest{
		ProductID: &product.ID, StartDate: date, Quantity: quantity, ExpectedTotalJpy: quantity * product.PriceJPY,
	}
}

// NewTicketRequest returns an order for one attraction ticket. visitDate is YYYY-MM-DD.
func NewTicketRequest(tb testing.TB, poi catalogue.POI, visitDate string) api.OrderRequest {
	tb.Helper()
	date, err := clock.ParseDate(visitDate)
	assert.NoError(tb, err)
	return api.OrderRequest{PoiID: &poi.ID, StartDate: date, Quantity: 1, ExpectedTotalJpy: poi.TicketPriceJPY}
}
