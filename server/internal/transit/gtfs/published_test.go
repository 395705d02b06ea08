package gtfs_test

import (
	"slices"
	"testing"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
)

func TestPublishedFeedWithOldTranslationLayoutHasEnglishNames(t *testing.T) {
	feed, err := gtfs.Load(testfeeds.GetPublishedPath(t, "hirobus.zip"))

	assert.NoError(t, err)
	index := slices.IndexFunc(feed.Stops, func(stop gtfs.Stop) bool { return stop.Name.Ja == "広島駅" })
	assert.Equal(t, feed.Stops[index].Name, locale.Text{En: "Hiroshima Sta.", Ja: "広島駅"})
}

func BenchmarkLoad(b *testing.B) {
	for _, name := range []string{"shizuoka-yui", "hiroden", "toei-bus"} {
		b.Run(name, func(b *testing.B) {
			path := testfeeds.GetPublishedPath(b, name+".zip")
			b.ReportAllocs()
			for b.Loop() {
				_, err := gtfs.Load(path)
				assert.NoError(b, err)
			}
		})
	}
}
