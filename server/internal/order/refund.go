package order

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/ticket"
)

const (
	selectRefunds = "SELECT id, order_id, amount_jpy, credit_note_id, created_at FROM refunds "
	insertRefund  = `
		INSERT INTO refunds (id, order_id, amount_jpy, created_at, next_attempt_at) VALUES ($1, $2, $3, $4, $4)`
)

// Refund returns the price paid for one item.
type Refund struct {
	// ID is the item's id.
	ID        uuid.UUID
	OrderID   uuid.UUID
	AmountJPY int
	// CreditNoteID is zero until the gateway confirms the refund.
	CreditNoteID uuid.UUID
	CreatedAt    time.Time
}

// RefundResult is a voided item. CreditNote is nil while its refund is pending.
type RefundResult struct {
	Item       ticket.Item
	CreditNote *invoice.Invoice
}

// RefundItem voids the user's upcoming item and then asks the gateway to refund its price. If the
// gateway does not confirm, CompletePendingRefunds retries. A repeat returns the same refund.
func (s *Service) RefundItem(
	ctx context.Context, userID uuid.UUID, kind ticket.Kind, id uuid.UUID,
) (RefundResult, error) {
	ctx, cancel := detachContext(ctx)
	defer cancel()

	var item ticket.Item
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		if err := account.LockUser(ctx, tx, userID); err != nil {
			return err
		}
		if item, err = ticket.LockItem(ctx, tx, userID, kind, id); err != nil || item.RefundedAt != nil {
			return err
		}
		item, err = voidItem(ctx, tx, item, s.getNow())
		return err
	})
	if err != nil {
		return RefundResult{}, err
	}
	creditNote, err := s.completeRefund(ctx, item.ID)
	if err != nil {
		s.logger.WarnContext(ctx, "refund is pending", "refund_id", item.ID, "error", err)
		return RefundResult{Item: item}, nil
	}
	return RefundResult{Item: item, CreditNote: &creditNote}, nil
}

// voidItem marks a locked item as refunded and inserts its pending refund.
func voidItem(ctx context.Context, tx pgx.Tx, item ticket.Item, now time.Time) (ticket.Item, error) {
	if item.GetStatus(now) != ticket.StatusUpcoming {
		return ticket.Item{}, ErrRefundNotAllowed
	}
	if _, err := tx.Exec(ctx, insertRefund, item.ID, item.OrderID, item.PriceJPY, now); err != nil {
		return ticket.Item{}, err
	}
	return ticket.MarkRefunded(ctx, tx, item.ID, now)
}
