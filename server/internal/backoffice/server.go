// Package backoffice serves the operator's web pages under /admin. A handler calls the same domain
// services as the API, and every page works without JavaScript.
package backoffice

import (
	"log/slog"
	"net/http"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/feedback"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/journey"
	"kinme.app/server/internal/order"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/salesreport"
	"kinme.app/server/internal/shuttle"
)

// Dependencies holds what the pages call.
type Dependencies struct {
	Logger *slog.Logger
	Clock  clock.Clock
	// IsPlainHTTP omits the cookies' Secure attribute, with which a browser would discard them.
	IsPlainHTTP bool

	Accounts  *account.Service
	Admins    *admin.Service
	Catalogue *catalogue.Service
	Feedback  *feedback.Service
	Invoices  *invoice.Service
	Journeys  *journey.Service
	Orders    *order.Service
	Reports   *salesreport.Service
	Routing   routing.Provider
	Shuttles  *shuttle.Service
}

type server struct {
	Dependencies
	originProtection *http.CrossOriginProtection
}

// NewHandler returns the handler for /admin and every path below it.
func NewHandler(dependencies Dependencies) http.Handler {
	s := &server{Dependencies: dependencies, originProtection: http.NewCrossOriginProtection()}
	mux := http.NewServeMux()
	for pattern, handle := range s.listRoutes() {
		mux.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
			setSecurityHeaders(writer.Header())
			c := s.newRequestContext(writer, request)
			if err := s.serveRoute(c, handle); err != nil {
				s.renderError(c, err)
			}
		})
	}
	return mux
}

func (s *server) getToday() clock.Date {
	return clock.DateOf(s.Clock.Now())
}
