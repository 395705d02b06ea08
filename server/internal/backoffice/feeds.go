package backoffice

import (
	"time"

	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

const (
	calendarWarningDayCount = 30
	// maxRealtimeAge is the age at which the app stops showing a source's delays.
	maxRealtimeAge = 3 * time.Minute
)

type feedView struct {
	routing.FeedStatus
	// RealtimeAge is zero unless the source has delivered data.
	RealtimeAge locale.Text
	Warnings    []feedWarning
}

type feedWarning struct {
	FeedID string
	// Severity is "warning" or "danger".
	Severity string
	Message  locale.Text
}

func (s *server) showFeeds(c *requestContext) error {
	return c.render(page{Section: "feeds", Content: s.listFeedViews()})
}

func (s *server) listFeedViews() []feedView {
	var views []feedView
	for _, status := range s.Routing.ListFeedStatuses() {
		views = append(views, newFeedView(status, s.Clock.Now()))
	}
	return views
}

func newFeedView(status routing.FeedStatus, now time.Time) feedView {
	view := feedView{FeedStatus: status}
	addWarning := func(severity, key string, args ...any) {
		view.Warnings = append(view.Warnings, feedWarning{status.ID, severity, i18n.GetText("feedWarning."+key, args...)})
	}
	if status.LoadError != "" {
		addWarning("danger", "loadFailed")
	}
	switch remainingDayCount := status.CalendarEnd.DaysSince(clock.DateOf(now)); {
	case status.CalendarEnd.IsZero():
	case remainingDayCount < 0:
		addWarning("danger", "calendarEnded")
	case remainingDayCount <= 1:
		addWarning("danger", "calendarEndsByTomorrow")
	case remainingDayCount <= calendarWarningDayCount:
		addWarning("warning", "calendarEndsSoon", remainingDayCount)
	}
	age := max(now.Sub(status.RealtimeTimestamp), 0)
	if status.HasRealtimeSource && age > maxRealtimeAge {
		addWarning("warning", "realtimeStale")
	}
	if !status.RealtimeTimestamp.IsZero() {
		view.RealtimeAge = i18n.FormatAge(age)
	}
	return view
}
