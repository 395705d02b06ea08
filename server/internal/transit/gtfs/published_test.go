package gtfs_test

import (
	"slices"
	"testing"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
)

func TestPublishedFeedsLoadEveryStopTime(t *testing.T) {
	for name, expectedCount := range map[string]int{
		"hiroden":             259_373,
		"hirobus":             83_621,
		"toei-bus":            1_030_722,
		"toei-train":          122_798,
		"shizuoka-yui":        606,
		"shizuoka-ryougouchi": 1_941,
		"mizuho":              2_656,
		"sabae":               2_308,
	} {
		t.Run(name, func(t *testing.T) {
			feed, err := gtfs.Load(testfeeds.GetPublishedPath(t, name+".zip"))

			assert.NoError(t, err)
			actualCount := 0
			for _, trip := range feed.Trips {
				actualCount += len(trip.StopTimes)
			}
			assert.Equal(t, actualCount, expectedCount)
		})
	}
}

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
