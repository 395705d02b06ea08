package bruteforce

import "kinme.app/server/internal/transit/gtfs"

// components is a disjoint-set forest of the stops that any trip or transfer joins. It spares a
// search between two separate networks from trying every run of every day.
type components []gtfs.StopIndex

func newComponents(feed *gtfs.Feed, neighbors [][]gtfs.StopIndex) components {
	forest := make(components, len(feed.Stops))
	for stop := range forest {
		forest[stop] = gtfs.StopIndex(stop)
	}
	for stop := range gtfs.StopIndex(len(forest)) {
		for _, neighbor := range neighbors[stop] {
			forest[forest.findRoot(neighbor)] = forest.findRoot(stop)
		}
	}
	for _, trip := range feed.Trips {
		for _, stopTime := range trip.StopTimes {
			forest[forest.findRoot(stopTime.Stop)] = forest.findRoot(trip.StopTimes[0].Stop)
		}
	}
	return forest
}

func (c components) findRoot(stop gtfs.StopIndex) gtfs.StopIndex {
	if c[stop] != stop {
		c[stop] = c.findRoot(c[stop])
	}
	return c[stop]
}

func (c components) isConnected(query Query) bool {
	for from := range query.AccessSec {
		for to := range query.EgressSec {
			if c.findRoot(from) == c.findRoot(to) {
				return true
			}
		}
	}
	return false
}
