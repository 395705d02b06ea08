package fare_test

import (
	"archive/zip"
	"encoding/csv"
	"math/rand/v2"
	"strconv"
	"testing"

	"kinme.app/server/internal/transit/fare"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
)

func readRows(t *testing.T, zipPath, fileName string) [][]string {
	t.Helper()
	archive, err := zip.OpenReader(zipPath)
	assert.NoError(t, err)
	defer archive.Close()
	file, err := archive.Open(fileName)
	assert.NoError(t, err)
	rows, err := csv.NewReader(file).ReadAll()
	assert.NoError(t, err)
	return rows[1:]
}

// createDirectLookup reads hiroden's fare files without package gtfs. Each of its rules names a
// route, an origin and a destination.
func createDirectLookup(t *testing.T, zipPath string) func(routeID, fromStopID, toStopID string) *int {
	t.Helper()
	zoneByStop, priceByFare, priceByRide := map[string]string{}, map[string]int{}, map[[3]string]*int{}
	for _, row := range readRows(t, zipPath, "stops.txt") {
		zoneByStop[row[0]] = row[6]
	}
	for _, row := range readRows(t, zipPath, "fare_attributes.txt") {
		price, err := strconv.Atoi(row[1])
		assert.NoError(t, err)
		priceByFare[row[0]] = price
	}
	for _, row := range readRows(t, zipPath, "fare_rules.txt") {
		ride, price := [3]string(row[1:4]), priceByFare[row[0]]
		if priceByRide[ride] == nil || price < *priceByRide[ride] {
			priceByRide[ride] = &price
		}
	}
	return func(routeID, fromStopID, toStopID string) *int {
		return priceByRide[[3]string{routeID, zoneByStop[fromStopID], zoneByStop[toStopID]}]
	}
}

func TestRandomHirodenRidesEqualDirectLookup(t *testing.T) {
	path := testfeeds.GetPublishedPath(t, "hiroden.zip")
	feed, err := gtfs.Load(path)
	assert.NoError(t, err)
	table, findExpectedFare := fare.NewTable(feed), createDirectLookup(t, path)
	random := rand.New(rand.NewPCG(1, 2))

	for knownFareCount := 0; knownFareCount < 200; {
		trip := feed.Trips[random.IntN(len(feed.Trips))]
		first := random.IntN(len(trip.StopTimes) - 1)
		last := first + 1 + random.IntN(len(trip.StopTimes)-first-1)
		var stops []gtfs.StopIndex
		for _, stopTime := range trip.StopTimes[first : last+1] {
			stops = append(stops, stopTime.Stop)
		}

		actual := table.FindFare(trip.Route, stops)

		expected := findExpectedFare(feed.Routes[trip.Route].ID, feed.Stops[stops[0]].ID, feed.Stops[stops[last-first]].ID)
		assert.Equal(t, actual, expected)
		if expected != nil {
			knownFareCount++
		}
	}
}
