package catalogue_test

import (
	"testing"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

func TestStationLinkMustBeHTTPS(t *testing.T) {
	for _, address := range []string{
		"", "http://bike.example", "javascript:alert(1)", "//bike.example", "https:bike.example", "https://",
		"https://bike.example@other.example", "https://bike.example/a b",
	} {
		t.Run(address, func(t *testing.T) {
			station := testcatalogue.NewStation()
			station.WebsiteURL = address

			assert.FieldError(t, station.Validate(), "websiteUrl")
		})
	}
}

func TestStationLinkIsNormalized(t *testing.T) {
	t.Parallel()
	station := testcatalogue.NewStation()
	station.WebsiteURL = " HTTPS://bike.example/Ports/1 "

	saved, err := newFixture(t).service.SaveStation(t.Context(), station)

	assert.NoError(t, err)
	assert.Equal(t, saved.WebsiteURL, "https://bike.example/Ports/1")
}

func TestSaveStationsReplacesByIDAndInsertsTheRest(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	existing, err := fixture.service.SaveStation(t.Context(), testcatalogue.NewStation())
	assert.NoError(t, err)

	assert.NoError(t, fixture.service.SaveStations(t.Context(), []catalogue.Station{existing, testcatalogue.NewStation()}))

	stations, err := fixture.service.ListStations(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, len(stations), 2)
}

func TestDeletedStationIsNotFound(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	station, err := fixture.service.SaveStation(t.Context(), testcatalogue.NewStation())
	assert.NoError(t, err)

	assert.NoError(t, fixture.service.DeleteStation(t.Context(), station.ID))

	_, err = fixture.service.GetStation(t.Context(), station.ID)
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
