package transit_test

import (
	"testing"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

var aquarium = routing.Place{
	ID:       "7b1c7a52-6f0e-4b53-9d0a-3f0c1d2e4a61",
	Kind:     routing.PlaceKindPOI,
	Name:     locale.Text{En: "Shimoda Aquarium", Ja: "下田海中水族館"},
	Position: texttimetable.GetPosition("B+600"),
}

const shimodaText = `
	stops stop_id=B stop_name=Shimoda
	stops stop_id=B+300 stop_name=Shimoda-Port
	stops stop_id=B+900 stop_name=Shimoda-Unserved
	routes route_id=train route_type=2
	train: A 10:00, B 10:30
	bus: A 10:00, B+300 11:00`

func searchPlaceKinds(provider *transit.Provider, text string) map[string]routing.PlaceKind {
	kindByName := map[string]routing.PlaceKind{}
	for _, place := range provider.SearchPlaces(routing.PlaceQuery{Text: text}) {
		kindByName[place.Name.En] = place.Kind
	}
	return kindByName
}

func TestPlaceSearchFindsServedStopsAndPOIs(t *testing.T) {
	provider := newProvider(t, shimodaText)
	provider.SetPOIs([]routing.Place{aquarium})

	actual := searchPlaceKinds(provider, "shimoda")

	assert.Equal(t, actual, map[string]routing.PlaceKind{
		"Shimoda":          routing.PlaceKindStation,
		"Shimoda-Port":     routing.PlaceKindBusStop,
		"Shimoda Aquarium": routing.PlaceKindPOI,
	})
}

func TestSetPOIsReplacesPreviousOnes(t *testing.T) {
	provider := newProvider(t, shimodaText)
	provider.SetPOIs([]routing.Place{aquarium})

	provider.SetPOIs(nil)

	assert.Equal(t, searchPlaceKinds(provider, "aquarium"), nil)
}

func TestStopListLeavesOutUnservedStops(t *testing.T) {
	provider := newProvider(t, shimodaText)

	var actual []string
	for _, stop := range provider.ListStops() {
		actual = append(actual, stop.ID)
	}

	assert.Equal(t, actual, []string{"test:B", "test:B+300", "test:A"})
}

func TestNearestStopIsNearestServedOne(t *testing.T) {
	provider := newProvider(t, shimodaText)

	actual, _ := provider.FindNearestStop(texttimetable.GetPosition("B+800"))

	assert.Equal(t, actual.ID, "test:B+300")
}

func TestNoStopIsNearestBeyondWalkingLimit(t *testing.T) {
	provider := newProvider(t, shimodaText)

	_, found := provider.FindNearestStop(texttimetable.GetPosition("B+1500"))

	assert.Equal(t, found, false)
}
