package realtime_test

import (
	"maps"
	"os"
	"slices"
	"testing"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/proto"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/realtime"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
)

// pollPublishedMessage applies a published message to its feed at the time of its header.
func (f *fixture) pollPublishedMessage(
	t *testing.T, feedName, messageName string,
) (*gtfsrt.FeedMessage, *realtime.Snapshot) {
	t.Helper()
	feed, err := gtfs.Load(testfeeds.GetPublishedPath(t, feedName+".zip"))
	assert.NoError(t, err)
	f.setFeed(feed)
	body, err := os.ReadFile(testfeeds.GetPublishedPath(t, "realtime/"+messageName+".pb"))
	assert.NoError(t, err)
	var message gtfsrt.FeedMessage
	assert.NoError(t, proto.Unmarshal(body, &message))
	f.clock.Set(t, time.Unix(int64(message.GetHeader().GetTimestamp()), 0).Format(time.RFC3339))
	return &message, f.pollBody(t, body)
}

func (f *fixture) findPublishedRun(t *testing.T, descriptor *gtfsrt.TripDescriptor, date clock.Date) timetable.Run {
	t.Helper()
	trips := f.schedule.FindTrips(timetable.FormatID(feedID, descriptor.GetTripId()))
	if len(trips) != 1 {
		t.Fatalf("trip_id %q matches %d trips, expected 1", descriptor.GetTripId(), len(trips))
	}
	return timetable.Run{Trip: trips[0], ServiceDate: date}
}

func TestPublishedTripUpdatesApplyToEveryTrip(t *testing.T) {
	for feedName, expectedCount := range map[string]int{"hiroden": 154, "hirobus": 59} {
		t.Run(feedName, func(t *testing.T) {
			_, snapshot := newFixture(t, nil).pollPublishedMessage(t, feedName, feedName+"-trip-updates")

			isLive := func(stop timetable.StopUpdate) bool { return stop.State == timetable.StopLive }
			liveCount := 0
			for _, update := range snapshot.Overlay.All() {
				if slices.ContainsFunc(update.Stops, isLive) {
					liveCount++
				}
			}
			assert.Equal(t, liveCount, expectedCount)
		})
	}
}

func TestPublishedHeaderOnlyMessageUpdatesNothing(t *testing.T) {
	_, snapshot := newFixture(t, nil).pollPublishedMessage(t, "hirobus", "header-only")

	assert.Equal(t, maps.Collect(snapshot.Overlay.All()), nil)
}

func TestPublishedAlertsMatchTheirTrips(t *testing.T) {
	fixture := newFixture(t, nil)

	message, snapshot := fixture.pollPublishedMessage(t, "hiroden", "hiroden-alerts")

	matchCount := 0
	for _, entity := range message.GetEntity() {
		trip := entity.GetAlert().GetInformedEntity()[0].GetTrip()
		run := fixture.findPublishedRun(t, trip, clock.DateOf(fixture.clock.Now()))
		matchCount += len(snapshot.FindRideAlertIDs(run, 0, len(fixture.schedule.Trips[run.Trip].Times)-1))
	}
	assert.Equal(t, matchCount, 36)
}
