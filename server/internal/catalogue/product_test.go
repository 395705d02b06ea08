package catalogue_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

func (f catalogueFixture) saveSoldProduct(t *testing.T) catalogue.Product {
	t.Helper()
	saved := testcatalogue.SaveProduct(t, f.service, testcatalogue.NewProduct())
	product, err := catalogue.MarkProductSold(t.Context(), f.pool, saved.ID)
	assert.NoError(t, err)
	return product
}

func TestSavedProductIsReadBack(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	expected := testcatalogue.SaveProduct(t, fixture.service, testcatalogue.NewProduct())

	actual, err := fixture.service.GetProduct(t.Context(), expected.ID)

	assert.NoError(t, err)
	assert.Equal(t, actual, expected)
}

func TestSaveProductNamesInvalidField(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	existing := testcatalogue.SaveProduct(t, fixture.service, testcatalogue.NewProduct())
	for name, testCase := range map[string]struct {
		change        func(*catalogue.Product)
		expectedField string
	}{
		"blank code":     {func(p *catalogue.Product) { p.Code = " " }, "code"},
		"duplicate code": {func(p *catalogue.Product) { p.Code = existing.Code }, "code"},
		"blank name":     {func(p *catalogue.Product) { p.Name = locale.Text{Ja: "\u3000"} }, "name"},
		"long name":      {func(p *catalogue.Product) { p.Name.Ja = strings.Repeat("あ", 121) }, "name.ja"},
		"NUL in name":    {func(p *catalogue.Product) { p.Name.En = "a\x00b" }, "name.en"},
		"unsaved area":   {func(p *catalogue.Product) { p.AreaID = catalogue.AreaEast }, "area"},
		"no modes":       {func(p *catalogue.Product) { p.Modes = nil }, "modes"},
		"free mode":      {func(p *catalogue.Product) { p.Modes = []routing.Mode{routing.ModeWalk} }, "modes[0]"},
		"zero price":     {func(p *catalogue.Product) { p.PriceJPY = 0 }, "priceJpy"},
	} {
		t.Run(name, func(t *testing.T) {
			product := testcatalogue.NewProduct()
			product.Code = "other"
			testCase.change(&product)

			_, err := fixture.service.SaveProduct(t.Context(), product)

			assert.FieldError(t, err, testCase.expectedField)
		})
	}
}

func TestSoldProductKeepsArea(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	assert.NoError(t, fixture.service.SaveArea(t.Context(), testcatalogue.NewArea(catalogue.AreaEast)))
	product := fixture.saveSoldProduct(t)
	product.AreaID = catalogue.AreaEast

	_, err := fixture.service.SaveProduct(t.Context(), product)

	assert.FieldError(t, err, "area")
}

func TestSoldProductCanBeDeactivated(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	product := fixture.saveSoldProduct(t)
	product.Active = false

	testcatalogue.SaveProduct(t, fixture.service, product)

	actual, err := fixture.service.GetCatalogue(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, actual.Products, nil)
}

func TestSoldProductCannotBeDeleted(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	product := fixture.saveSoldProduct(t)

	assert.ErrorIs(t, fixture.service.DeleteProduct(t.Context(), product.ID), catalogue.ErrHasSales)
}

func TestProductCanBeDeletedAfterRolledBackSale(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	product := testcatalogue.SaveProduct(t, fixture.service, testcatalogue.NewProduct())
	tx := fixture.beginTransaction(t)
	_, err := catalogue.MarkProductSold(t.Context(), tx, product.ID)
	assert.NoError(t, err)
	assert.NoError(t, tx.Rollback(t.Context()))

	assert.NoError(t, fixture.service.DeleteProduct(t.Context(), product.ID))

	_, err = fixture.service.GetProduct(t.Context(), product.ID)
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestDeleteUnknownProductIsNotFound(t *testing.T) {
	t.Parallel()
	assert.ErrorIs(t, newFixture(t).service.DeleteProduct(t.Context(), uuid.New()), apperror.ErrNotFound)
}

func TestModeChangeDuringFirstSaleIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	product := testcatalogue.SaveProduct(t, fixture.service, testcatalogue.NewProduct())
	tx := fixture.beginTransaction(t)
	_, err := catalogue.MarkProductSold(t.Context(), tx, product.ID)
	assert.NoError(t, err)
	product.Modes = []routing.Mode{routing.ModeBus}

	saveResult := make(chan error)
	go func() {
		_, err := fixture.service.SaveProduct(t.Context(), product)
		saveResult <- err
	}()
	assert.NoError(t, tx.Commit(t.Context()))

	assert.FieldError(t, <-saveResult, "modes")
}

func TestLaterSalesDoNotBlockEachOther(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	product := fixture.saveSoldProduct(t)
	_, err := catalogue.MarkProductSold(t.Context(), fixture.beginTransaction(t), product.ID)
	assert.NoError(t, err)
	ctx, cancel := context.WithTimeout(t.Context(), 20*time.Second)
	defer cancel()

	_, err = catalogue.MarkProductSold(ctx, fixture.beginTransaction(t), product.ID)

	assert.NoError(t, err)
}

func TestAreaRequiresPolygon(t *testing.T) {
	area := testcatalogue.NewArea(catalogue.AreaEast)
	area.Polygon = nil

	assert.FieldError(t, area.Validate(), "polygon")
}
