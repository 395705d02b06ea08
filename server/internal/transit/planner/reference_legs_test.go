package planner_test

import (
	"errors"
	"fmt"
	"slices"
	"testing"
	"time"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/test/bruteforce"
)

// checkLegs checks that a passenger can travel the legs as the itinerary says.
func (r *reference) checkLegs(t *testing.T, search bruteforce.Query, itinerary planner.Itinerary) {
	t.Helper()
	if isPlainWalk(itinerary) {
		return
	}
	if err := r.validateLegs(search, itinerary); err != nil {
		t.Errorf("%s: %v", r.formatItinerary(itinerary), err)
	}
}

func (r *reference) validateLegs(search bruteforce.Query, itinerary planner.Itinerary) error {
	if !isInTimeOrder(itinerary) {
		return errors.New("a leg goes back in time")
	}
	var rides []planner.Leg
	for index, leg := range itinerary.Legs {
		if leg.Ride != nil {
			if err := r.validateRide(search.Coverages, leg); err != nil {
				return fmt.Errorf("leg %d: %w", index, err)
			}
			rides = append(rides, leg)
		}
	}

	first, last := rides[0], rides[len(rides)-1]
	accessSec, hasAccess := search.AccessSec[r.getSourceStop(first.From)]
	egressSec, hasEgress := search.EgressSec[r.getSourceStop(last.To)]
	if !hasAccess || itinerary.Depart.Unix()+accessSec != first.Depart.Unix() ||
		!hasEgress || last.Arrive.Unix()+egressSec != itinerary.Arrive.Unix() {
		return errors.New("the first or last walk is not timed to its ride")
	}
	return r.validateTransfers(rides, itinerary.TransferCount)
}

func isInTimeOrder(itinerary planner.Itinerary) bool {
	times := []time.Time{itinerary.Depart}
	for _, leg := range itinerary.Legs {
		times = append(times, leg.Depart, leg.Arrive)
	}
	return slices.IsSortedFunc(append(times, itinerary.Arrive), time.Time.Compare)
}

func (r *reference) validateRide(coverages []routing.Coverage, leg planner.Leg) error {
	stopTimes, update := r.feed.Trips[r.getSourceTrip(leg)].StopTimes, r.overlay.GetUpdate(leg.Ride.Run)
	isCovered := len(coverages) == 0 || slices.ContainsFunc(coverages, func(coverage routing.Coverage) bool {
		return coverage.CoversStop(leg.Mode, leg.From.Position) && coverage.CoversStop(leg.Mode, leg.To.Position)
	})
	switch from, to := leg.Ride.FromPosition, leg.Ride.ToPosition; {
	case from >= to || stopTimes[from].Stop != r.getSourceStop(leg.From) || stopTimes[to].Stop != r.getSourceStop(leg.To):
		return fmt.Errorf("positions %d and %d are not the leg's stops", from, to)
	case !r.timetable.IsScheduled(leg.Ride.Run) || !update.ServesStop(from) || !update.ServesStop(to):
		return errors.New("the run does not serve the stops")
	case !isCovered:
		return errors.New("no coverage includes the leg")
	default:
		return nil
	}
}

func (r *reference) validateTransfers(rides []planner.Leg, expectedCount int) error {
	boardingCount := 0
	for index, ride := range rides {
		stopTimes := r.feed.Trips[r.getSourceTrip(ride)].StopTimes
		alights := index == len(rides)-1 || !rides[index+1].Ride.StaysOnBoard
		if alights && stopTimes[ride.Ride.ToPosition].DropOff == gtfs.StopRuleUnavailable {
			return fmt.Errorf("ride %d alights where drop_off_type is 1", index)
		}
		if ride.Ride.StaysOnBoard {
			continue
		}
		boardingCount++
		if stopTimes[ride.Ride.FromPosition].Pickup == gtfs.StopRuleUnavailable {
			return fmt.Errorf("ride %d boards where pickup_type is 1", index)
		}
		if index > 0 && !r.canTransfer(rides[index-1], ride) {
			return fmt.Errorf("the transfer to ride %d is impossible", index)
		}
	}
	if boardingCount-1 != expectedCount {
		return fmt.Errorf("the legs have %d transfers, expected %d", boardingCount-1, expectedCount)
	}
	return nil
}

func (r *reference) canTransfer(before, after planner.Leg) bool {
	transferSec := r.network.GetTransferSec(
		r.getSourceStop(before.To), r.getSourceTrip(before), r.getSourceStop(after.From), r.getSourceTrip(after))
	return before.Arrive.Unix()+transferSec <= after.Depart.Unix()
}

func (r *reference) getSourceStop(waypoint planner.Waypoint) gtfs.StopIndex {
	return r.timetable.ChildStops[waypoint.ChildStop].SourceIndex
}

func (r *reference) getSourceTrip(leg planner.Leg) gtfs.TripIndex {
	return r.sourceTripByID[getGTFSID(r.timetable.Trips[leg.Ride.Run.Trip].ID)]
}
