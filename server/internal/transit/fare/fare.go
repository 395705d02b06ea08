// Package fare finds the single fare of one ride in a feed's fare_attributes.txt and fare_rules.txt.
package fare

import "kinme.app/server/internal/transit/gtfs"

// Table holds one feed's fares. It is immutable, and does not keep the gtfs.Feed alive.
type Table struct {
	fares []gtfs.Fare
	// rulesByOrigin is indexed by getOriginIndex.
	rulesByOrigin [][]gtfs.FareRule
	routeAgencies []gtfs.AgencyIndex
	stopZones     []gtfs.ZoneIndex
}

// getOriginIndex maps gtfs.None, which stands for any origin, to 0.
func getOriginIndex(origin gtfs.ZoneIndex) int { return int(origin - gtfs.None) }

// NewTable indexes the fares of feed.
func NewTable(feed *gtfs.Feed) *Table {
	table := &Table{fares: feed.Fares}
	for _, stop := range feed.Stops {
		table.stopZones = append(table.stopZones, stop.Zone)
	}
	ruleCounts := make([]int, feed.ZoneCount+1)
	for _, rule := range feed.FareRules {
		ruleCounts[getOriginIndex(rule.Origin)]++
	}
	for _, ruleCount := range ruleCounts {
		table.rulesByOrigin = append(table.rulesByOrigin, make([]gtfs.FareRule, 0, ruleCount))
	}
	for _, rule := range feed.FareRules {
		table.addRule(rule)
	}
	for index, route := range feed.Routes {
		table.routeAgencies = append(table.routeAgencies, route.Agency)
		if fare := findFlatFare(feed.Fares, route.Agency); fare != gtfs.None {
			table.addRule(gtfs.FareRule{
				Fare: fare, Route: gtfs.RouteIndex(index), Origin: gtfs.None, Destination: gtfs.None, Contains: gtfs.None,
			})
		}
	}
	return table
}

func (t *Table) addRule(rule gtfs.FareRule) {
	index := getOriginIndex(rule.Origin)
	t.rulesByOrigin[index] = append(t.rulesByOrigin[index], rule)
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
