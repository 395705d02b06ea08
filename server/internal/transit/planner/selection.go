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
	slices.SortStableFunc(selected, func(left, right *journey) int {
		return cmp.Or(cmp.Compare(left.startTime, right.startTime), compareEnds(left, right))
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
		for _, candidate := range journeys {
			if candidate.usesShuttle == usesShuttle && (best == nil || compareEnds(candidate, best) < 0) {
				best = candidate
			}
		}
		if best != nil && (len(essential) == 0 || compareEnds(best, essential[0]) < 0) {
			essential = append(essential, best)
		}
	}
	return essential
}

func compareEnds(left, right *journey) int {
	return cmp.Or(cmp.Compare(left.endTime, right.endTime), cmp.Compare(left.transferCount, right.transferCount))
}
