// Package salesreport sums and exports invoices and credit notes by their date in Japan.
package salesreport

import (
	"context"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/postgres"
)

// maxMonthCount covers the ten years for which Japanese companies keep their accounts.
const maxMonthCount = 120

const sumColumns = `
	coalesce(sum(invoice_count), 0) AS invoice_count, coalesce(sum(credit_note_count), 0) AS credit_note_count,
	coalesce(sum(sales_jpy), 0) AS sales_jpy, coalesce(sum(refunds_jpy), 0) AS refunds_jpy,
	coalesce(sum(tax_jpy), 0) AS tax_jpy`

// Total sums the documents of the day or month that starts on FirstDate.
type Total struct {
	FirstDate       clock.Date
	InvoiceCount    int
	CreditNoteCount int
	SalesJPY        int
	// RefundsJPY is zero or negative, and TaxJPY is net of refunds.
	RefundsJPY int
	TaxJPY     int
}

// GetNetJPY returns sales less refunds, including tax.
func (t Total) GetNetJPY() int {
	return t.SalesJPY + t.RefundsJPY
}

// Service reads the daily_sales_totals table, which a trigger on invoices maintains.
type Service struct {
	pool *pgxpool.Pool
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool}
}

// ListDailyTotals returns one total for every date from firstDate through lastDate, in order.
func (s *Service) ListDailyTotals(ctx context.Context, firstDate, lastDate clock.Date) ([]Total, error) {
	return postgres.QueryRows[Total](ctx, s.pool, `
		SELECT $1::date + day_index AS first_date, `+sumColumns+`
		FROM generate_series(0, $2::integer) AS day_index LEFT JOIN daily_sales_totals ON date = $1::date + day_index
		GROUP BY first_date ORDER BY first_date`, firstDate, lastDate.DaysSince(firstDate))
}

// ListMonthlyTotals returns the totals of the latest months that have a document, newest first.
func (s *Service) ListMonthlyTotals(ctx context.Context) ([]Total, error) {
	return postgres.QueryRows[Total](ctx, s.pool, `
		SELECT date_trunc('month', date::timestamp)::date AS first_date, `+sumColumns+`
		FROM daily_sales_totals GROUP BY first_date ORDER BY first_date DESC LIMIT $1`, maxMonthCount)
}
