package planner

import (
	"cmp"
	"context"
	"slices"
)

// maxSearchCount bounds the work for a query whose journeys the filters keep removing.
const maxSearchCount = 40

// collectJourneys repeats the search from the minute after each start that it finds, and adds the
// results to journeys, until the first MaxItineraryCount useful ones are known.
func (r *request) collectJourneys(ctx context.Context, pairs []terminalPair, journeys []*journey) ([]*journey, error) {
	cursors := make([]*cursor, len(pairs))
	for index, terminals := range pairs {
		cursors[index] = r.newCursor(terminals)
	}
	for range maxSearchCount {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		next := slices.MinFunc(cursors, func(left, right *cursor) int { return cmp.Compare(left.time, right.time) })
		if next.time >= r.horizon || countStartsBefore(filterJourneys(journeys), next.time) >= MaxItineraryCount {
			break
		}
		journeys = r.advanceCursor(next, journeys)
	}
	return journeys, nil
}

func countStartsBefore(journeys []*journey, time seconds) int {
	count := 0
	for _, candidate := range journeys {
		if candidate.startTime < time {
			count++
		}
	}
	return count
}
