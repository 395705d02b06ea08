// Package httpapi serves the OpenAPI document's operations. A handler decodes the request, calls
// one service method and encodes the result.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/api"
	"kinme.app/server/internal/account"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/feedback"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/journey"
	"kinme.app/server/internal/order"
	"kinme.app/server/internal/payment"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/internal/ticket"
)

// Dependencies holds what the handlers call.
type Dependencies struct {
	Logger *slog.Logger
	Clock  clock.Clock
	// Pool is used only by the readiness check.
	Pool          *pgxpool.Pool
	PublicBaseURL string
	// ShutdownSignal is closed when the server starts to shut down, which ends the event streams.
	ShutdownSignal <-chan struct{}

	Accounts  *account.Service
	Catalogue *catalogue.Service
	Feedback  *feedback.Service
	Invoices  *invoice.Service
	Journeys  *journey.Service
	Orders    *order.Service
	Payments  *payment.Service
	Routing   routing.Provider
	Shuttles  *shuttle.Service
	Tickets   *ticket.Service
}

// server implements api.StrictServerInterface, with one file for each resource.
type server struct {
	Dependencies
}

// NewHandler returns the API's handler.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, fmt.Errorf("load the OpenAPI document: %w", err)
	}
	s := &server{Dependencies: dependencies}
	strictHandler := api.NewStrictHandlerWithOptions(s, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeDecodeError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	return api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       newRouter(s, document),
		ErrorHandlerFunc: s.writeDecodeError,
	}), nil
}
