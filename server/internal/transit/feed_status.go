package transit

import (
	"slices"
	"strings"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

// ListFeedStatuses implements routing.Provider.
func (p *Provider) ListFeedStatuses() []routing.FeedStatus {
	snapshot := p.current.Load()
	var statuses []routing.FeedStatus
	for _, feed := range snapshot.feeds {
		feed.status.RealtimeTimestamp, feed.status.HasRealtimeSource = snapshot.realtime.GetFeedTimestamp(feed.status.ID)
		statuses = append(statuses, feed.status)
	}
	return statuses
}

// ListAlerts implements routing.Provider.
func (p *Provider) ListAlerts() []routing.Alert {
	return p.current.Load().realtime.ListAlerts(p.options.Clock.Now())
}

// GetAttribution implements routing.Provider.
func (p *Provider) GetAttribution() locale.Text {
	return p.current.Load().attribution
}

func joinAttributions(feeds []feedState) locale.Text {
	var english, japanese []string
	for _, feed := range feeds {
		if attribution := feed.status.Attribution; !attribution.IsZero() && !slices.Contains(japanese, attribution.Ja) {
			english, japanese = append(english, attribution.En), append(japanese, attribution.Ja)
		}
	}
	return locale.Text{En: strings.Join(english, " · "), Ja: strings.Join(japanese, "／")}
}
