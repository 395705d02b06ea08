package journey

import (
	"math"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/validation"
)

// PlaceQuery is a visitor's place search. Lat and Lng are both set or both nil.
type PlaceQuery struct {
	Text string   `json:"query" validate:"max=100,multiline"`
	Lat  *float64 `json:"lat"   validate:"omitnil,min=-90,max=90"`
	Lng  *float64 `json:"lng"   validate:"omitnil,min=-180,max=180"`
}

// Place is one search result.
type Place struct {
	routing.Place
	// DistanceMeters is the straight-line distance from the query's position, if it has one.
	DistanceMeters *int
}

// SearchPlaces returns the matching stops and points of interest, best first.
func (s *Service) SearchPlaces(query PlaceQuery) ([]Place, error) {
	if err := validation.ValidateStruct(query); err != nil {
		return nil, err
	}
	var position *geo.Point
	switch {
	case query.Lat != nil && query.Lng != nil:
		position = &geo.Point{Lat: *query.Lat, Lng: *query.Lng}
	case query.Lat != nil:
		return nil, apperror.NewFieldError("lng", "is required with lat")
	case query.Lng != nil:
		return nil, apperror.NewFieldError("lat", "is required with lng")
	}

	matches := s.routing.SearchPlaces(routing.PlaceQuery{Text: query.Text, Position: position})
	places := make([]Place, len(matches))
	for index, match := range matches {
		places[index].Place = match
		if position != nil {
			places[index].DistanceMeters = new(int(math.Round(position.DistanceMeters(match.Position))))
		}
	}
	return places, nil
}
