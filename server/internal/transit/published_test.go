package transit_test

import (
	"archive/zip"
	"encoding/csv"
	"math/rand/v2"
	"slices"
	"strconv"
	"strings"
	"testing"

	"golang.org/x/text/encoding/unicode"

	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testfeeds"
	"kinme.app/server/test/texttimetable"
)

// readColumns returns the named columns of each row of a file in hiroden.zip, without package gtfs.
func readColumns(t *testing.T, fileName string, columns ...string) [][]string {
	t.Helper()
	archive, err := zip.OpenReader(testfeeds.GetPublishedPath(t, "hiroden.zip"))
	assert.NoError(t, err)
	defer archive.Close()
	file, err := archive.Open(fileName)
	assert.NoError(t, err)
	records, err := csv.NewReader(unicode.UTF8BOM.NewDecoder().Reader(file)).ReadAll()
	assert.NoError(t, err)

	rows := make([][]string, len(records)-1)
	for _, column := range columns {
		columnIndex := slices.Index(records[0], column)
		for index, record := range records[1:] {
			rows[index] = append(rows[index], record[columnIndex])
		}
	}
	return rows
}

func readMapping(t *testing.T, fileName, keyColumn, valueColumn string) map[string]string {
	t.Helper()
	values := map[string]string{}
	for _, row := range readColumns(t, fileName, keyColumn, valueColumn) {
		values[row[0]] = row[1]
	}
	return values
}

// newFareLookup returns a function that finds a leg's cheapest row in the fare files.
func newFareLookup(t *testing.T) func(leg routing.Leg) *int {
	t.Helper()
	routeByTrip := readMapping(t, "trips.txt", "trip_id", "route_id")
	zoneByStop := readMapping(t, "stops.txt", "stop_id", "zone_id")
	priceByFare := readMapping(t, "fare_attributes.txt", "fare_id", "price")
	priceByRide := map[[3]string]*int{}
	for _, row := range readColumns(t, "fare_rules.txt", "route_id", "origin_id", "destination_id", "fare_id") {
		price, err := strconv.Atoi(priceByFare[row[3]])
		assert.NoError(t, err)
		if known := priceByRide[[3]string(row)]; known == nil || price < *known {
			priceByRide[[3]string(row)] = &price
		}
	}
	return func(leg routing.Leg) *int {
		getID := func(id string) string { return strings.TrimPrefix(id, "hiroden:") }
		origin, destination := zoneByStop[getID(leg.From.StopID)], zoneByStop[getID(leg.To.StopID)]
		return priceByRide[[3]string{routeByTrip[getID(leg.Trip.ID)], origin, destination}]
	}
}

// listRandomLegs returns the legs of the itineraries between two random stops.
func listRandomLegs(t *testing.T, provider routing.Provider, random *rand.Rand) []routing.Leg {
	t.Helper()
	result, err := provider.FindItineraries(t.Context(), routing.ItineraryQuery{
		From: routing.Location{PlaceID: texttimetable.Pick(random, provider.ListStops()...).ID},
		To:   routing.Location{PlaceID: texttimetable.Pick(random, provider.ListStops()...).ID},
		Time: fakeclock.ParseTime(t, "2026-05-12T09:00:00+09:00"),
	})
	assert.NoError(t, err)
	var legs []routing.Leg
	for _, itinerary := range result.Itineraries {
		legs = append(legs, itinerary.Legs...)
	}
	return legs
}

func TestFaresOfRandomHirodenLegsEqualDirectLookup(t *testing.T) {
	const legCount = 200
	provider, lookUpFare := loadProvider(t, linkPublishedFeeds(t, "hiroden")), newFareLookup(t)
	random := rand.New(rand.NewPCG(1, 0))

	// Only distinct pairs of stops count, since the itineraries of one query repeat them.
	pricedStopPairs := map[[2]string]bool{}
	for range legCount {
		for _, leg := range listRandomLegs(t, provider, random) {
			assert.Equal(t, leg.FareJPY, lookUpFare(leg))
			if leg.FareJPY != nil {
				pricedStopPairs[[2]string{leg.From.StopID, leg.To.StopID}] = true
			}
		}
		if len(pricedStopPairs) >= legCount {
			return
		}
	}
	t.Errorf("compared %d distinct legs with a fare, expected %d", len(pricedStopPairs), legCount)
}
