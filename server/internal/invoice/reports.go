package invoice

import (
	"context"
	"regexp"
	"strings"

	"golang.org/x/text/width"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/postgres"
)

var numberPattern = regexp.MustCompile(`^\d{4}-\d{6,}$`)

// DailyTotal sums the documents issued on one date.
type DailyTotal struct {
	Date            clock.Date
	InvoiceCount    int
	CreditNoteCount int
	SalesJPY        int
	// RefundsJPY is zero or negative, and TaxJPY is net of refunds.
	RefundsJPY int
	TaxJPY     int
}

// FindInvoiceByNumber returns any user's document for the operator, or apperror.ErrNotFound.
func (s *Service) FindInvoiceByNumber(ctx context.Context, number string) (Invoice, error) {
	number = strings.TrimSpace(width.Fold.String(number))
	if !numberPattern.MatchString(number) {
		return Invoice{}, apperror.ErrNotFound
	}
	return postgres.QueryOne[Invoice](ctx, s.pool, selectInvoices+"WHERE number = $1", number)
}

// ListInvoices returns one page of every user's documents from firstDate through lastDate, newest
// first.
func (s *Service) ListInvoices(
	ctx context.Context, firstDate, lastDate clock.Date, cursor string,
) (pagination.Page[Invoice], error) {
	return pagination.QueryPage(ctx, s.pool, cursor, Invoice.getCursor, selectInvoices+`
		WHERE issued_at >= $4 AND issued_at < $5 AND (issued_at, id) < (least($1, $5), $2)
		ORDER BY issued_at DESC, id DESC LIMIT $3`, firstDate.Start(), lastDate.AddDays(1).Start())
}

// ListDailyTotals returns one total for every date from firstDate through lastDate, in order.
func (s *Service) ListDailyTotals(ctx context.Context, firstDate, lastDate clock.Date) ([]DailyTotal, error) {
	return postgres.QueryRows[DailyTotal](ctx, s.pool, `
		SELECT $1::date + day_index AS date, totals.*
		FROM generate_series(0, $2::integer) AS day_index, LATERAL (
			SELECT count(*) FILTER (WHERE kind = 'invoice') AS invoice_count,
				count(*) FILTER (WHERE kind = 'credit_note') AS credit_note_count,
				coalesce(sum(total_jpy) FILTER (WHERE kind = 'invoice'), 0) AS sales_jpy,
				coalesce(sum(total_jpy) FILTER (WHERE kind = 'credit_note'), 0) AS refunds_jpy,
				coalesce(sum(tax_jpy), 0) AS tax_jpy
			FROM invoices
			WHERE issued_at >= $3::timestamptz + day_index * interval '24 hours'
				AND issued_at < $3::timestamptz + (day_index + 1) * interval '24 hours'
		) AS totals
		ORDER BY day_index`, firstDate, lastDate.DaysSince(firstDate), firstDate.Start())
}
