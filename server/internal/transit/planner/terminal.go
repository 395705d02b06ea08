package planner

import (
	"slices"
	"time"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// terminal is the ways between an Endpoint and the timetable's nodes: all walks or all shuttle rides.
type terminal struct {
	// accesses has at most one element for a node.
	accesses []access
	// shuttle is nil for walks.
	shuttle *shuttleRules
}

// access is one walk or shuttle ride between an endpoint and a node.
type access struct {
	node     timetable.NodeIndex
	duration seconds
	// endpoint is the endpoint's position, or its nearest child stop.
	endpoint Waypoint
}

// terminalPair is the two ends of a journey, in the order of travel.
type terminalPair struct {
	origin, destination *terminal
}

func (t terminalPair) usesShuttle() bool {
	return t.origin.shuttle != nil || t.destination.shuttle != nil
}

func (t terminalPair) getTransferCount(rideCount int) int {
	if t.usesShuttle() {
		return rideCount
	}
	return rideCount - 1
}

func (t *terminal) getMode() routing.Mode {
	if t.shuttle != nil {
		return routing.ModeShuttle
	}
	return routing.ModeWalk
}

// traverse returns the earliest oriented time at which nodeAccess ends, if it starts at startTime or later.
func (t *terminal) traverse(nodeAccess access, searchDirection direction, startTime seconds) seconds {
	if t.shuttle == nil {
		return startTime + nodeAccess.duration
	}
	beforePickup, afterPickup := orientPair(searchDirection,
		t.shuttle.marginBefore, nodeAccess.duration+t.shuttle.marginAfter)
	return min(t.shuttle.findPickupTime(searchDirection, startTime+beforePickup)+afterPickup, unreachable)
}

func (t *terminal) findAccess(node timetable.NodeIndex) (access, bool) {
	index := slices.IndexFunc(t.accesses, func(nodeAccess access) bool { return nodeAccess.node == node })
	if index < 0 {
		return access{}, false
	}
	return t.accesses[index], true
}

// addAccesses adds a way to each of nodes, unless the terminal has one that is as short.
func (t *terminal) addAccesses(nodes []timetable.NodeIndex, endpoint Waypoint, estimate geo.Estimate) {
	for _, node := range nodes {
		added := access{node: node, duration: roundUpToMinute(estimate.Duration), endpoint: endpoint}
		index := slices.IndexFunc(t.accesses, func(nodeAccess access) bool { return nodeAccess.node == node })
		if index < 0 {
			t.accesses = append(t.accesses, added)
		} else if added.duration < t.accesses[index].duration {
			t.accesses[index] = added
		}
	}
}

// roundUpToMinute keeps an estimate from winning by seconds, as in alighting a stop early to walk.
func roundUpToMinute(duration time.Duration) seconds {
	return timetable.ToSeconds((duration + time.Minute - 1).Truncate(time.Minute))
}

func (r *request) newWalkingTerminals() terminalPair {
	return terminalPair{origin: r.newWalkingTerminal(r.query.From), destination: r.newWalkingTerminal(r.query.To)}
}

func (p *Planner) newWalkingTerminal(endpoint Endpoint) *terminal {
	result := &terminal{}
	addWalks := func(from Waypoint, maxMeters float64) {
		for _, footpath := range p.timetable.ListFootpaths(from.Position, maxMeters) {
			result.addAccesses(p.timetable.ChildStops[footpath.ChildStop].Nodes, from, footpath.Walk)
		}
	}
	if len(endpoint.ChildStops) == 0 {
		addWalks(endpoint.getWaypoint(), timetable.MaxPlaceWalkMeters)
	}
	for _, childStop := range endpoint.ChildStops {
		addWalks(p.getWaypoint(childStop), timetable.MaxStopWalkMeters)
	}
	return result
}

func (e Endpoint) getWaypoint() Waypoint {
	return Waypoint{Position: e.Position, ChildStop: NoChildStop}
}

func (p *Planner) getWaypoint(childStop timetable.ChildStopIndex) Waypoint {
	return Waypoint{Position: p.timetable.ChildStops[childStop].Position, ChildStop: childStop}
}
