package invoice

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/postgres"
)

const (
	invoiceColumns = `number, id, order_id, user_id, kind, issued_at, issuer, recipient_name, lines,
		total_jpy, tax_rate_percent, tax_jpy, original`
	selectInvoices = "SELECT " + invoiceColumns + " FROM invoices "
)

// QueueInsert adds the insertion of document to batch, which sets document.Number when it runs.
// Queue it late: the year's counter stays locked, and every other sale waits, until the commit.
func QueueInsert(batch *pgx.Batch, document *Invoice) {
	batch.Queue(`
		WITH counter AS (
			INSERT INTO invoice_counters (year, last_number) VALUES ($1, 1)
			ON CONFLICT (year) DO UPDATE SET last_number = invoice_counters.last_number + 1
			RETURNING year || '-' || to_char(last_number, 'FM9999000000') AS number
		)
		INSERT INTO invoices (`+invoiceColumns+`)
		SELECT number, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13 FROM counter
		RETURNING number`,
		document.IssuedAt.In(clock.Tokyo).Year(), document.ID, document.OrderID, document.UserID, document.Kind,
		document.IssuedAt, document.Issuer, document.RecipientName, document.Lines,
		document.TotalJPY, document.TaxRatePercent, document.TaxJPY, document.Original,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&document.Number) })
}

// IsDuplicate reports whether err is the database's refusal of an order's second invoice.
func IsDuplicate(err error) bool {
	return postgres.ViolatesConstraint(err, "invoices_one_per_order")
}

// ReadInvoice returns any user's invoice or credit note.
func ReadInvoice(ctx context.Context, querier postgres.Querier, id uuid.UUID) (Invoice, error) {
	return postgres.QueryOne[Invoice](ctx, querier, selectInvoices+"WHERE id = $1", id)
}

// ReadOrderInvoice returns a paid order's invoice.
func ReadOrderInvoice(ctx context.Context, querier postgres.Querier, orderID uuid.UUID) (Invoice, error) {
	return postgres.QueryOne[Invoice](ctx, querier, selectInvoices+"WHERE order_id = $1 AND kind = 'invoice'", orderID)
}

// AnonymizeUserInvoices is an account.DeletionStep. Numbers and amounts stay for accounting.
func AnonymizeUserInvoices(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, "UPDATE invoices SET user_id = NULL, recipient_name = '' WHERE user_id = $1", userID)
	return err
}

// VisitInvoices calls visit for every document from firstDate through lastDate, oldest first. It
// holds a connection meanwhile, so visit must not wait for the network.
func VisitInvoices(
	ctx context.Context, querier postgres.Querier, firstDate, lastDate clock.Date, visit func(Invoice),
) error {
	const query = selectInvoices + "WHERE issued_at >= $1 AND issued_at < $2 ORDER BY issued_at, id"
	rows, err := querier.Query(ctx, query, firstDate.Start(), lastDate.AddDays(1).Start())
	if err != nil {
		return err
	}
	defer rows.Close()
	for rows.Next() {
		document, err := pgx.RowToStructByName[Invoice](rows)
		if err != nil {
			return err
		}
		visit(document)
	}
	return rows.Err()
}
