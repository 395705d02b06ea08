package bruteforce

import (
	"math"
	"slices"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/transit/gtfs"
)

const (
	maxTransferMeters = 400
	changeSec         = 120
)

// Network is a feed with the pairs of stops between which a transfer may be possible.
type Network struct {
	feed          *gtfs.Feed
	neighbors     [][]gtfs.StopIndex
	components    components
	getChange     ChangeSource
	latestTimeSec int64
	runsByDate    map[clock.Date][]*run
}

// NewNetwork compares every pair of stops in feed. getChange may be nil.
func NewNetwork(feed *gtfs.Feed, getChange ChangeSource) *Network {
	network := &Network{feed: feed, getChange: getChange, runsByDate: map[clock.Date][]*run{}}
	for _, trip := range feed.Trips {
		lastTime := int64(trip.StopTimes[len(trip.StopTimes)-1].Departure)
		network.latestTimeSec = max(network.latestTimeSec, slices.Max(listStartOffsets(&trip))+lastTime)
	}
	network.neighbors = make([][]gtfs.StopIndex, len(feed.Stops))
	for first := range gtfs.StopIndex(len(feed.Stops)) {
		network.neighbors[first] = append(network.neighbors[first], first)
		for second := range first {
			if network.isNeighbor(first, second) {
				network.neighbors[first] = append(network.neighbors[first], second)
				network.neighbors[second] = append(network.neighbors[second], first)
			}
		}
	}
	network.components = newComponents(feed, network.neighbors)
	return network
}

func (n *Network) isNeighbor(first, second gtfs.StopIndex) bool {
	from, to := n.feed.Stops[first].Position, n.feed.Stops[second].Position
	if isWithinWalk(from, to, maxTransferMeters) {
		return true
	}
	return slices.ContainsFunc(n.feed.Transfers, func(rule gtfs.Transfer) bool {
		return n.isAt(first, rule.FromStop) && n.isAt(second, rule.ToStop) ||
			n.isAt(second, rule.FromStop) && n.isAt(first, rule.ToStop)
	})
}

func isWithinWalk(from, to geo.Point, maxMeters float64) bool {
	// In Japan, a degree of latitude or longitude is longer than this.
	const metersPerDegree = 70_000
	return max(math.Abs(from.Lat-to.Lat), math.Abs(from.Lng-to.Lng))*metersPerDegree <= maxMeters &&
		geo.EstimateWalk(from, to).DistanceMeters <= maxMeters
}

func (n *Network) isAt(stop, ruleStop gtfs.StopIndex) bool {
	return ruleStop != gtfs.None && (stop == ruleStop || n.feed.Stops[stop].Parent == ruleStop)
}

// ListWalkSec returns the shortest walk, in whole minutes, from any of positions to each stop in range.
func (n *Network) ListWalkSec(positions []geo.Point, maxMeters float64) map[gtfs.StopIndex]int64 {
	walkSec := map[gtfs.StopIndex]int64{}
	for stop := range gtfs.StopIndex(len(n.feed.Stops)) {
		for _, position := range positions {
			if !isWithinWalk(position, n.feed.Stops[stop].Position, maxMeters) {
				continue
			}
			walk := geo.EstimateWalk(position, n.feed.Stops[stop].Position)
			durationSec := int64(math.Ceil(walk.Duration.Minutes())) * 60
			if known, found := walkSec[stop]; !found || durationSec < known {
				walkSec[stop] = durationSec
			}
		}
	}
	return walkSec
}

// GetTransferSec returns the time that a change between two trips needs, or Unreachable.
func (n *Network) GetTransferSec(
	fromStop gtfs.StopIndex, fromTrip gtfs.TripIndex, toStop gtfs.StopIndex, toTrip gtfs.TripIndex,
) int64 {
	var best *gtfs.Transfer
	for index := range n.feed.Transfers {
		rule := &n.feed.Transfers[index]
		if rule.Type <= gtfs.TransferForbidden && n.isAt(fromStop, rule.FromStop) && n.isAt(toStop, rule.ToStop) &&
			n.isSelected(fromTrip, rule.FromRoute, rule.FromTrip) && n.isSelected(toTrip, rule.ToRoute, rule.ToTrip) &&
			(best == nil || slices.Compare(n.getRank(rule), n.getRank(best)) > 0) {
			best = rule
		}
	}
	walk := geo.EstimateWalk(n.feed.Stops[fromStop].Position, n.feed.Stops[toStop].Position)
	switch {
	case best == nil && walk.DistanceMeters > maxTransferMeters, best != nil && best.Type == gtfs.TransferForbidden:
		return Unreachable
	case best != nil && best.Type == gtfs.TransferTimed:
		return 0
	case best != nil && best.Type == gtfs.TransferMinimumTime && best.MinTransferSec != gtfs.None:
		return int64(best.MinTransferSec)
	default:
		return changeSec + int64(walk.Duration.Seconds())
	}
}

func (n *Network) isSelected(trip gtfs.TripIndex, ruleRoute gtfs.RouteIndex, ruleTrip gtfs.TripIndex) bool {
	if ruleTrip != gtfs.None {
		return ruleTrip == trip
	}
	return ruleRoute == gtfs.None || ruleRoute == n.feed.Trips[trip].Route
}

// getRank returns how many trips, routes and child stops a rule names.
func (n *Network) getRank(rule *gtfs.Transfer) []int {
	countTrue := func(values ...bool) int {
		return len(slices.DeleteFunc(values, func(value bool) bool { return !value }))
	}
	hasFromTrip, hasToTrip := rule.FromTrip != gtfs.None, rule.ToTrip != gtfs.None
	return []int{
		countTrue(hasFromTrip, hasToTrip),
		countTrue(!hasFromTrip && rule.FromRoute != gtfs.None, !hasToTrip && rule.ToRoute != gtfs.None),
		countTrue(!n.feed.Stops[rule.FromStop].IsStation, !n.feed.Stops[rule.ToStop].IsStation),
	}
}
