// Package routing defines the RoutingProvider interface and its types. Package transit implements it.
package routing

import (
	"context"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
)

// Provider is the specification's RoutingProvider: place search, itineraries, timetables and
// real-time data. An unknown stop or place id is apperror.ErrNotFound.
type Provider interface {
	SearchPlaces(query PlaceQuery) []Place
	FindItineraries(ctx context.Context, query ItineraryQuery) (ItineraryResult, error)
	// GetLegStatus returns the current real-time values of a Leg.ID.
	GetLegStatus(legID string) LegStatus
	// ListStops returns every stop with its child stops merged. Callers must not modify the slice.
	ListStops() []Stop
	// FindNearestStop returns false when no stop is within the walking limit of position.
	FindNearestStop(position geo.Point) (Stop, bool)
	ListDepartures(stopID string, from time.Time) (DepartureList, error)
	// ListAlerts returns the feeds' current and future alerts.
	ListAlerts() []Alert
	// ListFeedStatuses describes each loaded feed for the back office and the readiness check.
	ListFeedStatuses() []FeedStatus
	// GetAttribution returns the credit line of all loaded feeds.
	GetAttribution() locale.Text
	// WatchChanges returns a channel that is closed at the next timetable or real-time change.
	WatchChanges() <-chan struct{}
	// SetPOIs replaces the points of interest in the place index.
	SetPOIs(pois []Place)
}

// FeedStatus describes one feed's timetable and real-time data.
type FeedStatus struct {
	ID            string
	Attribution   locale.Text
	CalendarStart clock.Date
	CalendarEnd   clock.Date
	StopCount     int
	TripCount     int
	// ProblemCount is the number of invalid rows that the loader reported.
	ProblemCount int
	// LoadError is set while the feed on disk is broken. Its previous version, if any, still serves.
	LoadError         string
	HasRealtimeSource bool
	// RealtimeTimestamp is the header timestamp of the newest snapshot, or zero without one.
	RealtimeTimestamp time.Time
}
