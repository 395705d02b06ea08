package realtime

import (
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/timetable"
)

// maxRunOffset is how long before its start and after its end a run counts as the current one.
const maxRunOffset = 3 * time.Hour

// parseStartDate returns the zero date for a missing or invalid start_date.
func parseStartDate(descriptor *gtfsrt.TripDescriptor) clock.Date {
	parsed, err := time.Parse("20060102", descriptor.GetStartDate())
	if err != nil {
		return clock.Date{}
	}
	return clock.NewDate(parsed.Date())
}

// inferServiceDate returns the date of the trip's current run at referenceTime, or else that day's
// date. The nearest run at any distance would not do: this morning's cancellation, still listed in
// the evening, would cancel tomorrow's run.
func inferServiceDate(schedule *timetable.Timetable, trip timetable.TripIndex, referenceTime time.Time) clock.Date {
	start, end := getTimeRange(schedule, trip)
	today := clock.DateOf(referenceTime)
	bestDate, bestOffset := today, maxRunOffset
	for dayOffset := -int(end/timetable.Day) - 1; dayOffset <= 1; dayOffset++ {
		date := today.AddDays(dayOffset)
		offset := max(start.On(date).Sub(referenceTime), referenceTime.Sub(end.On(date)), 0)
		if offset < bestOffset && schedule.IsScheduled(timetable.Run{Trip: trip, ServiceDate: date}) {
			bestDate, bestOffset = date, offset
		}
	}
	return bestDate
}

// estimateScheduledTime returns an instant close to the scheduled times of the updated run: its
// first predicted time, or else the header timestamp, less the delay.
func estimateScheduledTime(update *gtfsrt.TripUpdate, headerTimestamp time.Time) time.Time {
	instant, delaySec := headerTimestamp, update.GetDelay()
	for _, stopUpdate := range update.GetStopTimeUpdate() {
		if event := getFirstEvent(stopUpdate); event != nil {
			if delaySec = event.GetDelay(); event.GetTime() > 0 {
				instant = convertTimestamp(uint64(event.GetTime()))
			}
			break
		}
	}
	return instant.Add(-timetable.Seconds(delaySec).ToDuration())
}
