package main

import (
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"net/http"
	"path/filepath"

	"kinme.app/server/dev/realtimesimulator"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit"
	"kinme.app/server/internal/transit/gtfs"
)

const simulatedRealtimePath = "/dev/realtime/izu.pb"

// newRoutingProvider loads the feeds, and serves a simulated GTFS-Realtime feed for the bundled one.
func newRoutingProvider(
	mux *http.ServeMux, directory, loopbackURL string, devClock clock.Clock, logger *slog.Logger,
) (*transit.Provider, error) {
	options := transit.Options{Directory: directory, Clock: devClock, Logger: logger}
	feed, err := gtfs.Load(filepath.Join(directory, realtimesimulator.FeedID))
	if err == nil {
		mux.Handle("GET "+simulatedRealtimePath, realtimesimulator.New(feed, devClock))
		options.ExtraRealtimeURLs = map[string][]string{realtimesimulator.FeedID: {loopbackURL + simulatedRealtimePath}}
	} else if !errors.Is(err, fs.ErrNotExist) {
		return nil, fmt.Errorf("load feed %q: %w", realtimesimulator.FeedID, err)
	}
	return transit.NewProvider(options)
}
