package catalogue

import (
	"context"
	"io"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

// MaxPhotoCount is the maximum number of photos of one point of interest.
const MaxPhotoCount = 8

// AddPhoto resizes a JPEG, PNG or WebP image and appends it to a point of interest's photos. A
// refusal names the field "photo".
func (s *Service) AddPhoto(ctx context.Context, poiID uuid.UUID, source io.Reader) (uuid.UUID, error) {
	encoded, err := convertPhoto(source)
	if err != nil {
		return uuid.Nil, err
	}
	photoID := uuid.New()
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// The lock is a separate statement so that the read sees the previous holder's photo.
		if _, err := tx.Exec(ctx, `SELECT FROM pois WHERE id = $1 FOR NO KEY UPDATE`, poiID); err != nil {
			return err
		}
		poi, err := readPOI(ctx, tx, poiID)
		if err != nil {
			return err
		}
		if len(poi.PhotoIDs) >= MaxPhotoCount {
			return apperror.NewFieldError(photoField, "exceeds the limit of %d per point of interest", MaxPhotoCount)
		}
		_, err = tx.Exec(ctx, `INSERT INTO poi_photos (id, poi_id, jpeg) VALUES ($1, $2, $3)`, photoID, poiID, encoded)
		return err
	})
	return photoID, err
}

// GetPhoto returns a photo as JPEG. The content under an id never changes.
func (s *Service) GetPhoto(ctx context.Context, id uuid.UUID) ([]byte, error) {
	photo, err := postgres.QueryOne[struct{ JPEG []byte }](ctx, s.pool, `SELECT jpeg FROM poi_photos WHERE id = $1`, id)
	return photo.JPEG, err
}

// DeletePhoto deletes one photo of a point of interest.
func (s *Service) DeletePhoto(ctx context.Context, poiID, photoID uuid.UUID) error {
	return s.changeRow(ctx, `DELETE FROM poi_photos WHERE poi_id = $1 AND id = $2`, poiID, photoID)
}
