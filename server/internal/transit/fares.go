package transit

import (
	"slices"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/planner"
)

// setFares sets the fare of each ride in legs, which correspond to sources. A passenger who stays on
// board pays the rest of a through fare if the feed has one, and otherwise that leg's own fare.
func (s *snapshot) setFares(legs []routing.Leg, sources []planner.Leg) {
	boardingIndex := 0
	for index, source := range sources {
		if source.Ride == nil {
			continue
		}
		legs[index].FareJPY = s.findFare(sources[index : index+1])
		if !source.Ride.StaysOnBoard {
			boardingIndex = index
			continue
		}
		paid, through := sumFares(legs[boardingIndex:index]), s.findFare(sources[boardingIndex:index+1])
		if paid != nil && through != nil {
			legs[index].FareJPY = new(max(*through-*paid, 0))
		}
	}
}

// findFare returns the fare for riding all of legs without alighting. It is nil unless they belong
// to one agency and each of their routes has a fare for the whole way; the highest then applies.
func (s *snapshot) findFare(legs []planner.Leg) *int {
	var stops []gtfs.StopIndex
	for _, leg := range legs {
		for _, stop := range s.timetable.GetVariant(leg.Ride.Run.Trip).Stops[leg.Ride.FromPosition : leg.Ride.ToPosition+1] {
			stops = append(stops, s.timetable.ChildStops[stop.ChildStop].SourceIndex)
		}
	}
	agencyID := s.timetable.GetRoute(legs[0].Ride.Run.Trip).AgencyID
	var fares []int
	for _, leg := range legs {
		route := s.timetable.GetRoute(leg.Ride.Run.Trip)
		fareJPY := s.fares[route.Feed].FindFare(route.SourceIndex, stops)
		if fareJPY == nil || route.AgencyID != agencyID {
			return nil
		}
		fares = append(fares, *fareJPY)
	}
	return new(slices.Max(fares))
}

// sumFares returns nil if any bus or train leg's fare is unknown.
func sumFares(legs []routing.Leg) *int {
	total := 0
	for _, leg := range legs {
		if leg.FareJPY != nil {
			total += *leg.FareJPY
		} else if leg.Mode == routing.ModeBus || leg.Mode == routing.ModeTrain {
			return nil
		}
	}
	return &total
}
