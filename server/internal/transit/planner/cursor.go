package planner

import (
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

// cursor is the progress of the repeated search between two terminals.
type cursor struct {
	terminals terminalPair
	// time is the oriented time before which every journey's start is known.
	time seconds
	// leastDurations holds a lower bound of the duration from each node to the target.
	leastDurations []seconds
}

func (r *request) newCursor(terminals terminalPair) *cursor {
	_, target := orientPair(r.direction, terminals.origin, terminals.destination)
	return &cursor{
		terminals:      terminals,
		time:           r.startTime,
		leastDurations: r.getNetwork(-r.direction).listLeastDurations(target),
	}
}

// findOutcomes runs the outward search: for the earliest arrivals, or with ArriveBy the latest departures.
func (r *request) findOutcomes(searchCursor *cursor) []outcome {
	input := r.newSearchInput(r.direction, searchCursor.terminals, searchCursor.time)
	input.bounds = newStaticBounds(r.horizon, searchCursor.leastDurations)
	return r.outward.run(input)
}

// findOutcomesOnce searches without lower bounds, which cost more than they save in a single search.
func (r *request) findOutcomesOnce(terminals terminalPair) []outcome {
	return r.findOutcomes(&cursor{
		terminals:      terminals,
		time:           r.startTime,
		leastDurations: make([]seconds, len(r.timetable.Nodes)),
	})
}

// advanceCursor adds the journeys that are best from the cursor's time, and moves it past the first.
func (r *request) advanceCursor(searchCursor *cursor, journeys []*journey) []*journey {
	outcomes := r.findOutcomes(searchCursor)
	searchCursor.time = unreachable
	for _, result := range outcomes {
		index := slices.IndexFunc(journeys, func(candidate *journey) bool {
			return candidate.terminals == searchCursor.terminals && candidate.endTime == result.endTime &&
				candidate.transferCount == searchCursor.terminals.getTransferCount(result.rideCount)
		})
		if index < 0 {
			index = len(journeys)
			journeys = append(journeys, r.completeJourney(searchCursor.terminals, result))
		}
		searchCursor.time = min(searchCursor.time, getNextMinute(journeys[index].startTime))
	}
	return journeys
}

// getNextMinute returns the first whole minute after time, which may be negative.
func getNextMinute(time seconds) seconds {
	secondOfMinute := (time%timetable.Minute + timetable.Minute) % timetable.Minute
	return time - secondOfMinute + timetable.Minute
}
