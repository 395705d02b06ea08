package httpapi

import (
	"github.com/google/uuid"
	"github.com/twpayne/go-polyline"

	"kinme.app/server/api"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
)

var polylineCodec = polyline.Codec{Dim: 2, Scale: 1e5}

func encodeLeg(leg routing.Leg, coveringProductIDs []uuid.UUID) api.Leg {
	return api.Leg{
		ID:                 omitZero(leg.ID),
		Mode:               api.LegMode(leg.Mode),
		FromStopID:         omitZero(leg.From.StopID),
		ToStopID:           omitZero(leg.To.StopID),
		From:               encodeLegEndpoint(leg.From),
		To:                 encodeLegEndpoint(leg.To),
		Depart:             leg.From.Time,
		Arrive:             leg.To.Time,
		Approximate:        leg.Approximate,
		RealtimeDelaySec:   leg.From.DelaySec,
		ArrivalDelaySec:    leg.To.DelaySec,
		StaysOnBoard:       leg.StaysOnBoard,
		Polyline:           encodePolyline(leg.Path),
		DistanceMeters:     omitZero(leg.DistanceMeters),
		TripID:             omitZero(leg.Trip.ID),
		Line:               omitZero(leg.Trip.Line.WithFallback()),
		LineColor:          omitZero(leg.Trip.LineColor),
		Headsign:           omitZero(leg.Trip.Headsign.WithFallback()),
		BoardingNote:       omitZero(api.StopNote(leg.From.Note)),
		AlightingNote:      omitZero(api.StopNote(leg.To.Note)),
		IntermediateStops:  mapSlice(leg.IntermediateStops, encodeIntermediateStop),
		CoveringProductIds: replaceNilSlice(coveringProductIDs),
		FareJpy:            leg.FareJPY,
		AlertIds:           replaceNilSlice(leg.AlertIDs),
	}
}

func encodeLegEndpoint(endpoint routing.LegEndpoint) api.LegEndpoint {
	return api.LegEndpoint{
		Name:     omitZero(endpoint.Name.WithFallback()),
		Lat:      endpoint.Position.Lat,
		Lng:      endpoint.Position.Lng,
		Platform: omitZero(endpoint.Platform),
	}
}

func encodeIntermediateStop(stop routing.IntermediateStop) api.IntermediateStop {
	return api.IntermediateStop{
		StopID:           stop.StopID,
		Name:             stop.Name.WithFallback(),
		Arrive:           stop.Arrive,
		RealtimeDelaySec: stop.DelaySec,
		Approximate:      stop.Approximate,
	}
}

func encodePolyline(path []geo.Point) string {
	coordinates := make([]float64, 0, 2*len(path))
	for _, point := range path {
		coordinates = append(coordinates, point.Lat, point.Lng)
	}
	encoded, _ := polylineCodec.EncodeFlatCoords(nil, coordinates) // It fails only on an odd length.
	return string(encoded)
}
