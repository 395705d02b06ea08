package journey

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
)

// POI is a published point of interest as a guest may see it.
type POI struct {
	catalogue.POI
	// NearestStop is nil when no stop is within walking distance.
	NearestStop *NearestStop
}

// NearestStop is the stop from which a visitor walks to a point of interest.
type NearestStop struct {
	Stop         routing.Stop
	WalkDuration time.Duration
}

// ListPOIs returns the published points of interest.
func (s *Service) ListPOIs(ctx context.Context) ([]POI, error) {
	published, err := s.catalogue.ListPublishedPOIs(ctx)
	pois := make([]POI, len(published))
	for index, poi := range published {
		pois[index] = s.addNearestStop(poi)
	}
	return pois, err
}

// GetPOI returns one item of ListPOIs.
func (s *Service) GetPOI(ctx context.Context, id uuid.UUID) (POI, error) {
	poi, err := s.catalogue.GetPublishedPOI(ctx, id)
	if err != nil {
		return POI{}, err
	}
	return s.addNearestStop(poi), nil
}

func (s *Service) addNearestStop(poi catalogue.POI) POI {
	stop, isFound := s.routing.FindNearestStop(poi.Position)
	if !isFound {
		return POI{POI: poi}
	}
	walk := geo.EstimateWalk(stop.Position, poi.Position)
	return POI{POI: poi, NearestStop: &NearestStop{Stop: stop, WalkDuration: walk.Duration}}
}
