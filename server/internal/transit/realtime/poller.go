// Package realtime polls GTFS-Realtime sources, and applies their trip updates and alerts to a timetable.
//
// The owner of a Poller calls SetURLs with the result of ReadConfig, and calls PollSources and
// UpdateSnapshot every TickInterval. Separate jobs for the two keep a slow source from delaying the
// expiry of other data. It also calls UpdateSnapshot for each new timetable.
package realtime

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"sync"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/timetable"
)

// TickInterval is how often to call PollSources and UpdateSnapshot. Both are cheap when nothing is due.
const TickInterval = time.Second

// Poller holds the latest message of each source. It is safe for concurrent use.
type Poller struct {
	clock  clock.Clock
	client *http.Client

	mutex         sync.Mutex
	sources       []*source
	cancellations cancellationSet
	snapshot      *Snapshot
}

// NewPoller returns a poller without sources.
func NewPoller(currentClock clock.Clock) *Poller {
	return &Poller{clock: currentClock, client: newHTTPClient(), cancellations: cancellationSet{}, snapshot: &Snapshot{}}
}

// SetURLs replaces the sources. One whose feed id and URL are unchanged keeps its data and backoff.
func (p *Poller) SetURLs(urlsByFeedID map[string][]string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	var sources []*source
	for _, feedID := range slices.Sorted(maps.Keys(urlsByFeedID)) {
		for _, address := range urlsByFeedID[feedID] {
			isSame := func(existing *source) bool { return existing.feedID == feedID && existing.url == address }
			if index := slices.IndexFunc(p.sources, isSame); index >= 0 {
				sources = append(sources, p.sources[index])
			} else {
				sources = append(sources, &source{feedID: feedID, url: address})
			}
		}
	}
	p.sources = sources
}

// PollSources requests the sources that are due, concurrently, and waits for them. The error names
// each failed source by its feed id and number, never by its URL.
func (p *Poller) PollSources(ctx context.Context) error {
	var requests sync.WaitGroup
	p.mutex.Lock()
	now := p.clock.Now()
	errs := make([]error, len(p.sources))
	urlCountByFeedID := map[string]int{}
	for index, polled := range p.sources {
		urlCountByFeedID[polled.feedID]++
		urlNumber := urlCountByFeedID[polled.feedID]
		if !polled.isDue(now) {
			continue
		}
		polled.requestedAt = now
		requests.Go(func() {
			if err := p.pollSource(ctx, polled); err != nil {
				errs[index] = fmt.Errorf("real-time URL %d of feed %q: %w", urlNumber, polled.feedID, err)
			}
		})
	}
	p.mutex.Unlock()
	requests.Wait()
	return errors.Join(errs...)
}

func (p *Poller) pollSource(ctx context.Context, polled *source) error {
	var message *feedMessage
	body, err := fetchBody(ctx, p.client, polled.url)
	now := p.clock.Now()
	if err == nil {
		message, err = parseMessage(body, now)
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if err != nil {
		polled.failureCount++
		return err
	}
	polled.storeMessage(message, sha256.Sum256(body), now)
	return nil
}

// UpdateSnapshot applies the current messages to schedule. It returns the same pointer as the last
// call until schedule, a source or a message changes, or data expires.
func (p *Poller) UpdateSnapshot(schedule *timetable.Timetable) *Snapshot {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	now := p.clock.Now()
	states := make([]sourceState, len(p.sources))
	for index, polled := range p.sources {
		states[index] = polled.getState(now)
	}
	hasExpiredCancellations := p.cancellations.removeExpired(now)
	if schedule != p.snapshot.schedule || hasExpiredCancellations || !slices.Equal(states, p.snapshot.states) {
		p.snapshot = buildSnapshot(schedule, states, p.cancellations, now)
	}
	return p.snapshot
}
