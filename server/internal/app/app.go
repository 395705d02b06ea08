// Package app builds the server from its settings and dependencies. Both entry points call it.
package app

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/config"
	"kinme.app/server/internal/feedback"
	"kinme.app/server/internal/httpapi"
	"kinme.app/server/internal/httpapi/middleware"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/journey"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/order"
	"kinme.app/server/internal/payment"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/internal/ticket"
)

// Dependencies holds what an entry point hands in. SMTP and the payment gateway are addresses in
// the settings, so their stand-ins are reached through the production clients.
type Dependencies struct {
	Logger  *slog.Logger
	Clock   clock.Clock
	Pool    *pgxpool.Pool
	Routing routing.Provider
}

// App is an assembled server.
type App struct {
	Dependencies
	Config config.Config

	Mail      *mail.Client
	Accounts  *account.Service
	Admins    *admin.Service
	Catalogue *catalogue.Service
	Feedback  *feedback.Service
	Invoices  *invoice.Service
	Journeys  *journey.Service
	Orders    *order.Service
	Payments  *payment.Service
	Shuttles  *shuttle.Service
	Tickets   *ticket.Service

	// Handler and Jobs are what Serve runs. An entry point may extend them first.
	Handler http.Handler
	Jobs    []jobs.Job

	metrics        *prometheus.Registry
	shutdownSignal chan struct{}
}

// New builds the services, their jobs and the HTTP handler.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	mailClient, err := mail.NewClient(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return nil, err
	}
	a := &App{
		Dependencies:   dependencies,
		Config:         settings,
		Mail:           mailClient,
		metrics:        prometheus.NewRegistry(),
		shutdownSignal: make(chan struct{}),
	}
	a.metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))

	if err := a.addTravelServices(ctx); err != nil {
		return nil, err
	}
	if err := a.addSalesServices(); err != nil {
		return nil, err
	}
	if a.Handler, err = a.newHandler(); err != nil {
		return nil, err
	}
	return a, nil
}

func (a *App) newHandler() (http.Handler, error) {
	apiHandler, err := httpapi.NewHandler(httpapi.Dependencies{
		Logger:         a.Logger,
		Clock:          a.Clock,
		Pool:           a.Pool,
		PublicBaseURL:  a.Config.PublicBaseURL,
		ShutdownSignal: a.shutdownSignal,
		Accounts:       a.Accounts,
		Catalogue:      a.Catalogue,
		Feedback:       a.Feedback,
		Invoices:       a.Invoices,
		Journeys:       a.Journeys,
		Orders:         a.Orders,
		Payments:       a.Payments,
		Routing:        a.Routing,
		Shuttles:       a.Shuttles,
		Tickets:        a.Tickets,
	})
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.Handle("/", apiHandler)
	if err := a.mountBackOffice(mux); err != nil {
		return nil, err
	}

	handler, err := middleware.CompressResponses(mux)
	if err != nil {
		return nil, err
	}
	handler = middleware.RecordRequests(a.Logger, a.metrics, handler)
	return middleware.ResolveClientAddress(a.Config.TrustedProxies, handler), nil
}
