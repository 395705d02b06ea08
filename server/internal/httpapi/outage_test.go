package httpapi_test

import (
	"net/http"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

func TestCodeRequestReportsSMTPOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Inbox.Close()

	server.RequestCode(t, "aiko@example.com").AssertError(t, api.ErrorCodeMailUnavailable, "")
}

func TestCardPurchaseAndRefundWorkDuringSMTPOutage(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Inbox.Close()

	fixture.Buyer.SaveCard(t, fixture.Gateway.NewTestCard())
	response := fixture.RefundPass(t, fixture.BuyPasses(t, "2027-05-03", 1).Passes[0].ID)

	assert.Equal(t, apitest.Decode[api.PassRefund](t, response, http.StatusOK).RefundStatus, api.RefundStatusCompleted)
}

func TestCardFormReportsGatewayOutage(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetAvailable(false)

	response := fixture.Buyer.Send(t, http.MethodPost, "/payment-profile/vault-sessions", nil)

	response.AssertError(t, api.ErrorCodePaymentGatewayUnavailable, "")
}

func TestSignInWorksDuringGatewayOutage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Gateway.SetAvailable(false)

	assert.Equal(t, server.SignIn(t, "ken@example.com").User.Email, "ken@example.com")
}

func TestAccountDeletionWorksDuringGatewayOutage(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetAvailable(false)

	fixture.Buyer.Send(t, http.MethodDelete, "/account", nil).AssertStatus(t, http.StatusNoContent)
}

func TestReadsWorkDuringSMTPAndGatewayOutage(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	purchase := fixture.BuyPasses(t, "2027-05-01", 1)
	fixture.Inbox.Close()
	fixture.Gateway.SetAvailable(false)

	for _, path := range []string{
		"/account", "/catalogue", "/payment-profile", "/passes", "/tickets", "/invoices", "/shuttles",
		"/orders/" + purchase.Order.ID.String(), purchase.Invoice.PdfURL, purchase.Passes[0].QrPayload,
	} {
		fixture.Buyer.Send(t, http.MethodGet, path, nil).AssertStatus(t, http.StatusOK)
	}
}
