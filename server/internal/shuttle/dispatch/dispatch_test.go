package dispatch_test

import (
	"testing"
	"time"

	"kinme.app/server/internal/shuttle/dispatch"
	"kinme.app/server/test/assert"
)

func TestIdleVehiclePicksUpAtRequestedTime(t *testing.T) {
	insertion := newFleet(6).confirmRequest(t, newRequest(2, 8, 1, getTime(10, 0)))

	assert.Equal(t, formatPlannedTimes(insertion.Ride), "10:00-10:07")
}

func TestSharingIsCheaperThanSecondVehicle(t *testing.T) {
	fleet := newFleet(6, 6)
	first := fleet.confirmRequest(t, newRequest(0, 10, 3, getTime(10, 0)))

	second := fleet.confirmRequest(t, newRequest(2, 8, 3, getTime(10, 0)))

	assert.Equal(t, second.VehicleID, first.VehicleID)
	assert.Equal(t, second.AddedDriveDuration, 2*time.Minute)
}

func TestSharingDelaysExistingDropoff(t *testing.T) {
	fleet := newFleet(6)
	fleet.confirmRequest(t, newRequest(0, 10, 3, getTime(10, 0)))

	insertion := fleet.confirmRequest(t, newRequest(2, 8, 3, getTime(10, 0)))

	assert.Equal(t, formatPlannedTimes(insertion.MovedRides[0]), "10:00-10:13")
}

func TestFullVehicleIsNotShared(t *testing.T) {
	fleet := newFleet(6, 6)
	fleet.confirmRequest(t, newRequest(0, 10, 4, getTime(10, 0)))

	insertion := fleet.confirmRequest(t, newRequest(2, 8, 3, getTime(10, 0)))

	assert.Equal(t, insertion.VehicleID, fleet.schedules[1].VehicleID)
}

func TestSharingAddsAtMostTenMinutes(t *testing.T) {
	// The first ride is under way, and ends at 10:21. Turning back by 4 adds 10 minutes, and by 5 adds 12.
	for pickupOffset, expectsInsertion := range map[int]bool{-4: true, -5: false} {
		fleet := newFleet(6)
		fleet.confirmRequest(t, newRequest(0, 20, 1, getTime(10, 0)))
		fleet.now = getTime(10, 0)

		decision := fleet.submitRequest(newRequest(pickupOffset, 5, 1, getTime(10, 0)))

		assert.Equal(t, decision.Insertion != nil, expectsInsertion)
	}
}

func TestPickupIsPostponedWithinItsWindowToKeepRideShort(t *testing.T) {
	fleet := newFleet(6)
	fleet.confirmRequest(t, newRequest(0, 20, 1, getTime(10, 0)))

	insertion := fleet.confirmRequest(t, newRequest(0, 20, 1, getTime(10, 15)))

	assert.Equal(t, formatPlannedTimes(insertion.MovedRides[0]), "10:05-10:36")
}

func TestServedPickupIsNotPostponed(t *testing.T) {
	fleet := newFleet(6)
	fleet.confirmRequest(t, newRequest(0, 20, 1, getTime(10, 0)))
	fleet.schedules[0].Rides[0].IsPickedUp = true

	assert.Equal(t, fleet.submitRequest(newRequest(0, 20, 1, getTime(10, 15))).Insertion, nil)
}

func TestVehicleIsNotDivertedFromStopItIsDrivingTo(t *testing.T) {
	fleet := newFleet(6)
	fleet.confirmRequest(t, newRequest(0, 6, 1, getTime(10, 0)))
	fleet.now = getTime(10, 2)

	insertion := fleet.confirmRequest(t, newRequest(4, 6, 1, fleet.now))

	assert.Equal(t, formatPlannedTimes(insertion.Ride), "10:10-10:13")
}

func TestVehicleLeavesNoEarlierThanNow(t *testing.T) {
	fleet := newFleet(6)
	fleet.now = getTime(10, 0)

	insertion := fleet.confirmRequest(t, newRequest(5, 0, 1, fleet.now))

	assert.Equal(t, formatPlannedTimes(insertion.Ride), "10:06-10:12")
}

func TestImmediateRequestGetsFirstFeasibleWindow(t *testing.T) {
	fleet := newFleet(6)
	fleet.now = getTime(10, 0)
	request := newRequest(14, 0, 1, fleet.now)
	request.IsImmediate = true

	assert.Equal(t, fleet.confirmRequest(t, request).Ride.WindowStart, getTime(10, 5))
}

func TestRideOfAnotherDateKeepsItsTimes(t *testing.T) {
	fleet := newFleet(6)
	afterMidnight, beforeMidnight := newRequest(0, 20, 1, getTime(24, 0)), newRequest(0, 19, 1, getTime(23, 59))
	afterMidnight.EarliestStart, afterMidnight.LatestStart = getTime(24, 0), getTime(25, 0)
	beforeMidnight.LatestStart = getTime(23, 59)
	fleet.confirmRequest(t, afterMidnight)

	assert.Equal(t, fleet.confirmRequest(t, beforeMidnight).MovedRides, nil)
}

func TestRejectionOffersNearestFeasibleTime(t *testing.T) {
	// A full vehicle needs 22 minutes between two of these pickups.
	for name, testCase := range map[string]struct{ existing, requested, expected time.Time }{
		"later of two equally near": {getTime(10, 0), getTime(10, 0), getTime(10, 12)},
		"earlier when nearer":       {getTime(10, 0), getTime(9, 59), getTime(9, 48)},
		"within service hours":      {getTime(17, 0), getTime(17, 0), getTime(16, 48)},
	} {
		t.Run(name, func(t *testing.T) {
			fleet := newFleet(6)
			fleet.confirmRequest(t, newRequest(0, 10, 6, testCase.existing))

			decision := fleet.submitRequest(newRequest(0, 10, 6, testCase.requested))

			assert.Equal(t, decision, dispatch.Decision{AlternativeTime: &testCase.expected})
		})
	}
}

func TestPartyLargerThanEveryVehicleGetsNoAlternative(t *testing.T) {
	assert.Equal(t, newFleet(4, 5).submitRequest(newRequest(0, 10, 6, getTime(10, 0))), dispatch.Decision{})
}

func BenchmarkDecideOnFullyBookedDay(b *testing.B) {
	fleet := newFleet(6, 6, 6)
	for minute := range 8 * 60 {
		fleet.submitRequest(newRequest(minute%7, 7+minute%5, 1+minute%3, getTime(9, minute)))
	}
	request := newRequest(2, 8, 1, getTime(13, 0))

	for b.Loop() {
		dispatch.Decide(fleet.schedules, request, fleet.now)
	}
	b.ReportMetric(float64(len(fleet.listRides())), "rides")
}
