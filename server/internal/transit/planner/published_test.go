package planner_test

import (
	"math/rand/v2"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
)

const queryCountPerFeed = 125

// Each feed is queried in the week from its date.
var queryDateByFeed = map[string]string{
	"toei-bus": "2026-11-20", "toei-train": "2026-05-01", "hiroden": "2026-05-01", "hirobus": "2026-07-17",
	"shizuoka-ryougouchi": "2026-05-01", "shizuoka-yui": "2026-05-01", "mizuho": "2024-05-01", "sabae": "2023-05-01",
}

func TestThousandQueriesOnPublishedFeedsAgreeWithBruteForce(t *testing.T) {
	t.Parallel()
	for name, date := range queryDateByFeed {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			checkRandomQueries(t, testfeeds.GetPublishedPath(t, name+".zip"), date)
		})
	}
}

func TestQueriesOnBundledFeedAgreeWithBruteForce(t *testing.T) {
	t.Parallel()
	checkRandomQueries(t, filepath.Join(testfeeds.GetBundledDirectory(), "izu"), "2027-05-01")
}

// checkRandomQueries is checkQuery with the optimality of only one itinerary a query, for speed.
func checkRandomQueries(t *testing.T, path, date string) {
	t.Helper()
	firstDate, err := clock.ParseDate(date)
	assert.NoError(t, err)
	feed, err := gtfs.Load(path)
	assert.NoError(t, err)
	reference := newReference(feed)
	stops := slices.DeleteFunc(slices.Clone(reference.timetable.Stops), func(stop timetable.Stop) bool {
		return len(stop.Modes) == 0
	})
	random := rand.New(rand.NewPCG(1, 0))

	answerCount := 0
	for index := range queryCountPerFeed {
		order := random.Perm(len(stops))
		query := planner.Query{
			From:     newStopEndpoint(stops[order[0]]),
			To:       newStopEndpoint(stops[order[1]]),
			Time:     firstDate.Start().Add(time.Duration(random.IntN(7*24*60)) * time.Minute),
			ArriveBy: index%2 == 1,
		}
		if index%5 == 0 {
			query.From.ChildStops, query.To.ChildStops = nil, nil
		}
		itineraries, search := reference.findItineraries(t, query), reference.newSearch(query)
		reference.checkBestItinerary(t, query, search, itineraries)
		for _, itinerary := range itineraries {
			reference.checkLegs(t, search, itinerary)
		}
		if len(itineraries) > 0 {
			reference.checkOptimality(t, search, itineraries[random.IntN(len(itineraries))])
			answerCount++
		}
	}
	if answerCount < queryCountPerFeed/2 {
		t.Errorf("%d of %d queries had an answer, expected at least half", answerCount, queryCountPerFeed)
	}
}
