package planner

import (
	"slices"

	"kinme.app/server/internal/transit/timetable"
)

const (
	// A transfer is worth making if it saves more than minTransferGain, and no longer worth avoiding if
	// that costs more than maxTransferCost.
	minTransferGain = 5 * timetable.Minute
	maxTransferCost = 30 * timetable.Minute
	// maxWait is shorter than the nightly break of any service.
	maxWait = 4 * timetable.Hour
	// minMarginalRideGain is how much time a marginal ride must save to be worth its long walk.
	minMarginalRideGain = 30 * timetable.Minute
	// maxWalkLoss is how much later than a bus or train a plain walk may end and still be competitive.
	maxWalkLoss = 10 * timetable.Minute
)

// filter reports whether other makes candidate useless. Since times are oriented, each rule applies
// with ArriveBy too, with departure and arrival exchanged.
type filter func(candidate, other *journey) bool

var filters = []filter{
	isDominated,
	isSlowerThanWalking,
	hasOvernightWait,
	hasNeedlessWalk,
	hasNeedlessTransfer,
	isMuchSlower,
	isUncompetitiveWalk,
}

func isDominated(candidate, other *journey) bool {
	return !candidate.isWalk() && other.startTime >= candidate.startTime && other.endTime <= candidate.endTime &&
		other.transferCount <= candidate.transferCount
}

// isSlowerThanWalking compares durations, since a walk can start at any time.
func isSlowerThanWalking(candidate, other *journey) bool {
	return other.isWalk() &&
		candidate.getDuration()+seconds(candidate.transferCount)*minTransferGain >= other.getDuration()
}

func hasOvernightWait(candidate, other *journey) bool {
	return candidate.longestWait > maxWait && other.longestWait <= maxWait
}

func hasNeedlessWalk(candidate, other *journey) bool {
	return candidate.hasMarginalRide && !other.hasMarginalRide &&
		other.startTime >= candidate.startTime && other.endTime <= candidate.endTime+minMarginalRideGain
}

func hasNeedlessTransfer(candidate, other *journey) bool {
	gain := max(candidate.startTime-other.startTime, 0) + max(other.endTime-candidate.endTime, 0)
	extraTransferCount := candidate.transferCount - other.transferCount
	return extraTransferCount > 0 && gain <= seconds(extraTransferCount)*minTransferGain
}

func isMuchSlower(candidate, other *journey) bool {
	return other.startTime >= candidate.startTime && other.transferCount > candidate.transferCount &&
		candidate.endTime-other.endTime > seconds(other.transferCount-candidate.transferCount)*maxTransferCost
}

func isUncompetitiveWalk(candidate, other *journey) bool {
	return candidate.isWalk() && candidate.endTime > other.endTime+maxWalkLoss
}

// filterJourneys applies the filters in order. It keeps the essential journeys, and never lets a
// shuttle, which may be fully booked, remove a journey without one.
func filterJourneys(journeys []*journey) []*journey {
	essential := listEssentialJourneys(journeys)
	for _, isUseless := range filters {
		others := journeys
		journeys = slices.DeleteFunc(slices.Clone(journeys), func(candidate *journey) bool {
			return !slices.Contains(essential, candidate) && slices.ContainsFunc(others, func(other *journey) bool {
				return other != candidate && (candidate.usesShuttle || !other.usesShuttle) && isUseless(candidate, other)
			})
		})
	}
	return journeys
}
