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

// filter reports whether other makes j useless. Since times are oriented, each rule applies with
// ArriveBy too, with departure and arrival exchanged.
type filter func(j, other *journey) bool

var filters = []filter{
	isDominated,
	isSlowerThanWalking,
	hasOvernightWait,
	hasNeedlessWalk,
	hasNeedlessTransfer,
	isMuchSlower,
	isUncompetitiveWalk,
}

func isDominated(j, other *journey) bool {
	return !j.isWalk() && other.startTime >= j.startTime && other.endTime <= j.endTime &&
		other.transferCount <= j.transferCount
}

// isSlowerThanWalking compares durations, since a walk can start at any time.
func isSlowerThanWalking(j, other *journey) bool {
	return other.isWalk() && j.getDuration()+seconds(j.transferCount)*minTransferGain >= other.getDuration()
}

func hasOvernightWait(j, other *journey) bool {
	return j.longestWait > maxWait && other.longestWait <= maxWait
}

func hasNeedlessWalk(j, other *journey) bool {
	return j.hasMarginalRide && !other.hasMarginalRide &&
		other.startTime >= j.startTime && other.endTime <= j.endTime+minMarginalRideGain
}

func hasNeedlessTransfer(j, other *journey) bool {
	gain := max(j.startTime-other.startTime, 0) + max(other.endTime-j.endTime, 0)
	return j.transferCount > other.transferCount && gain <= seconds(j.transferCount-other.transferCount)*minTransferGain
}

func isMuchSlower(j, other *journey) bool {
	return other.startTime >= j.startTime && other.transferCount > j.transferCount &&
		j.endTime-other.endTime > seconds(other.transferCount-j.transferCount)*maxTransferCost
}

func isUncompetitiveWalk(j, other *journey) bool {
	return j.isWalk() && j.endTime > other.endTime+maxWalkLoss
}

// filterJourneys applies the filters in order. It keeps the essential journeys, and never lets a
// shuttle, which may be fully booked, remove a journey without one.
func filterJourneys(journeys []*journey) []*journey {
	essential := listEssentialJourneys(journeys)
	for _, isUseless := range filters {
		others := journeys
		journeys = slices.DeleteFunc(slices.Clone(journeys), func(j *journey) bool {
			return !slices.Contains(essential, j) && slices.ContainsFunc(others, func(other *journey) bool {
				return other != j && (j.usesShuttle || !other.usesShuttle) && isUseless(j, other)
			})
		})
	}
	return journeys
}
