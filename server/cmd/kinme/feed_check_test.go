package main

import (
	"strings"
	"testing"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func TestFeedCheckPrintsCountsCalendarAndProblems(t *testing.T) {
	path := gtfstest.CreateFiles(gtfstest.Files{"stops.txt": gtfstest.AppendRows("stops.txt", "D,松崎,,139")}).WriteZip(t)
	var output strings.Builder

	err := checkFeed(&output, path, clock.NewDate(2028, time.January, 1))

	assert.NoError(t, err)
	assert.Equal(t, output.String(), `Attribution  "伊豆バス"
Calendar     2027-01-01 to 2027-12-31 (expired)
Agencies     1
Stops        3
Routes       1
Trips        1
Stop times   3
Shapes       0
Transfers    0
Fares        0
Fare rules   0
Problems     1
  stops.txt row 5: stop_lat "" must be a number from -90 to 90
`)
}

func TestFeedCheckFailsForUnusableFeedAndListsItsProblems(t *testing.T) {
	path := gtfstest.CreateFiles(gtfstest.Files{"calendar.txt": gtfstest.Omitted}).WriteDirectory(t)
	var stdout, stderr strings.Builder

	exitCode := runCommand(t.Context(), []string{"feed", "check", path}, nil, &stdout, &stderr)

	assert.Equal(t, exitCode, exitFailure)
	assert.Equal(t, stdout.String(), `Problems     1
  trips.txt row 2: service_id "daily" is not in calendar.txt or calendar_dates.txt
`)
}
