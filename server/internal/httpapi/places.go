package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/journey"
)

func (s *server) SearchPlaces(
	_ context.Context, request api.SearchPlacesRequestObject,
) (api.SearchPlacesResponseObject, error) {
	parameters := request.Params
	query := journey.PlaceQuery{Text: parameters.Query, Lat: parameters.Lat, Lng: parameters.Lng}
	places, err := s.Journeys.SearchPlaces(query)
	if err != nil {
		return nil, err
	}
	return api.SearchPlaces200JSONResponse{
		Items:       mapSlice(places, encodePlace),
		Attribution: s.Routing.GetAttribution(),
	}, nil
}

func encodePlace(place journey.Place) api.Place {
	return api.Place{
		ID:             place.ID,
		Kind:           api.PlaceKind(place.Kind),
		Name:           place.Name.WithFallback(),
		Lat:            place.Position.Lat,
		Lng:            place.Position.Lng,
		PoiCategory:    omitZero(api.PoiCategory(place.POICategory)),
		PoiKind:        omitZero(api.PoiKind(place.POIKind)),
		DistanceMeters: place.DistanceMeters,
	}
}
