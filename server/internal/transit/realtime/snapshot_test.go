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
			fixture := newFixture(t, nil)

			fixture.pollBody(t, encodeMessage(t, fixture.clock.Now().Add(offset), delayedTrip))

			assert.Equal(t, fixture.describeRun(0, today), "scheduled")
		})
	}
}

func TestDelayExpires180SecondsAfterHeaderTimestamp(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, delayedTrip)

	fixture.clock.Advance(180 * time.Second)
	atLimit := fixture.describeRun(0, today)
	fixture.clock.Advance(time.Second)

	assert.Equal(t, []string{atLimit, fixture.describeRun(0, today)}, []string{"480 480 480", "scheduled"})
}

func TestDelayAbsentFromNextMessageIsGone(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, delayedTrip)

	fixture.pollEntities(t)

	assert.Equal(t, fixture.describeRun(0, today), "scheduled")
}

func TestOlderMessageDoesNotReplaceNewerOne(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, delayedTrip)

	fixture.pollBody(t, encodeMessage(t, fixture.clock.Now().Add(-time.Minute)))

	assert.Equal(t, fixture.describeRun(0, today), "480 480 480")
}

func TestDeletedTripIsCancelled(t *testing.T) {
	fixture := newFixture(t, nil)

	fixture.pollEntities(t, formatUpdate(`trip_id: "T1" schedule_relationship: 7`))

	assert.Equal(t, fixture.describeRun(0, today), "cancelled")
}

func TestCancellationStaysForItsServiceDay(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, cancelledTrip)
	fixture.pollEntities(t)

	fixture.clock.Set(t, "2027-05-01T23:59:00+09:00")

	assert.Equal(t, fixture.describeRun(0, today), "cancelled")
}

func TestCancellationIsRemovedAfterItsServiceDay(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, cancelledTrip)

	fixture.clock.Set(t, "2027-05-02T09:00:00+09:00")

	assert.Equal(t, fixture.listUpdatedRuns(fixture.poller.UpdateSnapshot(fixture.schedule)), nil)
}

func TestLaterPredictionReinstatesCancelledRun(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, cancelledTrip)

	fixture.pollEntities(t, delayedTrip)

	assert.Equal(t, fixture.describeRun(0, today), "480 480 480")
}

func TestCancellationFollowsItsTripAcrossReload(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, cancelledTrip)
	fixture.pollEntities(t)
	overlay := createStopTimes("T0,9:00,,A,1", "T0,9:10,,B,2", "T1,10:05,,A,1", "T1,10:15,,B,2")
	overlay["trips.txt"] = gtfstest.JoinRows("route_id,service_id,trip_id", "R1,daily,T0", "R1,daily,T1")

	fixture.setFeed(gtfstest.LoadFeed(t, overlay))

	actual := []string{fixture.describeRun(0, today), fixture.describeRun(1, today)}
	assert.Equal(t, actual, []string{"scheduled", "cancelled"})
}

func TestUnchangedMessageKeepsSameSnapshot(t *testing.T) {
	fixture := newFixture(t, nil)
	body := encodeMessage(t, fixture.clock.Now(), delayedTrip)

	first, second := fixture.pollBody(t, body), fixture.pollBody(t, body)

	if first != second {
		t.Error("UpdateSnapshot returned a new snapshot, expected the same pointer")
	}
}

func TestFeedTimestampIsHeaderTimestamp(t *testing.T) {
	fixture := newFixture(t, nil)
	expected := fixture.clock.Now().Add(-time.Hour)

	actual, hasSource := fixture.pollBody(t, encodeMessage(t, expected)).GetFeedTimestamp(feedID)

	assert.Equal(t, actual, expected)
	assert.Equal(t, hasSource, true)
}
