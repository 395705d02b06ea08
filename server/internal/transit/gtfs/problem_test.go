package gtfs_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp/cmpopts"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func appendRows(fileName string, rows ...string) gtfstest.Files {
	return gtfstest.Files{fileName: gtfstest.AppendRows(fileName, rows...)}
}

func listProblems(feed *gtfs.Feed) []string {
	var lines []string
	for _, problem := range feed.Problems {
		lines = append(lines, problem.String())
	}
	return lines
}

func TestInvalidRowIsReportedAndLeftOut(t *testing.T) {
	const datesHeader, transfersHeader = "service_id,date,exception_type\n", "from_trip_id,to_trip_id,transfer_type\n"
	for expected, row := range map[string]string{
		`stops.txt row 5: stop_lat "139" must be a number from -90 to 90`:          "D,松崎,139,35",
		`stops.txt row 5: stop_lon "NaN" must be a number from -180 to 180`:        "D,松崎,35,NaN",
		`stops.txt row 5: stop_lat "0" must not be 0 together with stop_lon`:       "D,松崎,0,0",
		`stops.txt row 5: stop_id "A" is a duplicate`:                              "A,松崎,35,139",
		`routes.txt row 3: agency_id "rail" is not in agency.txt`:                  "R2,rail,,山線,2",
		`routes.txt row 3: route_long_name "" is required`:                         "R2,bus,,,3",
		`calendar.txt row 3: monday "2" must be an integer from 0 to 1`:            "S,2,1,1,1,1,1,1,20270101,20271231",
		`calendar.txt row 3: end_date "20261231" must not be before start_date`:    "S,1,1,1,1,1,1,1,20270101,20261231",
		`calendar_dates.txt row 2: date "03/05/2027" must be a date as YYYYMMDD`:   datesHeader + "daily,03/05/2027,2",
		`calendar_dates.txt row 2: exception_type "0" must be 1 or 2`:              datesHeader + "daily,20270503,0",
		`trips.txt row 3: route_id "R9" is not in routes.txt`:                      "R9,daily,T2",
		`trips.txt row 3: trip_id "T2" must have at least 2 valid stop times`:      "R1,daily,T2",
		`stop_times.txt row 5: stop_id "Z" is not in stops.txt`:                    "T1,10:30,10:30,Z,40",
		`stop_times.txt row 5: trip_id "T9" is not in trips.txt`:                   "T9,10:30,10:30,A,40",
		`stop_times.txt row 5: stop_sequence "30" is a duplicate for this trip_id`: "T1,10:30,10:30,A,30",
		`stop_times.txt row 5: "T1,,,A,40,1" must have at most 5 fields, got 6`:    "T1,,,A,40,1",
		`transfers.txt row 2: to_trip_id "" is required`:                           transfersHeader + "T1,,4",

		`stop_times.txt row 5: arrival_time "soon" must be a time as HH:MM:SS, at most 72:00:00`: "T1,soon,10:30,A,40",
		`stop_times.txt row 5: departure_time "10:25:00" must not be before arrival_time`:        "T1,10:30,10:25,A,40",
		`stop_times.txt row 5: arrival_time "" is required at the first and last stop of a trip`: "T1,,,A,40",
	} {
		t.Run(expected, func(t *testing.T) {
			fileName, _, _ := strings.Cut(expected, " ")

			feed := gtfstest.LoadFeed(t, appendRows(fileName, row))

			assert.Equal(t, listProblems(feed), []string{expected})
			assert.Equal(t, feed, gtfstest.LoadFeed(t, nil), cmpopts.IgnoreFields(gtfs.Feed{}, "Problems", "ProblemCount"))
		})
	}
}

func TestProblemsBeyondLimitAreOnlyCounted(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("stops.txt", slices.Repeat([]string{"A,熱海,35,139"}, 150)...))

	assert.Equal(t, []int{len(feed.Problems), feed.ProblemCount}, []int{gtfs.MaxProblemsPerFile, 150})
}

func TestUnreadableTranslationsDoNotStopLoad(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("translations.txt", "熱海,en,Atami"))

	assert.Equal(t, listProblems(feed), []string{"translations.txt: no header with translation in the first 20 rows"})
}

func TestFerryIsReportedOnceAndItsTripsAreLeftOut(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{
		"routes.txt":     gtfstest.AppendRows("routes.txt", "ferry,bus,,駿河湾,4"),
		"trips.txt":      gtfstest.AppendRows("trips.txt", "ferry,daily,T2"),
		"stop_times.txt": gtfstest.AppendRows("stop_times.txt", "T2,9:00,,A,1", "T2,9:30,,C,2"),
	})

	assert.Equal(t, len(feed.Trips), 1)
	assert.Equal(t, listProblems(feed), []string{
		`routes.txt row 3: route_type "4" is neither a bus nor a train, so the route and its trips are left out`,
	})
}
