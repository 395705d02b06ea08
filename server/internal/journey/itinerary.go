package journey

import (
	"context"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/routing"
)

const maxLegStatusCount = 20

// ItineraryResult is routing.ItineraryResult with pass coverage.
type ItineraryResult struct {
	Itineraries []Itinerary
	EmptyReason routing.EmptyReason
	LastReturn  *Itinerary
}

// Itinerary is routing.Itinerary with pass coverage.
type Itinerary struct {
	routing.Itinerary
	// CoveringProductIDs holds, at each leg's index, the products that cover that leg.
	CoveringProductIDs [][]uuid.UUID
}

// LegStatus is the real-time status of the leg with ID.
type LegStatus struct {
	routing.LegStatus
	ID string
}

// FindItineraries plans a journey. An unknown place or stop id is apperror.ErrNotFound.
func (s *Service) FindItineraries(ctx context.Context, query ItineraryQuery) (ItineraryResult, error) {
	current := s.snapshot.Load()
	routingQuery, err := s.buildRoutingQuery(query, current)
	if err != nil {
		return ItineraryResult{}, err
	}
	found, err := s.routing.FindItineraries(ctx, routingQuery)
	if err != nil {
		return ItineraryResult{}, err
	}
	result := ItineraryResult{EmptyReason: found.EmptyReason}
	for _, itinerary := range found.Itineraries {
		result.Itineraries = append(result.Itineraries, current.addCoverage(itinerary))
	}
	if found.LastReturn != nil {
		result.LastReturn = new(current.addCoverage(*found.LastReturn))
	}
	return result, nil
}

// ListLegStatuses returns one status for each of legIDs, in order.
func (s *Service) ListLegStatuses(legIDs []string) ([]LegStatus, error) {
	if len(legIDs) > maxLegStatusCount {
		return nil, apperror.NewFieldError("ids", "must be at most %d items, got %d", maxLegStatusCount, len(legIDs))
	}
	statuses := make([]LegStatus, len(legIDs))
	for index, legID := range legIDs {
		statuses[index] = LegStatus{LegStatus: s.routing.GetLegStatus(legID), ID: legID}
	}
	return statuses, nil
}

func (s *snapshot) addCoverage(itinerary routing.Itinerary) Itinerary {
	productIDs := make([][]uuid.UUID, len(itinerary.Legs))
	for index, leg := range itinerary.Legs {
		for _, product := range s.products {
			if product.coverage.CoversLeg(leg) {
				productIDs[index] = append(productIDs[index], product.id)
			}
		}
	}
	return Itinerary{Itinerary: itinerary, CoveringProductIDs: productIDs}
}
