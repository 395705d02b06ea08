package placesearch_test

import (
	"testing"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/placesearch"
	"kinme.app/server/test/assert"
)

func createPOI(id, japanese, english, category, kind string, lat float64) routing.Place {
	poi := createPlace(id, routing.PlaceKindPOI, japanese, english, "", lat)
	poi.POICategory, poi.POIKind = category, kind
	return poi
}

var shimodaIndex = placesearch.NewIndex([]routing.Place{
	createPlace("bus-stop", routing.PlaceKindBusStop, "下賀茂", "Shimogamo", "", 34.69),
	createPlace("terminal", routing.PlaceKindBusStop, "下田駅", "Shimoda Station", "", 34.67),
	createPlace("station", routing.PlaceKindStation, "伊豆急下田", "Izukyu-Shimoda", "", 34.67),
	createPOI("park", "下田公園", "Shimoda Park", "garden", "info", 34.67),
	createPOI("aquarium", "下田海中水族館", "Shimoda Aquarium", "aquarium", "ticket", 34.66),
	createPOI("market", "開国下田みなと", "Kaikoku Shimoda Minato", "market", "discount", 34.68),
	createPOI("shirahama", "白浜大浜", "Shirahama Ohama", "beach", "info", 34.69),
	createPOI("nagahama", "長浜", "Nagahama", "beach", "info", 35.06),
	createPOI("granpal", "ぐらんぱる公園", "Granpal Park", "theme_park", "ticket", 34.90),
})

func searchFromLatitude(text string, lat float64) []string {
	return searchIDs(shimodaIndex, routing.PlaceQuery{Text: text, Position: &geo.Point{Lat: lat, Lng: 139}})
}

func TestSearchRanksStationThenBusTerminalThenPOIsThenBusStops(t *testing.T) {
	actual := searchFromLatitude("shimo", 34.88)

	assert.Equal(t, actual, []string{"station", "terminal", "aquarium", "park", "market", "bus-stop"})
}

func TestSearchRanksNearbyPOIAboveDistantTicketVenue(t *testing.T) {
	assert.Equal(t, searchFromLatitude("park", 34.70), []string{"park", "granpal"})
}

func TestSearchFindsStationsBusStopAsBusTerminal(t *testing.T) {
	for _, text := range []string{"Shimoda bus terminal", "下田バスターミナル"} {
		assert.Equal(t, searchFromLatitude(text, 35), []string{"terminal"})
	}
}

func TestSearchListsCategoryNearestFirst(t *testing.T) {
	for _, text := range []string{"beach", "the beaches", "ビーチ", "海水浴場"} {
		assert.Equal(t, searchFromLatitude(text, 35), []string{"nagahama", "shirahama"})
	}
}

func TestSearchListsCategoryNearNamedPlace(t *testing.T) {
	for _, text := range []string{"Shimoda beach", "beach shimoda", "下田 ビーチ"} {
		assert.Equal(t, searchFromLatitude(text, 35), []string{"shirahama"})
	}
}

func TestSearchListsNoCategoryNearUnknownPlace(t *testing.T) {
	assert.Equal(t, searchFromLatitude("Waikiki beach", 35), nil)
}

func TestSearchListsNamedPlaceWhenCategoryHasNoneNearby(t *testing.T) {
	assert.Equal(t, searchFromLatitude("Shimoda theme park", 35), []string{"station"})
}

func TestSearchReadsPluralEndingAsNoPlaceName(t *testing.T) {
	assert.Equal(t, searchFromLatitude("theme parks", 35), []string{"granpal"})
}
