package shuttle_test

import (
	"testing"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testshuttle"
)

// insertRejectedBookings gives the fixture's user totalCount bookings, of which one is confirmed.
func (f shuttleFixture) insertRejectedBookings(t *testing.T, totalCount int) {
	t.Helper()
	f.createBooking(t, 1)
	_, err := f.Pool.Exec(t.Context(), `
		INSERT INTO shuttle_bookings (id, user_id, idempotency_key, pickup, dropoff, passenger_count, requested_time,
			is_immediate, status, created_at)
		SELECT gen_random_uuid(), user_id, number::text, pickup, dropoff, 1, requested_time, false, 'rejected', created_at
		FROM shuttle_bookings, generate_series(2, $1::int) AS number`, totalCount)
	assert.NoError(t, err)
}

func TestBoundaryTimesAreAccepted(t *testing.T) {
	t.Parallel()
	for name, timestamp := range map[string]string{
		"opening":          "2027-05-02T09:00:00+09:00",
		"closing":          "2027-05-01T17:00:00+09:00",
		"seven days ahead": "2027-05-08T09:41:00+09:00",
		"just passed":      "2027-05-01T09:40:00+09:00",
	} {
		t.Run(name, func(t *testing.T) {
			booking := newFixture(t).submitRequest(t, testshuttle.NewRequest(fakeclock.ParseTime(t, timestamp), 1))

			assert.Equal(t, booking.Status, shuttle.StatusConfirmed)
		})
	}
}

func TestImmediateRequestOutsideHoursIsRefused(t *testing.T) {
	t.Parallel()
	fixture, request := newFixture(t), testshuttle.NewRequest(rideTime, 1)
	request.RequestedTime = nil
	fixture.Clock.Set(t, "2027-05-01T17:00:01+09:00")

	_, err := fixture.Shuttles.CreateBooking(t.Context(), fixture.userID, request)

	assert.ErrorIs(t, err, shuttle.ErrOutsideServiceHours)
}

func TestRetryAfterClosingReturnsOriginalBooking(t *testing.T) {
	t.Parallel()
	fixture, request := newFixture(t), testshuttle.NewRequest(rideTime, 1)
	request.RequestedTime = nil
	expected := fixture.submitRequest(t, request)
	fixture.Clock.Set(t, "2027-05-01T18:00:00+09:00")

	assert.Equal(t, fixture.submitRequest(t, request), expected)
}

func TestRetryWithFractionalSecondsMatchesItsBooking(t *testing.T) {
	t.Parallel()
	fixture, request := newFixture(t), testshuttle.NewRequest(rideTime.Add(123456789*time.Nanosecond), 1)
	expected := fixture.submitRequest(t, request)

	assert.Equal(t, fixture.submitRequest(t, request), expected)
}

func TestIdempotencyKeyWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	fixture, original := newFixture(t), testshuttle.NewRequest(rideTime, 1)
	fixture.submitRequest(t, original)
	for name, change := range map[string]func(*shuttle.Request){
		"passengers": func(r *shuttle.Request) { r.PassengerCount = 2 },
		"pickup":     func(r *shuttle.Request) { r.Pickup.Lat += 0.001 },
		"time":       func(r *shuttle.Request) { r.RequestedTime = new(rideTime.Add(time.Minute)) },
		"now":        func(r *shuttle.Request) { r.RequestedTime = nil },
	} {
		t.Run(name, func(t *testing.T) {
			request := original
			change(&request)

			_, err := fixture.Shuttles.CreateBooking(t.Context(), fixture.userID, request)

			assert.ErrorIs(t, err, apperror.ErrIdempotencyKeyReused)
		})
	}
}

func TestIdempotencyKeyIsScopedToUser(t *testing.T) {
	t.Parallel()
	fixture, request := newFixture(t), testshuttle.NewRequest(rideTime, 1)
	fixture.submitRequest(t, request)
	otherUserID := fixture.SignIn(t, "other@example.com").User.ID

	booking, err := fixture.Shuttles.CreateBooking(t.Context(), otherUserID, request)

	assert.NoError(t, err)
	assert.Equal(t, booking.UserID, otherUserID)
}

func TestDailyRequestLimitIsEnforced(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.insertRejectedBookings(t, shuttle.MaxDailyRequestCount)

	_, err := fixture.Shuttles.CreateBooking(t.Context(), fixture.userID, testshuttle.NewRequest(rideTime, 1))

	assert.ErrorIs(t, err, apperror.ErrRateLimited)
}

func TestBookingListContinuesAtCursor(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.insertRejectedBookings(t, pagination.PageSize+1)
	firstPage, err := fixture.Shuttles.ListBookings(t.Context(), fixture.userID, "")
	assert.NoError(t, err)

	secondPage, err := fixture.Shuttles.ListBookings(t.Context(), fixture.userID, firstPage.NextCursor)

	assert.NoError(t, err)
	assert.Equal(t, len(secondPage.Items), 1)
}
