package fare

import (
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

func (t *Table) listMatchingFares(route gtfs.RouteIndex, stops []gtfs.StopIndex) []gtfs.FareIndex {
	var fares []gtfs.FareIndex
	for _, rules := range [][]rule{t.rulesByRoute[route], t.rulesByRoute[gtfs.None]} {
		for _, origin := range []gtfs.ZoneIndex{t.stopZones[stops[0]], gtfs.None} {
			for _, destination := range []gtfs.ZoneIndex{t.stopZones[stops[len(stops)-1]], gtfs.None} {
				fares = t.appendMatchingFares(fares, findRules(rules, origin, destination), stops)
			}
		}
	}
	return fares
}

func findRules(rules []rule, origin, destination gtfs.ZoneIndex) []rule {
	key := rule{origin: origin, destination: destination}
	start, _ := slices.BinarySearchFunc(rules, key, compareEndZones)
	end := start
	for end < len(rules) && compareEndZones(rules[end], key) == 0 {
		end++
	}
	return rules[start:end]
}

// appendMatchingFares applies contains_id: a fare's zones must be exactly those of the ride's stops.
func (t *Table) appendMatchingFares(fares []gtfs.FareIndex, rules []rule, stops []gtfs.StopIndex) []gtfs.FareIndex {
	var containedZones []gtfs.ZoneIndex
	for index, current := range rules {
		if current.contains != gtfs.None {
			containedZones = append(containedZones, current.contains)
		}
		if index+1 < len(rules) && rules[index+1].fare == current.fare {
			continue
		}
		if len(containedZones) == 0 || slices.Equal(containedZones, t.listZones(stops)) {
			fares = append(fares, current.fare)
		}
		containedZones = nil
	}
	return fares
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
