package httpapi

import (
	"context"
	"errors"
	"slices"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/routing"
)

const readinessTimeout = 2 * time.Second

var healthyResponse = api.HealthResponseJSONResponse{Status: "ok"}

func (*server) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{HealthResponseJSONResponse: healthyResponse}, nil
}

func (s *server) GetReadiness(
	ctx context.Context, _ api.GetReadinessRequestObject,
) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := s.Pool.Ping(ctx); err != nil {
		return nil, errors.Join(apperror.ErrServiceUnavailable.WithReason("the database is unreachable"), err)
	}
	hasTrips := func(feed routing.FeedStatus) bool { return feed.TripCount > 0 }
	if !slices.ContainsFunc(s.Routing.ListFeedStatuses(), hasTrips) {
		return nil, apperror.ErrServiceUnavailable.WithReason("no timetable is loaded")
	}
	return api.GetReadiness200JSONResponse{HealthResponseJSONResponse: healthyResponse}, nil
}

func (s *server) GetServerTime(
	context.Context, api.GetServerTimeRequestObject,
) (api.GetServerTimeResponseObject, error) {
	return api.GetServerTime200JSONResponse{Now: s.Clock.Now()}, nil
}
