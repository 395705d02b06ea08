// Package transit implements routing.Provider on GTFS and GTFS-Realtime feeds.
package transit

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/realtime"
)

const reloadInterval = 30 * time.Second

// Options configures a Provider.
type Options struct {
	// Directory is GTFS_DIRECTORY.
	Directory string
	// ExtraRealtimeURLs maps a feed id to GTFS-Realtime URLs besides those in realtime.json.
	ExtraRealtimeURLs map[string][]string
	Clock             clock.Clock
	Logger            *slog.Logger
}

// Provider is safe for concurrent use. Each call reads one snapshot, and takes no lock.
type Provider struct {
	options Options
	poller  *realtime.Poller
	current atomic.Pointer[snapshot]
	// updateMutex serialises the replacements of current.
	updateMutex sync.Mutex
	// unknownFeedIDs holds the ids in realtime.json that named no feed at the last reload.
	unknownFeedIDs []string
}

var _ routing.Provider = (*Provider)(nil)

// NewProvider loads every feed in options.Directory. A broken feed is logged and shown in
// ListFeedStatuses but is no error, so that it cannot stop the sale and display of passes.
func NewProvider(options Options) (*Provider, error) {
	provider := &Provider{options: options, poller: realtime.NewPoller(options.Clock)}
	provider.current.Store(newEmptySnapshot(provider.poller))
	if err := provider.reloadFeeds(context.Background()); err != nil {
		return nil, err
	}
	return provider, nil
}

// ListJobs returns the jobs that reload the feeds and poll their real-time sources.
func (p *Provider) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "reload feeds", Interval: reloadInterval, Run: p.reloadFeeds},
		{Name: "poll real-time sources", Interval: realtime.TickInterval, Run: p.poller.PollSources},
		{Name: "apply real-time data", Interval: realtime.TickInterval, Run: p.applyRealtimeData},
	}
}

// applyRealtimeData is a job of its own, so that a slow source cannot delay the expiry of live values.
func (p *Provider) applyRealtimeData(context.Context) error {
	p.updateSnapshot(func(next *snapshot) { next.refreshRealtime(p.poller) })
	return nil
}
