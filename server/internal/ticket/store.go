package ticket

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/postgres"
)

// TermsColumns lists the columns of Terms in the order of its fields.
const TermsColumns = "kind, catalogue_id, name, area_id, modes, price_jpy, first_date, last_date, holder_name"

const itemColumns = TermsColumns + ", id, order_id, user_id, issued_at, used_at, refunded_at"

// ListColumnValues returns the values of TermsColumns.
func (t Terms) ListColumnValues() []any {
	return []any{t.Kind, t.CatalogueID, t.Name, t.AreaID, t.Modes, t.PriceJPY, t.FirstDate, t.LastDate, t.HolderName}
}

// QueueInsert adds the insertion of a new item to batch.
func QueueInsert(batch *pgx.Batch, item Item) {
	batch.Queue(`
		INSERT INTO issued_items (`+itemColumns+`)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)`,
		append(item.ListColumnValues(), item.ID, item.OrderID, item.UserID, item.IssuedAt, item.UsedAt, item.RefundedAt)...)
}

// ListOrderItems returns the items that an order issued.
func ListOrderItems(ctx context.Context, querier postgres.Querier, orderID uuid.UUID) ([]Item, error) {
	const query = "SELECT " + itemColumns + " FROM issued_items WHERE order_id = $1 ORDER BY id"
	return postgres.QueryRows[Item](ctx, querier, query, orderID)
}

// ListUnexpiredPasses returns the user's passes that are active or upcoming at now.
func ListUnexpiredPasses(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) ([]Item, error) {
	return postgres.QueryRows[Item](ctx, tx, `
		SELECT `+itemColumns+` FROM issued_items
		WHERE user_id = $1 AND kind = 'pass' AND refunded_at IS NULL AND last_date >= $2`, userID, clock.DateOf(now))
}

// LockItem returns the user's item of that kind, and locks it until tx ends.
func LockItem(ctx context.Context, tx pgx.Tx, userID uuid.UUID, kind Kind, id uuid.UUID) (Item, error) {
	const query = "SELECT " + itemColumns + " FROM issued_items WHERE id = $1 AND user_id = $2 AND kind = $3 FOR UPDATE"
	return postgres.QueryOne[Item](ctx, tx, query, id, userID, kind)
}

// MarkRefunded voids an item and returns it.
func MarkRefunded(ctx context.Context, tx pgx.Tx, id uuid.UUID, now time.Time) (Item, error) {
	const statement = "UPDATE issued_items SET refunded_at = $2 WHERE id = $1 RETURNING " + itemColumns
	return postgres.QueryOne[Item](ctx, tx, statement, id, now)
}

// DeleteUserItems is an account.DeletionStep.
func DeleteUserItems(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, "DELETE FROM issued_items WHERE user_id = $1", userID)
	return err
}
