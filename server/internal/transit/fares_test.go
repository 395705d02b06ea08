package transit_test

import (
	"testing"

	"kinme.app/server/test/assert"
)

const zonesText = `
	stops stop_id=A zone_id=A
	stops stop_id=B zone_id=B
	stops stop_id=C zone_id=C
	T1: A 10:00, B 10:30
	T2: B 10:35, C 11:00
	fare_attributes fare_id=first price=300
	fare_rules fare_id=first origin_id=A destination_id=B`

const secondFareText = `
	fare_attributes fare_id=second price=400
	fare_rules fare_id=second origin_id=B destination_id=C`

const throughFareText = `
	fare_attributes fare_id=through price=550
	fare_rules fare_id=through origin_id=A destination_id=C`

const inSeatText = `
	transfers from_trip_id=T1 to_trip_id=T2 transfer_type=4`

// findFares returns the fares of the two legs from A to C, followed by the itinerary's.
func findFares(t *testing.T, text string) []*int {
	t.Helper()
	itinerary := findFirstItinerary(t, newProvider(t, text), "test:A", "test:C")
	return []*int{itinerary.Legs[0].FareJPY, itinerary.Legs[1].FareJPY, itinerary.FareJPY}
}

func TestItineraryFareIsSumOfLegFares(t *testing.T) {
	actual := findFares(t, zonesText+secondFareText+throughFareText)

	assert.Equal(t, actual, []*int{new(300), new(400), new(700)})
}

func TestItineraryFareIsUnknownIfAnyLegFareIs(t *testing.T) {
	actual := findFares(t, zonesText)

	assert.Equal(t, actual, []*int{new(300), nil, nil})
}

func TestContinuationCostsRestOfThroughFare(t *testing.T) {
	actual := findFares(t, zonesText+secondFareText+throughFareText+inSeatText)

	assert.Equal(t, actual, []*int{new(300), new(250), new(550)})
}

func TestContinuationWithoutThroughFareCostsItsOwnFare(t *testing.T) {
	actual := findFares(t, zonesText+secondFareText+inSeatText)

	assert.Equal(t, actual, []*int{new(300), new(400), new(700)})
}

const flatFareText = `
	T1: A 10:00, B 10:30
	T2: B 10:35, C 11:00
	fare_attributes fare_id=flat price=200 agency_id=bus`

func TestFlatFareIsPaidOnceWhenStayingOnBoard(t *testing.T) {
	actual := findFares(t, flatFareText+inSeatText)

	assert.Equal(t, actual, []*int{new(200), new(0), new(200)})
}

func TestEachAgencyChargesItsFlatFareWhenStayingOnBoard(t *testing.T) {
	actual := findFares(t, flatFareText+inSeatText+`
		agency agency_id=rail agency_name=Rail
		routes route_id=T2 agency_id=rail
		fare_attributes fare_id=rail price=150 agency_id=rail`)

	assert.Equal(t, actual, []*int{new(200), new(150), new(350)})
}
