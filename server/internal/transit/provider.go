// Package transit implements routing.Provider on GTFS and GTFS-Realtime feeds.
package transit

import (
	"log/slog"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/routing"
)

// Options configures a Provider.
type Options struct {
	// Directory is GTFS_DIRECTORY.
	Directory string
	// ExtraRealtimeURLs maps a feed id to GTFS-Realtime URLs besides those in realtime.json.
	ExtraRealtimeURLs map[string][]string
	Clock             clock.Clock
	Logger            *slog.Logger
}

// Provider is not implemented yet.
type Provider struct{ routing.Provider }

// NewProvider loads every feed in options.Directory.
func NewProvider(Options) (*Provider, error) { return &Provider{}, nil }

// ListJobs returns the jobs that reload the feeds and poll their real-time sources.
func (*Provider) ListJobs() []jobs.Job { return nil }

// SetPOIs is not implemented yet.
func (*Provider) SetPOIs([]routing.Place) {}
