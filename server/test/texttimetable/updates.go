package texttimetable

import "kinme.app/server/internal/transit/timetable"

// Updates maps a trip id to the real-time data of its run on DefaultDate.
type Updates map[string]timetable.RunUpdate

// The values that NewDelays takes for a stop without a delay.
const (
	NoData  = 1 << 20
	Skipped = NoData + 1
)

// NewDelays returns the update with a delay in minutes, NoData or Skipped for each stop of a trip.
func NewDelays(delayMinutes ...int) timetable.RunUpdate {
	stops := make([]timetable.StopUpdate, len(delayMinutes))
	for position, minutes := range delayMinutes {
		switch delay := timetable.Seconds(minutes) * timetable.Minute; minutes {
		case NoData:
		case Skipped:
			stops[position].State = timetable.StopSkipped
		default:
			stops[position] = timetable.StopUpdate{State: timetable.StopLive, ArrivalDelay: delay, DepartureDelay: delay}
		}
	}
	return timetable.RunUpdate{Stops: stops}
}

// NewOverlay returns the overlay of updates on a timetable from New.
func NewOverlay(schedule *timetable.Timetable, updates Updates) *timetable.Overlay {
	updatesByRun := map[timetable.Run]timetable.RunUpdate{}
	for tripID, update := range updates {
		updatesByRun[GetRun(schedule, tripID)] = update
	}
	return timetable.NewOverlay(schedule, updatesByRun)
}

// GetRun returns the run on DefaultDate of a trip in a timetable from New.
func GetRun(schedule *timetable.Timetable, tripID string) timetable.Run {
	return timetable.Run{Trip: schedule.FindTrips(timetable.FormatID(FeedID, tripID))[0], ServiceDate: DefaultDate}
}
