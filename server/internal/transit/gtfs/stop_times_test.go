package gtfs_test

import (
	"strings"
	"testing"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

// describeTrip lists the stops and departure times, with ~ before an approximate time.
func describeTrip(feed *gtfs.Feed, trip gtfs.TripIndex) string {
	var descriptions []string
	for _, stopTime := range feed.Trips[trip].StopTimes {
		departure := strings.TrimSuffix(gtfs.FormatTime(stopTime.Departure), ":00")
		if stopTime.Approximate {
			departure = "~" + departure
		}
		descriptions = append(descriptions, feed.Stops[stopTime.Stop].ID+" "+departure)
	}
	return strings.Join(descriptions, ", ")
}

func TestStopTimes(t *testing.T) {
	for name, testCase := range map[string]struct{ rows, expected string }{
		"are sorted by sequence":      {"T1,10:20,,C,10 T1,10:00,,A,9", "A 10:00, C 10:20"},
		"pass 24:00":                  {"T1,23:50,,A,1 T1,24:20,,B,2", "A 23:50, B 24:20"},
		"continue after 00:00":        {"T1,23:50,,A,1 T1,23:59,0:01,B,2 T1,0:20,,C,3", "A 23:50, B 24:01, C 24:20"},
		"interpolate a blank halfway": {"T1,10:00,,A,1 T1,,,B,2 T1,10:20,,C,3", "A 10:00, B ~10:10, C 10:20"},
		"interpolate by distance":     {"T1,10:00,,A,1 T1,,,C,2 T1,10:30,,B,3", "A 10:00, C ~10:20, B 10:30"},
		"interpolate along the shape": {"T1,10:00,,A,1,0 T1,,,B,2,1 T1,10:20,,C,3,4", "A 10:00, B ~10:05, C 10:20"},
		"interpolate at one position": {"T1,10:00,,A,1 T1,,,A,2 T1,10:20,,A,3", "A 10:00, A ~10:10, A 10:20"},
		"mark timepoint 0":            {"T1,10:00,,A,1,,1 T1,10:20,,C,2,,0", "A 10:00, C ~10:20"},
		"lose both rows of a decrease": {
			"T1,10:00,,A,1 T1,19:10,,B,2 T1,10:20,,C,3 T1,10:30,,B,4", "A 10:00, B 10:30",
		},
	} {
		t.Run(name, func(t *testing.T) {
			header := gtfstest.StopTimesHeader + ",shape_dist_traveled,timepoint\n"
			rows := strings.ReplaceAll(testCase.rows, " ", "\n")

			feed := gtfstest.LoadFeed(t, gtfstest.Files{"stop_times.txt": header + rows})

			assert.Equal(t, describeTrip(feed, 0), testCase.expected)
		})
	}
}

func TestInterleavedStopTimesAreGroupedByTrip(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{
		"trips.txt":      gtfstest.AppendRows("trips.txt", "R1,daily,平日 2"),
		"stop_times.txt": gtfstest.JoinStopTimes("平日 2,9:00,,C,1", "T1,8:00,,A,1", "平日 2,9:10,,B,2", "T1,8:10,,B,2"),
	})

	assert.Equal(t, describeTrip(feed, 0), "A 08:00, B 08:10")
	assert.Equal(t, describeTrip(feed, 1), "C 09:00, B 09:10")
}

func TestPickupAndDropOffRulesAreRead(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{"stop_times.txt": gtfstest.JoinRows(
		gtfstest.StopTimesHeader+",pickup_type,drop_off_type", "T1,10:00,,A,1,,1", "T1,10:10,,B,2,2,3",
	)})

	first, last := feed.Trips[0].StopTimes[0], feed.Trips[0].StopTimes[1]
	assert.Equal(t, []gtfs.StopRule{first.Pickup, first.DropOff, last.Pickup, last.DropOff}, []gtfs.StopRule{
		gtfs.StopRuleRegular, gtfs.StopRuleUnavailable, gtfs.StopRulePhoneAgency, gtfs.StopRuleTellDriver,
	})
}

const frequenciesHeader = "trip_id,start_time,end_time,headway_secs,exact_times"

func TestFrequenciesAreSortedByStart(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("frequencies.txt", frequenciesHeader, "T1,2:00,3:00,900", "T1,1:00,2:00,600,1"))

	assert.Equal(t, feed.Trips[0].Frequencies, []gtfs.Frequency{
		{Start: 3600, End: 7200, HeadwaySec: 600, ExactTimes: true},
		{Start: 7200, End: 10_800, HeadwaySec: 900},
	})
}

func TestOverlappingFrequencyIsLeftOut(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("frequencies.txt", frequenciesHeader, "T1,1:00,2:00,600", "T1,1:30,3:00,900"))

	assert.Equal(t, feed.Trips[0].Frequencies, []gtfs.Frequency{{Start: 3600, End: 7200, HeadwaySec: 600}})
}

func TestTemplateWithoutValidFrequencyDoesNotRun(t *testing.T) {
	files := gtfstest.CreateFiles(appendRows("frequencies.txt", frequenciesHeader, "T1,1:00,2:00,0"))

	_, err := gtfs.LoadFS(files.ToFS())

	assertErrorContains(t, err, `no valid trip that runs on any date: frequencies.txt row 2: headway_secs "0"`)
}
