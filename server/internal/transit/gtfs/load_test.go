package gtfs_test

import (
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"testing"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func assertErrorContains(t *testing.T, err error, expected string) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expected) {
		t.Errorf("error = %v, expected one with %q", err, expected)
	}
}

func renameFiles(rename func(name string) string) gtfstest.Files {
	files := gtfstest.Files{}
	for name, content := range gtfstest.CreateFiles(nil) {
		files[rename(name)] = content
	}
	return files
}

func TestEveryContainerGivesSameFeed(t *testing.T) {
	wrapped := renameFiles(func(name string) string { return "izu/" + name })
	wrapped["__MACOSX/izu/._stop_times.txt"] = "\x00\x05"
	for name, path := range map[string]string{
		"directory":                gtfstest.CreateFiles(nil).WriteDirectory(t),
		"zip":                      gtfstest.CreateFiles(nil).WriteZip(t),
		"directory in a directory": wrapped.WriteDirectory(t),
		"directory in a zip":       wrapped.WriteZip(t),
		"upper-case file names":    renameFiles(strings.ToUpper).WriteZip(t),
		"Shift_JIS directory name": renameFiles(func(name string) string { return "\x88\xc9\x93\xa4/" + name }).WriteZip(t),
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := gtfs.Load(path)

			assert.NoError(t, err)
			assert.Equal(t, actual, gtfstest.LoadFeed(t, nil))
		})
	}
}

func TestLoadRefusesZipWithTwoFeeds(t *testing.T) {
	_, err := gtfs.Load(gtfstest.Files{"bus/stop_times.txt": "", "train/stop_times.txt": ""}.WriteZip(t))

	assertErrorContains(t, err, "expected one feed")
}

func TestLoadRefusesTruncatedZip(t *testing.T) {
	path := gtfstest.CreateFiles(nil).WriteZip(t)
	assert.NoError(t, os.Truncate(path, 500))

	_, err := gtfs.Load(path)

	assertErrorContains(t, err, "not a valid zip file")
}

func TestUnusableFeedNamesItsCause(t *testing.T) {
	for expected, overlay := range map[string]gtfstest.Files{
		"feed lacks stops.txt, trips.txt":            {"stops.txt": gtfstest.Omitted, "trips.txt": gtfstest.Omitted},
		"stops.txt: header in row 1 lacks stop_lat":  {"stops.txt": "stop_id,stop_name,stop_lon"},
		"calendar_dates.txt: no header with":         {"calendar_dates.txt": "daily,20270503,2"},
		"lines must end with LF or CRLF":             {"agency.txt": "agency_id,agency_name\rbus,Bus\r"},
		`service_id "daily" is not in calendar.txt`:  {"calendar.txt": gtfstest.Omitted},
		`agency_timezone "UTC" must be Asia/Tokyo`:   {"agency.txt": "agency_id,agency_name,agency_timezone\nbus,Bus,UTC"},
		`agency_name "\x83o\x83X" must be UTF-8`:     {"agency.txt": "agency_id,agency_name\nbus,\x83o\x83X"},
		`"T1" must have at least 2 valid stop times`: {"stop_times.txt": ""},
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := gtfs.LoadFS(gtfstest.CreateFiles(overlay).ToFS())

			assertErrorContains(t, err, expected)
		})
	}
}

func TestLoadRefusesOversizedFile(t *testing.T) {
	directory := gtfstest.CreateFiles(nil).WriteDirectory(t)
	assert.NoError(t, os.Truncate(filepath.Join(directory, "stop_times.txt"), gtfs.MaxFileBytes+1))

	_, err := gtfs.Load(directory)

	assertErrorContains(t, err, "stop_times.txt: size limit exceeded: must have at most 1073741824 bytes")
}

func TestLoadRefusesFeedBeyondLimit(t *testing.T) {
	var longTrip []string
	for sequence := range 40 {
		longTrip = append(longTrip, "T1,10:00,10:00,A,"+strconv.Itoa(sequence))
	}
	for name, overlay := range map[string]gtfstest.Files{
		"row length": {"translations.txt": "translation\n" + strings.Repeat("x", gtfs.MaxRowBytes+1)},
		"row count":  {"transfers.txt": "transfer_type\n" + strings.Repeat("\n", gtfs.MaxRowCount+1)},
		"expanded frequencies": {
			"stop_times.txt":  gtfstest.JoinStopTimes(longTrip...),
			"frequencies.txt": "trip_id,start_time,end_time,headway_secs\nT1,0:00,72:00,1",
		},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := gtfs.LoadFS(gtfstest.CreateFiles(overlay).ToFS())

			assert.ErrorIs(t, err, gtfs.ErrLimitExceeded)
		})
	}
}
