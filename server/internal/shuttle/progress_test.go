package shuttle_test

import (
	"context"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/assert"
)

func TestDayScheduleListsStopsInDrivingOrder(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.createBooking(t, 2)
	fixture.createBooking(t, 3)

	var actual []string
	for _, stop := range fixture.listStops(t) {
		actual = append(actual, fmt.Sprintf("%s %s, %s, %d on board",
			clock.TimeOfDayOf(stop.Time), stop.Point.Label, stop.VisitorName, stop.OnBoardCount))
	}

	assert.Equal(t, actual, []string{
		"11:00 Izukyu-Shimoda, visitor, 2 on board",
		"11:01 Izukyu-Shimoda, visitor, 5 on board",
		"11:08 Shimoda Aquarium, visitor, 3 on board",
		"11:09 Shimoda Aquarium, visitor, 0 on board",
	})
}

func TestRepeatedPickupKeepsFirstTime(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking, err := fixture.Shuttles.MarkPickedUp(t.Context(), fixture.createDueBooking(t).ID)
	assert.NoError(t, err)
	fixture.Clock.Advance(time.Minute)

	booking, err = fixture.Shuttles.MarkPickedUp(t.Context(), booking.ID)

	assert.NoError(t, err)
	assert.Equal(t, booking.PickedUpAt, &rideTime)
}

func TestMarkCompletedEndsBooking(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)

	outcome := describeOutcome(fixture.Shuttles.MarkCompleted(t.Context(), fixture.createDueBooking(t).ID))

	assert.Equal(t, outcome, "completed")
}

func TestNoShowCancelsBookingWithReason(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)

	booking, err := fixture.Shuttles.MarkNoShow(t.Context(), fixture.createDueBooking(t).ID)

	assert.Equal(t, describeOutcome(booking, err), "cancelled")
	assert.Equal(t, booking.CancelReason, shuttle.CancelReasonNoShow)
}

func TestRideCannotBeMarkedLongBeforeItsWindow(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking := fixture.createBooking(t, 1)

	for _, markRide := range []func(context.Context, uuid.UUID) (shuttle.Booking, error){
		fixture.Shuttles.MarkPickedUp, fixture.Shuttles.MarkCompleted, fixture.Shuttles.MarkNoShow,
	} {
		_, err := markRide(t.Context(), booking.ID)

		assert.ErrorIs(t, err, apperror.ErrConflict)
	}
}

func TestCancelledRideCannotBePickedUp(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking, err := fixture.Shuttles.CancelBooking(t.Context(), fixture.userID, fixture.createDueBooking(t).ID)
	assert.NoError(t, err)

	_, err = fixture.Shuttles.MarkPickedUp(t.Context(), booking.ID)

	assert.ErrorIs(t, err, apperror.ErrConflict)
}
