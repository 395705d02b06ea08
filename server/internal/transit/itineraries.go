package transit

import (
	"context"
	"slices"
	"strings"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/planner"
)

// samePlaceMeters is the distance within which an origin and a destination are the same place.
const samePlaceMeters = 10

// location is a resolved routing.Location.
type location struct {
	planner.Endpoint
	// legEndpoint is the location as the end of a walk or shuttle leg, without its time.
	legEndpoint routing.LegEndpoint
}

// FindItineraries implements routing.Provider.
func (p *Provider) FindItineraries(ctx context.Context, query routing.ItineraryQuery) (routing.ItineraryResult, error) {
	snapshot := p.current.Load()
	origin, err := snapshot.resolveLocation(query.From)
	if err != nil {
		return routing.ItineraryResult{}, err
	}
	destination, err := snapshot.resolveLocation(query.To)
	if err != nil {
		return routing.ItineraryResult{}, err
	}
	if origin.Position.DistanceMeters(destination.Position) <= samePlaceMeters {
		return routing.ItineraryResult{EmptyReason: routing.EmptyReasonSamePlace}, nil
	}

	plannerQuery := planner.Query{
		From:      origin.Endpoint,
		To:        destination.Endpoint,
		Time:      query.Time,
		ArriveBy:  query.ArriveBy,
		Coverages: query.Coverages,
		Shuttle:   query.Shuttle,
	}
	itineraries, err := snapshot.planner.FindItineraries(ctx, plannerQuery)
	if err != nil {
		return routing.ItineraryResult{}, err
	}
	if len(itineraries) == 0 {
		return routing.ItineraryResult{EmptyReason: snapshot.planner.GetEmptyReason(plannerQuery)}, nil
	}

	var result routing.ItineraryResult
	for _, itinerary := range itineraries {
		result.Itineraries = append(result.Itineraries, snapshot.newItinerary(itinerary, origin, destination))
	}
	if lastReturn, found := snapshot.planner.FindLastReturn(plannerQuery, itineraries[0].GetServiceDate()); found {
		result.LastReturn = new(snapshot.newItinerary(lastReturn, destination, origin))
	}
	return result, nil
}

func (s *snapshot) resolveLocation(source routing.Location) (location, error) {
	if source.PlaceID == "" {
		return location{
			Endpoint:    planner.Endpoint{Position: source.Position},
			legEndpoint: routing.LegEndpoint{Position: source.Position},
		}, nil
	}
	if index, found := s.timetable.FindStop(source.PlaceID); found {
		stop := s.timetable.Stops[index]
		return location{
			Endpoint:    planner.Endpoint{Position: stop.Position, ChildStops: stop.ChildStops},
			legEndpoint: routing.LegEndpoint{StopID: stop.ID, Name: stop.Name, Position: stop.Position},
		}, nil
	}
	index := slices.IndexFunc(s.places.pois, func(poi routing.Place) bool {
		return strings.EqualFold(poi.ID, source.PlaceID)
	})
	if index < 0 {
		return location{}, apperror.ErrNotFound.WithReason("place %q does not exist", source.PlaceID)
	}
	poi := s.places.pois[index]
	return location{
		Endpoint:    planner.Endpoint{Position: poi.Position},
		legEndpoint: routing.LegEndpoint{Name: poi.Name, Position: poi.Position},
	}, nil
}
