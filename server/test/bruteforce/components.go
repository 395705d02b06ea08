package bruteforce

import "kinme.app/server/internal/transit/gtfs"

// components is a disjoint-set forest of the stops that any trip or transfer joins. It spares a
// search between two separate networks from trying every run of every day.
type components []gtfs.StopIndex

func newComponents(feed *gtfs.Feed, neighbors [][]gtfs.StopIndex) components {
	c := make(components, len(feed.Stops))
	for stop := range c {
		c[stop] = gtfs.StopIndex(stop)
	}
	for stop := range gtfs.StopIndex(len(c)) {
		for _, neighbor := range neighbors[stop] {
			c[c.findRoot(neighbor)] = c.findRoot(stop)
		}
	}
	for _, trip := range feed.Trips {
		for _, stopTime := range trip.StopTimes {
			c[c.findRoot(stopTime.Stop)] = c.findRoot(trip.StopTimes[0].Stop)
		}
	}
	return c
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
