package realtime

import (
	"cmp"
	"slices"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/transit/timetable"
)

// alignStopUpdates returns the update of each stop of run, with nil where there is none.
func alignStopUpdates(
	schedule *timetable.Timetable, feedID string, run timetable.Run, updates []*gtfsrt.TripUpdate_StopTimeUpdate,
) []*gtfsrt.TripUpdate_StopTimeUpdate {
	stops := schedule.GetVariant(run.Trip).Stops
	aligned := make([]*gtfsrt.TripUpdate_StopTimeUpdate, len(stops))
	nextPosition := 0
	for _, update := range updates {
		var position int
		var found bool
		if update.StopSequence != nil {
			position, found = slices.BinarySearchFunc(stops, update.GetStopSequence(), compareSequence)
		} else {
			stopID := timetable.FormatID(feedID, update.GetStopId())
			position, found = findVisit(schedule, run, stopID, nextPosition, getFirstEvent(update).GetTime())
		}
		if found {
			aligned[position], nextPosition = update, position+1
		}
	}
	return aligned
}

func compareSequence(stop timetable.TripStop, sequence uint32) int {
	return cmp.Compare(stop.Sequence, sequence)
}

// findVisit returns the position of stopID, at or after firstPosition. Of a loop's several visits
// it takes the one nearest to unixTime, or the first if unixTime is 0.
func findVisit(
	schedule *timetable.Timetable, run timetable.Run, stopID string, firstPosition int, unixTime int64,
) (bestPosition int, found bool) {
	stops, times := schedule.GetVariant(run.Trip).Stops, schedule.Trips[run.Trip].Times
	var bestOffset time.Duration
	for position := firstPosition; position < len(stops); position++ {
		if schedule.ChildStops[stops[position].ChildStop].ID != stopID {
			continue
		}
		offset := time.Unix(unixTime, 0).Sub(times[position].Arrival.On(run.ServiceDate)).Abs()
		if !found || offset < bestOffset {
			bestPosition, bestOffset, found = position, offset, true
		}
	}
	return bestPosition, found
}
