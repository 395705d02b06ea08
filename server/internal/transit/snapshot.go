package transit

import (
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/fare"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/realtime"
	"kinme.app/server/internal/transit/timetable"
)

// snapshot is an immutable and consistent state of the provider.
type snapshot struct {
	*schedule
	places   *placeIndex
	realtime *realtime.Snapshot
	// planner searches the expected times of realtime.
	planner *planner.Planner
	// changed is closed when a snapshot with another timetable or other real-time data replaces this one.
	changed chan struct{}
}

// schedule is the part of a snapshot that changes only when the feeds are reloaded.
type schedule struct {
	feeds     []feedState
	timetable *timetable.Timetable
	// fares is indexed by timetable.FeedIndex.
	fares            []*fare.Table
	scheduledPlanner *planner.Planner
	stops            []routing.Stop
	attribution      locale.Text
}

func newSchedule(feeds []feedState) *schedule {
	result := &schedule{feeds: feeds, attribution: joinAttributions(feeds)}
	var compiledFeeds []*timetable.Feed
	for _, feed := range feeds {
		if feed.compiled != nil {
			compiledFeeds = append(compiledFeeds, feed.compiled)
			result.fares = append(result.fares, feed.fares)
		}
	}
	result.timetable = timetable.New(compiledFeeds...)
	result.scheduledPlanner = planner.New(result.timetable)
	result.stops = listServedStops(result.timetable)
	return result
}

func newEmptySnapshot(poller *realtime.Poller) *snapshot {
	empty := &snapshot{places: &placeIndex{}}
	empty.setSchedule(newSchedule(nil), poller)
	return empty
}

func (s *snapshot) setSchedule(next *schedule, poller *realtime.Poller) {
	s.schedule, s.places = next, newPlaceIndex(next.timetable, s.places.pois)
	s.refreshRealtime(poller)
}

func (s *snapshot) refreshRealtime(poller *realtime.Poller) {
	if latest := poller.UpdateSnapshot(s.timetable); latest != s.realtime {
		s.realtime, s.planner, s.changed = latest, s.scheduledPlanner.WithOverlay(latest.Overlay), make(chan struct{})
	}
}

// updateSnapshot applies change to a copy of the current snapshot and publishes the copy.
func (p *Provider) updateSnapshot(change func(next *snapshot)) {
	p.updateMutex.Lock()
	defer p.updateMutex.Unlock()
	previous := p.current.Load()
	next := *previous
	change(&next)
	p.current.Store(&next)
	if next.changed != previous.changed {
		close(previous.changed)
	}
}

// WatchChanges implements routing.Provider.
func (p *Provider) WatchChanges() <-chan struct{} {
	return p.current.Load().changed
}
