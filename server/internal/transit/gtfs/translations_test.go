package gtfs_test

import (
	"testing"

	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func createTranslations(rows ...string) gtfstest.Files {
	const header = "table_name,field_name,language,translation,record_id,record_sub_id,field_value\n"
	return gtfstest.Files{"translations.txt": header + gtfstest.JoinRows(rows...)}
}

func TestEveryTranslationLayoutGivesNameAndReading(t *testing.T) {
	for name, overlay := range map[string]gtfstest.Files{
		"record_id":   createTranslations("stops,stop_name,en,Atami,A", "stops,stop_name,ja-Hrkt,あたみ,A"),
		"field_value": createTranslations("stops,stop_name,en-US,Atami,,,熱海", "stops,stop_name,ja-hrkt,あたみ,,,熱海"),
		"trans_id": appendRows("translations.txt",
			"trans_id,lang,translation", "熱海,ko,아타미", "熱海,ja,熱海", "熱海,en,Atami", "熱海,ja-Hrkt,あたみ"),
	} {
		t.Run(name, func(t *testing.T) {
			stop := gtfstest.LoadFeed(t, overlay).Stops[0]

			assert.Equal(t, []string{stop.Name.En, stop.Name.Ja, stop.Reading}, []string{"Atami", "熱海", "あたみ"})
		})
	}
}

func TestUntranslatedNameServesBothLanguages(t *testing.T) {
	assert.Equal(t, gtfstest.LoadFeed(t, nil).Stops[0].Name, locale.Text{En: "熱海", Ja: "熱海"})
}

func TestStopsWithOneNameKeepTheirOwnTranslations(t *testing.T) {
	overlay := createTranslations("stops,stop_name,en,Shimoda,,,下田", "stops,stop_name,en,Shitada,D")
	overlay["stops.txt"] = gtfstest.AppendRows("stops.txt", "D,下田,34,139")

	feed := gtfstest.LoadFeed(t, overlay)

	assert.Equal(t, []string{feed.Stops[2].Name.En, feed.Stops[3].Name.En}, []string{"Shimoda", "Shitada"})
}

func TestHeadsignTakesTranslationOfStopWithSameName(t *testing.T) {
	feed := gtfstest.LoadFeed(t, createTranslations("stops,stop_name,en,Shimoda,C"))

	assert.Equal(t, feed.Headsigns[feed.Trips[0].Headsign], locale.Text{En: "Shimoda", Ja: "下田"})
}

func TestStopHeadsignIsTranslatedForOneStopTime(t *testing.T) {
	overlay := createTranslations("stop_times,stop_headsign,en,Loop,T1,2")
	overlay["stop_times.txt"] = gtfstest.JoinRows(
		gtfstest.StopTimesHeader+",stop_headsign", "T1,10:00,,A,1,循環", "T1,10:10,,B,2,循環")

	feed := gtfstest.LoadFeed(t, overlay)

	stopTimes := feed.Trips[0].StopTimes
	assert.Equal(t, feed.Headsigns[stopTimes[0].Headsign].En, "循環")
	assert.Equal(t, feed.Headsigns[stopTimes[1].Headsign].En, "Loop")
}

func TestRouteNameIsTranslated(t *testing.T) {
	feed := gtfstest.LoadFeed(t, createTranslations("routes,route_long_name,en,Coast Line,R1"))

	assert.Equal(t, feed.Routes[0].LongName, locale.Text{En: "Coast Line", Ja: "海岸線"})
}

func TestAttribution(t *testing.T) {
	for name, testCase := range map[string]struct {
		publisher, organizations string
		expected                 locale.Text
	}{
		"joins distinct organizations": {"市", "県\n協議会\n県", locale.Text{En: "Prefecture, 協議会", Ja: "県、協議会"}},
		"falls back to the publisher":  {"県", "", locale.Text{En: "Prefecture", Ja: "県"}},
		"falls back to the agency":     {"", "", locale.Text{En: "伊豆バス", Ja: "伊豆バス"}},
	} {
		t.Run(name, func(t *testing.T) {
			feed := gtfstest.LoadFeed(t, gtfstest.Files{
				"feed_info.txt":    "feed_publisher_name\n" + testCase.publisher,
				"attributions.txt": "organization_name\n" + testCase.organizations,
				"translations.txt": "trans_id,lang,translation\n県,en,Prefecture",
			})

			assert.Equal(t, feed.GetAttribution(), testCase.expected)
		})
	}
}
