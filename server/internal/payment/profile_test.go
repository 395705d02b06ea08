package payment_test

import (
	"net/http"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
)

var jcbCard = fakepayment.Card{Number: "3566002020360505", ExpMonth: 8, ExpYear: 2029}

func newBuyer(t *testing.T) (*apitest.Server, apitest.Buyer) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.CreateBuyer(t, "aiko@example.com")
}

func getProfile(t *testing.T, buyer apitest.Buyer) api.PaymentProfile {
	t.Helper()
	return apitest.Decode[api.PaymentProfile](t, buyer.Send(t, http.MethodGet, "/payment-profile", nil), http.StatusOK)
}

func TestNewCardReplacesProfile(t *testing.T) {
	server, buyer := newBuyer(t)

	buyer.SaveCard(t, jcbCard)

	actual := getProfile(t, buyer)
	assert.Equal(t, actual, api.PaymentProfile{
		ID: actual.ID, CardBrand: "JCB", Last4: "0505", ExpMonth: 8, ExpYear: 2029, CreatedAt: server.Clock.Now(),
	})
}

func TestReplacedCardIsDeletedAtGateway(t *testing.T) {
	server, buyer := newBuyer(t)

	buyer.SaveCard(t, jcbCard)

	assert.Equal(t, server.Gateway.ListStoredCards(), []fakepayment.Card{jcbCard})
}

func TestOldCardStaysUntilNewOneIsConfirmed(t *testing.T) {
	_, buyer := newBuyer(t)

	response := buyer.SaveVaultSession(t, buyer.CreateVaultSession(t).ID)

	response.AssertError(t, api.ErrorCodeCardNotConfirmed, "")
	assert.Equal(t, getProfile(t, buyer).Last4, "4242")
}

func TestConcurrentSavesOfOneSessionKeepItsCard(t *testing.T) {
	server, buyer := newBuyer(t)
	sessionID := buyer.CreateVaultSession(t).ID
	server.Gateway.CompleteVaultSession(sessionID, jcbCard)

	responses := apitest.SendConcurrently(10, func(int) apitest.Response { return buyer.SaveVaultSession(t, sessionID) })

	assert.Equal(t, apitest.CountStatuses(responses), map[int]int{http.StatusOK: 10})
	assert.Equal(t, server.Gateway.ListStoredCards(), []fakepayment.Card{jcbCard})
}

func TestSessionOfReplacedCardCannotBeSavedAgain(t *testing.T) {
	server, buyer := newBuyer(t)
	sessionID := buyer.SaveCard(t, jcbCard)
	buyer.SaveCard(t, server.Gateway.NewTestCard())

	buyer.SaveVaultSession(t, sessionID).AssertError(t, api.ErrorCodeNotFound, "")
}

func TestSessionOfAnotherUserCannotBeSaved(t *testing.T) {
	server, owner := newBuyer(t)
	sessionID := owner.CreateVaultSession(t).ID
	server.Gateway.CompleteVaultSession(sessionID, jcbCard)

	response := server.CreateBuyer(t, "ken@example.com").SaveVaultSession(t, sessionID)

	response.AssertError(t, api.ErrorCodeNotFound, "")
}

func TestProfileIsDeletedWhileGatewayIsDown(t *testing.T) {
	server, buyer := newBuyer(t)
	server.Gateway.SetAvailable(false)

	buyer.Send(t, http.MethodDelete, "/payment-profile", nil).AssertStatus(t, http.StatusNoContent)

	buyer.Send(t, http.MethodGet, "/payment-profile", nil).AssertStatus(t, http.StatusNoContent)
}

func TestJobRetriesFailedVaultDeletion(t *testing.T) {
	server, buyer := newBuyer(t)
	server.Gateway.SetAvailable(false)
	buyer.Send(t, http.MethodDelete, "/payment-profile", nil)
	server.Gateway.SetAvailable(true)

	server.RunJobs(t)

	assert.Equal(t, server.Gateway.ListStoredCards(), nil)
}

func TestJobDeletesOnlyCardThatWasNeverSaved(t *testing.T) {
	server, buyer := newBuyer(t)
	server.Gateway.CompleteVaultSession(buyer.CreateVaultSession(t).ID, jcbCard)
	server.Clock.Advance(2 * time.Hour)

	server.RunJobs(t)

	assert.Equal(t, server.Gateway.ListStoredCards(), []fakepayment.Card{server.Gateway.NewTestCard()})
}

func TestUserHasAtMost30OpenVaultSessions(t *testing.T) {
	_, buyer := newBuyer(t)
	for range 30 {
		buyer.CreateVaultSession(t)
	}

	response := buyer.Send(t, http.MethodPost, "/payment-profile/vault-sessions", nil)

	response.AssertError(t, api.ErrorCodeRateLimited, "")
}
