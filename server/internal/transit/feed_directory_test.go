package transit_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
	"kinme.app/server/test/texttimetable"
)

func listFeedIDs(provider *transit.Provider) []string {
	var ids []string
	for _, status := range provider.ListFeedStatuses() {
		ids = append(ids, status.ID)
	}
	return ids
}

func TestOnlyVisibleZipsAndSubdirectoriesAreFeeds(t *testing.T) {
	directory := filepath.Dir(texttimetable.CreateFiles(twoBusesText).WriteZip(t))
	writeFeed(t, directory, "bus", twoBusesText)
	writeFeed(t, directory, ".upload", twoBusesText)
	assert.NoError(t, os.WriteFile(filepath.Join(directory, "README.md"), nil, 0o600))

	assert.Equal(t, listFeedIDs(loadProvider(t, directory)), []string{"bus", "feed"})
}

func TestDirectoryMayItselfBeFeed(t *testing.T) {
	provider := loadProvider(t, filepath.Join(testfeeds.GetBundledDirectory(), "izu"))

	assert.Equal(t, listFeedIDs(provider), []string{"izu"})
}

func TestFeedBrokenAtStartLeavesOthersServing(t *testing.T) {
	directory := t.TempDir()
	writeFeed(t, directory, "test", twoBusesText)
	assert.NoError(t, os.WriteFile(filepath.Join(directory, "broken.zip"), []byte("<html>"), 0o600))

	provider := loadProvider(t, directory)

	assertFirstDepartures(t, listDepartures(t, provider, "test:A", "09:00"), "17:30 R last")
}

func TestEmptyDirectoryHasEveryOriginOutOfRange(t *testing.T) {
	query := routing.ItineraryQuery{To: routing.Location{Position: aquarium.Position}}

	actual, err := loadProvider(t, t.TempDir()).FindItineraries(t.Context(), query)

	assert.NoError(t, err)
	assert.Equal(t, actual.EmptyReason, routing.EmptyReasonOriginOutOfRange)
}

func TestMissingDirectoryIsError(t *testing.T) {
	_, err := transit.NewProvider(newOptions(t, filepath.Join(t.TempDir(), "missing")))

	assert.ErrorIs(t, err, os.ErrNotExist)
}

func TestZipAndSubdirectoryWithOneNameAreError(t *testing.T) {
	directory := filepath.Dir(texttimetable.CreateFiles(twoBusesText).WriteZip(t))
	writeFeed(t, directory, "feed", twoBusesText)

	_, err := transit.NewProvider(newOptions(t, directory))

	if err == nil || !strings.Contains(err.Error(), `feed id "feed" must be unique`) {
		t.Errorf("NewProvider error = %v, expected one that names the feed id", err)
	}
}

func TestAttributionCreditsEachPublisherOnce(t *testing.T) {
	directory := t.TempDir()
	writeFeed(t, directory, "east", twoBusesText)
	writeFeed(t, directory, "rail", twoBusesText+"\nattributions organization_name=Izukyu is_producer=1")
	writeFeed(t, directory, "west", twoBusesText)

	assert.Equal(t, loadProvider(t, directory).GetAttribution().En, "Bus · Izukyu")
}
