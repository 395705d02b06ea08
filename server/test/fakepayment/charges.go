package fakepayment

import (
	"crypto/rand"
	"net/http"
	"slices"
	"time"
)

// The statuses of charges and refunds.
const (
	StatusApproved = "approved"
	StatusDeclined = "declined"
)

// Charge is one entry of the ledger.
type Charge struct {
	ID          string `json:"id"`
	OrderID     string `json:"orderId"`
	AmountJPY   int    `json:"amountJpy"`
	Status      string `json:"status"`
	RefundedJPY int    `json:"refundedJpy"`
	// RequestCount counts the PUT requests for this order, of which only the first moves money.
	RequestCount int `json:"requestCount"`

	refundIDs []string
}

type chargeRequest struct {
	VaultID   string    `json:"vaultId"   validate:"required"`
	AmountJPY int       `json:"amountJpy" validate:"min=1"`
	ExpiresAt time.Time `json:"expiresAt" validate:"required"`
}

type refundRequest struct {
	AmountJPY int `json:"amountJpy" validate:"min=1"`
}

// ListCharges returns the ledger, oldest first.
func (g *Gateway) ListCharges() []Charge {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	charges := make([]Charge, len(g.charges))
	for index, charge := range g.charges {
		charges[index] = *charge
	}
	return charges
}

func (g *Gateway) putCharge(writer http.ResponseWriter, request *http.Request) {
	var body chargeRequest
	if !decodeBody(writer, request, &body) {
		return
	}
	if isNew := g.recordCharge(request.PathValue("orderId"), body); isNew {
		g.applyReplyFaults(request)
	}
	g.getCharge(writer, request)
}

func (g *Gateway) recordCharge(orderID string, body chargeRequest) (isNew bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if existing := g.chargesByOrderID[orderID]; existing != nil {
		existing.RequestCount++
		return false
	}
	status := StatusApproved
	if g.outcome == OutcomeDecline || !g.isChargeable(body.VaultID) || !g.options.Clock.Now().Before(body.ExpiresAt) {
		status = StatusDeclined
	}
	charge := &Charge{
		ID: "ch_" + rand.Text(), OrderID: orderID, AmountJPY: body.AmountJPY, Status: status, RequestCount: 1,
	}
	g.charges = append(g.charges, charge)
	g.chargesByOrderID[orderID] = charge
	return true
}

func (g *Gateway) getCharge(writer http.ResponseWriter, request *http.Request) {
	g.mutex.Lock()
	charge := g.chargesByOrderID[request.PathValue("orderId")]
	g.mutex.Unlock()
	if charge == nil {
		http.NotFound(writer, request)
		return
	}
	writeJSON(writer, map[string]any{"id": charge.ID, "status": charge.Status})
}

func (g *Gateway) putRefund(writer http.ResponseWriter, request *http.Request) {
	var body refundRequest
	if !decodeBody(writer, request, &body) {
		return
	}
	status, isNew := g.recordRefund(request.PathValue("orderId"), request.PathValue("refundId"), body.AmountJPY)
	if isNew {
		g.applyReplyFaults(request)
	}
	writeJSON(writer, map[string]any{"status": status})
}

func (g *Gateway) recordRefund(orderID, refundID string, amountJPY int) (status string, isNew bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	charge := g.chargesByOrderID[orderID]
	switch {
	case charge == nil && g.options.ApprovesUnknownRefunds:
		return StatusApproved, false
	case charge == nil || charge.Status != StatusApproved:
		return StatusDeclined, false
	case slices.Contains(charge.refundIDs, refundID):
		return StatusApproved, false
	case charge.RefundedJPY+amountJPY > charge.AmountJPY:
		return StatusDeclined, false
	}
	charge.RefundedJPY += amountJPY
	charge.refundIDs = append(charge.refundIDs, refundID)
	return StatusApproved, true
}
