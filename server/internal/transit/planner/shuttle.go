package planner

import (
	"time"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/shuttle/dispatch"
	"kinme.app/server/internal/transit/timetable"
)

// maxShuttleDelay is how much later than a direct ride at the booked time a shuttle may arrive.
const maxShuttleDelay = seconds((dispatch.WindowDuration + dispatch.MaxSharingDelay) / time.Second)

// shuttleRules is a routing.ShuttleAvailability with its times counted from the query's date.
type shuttleRules struct {
	opens, closes                seconds
	earliestPickup, latestPickup seconds
	// marginBefore and marginAfter are the times needed to change to and from the shuttle.
	marginBefore, marginAfter seconds
}

func (r *request) newShuttleRules(marginBefore, marginAfter seconds) *shuttleRules {
	shuttle := r.query.Shuttle
	return &shuttleRules{
		opens:          seconds(shuttle.Opens) * timetable.Minute,
		closes:         seconds(shuttle.Closes) * timetable.Minute,
		earliestPickup: r.toSeconds(shuttle.EarliestPickup.Add(time.Minute - 1).Truncate(time.Minute)),
		latestPickup:   r.toSeconds(shuttle.LatestPickup.Truncate(time.Minute)),
		marginBefore:   marginBefore,
		marginAfter:    marginAfter,
	}
}

// findPickupTime returns the first oriented time from startTime on that can be booked, or unreachable.
func (s *shuttleRules) findPickupTime(searchDirection direction, startTime seconds) seconds {
	first, last := searchDirection.orientInterval(s.earliestPickup, s.latestPickup)
	opens, closes := searchDirection.orientInterval(s.opens, s.closes)
	pickupTime := max(startTime, first)
	closingDay := roundUpToDay(pickupTime - closes)
	if pickupTime = max(pickupTime, getDayStart(closingDay)+opens); pickupTime > last {
		return unreachable
	}
	return pickupTime
}

func (r *request) isInShuttleZone(endpoint Endpoint) bool {
	return r.query.Shuttle != nil && r.query.Shuttle.Zone.Contains(endpoint.Position)
}

// listTerminalPairs returns the ends to search between: walks, and the shuttle if exactly one endpoint
// is in its zone. With both in the zone, the shuttle is only useful as the whole journey.
func (r *request) listTerminalPairs() []terminalPair {
	walking := r.newWalkingTerminals()
	withShuttle := walking
	switch isFromZone, isToZone := r.isInShuttleZone(r.query.From), r.isInShuttleZone(r.query.To); {
	case isFromZone == isToZone:
		return []terminalPair{walking}
	case isFromZone:
		rules := r.newShuttleRules(0, maxShuttleDelay+timetable.ChangeDuration)
		withShuttle.origin = r.newShuttleTerminal(r.query.From, rules)
	default:
		withShuttle.destination = r.newShuttleTerminal(r.query.To, r.newShuttleRules(timetable.ChangeDuration, 0))
	}
	return []terminalPair{walking, withShuttle}
}

func (r *request) newShuttleTerminal(endpoint Endpoint, rules *shuttleRules) *terminal {
	result := &terminal{shuttle: rules}
	for node := range r.timetable.Nodes {
		position := r.timetable.ChildStops[r.timetable.Nodes[node].ChildStop].Position
		if r.query.Shuttle.Zone.Contains(position) && isLongWalk(endpoint.Position, position) {
			result.accesses = append(result.accesses, access{
				node:     timetable.NodeIndex(node),
				duration: roundUpToMinute(geo.EstimateDrive(endpoint.Position, position).Duration),
				endpoint: endpoint.getWaypoint(),
			})
		}
	}
	return result
}
