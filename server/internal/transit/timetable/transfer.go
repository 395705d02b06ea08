package timetable

import (
	"slices"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/transit/gtfs"
)

// ChangeDuration is the time that a change of vehicle needs besides any walk, unless a rule applies.
const ChangeDuration = 2 * Minute

// Transfer is a permitted change of vehicle.
type Transfer struct {
	To NodeIndex
	// Duration is the least time from the arrival to the next departure, including any walk.
	Duration Seconds
}

func (t *Timetable) buildTransfers() {
	rulesByChildStop := make([][]transferRule, len(t.ChildStops))
	for _, rule := range t.transferRules {
		rulesByChildStop[rule.from.childStop] = append(rulesByChildStop[rule.from.childStop], rule)
	}
	for index := range t.Nodes {
		node := &t.Nodes[index]
		var rules []transferRule
		for _, rule := range rulesByChildStop[node.ChildStop] {
			if rule.from.includes(node.selector) {
				rules = append(rules, rule)
			}
		}
		footpaths := t.listTransferFootpaths(node.ChildStop, rules)
		node.Transfers = make([]Transfer, 0, len(footpaths))
		for _, footpath := range footpaths {
			for _, to := range t.ChildStops[footpath.ChildStop].Nodes {
				rule := selectRule(rules, t.Nodes[to].selector, footpath.Walk)
				if rule.transferType != gtfs.TransferForbidden {
					node.Transfers = append(node.Transfers, Transfer{To: to, Duration: rule.getDuration(footpath.Walk)})
				}
			}
		}
	}
}

// listTransferFootpaths returns the walks to child stops within the limit, and to those that rules name.
func (t *Timetable) listTransferFootpaths(from ChildStopIndex, rules []transferRule) []Footpath {
	position := t.ChildStops[from].Position
	footpaths := t.ListFootpaths(position, MaxStopWalkMeters)
	for _, rule := range rules {
		to := rule.to.childStop
		if !slices.ContainsFunc(footpaths, func(footpath Footpath) bool { return footpath.ChildStop == to }) {
			footpaths = append(footpaths, Footpath{
				ChildStop: to,
				Walk:      geo.EstimateWalk(position, t.ChildStops[to].Position),
			})
		}
	}
	return footpaths
}

// selectRule returns the most specific of rules that leads to the trips in to, or else walk's default.
func selectRule(rules []transferRule, to tripSelector, walk geo.Estimate) transferRule {
	selected := transferRule{transferType: gtfs.TransferRecommended, specificity: -1}
	if walk.DistanceMeters > MaxStopWalkMeters {
		selected.transferType = gtfs.TransferForbidden
	}
	for _, rule := range rules {
		if rule.specificity > selected.specificity && rule.to.includes(to) {
			selected = rule
		}
	}
	return selected
}

func (r transferRule) getDuration(walk geo.Estimate) Seconds {
	switch {
	case r.transferType == gtfs.TransferTimed:
		// The departing vehicle waits for the passenger.
		return 0
	case r.transferType == gtfs.TransferMinimumTime && r.minTransferSec != gtfs.None:
		return Seconds(r.minTransferSec)
	default:
		return ChangeDuration + ToSeconds(walk.Duration)
	}
}
