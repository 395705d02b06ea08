package timetable

import (
	"cmp"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
)

// Feed is one compiled feed. It keeps none of the parsed stop times.
type Feed struct {
	ID                         string
	CalendarStart, CalendarEnd clock.Date
	tables                     tables
}

// Route is a line as passengers know it.
type Route struct {
	// ID and AgencyID are made by FormatID.
	ID       string
	AgencyID string
	Feed     FeedIndex
	// SourceIndex is the route's index in its gtfs.Feed.
	SourceIndex gtfs.RouteIndex
	Name        locale.Text
	// Type is the GTFS route_type.
	Type  int
	Mode  routing.Mode
	Color string
}

// NewFeed compiles source under the feed id.
func NewFeed(id string, source *gtfs.Feed) *Feed {
	feed := &Feed{ID: id}
	feed.CalendarStart, feed.CalendarEnd = source.GetCalendarRange()
	feed.tables.Services = source.Services
	compiler := feedCompiler{tables: &feed.tables, feedID: id, source: source}
	compiler.addRoutes()
	compiler.addChildStops()
	compiler.addTrips()
	compiler.addTransferRules()
	return feed
}

// CoversDate reports whether date is within the feed's calendar.
func (f *Feed) CoversDate(date clock.Date) bool {
	return !date.Before(f.CalendarStart) && !date.After(f.CalendarEnd)
}

// feedCompiler holds the state of one NewFeed call.
type feedCompiler struct {
	*tables
	feedID string
	source *gtfs.Feed
	// childStopsBySource maps a gtfs.StopIndex to that child stop, or to a station's child stops.
	childStopsBySource [][]ChildStopIndex
	// firstTripBySource maps a gtfs.TripIndex to its first trip.
	firstTripBySource []TripIndex
	variantByKey      map[string]VariantIndex
	keyBuffer         []byte
}

func (c *feedCompiler) addRoutes() {
	for index, route := range c.source.Routes {
		c.Routes = append(c.Routes, Route{
			ID:          FormatID(c.feedID, route.ID),
			AgencyID:    FormatID(c.feedID, c.source.Agencies[route.Agency].ID),
			SourceIndex: gtfs.RouteIndex(index),
			Name:        cmp.Or(route.ShortName, route.LongName),
			Type:        route.Type,
			Mode:        route.Mode,
			Color:       route.Color,
		})
	}
}
