package routing

import (
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
)

// Mode is a means of transport.
type Mode string

// The modes. Only ModeBus and ModeTrain have a fare.
const (
	ModeWalk    Mode = "walk"
	ModeBus     Mode = "bus"
	ModeTrain   Mode = "train"
	ModeShuttle Mode = "shuttle"
)

// Stop is what a visitor sees as one stop: the child stops of one parent station, or those with
// one name within 200 m.
type Stop struct {
	// ID is "<feed id>:<GTFS id>".
	ID       string
	Name     locale.Text
	Position geo.Point
	Modes    []Mode
}

// PlaceKind tells stops from points of interest.
type PlaceKind string

// The place kinds.
const (
	PlaceKindStation PlaceKind = "station"
	PlaceKindBusStop PlaceKind = "bus_stop"
	PlaceKindPOI     PlaceKind = "poi"
)

// Place is a searchable stop or point of interest.
type Place struct {
	// ID is a Stop.ID or a point of interest's UUID.
	ID   string
	Kind PlaceKind
	Name locale.Text
	// Reading is the name in kana, if known.
	Reading  string
	Position geo.Point
	// POICategory and POIKind are set for PlaceKindPOI.
	POICategory string
	POIKind     string
}

// PlaceQuery is a place search.
type PlaceQuery struct {
	Text string
	// Position, if set, ranks nearer places first.
	Position *geo.Point
}
