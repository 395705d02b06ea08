package order

import (
	"context"

	"github.com/google/uuid"

	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/postgres"
)

const newestFirstPage = "(created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3"

// Details is an order with its refunds, for the operator.
type Details struct {
	Result
	Refunds     []Refund
	CreditNotes []invoice.Invoice
}

// GetOrderDetails returns any user's order.
func (s *Service) GetOrderDetails(ctx context.Context, id uuid.UUID) (Details, error) {
	order, err := s.readOrder(ctx, id)
	if err != nil {
		return Details{}, err
	}
	var details Details
	if details.Result, err = s.loadResult(ctx, order); err != nil {
		return Details{}, err
	}
	const query = selectRefunds + "WHERE order_id = $1 ORDER BY created_at, id"
	if details.Refunds, err = postgres.QueryRows[Refund](ctx, s.pool, query, id); err != nil {
		return Details{}, err
	}
	for _, refund := range details.Refunds {
		if refund.CreditNoteID == uuid.Nil {
			continue
		}
		creditNote, err := invoice.ReadInvoice(ctx, s.pool, refund.CreditNoteID)
		if err != nil {
			return Details{}, err
		}
		details.CreditNotes = append(details.CreditNotes, creditNote)
	}
	return details, nil
}

// ListOrders returns one page of every user's orders, newest first.
func (s *Service) ListOrders(ctx context.Context, cursor string) (pagination.Page[Order], error) {
	return pagination.QueryPage(ctx, s.pool, cursor, Order.getCursor, selectOrders+"WHERE "+newestFirstPage)
}

// ListUserOrders returns one page of the user's orders, newest first.
func (s *Service) ListUserOrders(ctx context.Context, userID uuid.UUID, cursor string) (pagination.Page[Order], error) {
	const query = selectOrders + "WHERE user_id = $4 AND " + newestFirstPage
	return pagination.QueryPage(ctx, s.pool, cursor, Order.getCursor, query, userID)
}

// ListPendingOrders returns one page of the orders whose charge is unresolved, newest first.
func (s *Service) ListPendingOrders(ctx context.Context, cursor string) (pagination.Page[Order], error) {
	const query = selectOrders + "WHERE next_attempt_at IS NOT NULL AND " + newestFirstPage
	return pagination.QueryPage(ctx, s.pool, cursor, Order.getCursor, query)
}

// ListPendingRefunds returns one page of the refunds that the gateway has not confirmed, newest first.
func (s *Service) ListPendingRefunds(ctx context.Context, cursor string) (pagination.Page[Refund], error) {
	const query = selectRefunds + "WHERE next_attempt_at IS NOT NULL AND " + newestFirstPage
	return pagination.QueryPage(ctx, s.pool, cursor, Refund.getCursor, query)
}

func (o Order) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: o.CreatedAt, ID: o.ID}
}

func (r Refund) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: r.CreatedAt, ID: r.ID}
}
