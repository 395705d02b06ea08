package catalogue

import (
	"context"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

// ErrHasSales refuses the deletion of a product or point of interest that an order refers to.
var ErrHasSales = apperror.ErrConflict.WithReason("an item that has been sold cannot be deleted")

// MarkProductSold records a sale in the order's transaction and returns the product, with its name
// in both languages. From then on the product cannot be deleted, nor its area and modes changed.
// The caller checks Active and the price, and rolls back to refuse.
//
// Only the first sale matches the UPDATE and locks the row, so later orders do not wait on it.
func MarkProductSold(ctx context.Context, tx postgres.Querier, id uuid.UUID) (Product, error) {
	_, err := tx.Exec(ctx, `UPDATE pass_products SET has_sales = true WHERE id = $1 AND NOT has_sales`, id)
	if err != nil {
		return Product{}, err
	}
	product, err := ReadProduct(ctx, tx, id)
	product.Name = product.Name.WithFallback()
	return product, err
}

// MarkPOISold is MarkProductSold for a point of interest. The caller checks SellsTickets and IsOpenOn.
func MarkPOISold(ctx context.Context, tx postgres.Querier, id uuid.UUID) (POI, error) {
	if _, err := tx.Exec(ctx, `UPDATE pois SET has_sales = true WHERE id = $1 AND NOT has_sales`, id); err != nil {
		return POI{}, err
	}
	poi, err := ReadPOI(ctx, tx, id)
	poi.Name = poi.Name.WithFallback()
	return poi, err
}
