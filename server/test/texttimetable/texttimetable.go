// Package texttimetable turns a few lines of text into a GTFS feed. A line is a trip,
//
//	T1 route_id=R service_id=friday: A 10:00, B 10:10-10:12 pickup_type=1, C, D 10:30
//
// or a row of any other file:
//
//	calendar service_id=friday friday=1
//
// Stops and routes need no row. A trip is by default a bus on a route of its own that runs daily
// through 2027. GetPosition says where a stop is.
package texttimetable

import (
	"cmp"
	"maps"
	"slices"
	"strconv"
	"strings"
	"testing"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

// FeedID is the id of the feed in a timetable from New.
const FeedID = "test"

const baseText = `
	agency agency_id=bus agency_name=Bus
	calendar service_id=daily monday=1 tuesday=1 wednesday=1 thursday=1 friday=1 saturday=1 sunday=1`

var defaultsByFile = map[string]string{
	"agency": "agency_timezone=Asia/Tokyo",
	"routes": "agency_id=bus route_type=3",
	"trips":  "service_id=daily",
	"calendar": "monday=0 tuesday=0 wednesday=0 thursday=0 friday=0 saturday=0 sunday=0 " +
		"start_date=20270101 end_date=20271231",
	"fare_attributes": "currency_type=JPY payment_method=0 transfers=0",
}

// New returns the timetable of text.
func New(tb testing.TB, text string) *timetable.Timetable {
	tb.Helper()
	return timetable.New(timetable.NewFeed(FeedID, LoadFeed(tb, text)))
}

// LoadFeed parses the files of text, and fails the test if they have a problem.
func LoadFeed(tb testing.TB, text string) *gtfs.Feed {
	tb.Helper()
	feed, err := gtfs.LoadFS(CreateFiles(text).ToFS())
	assert.NoError(tb, err)
	assert.Equal(tb, feed.Problems, nil)
	return feed
}

// CreateFiles returns the GTFS files of text.
func CreateFiles(text string) gtfstest.Files {
	rows := rowsByFile{}
	for line := range strings.Lines(baseText + "\n" + text) {
		if trip, stopTimes, isTrip := strings.Cut(line, ": "); isTrip {
			rows.addTrip(strings.Fields(trip), strings.Split(stopTimes, ","))
		} else if words := strings.Fields(line); len(words) > 0 {
			rows.addRow(words[0], row{}, words[1:])
		}
	}
	rows.completeStopsAndRoutes()
	files := gtfstest.Files{}
	for file, fileRows := range rows {
		files[file+".txt"] = formatRows(fileRows)
	}
	return files
}

type (
	row        map[string]string
	rowsByFile map[string][]row
)

// addRow adds values, with the file's defaults and each column=value of assignments.
func (r rowsByFile) addRow(file string, values row, assignments []string) {
	for _, assignment := range append(strings.Fields(defaultsByFile[file]), assignments...) {
		if column, value, isAssignment := strings.Cut(assignment, "="); isAssignment {
			values[column] = value
		}
	}
	r[file] = append(r[file], values)
}

func (r rowsByFile) addTrip(tripWords, stopTimes []string) {
	tripID := tripWords[0]
	r.addRow("trips", row{"trip_id": tripID, "route_id": tripID}, tripWords[1:])
	for index, stopTime := range stopTimes {
		words := strings.Fields(stopTime)
		values := row{"trip_id": tripID, "stop_id": words[0], "stop_sequence": strconv.Itoa(10 * (index + 1))}
		if len(words) > 1 && strings.Contains(words[1], ":") {
			arrival, departure, _ := strings.Cut(words[1], "-")
			values["arrival_time"], values["departure_time"] = arrival+":00", cmp.Or(departure, arrival)+":00"
		}
		r.addRow("stop_times", values, words[1:])
	}
}

func (r rowsByFile) completeStopsAndRoutes() {
	r.addReferencedRows("stops", "stop_id", r["stop_times"])
	r.addReferencedRows("routes", "route_id", r["trips"])
	for _, stop := range r["stops"] {
		position := GetPosition(stop["stop_id"])
		stop["stop_name"] = cmp.Or(stop["stop_name"], stop["stop_id"])
		stop["stop_lat"], stop["stop_lon"] = formatDegrees(position.Lat), formatDegrees(position.Lng)
	}
	for _, route := range r["routes"] {
		route["route_short_name"] = cmp.Or(route["route_short_name"], route["route_id"])
	}
}

func (r rowsByFile) addReferencedRows(file, idColumn string, referrers []row) {
	for _, referrer := range referrers {
		if !slices.ContainsFunc(r[file], func(existing row) bool { return existing[idColumn] == referrer[idColumn] }) {
			r.addRow(file, row{idColumn: referrer[idColumn]}, nil)
		}
	}
}

func formatDegrees(degrees float64) string { return strconv.FormatFloat(degrees, 'f', -1, 64) }

func formatRows(rows []row) string {
	union := row{}
	for _, values := range rows {
		maps.Copy(union, values)
	}
	columns := slices.Sorted(maps.Keys(union))
	lines := []string{strings.Join(columns, ",")}
	for _, values := range rows {
		fields := make([]string, len(columns))
		for index, column := range columns {
			fields[index] = values[column]
		}
		lines = append(lines, strings.Join(fields, ","))
	}
	return gtfstest.JoinRows(lines...)
}
