package dispatch

import (
	"slices"
	"time"

	"kinme.app/server/internal/geo"
)

// findInsertion tries ride's pickup and drop-off before every pair of stops, and returns the
// cheapest feasible result, or nil. Of equal results it takes the last, so that passengers who
// booked earlier board and alight first.
func (r route) findInsertion(ride Ride) *Insertion {
	pickupStop, dropoffStop := ride.getStops(len(r.Rides))
	pickup, dropoff := newBoundedStop(pickupStop, ride), newBoundedStop(dropoffStop, ride)

	var best *Insertion
	for pickupIndex := r.fixedCount; r.canInsertAt(pickupIndex, pickup); pickupIndex++ {
		if pickupIndex < len(r.stops) && r.stops[pickupIndex].latestTime.Before(pickup.Time) {
			continue
		}
		for dropoffIndex := pickupIndex; r.canInsertAt(dropoffIndex, dropoff); dropoffIndex++ {
			if r.getPreviousStop(dropoffIndex).OnBoardCount+ride.PassengerCount > r.SeatCount {
				break
			}
			// The segment ends with the stop after the drop-off, whose drive changes too.
			endIndex := min(dropoffIndex+1, len(r.stops))
			segment := slices.Concat([]boundedStop{pickup}, r.stops[pickupIndex:dropoffIndex],
				[]boundedStop{dropoff}, r.stops[dropoffIndex:endIndex])
			if !r.applyDriveDurations(pickupIndex, segment) {
				continue
			}
			origin := r.getPreviousStop(pickupIndex).Position
			addedDuration := sumDriveDurations(origin, segment) - sumDriveDurations(origin, r.stops[pickupIndex:endIndex])
			if best != nil && addedDuration > best.AddedDriveDuration {
				continue
			}
			if stops := slices.Concat(r.stops[:pickupIndex], segment, r.stops[endIndex:]); r.assignTimes(stops) {
				best = r.newInsertion(ride, stops, addedDuration)
			}
		}
	}
	return best
}

// canInsertAt reports whether index exists and the stop before it can precede stop. When it is
// false, no later index is feasible either.
func (r route) canInsertAt(index int, stop boundedStop) bool {
	return index <= len(r.stops) && !r.getPreviousStop(index).Time.After(stop.latestTime)
}

func sumDriveDurations(position geo.Point, stops []boundedStop) time.Duration {
	var total time.Duration
	for _, stop := range stops {
		total += getDriveDuration(position, stop.Position)
		position = stop.Position
	}
	return total
}

func (r route) newInsertion(ride Ride, stops []boundedStop, addedDuration time.Duration) *Insertion {
	rides := append(slices.Clone(r.Rides), ride)
	for _, stop := range stops {
		if stop.IsPickup {
			rides[stop.RideIndex].PickupTime = stop.Time
		} else {
			rides[stop.RideIndex].DropoffTime = stop.Time
		}
	}
	insertion := &Insertion{VehicleID: r.VehicleID, Ride: rides[len(r.Rides)], AddedDriveDuration: addedDuration}
	for index, previous := range r.Rides {
		current := rides[index]
		if !current.PickupTime.Equal(previous.PickupTime) || !current.DropoffTime.Equal(previous.DropoffTime) {
			insertion.MovedRides = append(insertion.MovedRides, current)
		}
	}
	return insertion
}
