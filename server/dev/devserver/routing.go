package main

import (
	"log/slog"
	"net/http"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit"
)

// newRoutingProvider loads the feeds, and serves a simulated GTFS-Realtime feed for the bundled one.
func newRoutingProvider(
	_ *http.ServeMux, directory, _ string, devClock clock.Clock, logger *slog.Logger,
) (*transit.Provider, error) {
	return transit.NewProvider(transit.Options{Directory: directory, Clock: devClock, Logger: logger})
}
