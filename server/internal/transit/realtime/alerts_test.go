package realtime_test

import (
	"fmt"
	"testing"
	"time"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

var todaysRun = timetable.Run{Trip: 0, ServiceDate: today}

func formatAlert(selector, otherFields string) string {
	return fmt.Sprintf(`alert { header_text { translation { text: "迂回" } } informed_entity { %s } %s }`,
		selector, otherFields)
}

func getInstant(timeOfDay string) time.Time {
	return timetable.Seconds(gtfs.ParseTime(timeOfDay)).On(today)
}

func formatPeriod(start, end string) string {
	return fmt.Sprintf("active_period { start: %d end: %d }", getInstant(start).Unix(), getInstant(end).Unix())
}

func TestSelectorConcernsRideFromAToCOnlyIfEveryFieldMatches(t *testing.T) {
	for selector, expected := range map[string]bool{
		`agency_id: "bus"`:                              true,
		`agency_id: "rail"`:                             false,
		`route_type: 3`:                                 true,
		`route_type: 0`:                                 false,
		`route_id: "R1"`:                                true,
		`route_id: "R2"`:                                false,
		`route_id: "R1" route_type: 2`:                  false,
		`route_id: "R1" direction_id: 0`:                true,
		`route_id: "R1" direction_id: 1`:                false,
		`stop_id: "A"`:                                  true,
		`stop_id: "B"`:                                  false,
		`stop_id: "C" route_id: "R1"`:                   true,
		`stop_id: "C" route_id: "R2"`:                   false,
		`trip { trip_id: "T1" }`:                        true,
		`trip { trip_id: "T9" } agency_id: "bus"`:       false,
		`trip { trip_id: "T1" } stop_id: "B"`:           false,
		`trip { trip_id: "T1" start_date: "20270502" }`: false,
		``: false,
	} {
		t.Run(selector, func(t *testing.T) {
			snapshot := newFixture(t, nil).pollEntities(t, formatAlert(selector, ""))

			assert.Equal(t, len(snapshot.FindRideAlertIDs(todaysRun, 0, 2)) == 1, expected)
		})
	}
}

func TestAlertConcernsRideFrom1000To1020OnlyInActivePeriod(t *testing.T) {
	for period, expected := range map[[2]string]bool{
		{"09:00", "10:00"}: false,
		{"09:00", "10:01"}: true,
		{"10:05", "10:06"}: true,
		{"10:20", "11:00"}: true,
		{"10:21", "11:00"}: false,
	} {
		t.Run(fmt.Sprint(period), func(t *testing.T) {
			snapshot := newFixture(t, nil).pollEntities(t, formatAlert(`route_id: "R1"`, formatPeriod(period[0], period[1])))

			assert.Equal(t, len(snapshot.FindRideAlertIDs(todaysRun, 0, 2)) == 1, expected)
		})
	}
}

func TestAlertConcernsDepartureDelayedIntoItsPeriod(t *testing.T) {
	alert := formatAlert(`route_id: "R1"`, formatPeriod("10:05", "11:00"))

	snapshot := newFixture(t, nil).pollEntities(t, alert, delayedTrip)

	assert.Equal(t, len(snapshot.FindDepartureAlertIDs(todaysRun, 0)), 1)
}

func TestUndatedTripAlertDoesNotConcernTomorrowsRun(t *testing.T) {
	snapshot := newFixture(t, nil).pollEntities(t, formatAlert(`trip { trip_id: "T1" }`, ""))

	assert.Equal(t, snapshot.FindDepartureAlertIDs(timetable.Run{ServiceDate: today.AddDays(1)}, 0), nil)
}

func TestRouteTypeAlertDoesNotConcernAnotherFeed(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.schedule = timetable.New(timetable.NewFeed("other", gtfstest.LoadFeed(t, nil)))

	snapshot := fixture.pollEntities(t, formatAlert(`route_type: 3`, ""))

	assert.Equal(t, snapshot.FindDepartureAlertIDs(todaysRun, 0), nil)
}

func TestSelectorConcernsStopAItself(t *testing.T) {
	for selector, expected := range map[string]bool{
		`stop_id: "A"`:                true,
		`stop_id: "station"`:          true,
		`stop_id: "B"`:                false,
		`stop_id: "A" route_id: "R1"`: false,
	} {
		t.Run(selector, func(t *testing.T) {
			fixture := newFixture(t, gtfstest.Files{"stops.txt": gtfstest.JoinRows(
				"stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station",
				"station,熱海,35.1,139,1,", "A,熱海,35.1,139,0,station", "B,伊東,35.05,139", "C,下田,35,139",
			)})
			stop, _ := fixture.schedule.FindStop("test:A")

			snapshot := fixture.pollEntities(t, formatAlert(selector, ""))

			assert.Equal(t, len(snapshot.FindStopAlertIDs(stop, fixture.clock.Now())) == 1, expected)
		})
	}
}

func TestAlertsWithIdenticalTextsAreListedOnceWithAllPeriods(t *testing.T) {
	fixture := newFixture(t, nil)
	morning, evening := formatPeriod("10:00", "11:00"), formatPeriod("18:00", "19:00")

	alerts := fixture.pollEntities(t,
		formatAlert(`stop_id: "A"`, evening), formatAlert(`stop_id: "B"`, morning), formatAlert(`stop_id: "C"`, morning),
	).ListAlerts(fixture.clock.Now())

	assert.Equal(t, len(alerts), 1)
	assert.Equal(t, alerts[0].ActivePeriods, []routing.AlertPeriod{
		{Start: getInstant("10:00"), End: getInstant("11:00")},
		{Start: getInstant("18:00"), End: getInstant("19:00")},
	})
}

func TestRideNamesMergedAlertOnce(t *testing.T) {
	fixture := newFixture(t, nil)

	snapshot := fixture.pollEntities(t, formatAlert(`stop_id: "A"`, ""), formatAlert(`route_id: "R1"`, ""))

	assert.Equal(t, snapshot.FindRideAlertIDs(todaysRun, 0, 2), []string{snapshot.ListAlerts(fixture.clock.Now())[0].ID})
}

func TestMergedAlertKeepsEachSelectorsOwnPeriod(t *testing.T) {
	snapshot := newFixture(t, nil).pollEntities(t,
		formatAlert(`stop_id: "A"`, formatPeriod("18:00", "19:00")), formatAlert(`stop_id: "B"`, ""))

	assert.Equal(t, snapshot.FindDepartureAlertIDs(todaysRun, 0), nil)
}

func TestEndedAlertIsNotListed(t *testing.T) {
	fixture := newFixture(t, nil)

	snapshot := fixture.pollEntities(t, formatAlert(`route_id: "R1"`, formatPeriod("08:00", "09:00")))

	assert.Equal(t, snapshot.ListAlerts(fixture.clock.Now()), nil)
}

func TestAlertWithOldHeaderIsListed(t *testing.T) {
	fixture := newFixture(t, nil)

	snapshot := fixture.pollBody(t,
		encodeMessage(t, fixture.clock.Now().Add(-48*time.Hour), formatAlert(`route_id: "R1"`, "")))

	assert.Equal(t, len(snapshot.ListAlerts(fixture.clock.Now())), 1)
}

func TestAlertExpiresAnHourAfterLastResponse(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, formatAlert(`route_id: "R1"`, ""))

	fixture.clock.Advance(time.Hour + time.Second)

	assert.Equal(t, fixture.poller.UpdateSnapshot(fixture.schedule).ListAlerts(fixture.clock.Now()), nil)
}

