package transit

import (
	"slices"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/placesearch"
	"kinme.app/server/internal/transit/timetable"
)

// placeIndex holds the served stops and the points of interest.
type placeIndex struct {
	*placesearch.Index
	pois []routing.Place
}

func newPlaceIndex(schedule *timetable.Timetable, pois []routing.Place) *placeIndex {
	places := slices.Clone(pois)
	for _, stop := range schedule.Stops {
		if len(stop.Modes) == 0 {
			continue
		}
		kind := routing.PlaceKindBusStop
		if slices.Contains(stop.Modes, routing.ModeTrain) {
			kind = routing.PlaceKindStation
		}
		places = append(places, routing.Place{
			ID:       stop.ID,
			Kind:     kind,
			Name:     stop.Name,
			Reading:  stop.Reading,
			Position: stop.Position,
		})
	}
	return &placeIndex{Index: placesearch.NewIndex(places), pois: pois}
}

// SearchPlaces implements routing.Provider.
func (p *Provider) SearchPlaces(query routing.PlaceQuery) []routing.Place {
	return p.current.Load().places.SearchPlaces(query)
}

// SetPOIs implements routing.Provider.
func (p *Provider) SetPOIs(pois []routing.Place) {
	p.updateSnapshot(func(next *snapshot) {
		if !slices.Equal(pois, next.places.pois) {
			next.places = newPlaceIndex(next.timetable, slices.Clone(pois))
		}
	})
}
