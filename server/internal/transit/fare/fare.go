// Package fare finds the single fare of one ride in a feed's fare_attributes.txt and fare_rules.txt.
package fare

import (
	"cmp"
	"slices"

	"kinme.app/server/internal/transit/gtfs"
)

// Table holds one feed's fares. It is immutable, and does not keep the gtfs.Feed alive.
type Table struct {
	fares []gtfs.Fare
	// rulesByRoute has the key gtfs.None for rules of any route. Each slice is sorted by compareRules.
	rulesByRoute  map[gtfs.RouteIndex][]rule
	routeAgencies []gtfs.AgencyIndex
	stopZones     []gtfs.ZoneIndex
}

type rule struct {
	origin, destination gtfs.ZoneIndex
	fare                gtfs.FareIndex
	contains            gtfs.ZoneIndex
}

func compareEndZones(a, b rule) int {
	if a.origin != b.origin {
		return int(a.origin - b.origin)
	}
	return int(a.destination - b.destination)
}

func compareRules(a, b rule) int {
	if order := compareEndZones(a, b); order != 0 {
		return order
	}
	return cmp.Or(cmp.Compare(a.fare, b.fare), cmp.Compare(a.contains, b.contains))
}

// NewTable indexes the fares of feed.
func NewTable(feed *gtfs.Feed) *Table {
	table := &Table{fares: feed.Fares, rulesByRoute: map[gtfs.RouteIndex][]rule{}}
	for _, route := range feed.Routes {
		table.routeAgencies = append(table.routeAgencies, route.Agency)
	}
	for _, stop := range feed.Stops {
		table.stopZones = append(table.stopZones, stop.Zone)
	}
	for _, source := range feed.FareRules {
		table.addRule(source.Route, rule{source.Origin, source.Destination, source.Fare, source.Contains})
	}
	for index, route := range feed.Routes {
		if fare := findFlatFare(feed.Fares, route.Agency); fare != gtfs.None {
			table.addRule(gtfs.RouteIndex(index), rule{gtfs.None, gtfs.None, fare, gtfs.None})
		}
	}
	for route, rules := range table.rulesByRoute {
		slices.SortFunc(rules, compareRules)
		table.rulesByRoute[route] = slices.Compact(rules)
	}
	return table
}

func (t *Table) addRule(route gtfs.RouteIndex, added rule) {
	t.rulesByRoute[route] = append(t.rulesByRoute[route], added)
}

// findFlatFare returns a fare for every ride with agency, or gtfs.None. That needs all of the
// agency's fares to have no rules and one price: otherwise a fare without rules is merely unused.
func findFlatFare(fares []gtfs.Fare, agency gtfs.AgencyIndex) gtfs.FareIndex {
	flatFare := gtfs.FareIndex(gtfs.None)
	for index, fare := range fares {
		if !isSoldBy(fare, agency) {
			continue
		}
		if fare.HasRules || (flatFare != gtfs.None && fare.PriceJPY != fares[flatFare].PriceJPY) {
			return gtfs.None
		}
		flatFare = gtfs.FareIndex(index)
	}
	return flatFare
}

func isSoldBy(fare gtfs.Fare, agency gtfs.AgencyIndex) bool {
	return fare.Agency == gtfs.None || fare.Agency == agency
}
