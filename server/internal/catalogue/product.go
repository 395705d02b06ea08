package catalogue

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/validation"
)

// PassValidityDays is the number of calendar days on which every pass is valid.
const PassValidityDays = 2

const (
	productAreaConstraint = "pass_products_area_id_fkey"
	productCodeConstraint = "pass_products_code_key"

	selectProducts = `SELECT id, code, name, area_id, modes, price_jpy, active, has_sales FROM pass_products`
	// productOrder puts each area's train and bus product before its single-mode ones.
	productOrder = ` ORDER BY area_id, cardinality(modes) DESC, modes, code`
)

// Product is a kind of pass.
type Product struct {
	ID       uuid.UUID
	Code     string `json:"code" validate:"required,max=40,singleline"`
	Name     locale.Text
	AreaID   AreaID         `json:"area"     validate:"oneof=east wide"`
	Modes    []routing.Mode `json:"modes"    validate:"required,min=1,dive,oneof=bus train"`
	PriceJPY int            `json:"priceJpy" validate:"min=1,max=1000000"`
	// Active means that the product is on sale.
	Active bool
	// HasSales is read-only. MarkProductSold sets it.
	HasSales bool
}

// Catalogue is the products on sale and the areas.
type Catalogue struct {
	Products []Product
	Areas    []Area
}

// GetCatalogue returns what a visitor can buy.
func (s *Service) GetCatalogue(ctx context.Context) (Catalogue, error) {
	products, err := postgres.QueryRows[Product](ctx, s.pool, selectProducts+` WHERE active`+productOrder)
	if err != nil {
		return Catalogue{}, err
	}
	areas, err := s.ListAreas(ctx)
	return Catalogue{Products: products, Areas: areas}, err
}

// ListProducts returns every product, including the inactive ones.
func (s *Service) ListProducts(ctx context.Context) ([]Product, error) {
	return postgres.QueryRows[Product](ctx, s.pool, selectProducts+productOrder)
}

// GetProduct returns a product, active or not.
func (s *Service) GetProduct(ctx context.Context, id uuid.UUID) (Product, error) {
	return readProduct(ctx, s.pool, id)
}

// readProduct is Service.GetProduct inside the caller's transaction.
func readProduct(ctx context.Context, querier postgres.Querier, id uuid.UUID) (Product, error) {
	return postgres.QueryOne[Product](ctx, querier, selectProducts+` WHERE id = $1`, id)
}

// SaveProduct inserts or replaces a product. One that has been sold keeps its area and modes.
func (s *Service) SaveProduct(ctx context.Context, product Product) (Product, error) {
	product.ID = ensureID(product.ID)
	product.Code = strings.TrimSpace(product.Code)
	product.Name = trimText(product.Name)
	product.Modes = slices.Compact(slices.Sorted(slices.Values(product.Modes)))
	if err := cmp.Or(validation.ValidateStruct(product), validateName("name", product.Name)); err != nil {
		return Product{}, err
	}
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		stored, err := postgres.QueryOne[Product](ctx, tx, selectProducts+` WHERE id = $1 FOR NO KEY UPDATE`, product.ID)
		if err != nil && !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		product.HasSales = stored.HasSales
		if stored.HasSales && product.AreaID != stored.AreaID {
			return apperror.NewFieldError("area", "must stay %s because the product has been sold", stored.AreaID)
		}
		if stored.HasSales && !slices.Equal(product.Modes, stored.Modes) {
			return apperror.NewFieldError("modes", "must stay %v because the product has been sold", stored.Modes)
		}
		return upsertProduct(ctx, tx, product)
	})
	return product, err
}

// DeleteProduct returns ErrHasSales for a product that has been sold, which can only be deactivated.
func (s *Service) DeleteProduct(ctx context.Context, id uuid.UUID) error {
	return s.deleteUnsoldRow(ctx, "pass_products", id)
}

func upsertProduct(ctx context.Context, tx pgx.Tx, product Product) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO pass_products (id, code, name, area_id, modes, price_jpy, active)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (id) DO UPDATE SET code = $2, name = $3, area_id = $4, modes = $5, price_jpy = $6, active = $7`,
		product.ID, product.Code, product.Name, product.AreaID, product.Modes, product.PriceJPY, product.Active)
	switch {
	case postgres.ViolatesConstraint(err, productCodeConstraint):
		return apperror.NewFieldError("code", "must be unique, but another product has %q", product.Code)
	case postgres.ViolatesConstraint(err, productAreaConstraint):
		return apperror.NewFieldError("area", "must be saved before its products, but %s is not", product.AreaID)
	default:
		return err
	}
}
