package gtfs_test

import (
	"encoding/csv"
	"strings"
	"testing"
	"unicode/utf8"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

var optionalFiles = gtfstest.Files{
	"calendar_dates.txt":  calendarDatesHeader + "\ndaily,20270503,2",
	"frequencies.txt":     frequenciesHeader + "\nT1,10:00,11:00,1200,1",
	"shapes.txt":          "shape_id,shape_pt_lat,shape_pt_lon,shape_pt_sequence\nS,35,139,1\nS,36,139,2",
	"transfers.txt":       "from_stop_id,to_stop_id,from_trip_id,to_trip_id,transfer_type\nA,B,,,3\n,,T1,T1,4",
	"translations.txt":    "trans_id,lang,translation\n熱海,en,\"Atami, Izu\"",
	"fare_attributes.txt": "fare_id,price,currency_type\nF,200,JPY",
	"fare_rules.txt":      "fare_id,route_id,origin_id,destination_id,contains_id\nF,R1,ZA,ZB,",
}

func FuzzLoadedFeedIsConsistent(f *testing.F) {
	for fileName, content := range gtfstest.CreateFiles(optionalFiles) {
		f.Add(fileName, content)
	}
	f.Fuzz(func(t *testing.T, fileName, content string) {
		files := gtfstest.CreateFiles(optionalFiles)
		if _, exists := files[fileName]; !exists {
			fileName = "stop_times.txt"
		}
		files[fileName] = content

		feed, err := gtfs.LoadFS(files.ToFS())

		if err != nil {
			t.Skip("unusable feed")
		}
		for _, trip := range feed.Trips {
			var previousTime int32
			for _, stopTime := range trip.StopTimes {
				if stopTime.Arrival < previousTime || stopTime.Departure < stopTime.Arrival || len(trip.StopTimes) < 2 {
					t.Fatalf("trip %q has stop times %+v", trip.ID, trip.StopTimes)
				}
				previousTime = stopTime.Departure
			}
		}
		// Compiling follows every index, and panics for one that is out of range.
		timetable.New(timetable.NewFeed("fuzz", feed))
	})
}

func FuzzNameSurvivesCSVEncoding(f *testing.F) {
	f.Add("Port, \"East\"\n港")
	f.Fuzz(func(t *testing.T, name string) {
		if strings.TrimSpace(name) == "" || !utf8.ValidString(name) || strings.Contains(name, "\r") || len(name) > 1000 {
			t.Skip("not a valid name")
		}
		var row strings.Builder
		assert.NoError(t, csv.NewWriter(&row).WriteAll([][]string{{"D", name, "35", "139"}}))

		feed := gtfstest.LoadFeed(t, appendRows("stops.txt", row.String()))

		assert.Equal(t, feed.Stops[3].Name.Ja, strings.TrimSpace(name))
	})
}

func FuzzParsedTimeFormatsAsItsText(f *testing.F) {
	f.Add("7:05")
	f.Add("24:20:30")
	f.Fuzz(func(t *testing.T, text string) {
		if seconds := gtfs.ParseTime(text); seconds != gtfs.None && !strings.Contains(gtfs.FormatTime(seconds), text) {
			t.Errorf("ParseTime(%q) = %s", text, gtfs.FormatTime(seconds))
		}
	})
}
