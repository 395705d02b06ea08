package httpapi

import (
	"bytes"
	"context"
	"math"

	"kinme.app/server/api"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/journey"
)

func (s *server) ListPois(ctx context.Context, _ api.ListPoisRequestObject) (api.ListPoisResponseObject, error) {
	pois, err := s.Journeys.ListPOIs(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListPois200JSONResponse{Items: mapSlice(pois, encodePOI)}, nil
}

func (s *server) GetPoi(ctx context.Context, request api.GetPoiRequestObject) (api.GetPoiResponseObject, error) {
	poi, err := s.Journeys.GetPOI(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPoi200JSONResponse(encodePOI(poi)), nil
}

func (s *server) GetPoiDiscount(
	ctx context.Context, request api.GetPoiDiscountRequestObject,
) (api.GetPoiDiscountResponseObject, error) {
	discount, err := s.Catalogue.GetDiscount(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPoiDiscount200JSONResponse{
		DiscountCode:       discount.Code,
		DiscountText:       discount.Text.WithFallback(),
		DiscountValidUntil: discount.ValidUntil,
	}, nil
}

func (s *server) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	photo, err := s.Catalogue.GetPhoto(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(photo),
		ContentLength: int64(len(photo)),
		Headers:       api.GetPhoto200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, nil
}

func encodePOI(poi journey.POI) api.Poi {
	result := api.Poi{
		ID:             poi.ID,
		Name:           poi.Name.WithFallback(),
		Category:       api.PoiCategory(poi.Category),
		Locality:       poi.Locality.WithFallback(),
		Lat:            poi.Position.Lat,
		Lng:            poi.Position.Lng,
		Description:    poi.Description.WithFallback(),
		Photos:         replaceNilSlice(poi.PhotoIDs),
		Hours:          poi.Hours.WithFallback(),
		WeeklyHours:    mapSlice(poi.WeeklyHours, encodeOpeningPeriod),
		ClosedDates:    replaceNilSlice(poi.ClosedDates),
		Kind:           api.PoiKind(poi.Kind),
		TicketPriceJpy: omitZero(poi.TicketPriceJPY),
	}
	if poi.Discount != nil {
		result.DiscountText = new(poi.Discount.Text.WithFallback())
		result.DiscountValidUntil = &poi.Discount.ValidUntil
	}
	if poi.NearestStop != nil {
		result.NearestStop = &api.NearestStop{
			Stop:    encodeStop(poi.NearestStop.Stop),
			WalkMin: max(1, int(math.Ceil(poi.NearestStop.WalkDuration.Minutes()))),
		}
	}
	return result
}

func encodeOpeningPeriod(period catalogue.OpeningPeriod) api.OpeningPeriod {
	return api.OpeningPeriod{Weekday: int(period.Weekday), Opens: period.Opens, Closes: period.Closes}
}
