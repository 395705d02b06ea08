package realtime

import (
	"cmp"
	"slices"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// alertIndex files each selector under its most specific field.
type alertIndex struct {
	alertsByID         map[string]routing.Alert
	selectorsByTrip    map[timetable.TripIndex][]alertSelector
	selectorsByStopID  map[string][]alertSelector
	selectorsByRouteID map[string][]alertSelector
	// networkSelectors name only an agency or a route type.
	networkSelectors []alertSelector
}

func newAlertIndex() alertIndex {
	return alertIndex{
		alertsByID:         map[string]routing.Alert{},
		selectorsByTrip:    map[timetable.TripIndex][]alertSelector{},
		selectorsByStopID:  map[string][]alertSelector{},
		selectorsByRouteID: map[string][]alertSelector{},
	}
}

func (b *snapshotBuilder) addAlert(state sourceState, source *gtfsrt.Alert) {
	alert := convertAlert(source)
	index := &b.alerts
	index.mergeAlert(alert)
	for _, entity := range source.GetInformedEntity() {
		selector := newAlertSelector(state.feedID, alert, entity)
		switch {
		case entity.GetTrip().GetTripId() != "" || entity.GetTrip().GetStartTime() != "":
			b.addTripSelectors(selector, entity.GetTrip(), state.message.timestamp)
		case selector.stopID != "":
			index.selectorsByStopID[selector.stopID] = append(index.selectorsByStopID[selector.stopID], selector)
		case selector.routeID != "":
			index.selectorsByRouteID[selector.routeID] = append(index.selectorsByRouteID[selector.routeID], selector)
		case selector.agencyID != "" || selector.routeType != nil:
			index.networkSelectors = append(index.networkSelectors, selector)
		}
	}
}

// addTripSelectors selects every run in the alert's periods if descriptor has no start_date. With
// neither, it selects the current run.
func (b *snapshotBuilder) addTripSelectors(
	selector alertSelector, descriptor *gtfsrt.TripDescriptor, headerTimestamp time.Time,
) {
	startDate := parseStartDate(descriptor)
	for _, trip := range b.findTrips(selector.feedID, descriptor) {
		selector.serviceDate = startDate
		if startDate.IsZero() && len(selector.periods) == 0 {
			selector.serviceDate = inferServiceDate(b.schedule, trip, headerTimestamp)
		}
		b.alerts.selectorsByTrip[trip] = append(b.alerts.selectorsByTrip[trip], selector)
	}
}

// mergeAlert unites the periods of alerts with identical texts. Each selector keeps its own.
func (i *alertIndex) mergeAlert(alert routing.Alert) {
	if existing, exists := i.alertsByID[alert.ID]; exists {
		alert.URL = cmp.Or(existing.URL, alert.URL)
		alert.ActivePeriods = mergePeriods(existing.ActivePeriods, alert.ActivePeriods)
	}
	i.alertsByID[alert.ID] = alert
}

func mergePeriods(first, second []routing.AlertPeriod) []routing.AlertPeriod {
	if len(first) == 0 || len(second) == 0 {
		// One of the alerts is always active.
		return nil
	}
	periods := slices.Concat(first, second)
	slices.SortFunc(periods, func(left, right routing.AlertPeriod) int {
		return cmp.Or(left.Start.Compare(right.Start), left.End.Compare(right.End))
	})
	return slices.Compact(periods)
}
