// Package gtfstest provides one small valid GTFS feed, of which a test replaces the files that it
// is about.
package gtfstest

import (
	"archive/zip"
	"maps"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"testing/fstest"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
)

// Files maps a file name to its content.
type Files map[string]string

// Omitted is the content that removes a file from the base feed.
const Omitted = "\x00omitted"

// The base feed has one daily bus, T1, through 2027: A 10:00, B 10:10, C 10:20. The stops are about
// 5 km apart on a straight line, each in a zone of its own.
var baseFiles = Files{
	"agency.txt": JoinRows("agency_id,agency_name,agency_timezone", "bus,伊豆バス,Asia/Tokyo"),
	"stops.txt": JoinRows(
		"stop_id,stop_name,stop_lat,stop_lon,zone_id,location_type,parent_station,platform_code",
		"A,熱海,35.10,139.00,ZA,,,",
		"B,伊東,35.05,139.00,ZB,,,",
		"C,下田,35.00,139.00,ZC,,,",
	),
	"routes.txt": JoinRows(
		"route_id,agency_id,route_short_name,route_long_name,route_type,route_color",
		"R1,bus,,海岸線,3,",
	),
	"calendar.txt": JoinRows(
		"service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date",
		"daily,1,1,1,1,1,1,1,20270101,20271231",
	),
	"trips.txt": JoinRows("route_id,service_id,trip_id,trip_headsign,direction_id,shape_id", "R1,daily,T1,下田,0,"),
	"stop_times.txt": JoinStopTimes(
		"T1,10:00:00,10:00:00,A,10",
		"T1,10:10:00,10:10:00,B,20",
		"T1,10:20:00,10:20:00,C,30",
	),
}

// StopTimesHeader is the header of the base feed's stop_times.txt.
const StopTimesHeader = "trip_id,arrival_time,departure_time,stop_id,stop_sequence"

// JoinRows returns the content of a file with the given rows.
func JoinRows(rows ...string) string {
	return strings.Join(rows, "\n") + "\n"
}

// JoinStopTimes returns the content of a stop_times.txt with StopTimesHeader and the given rows.
func JoinStopTimes(rows ...string) string {
	return StopTimesHeader + "\n" + JoinRows(rows...)
}

// AppendRows returns the content of the base feed's file with rows added.
func AppendRows(fileName string, rows ...string) string {
	return baseFiles[fileName] + JoinRows(rows...)
}

// CreateFiles returns the base feed with the files of overlay added or replaced.
func CreateFiles(overlay Files) Files {
	files := maps.Clone(baseFiles)
	maps.Copy(files, overlay)
	maps.DeleteFunc(files, func(_, content string) bool { return content == Omitted })
	return files
}

// LoadFeed loads the base feed with overlay, and fails the test if it is unusable.
func LoadFeed(tb testing.TB, overlay Files) *gtfs.Feed {
	tb.Helper()
	feed, err := gtfs.LoadFS(CreateFiles(overlay).ToFS())
	assert.NoError(tb, err)
	return feed
}

// ToFS returns the files as a file system in memory.
func (f Files) ToFS() fstest.MapFS {
	fileSystem := fstest.MapFS{}
	for name, content := range f {
		fileSystem[name] = &fstest.MapFile{Data: []byte(content)}
	}
	return fileSystem
}

// WriteDirectory writes the files to a new temporary directory and returns its path.
func (f Files) WriteDirectory(tb testing.TB) string {
	tb.Helper()
	directory := tb.TempDir()
	assert.NoError(tb, os.CopyFS(directory, f.ToFS()))
	return directory
}

// WriteZip writes the files to feed.zip in a new temporary directory and returns the zip's path.
func (f Files) WriteZip(tb testing.TB) string {
	tb.Helper()
	output, err := os.Create(filepath.Join(tb.TempDir(), "feed.zip"))
	assert.NoError(tb, err)
	defer output.Close()
	archive := zip.NewWriter(output)
	for name, content := range f {
		entry, err := archive.Create(name)
		assert.NoError(tb, err)
		_, err = entry.Write([]byte(content))
		assert.NoError(tb, err)
	}
	assert.NoError(tb, archive.Close())
	return output.Name()
}
