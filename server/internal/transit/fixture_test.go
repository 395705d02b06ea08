package transit_test

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"kinme.app/server/internal/transit"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testfeeds"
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
