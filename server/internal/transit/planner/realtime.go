package planner

import (
	"cmp"
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

// WithOverlay returns a planner that searches the expected times of overlay. p must come from New.
// Each changed run becomes a pattern of its own, so a delay may make it overtake or be overtaken.
func (p *Planner) WithOverlay(overlay *timetable.Overlay) *Planner {
	live := *p
	live.forward, live.backward, live.calendars = p.forward.clone(), p.backward.clone(), slices.Clip(p.calendars)
	for _, changedRun := range listChangedRuns(overlay) {
		live.removeScheduledRun(changedRun)
		if update := overlay.GetUpdate(changedRun); !update.Cancelled {
			live.addUpdatedRun(changedRun, update)
		}
	}
	return &live
}

// listChangedRuns sorts the runs, so that ties between itineraries always break the same way.
func listChangedRuns(overlay *timetable.Overlay) []timetable.Run {
	isChanged := func(stop timetable.StopUpdate) bool {
		return stop.State == timetable.StopSkipped || stop.ArrivalDelay != 0 || stop.DepartureDelay != 0
	}
	var runs []timetable.Run
	for updatedRun, update := range overlay.All() {
		if update.Cancelled || slices.ContainsFunc(update.Stops, isChanged) {
			runs = append(runs, updatedRun)
		}
	}
	slices.SortFunc(runs, func(left, right timetable.Run) int {
		return cmp.Or(cmp.Compare(left.Trip, right.Trip), left.ServiceDate.DaysSince(right.ServiceDate))
	})
	return runs
}

func (p *Planner) addCalendar(serviceCalendar calendar) calendarIndex {
	p.calendars = append(p.calendars, serviceCalendar)
	return calendarIndex(len(p.calendars) - 1)
}

func (p *Planner) removeScheduledRun(removed timetable.Run) {
	for _, oriented := range []*network{p.forward, p.backward} {
		scheduled := &oriented.patterns[p.timetable.Trips[removed.Trip].Pattern]
		index := slices.IndexFunc(scheduled.rows, func(candidate row) bool { return candidate.trip == removed.Trip })
		reduced := p.calendars[scheduled.rows[index].calendar]
		reduced.excludedDates = append(slices.Clip(reduced.excludedDates), removed.ServiceDate)
		scheduled.rows = slices.Clone(scheduled.rows)
		scheduled.rows[index].calendar = p.addCalendar(reduced)
	}
}

func (p *Planner) addUpdatedRun(added timetable.Run, update timetable.RunUpdate) {
	trip := &p.timetable.Trips[added.Trip]
	expected := patternTrip{
		trip:     added.Trip,
		calendar: p.addCalendar(calendar{service: trip.Service, onlyDate: added.ServiceDate}),
		times:    listExpectedTimes(trip.Times, update),
	}
	stops := slices.Clone(p.timetable.Patterns[trip.Pattern].Stops)
	for position := range stops {
		if !update.ServesStop(position) {
			stops[position].CanBoard, stops[position].CanAlight = false, false
		}
	}
	updated := newPattern(p.timetable.GetRoute(added.Trip).Mode, stops, []patternTrip{expected})
	for _, oriented := range []*network{p.forward, p.backward} {
		servesFirstStop, servesLastStop := orientPair(oriented.direction,
			update.ServesStop(0), update.ServesStop(len(stops)-1))
		oriented.addPattern(updated.orient(oriented.direction), servesFirstStop, servesLastStop)
	}
}

// listExpectedTimes gives a skipped stop the time of its neighbour, so that the times never decrease.
func listExpectedTimes(scheduled []timetable.StopTime, update timetable.RunUpdate) []timetable.StopTime {
	isServed := func(stop timetable.StopUpdate) bool { return stop.State != timetable.StopSkipped }
	firstServed := max(slices.IndexFunc(update.Stops, isServed), 0)
	previousTime := update.GetStop(firstServed).ApplyTo(scheduled[firstServed]).Arrival

	times := make([]timetable.StopTime, len(scheduled))
	for position := range times {
		times[position] = timetable.StopTime{Arrival: previousTime, Departure: previousTime}
		if update.ServesStop(position) {
			times[position] = update.GetStop(position).ApplyTo(scheduled[position])
		}
		previousTime = times[position].Departure
	}
	return times
}
