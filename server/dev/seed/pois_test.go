package seed_test

import (
	"bytes"
	"image/jpeg"
	"testing"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/test/assert"
)

func TestEveryPOIHasBothLanguagesAndReading(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	for _, poi := range listPOIs(t, server) {
		fields := map[string]string{
			"name.en": poi.Name.En, "name.ja": poi.Name.Ja, "reading": poi.Reading,
			"locality.en": poi.Locality.En, "locality.ja": poi.Locality.Ja,
			"description.en": poi.Description.En, "description.ja": poi.Description.Ja,
			"hours.en": poi.Hours.En, "hours.ja": poi.Hours.Ja,
		}
		for field, value := range fields {
			if value == "" {
				t.Errorf("%s of %v is empty", field, poi.Name)
			}
		}
	}
}

func TestEveryPOIHasOneJPEGPhoto(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	for _, poi := range listPOIs(t, server) {
		if len(poi.PhotoIDs) != 1 {
			t.Fatalf("%s has %d photos, expected 1", poi.Name.En, len(poi.PhotoIDs))
		}
		photo, err := server.Catalogue.GetPhoto(t.Context(), poi.PhotoIDs[0])
		assert.NoError(t, err)
		_, err = jpeg.DecodeConfig(bytes.NewReader(photo))
		assert.NoError(t, err)
	}
}

func TestDailyHoursOmitClosedWeekday(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)
	thursday := clock.NewDate(2027, time.May, 13)

	museum := findPOI(t, server, "MOA Museum of Art")

	assert.Equal(t, museum.IsOpenOn(thursday), false)
	assert.Equal(t, len(museum.WeeklyHours), 6)
}

func TestRopewayOffersDiscountCode(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	discount, err := server.Catalogue.GetDiscount(t.Context(), findPOI(t, server, "Shimoda Ropeway").ID)

	assert.NoError(t, err)
	assert.Equal(t, discount.Code, "KINME-ROPEWAY10")
}

func TestExpiredOfferHasNoDiscountCode(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	_, err := server.Catalogue.GetDiscount(t.Context(), findPOI(t, server, "Sano Art Museum").ID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
