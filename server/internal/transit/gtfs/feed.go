// Package gtfs reads GTFS and GTFS-JP feeds.
package gtfs

import (
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

// None is the value of an optional index, time or distance that the feed leaves blank.
const None = -1

// Each index type refers to the Feed slice of the same name.
type (
	// AgencyIndex refers to Feed.Agencies.
	AgencyIndex int32
	// StopIndex refers to Feed.Stops.
	StopIndex int32
	// RouteIndex refers to Feed.Routes.
	RouteIndex int32
	// ServiceIndex refers to Feed.Services.
	ServiceIndex int32
	// TripIndex refers to Feed.Trips.
	TripIndex int32
	// ShapeIndex refers to Feed.Shapes.
	ShapeIndex int32
	// HeadsignIndex refers to Feed.Headsigns.
	HeadsignIndex int32
	// FareIndex refers to Feed.Fares.
	FareIndex int32
	// ZoneIndex numbers the distinct zone_id values of stops.txt.
	ZoneIndex int32
)

// Feed is a validated feed: every index is in range or, where its field says so, None. Each
// locale.Text has both languages filled, with the feed's own text where a translation is missing.
type Feed struct {
	// Publisher is feed_publisher_name, or zero.
	Publisher locale.Text
	// Attributions holds the distinct organization_name values of attributions.txt.
	Attributions []locale.Text
	Agencies     []Agency
	Stops        []Stop
	Routes       []Route
	Services     []Service
	Trips        []Trip
	Headsigns    []locale.Text
	Shapes       []Shape
	Transfers    []Transfer
	Fares        []Fare
	FareRules    []FareRule
	// ZoneCount is greater than every ZoneIndex.
	ZoneCount int
	// Problems holds the first MaxProblemsPerFile problems of each file; ProblemCount counts all.
	Problems     []Problem
	ProblemCount int
}

// CountStopTimes returns the number of rows of stop_times.txt that loaded.
func (f *Feed) CountStopTimes() int {
	count := 0
	for _, trip := range f.Trips {
		count += len(trip.StopTimes)
	}
	return count
}

// Agency is a row of agency.txt.
type Agency struct {
	ID   string
	Name locale.Text
}

// Stop is a stop, platform or station. Entrances, generic nodes and boarding areas are left out.
type Stop struct {
	ID   string
	Name locale.Text
	// Reading is the name in kana, or empty.
	Reading  string
	Position geo.Point
	// IsStation marks location_type 1, which no stop time refers to.
	IsStation bool
	// Parent is a station, or None.
	Parent   StopIndex
	Platform string
	// Zone may be None.
	Zone ZoneIndex
}

// Route is a row of routes.txt. At least one of its names is set.
type Route struct {
	ID        string
	Agency    AgencyIndex
	ShortName locale.Text
	LongName  locale.Text
	// Type is route_type, which Mode maps to routing.ModeBus or routing.ModeTrain.
	Type int
	Mode routing.Mode
	// Color is "#RRGGBB", or empty.
	Color string
}

// Shape is the path of a vehicle, with at least two points.
type Shape struct {
	ID     string
	Points []geo.Point
}

// TransferType is transfer_type.
type TransferType uint8

// The transfer types.
const (
	TransferRecommended TransferType = iota
	TransferTimed
	TransferMinimumTime
	TransferForbidden
	TransferInSeat
	TransferNotInSeat
)

// Transfer is a row of transfers.txt. In-seat types have both trips, and the other types both
// stops; any other index may be None. A stop may be a station, which stands for its child stops.
type Transfer struct {
	FromStop, ToStop   StopIndex
	FromRoute, ToRoute RouteIndex
	FromTrip, ToTrip   TripIndex
	Type               TransferType
	// MinTransferSec may be None.
	MinTransferSec int32
}

// Fare is a row of fare_attributes.txt.
type Fare struct {
	ID string
	// PriceJPY is None if the price is invalid or in another currency.
	PriceJPY int
	// Agency is None for a fare of every agency.
	Agency AgencyIndex
	// HasRules is true if fare_rules.txt names the fare, even if only in rows that were left out.
	HasRules bool
}

// FareRule is a row of fare_rules.txt. None matches any route or zone.
type FareRule struct {
	Fare                          FareIndex
	Route                         RouteIndex
	Origin, Destination, Contains ZoneIndex
}
