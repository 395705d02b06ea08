package httpapi

import (
	"context"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/internal/journey"
)

func (s *server) FindItineraries(
	ctx context.Context, request api.FindItinerariesRequestObject,
) (api.FindItinerariesResponseObject, error) {
	result, err := s.Journeys.FindItineraries(ctx, journey.ItineraryQuery{
		From:       request.Params.From,
		To:         request.Params.To,
		Time:       request.Params.Time,
		ArriveBy:   getOrZero(request.Params.ArriveBy),
		ProductIDs: getOrZero(request.Params.ProductIds),
	})
	if err != nil {
		return nil, err
	}
	response := api.FindItineraries200JSONResponse{
		Items:       mapSlice(result.Itineraries, encodeItinerary),
		EmptyReason: omitZero(api.EmptyReason(result.EmptyReason)),
		Attribution: s.Routing.GetAttribution(),
	}
	if result.LastReturn != nil {
		response.LastReturnItinerary = new(encodeItinerary(*result.LastReturn))
	}
	return response, nil
}

func (s *server) ListLegStatuses(
	_ context.Context, request api.ListLegStatusesRequestObject,
) (api.ListLegStatusesResponseObject, error) {
	statuses, err := s.Journeys.ListLegStatuses(request.Params.Ids)
	if err != nil {
		return nil, err
	}
	return api.ListLegStatuses200JSONResponse{Items: mapSlice(statuses, encodeLegStatus)}, nil
}

func encodeItinerary(itinerary journey.Itinerary) api.Itinerary {
	legs := make([]api.Leg, len(itinerary.Legs))
	for index, leg := range itinerary.Legs {
		legs[index] = encodeLeg(leg, itinerary.CoveringProductIDs[index])
	}
	// The app shows times without seconds, and the duration has to equal their difference.
	duration := itinerary.Arrive.Truncate(time.Minute).Sub(itinerary.Depart.Truncate(time.Minute))
	return api.Itinerary{
		ID:          itinerary.ID,
		Depart:      itinerary.Depart,
		Arrive:      itinerary.Arrive,
		DurationMin: int(duration.Minutes()),
		Transfers:   itinerary.TransferCount,
		FareJpy:     itinerary.FareJPY,
		Legs:        legs,
	}
}

func encodeLegStatus(status journey.LegStatus) api.LegStatus {
	return api.LegStatus{
		ID:               status.ID,
		State:            api.LegState(status.State),
		RealtimeDelaySec: status.DepartureDelaySec,
		ArrivalDelaySec:  status.ArrivalDelaySec,
		AlertIds:         replaceNilSlice(status.AlertIDs),
	}
}
