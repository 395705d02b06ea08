package realtime

import (
	"slices"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/transit/timetable"
)

// tripDeleted is the DELETED relationship, which is newer than the bindings.
const tripDeleted gtfsrt.TripDescriptor_ScheduleRelationship = 7

// Snapshot is the immutable real-time data of one timetable. The zero value holds none.
type Snapshot struct {
	Overlay *timetable.Overlay

	schedule *timetable.Timetable
	states   []sourceState
	alerts   alertIndex
}

// GetFeedTimestamp returns the newest header timestamp among the feed's sources, which is zero
// before the first message, and whether the feed has a source at all.
func (s *Snapshot) GetFeedTimestamp(feedID string) (timestamp time.Time, hasSource bool) {
	for _, state := range s.states {
		if state.feedID != feedID {
			continue
		}
		hasSource = true
		if state.message != nil && state.message.timestamp.After(timestamp) {
			timestamp = state.message.timestamp
		}
	}
	return timestamp, hasSource
}

type snapshotBuilder struct {
	runMatcher
	updates       map[timetable.Run]timetable.RunUpdate
	cancellations cancellationSet
	alerts        alertIndex
}

// buildSnapshot also records the messages' cancellations in cancellations.
func buildSnapshot(
	schedule *timetable.Timetable, states []sourceState, cancellations cancellationSet, now time.Time,
) *Snapshot {
	builder := snapshotBuilder{
		runMatcher:    runMatcher{schedule: schedule},
		updates:       map[timetable.Run]timetable.RunUpdate{},
		cancellations: cancellations,
		alerts:        newAlertIndex(),
	}
	// Where two sources describe one run, the newer message is applied last and wins.
	received := slices.DeleteFunc(slices.Clone(states), func(state sourceState) bool { return state.message == nil })
	slices.SortStableFunc(received, func(left, right sourceState) int {
		return left.message.timestamp.Compare(right.message.timestamp)
	})
	for _, state := range received {
		for _, entity := range state.message.entities {
			if entity.TripUpdate != nil {
				builder.addTripUpdate(state, entity.TripUpdate)
			}
			if entity.Alert != nil && state.hasCurrentAlerts {
				builder.addAlert(state, entity.Alert)
			}
		}
	}
	cancellations.removeExpired(now)
	cancellations.applyTo(builder.updates, schedule)
	overlay := timetable.NewOverlay(schedule, builder.updates)
	return &Snapshot{Overlay: overlay, schedule: schedule, states: states, alerts: builder.alerts}
}

// addTripUpdate ignores added, duplicated and replacement trips, which have no run in the timetable.
func (b *snapshotBuilder) addTripUpdate(state sourceState, update *gtfsrt.TripUpdate) {
	runs := b.listCandidateRuns(state.feedID, update.GetTrip(), estimateScheduledTime(update, state.message.timestamp))
	run, found := b.selectScheduledRun(runs)
	switch relationship := update.GetTrip().GetScheduleRelationship(); relationship {
	case gtfsrt.TripDescriptor_CANCELED, tripDeleted:
		if found {
			b.cancellations.addRun(b.schedule, run, state.message.timestamp, relationship == tripDeleted)
		}
	case gtfsrt.TripDescriptor_SCHEDULED, gtfsrt.TripDescriptor_UNSCHEDULED:
		if found {
			b.cancellations.reinstateRun(b.schedule, run, state.message.timestamp)
		} else if len(runs) == 1 {
			// A bus on a Sunday sometimes reports the id of the same trip in Saturday's timetable.
			run, found = b.selectScheduledRun(b.listEquivalentRuns(runs[0]))
			found = found && len(b.updates[run].Stops) == 0
		}
		if found && state.hasLiveUpdates {
			b.updates[run] = timetable.RunUpdate{Stops: buildStopUpdates(b.schedule, state.feedID, run, update)}
		}
	}
}
