package planner

import (
	"cmp"
	"context"
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

// maxSearchCount bounds the work for a query whose journeys the filters keep removing.
const maxSearchCount = 40

// cursor is the oriented time before which all journeys between two terminals are known.
type cursor struct {
	terminals terminalPair
	time      seconds
}

// collectJourneys repeats the search from the minute after each start that it finds, and adds the
// results to journeys, until the first MaxItineraryCount useful ones are known.
func (r *request) collectJourneys(ctx context.Context, pairs []terminalPair, journeys []*journey) ([]*journey, error) {
	cursors := make([]*cursor, len(pairs))
	for index, terminals := range pairs {
		cursors[index] = &cursor{terminals: terminals, time: r.startTime}
	}
	for range maxSearchCount {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		next := slices.MinFunc(cursors, func(a, b *cursor) int { return cmp.Compare(a.time, b.time) })
		if next.time >= r.horizon || countStartsBefore(filterJourneys(journeys), next.time) >= MaxItineraryCount {
			break
		}
		journeys = r.advanceCursor(next, journeys)
	}
	return journeys, nil
}

func countStartsBefore(journeys []*journey, time seconds) int {
	count := 0
	for _, j := range journeys {
		if j.startTime < time {
			count++
		}
	}
	return count
}

// advanceCursor adds the journeys that are best from the cursor's time, and moves it past the first.
func (r *request) advanceCursor(c *cursor, journeys []*journey) []*journey {
	outcomes := r.findOutcomes(c.terminals, c.time)
	c.time = unreachable
	for _, result := range outcomes {
		index := slices.IndexFunc(journeys, func(j *journey) bool {
			return j.terminals == c.terminals && j.endTime == result.endTime &&
				j.transferCount == c.terminals.getTransferCount(result.rideCount)
		})
		if index < 0 {
			index = len(journeys)
			journeys = append(journeys, r.completeJourney(c.terminals, result))
		}
		c.time = min(c.time, getNextMinute(journeys[index].startTime))
	}
	return journeys
}

// getNextMinute returns the first whole minute after time, which may be negative.
func getNextMinute(time seconds) seconds {
	secondOfMinute := (time%timetable.Minute + timetable.Minute) % timetable.Minute
	return time - secondOfMinute + timetable.Minute
}
