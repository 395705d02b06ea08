package shuttle_test

import (
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakesmtp"
)

func TestRepeatedCancellationSucceeds(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking := fixture.createBooking(t, 1)

	for range 2 {
		outcome := describeOutcome(fixture.Shuttles.CancelBooking(t.Context(), fixture.userID, booking.ID))

		assert.Equal(t, outcome, "cancelled")
	}
}

func TestCancellationAfterPickupIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking, err := fixture.Shuttles.MarkPickedUp(t.Context(), fixture.createDueBooking(t).ID)
	assert.NoError(t, err)

	_, err = fixture.Shuttles.CancelBooking(t.Context(), fixture.userID, booking.ID)

	assert.ErrorIs(t, err, shuttle.ErrCancellationNotAllowed)
}

func TestOperatorCancellationRequiresNote(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)

	_, err := fixture.Shuttles.CancelByOperator(t.Context(), fixture.createBooking(t, 1).ID, " ")

	assert.FieldError(t, err, "note")
}

func TestOperatorCancellationMailsVisitorInTheirLanguage(t *testing.T) {
	t.Parallel()
	for language, expected := range map[locale.Language]string{
		locale.English:  "Sat 1 May, 11:00 (Japan time)\nPickup: Izukyu-Shimoda\nDrop-off: Shimoda Aquarium\nReason: 100% fog",
		locale.Japanese: "5月1日 11:00\n乗車場所：伊豆急下田\n降車場所：下田海中水族館\n理由：100% fog",
	} {
		fixture := newFixture(t)
		_, err := fixture.Accounts.UpdateUser(t.Context(), fixture.userID, account.UserUpdate{Language: &language})
		assert.NoError(t, err)

		_, err = fixture.Shuttles.CancelByOperator(t.Context(), fixture.createBooking(t, 1).ID, "100% fog")

		assert.NoError(t, err)
		if actual := fixture.Inbox.ListMessages(visitorEmail)[0].Text; !strings.Contains(actual, expected) {
			t.Errorf("mail = %q, expected it to contain %q", actual, expected)
		}
	}
}

func (f shuttleFixture) cancelDuringSMTPOutage(t *testing.T) {
	t.Helper()
	stoppedInbox, err := fakesmtp.Start(t.Context())
	assert.NoError(t, err)
	stoppedInbox.Close()
	failingClient, err := mail.NewClient(stoppedInbox.URL, f.Config.MailFrom)
	assert.NoError(t, err)
	_, err = f.newReplica(failingClient).CancelByOperator(t.Context(), f.createBooking(t, 1).ID, "Fog")
	assert.NoError(t, err)
}

func TestFailedCancellationMailIsSentOnceByJob(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.cancelDuringSMTPOutage(t)
	previousCount := len(fixture.Inbox.ListMessages(visitorEmail))

	for range 2 {
		fixture.Clock.Advance(time.Minute)
		fixture.RunJobs(t)
	}

	assert.Equal(t, len(fixture.Inbox.ListMessages(visitorEmail)), previousCount+1)
}

func TestFailedCancellationMailIsAbandonedOneDayAfterRequestedTime(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.cancelDuringSMTPOutage(t)
	expected := fixture.Inbox.ListMessages(visitorEmail)

	fixture.Clock.Set(t, rideTime.Add(24*time.Hour).Format(time.RFC3339))
	fixture.RunJobs(t)

	assert.Equal(t, fixture.Inbox.ListMessages(visitorEmail), expected)
}

func TestDeleteUserBookingsEmptiesSchedule(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.createBooking(t, 6)

	err := pgx.BeginFunc(t.Context(), fixture.Pool, func(tx pgx.Tx) error {
		return shuttle.DeleteUserBookings(t.Context(), tx, fixture.userID)
	})

	assert.NoError(t, err)
	assert.Equal(t, fixture.listStops(t), nil)
}
