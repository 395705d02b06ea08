// Package fakepayment serves the payment gateway contract of docs/payments.md from memory.
package fakepayment

import (
	"encoding/json"
	"net/http"
	"sync"
	"sync/atomic"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/validation"
)

// Outcome is how the gateway answers new charges.
type Outcome string

// The outcomes. OutcomeTimeout moves the money of a new charge or refund, and sends no reply.
const (
	OutcomeApprove Outcome = "approve"
	OutcomeDecline Outcome = "decline"
	OutcomeTimeout Outcome = "timeout"
)

// Options configures a Gateway.
type Options struct {
	Clock clock.Clock
	// Key is the bearer token that the gateway requires.
	Key string
	// BaseURL is the address at which a browser reaches the gateway's card form.
	BaseURL string
	// ApprovesUnknownRefunds is for a database that outlives the gateway's in-memory ledger.
	ApprovesUnknownRefunds bool
}

// Gateway is an http.Handler. It is safe for concurrent use.
type Gateway struct {
	options       Options
	mux           *http.ServeMux
	isUnavailable atomic.Bool

	mutex            sync.Mutex
	outcome          Outcome
	replyHook        func()
	sessionsByID     map[string]vaultSession
	deletedVaultIDs  map[string]bool
	charges          []*Charge
	chargesByOrderID map[string]*Charge
}

// New returns a gateway that approves charges.
func New(options Options) *Gateway {
	g := &Gateway{
		options:          options,
		mux:              http.NewServeMux(),
		outcome:          OutcomeApprove,
		sessionsByID:     map[string]vaultSession{},
		deletedVaultIDs:  map[string]bool{},
		chargesByOrderID: map[string]*Charge{},
	}
	g.mux.HandleFunc("POST /vault-sessions", g.requireKey(g.createVaultSession))
	g.mux.HandleFunc("GET /vault-sessions/{id}", g.requireKey(g.getVaultSession))
	g.mux.HandleFunc("DELETE /vaults/{id}", g.requireKey(g.deleteVault))
	g.mux.HandleFunc("PUT /charges/{orderId}", g.requireKey(g.putCharge))
	g.mux.HandleFunc("GET /charges/{orderId}", g.requireKey(g.getCharge))
	g.mux.HandleFunc("PUT /charges/{orderId}/refunds/{refundId}", g.requireKey(g.putRefund))
	g.mux.HandleFunc("GET /forms/{id}", g.serveCardForm)
	g.mux.HandleFunc("POST /forms/{id}", g.serveCardForm)
	return g
}

func (g *Gateway) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	if g.isUnavailable.Load() {
		http.Error(writer, "the gateway is unavailable", http.StatusServiceUnavailable)
		return
	}
	g.mux.ServeHTTP(writer, request)
}

// SetOutcome sets the outcome of later charges.
func (g *Gateway) SetOutcome(outcome Outcome) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.outcome = outcome
}

// SetAvailable with false makes every call answer 503 and change nothing.
func (g *Gateway) SetAvailable(isAvailable bool) {
	g.isUnavailable.Store(!isAvailable)
}

// SetReplyHook sets a function that runs after a new charge or refund is recorded and before its
// reply is sent. nil removes it.
func (g *Gateway) SetReplyHook(hook func()) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.replyHook = hook
}

// DropReply is a reply hook that closes the connection.
func DropReply() {
	panic(http.ErrAbortHandler)
}

// applyReplyFaults runs after a new charge or refund is recorded.
func (g *Gateway) applyReplyFaults(request *http.Request) {
	g.mutex.Lock()
	outcome, hook := g.outcome, g.replyHook
	g.mutex.Unlock()
	if hook != nil {
		hook()
	}
	if outcome == OutcomeTimeout {
		<-request.Context().Done()
		DropReply()
	}
}

func (g *Gateway) requireKey(next http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("Authorization") != "Bearer "+g.options.Key {
			http.Error(writer, "the bearer token is not the gateway key", http.StatusUnauthorized)
			return
		}
		next(writer, request)
	}
}

// decodeBody reports whether the body is valid. If not, it has answered 400.
func decodeBody(writer http.ResponseWriter, request *http.Request, body any) bool {
	err := json.NewDecoder(request.Body).Decode(body)
	if err == nil {
		err = validation.ValidateStruct(body)
	}
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
	}
	return err == nil
}

func writeJSON(writer http.ResponseWriter, body map[string]any) {
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(body) // A write fails only when the client is gone.
}
