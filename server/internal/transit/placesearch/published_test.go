package placesearch_test

import (
	"slices"
	"testing"

	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/placesearch"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
)

// loadPlaces makes a place of every row of stops.txt: 48 for shizuoka-yui and 5,363 for toei-bus.
func loadPlaces(tb testing.TB, feedName string) []routing.Place {
	tb.Helper()
	feed, err := gtfs.Load(testfeeds.GetPublishedPath(tb, feedName+".zip"))
	assert.NoError(tb, err)
	var places []routing.Place
	for _, stop := range feed.Stops {
		places = append(places, routing.Place{
			ID: stop.ID, Kind: routing.PlaceKindBusStop, Name: stop.Name, Reading: stop.Reading, Position: stop.Position,
		})
	}
	return places
}

func TestEveryPublishedStopIsFoundByEachOfItsNames(t *testing.T) {
	places := loadPlaces(t, "hiroden")
	index := placesearch.NewIndex(places)

	for _, place := range places {
		for _, name := range []string{place.Name.Ja, place.Name.En, place.Reading} {
			results := index.SearchPlaces(routing.PlaceQuery{Text: name, Position: &place.Position})

			isFound := slices.ContainsFunc(results, func(result routing.Place) bool { return result.Name == place.Name })
			if name != "" && !isFound {
				t.Errorf("SearchPlaces(%q) lacks stop %q", name, place.ID)
			}
		}
	}
}

func BenchmarkSearchPlaces(b *testing.B) {
	for _, feedName := range []string{"shizuoka-yui", "toei-bus"} {
		places := loadPlaces(b, feedName)
		index := placesearch.NewIndex(places)
		for _, text := range []string{"s", "shin", "shinjuku station", "新宿", "しんじゅく", "shinjiku", "しんじゃく", "park ueno"} {
			b.Run(feedName+"/"+text, func(b *testing.B) {
				b.ReportAllocs()
				for b.Loop() {
					index.SearchPlaces(routing.PlaceQuery{Text: text, Position: &places[0].Position})
				}
			})
		}
	}
}

func BenchmarkNewIndex(b *testing.B) {
	places := loadPlaces(b, "toei-bus")
	b.ReportAllocs()
	for b.Loop() {
		placesearch.NewIndex(places)
	}
}
