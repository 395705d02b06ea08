// Package timetable merges GTFS feeds into one immutable, indexed timetable. NewFeed compiles one
// feed and New merges the results, so a reload parses only the feeds that changed.
package timetable

import (
	"github.com/paulmach/orb/quadtree"

	"kinme.app/server/internal/clock"
)

// Each index type refers to the Timetable slice of the same name.
type (
	// FeedIndex refers to Timetable.Feeds.
	FeedIndex int32
	// StopIndex refers to Timetable.Stops.
	StopIndex int32
	// ChildStopIndex refers to Timetable.ChildStops.
	ChildStopIndex int32
	// RouteIndex refers to Timetable.Routes.
	RouteIndex int32
	// ServiceIndex refers to Timetable.Services.
	ServiceIndex int32
	// VariantIndex refers to Timetable.Variants.
	VariantIndex int32
	// TripIndex refers to Timetable.Trips.
	TripIndex int32
	// PatternIndex refers to Timetable.Patterns.
	PatternIndex int32
	// NodeIndex refers to Timetable.Nodes.
	NodeIndex int32
)

// Timetable is the scheduled data of all feeds. Nothing modifies it after New returns.
type Timetable struct {
	tables
	Feeds    []*Feed
	Stops    []Stop
	Patterns []Pattern
	Nodes    []Node

	stopByID      map[string]StopIndex
	firstTripByID map[string]TripIndex
	servedStops   *quadtree.Quadtree
}

// New merges feeds, whose ids must be distinct.
func New(feeds ...*Feed) *Timetable {
	merged := &Timetable{Feeds: feeds}
	for index, feed := range feeds {
		merged.appendFeed(FeedIndex(index), &feed.tables)
	}
	merged.indexTrips()
	merged.groupChildStops()
	merged.indexServedStops()
	merged.buildPatterns()
	merged.buildTransfers()
	merged.indexDepartures()
	return merged
}

// FormatID returns the id of a feed's stop, route or trip in a Timetable and in the API.
func FormatID(feedID, gtfsID string) string {
	return feedID + ":" + gtfsID
}

// CoversDate reports whether date is within the calendar of any feed.
func (t *Timetable) CoversDate(date clock.Date) bool {
	for _, feed := range t.Feeds {
		if feed.CoversDate(date) {
			return true
		}
	}
	return false
}
