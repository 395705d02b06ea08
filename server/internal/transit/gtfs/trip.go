package gtfs

// Trip is a row of trips.txt with its stop times.
type Trip struct {
	ID      string
	Route   RouteIndex
	Service ServiceIndex
	// Headsign and Shape may be None.
	Headsign HeadsignIndex
	Shape    ShapeIndex
	// Direction is direction_id: 0, 1 or None.
	Direction int8
	// StopTimes has at least two elements, in order of Sequence. Their times never decrease.
	StopTimes []StopTime
	// Frequencies, if not empty, makes StopTimes a template. It is in order of Start.
	Frequencies []Frequency
}

// StopRule is pickup_type or drop_off_type.
type StopRule uint8

// The stop rules.
const (
	StopRuleRegular StopRule = iota
	StopRuleUnavailable
	StopRulePhoneAgency
	StopRuleTellDriver
)

// StopTime is a row of stop_times.txt.
type StopTime struct {
	// Arrival and Departure are seconds after 00:00 on the service date, and may pass 24:00.
	Arrival, Departure int32
	Stop               StopIndex
	Sequence           uint32
	// Row is the line number in stop_times.txt.
	Row int32
	// Headsign is stop_headsign, or None where the trip's headsign applies.
	Headsign HeadsignIndex
	// ShapeDistance is shape_dist_traveled, or None.
	ShapeDistance   float32
	Pickup, DropOff StopRule
	// Approximate marks times that were interpolated or have timepoint 0.
	Approximate bool
}

// Frequency is a row of frequencies.txt: a run leaves the first stop every HeadwaySec, from Start
// until before End.
type Frequency struct {
	Start, End int32
	HeadwaySec int32
	ExactTimes bool
}
