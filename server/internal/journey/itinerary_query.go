package journey

import (
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/validation"
)

// ItineraryQuery is a visitor's journey search.
type ItineraryQuery struct {
	// From and To are a place id, a stop id or "lat,lng".
	From string `json:"from" validate:"required,max=500"`
	To   string `json:"to"   validate:"required,max=500"`
	// Time is nil for now.
	Time     *time.Time
	ArriveBy bool
	// ProductIDs, if not empty, limits the search to legs that one of these products covers.
	ProductIDs []uuid.UUID `json:"productIds" validate:"max=20"`
}

func (s *Service) buildRoutingQuery(query ItineraryQuery, current *snapshot) (routing.ItineraryQuery, error) {
	result := routing.ItineraryQuery{ArriveBy: query.ArriveBy}
	err := validation.ValidateStruct(query)
	if err != nil {
		return result, err
	}
	if result.From, err = parseLocation("from", query.From); err != nil {
		return result, err
	}
	if result.To, err = parseLocation("to", query.To); err != nil {
		return result, err
	}
	if result.Time, err = s.resolveTime(query.Time); err != nil {
		return result, err
	}
	if result.Coverages, err = current.findCoverages(query.ProductIDs); err != nil {
		return result, err
	}
	if current.shuttle != nil {
		result.Shuttle = current.shuttle.GetAvailability(s.clock.Now())
	}
	return result, nil
}

// parseLocation tests for a stop id before coordinates, because a stop id can hold a comma.
func parseLocation(field, text string) (routing.Location, error) {
	if strings.Contains(text, ":") {
		return routing.Location{PlaceID: text}, nil
	}
	if poiID, err := uuid.Parse(text); err == nil {
		return routing.Location{PlaceID: poiID.String()}, nil
	}
	latText, lngText, _ := strings.Cut(text, ",")
	lat, latErr := strconv.ParseFloat(strings.TrimSpace(latText), 64)
	lng, lngErr := strconv.ParseFloat(strings.TrimSpace(lngText), 64)
	position := geo.Point{Lat: lat, Lng: lng}
	if latErr != nil || lngErr != nil || !position.IsValid() {
		return routing.Location{}, apperror.NewFieldError(field,
			"must be a place id, a stop id, or lat,lng within 90 and 180 degrees, got %.60q", text)
	}
	return routing.Location{Position: position}, nil
}

func (s *snapshot) findCoverages(productIDs []uuid.UUID) ([]routing.Coverage, error) {
	var coverages []routing.Coverage
	for _, productID := range productIDs {
		index := slices.IndexFunc(s.products, func(product productCoverage) bool { return product.id == productID })
		if index < 0 {
			return nil, apperror.NewFieldError("productIds", "must name existing pass products, got %s", productID)
		}
		coverages = append(coverages, s.products[index].coverage)
	}
	return coverages, nil
}
