package transit_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testfeeds"
	"kinme.app/server/test/texttimetable"
)

const startTimestamp = "2027-05-14T09:00:00+09:00"

func loadProvider(tb testing.TB, directory string) *transit.Provider {
	tb.Helper()
	provider, err := transit.NewProvider(newOptions(tb, directory))
	assert.NoError(tb, err)
	return provider
}

func newOptions(tb testing.TB, directory string) transit.Options {
	tb.Helper()
	return transit.Options{
		Directory: directory,
		Clock:     fakeclock.New(tb, startTimestamp),
		Logger:    slog.New(slog.DiscardHandler),
	}
}

// linkPublishedFeeds returns a GTFS_DIRECTORY with the named published feeds.
func linkPublishedFeeds(tb testing.TB, names ...string) string {
	tb.Helper()
	directory := tb.TempDir()
	for _, name := range names {
		path, err := filepath.Abs(testfeeds.GetPublishedPath(tb, name+".zip"))
		assert.NoError(tb, err)
		assert.NoError(tb, os.Symlink(path, filepath.Join(directory, name+".zip")))
	}
	return directory
}

// newProvider serves a text timetable as the feed "test".
func newProvider(t *testing.T, text string) *transit.Provider {
	t.Helper()
	directory := t.TempDir()
	writeFeed(t, directory, "test", text)
	return loadProvider(t, directory)
}

func writeFeed(t *testing.T, directory, feedID, text string) {
	t.Helper()
	path := filepath.Join(directory, feedID)
	assert.NoError(t, os.RemoveAll(path))
	assert.NoError(t, os.CopyFS(path, texttimetable.CreateFiles(text).ToFS()))
}

func runJobs(t *testing.T, provider *transit.Provider) {
	t.Helper()
	for _, job := range provider.ListJobs() {
		assert.NoError(t, job.Run(t.Context()))
	}
}

func findItineraries(t *testing.T, provider *transit.Provider, fromID, toID, time string) routing.ItineraryResult {
	t.Helper()
	result, err := provider.FindItineraries(t.Context(), routing.ItineraryQuery{
		From: routing.Location{PlaceID: fromID},
		To:   routing.Location{PlaceID: toID},
		Time: texttimetable.ParseTime(t, time),
	})
	assert.NoError(t, err)
	return result
}

// findFirstItinerary searches from 09:00.
func findFirstItinerary(t *testing.T, provider *transit.Provider, fromID, toID string) routing.Itinerary {
	t.Helper()
	result := findItineraries(t, provider, fromID, toID, "09:00")
	if len(result.Itineraries) == 0 {
		t.Fatalf("no itinerary from %s to %s: %s", fromID, toID, result.EmptyReason)
	}
	return result.Itineraries[0]
}

func listDepartures(t *testing.T, provider *transit.Provider, stopID, time string) routing.DepartureList {
	t.Helper()
	list, err := provider.ListDepartures(stopID, texttimetable.ParseTime(t, time))
	assert.NoError(t, err)
	return list
}

// assertFirstDepartures compares lines such as "17:30 R live 17:38 last" with the start of list.
func assertFirstDepartures(t *testing.T, list routing.DepartureList, expected ...string) {
	t.Helper()
	var actual []string
	for _, departure := range list.Departures[:min(len(expected), len(list.Departures))] {
		line := texttimetable.FormatTime(departure.Scheduled) + " " + departure.Trip.Line.En
		if departure.Realtime != nil {
			line += " live " + texttimetable.FormatTime(*departure.Realtime)
		}
		if departure.Cancelled {
			line += " cancelled"
		}
		if departure.LastOfDay {
			line += " last"
		}
		actual = append(actual, line)
	}
	assert.Equal(t, actual, expected)
}

func isClosed(channel <-chan struct{}) bool {
	select {
	case <-channel:
		return true
	default:
		return false
	}
}
