package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/journey"
	"kinme.app/server/internal/routing"
)

func (s *server) ListAlerts(ctx context.Context, _ api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	alerts, err := s.Journeys.ListAlerts(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListAlerts200JSONResponse{Items: mapSlice(alerts, encodeAlert)}, nil
}

func encodeAlert(alert journey.Alert) api.Alert {
	return api.Alert{
		ID:            alert.ID,
		Source:        api.AlertSource(alert.Source),
		Title:         alert.Title.WithFallback(),
		Description:   alert.Description.WithFallback(),
		URL:           omitZero(alert.URL),
		ActivePeriods: mapSlice(alert.ActivePeriods, encodeAlertPeriod),
	}
}

func encodeAlertPeriod(period routing.AlertPeriod) api.AlertPeriod {
	var result api.AlertPeriod
	if !period.Start.IsZero() {
		result.Start = &period.Start
	}
	if !period.End.IsZero() {
		result.End = &period.End
	}
	return result
}
