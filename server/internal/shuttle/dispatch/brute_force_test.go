package dispatch_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/shuttle/dispatch"
	"kinme.app/server/test/assert"
)

// unbounded exceeds every duration in these tests, and does not overflow when added to itself.
const unbounded = 1000 * time.Hour

func TestInsertionCostEqualsBruteForceMinimum(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	for range 60 {
		fleet := newFleet(6)
		for range 8 {
			request := newRequest(random.IntN(9), random.IntN(9), 1+random.IntN(3), getTime(10, random.IntN(30)))
			expected := findMinimumCost(fleet.schedules[0], request.Ride)

			actual := unbounded
			if insertion := fleet.submitRequest(request).Insertion; insertion != nil {
				actual = insertion.AddedDriveDuration
			}

			assert.Equal(t, actual, expected)
		}
	}
}

// findMinimumCost tries every pair of indexes, and returns unbounded if none is feasible.
func findMinimumCost(schedule dispatch.Schedule, ride dispatch.Ride) time.Duration {
	stops, rides := schedule.ListStops(), append(slices.Clone(schedule.Rides), ride)
	pickup := dispatch.Stop{RideIndex: len(schedule.Rides), IsPickup: true, Position: ride.Pickup}
	dropoff := dispatch.Stop{RideIndex: len(schedule.Rides), Position: ride.Dropoff}
	minimum := unbounded
	for dropoffIndex := range len(stops) + 1 {
		for pickupIndex := range dropoffIndex + 1 {
			candidate := slices.Insert(slices.Insert(slices.Clone(stops), dropoffIndex, dropoff), pickupIndex, pickup)
			if hasEnoughSeats(candidate, rides, schedule.SeatCount) && hasFeasibleTimes(candidate, rides) {
				minimum = min(minimum, sumDrives(schedule.StartPosition, candidate)-sumDrives(schedule.StartPosition, stops))
			}
		}
	}
	return minimum
}

func sumDrives(position geo.Point, stops []dispatch.Stop) (total time.Duration) {
	for _, stop := range stops {
		total, position = total+geo.EstimateDrive(position, stop.Position).Duration, stop.Position
	}
	return total
}

func hasEnoughSeats(stops []dispatch.Stop, rides []dispatch.Ride, freeSeatCount int) bool {
	for _, stop := range stops {
		if !stop.IsPickup {
			freeSeatCount += rides[stop.RideIndex].PassengerCount
		} else if freeSeatCount -= rides[stop.RideIndex].PassengerCount; freeSeatCount < 0 {
			return false
		}
	}
	return true
}

// hasFeasibleTimes states every rule as a bound, where maxGap[a][b] limits time(b) - time(a) and
// the last index is midnight. Times exist unless the bounds form a negative cycle.
func hasFeasibleTimes(stops []dispatch.Stop, rides []dispatch.Ride) bool {
	midnightIndex := len(stops)
	maxGap := make([][]time.Duration, len(stops)+1)
	for index := range maxGap {
		maxGap[index] = slices.Repeat([]time.Duration{unbounded}, len(maxGap))
	}
	pickupIndexByRide := map[int]int{}
	for index, stop := range stops {
		if index > 0 {
			maxGap[index][index-1] = -geo.EstimateDrive(stops[index-1].Position, stop.Position).Duration
		}
		if ride := rides[stop.RideIndex]; stop.IsPickup {
			start := ride.WindowStart.Sub(serviceDate.Start())
			maxGap[index][midnightIndex], maxGap[midnightIndex][index] = -start, start+10*time.Minute
			pickupIndexByRide[stop.RideIndex] = index
		} else {
			directDrive := geo.EstimateDrive(ride.Pickup, ride.Dropoff).Duration
			maxGap[pickupIndexByRide[stop.RideIndex]][index] = directDrive + 10*time.Minute
		}
	}
	return !hasNegativeCycle(maxGap)
}

// hasNegativeCycle runs the Floyd-Warshall algorithm in place.
func hasNegativeCycle(distance [][]time.Duration) bool {
	for via := range distance {
		for from := range distance {
			for to := range distance {
				distance[from][to] = min(distance[from][to], distance[from][via]+distance[via][to])
			}
			if distance[from][from] < 0 {
				return true
			}
		}
	}
	return false
}
