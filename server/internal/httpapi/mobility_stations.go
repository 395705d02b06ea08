package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/catalogue"
)

func (s *server) ListMobilityStations(
	ctx context.Context, _ api.ListMobilityStationsRequestObject,
) (api.ListMobilityStationsResponseObject, error) {
	stations, err := s.Catalogue.ListStations(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListMobilityStations200JSONResponse{Items: mapSlice(stations, encodeMobilityStation)}, nil
}

func encodeMobilityStation(station catalogue.Station) api.MobilityStation {
	return api.MobilityStation{
		ID:           station.ID,
		Operator:     api.MobilityOperator(station.OperatorID),
		OperatorName: station.OperatorName.WithFallback(),
		Name:         station.Name.WithFallback(),
		Lat:          station.Position.Lat,
		Lng:          station.Position.Lng,
		WebsiteURL:   station.WebsiteURL,
	}
}
