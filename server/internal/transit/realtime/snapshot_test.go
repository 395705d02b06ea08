package realtime_test

import (
	"testing"
	"time"

	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func TestHeaderFarFromNowGivesScheduledTimes(t *testing.T) {
	for _, offset := range []time.Duration{-10 * time.Minute, 9 * time.Hour} {
		t.Run(offset.String(), func(t *testing.T) {
			f := newFixture(t, nil)

			f.pollBody(t, encodeMessage(t, f.clock.Now().Add(offset), delayedTrip))

			assert.Equal(t, f.describeRun(0, today), "scheduled")
		})
	}
}

func TestDelayExpires180SecondsAfterHeaderTimestamp(t *testing.T) {
	f := newFixture(t, nil)
	f.pollEntities(t, delayedTrip)

	f.clock.Advance(180 * time.Second)
	atLimit := f.describeRun(0, today)
	f.clock.Advance(time.Second)

	assert.Equal(t, []string{atLimit, f.describeRun(0, today)}, []string{"480 480 480", "scheduled"})
}

func TestDelayAbsentFromNextMessageIsGone(t *testing.T) {
	f := newFixture(t, nil)
	f.pollEntities(t, delayedTrip)

	f.pollEntities(t)

	assert.Equal(t, f.describeRun(0, today), "scheduled")
}

func TestOlderMessageDoesNotReplaceNewerOne(t *testing.T) {
	f := newFixture(t, nil)
	f.pollEntities(t, delayedTrip)

	f.pollBody(t, encodeMessage(t, f.clock.Now().Add(-time.Minute)))

	assert.Equal(t, f.describeRun(0, today), "480 480 480")
}

func TestDeletedTripIsCancelled(t *testing.T) {
	f := newFixture(t, nil)

	f.pollEntities(t, formatUpdate(`trip_id: "T1" schedule_relationship: 7`))

	assert.Equal(t, f.describeRun(0, today), "cancelled")
}

func TestCancellationStaysForItsServiceDay(t *testing.T) {
	f := newFixture(t, nil)
	f.pollEntities(t, cancelledTrip)
	f.pollEntities(t)

	f.clock.Set(t, "2027-05-01T23:59:00+09:00")

	assert.Equal(t, f.describeRun(0, today), "cancelled")
}

func TestCancellationIsRemovedAfterItsServiceDay(t *testing.T) {
	f := newFixture(t, nil)
	f.pollEntities(t, cancelledTrip)

	f.clock.Set(t, "2027-05-02T09:00:00+09:00")

	assert.Equal(t, f.listUpdatedRuns(f.poller.UpdateSnapshot(f.schedule)), nil)
}

func TestLaterPredictionReinstatesCancelledRun(t *testing.T) {
	f := newFixture(t, nil)
	f.pollEntities(t, cancelledTrip)

	f.pollEntities(t, delayedTrip)

	assert.Equal(t, f.describeRun(0, today), "480 480 480")
}

func TestCancellationFollowsItsTripAcrossReload(t *testing.T) {
	f := newFixture(t, nil)
	f.pollEntities(t, cancelledTrip)
	f.pollEntities(t)
	overlay := createStopTimes("T0,9:00,,A,1", "T0,9:10,,B,2", "T1,10:05,,A,1", "T1,10:15,,B,2")
	overlay["trips.txt"] = gtfstest.JoinRows("route_id,service_id,trip_id", "R1,daily,T0", "R1,daily,T1")

	f.setFeed(gtfstest.LoadFeed(t, overlay))

	assert.Equal(t, []string{f.describeRun(0, today), f.describeRun(1, today)}, []string{"scheduled", "cancelled"})
}

func TestUnchangedMessageKeepsSameSnapshot(t *testing.T) {
	f := newFixture(t, nil)
	body := encodeMessage(t, f.clock.Now(), delayedTrip)

	first, second := f.pollBody(t, body), f.pollBody(t, body)

	if first != second {
		t.Error("UpdateSnapshot returned a new snapshot, expected the same pointer")
	}
}

func TestFeedTimestampIsHeaderTimestamp(t *testing.T) {
	f := newFixture(t, nil)
	expected := f.clock.Now().Add(-time.Hour)

	actual, hasSource := f.pollBody(t, encodeMessage(t, expected)).GetFeedTimestamp(feedID)

	assert.Equal(t, actual, expected)
	assert.Equal(t, hasSource, true)
}
