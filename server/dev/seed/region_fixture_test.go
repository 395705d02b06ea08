package seed_test

import (
	"log/slog"
	"testing"
	"time"

	"kinme.app/server/dev/seed"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
)

// weekdayMorning is on a Wednesday that is not a public holiday.
var weekdayMorning = time.Date(2027, time.May, 12, 8, 0, 0, 0, clock.Tokyo)

// newRegionServer returns a seeded server that plans on the bundled feed.
func newRegionServer(t *testing.T) *apitest.Server {
	t.Helper()
	provider, err := transit.NewProvider(transit.Options{
		Directory: "../../data",
		Clock:     fakeclock.New(t, apitest.StartTime),
		Logger:    slog.New(slog.DiscardHandler),
	})
	assert.NoError(t, err)
	server := apitest.NewServerWithRouting(t, provider)
	assert.NoError(t, seed.Apply(t.Context(), server.App))
	return server
}

func findStop(t *testing.T, server *apitest.Server, englishName string) routing.Stop {
	t.Helper()
	for _, stop := range server.Routing.ListStops() {
		if stop.Name.En == englishName {
			return stop
		}
	}
	t.Fatalf("no stop is named %q", englishName)
	return routing.Stop{}
}

// findItinerariesFromAtami stops the test unless the result has an itinerary.
func findItinerariesFromAtami(t *testing.T, server *apitest.Server, placeID string) routing.ItineraryResult {
	t.Helper()
	result, err := server.Routing.FindItineraries(t.Context(), routing.ItineraryQuery{
		From: routing.Location{PlaceID: findStop(t, server, "Atami").ID},
		To:   routing.Location{PlaceID: placeID},
		Time: weekdayMorning,
	})
	assert.NoError(t, err)
	if len(result.Itineraries) == 0 {
		t.Fatalf("no itinerary from Atami to %s: %s", placeID, result.EmptyReason)
	}
	return result
}

func isWalkOnly(itinerary routing.Itinerary) bool {
	return len(itinerary.Legs) == 1 && itinerary.Legs[0].Mode == routing.ModeWalk
}
