package routing

import (
	"time"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
)

// EmptyReason names the cause of a search without itineraries.
type EmptyReason string

// The causes of an empty result.
const (
	EmptyReasonSamePlace             EmptyReason = "same_place"
	EmptyReasonOriginOutOfRange      EmptyReason = "origin_out_of_range"
	EmptyReasonDestinationOutOfRange EmptyReason = "destination_out_of_range"
	EmptyReasonOutsideCalendar       EmptyReason = "outside_calendar"
	EmptyReasonNotCoveredByPass      EmptyReason = "not_covered_by_pass"
	EmptyReasonNoConnection          EmptyReason = "no_connection"
)

// ItineraryResult is the answer to an ItineraryQuery.
type ItineraryResult struct {
	Itineraries []Itinerary
	// EmptyReason is set when Itineraries is empty.
	EmptyReason EmptyReason
	// LastReturn is the latest itinerary without a shuttle that returns to the origin on the first
	// itinerary's service date.
	LastReturn *Itinerary
}

// Itinerary is a journey from origin to destination.
type Itinerary struct {
	ID string
	// Depart and Arrive include real-time delays.
	Depart        time.Time
	Arrive        time.Time
	TransferCount int
	// FareJPY is nil when any paid leg's fare is unknown.
	FareJPY *int
	Legs    []Leg
}

// StopNote says what a passenger must do to board or alight. The zero value means nothing.
type StopNote string

// The notes for GTFS pickup_type and drop_off_type 2 and 3.
const (
	StopNotePhoneAgency StopNote = "phone_agency"
	StopNoteTellDriver  StopNote = "tell_driver"
)

// Leg is one walk or one ride.
type Leg struct {
	Mode Mode
	From LegEndpoint
	To   LegEndpoint
	// Approximate means that the times are estimated or interpolated.
	Approximate bool
	Path        []geo.Point
	// DistanceMeters is set on walk and shuttle legs.
	DistanceMeters int

	// The remaining fields are set on bus and train legs. ID is URL-safe and holds no comma.
	ID                string
	Trip              Trip
	StaysOnBoard      bool
	IntermediateStops []IntermediateStop
	FareJPY           *int
	AlertIDs          []string
}

// LegEndpoint is where and when a leg starts or ends.
type LegEndpoint struct {
	// StopID is the child stop's id, or empty away from a stop.
	StopID string
	// Name is zero at an origin or destination given as coordinates.
	Name     locale.Text
	Position geo.Point
	Platform string
	// Time is the scheduled time on a bus or train leg, and the expected time on any other.
	Time time.Time
	// DelaySec is nil without live data, which differs from a delay of 0.
	DelaySec *int
	Note     StopNote
}

// Trip describes a vehicle's run as seen from one stop.
type Trip struct {
	// ID is "<feed id>:<GTFS id>".
	ID   string
	Line locale.Text
	// LineColor is "#RRGGBB", or empty.
	LineColor string
	Headsign  locale.Text
}

// IntermediateStop is a stop that a leg serves between its endpoints.
type IntermediateStop struct {
	StopID      string
	Name        locale.Text
	Arrive      time.Time
	DelaySec    *int
	Approximate bool
}

// LegState says whether a leg still runs.
type LegState string

// The leg states. A leg whose boarding or alighting stop is skipped is cancelled.
const (
	LegStateRunning   LegState = "running"
	LegStateCancelled LegState = "cancelled"
	LegStateUnknown   LegState = "unknown"
)

// LegStatus holds the current real-time values of a leg.
type LegStatus struct {
	State             LegState
	DepartureDelaySec *int
	ArrivalDelaySec   *int
	AlertIDs          []string
}
