package transit

import (
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/timetable"
)

// newRideLeg returns a bus or train leg, without its fare.
func (s *snapshot) newRideLeg(ride planner.Ride) routing.Leg {
	times, variant := s.timetable.Trips[ride.Run.Trip].Times, s.timetable.GetVariant(ride.Run.Trip)
	firstStop, lastStop := variant.Stops[ride.FromPosition], variant.Stops[ride.ToPosition]
	status := s.getRideStatus(ride)

	from, to := s.newStopEndpoint(firstStop.ChildStop), s.newStopEndpoint(lastStop.ChildStop)
	from.Time, from.DelaySec = times[ride.FromPosition].Departure.On(ride.Run.ServiceDate), status.DepartureDelaySec
	to.Time, to.DelaySec = times[ride.ToPosition].Arrival.On(ride.Run.ServiceDate), status.ArrivalDelaySec
	from.Note, to.Note = firstStop.BoardingNote, lastStop.AlightingNote
	return routing.Leg{
		Mode:              s.timetable.GetRoute(ride.Run.Trip).Mode,
		From:              from,
		To:                to,
		Approximate:       firstStop.Approximate || lastStop.Approximate,
		Path:              variant.CutPath(ride.FromPosition, ride.ToPosition),
		ID:                s.formatLegID(ride),
		Trip:              s.newTrip(ride.Run.Trip, ride.FromPosition),
		StaysOnBoard:      ride.StaysOnBoard,
		IntermediateStops: s.listIntermediateStops(ride),
		AlertIDs:          status.AlertIDs,
	}
}

func (s *snapshot) newTrip(trip timetable.TripIndex, position int) routing.Trip {
	route := s.timetable.GetRoute(trip)
	return routing.Trip{
		ID:        s.timetable.Trips[trip].ID,
		Line:      route.Name,
		LineColor: route.Color,
		Headsign:  s.timetable.GetVariant(trip).Stops[position].Headsign,
	}
}

// listIntermediateStops leaves out the stops that the vehicle passes without serving.
func (s *snapshot) listIntermediateStops(ride planner.Ride) []routing.IntermediateStop {
	times, variant := s.timetable.Trips[ride.Run.Trip].Times, s.timetable.GetVariant(ride.Run.Trip)
	update := s.realtime.Overlay.GetUpdate(ride.Run)
	stops := make([]routing.IntermediateStop, 0, ride.ToPosition-ride.FromPosition-1)
	for position := ride.FromPosition + 1; position < ride.ToPosition; position++ {
		tripStop, stopUpdate := &variant.Stops[position], update.GetStop(position)
		if !update.ServesStop(position) || !tripStop.CanBoard && !tripStop.CanAlight {
			continue
		}
		childStop := &s.timetable.ChildStops[tripStop.ChildStop]
		stops = append(stops, routing.IntermediateStop{
			StopID:      childStop.ID,
			Name:        childStop.Name,
			Arrive:      times[position].Arrival.On(ride.Run.ServiceDate),
			DelaySec:    getDelaySec(stopUpdate.State, stopUpdate.ArrivalDelay),
			Approximate: tripStop.Approximate,
		})
	}
	return stops
}

// getDelaySec returns nil for a stop without live data, unless an earlier stop's delay rules out its
// scheduled time. Showing that time would give a leg of negative length.
func getDelaySec(state timetable.StopState, delay timetable.Seconds) *int {
	if state != timetable.StopLive && delay == 0 {
		return nil
	}
	return new(int(delay))
}
