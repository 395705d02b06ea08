package transit

import (
	"context"
	"errors"
	"slices"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/fare"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/timetable"
)

// feedState is the result of the latest attempt to load a source.
type feedState struct {
	source feedSource
	status routing.FeedStatus
	// compiled and fares are from the latest version that loaded, and are nil if none has.
	compiled *timetable.Feed
	fares    *fare.Table
}

// reloadFeeds must not be called concurrently with itself.
func (p *Provider) reloadFeeds(ctx context.Context) error {
	return errors.Join(p.reloadTimetable(ctx), p.reloadRealtimeURLs(ctx))
}

// reloadTimetable loads the feeds that changed on disk and swaps the new timetable in. A feed that
// fails to load keeps serving its previous version.
func (p *Provider) reloadTimetable(ctx context.Context) error {
	sources, err := listFeedSources(p.options.Directory)
	if err != nil {
		return err
	}
	previousFeeds := p.current.Load().feeds
	feeds := make([]feedState, len(sources))
	for index, source := range sources {
		if err := ctx.Err(); err != nil {
			return err
		}
		feeds[index] = findFeedState(previousFeeds, source.id)
		if feeds[index].source != source {
			feeds[index] = p.loadFeed(ctx, source, feeds[index])
		}
	}
	if !slices.Equal(feeds, previousFeeds) {
		schedule := newSchedule(feeds)
		p.updateSnapshot(func(next *snapshot) { next.setSchedule(schedule, p.poller) })
	}
	return nil
}

// findFeedState returns the state of the feed with the id, or that of a feed never loaded.
func findFeedState(feeds []feedState, id string) feedState {
	if index := slices.IndexFunc(feeds, func(feed feedState) bool { return feed.source.id == id }); index >= 0 {
		return feeds[index]
	}
	return feedState{status: routing.FeedStatus{ID: id}}
}

func (p *Provider) loadFeed(ctx context.Context, source feedSource, previous feedState) feedState {
	logger := p.options.Logger.With("feed", source.id)
	feed, err := gtfs.Load(source.path)
	if err != nil {
		logger.ErrorContext(ctx, "feed failed to load", "error", err)
		previous.source, previous.status.LoadError = source, err.Error()
		return previous
	}
	compiled := timetable.NewFeed(source.id, feed)
	status := routing.FeedStatus{
		ID:            source.id,
		Attribution:   feed.GetAttribution(),
		CalendarStart: compiled.CalendarStart,
		CalendarEnd:   compiled.CalendarEnd,
		StopCount:     len(feed.Stops),
		TripCount:     len(feed.Trips),
		ProblemCount:  feed.ProblemCount,
	}
	logger.InfoContext(ctx, "feed loaded", "tripCount", status.TripCount, "problemCount", status.ProblemCount)
	if len(feed.Problems) > 0 {
		logger.WarnContext(ctx, "feed has invalid rows, which `kinme feed check` lists", "first", feed.Problems[0].String())
	}
	return feedState{source: source, status: status, compiled: compiled, fares: fare.NewTable(feed)}
}
