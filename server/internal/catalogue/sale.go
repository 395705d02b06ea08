package catalogue

import (
	"context"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

// ErrHasSales refuses the deletion of a product or point of interest that an order refers to.
var ErrHasSales = apperror.ErrConflict.WithReason("an item that has been sold cannot be deleted")

// ErrSellerRequired refuses a sale whose invoice, which can never be changed, would name no issuer.
var ErrSellerRequired = apperror.New(apperror.CodeNotOnSale, "nothing is on sale until the seller's details are saved")

// MarkProductSold records a sale in the order's transaction and returns the product, with its name
// in both languages. From then on the product cannot be deleted, nor its area and modes changed.
// The caller checks Active and the price, and rolls back to refuse.
func MarkProductSold(ctx context.Context, tx postgres.Querier, id uuid.UUID) (Product, error) {
	if err := markRowSold(ctx, tx, "pass_products", id); err != nil {
		return Product{}, err
	}
	product, err := readProduct(ctx, tx, id)
	product.Name = product.Name.WithFallback()
	return product, err
}

// MarkPOISold is MarkProductSold for a point of interest. The caller checks SellsTickets and IsOpenOn.
func MarkPOISold(ctx context.Context, tx postgres.Querier, id uuid.UUID) (POI, error) {
	if err := markRowSold(ctx, tx, "pois", id); err != nil {
		return POI{}, err
	}
	poi, err := readPOI(ctx, tx, id)
	poi.Name = poi.Name.WithFallback()
	return poi, err
}

// markRowSold locks the row only in its first sale, so later orders do not wait on it. They need no
// check of the seller either, because a saved name cannot be cleared.
func markRowSold(ctx context.Context, tx postgres.Querier, table string, id uuid.UUID) error {
	result, err := tx.Exec(ctx, `UPDATE `+table+` SET has_sales = true WHERE id = $1 AND NOT has_sales`, id)
	if err != nil || result.RowsAffected() == 0 {
		return err
	}
	seller, err := ReadSeller(ctx, tx)
	if err == nil && seller.Name.IsZero() {
		return ErrSellerRequired
	}
	return err
}
