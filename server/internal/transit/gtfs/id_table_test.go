package gtfs_test

import (
	"testing"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func listTripStopIDs(feed *gtfs.Feed, trip gtfs.TripIndex) []string {
	var ids []string
	for _, stopTime := range feed.Trips[trip].StopTimes {
		ids = append(ids, feed.Stops[stopTime.Stop].ID)
	}
	return ids
}

func TestValidRowTakesIDOfEarlierInvalidRow(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{
		"stops.txt":      gtfstest.AppendRows("stops.txt", "D,石廊崎,north,139.00", "D,石廊崎,34.95,139.00"),
		"stop_times.txt": gtfstest.AppendRows("stop_times.txt", "T1,10:30:00,10:30:00,D,40"),
	})

	assert.Equal(t, listTripStopIDs(feed, 0), []string{"A", "B", "C", "D"})
}

func TestTripMayLeaveStopSequenceOfPreviousTrip(t *testing.T) {
	feed := gtfstest.LoadFeed(t, gtfstest.Files{
		"trips.txt":      gtfstest.AppendRows("trips.txt", "R1,daily,T2"),
		"stop_times.txt": gtfstest.AppendRows("stop_times.txt", "T2,11:00,,A,1", "T2,11:10,,C,2", "T2,11:20,,B,3"),
	})

	assert.Equal(t, listTripStopIDs(feed, 1), []string{"A", "C", "B"})
}
