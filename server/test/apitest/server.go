// Package apitest runs the assembled server for a test, on its own database and stand-ins, and
// checks every response against the OpenAPI document.
package apitest

import (
	"log/slog"
	"net/http/httptest"
	"testing"

	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/internal/app"
	"kinme.app/server/internal/config"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/fakepayment"
	"kinme.app/server/test/fakesmtp"
	"kinme.app/server/test/testdb"
)

// StartTime is a new server's time, a Saturday morning.
const StartTime = "2027-05-01T09:41:00+09:00"

const gatewayKey = "test-gateway-key"

// Server is the assembled app with its stand-ins. Its jobs run only in RunJobs.
type Server struct {
	*app.App
	Clock   *fakeclock.Clock
	Inbox   *fakesmtp.Server
	Gateway *fakepayment.Gateway
}

// NewServer returns a server with an empty database and the fixed routing provider.
func NewServer(tb testing.TB) *Server {
	tb.Helper()
	return NewServerWithRouting(tb, fakerouting.New())
}

// NewServerWithRouting returns a server with an empty database and the given routing provider.
func NewServerWithRouting(tb testing.TB, provider routing.Provider) *Server {
	tb.Helper()
	inbox, err := fakesmtp.Start(tb.Context())
	assert.NoError(tb, err)
	tb.Cleanup(inbox.Close)
	server := &Server{Clock: fakeclock.New(tb, StartTime), Inbox: inbox}
	server.Gateway = fakepayment.New(fakepayment.Options{
		Clock: server.Clock, Key: gatewayKey, BaseURL: "https://gateway.example",
	})
	gatewayServer := httptest.NewServer(server.Gateway)
	tb.Cleanup(gatewayServer.Close)

	settings := config.Config{
		PublicBaseURL:     "https://kinme.example",
		SMTPURL:           inbox.URL,
		MailFrom:          "Kinme <no-reply@kinme.example>",
		PaymentGatewayURL: gatewayServer.URL,
		PaymentGatewayKey: gatewayKey,
		AuthCodeKey:       config.GenerateKey(),
		TicketSigningKeys: []string{config.GenerateKey()},
	}
	server.App, err = app.New(tb.Context(), settings, app.Dependencies{
		Logger:  slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Clock:   server.Clock,
		Pool:    testdb.New(tb),
		Routing: provider,
	})
	assert.NoError(tb, err)
	return server
}

// RunJobs runs every background job once.
func (s *Server) RunJobs(tb testing.TB) {
	tb.Helper()
	for _, job := range s.Jobs {
		if err := job.Run(tb.Context()); err != nil {
			tb.Fatalf("job %s: %v", job.Name, err)
		}
	}
}

// NewReplica returns another server with the same settings, database and stand-ins.
func (s *Server) NewReplica(tb testing.TB) *Server {
	tb.Helper()
	replicaApp, err := app.New(tb.Context(), s.Config, s.Dependencies)
	assert.NoError(tb, err)
	return &Server{App: replicaApp, Clock: s.Clock, Inbox: s.Inbox, Gateway: s.Gateway}
}
