package testcatalogue

import (
	"testing"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/test/assert"
)

// SaveProduct stores product and its area.
func SaveProduct(tb testing.TB, service *catalogue.Service, product catalogue.Product) catalogue.Product {
	tb.Helper()
	assert.NoError(tb, service.SaveArea(tb.Context(), NewArea(product.AreaID)))
	saved, err := service.SaveProduct(tb.Context(), product)
	assert.NoError(tb, err)
	return saved
}

// SavePOI stores poi.
func SavePOI(tb testing.TB, service *catalogue.Service, poi catalogue.POI) catalogue.POI {
	tb.Helper()
	saved, err := service.SavePOI(tb.Context(), poi)
	assert.NoError(tb, err)
	return saved
}

// SaveSeller stores NewOperator and returns its seller.
func SaveSeller(tb testing.TB, service *catalogue.Service) catalogue.Seller {
	tb.Helper()
	assert.NoError(tb, service.SaveOperator(tb.Context(), NewOperator()))
	return NewOperator().Seller
}
