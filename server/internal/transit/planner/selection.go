package planner

import (
	"cmp"
	"slices"
)

// selectJourneys returns the first MaxItineraryCount useful journeys, in order of their start. The
// essential ones are always among them.
func selectJourneys(journeys []*journey) []*journey {
	essential := listEssentialJourneys(journeys)
	selected := filterJourneys(journeys)
	slices.SortStableFunc(selected, func(a, b *journey) int {
		return cmp.Or(cmp.Compare(a.startTime, b.startTime), compareEnds(a, b))
	})
	for index := len(selected) - 1; len(selected) > MaxItineraryCount; index-- {
		if !slices.Contains(essential, selected[index]) {
			selected = slices.Delete(selected, index, index+1)
		}
	}
	return selected
}

// listEssentialJourneys returns the earliest arrival without a shuttle, and that with one if it is
// better. With ArriveBy they are the latest departures.
func listEssentialJourneys(journeys []*journey) []*journey {
	var essential []*journey
	for _, usesShuttle := range []bool{false, true} {
		var best *journey
		for _, j := range journeys {
			if j.usesShuttle == usesShuttle && (best == nil || compareEnds(j, best) < 0) {
				best = j
			}
		}
		if best != nil && (len(essential) == 0 || compareEnds(best, essential[0]) < 0) {
			essential = append(essential, best)
		}
	}
	return essential
}

func compareEnds(a, b *journey) int {
	return cmp.Or(cmp.Compare(a.endTime, b.endTime), cmp.Compare(a.transferCount, b.transferCount))
}
