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

// publishedFeed is queried in the week from firstDate.
type publishedFeed struct {
	firstDate string
	// stopTimeCount is the number of rows in stop_times.txt.
	stopTimeCount int
}

var publishedFeeds = map[string]publishedFeed{
	"toei-bus":            {firstDate: "2026-11-20", stopTimeCount: 1_030_722},
	"toei-train":          {firstDate: "2026-05-01", stopTimeCount: 122_798},
	"hiroden":             {firstDate: "2026-05-01", stopTimeCount: 259_373},
	"hirobus":             {firstDate: "2026-07-17", stopTimeCount: 83_621},
	"shizuoka-ryougouchi": {firstDate: "2026-05-01", stopTimeCount: 1_941},
	"shizuoka-yui":        {firstDate: "2026-05-01", stopTimeCount: 606},
	"mizuho":              {firstDate: "2024-05-01", stopTimeCount: 2_656},
	"sabae":               {firstDate: "2023-05-01", stopTimeCount: 2_308},
}

func TestThousandQueriesOnPublishedFeedsAgreeWithBruteForce(t *testing.T) {
	t.Parallel()
	for name, published := range publishedFeeds {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			checkRandomQueries(t, loadCompleteFeed(t, name, published.stopTimeCount), published.firstDate)
		})
	}
}

func TestQueriesOnBundledFeedAgreeWithBruteForce(t *testing.T) {
	t.Parallel()
	feed, err := gtfs.Load(filepath.Join(testfeeds.GetBundledDirectory(), "izu"))
	assert.NoError(t, err)

	checkRandomQueries(t, feed, "2027-05-01")
}

// loadCompleteFeed fails the test if a stop time is lost, which both searches would miss alike.
func loadCompleteFeed(t *testing.T, name string, expectedStopTimeCount int) *gtfs.Feed {
	t.Helper()
	feed, err := gtfs.Load(testfeeds.GetPublishedPath(t, name+".zip"))
	assert.NoError(t, err)
	assert.Equal(t, feed.CountStopTimes(), expectedStopTimeCount)
	return feed
}

// checkRandomQueries is checkQuery with the optimality of only one itinerary a query, for speed.
func checkRandomQueries(t *testing.T, feed *gtfs.Feed, date string) {
	t.Helper()
	firstDate, err := clock.ParseDate(date)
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
