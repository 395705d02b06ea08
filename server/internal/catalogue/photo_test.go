package catalogue_test

import (
	"bytes"
	"image"
	"image/png"
	"io"
	"testing"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

func newUpload(t *testing.T) io.Reader {
	t.Helper()
	var upload bytes.Buffer
	assert.NoError(t, png.Encode(&upload, image.NewGray(image.Rect(0, 0, 4, 3))))
	return &upload
}

func (f catalogueFixture) savePOIWithPhotos(t *testing.T, photoCount int) catalogue.POI {
	t.Helper()
	poi := testcatalogue.SavePOI(t, f.service, testcatalogue.NewTicketPOI())
	for range photoCount {
		photoID, err := f.service.AddPhoto(t.Context(), poi.ID, newUpload(t))
		assert.NoError(t, err)
		poi.PhotoIDs = append(poi.PhotoIDs, photoID)
	}
	return poi
}

func TestRemainingPhotosKeepUploadOrder(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	poi := fixture.savePOIWithPhotos(t, 5)

	assert.NoError(t, fixture.service.DeletePhoto(t.Context(), poi.ID, poi.PhotoIDs[0]))

	actual, err := fixture.service.GetPOI(t.Context(), poi.ID)
	assert.NoError(t, err)
	assert.Equal(t, actual.PhotoIDs, poi.PhotoIDs[1:])
}

func TestPhotoCountIsLimited(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	poi := fixture.savePOIWithPhotos(t, catalogue.MaxPhotoCount)

	_, err := fixture.service.AddPhoto(t.Context(), poi.ID, newUpload(t))

	assert.FieldError(t, err, "photo")
}

func TestPhotoOfUnknownPOIIsNotFound(t *testing.T) {
	t.Parallel()
	_, err := newFixture(t).service.AddPhoto(t.Context(), uuid.New(), newUpload(t))

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestDeletePOIDeletesItsPhotos(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	poi := fixture.savePOIWithPhotos(t, 1)

	assert.NoError(t, fixture.service.DeletePOI(t.Context(), poi.ID))

	_, err := fixture.service.GetPhoto(t.Context(), poi.PhotoIDs[0])
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}
