package shuttle_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testshuttle"
)

const visitorEmail = "visitor@example.com"

// rideTime is 79 minutes after the fixture's start time.
var rideTime = time.Date(2027, time.May, 1, 11, 0, 0, 0, clock.Tokyo)

type shuttleFixture struct {
	*apitest.Server
	vehicle shuttle.Vehicle
	userID  uuid.UUID
}

func newFixture(t *testing.T) shuttleFixture {
	t.Helper()
	server := apitest.NewServer(t)
	return shuttleFixture{
		Server:  server,
		vehicle: testshuttle.SaveService(t, server.Shuttles),
		userID:  server.SignIn(t, visitorEmail).User.ID,
	}
}

// newReplica returns a service that shares only the database and the clock with the fixture's.
func (f shuttleFixture) newReplica(mailClient *mail.Client) *shuttle.Service {
	return shuttle.NewService(shuttle.Dependencies{
		Pool: f.Pool, Clock: f.Clock, Mail: mailClient, Logger: slog.New(slog.DiscardHandler),
	})
}

func (f shuttleFixture) createBooking(t *testing.T, passengerCount int) shuttle.Booking {
	t.Helper()
	return f.submitRequest(t, testshuttle.NewRequest(rideTime, passengerCount))
}

func (f shuttleFixture) submitRequest(t *testing.T, request shuttle.Request) shuttle.Booking {
	t.Helper()
	booking, err := f.Shuttles.CreateBooking(t.Context(), f.userID, request)
	assert.NoError(t, err)
	return booking
}

func (f shuttleFixture) createPendingBooking(t *testing.T) shuttle.Booking {
	t.Helper()
	booking, err := shuttle.CreatePendingBooking(f.Shuttles, t.Context(), f.userID, testshuttle.NewRequest(rideTime, 6))
	assert.NoError(t, err)
	return booking
}

// createDueBooking returns a confirmed booking, with the clock at the start of its window.
func (f shuttleFixture) createDueBooking(t *testing.T) shuttle.Booking {
	t.Helper()
	booking := f.createBooking(t, 2)
	f.Clock.Set(t, rideTime.Format(time.RFC3339))
	return booking
}

func (f shuttleFixture) reloadBooking(t *testing.T, booking shuttle.Booking) shuttle.Booking {
	t.Helper()
	current, err := f.Shuttles.GetBookingForOperator(t.Context(), booking.ID)
	assert.NoError(t, err)
	return current
}

func (f shuttleFixture) listStops(t *testing.T) []shuttle.Stop {
	t.Helper()
	schedules, err := f.Shuttles.ListDaySchedules(t.Context(), clock.DateOf(rideTime))
	assert.NoError(t, err)
	return schedules[0].Stops
}

// runConcurrently calls run with each index below count, and counts the equal results.
func runConcurrently(count int, run func(index int) string) map[string]int {
	countByResult := map[string]int{}
	for _, result := range apitest.SendConcurrently(count, run) {
		countByResult[result]++
	}
	return countByResult
}

func describeOutcome(booking shuttle.Booking, err error) string {
	if err != nil {
		return err.Error()
	}
	return string(booking.Status)
}
