package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/routing"
)

func (s *server) ListStops(context.Context, api.ListStopsRequestObject) (api.ListStopsResponseObject, error) {
	return api.ListStops200JSONResponse{
		Items:       mapSlice(s.Routing.ListStops(), encodeStop),
		Attribution: s.Routing.GetAttribution(),
	}, nil
}

func (s *server) ListDepartures(
	_ context.Context, request api.ListDeparturesRequestObject,
) (api.ListDeparturesResponseObject, error) {
	list, err := s.Journeys.ListDepartures(request.ID, request.Params.Time)
	if err != nil {
		return nil, err
	}
	return api.ListDepartures200JSONResponse(s.encodeDepartureList(list)), nil
}

func (s *server) encodeDepartureList(list routing.DepartureList) api.DepartureList {
	return api.DepartureList{
		Stop:              encodeStop(list.Stop),
		Items:             mapSlice(list.Departures, encodeDeparture),
		LastDepartureTime: list.LastDepartureTime,
		AlertIds:          replaceNilSlice(list.AlertIDs),
		Attribution:       s.Routing.GetAttribution(),
	}
}

func encodeDeparture(departure routing.Departure) api.Departure {
	return api.Departure{
		StopID:       departure.StopID,
		TripID:       departure.Trip.ID,
		Mode:         encodeTransitMode(departure.Mode),
		Line:         departure.Trip.Line.WithFallback(),
		LineColor:    omitZero(departure.Trip.LineColor),
		Headsign:     departure.Trip.Headsign.WithFallback(),
		Platform:     omitZero(departure.Platform),
		Scheduled:    departure.Scheduled,
		Realtime:     departure.Realtime,
		Approximate:  departure.Approximate,
		Cancelled:    departure.Cancelled,
		LastOfDay:    departure.LastOfDay,
		BoardingNote: omitZero(api.StopNote(departure.BoardingNote)),
		AlertIds:     replaceNilSlice(departure.AlertIDs),
	}
}

func encodeStop(stop routing.Stop) api.Stop {
	return api.Stop{
		ID:    stop.ID,
		Name:  stop.Name.WithFallback(),
		Lat:   stop.Position.Lat,
		Lng:   stop.Position.Lng,
		Modes: mapSlice(stop.Modes, encodeTransitMode),
	}
}

func encodeTransitMode(mode routing.Mode) api.TransitMode {
	return api.TransitMode(mode)
}
