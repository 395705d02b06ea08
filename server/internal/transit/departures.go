package transit

import (
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

const maxDepartureCount = 20

// ListDepartures implements routing.Provider.
func (p *Provider) ListDepartures(stopID string, from time.Time) (routing.DepartureList, error) {
	snapshot := p.current.Load()
	stop, found := snapshot.timetable.FindStop(stopID)
	if !found {
		return routing.DepartureList{}, apperror.ErrNotFound.WithReason("stop %q does not exist", stopID)
	}
	departures := snapshot.timetable.ListDepartures(stop, from, maxDepartureCount, snapshot.realtime.Overlay)
	list := routing.DepartureList{
		Stop:       newStop(snapshot.timetable.Stops[stop]),
		Departures: make([]routing.Departure, len(departures)),
		AlertIDs:   snapshot.realtime.FindStopAlertIDs(stop, from),
	}
	for index, departure := range departures {
		list.Departures[index] = snapshot.newDeparture(departure)
	}
	if len(departures) > 0 {
		serviceDate := departures[0].Run.ServiceDate
		lastTime, found := snapshot.timetable.FindLastDepartureTime(stop, serviceDate, snapshot.realtime.Overlay)
		if found {
			list.LastDepartureTime = &lastTime
		}
	}
	return list, nil
}

func (s *snapshot) newDeparture(source timetable.Departure) routing.Departure {
	trip, position := source.Run.Trip, source.Position
	tripStop := &s.timetable.GetVariant(trip).Stops[position]
	childStop := &s.timetable.ChildStops[tripStop.ChildStop]
	update := s.realtime.Overlay.GetUpdate(source.Run)
	departure := routing.Departure{
		StopID:       childStop.ID,
		Mode:         s.timetable.GetRoute(trip).Mode,
		Trip:         s.newTrip(trip, position),
		Platform:     childStop.Platform,
		Scheduled:    s.timetable.Trips[trip].Times[position].Departure.On(source.Run.ServiceDate),
		Approximate:  tripStop.Approximate,
		Cancelled:    !update.ServesStop(position),
		LastOfDay:    source.LastOfDay,
		BoardingNote: tripStop.BoardingNote,
		AlertIDs:     s.realtime.FindDepartureAlertIDs(source.Run, position),
	}
	if stopUpdate := update.GetStop(position); stopUpdate.State == timetable.StopLive && !departure.Cancelled {
		departure.Realtime = new(departure.Scheduled.Add(stopUpdate.DepartureDelay.ToDuration()))
	}
	return departure
}
