package transit_test

import (
	"fmt"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

type reloadFixture struct {
	directory string
	provider  *transit.Provider
}

func newReloadFixture(t *testing.T) reloadFixture {
	t.Helper()
	directory := t.TempDir()
	writeFeed(t, directory, "test", "old: A 10:00, B 10:30")
	return reloadFixture{directory: directory, provider: loadProvider(t, directory)}
}

func (f reloadFixture) reloadFeed(t *testing.T, feedID, text string) {
	t.Helper()
	writeFeed(t, f.directory, feedID, text)
	runJobs(t, f.provider)
}

func (f reloadFixture) breakFeed(t *testing.T) {
	t.Helper()
	assert.NoError(t, os.Remove(filepath.Join(f.directory, "test", "stops.txt")))
	runJobs(t, f.provider)
}

func TestChangedFeedIsSwappedIn(t *testing.T) {
	fixture := newReloadFixture(t)
	changed := fixture.provider.WatchChanges()

	fixture.reloadFeed(t, "test", "revised: A 11:00, B 11:30")

	assertFirstDepartures(t, listDepartures(t, fixture.provider, "test:A", "09:00"), "11:00 revised last")
	assert.Equal(t, isClosed(changed), true)
}

func TestReplacedZipIsSwappedIn(t *testing.T) {
	path := texttimetable.CreateFiles("old: A 10:00, B 10:30").WriteZip(t)
	provider := loadProvider(t, filepath.Dir(path))

	assert.NoError(t, os.Rename(texttimetable.CreateFiles("revised: A 11:00, B 11:30").WriteZip(t), path))
	runJobs(t, provider)

	assertFirstDepartures(t, listDepartures(t, provider, "feed:A", "09:00"), "11:00 revised last")
}

func TestUnchangedDirectorySignalsNoChange(t *testing.T) {
	fixture := newReloadFixture(t)
	changed := fixture.provider.WatchChanges()

	runJobs(t, fixture.provider)

	assert.Equal(t, isClosed(changed), false)
}

func TestBrokenFeedKeepsServingWhileAnotherIsAdded(t *testing.T) {
	fixture := newReloadFixture(t)

	fixture.breakFeed(t)
	fixture.reloadFeed(t, "added", "new: A 11:00, B 11:30")

	assertFirstDepartures(t, listDepartures(t, fixture.provider, "test:A", "09:00"), "10:00 old last", "11:00 new last")
}

func TestStatusOfBrokenFeedDescribesPreviousVersionAndError(t *testing.T) {
	fixture := newReloadFixture(t)

	fixture.breakFeed(t)

	assert.Equal(t, fixture.provider.ListFeedStatuses(), []routing.FeedStatus{{
		ID:            "test",
		Attribution:   newText("Bus"),
		CalendarStart: clock.NewDate(2027, time.January, 1),
		CalendarEnd:   clock.NewDate(2027, time.December, 31),
		StopCount:     2,
		TripCount:     1,
		LoadError:     "feed lacks stops.txt",
	}})
}

func TestRepairedFeedClearsLoadError(t *testing.T) {
	fixture := newReloadFixture(t)
	fixture.breakFeed(t)

	fixture.reloadFeed(t, "test", "revised: A 11:00, B 11:30")

	assert.Equal(t, fixture.provider.ListFeedStatuses()[0].LoadError, "")
}

func TestRemovedFeedStopsServing(t *testing.T) {
	fixture := newReloadFixture(t)

	assert.NoError(t, os.RemoveAll(filepath.Join(fixture.directory, "test")))
	runJobs(t, fixture.provider)

	assert.Equal(t, fixture.provider.ListStops(), nil)
}

func TestReloadKeepsPOIs(t *testing.T) {
	fixture := newReloadFixture(t)
	fixture.provider.SetPOIs([]routing.Place{aquarium})

	fixture.reloadFeed(t, "test", "revised: A 11:00, B 11:30")

	assert.Equal(t, fixture.provider.SearchPlaces(routing.PlaceQuery{Text: "aquarium"}), []routing.Place{aquarium})
}

func TestQueriesSucceedDuringReloads(t *testing.T) {
	fixture := newReloadFixture(t)
	query := routing.ItineraryQuery{
		From: routing.Location{PlaceID: "test:A"},
		To:   routing.Location{PlaceID: "test:B"},
		Time: texttimetable.ParseTime(t, "09:00"),
	}
	var readers sync.WaitGroup
	for range 4 {
		readers.Go(func() {
			for range 100 {
				result, err := fixture.provider.FindItineraries(t.Context(), query)
				assert.ErrorIs(t, err, nil)
				assert.Equal(t, len(result.Itineraries), 6)
			}
		})
	}

	for index := range 5 {
		fixture.reloadFeed(t, fmt.Sprint("added", index), "new: C 11:00, D 11:30")
	}
	readers.Wait()
}

func TestLegIDSurvivesReloadThatKeepsItsTrip(t *testing.T) {
	fixture := newReloadFixture(t)
	legID := findFirstItinerary(t, fixture.provider, "test:A", "test:B").Legs[0].ID

	fixture.reloadFeed(t, "test", "added: D 8:00, E 8:30\nold: C 9:30, A 10:00, B 10:30")

	assert.Equal(t, fixture.provider.GetLegStatus(legID), routing.LegStatus{State: routing.LegStateRunning})
}

func TestLegIsUnknownAfterItsTimesChange(t *testing.T) {
	fixture := newReloadFixture(t)
	legID := findFirstItinerary(t, fixture.provider, "test:A", "test:B").Legs[0].ID

	fixture.reloadFeed(t, "test", "old: A 9:55, B 10:30")

	assert.Equal(t, fixture.provider.GetLegStatus(legID).State, routing.LegStateUnknown)
}

func TestTruncatedLegIDIsUnknown(t *testing.T) {
	fixture := newReloadFixture(t)
	legID := findFirstItinerary(t, fixture.provider, "test:A", "test:B").Legs[0].ID

	for length := range len(legID) {
		assert.Equal(t, fixture.provider.GetLegStatus(legID[:length]).State, routing.LegStateUnknown)
	}
}
