package invoice

import (
	"context"

	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/postgres"
)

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
