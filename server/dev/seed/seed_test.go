package seed_test

import (
	"testing"

	"kinme.app/server/dev/seed"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/test/assert"
)

func TestApplyKeepsEditedPOI(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)
	aquarium := findPOI(t, server, "Shimoda Aquarium")
	aquarium.TicketPriceJPY = 999
	_, err := server.Catalogue.SavePOI(t.Context(), aquarium)
	assert.NoError(t, err)
	expected := listPOIs(t, server)

	assert.NoError(t, seed.Apply(t.Context(), server.App))

	assert.Equal(t, listPOIs(t, server), expected)
}

func TestApplyDoesNotRestoreDeletedProduct(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)
	products, err := server.Catalogue.ListProducts(t.Context())
	assert.NoError(t, err)
	assert.NoError(t, server.Catalogue.DeleteProduct(t.Context(), products[0].ID))

	assert.NoError(t, seed.Apply(t.Context(), server.App))

	actual, err := server.Catalogue.ListProducts(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, actual, products[1:])
}

func TestApplyResumesInterruptedRunWithoutDuplicates(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)
	expected := listPOIs(t, server)
	_, err := server.Pool.Exec(t.Context(), `UPDATE operator_settings SET seller = DEFAULT`)
	assert.NoError(t, err)

	assert.NoError(t, seed.Apply(t.Context(), server.App))

	assert.Equal(t, listPOIs(t, server), expected)
	seller, err := catalogue.ReadSeller(t.Context(), server.Pool)
	assert.NoError(t, err)
	assert.Equal(t, seller.Name.En, "Kinme Sample Travel Co., Ltd.")
}

func TestApplyOffersSixPassProducts(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	offered, err := server.Catalogue.GetCatalogue(t.Context())

	assert.NoError(t, err)
	priceByCode := map[string]int{}
	for _, product := range offered.Products {
		priceByCode[product.Code] = product.PriceJPY
	}
	assert.Equal(t, priceByCode, map[string]int{
		"east-train-bus": 3700, "east-bus": 2200, "east-train": 2900,
		"wide-train-bus": 4300, "wide-bus": 3200, "wide-train": 3400,
	})
}

func TestApplySavesStationsOfEveryOperator(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	stations, err := server.Catalogue.ListStations(t.Context())

	assert.NoError(t, err)
	operatorNames := map[catalogue.MobilityOperatorID]string{}
	for _, station := range stations {
		operatorNames[station.OperatorID] = station.OperatorName.En
	}
	assert.Equal(t, operatorNames, map[catalogue.MobilityOperatorID]string{
		"bike_a": "Izu Pota", "bike_b": "HELLO CYCLING", "car_a": "JR East Rental & Lease",
	})
}
