package dispatch

// assignTimes gives stops, in their order, the earliest times that keep every promise, and reports
// whether such times exist.
//
// This is the Bellman-Ford algorithm on two kinds of constraint: a stop follows the previous one by
// at least the drive, and a pickup precedes its drop-off by at most maxRideDuration. Times that still
// rise after one round for each stop never converge.
func (r route) assignTimes(stops []boundedStop) bool {
	for range stops {
		if !r.applyDriveDurations(r.fixedCount, stops[r.fixedCount:]) {
			return false
		}
		if hasChanged, isFeasible := r.applyRideLimits(stops); !hasChanged || !isFeasible {
			return isFeasible
		}
	}
	return false
}

// applyDriveDurations delays each of stops, which follow r.stops[:startIndex], until the vehicle can
// reach it. It reports whether all stay within their latest times.
func (r route) applyDriveDurations(startIndex int, stops []boundedStop) bool {
	previous := r.getPreviousStop(startIndex)
	if previous.Time.Before(r.now) {
		previous.Time = r.now
	}
	for index := range stops {
		stop := &stops[index]
		if arrival := previous.Time.Add(getDriveDuration(previous.Position, stop.Position)); arrival.After(stop.Time) {
			stop.Time = arrival
		}
		if stop.Time.After(stop.latestTime) {
			return false
		}
		previous = stop.Stop
	}
	return true
}

// applyRideLimits delays each pickup that is more than maxRideDuration before its drop-off.
func (r route) applyRideLimits(stops []boundedStop) (hasChanged, isFeasible bool) {
	pickupByRide := make([]*boundedStop, len(stops)/2)
	for index := range stops {
		stop := &stops[index]
		if stop.IsPickup {
			pickupByRide[stop.RideIndex] = stop
			continue
		}
		pickup, earliestPickupTime := pickupByRide[stop.RideIndex], stop.Time.Add(-stop.maxRideDuration)
		if index < r.fixedCount || !earliestPickupTime.After(pickup.Time) {
			continue
		}
		if earliestPickupTime.After(pickup.latestTime) {
			return hasChanged, false
		}
		pickup.Time, hasChanged = earliestPickupTime, true
	}
	return hasChanged, true
}
