package planner_test

import (
	"math/rand/v2"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
)

const queryCountPerFeed = 125

var publishedFeedNames = []string{
	"toei-bus", "hiroden", "hirobus", "toei-train", "mizuho", "sabae", "shizuoka-ryougouchi", "shizuoka-yui",
}

func TestThousandQueriesOnPublishedFeedsAgreeWithBruteForce(t *testing.T) {
	t.Parallel()
	for _, name := range publishedFeedNames {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			checkRandomQueries(t, testfeeds.GetPublishedPath(t, name+".zip"))
		})
	}
}

func TestQueriesOnBundledFeedAgreeWithBruteForce(t *testing.T) {
	t.Parallel()
	checkRandomQueries(t, filepath.Join(testfeeds.GetBundledDirectory(), "izu"))
}

func checkRandomQueries(t *testing.T, path string) {
	t.Helper()
	feed, err := gtfs.Load(path)
	assert.NoError(t, err)
	r := newReference(feed)
	stops := slices.DeleteFunc(slices.Clone(r.timetable.Stops), func(s timetable.Stop) bool { return len(s.Modes) == 0 })
	random := rand.New(rand.NewPCG(1, 0))

	answerCount := 0
	for index := range queryCountPerFeed {
		order := random.Perm(len(stops))
		query := planner.Query{
			From:     newStopEndpoint(stops[order[0]]),
			To:       newStopEndpoint(stops[order[1]]),
			Time:     r.timetable.Feeds[0].CalendarStart.Start().Add(time.Duration(random.IntN(60*24*60)) * time.Minute),
			ArriveBy: index%2 == 1,
		}
		if index%5 == 0 {
			query.From.ChildStops, query.To.ChildStops = nil, nil
		}
		if r.checkQuery(t, query) > 0 {
			answerCount++
		}
	}
	if answerCount < queryCountPerFeed/2 {
		t.Errorf("%d of %d queries had an answer, expected at least half", answerCount, queryCountPerFeed)
	}
}
