package realtime

import (
	"maps"
	"slices"
	"time"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// ListAlerts returns the alerts that are active at now or later, in order of id.
func (s *Snapshot) ListAlerts(now time.Time) []routing.Alert {
	isCurrentOrFuture := func(period routing.AlertPeriod) bool { return !hasEnded(period, now) }
	var alerts []routing.Alert
	for _, id := range slices.Sorted(maps.Keys(s.alerts.alertsByID)) {
		alert := s.alerts.alertsByID[id]
		if len(alert.ActivePeriods) == 0 || slices.ContainsFunc(alert.ActivePeriods, isCurrentOrFuture) {
			alerts = append(alerts, alert)
		}
	}
	return alerts
}

// FindRideAlertIDs returns the sorted, distinct ids of the alerts that concern a ride between two
// positions of run. An alert on a stop concerns the ride only where it boards or alights.
func (s *Snapshot) FindRideAlertIDs(run timetable.Run, fromPosition, toPosition int) []string {
	if len(s.alerts.alertsByID) == 0 {
		return nil
	}
	times, stops := s.schedule.Trips[run.Trip].Times, s.schedule.GetVariant(run.Trip).Stops
	departure := times[fromPosition].Departure
	expectedArrival := s.Overlay.GetUpdate(run).GetStop(toPosition).ApplyTo(times[toPosition]).Arrival
	start, end := departure.On(run.ServiceDate), max(departure, expectedArrival).On(run.ServiceDate)
	stopIDs := s.listStopIDs(stops[fromPosition].ChildStop, stops[toPosition].ChildStop)

	var alertIDs []string
	addMatches := func(selectors []alertSelector) {
		for _, selector := range selectors {
			matchesStop := selector.stopID == "" || slices.Contains(stopIDs, selector.stopID)
			if matchesStop && selector.matchesRun(s.schedule, run) && selector.isActiveDuring(start, end) {
				alertIDs = append(alertIDs, selector.alertID)
			}
		}
	}
	addMatches(s.alerts.networkSelectors)
	addMatches(s.alerts.selectorsByRouteID[s.schedule.GetRoute(run.Trip).ID])
	addMatches(s.alerts.selectorsByTrip[run.Trip])
	for _, stopID := range stopIDs {
		addMatches(s.alerts.selectorsByStopID[stopID])
	}
	slices.Sort(alertIDs)
	return slices.Compact(alertIDs)
}

// FindDepartureAlertIDs is FindRideAlertIDs for leaving the stop at position, to any destination.
func (s *Snapshot) FindDepartureAlertIDs(run timetable.Run, position int) []string {
	return s.FindRideAlertIDs(run, position, position)
}

// FindStopAlertIDs returns the sorted, distinct ids of the alerts at instant on the stop itself,
// without those that concern only one route or trip there.
func (s *Snapshot) FindStopAlertIDs(stop timetable.StopIndex, instant time.Time) []string {
	if len(s.alerts.selectorsByStopID) == 0 {
		return nil
	}
	var alertIDs []string
	for _, stopID := range s.listStopIDs(s.schedule.Stops[stop].ChildStops...) {
		for _, selector := range s.alerts.selectorsByStopID[stopID] {
			if selector.routeID == "" && selector.routeType == nil && selector.isActiveDuring(instant, instant) {
				alertIDs = append(alertIDs, selector.alertID)
			}
		}
	}
	slices.Sort(alertIDs)
	return slices.Compact(alertIDs)
}

// listStopIDs returns the ids of childStops and of their parent stations.
func (s *Snapshot) listStopIDs(childStops ...timetable.ChildStopIndex) []string {
	ids := make([]string, 0, 2*len(childStops))
	for _, index := range childStops {
		childStop := &s.schedule.ChildStops[index]
		ids = append(ids, childStop.ID)
		if childStop.Parent != nil {
			ids = append(ids, childStop.Parent.ID)
		}
	}
	return ids
}
