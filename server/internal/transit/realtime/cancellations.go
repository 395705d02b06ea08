package realtime

import (
	"maps"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/timetable"
)

// cancellationSet remembers cancelled runs for their service day. A source that goes down or drops
// a trip from its messages has not said that the trip runs after all.
type cancellationSet map[runKey]cancellation

// runKey identifies a run across timetable reloads, which renumber trips.
type runKey struct {
	tripID string
	// startTime is 0 unless several trips share tripID.
	startTime   timetable.Seconds
	serviceDate clock.Date
}

type cancellation struct {
	announcedAt time.Time
	expiresAt   time.Time
	isDeleted   bool
}

func createRunKey(schedule *timetable.Timetable, run timetable.Run) runKey {
	key := runKey{tripID: schedule.Trips[run.Trip].ID, serviceDate: run.ServiceDate}
	if len(schedule.FindTrips(key.tripID)) > 1 {
		key.startTime, _ = getTimeRange(schedule, run.Trip)
	}
	return key
}

func (c cancellationSet) addRun(schedule *timetable.Timetable, run timetable.Run, announcedAt time.Time, isDeleted bool) {
	_, endTime := getTimeRange(schedule, run.Trip)
	c[createRunKey(schedule, run)] = cancellation{
		announcedAt: announcedAt,
		expiresAt:   max(endTime, timetable.Day).On(run.ServiceDate),
		isDeleted:   isDeleted,
	}
}

// reinstateRun removes a cancellation that was announced before announcedAt.
func (c cancellationSet) reinstateRun(schedule *timetable.Timetable, run timetable.Run, announcedAt time.Time) {
	if key := createRunKey(schedule, run); c[key].announcedAt.Before(announcedAt) {
		delete(c, key)
	}
}

// removeExpired reports whether it removed any.
func (c cancellationSet) removeExpired(now time.Time) bool {
	count := len(c)
	maps.DeleteFunc(c, func(_ runKey, entry cancellation) bool { return now.After(entry.expiresAt) })
	return len(c) < count
}

// applyTo replaces the update of each cancelled run that schedule has.
func (c cancellationSet) applyTo(updates map[timetable.Run]timetable.RunUpdate, schedule *timetable.Timetable) {
	for key, entry := range c {
		trips := schedule.FindTrips(key.tripID)
		for _, trip := range trips {
			if startTime, _ := getTimeRange(schedule, trip); len(trips) == 1 || startTime == key.startTime {
				run := timetable.Run{Trip: trip, ServiceDate: key.serviceDate}
				updates[run] = timetable.RunUpdate{Cancelled: true, Hidden: entry.isDeleted}
			}
		}
	}
}
