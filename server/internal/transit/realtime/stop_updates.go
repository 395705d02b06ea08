package realtime

import (
	"cmp"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/timetable"
)

// A delay outside these bounds is a publisher's error, such as a time on the wrong day.
const (
	minDelay = -timetable.Hour
	maxDelay = 12 * timetable.Hour
)

// buildStopUpdates returns one element for each stop of run. A delay applies to the following stops
// until the next update; it passes over a SKIPPED stop and ends at a NO_DATA one.
func buildStopUpdates(
	schedule *timetable.Timetable, feedID string, run timetable.Run, update *gtfsrt.TripUpdate,
) []timetable.StopUpdate {
	times := schedule.Trips[run.Trip].Times
	var propagated timetable.StopUpdate
	if delay := int64(update.GetDelay()); update.Delay != nil && isPlausibleDelay(delay) {
		propagated = createLiveUpdate(timetable.Seconds(delay), timetable.Seconds(delay))
	}
	stops := make([]timetable.StopUpdate, len(times))
	for position, stopUpdate := range alignStopUpdates(schedule, feedID, run, update.GetStopTimeUpdate()) {
		switch stopUpdate.GetScheduleRelationship() {
		case gtfsrt.TripUpdate_StopTimeUpdate_SKIPPED:
			stops[position].State = timetable.StopSkipped
		case gtfsrt.TripUpdate_StopTimeUpdate_NO_DATA:
			propagated = timetable.StopUpdate{}
		default:
			stops[position] = propagated
			arrivalDelay := getDelay(stopUpdate.GetArrival(), times[position].Arrival, run.ServiceDate)
			departureDelay := getDelay(stopUpdate.GetDeparture(), times[position].Departure, run.ServiceDate)
			if lastDelay := cmp.Or(departureDelay, arrivalDelay); lastDelay != nil {
				stops[position] = createLiveUpdate(*cmp.Or(arrivalDelay, departureDelay), *lastDelay)
				propagated = createLiveUpdate(*lastDelay, *lastDelay)
			}
		}
	}
	return stops
}

func createLiveUpdate(arrivalDelay, departureDelay timetable.Seconds) timetable.StopUpdate {
	return timetable.StopUpdate{State: timetable.StopLive, ArrivalDelay: arrivalDelay, DepartureDelay: departureDelay}
}

// getDelay prefers an event's time to its delay. It returns nil without a plausible value.
func getDelay(event *gtfsrt.TripUpdate_StopTimeEvent, scheduled timetable.Seconds, date clock.Date) *timetable.Seconds {
	if event == nil || (event.Delay == nil && event.GetTime() <= 0) {
		return nil
	}
	delay := int64(event.GetDelay())
	if event.GetTime() > 0 {
		delay = event.GetTime() - scheduled.On(date).Unix()
	}
	if !isPlausibleDelay(delay) {
		return nil
	}
	return new(timetable.Seconds(delay))
}

func isPlausibleDelay(seconds int64) bool {
	return seconds >= int64(minDelay) && seconds <= int64(maxDelay)
}

func getFirstEvent(update *gtfsrt.TripUpdate_StopTimeUpdate) *gtfsrt.TripUpdate_StopTimeEvent {
	return cmp.Or(update.GetArrival(), update.GetDeparture())
}
