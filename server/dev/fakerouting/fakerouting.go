// Package fakerouting is a routing.Provider with fixed answers, for handler tests.
package fakerouting

import (
	"context"
	"slices"
	"strings"
	"sync"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

const walkLimitMeters = 1500

// Provider has three stops, one itinerary, and a departure on every hour. It is safe for concurrent use.
type Provider struct {
	mutex          sync.Mutex
	calls          Calls
	departureDelay time.Duration
	changeSignal   chan struct{}
}

// Calls records what a Provider has received.
type Calls struct {
	LastItineraryQuery routing.ItineraryQuery
	POIs               []routing.Place
	SetPOIsCount       int
}

// New returns a provider with the default fixtures.
func New() *Provider {
	return &Provider{changeSignal: make(chan struct{})}
}

// GetCalls returns what the provider has received so far.
func (p *Provider) GetCalls() Calls {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.calls
}

// SetDepartureDelay delays every departure and signals a change. A delay of 0 means no live data.
func (p *Provider) SetDepartureDelay(delay time.Duration) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.departureDelay = delay
	close(p.changeSignal)
	p.changeSignal = make(chan struct{})
}

// SearchPlaces returns the places whose English name contains the text.
func (p *Provider) SearchPlaces(query routing.PlaceQuery) []routing.Place {
	return slices.DeleteFunc(p.listPlaces(), func(place routing.Place) bool {
		return !strings.Contains(place.Name.En, query.Text)
	})
}

// FindItineraries returns the same itinerary between any two known places, at the query's time.
func (p *Provider) FindItineraries(_ context.Context, query routing.ItineraryQuery) (routing.ItineraryResult, error) {
	p.mutex.Lock()
	p.calls.LastItineraryQuery = query
	p.mutex.Unlock()

	for _, placeID := range []string{query.From.PlaceID, query.To.PlaceID} {
		hasID := func(place routing.Place) bool { return place.ID == placeID }
		if placeID != "" && !slices.ContainsFunc(p.listPlaces(), hasID) {
			return routing.ItineraryResult{}, apperror.ErrNotFound
		}
	}
	if query.From == query.To {
		return routing.ItineraryResult{EmptyReason: routing.EmptyReasonSamePlace}, nil
	}
	return routing.ItineraryResult{
		Itineraries: []routing.Itinerary{newItinerary(query.Time)},
		LastReturn:  new(newItinerary(query.Time.Add(8 * time.Hour))),
	}, nil
}

// GetLegStatus knows only TrainLegID.
func (*Provider) GetLegStatus(legID string) routing.LegStatus {
	if legID != TrainLegID {
		return routing.LegStatus{State: routing.LegStateUnknown}
	}
	return routing.LegStatus{State: routing.LegStateRunning, DepartureDelaySec: new(TrainDelaySec)}
}

// ListStops returns the three stops.
func (*Provider) ListStops() []routing.Stop { return stops }

// FindNearestStop returns the stop within walking distance. The stops are too far apart for two to be.
func (*Provider) FindNearestStop(position geo.Point) (routing.Stop, bool) {
	for _, stop := range stops {
		if stop.Position.DistanceMeters(position) <= walkLimitMeters {
			return stop, true
		}
	}
	return routing.Stop{}, false
}

// ListDepartures returns the departure at the next full hour.
func (p *Provider) ListDepartures(stopID string, from time.Time) (routing.DepartureList, error) {
	index := slices.IndexFunc(stops, func(stop routing.Stop) bool { return stop.ID == stopID })
	if index < 0 {
		return routing.DepartureList{}, apperror.ErrNotFound
	}
	departure := routing.Departure{
		StopID: stopID, Mode: routing.ModeTrain, Trip: trainTrip, Scheduled: from.Truncate(time.Hour).Add(time.Hour),
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.departureDelay != 0 {
		departure.Realtime = new(departure.Scheduled.Add(p.departureDelay))
	}
	return routing.DepartureList{Stop: stops[index], Departures: []routing.Departure{departure}}, nil
}

// ListAlerts returns Alert.
func (*Provider) ListAlerts() []routing.Alert { return []routing.Alert{Alert} }

// ListFeedStatuses describes one loaded feed.
func (*Provider) ListFeedStatuses() []routing.FeedStatus {
	return []routing.FeedStatus{{ID: "izu", Attribution: Attribution, StopCount: len(stops), TripCount: 2}}
}

// GetAttribution returns Attribution.
func (*Provider) GetAttribution() locale.Text { return Attribution }

// WatchChanges returns a channel that the next SetDepartureDelay closes.
func (p *Provider) WatchChanges() <-chan struct{} {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.changeSignal
}

// SetPOIs makes pois searchable.
func (p *Provider) SetPOIs(pois []routing.Place) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.calls.POIs = pois
	p.calls.SetPOIsCount++
}

func (p *Provider) listPlaces() []routing.Place {
	var places []routing.Place
	for _, stop := range stops {
		kind := routing.PlaceKindBusStop
		if slices.Contains(stop.Modes, routing.ModeTrain) {
			kind = routing.PlaceKindStation
		}
		places = append(places, routing.Place{ID: stop.ID, Kind: kind, Name: stop.Name, Position: stop.Position})
	}
	return append(places, p.GetCalls().POIs...)
}
