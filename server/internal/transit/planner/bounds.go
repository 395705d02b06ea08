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
	b := bounds{endTime: endTime, beforeBoarding: durations}
	for round := range b.afterAlighting {
		b.afterAlighting[round] = durations
	}
	return b
}

// newReverseBounds returns the bounds for retracing an outcome of the finished search s in the
// opposite direction. They admit only the labels that s reached in time with the remaining rides,
// which leaves little but the journeys themselves.
func newReverseBounds(s *search, rideCount int) bounds {
	b := bounds{endTime: 1 - s.startTime, beforeBoarding: s.arrivalTimes, offset: s.startTime}
	for round := 1; round <= rideCount; round++ {
		b.afterAlighting[round] = s.rounds[rideCount-round].readyTimes
	}
	return b
}
