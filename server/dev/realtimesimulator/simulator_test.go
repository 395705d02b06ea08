package realtimesimulator_test

import (
	"maps"
	"net/http/httptest"
	"testing"
	"time"

	"kinme.app/server/dev/realtimesimulator"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/realtime"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testfeeds"
)

type fixture struct {
	clock    *fakeclock.Clock
	schedule *timetable.Timetable
	poller   *realtime.Poller
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	feed, err := gtfs.Load(testfeeds.GetBundledDirectory() + "/" + realtimesimulator.FeedID)
	assert.NoError(t, err)
	testClock := fakeclock.New(t, "2027-05-01T10:00:00+09:00")
	server := httptest.NewServer(realtimesimulator.New(feed, testClock))
	t.Cleanup(server.Close)
	poller := realtime.NewPoller(testClock)
	poller.SetURLs(map[string][]string{realtimesimulator.FeedID: {server.URL}})
	return &fixture{testClock, timetable.New(timetable.NewFeed(realtimesimulator.FeedID, feed)), poller}
}

func (f *fixture) pollSnapshot(t *testing.T) *realtime.Snapshot {
	t.Helper()
	assert.NoError(t, f.poller.PollSources(t.Context()))
	return f.poller.UpdateSnapshot(f.schedule)
}

func TestMostRunsAreOnTimeWithSomeDelaysAndFewCancellations(t *testing.T) {
	f := newFixture(t)
	var onTimeCount, delayedCount, cancelledCount int

	for range 7 {
		for _, update := range f.pollSnapshot(t).Overlay.All() {
			switch {
			case update.Cancelled:
				cancelledCount++
			case update.Stops[0].DepartureDelay > 0:
				delayedCount++
			default:
				onTimeCount++
			}
		}
		f.clock.Advance(24 * time.Hour)
	}

	if cancelledCount == 0 || delayedCount < 3*cancelledCount || onTimeCount < 2*delayedCount {
		t.Errorf("%d runs on time, %d delayed, %d cancelled", onTimeCount, delayedCount, cancelledCount)
	}
}

func TestRunKeepsItsUpdateAsTimePasses(t *testing.T) {
	f := newFixture(t)
	earlierUpdates := maps.Collect(f.pollSnapshot(t).Overlay.All())

	f.clock.Advance(30 * time.Minute)

	comparedCount := 0
	for run, actual := range f.pollSnapshot(t).Overlay.All() {
		if expected, exists := earlierUpdates[run]; exists {
			assert.Equal(t, actual, expected)
			comparedCount++
		}
	}
	if comparedCount == 0 {
		t.Error("the two snapshots have no run in common")
	}
}

func TestAlertIsBilingual(t *testing.T) {
	f := newFixture(t)

	alerts := f.pollSnapshot(t).ListAlerts(f.clock.Now())

	assert.Equal(t, len(alerts), 1)
	assert.Equal(t, alerts[0].Title, locale.Text{En: "Roadworks near Cape Irozaki", Ja: "石廊崎付近で道路工事"})
}

func TestAlertConcernsOnlyCapeIrozakiLine(t *testing.T) {
	f := newFixture(t)

	snapshot := f.pollSnapshot(t)

	routeIDs := map[string]bool{}
	for run := range snapshot.Overlay.All() {
		if len(snapshot.FindDepartureAlertIDs(run, 0)) > 0 {
			routeIDs[f.schedule.GetRoute(run.Trip).ID] = true
		}
	}
	assert.Equal(t, routeIDs, map[string]bool{"izu:S30": true})
}
