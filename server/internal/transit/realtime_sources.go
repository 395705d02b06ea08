package transit

import (
	"context"
	"maps"
	"slices"

	"kinme.app/server/internal/transit/realtime"
)

// reloadRealtimeURLs sets the sources of the current feeds. It keeps the previous sources if
// realtime.json is invalid.
func (p *Provider) reloadRealtimeURLs(ctx context.Context) error {
	configuredURLs, err := realtime.ReadConfig(p.options.Directory)
	if err != nil {
		return err
	}
	urlsByFeedID := map[string][]string{}
	for _, feed := range p.current.Load().feeds {
		feedID := feed.source.id
		urlsByFeedID[feedID] = slices.Concat(configuredURLs[feedID], p.options.ExtraRealtimeURLs[feedID])
	}
	p.poller.SetURLs(urlsByFeedID)
	p.reportUnknownFeedIDs(ctx, slices.Sorted(maps.Keys(configuredURLs)), slices.Sorted(maps.Keys(urlsByFeedID)))
	return p.applyRealtimeData(ctx)
}

// reportUnknownFeedIDs logs each of configuredIDs that is not in feedIDs, once. It is no error,
// because the feed may be copied in later.
func (p *Provider) reportUnknownFeedIDs(ctx context.Context, configuredIDs, feedIDs []string) {
	unknownIDs := slices.DeleteFunc(configuredIDs, func(id string) bool { return slices.Contains(feedIDs, id) })
	for _, id := range unknownIDs {
		if !slices.Contains(p.unknownFeedIDs, id) {
			p.options.Logger.WarnContext(ctx, "realtime.json has an unknown feed id, whose URLs are not polled",
				"feed", id, "knownFeeds", feedIDs)
		}
	}
	p.unknownFeedIDs = unknownIDs
}
