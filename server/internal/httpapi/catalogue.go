package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/catalogue"
)

func (s *server) GetCatalogue(
	ctx context.Context, _ api.GetCatalogueRequestObject,
) (api.GetCatalogueResponseObject, error) {
	result, err := s.Catalogue.GetCatalogue(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetCatalogue200JSONResponse{
		Products: mapSlice(result.Products, encodeProduct),
		Areas:    mapSlice(result.Areas, encodeArea),
	}, nil
}

func encodeProduct(product catalogue.Product) api.PassProduct {
	return api.PassProduct{
		ID:           product.ID,
		Code:         product.Code,
		Name:         product.Name.WithFallback(),
		Area:         api.AreaID(product.AreaID),
		Modes:        mapSlice(product.Modes, encodeTransitMode),
		ValidityDays: catalogue.PassValidityDays,
		PriceJpy:     product.PriceJPY,
		Active:       product.Active,
	}
}

func encodeArea(area catalogue.Area) api.Area {
	return api.Area{
		ID:          api.AreaID(area.ID),
		Name:        area.Name.WithFallback(),
		Description: area.Description.WithFallback(),
		Polygon:     area.Polygon,
	}
}
