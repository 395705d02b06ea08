package fakepayment_test

import (
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/payment"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/fakepayment"
)

const now = "2027-05-01T09:41:00+09:00"

func startGateway(t *testing.T) (*fakepayment.Gateway, *payment.GatewayClient) {
	t.Helper()
	options := fakepayment.Options{Clock: fakeclock.New(t, now), Key: "key", BaseURL: "https://gateway.example"}
	gateway := fakepayment.New(options)
	server := httptest.NewServer(gateway)
	t.Cleanup(server.Close)
	client, err := payment.NewGatewayClient(server.URL, options.Key)
	assert.NoError(t, err)
	return gateway, client
}

// submitCardForm returns the card that the form stored, or nil.
func submitCardForm(t *testing.T, number, expiry, cvc string) *payment.Card {
	t.Helper()
	gateway, client := startGateway(t)
	session, err := client.CreateVaultSession(t.Context(), "https://kinme.example/return", locale.English)
	assert.NoError(t, err)
	form := strings.NewReader(url.Values{"number": {number}, "expiry": {expiry}, "cvc": {cvc}}.Encode())
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, session.FormURL, form)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	gateway.ServeHTTP(httptest.NewRecorder(), request)
	card, err := client.GetVaultSession(t.Context(), session.ID)
	assert.NoError(t, err)
	return card
}

func TestCardFormStoresTestCard(t *testing.T) {
	card := submitCardForm(t, "4242 4242 4242 4242", "05/27", "123")

	assert.Equal(t, card, &payment.Card{VaultID: card.VaultID, Brand: "Visa", Last4: "4242", ExpMonth: 5, ExpYear: 2027})
}

func TestCardFormRefusesInvalidField(t *testing.T) {
	for name, fields := range map[string]struct{ number, expiry, cvc string }{
		"check digit": {"4242 4242 4242 4241", "12/30", "123"},
		"past month":  {"4242 4242 4242 4242", "04/27", "123"},
		"short CVC":   {"4242 4242 4242 4242", "12/30", "12"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, submitCardForm(t, fields.number, fields.expiry, fields.cvc), nil)
		})
	}
}

func TestChargeIsDeclinedFromExpiresAt(t *testing.T) {
	_, client := startGateway(t)
	for remainingTime, expected := range map[time.Duration]payment.ChargeStatus{
		time.Second: payment.ChargeApproved,
		0:           payment.ChargeDeclined,
	} {
		expiresAt := fakeclock.ParseTime(t, now).Add(remainingTime)
		request := payment.ChargeRequest{VaultID: "vault_1", AmountJPY: 4300, ExpiresAt: expiresAt}

		charge, err := client.Charge(t.Context(), uuid.New(), request)

		assert.NoError(t, err)
		assert.Equal(t, charge.Status, expected)
	}
}
