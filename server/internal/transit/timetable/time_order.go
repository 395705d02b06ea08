package timetable

import "slices"

// enforceTimeOrder raises delays so that no expected time precedes the one before it, or earliestTime.
func enforceTimeOrder(scheduled []StopTime, stops []StopUpdate, earliestTime Seconds) {
	for position := range stops {
		stop, stopTime := &stops[position], scheduled[position]
		if stop.State == StopSkipped {
			// A skipped stop's scheduled time must not hold back a run that is early.
			stop.ArrivalDelay, stop.DepartureDelay = 0, 0
			continue
		}
		stop.ArrivalDelay = max(stop.ArrivalDelay, earliestTime-stopTime.Arrival)
		stop.DepartureDelay = max(stop.DepartureDelay, stopTime.Arrival+stop.ArrivalDelay-stopTime.Departure)
		earliestTime = stopTime.Departure + stop.DepartureDelay
	}
}

// delayContinuations delays each run that would leave before its own vehicle has arrived. Otherwise
// a late through train would look like a missed connection.
func (t *Timetable) delayContinuations(updates map[Run]RunUpdate) {
	linksByTrip := map[TripIndex][]Continuation{}
	for _, link := range t.Continuations {
		linksByTrip[link.From] = append(linksByTrip[link.From], link)
	}
	var pending []Run
	for run := range updates {
		if len(linksByTrip[run.Trip]) > 0 {
			pending = append(pending, run)
		}
	}
	// No chain of distinct links is longer than this, so the limit ends only a cycle.
	for range t.Continuations {
		var delayed []Run
		for _, run := range pending {
			for _, link := range linksByTrip[run.Trip] {
				next := Run{Trip: link.To, ServiceDate: run.ServiceDate.AddDays(t.GetDayOffset(link))}
				if t.delayContinuation(updates, run, next) {
					delayed = append(delayed, next)
				}
			}
		}
		pending = delayed
	}
}

// delayContinuation reports whether it had to delay next.
func (t *Timetable) delayContinuation(updates map[Run]RunUpdate, run, next Run) bool {
	times, nextTimes := t.Trips[run.Trip].Times, t.Trips[next.Trip].Times
	update, nextUpdate, lastPosition := updates[run], updates[next], len(times)-1
	arrivalTime := update.GetStop(lastPosition).ApplyTo(times[lastPosition]).Arrival -
		Seconds(next.ServiceDate.DaysSince(run.ServiceDate))*Day
	if !update.ServesStop(lastPosition) || !t.IsScheduled(next) || !nextUpdate.ServesStop(0) ||
		nextUpdate.GetStop(0).ApplyTo(nextTimes[0]).Departure >= arrivalTime {
		return false
	}
	if len(nextUpdate.Stops) == 0 {
		delay := arrivalTime - nextTimes[0].Departure
		delayed := StopUpdate{State: StopLive, ArrivalDelay: delay, DepartureDelay: delay}
		nextUpdate.Stops = slices.Repeat([]StopUpdate{delayed}, len(nextTimes))
		updates[next] = nextUpdate
	}
	enforceTimeOrder(nextTimes, nextUpdate.Stops, arrivalTime)
	return true
}
