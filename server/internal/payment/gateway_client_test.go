package payment_test

import (
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/payment"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakepayment"
)

func newClient(t *testing.T, handler http.HandlerFunc) *payment.GatewayClient {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	client, err := payment.NewGatewayClient(server.URL+"/v1/", "secret")
	assert.NoError(t, err)
	return client
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	}
}

func TestChargeSendsDocumentedRequest(t *testing.T) {
	requests := make(chan string, 1)
	client := newClient(t, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- fmt.Sprintf("%s %s %s %s", request.Method, request.URL, request.Header.Get("Authorization"), body)
		fmt.Fprint(writer, `{"id": "ch_1", "status": "approved"}`)
	})
	expiresAt := time.Date(2027, time.May, 1, 0, 41, 30, 0, time.UTC)

	_, err := client.Charge(t.Context(), uuid.Nil, payment.ChargeRequest{VaultID: "v", AmountJPY: 1, ExpiresAt: expiresAt})

	assert.NoError(t, err)
	assert.Equal(t, <-requests, "PUT /v1/charges/00000000-0000-0000-0000-000000000000 Bearer secret "+
		`{"vaultId":"v","amountJpy":1,"expiresAt":"2027-05-01T00:41:30Z"}`+"\n")
}

func TestUndocumentedResponseIsUnknownOutcome(t *testing.T) {
	for name, handler := range map[string]http.HandlerFunc{
		"server error":   respondWith(http.StatusInternalServerError, `{"status": "declined"}`),
		"incorrect key":  respondWith(http.StatusUnauthorized, ""),
		"HTML":           respondWith(http.StatusOK, "<html>"),
		"no status":      respondWith(http.StatusOK, "{}"),
		"pending status": respondWith(http.StatusOK, `{"id": "ch_1", "status": "pending"}`),
		"redirect to 404": func(writer http.ResponseWriter, request *http.Request) {
			if request.URL.Path == "/missing" {
				http.NotFound(writer, request)
				return
			}
			http.Redirect(writer, request, "/missing", http.StatusFound)
		},
	} {
		t.Run(name, func(t *testing.T) {
			client := newClient(t, handler)

			_, chargeErr := client.Charge(t.Context(), uuid.Nil, payment.ChargeRequest{})
			_, lookUpErr := client.GetCharge(t.Context(), uuid.Nil)
			refundErr := client.RefundCharge(t.Context(), uuid.Nil, uuid.Nil, 1)

			for _, err := range []error{chargeErr, lookUpErr, refundErr} {
				if _, isRefusal := errors.AsType[*apperror.Error](err); err == nil || isRefusal {
					t.Errorf("error = %v, expected an internal error", err)
				}
			}
		})
	}
}

func TestDeletingMissingVaultSucceeds(t *testing.T) {
	client := newClient(t, http.NotFound)

	assert.NoError(t, client.DeleteVault(t.Context(), "vault_1"))
}

func TestConnectionErrorOmitsVaultID(t *testing.T) {
	client := newClient(t, func(http.ResponseWriter, *http.Request) { fakepayment.DropReply() })

	err := client.DeleteVault(t.Context(), "vault_1")

	assert.Equal(t, strings.Contains(err.Error(), "vault_1"), false)
}
