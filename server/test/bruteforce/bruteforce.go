// Package bruteforce is the reference that the planner is tested against. It reads a parsed feed
// directly, tries every run in every round, searches only forward, and shares no code with packages
// timetable and planner. Its times are Unix seconds.
package bruteforce

import (
	"math"
	"slices"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
)

// Unreachable is the arrival time of a journey that does not exist.
const Unreachable int64 = math.MaxInt64 / 2

// Query is the runs that may be ridden between an origin and a destination.
type Query struct {
	Runs []*Run
	// AccessSec and EgressSec hold the durations of the walks from the origin and to the destination.
	AccessSec, EgressSec map[gtfs.StopIndex]int64
	Coverages            []routing.Coverage
}

type arrival struct {
	time int64
	trip gtfs.TripIndex
}

type search struct {
	*Network
	Query
	startTime int64
	// arrivals holds every alighting of the previous round by stop, and is nil in the first round.
	arrivals, nextArrivals [][]arrival
	// nearbyArrivalTimes holds the earliest of arrivals at each stop's neighbours.
	nearbyArrivalTimes []int64
	isContinued        map[*Run]bool
}

// FindArrivalTimes returns, for each count from 0 to maxRideCount, the earliest arrival with at most
// that many rides for a start at startTime or later. An arrival after endTime is Unreachable.
func (n *Network) FindArrivalTimes(query Query, startTime, endTime int64, maxRideCount int) []int64 {
	query.Runs = slices.DeleteFunc(slices.Clone(query.Runs), func(run *Run) bool {
		return run.lastTime < startTime || run.firstTime > endTime
	})
	s := &search{Network: n, Query: query, startTime: startTime, isContinued: map[*Run]bool{}}
	arrivalTimes := []int64{Unreachable}
	for range maxRideCount {
		s.rideAllRuns()
		earliest := arrivalTimes[len(arrivalTimes)-1]
		for stop, egressSec := range query.EgressSec {
			for _, a := range s.arrivals[stop] {
				if a.time+egressSec <= endTime {
					earliest = min(earliest, a.time+egressSec)
				}
			}
		}
		arrivalTimes = append(arrivalTimes, earliest)
	}
	return arrivalTimes
}

func (s *search) rideAllRuns() {
	s.nextArrivals = make([][]arrival, len(s.feed.Stops))
	for _, run := range s.Runs {
		for position, stop := range run.stops {
			if stop.canBoard && s.canReach(run, stop) {
				s.ride(run, position)
				if len(s.Coverages) == 0 {
					break
				}
			}
		}
	}
	s.arrivals, s.nearbyArrivalTimes = s.nextArrivals, slices.Repeat([]int64{Unreachable}, len(s.feed.Stops))
	for stop, arrivals := range s.arrivals {
		earliest := Unreachable
		for _, a := range arrivals {
			earliest = min(earliest, a.time)
		}
		for _, neighbor := range s.neighbors[stop] {
			s.nearbyArrivalTimes[neighbor] = min(s.nearbyArrivalTimes[neighbor], earliest)
		}
	}
}

func (s *search) canReach(run *Run, stop runStop) bool {
	if s.arrivals == nil {
		accessSec, found := s.AccessSec[stop.stop]
		return found && s.startTime+accessSec <= stop.departure
	}
	if s.nearbyArrivalTimes[stop.stop] > stop.departure {
		return false
	}
	for _, neighbor := range s.neighbors[stop.stop] {
		for _, a := range s.arrivals[neighbor] {
			if a.time <= stop.departure && a.time+s.GetTransferSec(neighbor, a.trip, stop.stop, run.trip) <= stop.departure {
				return true
			}
		}
	}
	return false
}

func (s *search) ride(run *Run, from int) {
	for _, stop := range run.stops[from+1:] {
		if stop.canAlight && s.isCovered(run, run.stops[from], stop) {
			s.nextArrivals[stop.stop] = append(s.nextArrivals[stop.stop], arrival{stop.arrival, run.trip})
		}
	}
	last := len(run.stops) - 1
	if from == last || !s.isCovered(run, run.stops[from], run.stops[last]) {
		return
	}
	for _, next := range run.continuations {
		if !s.isContinued[next] {
			s.isContinued[next] = true
			s.ride(next, 0)
		}
	}
}

func (s *search) isCovered(run *Run, from, to runStop) bool {
	return len(s.Coverages) == 0 || slices.ContainsFunc(s.Coverages, func(coverage routing.Coverage) bool {
		mode := s.feed.Routes[s.feed.Trips[run.trip].Route].Mode
		return coverage.CoversStop(mode, s.feed.Stops[from.stop].Position) &&
			coverage.CoversStop(mode, s.feed.Stops[to.stop].Position)
	})
}
