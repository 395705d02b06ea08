package routing

import "time"

// DepartureList is the next departures from a stop, in order of expected time.
type DepartureList struct {
	Stop       Stop
	Departures []Departure
	// LastDepartureTime is the stop's last departure on the first departure's service date.
	LastDepartureTime *time.Time
	// AlertIDs names the alerts on the stop itself.
	AlertIDs []string
}

// Departure is one trip leaving one child stop.
type Departure struct {
	StopID    string
	Mode      Mode
	Trip      Trip
	Platform  string
	Scheduled time.Time
	// Realtime is nil without live data.
	Realtime    *time.Time
	Approximate bool
	Cancelled   bool
	// LastOfDay marks the line's last departure in this direction on its service date.
	LastOfDay    bool
	BoardingNote StopNote
	AlertIDs     []string
}
