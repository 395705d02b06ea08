package planner

// bounds prunes the labels from which a search cannot reach its target in time.
type bounds struct {
	// endTime is the oriented time before which the target must be reached.
	endTime seconds
	// beforeBoarding and afterAlighting hold, for each node, offset plus a lower bound of the duration
	// from there to the target. afterAlighting is indexed by round first.
	beforeBoarding []seconds
	afterAlighting [MaxRideCount + 1][]seconds
	offset         seconds
}

func (b *bounds) admits(time, remaining seconds) bool { return time+remaining < b.endTime+b.offset }

// newStaticBounds returns the bounds for durations that hold at any time.
func newStaticBounds(endTime seconds, durations []seconds) bounds {
	result := bounds{endTime: endTime, beforeBoarding: durations}
	for round := range result.afterAlighting {
		result.afterAlighting[round] = durations
	}
	return result
}

// newReverseBounds returns the bounds for retracing an outcome of the search finished in the
// opposite direction. They admit only the labels that it reached in time with the remaining rides,
// which leaves little but the journeys themselves.
func newReverseBounds(finished *search, rideCount int) bounds {
	// A label of finished is its start time plus the duration from its source, hence the offset. The
	// opposite search must end at the negated start time, and endTime is exclusive.
	result := bounds{endTime: 1 - finished.startTime, beforeBoarding: finished.arrivalTimes, offset: finished.startTime}
	for round := 1; round <= rideCount; round++ {
		result.afterAlighting[round] = finished.rounds[rideCount-round].readyTimes
	}
	return result
}
