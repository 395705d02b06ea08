package transit

import (
	"fmt"
	"hash/fnv"
	"math"
	"time"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/timetable"
)

func (s *snapshot) newItinerary(source planner.Itinerary, origin, destination location) routing.Itinerary {
	legs := make([]routing.Leg, len(source.Legs))
	for index, leg := range source.Legs {
		if leg.Ride != nil {
			legs[index] = s.newRideLeg(*leg.Ride)
		} else {
			legs[index] = s.newEstimatedLeg(leg, origin, destination)
		}
	}
	s.setFares(legs, source.Legs)
	return routing.Itinerary{
		ID:            getItineraryID(legs),
		Depart:        source.Depart,
		Arrive:        source.Arrive,
		TransferCount: source.TransferCount,
		FareJPY:       sumFares(legs),
		Legs:          legs,
	}
}

// newEstimatedLeg returns a walk or shuttle leg.
func (s *snapshot) newEstimatedLeg(source planner.Leg, origin, destination location) routing.Leg {
	newEndpoint := func(waypoint planner.Waypoint, end location, time time.Time) routing.LegEndpoint {
		endpoint := end.legEndpoint
		if waypoint.ChildStop != planner.NoChildStop {
			endpoint = s.newStopEndpoint(waypoint.ChildStop)
		}
		endpoint.Time = time
		return endpoint
	}
	estimate := geo.EstimateWalk(source.From.Position, source.To.Position)
	if source.Mode == routing.ModeShuttle {
		estimate = geo.EstimateDrive(source.From.Position, source.To.Position)
	}
	return routing.Leg{
		Mode:           source.Mode,
		From:           newEndpoint(source.From, origin, source.Depart),
		To:             newEndpoint(source.To, destination, source.Arrive),
		Approximate:    true,
		Path:           []geo.Point{source.From.Position, source.To.Position},
		DistanceMeters: int(math.Round(estimate.DistanceMeters)),
	}
}

func (s *snapshot) newStopEndpoint(index timetable.ChildStopIndex) routing.LegEndpoint {
	stop := &s.timetable.ChildStops[index]
	return routing.LegEndpoint{StopID: stop.ID, Name: stop.Name, Position: stop.Position, Platform: stop.Platform}
}

// getItineraryID hashes what identifies a journey, so that the id survives a change of delays.
func getItineraryID(legs []routing.Leg) string {
	hash := fnv.New64a()
	fmt.Fprintln(hash, legs[0].From.Position, legs[len(legs)-1].To.Position)
	for _, leg := range legs {
		fmt.Fprintln(hash, leg.Mode, leg.ID)
	}
	if len(legs) == 1 {
		fmt.Fprintln(hash, legs[0].From.Time.Unix())
	}
	return fmt.Sprintf("%016x", hash.Sum64())
}
