package backoffice

import (
	"testing"
	"time"

	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
)

func TestFeedWarnings(t *testing.T) {
	today := clock.NewDate(2027, time.May, 1)
	now := today.Start().Add(time.Minute)
	for name, test := range map[string]struct {
		status   routing.FeedStatus
		expected locale.Text
	}{
		"calendar ends in 31 days": {routing.FeedStatus{CalendarEnd: today.AddDays(31)}, locale.Text{}},
		"calendar ends in 30 days": {
			routing.FeedStatus{CalendarEnd: today.AddDays(30)}, i18n.GetText("feedWarning.calendarEndsSoon", 30),
		},
		"calendar ends today": {routing.FeedStatus{CalendarEnd: today}, i18n.GetText("feedWarning.calendarEndsByTomorrow")},
		"calendar has ended":  {routing.FeedStatus{CalendarEnd: today.AddDays(-1)}, i18n.GetText("feedWarning.calendarEnded")},
		"file is broken":      {routing.FeedStatus{LoadError: "not a zip"}, i18n.GetText("feedWarning.loadFailed")},
		"real-time data is 3 minutes old": {
			routing.FeedStatus{HasRealtimeSource: true, RealtimeTimestamp: now.Add(-3 * time.Minute)}, locale.Text{},
		},
		"real-time data is older": {
			routing.FeedStatus{HasRealtimeSource: true, RealtimeTimestamp: now.Add(-181 * time.Second)},
			i18n.GetText("feedWarning.realtimeStale"),
		},
		"real-time source has never answered": {
			routing.FeedStatus{HasRealtimeSource: true}, i18n.GetText("feedWarning.realtimeStale"),
		},
	} {
		t.Run(name, func(t *testing.T) {
			var actual locale.Text
			if warnings := newFeedView(test.status, now).Warnings; len(warnings) > 0 {
				actual = warnings[0].Message
			}

			assert.Equal(t, actual, test.expected)
		})
	}
}
