package fare

import (
	"cmp"
	"slices"

	"kinme.app/server/internal/transit/gtfs"
)

// FindFare returns the cheapest fare that matches a ride on route. stops runs from the boarding stop
// to the alighting stop, both included. The result is nil if no fare matches, or if one that
// matches has no price in yen.
func (t *Table) FindFare(route gtfs.RouteIndex, stops []gtfs.StopIndex) (priceJPY *int) {
	var prices []int
	for _, fareIndex := range t.listMatchingFares(route, stops) {
		if fare := t.fares[fareIndex]; isSoldBy(fare, t.routeAgencies[route]) {
			prices = append(prices, fare.PriceJPY)
		}
	}
	if len(prices) == 0 || slices.Contains(prices, gtfs.None) {
		return nil
	}
	return new(slices.Min(prices))
}

// listMatchingFares applies contains_id: the zones of the rules that differ in nothing else must be
// exactly those of the ride's stops.
func (t *Table) listMatchingFares(route gtfs.RouteIndex, stops []gtfs.StopIndex) []gtfs.FareIndex {
	rules := t.findRules(route, t.stopZones[stops[0]], t.stopZones[stops[len(stops)-1]])
	var fares []gtfs.FareIndex
	var containedZones []gtfs.ZoneIndex
	for index, rule := range rules {
		if rule.Contains != gtfs.None {
			containedZones = append(containedZones, rule.Contains)
		}
		if index+1 < len(rules) && compareIgnoringContains(rule, rules[index+1]) == 0 {
			continue
		}
		if len(containedZones) == 0 || slices.Equal(containedZones, t.listZones(stops)) {
			fares = append(fares, rule.Fare)
		}
		containedZones = nil
	}
	return fares
}

// findRules returns the distinct rules that match a ride's route and end zones, sorted.
func (t *Table) findRules(route gtfs.RouteIndex, origin, destination gtfs.ZoneIndex) []gtfs.FareRule {
	var matches []gtfs.FareRule
	for _, ruleOrigin := range []gtfs.ZoneIndex{origin, gtfs.None} {
		for _, rule := range t.rulesByOrigin[getOriginIndex(ruleOrigin)] {
			if (rule.Destination == destination || rule.Destination == gtfs.None) &&
				(rule.Route == route || rule.Route == gtfs.None) {
				matches = append(matches, rule)
			}
		}
	}
	slices.SortFunc(matches, func(first, second gtfs.FareRule) int {
		return cmp.Or(compareIgnoringContains(first, second), cmp.Compare(first.Contains, second.Contains))
	})
	return slices.Compact(matches)
}

func compareIgnoringContains(first, second gtfs.FareRule) int {
	return cmp.Or(
		cmp.Compare(first.Fare, second.Fare),
		cmp.Compare(first.Route, second.Route),
		cmp.Compare(first.Origin, second.Origin),
		cmp.Compare(first.Destination, second.Destination),
	)
}

// listZones returns the distinct zones of stops, sorted.
func (t *Table) listZones(stops []gtfs.StopIndex) []gtfs.ZoneIndex {
	var zones []gtfs.ZoneIndex
	for _, stop := range stops {
		if zone := t.stopZones[stop]; zone != gtfs.None {
			zones = append(zones, zone)
		}
	}
	slices.Sort(zones)
	return slices.Compact(zones)
}
