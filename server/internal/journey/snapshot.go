package journey

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/shuttle"
)

// snapshot is the immutable copy of the database rows that planning needs.
type snapshot struct {
	pois     []routing.Place
	products []productCoverage
	// shuttle is nil while no ride can be booked.
	shuttle *shuttle.Settings
}

type productCoverage struct {
	id       uuid.UUID
	coverage routing.Coverage
}

// Refresh reloads the points of interest, pass coverage and shuttle settings. A job calls it on every
// replica, and whoever edits those calls it to see the change at once. The provider's place index is
// rebuilt only when its points of interest have changed.
func (s *Service) Refresh(ctx context.Context) error {
	// Without the mutex, a slow call could replace a newer snapshot with its older one.
	s.refreshMutex.Lock()
	defer s.refreshMutex.Unlock()

	pois, err := s.loadPOIPlaces(ctx)
	if err != nil {
		return err
	}
	products, err := s.loadProductCoverages(ctx)
	if err != nil {
		return err
	}
	settings, err := s.shuttles.FindBookableSettings(ctx)
	if err != nil {
		return err
	}
	if !slices.Equal(pois, s.snapshot.Load().pois) {
		s.routing.SetPOIs(slices.Clone(pois))
	}
	s.snapshot.Store(&snapshot{pois: pois, products: products, shuttle: settings})
	return nil
}

func (s *Service) loadPOIPlaces(ctx context.Context) ([]routing.Place, error) {
	pois, err := s.catalogue.ListPublishedPOIs(ctx)
	places := make([]routing.Place, len(pois))
	for index, poi := range pois {
		places[index] = routing.Place{
			ID:          poi.ID.String(),
			Kind:        routing.PlaceKindPOI,
			Name:        poi.Name.WithFallback(),
			Reading:     poi.Reading,
			Position:    poi.Position,
			POICategory: string(poi.Category),
			POIKind:     string(poi.Kind),
		}
	}
	return places, err
}

// loadProductCoverages includes inactive products, because passes sold earlier are still valid.
func (s *Service) loadProductCoverages(ctx context.Context) ([]productCoverage, error) {
	products, err := s.catalogue.ListProducts(ctx)
	if err != nil {
		return nil, err
	}
	areas, err := s.catalogue.ListAreas(ctx)
	polygonByAreaID := map[catalogue.AreaID]geo.Polygon{}
	for _, area := range areas {
		polygonByAreaID[area.ID] = area.Polygon
	}
	coverages := make([]productCoverage, len(products))
	for index, product := range products {
		coverage := routing.Coverage{Modes: product.Modes, Area: polygonByAreaID[product.AreaID]}
		coverages[index] = productCoverage{id: product.ID, coverage: coverage}
	}
	return coverages, err
}
