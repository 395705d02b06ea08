package main

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"slices"
	"strings"

	"kinme.app/server/api"
	"kinme.app/server/internal/app"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/payment"
	"kinme.app/server/test/fakepayment"
)

var paymentOutcomes = []fakepayment.Outcome{
	fakepayment.OutcomeApprove, fakepayment.OutcomeDecline, fakepayment.OutcomeTimeout,
}

// addPaymentRoutes serves the fake gateway under gatewayPathPrefix, and the routes that control it.
func addPaymentRoutes(mux *http.ServeMux, server *app.App) {
	gateway := fakepayment.New(fakepayment.Options{
		Clock:                  server.Clock,
		Key:                    server.Config.PaymentGatewayKey,
		BaseURL:                server.Config.PublicBaseURL + gatewayPathPrefix,
		ApprovesUnknownRefunds: true,
	})
	mux.Handle(gatewayPathPrefix+"/", http.StripPrefix(gatewayPathPrefix, gateway))

	mux.HandleFunc("PUT /dev/payment", func(writer http.ResponseWriter, request *http.Request) {
		var body struct {
			Outcome fakepayment.Outcome `json:"outcome"`
		}
		if json.NewDecoder(request.Body).Decode(&body) != nil || !slices.Contains(paymentOutcomes, body.Outcome) {
			writeValidationError(writer, "outcome must be one of [approve decline timeout]")
			return
		}
		gateway.SetOutcome(body.Outcome)
		writeJSON(writer, http.StatusOK, body)
	})
	mux.HandleFunc("GET /dev/payment/charges", func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, http.StatusOK, gateway.ListCharges())
	})
	mux.HandleFunc("POST /dev/payment/card", func(writer http.ResponseWriter, request *http.Request) {
		token := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
		profile, err := saveTestCard(request.Context(), server, gateway, token)
		switch {
		case errors.Is(err, apperror.ErrUnauthorized):
			writeJSON(writer, http.StatusUnauthorized, api.Error{Code: api.ErrorCodeUnauthorized, Reason: err.Error()})
		case err != nil:
			writeJSON(writer, http.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternalError, Reason: err.Error()})
		default:
			writeJSON(writer, http.StatusOK, profile.Card)
		}
	})
}

func saveTestCard(
	ctx context.Context, server *app.App, gateway *fakepayment.Gateway, token string,
) (payment.Profile, error) {
	user, err := server.Accounts.Authenticate(ctx, token)
	if err != nil {
		return payment.Profile{}, err
	}
	session, err := server.Payments.CreateVaultSession(ctx, user, server.Config.PublicBaseURL)
	if err != nil {
		return payment.Profile{}, err
	}
	gateway.CompleteVaultSession(session.ID, gateway.NewTestCard())
	return server.Payments.SaveProfile(ctx, user.ID, session.ID)
}
