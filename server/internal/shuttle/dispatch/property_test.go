package dispatch_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/shuttle/dispatch"
)

const randomDayCount = 16

// runRandomDays calls submitRequest for every request of several seeded days. Between requests the
// clock advances and random rides are cancelled.
func runRandomDays(t *testing.T, submitRequest func(t *testing.T, fleet *fleet, request dispatch.Request)) {
	t.Helper()
	for seed := range uint64(randomDayCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			random := rand.New(rand.NewPCG(seed, 0))
			fleet := newFleet([]int{6, 4, 8}[:1+random.IntN(3)]...)
			for ; fleet.now.Before(getTime(17, 0)); fleet.now = fleet.now.Add(time.Duration(random.IntN(600)) * time.Second) {
				submitRequest(t, fleet, newRandomRequest(random, fleet.now))
				unfinished := slices.DeleteFunc(fleet.listRides(), func(ride dispatch.Ride) bool {
					return ride.DropoffTime.Before(fleet.now)
				})
				if len(unfinished) > 0 && random.IntN(6) == 0 {
					fleet.removeRide(unfinished[random.IntN(len(unfinished))].BookingID)
				}
			}
		})
	}
}

func newRandomRequest(random *rand.Rand, now time.Time) dispatch.Request {
	request := newRequest(random.IntN(9), random.IntN(9), 1+random.IntN(4), now)
	request.Ride.Pickup.Lng += random.Float64() * 0.01
	request.Ride.Dropoff.Lng += random.Float64() * 0.01
	if request.IsImmediate = random.IntN(3) == 0; !request.IsImmediate {
		request.Ride.WindowStart = now.Add(time.Duration(random.IntN(90)) * time.Minute)
	}
	return request
}

func TestRandomDaysKeepEveryPromise(t *testing.T) {
	sharedRideCount := 0
	runRandomDays(t, func(t *testing.T, fleet *fleet, request dispatch.Request) {
		t.Helper()
		fleet.submitRequest(request)

		for _, schedule := range fleet.schedules {
			checkDriveDurations(t, schedule)
			for _, ride := range schedule.Rides {
				checkRideTimes(t, ride)
				onBoardCount := countPassengersAt(schedule, ride.PickupTime)
				if onBoardCount > schedule.SeatCount {
					t.Fatalf("%d passengers at %s, expected at most %d", onBoardCount, ride.PickupTime, schedule.SeatCount)
				}
				if onBoardCount > ride.PassengerCount {
					sharedRideCount++
				}
			}
		}
	})
	if sharedRideCount == 0 {
		t.Error("no ride was shared, so the seat and sharing limits were not exercised")
	}
}

func TestRandomDaysNeverMoveWindowOrPastStop(t *testing.T) {
	runRandomDays(t, func(t *testing.T, fleet *fleet, request dispatch.Request) {
		t.Helper()
		previousRides := fleet.listRides()
		movesInPast := func(before, after time.Time) bool {
			return !before.Equal(after) && (!before.After(fleet.now) || !after.After(fleet.now))
		}

		insertion := fleet.submitRequest(request).Insertion

		if insertion == nil {
			return
		}
		for _, after := range insertion.MovedRides {
			hasID := func(ride dispatch.Ride) bool { return ride.BookingID == after.BookingID }
			before := previousRides[slices.IndexFunc(previousRides, hasID)]
			if !before.WindowStart.Equal(after.WindowStart) ||
				movesInPast(before.PickupTime, after.PickupTime) || movesInPast(before.DropoffTime, after.DropoffTime) {
				t.Fatalf("at %s ride %+v became %+v", fleet.now, before, after)
			}
		}
	})
}

func TestRandomDaysOfferOnlyAlternativesThatStayBookable(t *testing.T) {
	runRandomDays(t, func(t *testing.T, fleet *fleet, request dispatch.Request) {
		t.Helper()
		alternativeTime := fleet.submitRequest(request).AlternativeTime

		if alternativeTime == nil {
			return
		}
		request.Ride.WindowStart, request.IsImmediate = *alternativeTime, false
		for _, delay := range []time.Duration{0, 20 * time.Second, dispatch.AlternativeValidity} {
			if dispatch.Decide(fleet.schedules, request, fleet.now.Add(delay)).Insertion == nil {
				t.Fatalf("alternative %s offered at %s was rejected %s later", alternativeTime, fleet.now, delay)
			}
		}
	})
}

func countPassengersAt(schedule dispatch.Schedule, instant time.Time) int {
	count := 0
	for _, ride := range schedule.Rides {
		if !instant.Before(ride.PickupTime) && !instant.After(ride.DropoffTime) {
			count += ride.PassengerCount
		}
	}
	return count
}

func checkRideTimes(t *testing.T, ride dispatch.Ride) {
	t.Helper()
	if wait := ride.PickupTime.Sub(ride.WindowStart); wait < 0 || wait > 10*time.Minute {
		t.Fatalf("pickup is %s after the window's start, expected 0 to 10 minutes", wait)
	}
	delay := ride.DropoffTime.Sub(ride.PickupTime) - geo.EstimateDrive(ride.Pickup, ride.Dropoff).Duration
	if delay < 0 || delay > 10*time.Minute {
		t.Fatalf("ride is %s longer than the direct drive, expected 0 to 10 minutes", delay)
	}
}

func checkDriveDurations(t *testing.T, schedule dispatch.Schedule) {
	t.Helper()
	stops := schedule.ListStops()
	for index := 1; index < len(stops); index++ {
		from, to := stops[index-1], stops[index]
		if drive := geo.EstimateDrive(from.Position, to.Position).Duration; to.Time.Sub(from.Time) < drive {
			t.Fatalf("stops at %s and %s are closer than their drive of %s", from.Time, to.Time, drive)
		}
	}
}
