package shuttle_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testshuttle"
)

func TestThreeConcurrentRequestsFromOneUserHoldTwoBookings(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)

	outcomes := runConcurrently(3, func(index int) string {
		request := testshuttle.NewRequest(rideTime.Add(time.Duration(index)*time.Hour), 1)
		return describeOutcome(fixture.newReplica(fixture.Mail).CreateBooking(t.Context(), fixture.userID, request))
	})

	assert.Equal(t, outcomes, map[string]int{"confirmed": 2, shuttle.ErrBookingLimitReached.Error(): 1})
}

func TestConcurrentRequestsForLastSeatsConfirmOnlyOne(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.createBooking(t, 4)
	userIDs := make([]uuid.UUID, 6)
	for index := range userIDs {
		userIDs[index] = fixture.SignIn(t, fmt.Sprintf("visitor%d@example.com", index)).User.ID
	}

	outcomes := runConcurrently(len(userIDs), func(index int) string {
		request := testshuttle.NewRequest(rideTime, 2)
		return describeOutcome(fixture.newReplica(fixture.Mail).CreateBooking(t.Context(), userIDs[index], request))
	})

	assert.Equal(t, outcomes, map[string]int{"confirmed": 1, "rejected": 5})
}

func TestConcurrentRetriesCreateOneBooking(t *testing.T) {
	t.Parallel()
	fixture, request := newFixture(t), testshuttle.NewRequest(rideTime, 1)

	outcomes := runConcurrently(20, func(int) string {
		return describeOutcome(fixture.newReplica(fixture.Mail).CreateBooking(t.Context(), fixture.userID, request))
	})

	assert.Equal(t, outcomes, map[string]int{"confirmed": 20})
	assert.Equal(t, len(fixture.listStops(t)), 2)
}

func TestCancellationRacingConfirmationFreesSeats(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	for range 10 {
		booking := fixture.createPendingBooking(t)

		var group errgroup.Group
		group.Go(func() error { return fixture.Shuttles.DecidePendingBookings(t.Context()) })
		group.Go(func() error {
			_, err := fixture.Shuttles.CancelBooking(t.Context(), fixture.userID, booking.ID)
			return err
		})

		assert.NoError(t, group.Wait())
		assert.Equal(t, fixture.reloadBooking(t, booking).Status, shuttle.StatusCancelled)
	}
	assert.Equal(t, fixture.createBooking(t, 6).Status, shuttle.StatusConfirmed)
}
