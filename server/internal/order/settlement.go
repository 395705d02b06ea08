package order

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/payment"
	"kinme.app/server/internal/ticket"
)

// maxClockSkew is how far the gateway's clock may run behind this server's.
const maxClockSkew = 30 * time.Second

var pendingOrders = jobs.Queue[uuid.UUID]{Table: "orders", RetryDelay: 5 * time.Second}

// SettlePendingOrders looks up the charge of each pending order and records a definite outcome.
// It never charges.
func (s *Service) SettlePendingOrders(ctx context.Context) error {
	return pendingOrders.ProcessDueRows(ctx, s.pool, s.clock, s.settleOrder)
}

func (s *Service) settleOrder(ctx context.Context, id uuid.UUID) error {
	order, err := s.readOrder(ctx, id)
	if err != nil {
		return err
	}
	// The clock is read first: "not found" is final only if the look-up began after the expiry.
	canStillBeCharged := s.clock.Now().Before(order.ChargeExpiresAt.Add(maxClockSkew))
	charge, err := s.provider.GetCharge(ctx, id)
	if err != nil || (charge.Status == payment.ChargeNotFound && canStillBeCharged) {
		return err
	}
	_, err = s.recordCharge(ctx, order, charge)
	return err
}

// recordCharge stores a definite outcome. The request and the job may both call it for one order.
func (s *Service) recordCharge(ctx context.Context, order Order, charge payment.Charge) (Result, error) {
	order.ProviderOrderID = charge.ID
	if charge.Status != payment.ChargeApproved {
		order.Status = StatusFailed
		_, err := s.pool.Exec(ctx, `
			UPDATE orders SET status = 'failed', provider_order_id = $2, next_attempt_at = NULL
			WHERE id = $1 AND status = 'pending'`, order.ID, order.ProviderOrderID)
		return Result{Order: order}, err
	}
	result, err := s.issueOrder(ctx, order)
	if invoice.IsDuplicate(err) {
		return s.GetUserOrder(ctx, order.UserID, order.ID)
	}
	return result, err
}

// issueOrder marks order paid and inserts its items and invoice. A batch is one transaction and one
// round trip, so the invoice counter is never locked while waiting for the network. An order can
// have only one invoice, so a second call rolls back entirely.
func (s *Service) issueOrder(ctx context.Context, order Order) (Result, error) {
	seller, err := catalogue.ReadSeller(ctx, s.pool)
	if err != nil {
		return Result{}, err
	}
	now := s.getNow()
	order.Status = StatusPaid
	batch := &pgx.Batch{}
	batch.Queue("UPDATE orders SET status = 'paid', provider_order_id = $2, next_attempt_at = NULL WHERE id = $1",
		order.ID, order.ProviderOrderID)

	items := make([]ticket.Item, order.Quantity)
	for index := range items {
		items[index] = queueItem(batch, order, now)
	}
	sale := invoice.Sale{OrderID: order.ID, UserID: order.UserID, Terms: order.Terms, Quantity: order.Quantity}
	document := invoice.NewInvoice(sale, seller, now)
	invoice.QueueInsert(batch, &document)

	return Result{Order: order, Items: items, Invoice: &document}, s.pool.SendBatch(ctx, batch).Close()
}

// queueItem adds one of order's items to batch. If the order stayed pending until the item had
// expired, the buyer could never use it, so it is refunded at once.
func queueItem(batch *pgx.Batch, order Order, now time.Time) ticket.Item {
	item := ticket.Item{
		Terms: order.Terms, ID: uuid.Must(uuid.NewV7()), OrderID: order.ID, UserID: order.UserID, IssuedAt: now,
	}
	if item.GetStatus(now) == ticket.StatusExpired {
		item.RefundedAt = &now
		batch.Queue(insertRefund, item.ID, item.OrderID, item.PriceJPY, now)
	}
	ticket.QueueInsert(batch, item)
	return item
}
