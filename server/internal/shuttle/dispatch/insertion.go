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
			segment := slices.Concat([]boundedStop{pickup}, r.stops[pickupIndex:dropoffIndex], []boundedStop{dropoff})
			addedDuration := r.getAddedDriveDuration(pickupIndex, dropoffIndex, segment)
			if best != nil && addedDuration > best.AddedDriveDuration {
				continue
			}
			if stops := slices.Concat(r.stops[:pickupIndex], segment, r.stops[dropoffIndex:]); r.assignTimes(stops) {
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

// getAddedDriveDuration returns the cost of replacing r.stops[start:end] with segment.
func (r route) getAddedDriveDuration(start, end int, segment []boundedStop) time.Duration {
	origin := r.getPreviousStop(start).Position
	nextStops := r.stops[end:min(end+1, len(r.stops))]
	return sumDriveDurations(origin, segment, nextStops) - sumDriveDurations(origin, r.stops[start:end], nextStops)
}

func sumDriveDurations(position geo.Point, segments ...[]boundedStop) time.Duration {
	var total time.Duration
	for _, segment := range segments {
		for _, stop := range segment {
			total += getDriveDuration(position, stop.Position)
			position = stop.Position
		}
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
