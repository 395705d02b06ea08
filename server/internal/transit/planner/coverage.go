package planner

import (
	"slices"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// coverage is a routing.Coverage with its area resolved to nodes.
type coverage struct {
	includesBus, includesTrain bool
	// includesNode is indexed by timetable.NodeIndex.
	includesNode []bool
}

func newUnrestrictedCoverage(schedule *timetable.Timetable) coverage {
	return coverage{
		includesBus:   true,
		includesTrain: true,
		includesNode:  slices.Repeat([]bool{true}, len(schedule.Nodes)),
	}
}

func (p *Planner) resolveCoverages(sources []routing.Coverage) []coverage {
	if len(sources) == 0 {
		return []coverage{p.unrestricted}
	}
	coverages := make([]coverage, len(sources))
	for index, source := range sources {
		includesNode := make([]bool, len(p.timetable.Nodes))
		for node := range includesNode {
			childStop := p.timetable.Nodes[node].ChildStop
			includesNode[node] = source.Area.Contains(p.timetable.ChildStops[childStop].Position)
		}
		coverages[index] = coverage{
			includesBus:   slices.Contains(source.Modes, routing.ModeBus),
			includesTrain: slices.Contains(source.Modes, routing.ModeTrain),
			includesNode:  includesNode,
		}
	}
	return coverages
}

func (c *coverage) includesMode(tripPattern *pattern) bool {
	return tripPattern.isTrain && c.includesTrain || !tripPattern.isTrain && c.includesBus
}

// isRideCovered reports whether one coverage includes the pattern's mode and the stops at both positions.
func isRideCovered(coverages []coverage, tripPattern *pattern, from, to int32) bool {
	return slices.ContainsFunc(coverages, func(passCoverage coverage) bool {
		return passCoverage.includesMode(tripPattern) &&
			passCoverage.includesNode[tripPattern.stops[from].Node] && passCoverage.includesNode[tripPattern.stops[to].Node]
	})
}
