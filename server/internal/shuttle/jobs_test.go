package shuttle_test

import (
	"testing"
	"time"

	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/assert"
)

func TestJobConfirmsBookingLeftPending(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking := fixture.createPendingBooking(t)

	fixture.RunJobs(t)

	assert.Equal(t, fixture.reloadBooking(t, booking).Status, shuttle.StatusConfirmed)
}

func TestJobRejectsBookingPendingForFiveMinutes(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking := fixture.createPendingBooking(t)
	fixture.Clock.Advance(5 * time.Minute)

	fixture.RunJobs(t)

	assert.Equal(t, fixture.reloadBooking(t, booking).RejectReason, shuttle.RejectReasonTimedOut)
}

func TestJobRejectsPendingBookingThatNewZoneExcludes(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking := fixture.createPendingBooking(t)
	assert.NoError(t, fixture.Shuttles.SaveSettings(t.Context(), newSettingsWithoutAquarium()))

	fixture.RunJobs(t)

	assert.Equal(t, fixture.reloadBooking(t, booking).Status, shuttle.StatusRejected)
}

func TestRideCompletesSixtyMinutesAfterItsWindow(t *testing.T) {
	t.Parallel()
	for timestamp, expected := range map[string]shuttle.Status{
		"2027-05-01T12:09:59+09:00": shuttle.StatusConfirmed,
		"2027-05-01T12:10:00+09:00": shuttle.StatusCompleted,
	} {
		fixture := newFixture(t)
		booking := fixture.createBooking(t, 1)
		fixture.Clock.Set(t, timestamp)

		fixture.RunJobs(t)

		assert.Equal(t, fixture.reloadBooking(t, booking).Status, expected)
	}
}
