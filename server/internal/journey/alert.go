package journey

import (
	"context"
	"slices"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/routing"
)

// AlertSource says who published an alert.
type AlertSource string

// A feed alert concerns what names its id. An operator notice concerns every journey in its periods.
const (
	AlertSourceFeed     AlertSource = "feed"
	AlertSourceOperator AlertSource = "operator"
)

// Alert is a feed alert or an operator's notice.
type Alert struct {
	routing.Alert
	Source AlertSource
}

// ListAlerts returns the current and future notices, then the feed alerts. Identical texts appear once.
func (s *Service) ListAlerts(ctx context.Context) ([]Alert, error) {
	notices, err := s.catalogue.ListUnexpiredNotices(ctx)
	if err != nil {
		return nil, err
	}
	alerts := mergeNotices(notices)
	noticeCount := len(alerts)
	for _, feedAlert := range s.routing.ListAlerts() {
		if index := findIdenticalText(alerts[:noticeCount], feedAlert); index >= 0 {
			// Legs and departures name the feed alert's id, so the notice that repeats it takes that id.
			alerts[index].ID = feedAlert.ID
		} else {
			alerts = append(alerts, Alert{Alert: feedAlert, Source: AlertSourceFeed})
		}
	}
	return alerts, nil
}

func mergeNotices(notices []catalogue.Notice) []Alert {
	var alerts []Alert
	for _, notice := range notices {
		period := routing.AlertPeriod{Start: notice.StartDate.Start(), End: notice.EndDate.AddDays(1).Start()}
		alert := routing.Alert{
			ID:            notice.ID.String(),
			Title:         notice.Title.WithFallback(),
			Description:   notice.Description.WithFallback(),
			URL:           notice.URL,
			ActivePeriods: []routing.AlertPeriod{period},
		}
		if index := findIdenticalText(alerts, alert); index >= 0 {
			alerts[index].ActivePeriods = append(alerts[index].ActivePeriods, period)
		} else {
			alerts = append(alerts, Alert{Alert: alert, Source: AlertSourceOperator})
		}
	}
	return alerts
}

// findIdenticalText returns the index of the alert with target's title and description, or -1.
func findIdenticalText(alerts []Alert, target routing.Alert) int {
	return slices.IndexFunc(alerts, func(alert Alert) bool {
		return alert.Title == target.Title && alert.Description == target.Description
	})
}
