package timetable

import (
	"slices"

	"kinme.app/server/internal/transit/gtfs"
)

// tables holds the data that belongs to a single feed, or that of several feeds concatenated.
type tables struct {
	ChildStops    []ChildStop
	Routes        []Route
	Services      []gtfs.Service
	Variants      []Variant
	Trips         []Trip
	Continuations []Continuation
	transferRules []transferRule
	// LatestTime is the latest scheduled time of any trip.
	LatestTime Seconds
}

// appendFeed copies source to the end of t and shifts its indexes. Times and shapes are shared.
func (t *tables) appendFeed(feed FeedIndex, source *tables) {
	childStopOffset, routeOffset := ChildStopIndex(len(t.ChildStops)), RouteIndex(len(t.Routes))
	serviceOffset, variantOffset := ServiceIndex(len(t.Services)), VariantIndex(len(t.Variants))
	tripOffset := TripIndex(len(t.Trips))

	t.LatestTime = max(t.LatestTime, source.LatestTime)
	t.Services = append(t.Services, source.Services...)
	t.ChildStops = slices.Grow(t.ChildStops, len(source.ChildStops))
	for _, childStop := range source.ChildStops {
		childStop.Feed = feed
		t.ChildStops = append(t.ChildStops, childStop)
	}
	for _, route := range source.Routes {
		route.Feed = feed
		t.Routes = append(t.Routes, route)
	}
	for _, variant := range source.Variants {
		variant.Route += routeOffset
		variant.Stops = slices.Clone(variant.Stops)
		for position := range variant.Stops {
			variant.Stops[position].ChildStop += childStopOffset
		}
		t.Variants = append(t.Variants, variant)
	}
	t.Trips = slices.Grow(t.Trips, len(source.Trips))
	for _, trip := range source.Trips {
		trip.Variant += variantOffset
		trip.Service += serviceOffset
		t.Trips = append(t.Trips, trip)
	}
	for _, link := range source.Continuations {
		t.Continuations = append(t.Continuations, Continuation{From: link.From + tripOffset, To: link.To + tripOffset})
	}
	for _, rule := range source.transferRules {
		rule.from.childStop += childStopOffset
		rule.to.childStop += childStopOffset
		t.transferRules = append(t.transferRules, rule)
	}
}
