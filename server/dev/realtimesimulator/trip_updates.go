package realtimesimulator

import (
	"crypto/sha256"
	"fmt"
	"math/rand/v2"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/timetable"
)

const (
	// predictionHorizon is how long before its first departure a run appears in the feed.
	predictionHorizon = 2 * timetable.Hour
	minDelayMinutes   = 2
	maxDelayMinutes   = 6

	delayedTrainPercent = 10
	delayedBusPercent   = 25
	cancelledBusPercent = 3
	// latestCancelledStart spares the last buses of the day.
	latestCancelledStart = 15 * timetable.Hour
)

func (s *Simulator) createTripUpdates(now time.Time) []*gtfsrt.FeedEntity {
	var entities []*gtfsrt.FeedEntity
	today := clock.DateOf(now)
	for _, date := range []clock.Date{today.AddDays(-1), today} {
		elapsed := timetable.ToSeconds(now.Sub(date.Start()))
		for index, trip := range s.schedule.Trips {
			run := timetable.Run{Trip: timetable.TripIndex(index), ServiceDate: date}
			start, end := trip.Times[0].Departure, trip.Times[len(trip.Times)-1].Arrival
			isCurrent := elapsed >= start-predictionHorizon && elapsed <= end+maxDelayMinutes*timetable.Minute
			if isCurrent && s.schedule.IsScheduled(run) {
				entities = append(entities, s.createTripUpdate(run))
			}
		}
	}
	return entities
}

func (s *Simulator) createTripUpdate(run timetable.Run) *gtfsrt.FeedEntity {
	trip := s.schedule.Trips[run.Trip]
	start := trip.Times[0].Departure
	descriptor := &gtfsrt.TripDescriptor{
		TripId:    new(getGTFSID(trip.ID)),
		StartDate: new(run.ServiceDate.Start().Format("20060102")),
		StartTime: new(gtfs.FormatTime(int32(start))),
	}
	entityID := fmt.Sprintf("%s %s %s", descriptor.GetTripId(), descriptor.GetStartDate(), descriptor.GetStartTime())
	entity := &gtfsrt.FeedEntity{Id: &entityID, TripUpdate: &gtfsrt.TripUpdate{Trip: descriptor}}
	random := rand.New(rand.NewChaCha8(sha256.Sum256([]byte(entityID))))

	delayedPercent := delayedTrainPercent
	if s.schedule.GetRoute(run.Trip).Mode == routing.ModeBus {
		if random.IntN(100) < cancelledBusPercent && start <= latestCancelledStart {
			descriptor.ScheduleRelationship = gtfsrt.TripDescriptor_CANCELED.Enum()
			return entity
		}
		delayedPercent = delayedBusPercent
	}
	var delaySec int32
	if random.IntN(100) < delayedPercent {
		delaySec = 60 * (minDelayMinutes + random.Int32N(maxDelayMinutes-minDelayMinutes+1))
	}
	entity.TripUpdate.StopTimeUpdate = []*gtfsrt.TripUpdate_StopTimeUpdate{{
		StopSequence: new(s.schedule.GetVariant(run.Trip).Stops[0].Sequence),
		Departure:    &gtfsrt.TripUpdate_StopTimeEvent{Delay: &delaySec},
	}}
	return entity
}
