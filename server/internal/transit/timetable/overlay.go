package timetable

import (
	"iter"
	"maps"
)

// StopState says what real-time data knows about one stop of a run.
type StopState uint8

// The stop states.
const (
	// StopNoData is a stop without a live value, where the scheduled time is shown.
	StopNoData StopState = iota
	// StopLive is a stop with known delays, which may be 0.
	StopLive
	// StopSkipped is a stop that the run does not serve.
	StopSkipped
)

// StopUpdate is the real-time data of one stop of a run.
type StopUpdate struct {
	State                        StopState
	ArrivalDelay, DepartureDelay Seconds
}

// RunUpdate is the real-time data of one run. The zero value is a run without any.
type RunUpdate struct {
	Cancelled bool
	// Hidden marks a cancelled run that is not to be listed among departures.
	Hidden bool
	// Stops is empty, or has one element for each of the trip's stops.
	Stops []StopUpdate
}

// GetStop returns the update of the stop at position.
func (u RunUpdate) GetStop(position int) StopUpdate {
	if len(u.Stops) == 0 {
		return StopUpdate{}
	}
	return u.Stops[position]
}

// ServesStop reports whether the run is not cancelled and does not skip the stop at position.
func (u RunUpdate) ServesStop(position int) bool {
	return !u.Cancelled && u.GetStop(position).State != StopSkipped
}

// ApplyTo returns the expected times for the scheduled ones.
func (u StopUpdate) ApplyTo(scheduled StopTime) StopTime {
	return StopTime{Arrival: scheduled.Arrival + u.ArrivalDelay, Departure: scheduled.Departure + u.DepartureDelay}
}

// Overlay is an immutable set of real-time changes to one Timetable. A nil *Overlay is empty.
type Overlay struct {
	updates            map[Run]RunUpdate
	minDelay, maxDelay Seconds
}

// NewOverlay takes ownership of updates, whose delays must be 0 unless the state is StopLive. It
// raises delays, also at stops without data, so that no vehicle's expected times decrease.
func NewOverlay(schedule *Timetable, updates map[Run]RunUpdate) *Overlay {
	for run, update := range updates {
		enforceTimeOrder(schedule.Trips[run.Trip].Times, update.Stops, -Day)
	}
	schedule.delayContinuations(updates)
	overlay := &Overlay{updates: updates}
	for _, update := range updates {
		for _, stop := range update.Stops {
			overlay.minDelay = min(overlay.minDelay, stop.DepartureDelay)
			overlay.maxDelay = max(overlay.maxDelay, stop.DepartureDelay)
		}
	}
	return overlay
}

// getDelayRange returns the least and the greatest departure delay, counting unchanged runs as 0.
func (o *Overlay) getDelayRange() (minDelay, maxDelay Seconds) {
	if o == nil {
		return 0, 0
	}
	return o.minDelay, o.maxDelay
}

// GetUpdate returns the real-time data of run, or the zero RunUpdate.
func (o *Overlay) GetUpdate(run Run) RunUpdate {
	if o == nil {
		return RunUpdate{}
	}
	return o.updates[run]
}

// All iterates over the runs with real-time data, in no particular order.
func (o *Overlay) All() iter.Seq2[Run, RunUpdate] {
	if o == nil {
		o = &Overlay{}
	}
	return maps.All(o.updates)
}
