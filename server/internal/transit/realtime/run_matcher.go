package realtime

import (
	"cmp"
	"slices"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/timetable"
)

// maxStartTimeOffset is how far start_time may be from a run of a frequency without exact times.
const maxStartTimeOffset = 30 * time.Minute

// runMatcher resolves trip descriptors against one timetable.
type runMatcher struct {
	schedule *timetable.Timetable
	// tripsByStart is built for the first descriptor without a trip_id.
	tripsByStart map[tripStart][]timetable.TripIndex
}

type tripStart struct {
	routeID   string
	startTime timetable.Seconds
}

// findRun returns false unless descriptor identifies exactly one scheduled run. referenceTime
// stands in for a missing start_date.
func (m *runMatcher) findRun(
	feedID string, descriptor *gtfsrt.TripDescriptor, referenceTime time.Time,
) (timetable.Run, bool) {
	var runs []timetable.Run
	for _, trip := range m.findTrips(feedID, descriptor) {
		run := timetable.Run{Trip: trip, ServiceDate: parseStartDate(descriptor)}
		if descriptor.GetStartDate() == "" {
			run.ServiceDate = inferServiceDate(m.schedule, trip, referenceTime)
		}
		if m.schedule.IsScheduled(run) {
			runs = append(runs, run)
		}
	}
	if len(runs) != 1 {
		return timetable.Run{}, false
	}
	return runs[0], true
}

// findTrips returns the trips that match descriptor on any date.
func (m *runMatcher) findTrips(feedID string, descriptor *gtfsrt.TripDescriptor) []timetable.TripIndex {
	startTime := timetable.Seconds(gtfs.ParseTime(descriptor.GetStartTime()))
	if descriptor.GetTripId() == "" {
		return m.findTripsByStart(tripStart{timetable.FormatID(feedID, descriptor.GetRouteId()), startTime}, descriptor)
	}
	trips := m.schedule.FindTrips(timetable.FormatID(feedID, descriptor.GetTripId()))
	if len(trips) <= 1 || startTime == gtfs.None {
		return trips
	}
	getOffset := func(trip timetable.TripIndex) time.Duration {
		scheduledStart, _ := getTimeRange(m.schedule, trip)
		return (scheduledStart - startTime).ToDuration().Abs()
	}
	nearest := slices.MinFunc(trips, func(a, b timetable.TripIndex) int { return cmp.Compare(getOffset(a), getOffset(b)) })
	isApproximate := m.schedule.GetVariant(nearest).Stops[0].Approximate
	if offset := getOffset(nearest); offset == 0 || (isApproximate && offset <= maxStartTimeOffset) {
		return []timetable.TripIndex{nearest}
	}
	return nil
}

func (m *runMatcher) findTripsByStart(start tripStart, descriptor *gtfsrt.TripDescriptor) []timetable.TripIndex {
	if m.tripsByStart == nil {
		m.tripsByStart = map[tripStart][]timetable.TripIndex{}
		for trip := range timetable.TripIndex(len(m.schedule.Trips)) {
			startTime, _ := getTimeRange(m.schedule, trip)
			key := tripStart{m.schedule.GetRoute(trip).ID, startTime}
			m.tripsByStart[key] = append(m.tripsByStart[key], trip)
		}
	}
	return slices.DeleteFunc(slices.Clone(m.tripsByStart[start]), func(trip timetable.TripIndex) bool {
		return !matchesDirection(descriptor.DirectionId, m.schedule.GetVariant(trip))
	})
}

// matchesDirection is true if either side states no direction.
func matchesDirection(directionID *uint32, variant *timetable.Variant) bool {
	return directionID == nil || variant.Direction == gtfs.None || *directionID == uint32(variant.Direction)
}

// getTimeRange returns the first departure and last arrival of trip.
func getTimeRange(schedule *timetable.Timetable, trip timetable.TripIndex) (start, end timetable.Seconds) {
	times := schedule.Trips[trip].Times
	return times[0].Departure, times[len(times)-1].Arrival
}
