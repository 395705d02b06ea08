package order

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/postgres"
)

var pendingRefunds = jobs.Queue[uuid.UUID]{Table: "refunds", RetryDelay: 15 * time.Second}

// CompletePendingRefunds repeats the gateway call of each refund that it has not confirmed.
func (s *Service) CompletePendingRefunds(ctx context.Context) error {
	return pendingRefunds.ProcessDueRows(ctx, s.pool, s.clock, func(ctx context.Context, id uuid.UUID) error {
		_, err := s.completeRefund(ctx, id)
		return err
	})
}

// completeRefund returns the refund's credit note. If there is none yet, it first has the gateway
// refund the money.
func (s *Service) completeRefund(ctx context.Context, id uuid.UUID) (invoice.Invoice, error) {
	refund, err := postgres.QueryOne[Refund](ctx, s.pool, selectRefunds+"WHERE id = $1", id)
	if err != nil {
		return invoice.Invoice{}, err
	}
	if refund.CreditNoteID != uuid.Nil {
		return invoice.ReadInvoice(ctx, s.pool, refund.CreditNoteID)
	}
	if err := s.provider.RefundCharge(ctx, refund.OrderID, refund.ID, refund.AmountJPY); err != nil {
		return invoice.Invoice{}, err
	}
	var creditNote invoice.Invoice
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		creditNote, err = s.findOrIssueCreditNote(ctx, tx, id)
		return err
	})
	return creditNote, err
}

func (s *Service) findOrIssueCreditNote(ctx context.Context, tx pgx.Tx, refundID uuid.UUID) (invoice.Invoice, error) {
	refund, err := postgres.QueryOne[Refund](ctx, tx, selectRefunds+"WHERE id = $1 FOR UPDATE", refundID)
	if err != nil {
		return invoice.Invoice{}, err
	}
	if refund.CreditNoteID != uuid.Nil {
		return invoice.ReadInvoice(ctx, tx, refund.CreditNoteID)
	}
	seller, err := catalogue.ReadSeller(ctx, tx)
	if err != nil {
		return invoice.Invoice{}, err
	}
	original, err := invoice.ReadOrderInvoice(ctx, tx, refund.OrderID)
	if err != nil {
		return invoice.Invoice{}, err
	}
	// The order's row lock serialises its credit notes, whose tax depends on the earlier ones.
	var earlierRefundCount int
	err = tx.QueryRow(ctx, `
		UPDATE orders
		SET refunded_quantity = refunded_quantity + 1,
			status = CASE WHEN refunded_quantity + 1 = quantity THEN 'refunded' ELSE status END
		WHERE id = $1
		RETURNING refunded_quantity - 1`, refund.OrderID).Scan(&earlierRefundCount)
	if err != nil {
		return invoice.Invoice{}, err
	}

	creditNote := invoice.NewCreditNote(original, earlierRefundCount, seller, s.getNow())
	batch := &pgx.Batch{}
	invoice.QueueInsert(batch, &creditNote)
	batch.Queue("UPDATE refunds SET credit_note_id = $2, next_attempt_at = NULL WHERE id = $1", refundID, creditNote.ID)
	err = tx.SendBatch(ctx, batch).Close()
	return creditNote, err
}
