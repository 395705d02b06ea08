package seed_test

import (
	"slices"
	"testing"
	"time"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/test/assert"
)

func TestBundledFeedLoadsWithoutProblem(t *testing.T) {
	t.Parallel()
	server := newRegionServer(t)

	statuses := server.Routing.ListFeedStatuses()

	if len(statuses) != 1 {
		t.Fatalf("server/data holds %d feeds, expected 1", len(statuses))
	}
	assert.Equal(t, statuses[0].LoadError, "")
	assert.Equal(t, statuses[0].ProblemCount, 0)
}

func TestEveryPOIAllowsWeekdayDayTripFromAtami(t *testing.T) {
	t.Parallel()
	server := newRegionServer(t)
	latestArrival := weekdayMorning.Add(5 * time.Hour)

	for _, poi := range listPOIs(t, server) {
		t.Run(poi.Name.En, func(t *testing.T) {
			result := findItinerariesFromAtami(t, server, poi.ID.String())

			if arrival := result.Itineraries[0].Arrive; arrival.After(latestArrival) {
				t.Errorf("arrival = %v, expected %v at the latest", arrival, latestArrival)
			}
			if result.LastReturn == nil && !slices.ContainsFunc(result.Itineraries, isWalkOnly) {
				t.Error("no itinerary returns to Atami on the same service date")
			}
		})
	}
}

func TestItineraryToEveryStopHasFare(t *testing.T) {
	t.Parallel()
	server := newRegionServer(t)

	for _, stop := range server.Routing.ListStops() {
		if stop.Name.En == "Atami" {
			continue
		}
		for _, itinerary := range findItinerariesFromAtami(t, server, stop.ID).Itineraries {
			if itinerary.FareJPY == nil {
				t.Errorf("the itinerary to %s at %v has no fare", stop.ID, itinerary.Depart)
			}
		}
	}
}

func TestThroughTrainToShimodaNeedsNoTransfer(t *testing.T) {
	t.Parallel()
	server := newRegionServer(t)

	itinerary := findItinerariesFromAtami(t, server, findStop(t, server, "Izukyu-Shimoda").ID).Itineraries[0]

	assert.Equal(t, itinerary.TransferCount, 0)
	assert.Equal(t, clock.TimeOfDayOf(itinerary.Arrive).String(), "09:30")
}

func TestWideAreaContainsEveryStop(t *testing.T) {
	t.Parallel()
	server := newRegionServer(t)

	area, err := server.Catalogue.GetArea(t.Context(), catalogue.AreaWide)

	assert.NoError(t, err)
	for _, stop := range server.Routing.ListStops() {
		if !area.Polygon.Contains(stop.Position) {
			t.Errorf("the wide area excludes %s", stop.ID)
		}
	}
}

func TestEastAreaContainsOnlyEastCoast(t *testing.T) {
	t.Parallel()
	server := newRegionServer(t)
	expected := map[string]bool{
		"Atami": true, "Jukkoku Pass": true, "Shaboten Park": true, "Animal Kingdom": true, "Inazusa": true,
		"Izukyu-Shimoda": true, "Aquarium": true, "Cape Tsumeki": true, "Toji": true,
		"Kannami": false, "Shuzenji": false, "Amagi Pass": false, "Dogashima": false, "Cape Irozaki": false,
	}

	area, err := server.Catalogue.GetArea(t.Context(), catalogue.AreaEast)

	assert.NoError(t, err)
	actual := map[string]bool{}
	for stopName := range expected {
		actual[stopName] = area.Polygon.Contains(findStop(t, server, stopName).Position)
	}
	assert.Equal(t, actual, expected)
}
