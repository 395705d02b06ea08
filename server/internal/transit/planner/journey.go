package planner

import "slices"

// journey is an itinerary before it is selected and given legs.
type journey struct {
	// startTime and endTime are oriented for the request, so one selection serves both directions.
	startTime, endTime seconds
	transferCount      int
	usesShuttle        bool
	longestWait        seconds
	hasMarginalRide    bool
	terminals          terminalPair
	// rides is empty for a direct walk or shuttle ride.
	rides []ride
}

// ride is a part of a run in the forward network.
type ride struct {
	pattern      *pattern
	run          run
	from, to     int32
	staysOnBoard bool
}

func (r ride) getDeparture() seconds { return r.pattern.getTimes(r.run).getDeparture(r.from) }

func (r ride) getArrival() seconds { return r.pattern.getTimes(r.run).getArrival(r.to) }

func (j *journey) isWalk() bool { return len(j.rides) == 0 && !j.usesShuttle }

func (j *journey) getDuration() seconds { return j.endTime - j.startTime }

// completeJourney returns the shortest journey with an outcome of the latest findOutcomes call. The
// reverse search finds its other end. Rides always come from a forward search, if need be a final
// one, which takes the first possible connection at each change and leaves later ones as fallbacks.
func (r *request) completeJourney(terminals terminalPair, result outcome) *journey {
	reversed := r.retraceOutcome(r.reverse, r.outward, terminals, result)
	forwardSearch := r.reverse
	if r.direction == forward {
		forwardSearch = r.final
		r.retraceOutcome(r.final, r.reverse, terminals, reversed)
	}

	completed := &journey{
		startTime:     -reversed.endTime,
		endTime:       result.endTime,
		transferCount: terminals.getTransferCount(result.rideCount),
		usesShuttle:   terminals.usesShuttle(),
		terminals:     terminals,
		rides:         forwardSearch.traceRides(),
	}
	departureTime, arrivalTime := r.direction.orientInterval(completed.startTime, completed.endTime)
	completed.longestWait = getLongestWait(completed.rides, departureTime, arrivalTime)
	completed.hasMarginalRide = r.hasMarginalRide(completed)
	return completed
}

// retraceOutcome searches with opposite from the end of an outcome of finished back to its start. No
// fewer rides reach that end, so there is exactly one outcome.
func (r *request) retraceOutcome(opposite, finished *search, terminals terminalPair, result outcome) outcome {
	input := r.newSearchInput(-finished.network.direction, terminals, -result.endTime)
	input.maxRideCount = result.rideCount
	input.bounds = newReverseBounds(finished, result.rideCount)
	return opposite.run(input)[0]
}

// traceRides follows the labels of a finished search back from its last round's outcome.
func (s *search) traceRides() []ride {
	var rides []ride
	node := s.endNode
	for round := s.round; round > 0; round-- {
		label := s.rounds[round].alightings[node]
		for index := label.boarding; index != noBoarding; index = s.boardings[index].previous {
			boarded := s.boardings[index]
			pattern := &s.network.patterns[boarded.pattern]
			to := label.position
			if index != label.boarding {
				to = pattern.getLastPosition()
			}
			rides = append(rides, ride{
				pattern:      pattern,
				run:          boarded.run,
				from:         boarded.position,
				to:           to,
				staysOnBoard: boarded.previous != noBoarding,
			})
			node = s.rounds[round-1].transferSources[pattern.stops[boarded.position].Node]
		}
	}
	slices.Reverse(rides)
	return rides
}
