package httpapi_test

import (
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

var (
	festivalNotice = catalogue.Notice{Title: locale.Text{En: "Black Ship Festival", Ja: "黒船祭"}}
	festivalDate   = clock.NewDate(2027, time.May, 15)
)

func saveOneDayNotice(t *testing.T, server *apitest.Server, notice catalogue.Notice, date clock.Date) catalogue.Notice {
	t.Helper()
	notice.StartDate, notice.EndDate = date, date
	saved, err := server.Catalogue.SaveNotice(t.Context(), notice)
	assert.NoError(t, err)
	return saved
}

func TestAlertsHoldNoticesAndFeedAlerts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	notice := saveOneDayNotice(t, server, festivalNotice, festivalDate)

	actual := getAsGuest[api.AlertList](t, server, "/alerts")

	period := api.AlertPeriod{Start: new(festivalDate.Start()), End: new(festivalDate.AddDays(1).Start())}
	assert.Equal(t, actual.Items, []api.Alert{
		{ID: notice.ID.String(), Source: "operator", Title: notice.Title, ActivePeriods: []api.AlertPeriod{period}},
		{ID: fakerouting.AlertID, Source: "feed", Title: fakerouting.Alert.Title, Description: fakerouting.Alert.Description},
	})
}

func TestNoticeIsListedThroughItsEndDate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	saveOneDayNotice(t, server, festivalNotice, festivalDate)

	for timestamp, expectedCount := range map[string]int{"2027-05-15T23:59:59+09:00": 2, "2027-05-16T00:00:00+09:00": 1} {
		server.Clock.Set(t, timestamp)

		assert.Equal(t, len(getAsGuest[api.AlertList](t, server, "/alerts").Items), expectedCount)
	}
}

func TestNoticesWithIdenticalTextsMergeTheirPeriods(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	saveOneDayNotice(t, server, festivalNotice, festivalDate)
	saveOneDayNotice(t, server, festivalNotice, festivalDate.AddDays(7))

	actual := getAsGuest[api.AlertList](t, server, "/alerts")

	assert.Equal(t, len(actual.Items), 2)
	assert.Equal(t, len(actual.Items[0].ActivePeriods), 2)
}

func TestNoticeThatRepeatsFeedAlertAppearsOnceUnderFeedAlertID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	notice := catalogue.Notice{Title: fakerouting.Alert.Title, Description: fakerouting.Alert.Description}
	saveOneDayNotice(t, server, notice, festivalDate)

	actual := getAsGuest[api.AlertList](t, server, "/alerts")

	assert.Equal(t, len(actual.Items), 1)
	assert.Equal(t, actual.Items[0].ID, fakerouting.AlertID)
}
