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
	// tripsByStart is built on first use, since most messages need only trip ids.
	tripsByStart map[tripStart][]timetable.TripIndex
}

type tripStart struct {
	routeID   string
	startTime timetable.Seconds
}

// listCandidateRuns returns the runs that match descriptor, scheduled or not. referenceTime stands
// in for a missing start_date.
func (m *runMatcher) listCandidateRuns(
	feedID string, descriptor *gtfsrt.TripDescriptor, referenceTime time.Time,
) []timetable.Run {
	var runs []timetable.Run
	for _, trip := range m.findTrips(feedID, descriptor) {
		run := timetable.Run{Trip: trip, ServiceDate: parseStartDate(descriptor)}
		if descriptor.GetStartDate() == "" {
			run.ServiceDate = inferServiceDate(m.schedule, trip, referenceTime)
		}
		runs = append(runs, run)
	}
	return runs
}

// listEquivalentRuns returns the runs on the same date with the same route, stops and times.
func (m *runMatcher) listEquivalentRuns(run timetable.Run) []timetable.Run {
	isSameStop := func(left, right timetable.TripStop) bool {
		return left.ChildStop == right.ChildStop && left.Sequence == right.Sequence
	}
	var runs []timetable.Run
	for _, trip := range m.findTripsByStart(m.getTripStart(run.Trip)) {
		if slices.Equal(m.schedule.Trips[trip].Times, m.schedule.Trips[run.Trip].Times) &&
			slices.EqualFunc(m.schedule.GetVariant(trip).Stops, m.schedule.GetVariant(run.Trip).Stops, isSameStop) {
			runs = append(runs, timetable.Run{Trip: trip, ServiceDate: run.ServiceDate})
		}
	}
	return runs
}

// selectScheduledRun returns false unless exactly one of runs is scheduled.
func (m *runMatcher) selectScheduledRun(runs []timetable.Run) (timetable.Run, bool) {
	index := slices.IndexFunc(runs, m.schedule.IsScheduled)
	if index < 0 || slices.ContainsFunc(runs[index+1:], m.schedule.IsScheduled) {
		return timetable.Run{}, false
	}
	return runs[index], true
}

// findTrips returns the trips that match descriptor on any date.
func (m *runMatcher) findTrips(feedID string, descriptor *gtfsrt.TripDescriptor) []timetable.TripIndex {
	startTime := timetable.Seconds(gtfs.ParseTime(descriptor.GetStartTime()))
	if descriptor.GetTripId() == "" {
		trips := m.findTripsByStart(tripStart{
			routeID:   timetable.FormatID(feedID, descriptor.GetRouteId()),
			startTime: startTime,
		})
		return slices.DeleteFunc(slices.Clone(trips), func(trip timetable.TripIndex) bool {
			return !matchesDirection(descriptor.DirectionId, m.schedule.GetVariant(trip))
		})
	}
	trips := m.schedule.FindTrips(timetable.FormatID(feedID, descriptor.GetTripId()))
	if len(trips) <= 1 || startTime == gtfs.None {
		return trips
	}
	getOffset := func(trip timetable.TripIndex) time.Duration {
		scheduledStart, _ := getTimeRange(m.schedule, trip)
		return (scheduledStart - startTime).ToDuration().Abs()
	}
	nearest := slices.MinFunc(trips, func(left, right timetable.TripIndex) int {
		return cmp.Compare(getOffset(left), getOffset(right))
	})
	isApproximate := m.schedule.GetVariant(nearest).Stops[0].Approximate
	if offset := getOffset(nearest); offset == 0 || (isApproximate && offset <= maxStartTimeOffset) {
		return []timetable.TripIndex{nearest}
	}
	return nil
}

func (m *runMatcher) findTripsByStart(start tripStart) []timetable.TripIndex {
	if m.tripsByStart == nil {
		m.tripsByStart = map[tripStart][]timetable.TripIndex{}
		for trip := range timetable.TripIndex(len(m.schedule.Trips)) {
			key := m.getTripStart(trip)
			m.tripsByStart[key] = append(m.tripsByStart[key], trip)
		}
	}
	return m.tripsByStart[start]
}

func (m *runMatcher) getTripStart(trip timetable.TripIndex) tripStart {
	startTime, _ := getTimeRange(m.schedule, trip)
	return tripStart{routeID: m.schedule.GetRoute(trip).ID, startTime: startTime}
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
