// Package bruteforce is the reference that the planner is tested against. It reads a parsed feed
// directly, tries every run in every round, searches only forward, and shares no code with packages
// timetable and planner. Its times are Unix seconds.
package bruteforce

import (
	"math"
	"slices"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
)

// Unreachable is the arrival time of a journey that does not exist.
const Unreachable int64 = math.MaxInt64 / 2

// Query is an origin, a destination and what may be ridden between them.
type Query struct {
	// AccessSec and EgressSec hold the durations of the walks from the origin and to the destination.
	AccessSec, EgressSec map[gtfs.StopIndex]int64
	Coverages            []routing.Coverage
	// OnlyDate, unless zero, limits the search to the runs of one service date.
	OnlyDate clock.Date
}

type arrival struct {
	time int64
	trip gtfs.TripIndex
}

type search struct {
	*Network
	Query
	startTime, endTime int64
	runs               []*run
	// untriedStopCounts holds, for each of runs, how many stops precede its first boarding so far.
	// Without coverages, boarding again at that stop or later cannot reach anything new.
	untriedStopCounts []int
	// arrivals holds the alightings of the previous round by stop, and is nil in the first round.
	arrivals, nextArrivals [][]arrival
	// nearbyArrivalTimes holds the earliest of arrivals at each stop's neighbours.
	nearbyArrivalTimes []int64
	isContinued        map[*run]bool
}

// FindArrivalTimes returns, for each count from 0 to maxRideCount, the earliest arrival with at most
// that many rides for a start at startTime or later. An arrival after endTime is Unreachable.
func (n *Network) FindArrivalTimes(query Query, startTime, endTime int64, maxRideCount int) []int64 {
	state := &search{Network: n, Query: query, startTime: startTime, endTime: endTime, isContinued: map[*run]bool{}}
	if n.components.isConnected(query) {
		state.runs = n.listRuns(startTime, endTime, query.OnlyDate)
	}
	for _, run := range state.runs {
		state.untriedStopCounts = append(state.untriedStopCounts, len(run.stops))
	}
	arrivalTimes, hasBoarded := []int64{Unreachable}, true
	for range maxRideCount {
		hasBoarded = hasBoarded && state.rideAllRuns()
		earliest := arrivalTimes[len(arrivalTimes)-1]
		for stop, egressSec := range query.EgressSec {
			for _, alighting := range state.arrivals[stop] {
				if alighting.time+egressSec <= endTime {
					earliest = min(earliest, alighting.time+egressSec)
				}
			}
		}
		arrivalTimes = append(arrivalTimes, earliest)
	}
	return arrivalTimes
}

// rideAllRuns is one round. A search stays on one goroutine, so the inner loops opt out of the race
// detector, which slows them several times over.
//
//go:norace
func (s *search) rideAllRuns() (hasBoarded bool) {
	s.nextArrivals = make([][]arrival, len(s.feed.Stops))
	for index, run := range s.runs {
		for position := range s.untriedStopCounts[index] {
			if stop := &run.stops[position]; s.canReach(run, stop) && stop.canBoard {
				s.ride(run, position)
				hasBoarded = true
				if len(s.Coverages) == 0 {
					s.untriedStopCounts[index] = position
					break
				}
			}
		}
	}
	s.arrivals, s.nearbyArrivalTimes = s.nextArrivals, slices.Repeat([]int64{Unreachable}, len(s.feed.Stops))
	for stop, arrivals := range s.arrivals {
		earliest := Unreachable
		for _, alighting := range arrivals {
			earliest = min(earliest, alighting.time)
		}
		for _, neighbor := range s.neighbors[stop] {
			s.nearbyArrivalTimes[neighbor] = min(s.nearbyArrivalTimes[neighbor], earliest)
		}
	}
	return hasBoarded
}

//go:norace
func (s *search) canReach(tripRun *run, stop *runStop) bool {
	if s.arrivals == nil {
		accessSec, found := s.AccessSec[stop.stop]
		return found && s.startTime+accessSec <= stop.departure
	}
	if s.nearbyArrivalTimes[stop.stop] > stop.departure {
		return false
	}
	for _, neighbor := range s.neighbors[stop.stop] {
		for _, alighting := range s.arrivals[neighbor] {
			if alighting.time <= stop.departure &&
				alighting.time+s.GetTransferSec(neighbor, alighting.trip, stop.stop, tripRun.trip) <= stop.departure {
				return true
			}
		}
	}
	return false
}

//go:norace
func (s *search) ride(tripRun *run, from int) {
	for _, stop := range tripRun.stops[from+1:] {
		if stop.canAlight && stop.arrival <= s.endTime && s.isCovered(tripRun, tripRun.stops[from].stop, stop.stop) {
			s.addArrival(stop.stop, arrival{time: stop.arrival, trip: tripRun.trip})
		}
	}
	last := len(tripRun.stops) - 1
	if from == last || !s.isCovered(tripRun, tripRun.stops[from].stop, tripRun.stops[last].stop) {
		return
	}
	for _, rule := range s.feed.Transfers {
		if rule.Type != gtfs.TransferInSeat || rule.FromTrip != tripRun.trip {
			continue
		}
		for _, next := range s.runs {
			if next.trip == rule.ToTrip && s.isSameVehicle(tripRun, next) && !s.isContinued[next] {
				s.isContinued[next] = true
				s.ride(next, 0)
			}
		}
	}
}

// addArrival keeps only a stop's earliest arrival in a feed whose transfers cannot depend on the trip.
func (s *search) addArrival(stop gtfs.StopIndex, added arrival) {
	if known := s.nextArrivals[stop]; len(known) == 0 || len(s.feed.Transfers) > 0 {
		s.nextArrivals[stop] = append(known, added)
	} else if added.time < known[0].time {
		known[0] = added
	}
}

func (s *search) isCovered(tripRun *run, from, to gtfs.StopIndex) bool {
	return len(s.Coverages) == 0 || slices.ContainsFunc(s.Coverages, func(coverage routing.Coverage) bool {
		mode := s.feed.Routes[s.feed.Trips[tripRun.trip].Route].Mode
		return coverage.CoversStop(mode, s.feed.Stops[from].Position) &&
			coverage.CoversStop(mode, s.feed.Stops[to].Position)
	})
}
