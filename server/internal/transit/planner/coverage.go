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

func newUnrestrictedCoverage(t *timetable.Timetable) coverage {
	return coverage{
		includesBus:   true,
		includesTrain: true,
		includesNode:  slices.Repeat([]bool{true}, len(t.Nodes)),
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

func (c *coverage) includesMode(p *pattern) bool {
	return p.isTrain && c.includesTrain || !p.isTrain && c.includesBus
}

// isRideCovered reports whether one coverage includes the pattern's mode and the stops at both positions.
func isRideCovered(coverages []coverage, p *pattern, from, to int32) bool {
	return slices.ContainsFunc(coverages, func(c coverage) bool {
		return c.includesMode(p) && c.includesNode[p.stops[from].Node] && c.includesNode[p.stops[to].Node]
	})
}
