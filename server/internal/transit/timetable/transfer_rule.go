package timetable

import "kinme.app/server/internal/transit/gtfs"

// Continuation is an in-seat transfer from the last stop of one trip to the first stop of another.
type Continuation struct {
	From, To TripIndex
}

// transferRule is a row of transfers.txt for one pair of child stops.
type transferRule struct {
	from, to       tripSelector
	transferType   gtfs.TransferType
	minTransferSec int32
	// specificity is highest for the rule that applies when several match.
	specificity int
}

// tripSelector is the trips at a child stop. An empty id stands for any route or trip.
type tripSelector struct {
	childStop       ChildStopIndex
	routeID, tripID string
}

func (s tripSelector) includes(other tripSelector) bool {
	return s.childStop == other.childStop &&
		(s.routeID == "" || s.routeID == other.routeID) &&
		(s.tripID == "" || s.tripID == other.tripID)
}

// The weights give the GTFS reference's ranking: a trip outranks two routes, and a route outranks
// naming both child stops in place of their stations.
const (
	childStopSpecificity = 1
	routeSpecificity     = 3
	tripSpecificity      = 9
)

// GetDayOffset returns the service date of link.To minus that of link.From. GTFS puts a trip that
// starts before its predecessor ends on the next service date.
func (t *Timetable) GetDayOffset(link Continuation) int {
	fromTimes := t.Trips[link.From].Times
	if t.Trips[link.To].Times[0].Departure < fromTimes[len(fromTimes)-1].Arrival {
		return 1
	}
	return 0
}

func (t *Timetable) getTripIDsNamedByTransfers() map[string]bool {
	isNamed := map[string]bool{}
	for _, rule := range t.transferRules {
		isNamed[rule.from.tripID], isNamed[rule.to.tripID] = true, true
	}
	for _, link := range t.Continuations {
		isNamed[t.Trips[link.From].ID], isNamed[t.Trips[link.To].ID] = true, true
	}
	return isNamed
}

func (c *feedCompiler) addTransferRules() {
	for _, transfer := range c.source.Transfers {
		switch transfer.Type {
		case gtfs.TransferInSeat:
			c.addContinuation(transfer.FromTrip, transfer.ToTrip)
		case gtfs.TransferNotInSeat:
			// Alighting and boarding again is what any two trips without a rule need.
		default:
			c.addTransferRule(transfer)
		}
	}
}

// addContinuation ignores trips with frequencies, since a row cannot say which of their runs it links.
func (c *feedCompiler) addContinuation(from, to gtfs.TripIndex) {
	if len(c.source.Trips[from].Frequencies) == 0 && len(c.source.Trips[to].Frequencies) == 0 {
		c.Continuations = append(c.Continuations, Continuation{
			From: c.firstTripBySource[from],
			To:   c.firstTripBySource[to],
		})
	}
}

func (c *feedCompiler) addTransferRule(transfer gtfs.Transfer) {
	from, fromSpecificity := c.newTripSelector(transfer.FromStop, transfer.FromRoute, transfer.FromTrip)
	to, toSpecificity := c.newTripSelector(transfer.ToStop, transfer.ToRoute, transfer.ToTrip)
	for _, fromStop := range c.childStopsBySource[transfer.FromStop] {
		for _, toStop := range c.childStopsBySource[transfer.ToStop] {
			from.childStop, to.childStop = fromStop, toStop
			c.transferRules = append(c.transferRules, transferRule{
				from:           from,
				to:             to,
				transferType:   transfer.Type,
				minTransferSec: transfer.MinTransferSec,
				specificity:    fromSpecificity + toSpecificity,
			})
		}
	}
}

// newTripSelector returns one side of a rule, without its child stop.
func (c *feedCompiler) newTripSelector(
	stop gtfs.StopIndex, route gtfs.RouteIndex, trip gtfs.TripIndex,
) (selector tripSelector, specificity int) {
	if !c.source.Stops[stop].IsStation {
		specificity = childStopSpecificity
	}
	switch {
	case trip != gtfs.None:
		return tripSelector{tripID: FormatID(c.feedID, c.source.Trips[trip].ID)}, specificity + tripSpecificity
	case route != gtfs.None:
		return tripSelector{routeID: c.Routes[route].ID}, specificity + routeSpecificity
	default:
		return tripSelector{}, specificity
	}
}