func TestAlertTitle(t *testing.T) {
	for name, testCase := range map[string]struct {
		fields   string
		expected locale.Text
	}{
		"has both languages": {
			`header_text { translation { text: "Detour" language: "en-US" } translation { text: "迂回" language: "ja" } }`,
			locale.Text{En: "Detour", Ja: "迂回"},
		},
		"falls back to untagged text": {`header_text { translation { text: "迂回" } }`, locale.Text{En: "迂回", Ja: "迂回"}},
		"falls back to the effect":    {`effect: NO_SERVICE`, locale.Text{En: "Service suspended", Ja: "運休"}},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newFixture(t, nil)

			alerts := fixture.pollEntities(t, "alert { "+testCase.fields+" }").ListAlerts(fixture.clock.Now())

			assert.Equal(t, alerts[0].Title, testCase.expected)
		})
	}
}

func TestAlertKeepsOnlyWebURL(t *testing.T) {
	for address, expected := range map[string]string{"https://bus.example/1": "https://bus.example/1", "tel:0558": ""} {
		fixture := newFixture(t, nil)

		snapshot := fixture.pollEntities(t, formatAlert("", fmt.Sprintf("url { translation { text: %q } }", address)))

		assert.Equal(t, snapshot.ListAlerts(fixture.clock.Now())[0].URL, expected)
	}
}
