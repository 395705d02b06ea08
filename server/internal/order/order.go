package order

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/ticket"
)

const selectOrders = "SELECT " + ticket.TermsColumns + `,
	id, user_id, quantity, status, provider_order_id, created_at, charge_expires_at FROM orders `

// Status is an order's state. An order is refunded once all of its items are.
type Status string

// The order statuses.
const (
	StatusPending  Status = "pending"
	StatusPaid     Status = "paid"
	StatusFailed   Status = "failed"
	StatusRefunded Status = "refunded"
)

// Order is a purchase of Quantity items with the same terms.
type Order struct {
	ticket.Terms
	ID uuid.UUID
	// UserID is zero once the account is deleted.
	UserID          uuid.UUID
	Quantity        int
	Status          Status
	ProviderOrderID string
	CreatedAt       time.Time
	ChargeExpiresAt time.Time
}

// GetTotalJPY returns the amount of the order's charge.
func (o Order) GetTotalJPY() int {
	return o.Quantity * o.PriceJPY
}

// Result is an order with what it issued, which is nothing while it is pending or failed.
type Result struct {
	Order   Order
	Items   []ticket.Item
	Invoice *invoice.Invoice
}

// GetUserOrder returns the user's order.
func (s *Service) GetUserOrder(ctx context.Context, userID, id uuid.UUID) (Result, error) {
	order, err := postgres.QueryOne[Order](ctx, s.pool, selectOrders+"WHERE id = $1 AND user_id = $2", id, userID)
	if err != nil {
		return Result{}, err
	}
	return s.loadResult(ctx, order)
}

func (s *Service) readOrder(ctx context.Context, id uuid.UUID) (Order, error) {
	return postgres.QueryOne[Order](ctx, s.pool, selectOrders+"WHERE id = $1", id)
}

func (s *Service) loadResult(ctx context.Context, order Order) (Result, error) {
	if order.Status == StatusPending || order.Status == StatusFailed {
		return Result{Order: order}, nil
	}
	items, err := ticket.ListOrderItems(ctx, s.pool, order.ID)
	if err != nil {
		return Result{}, err
	}
	document, err := invoice.ReadOrderInvoice(ctx, s.pool, order.ID)
	return Result{Order: order, Items: items, Invoice: &document}, err
}
