package catalogue

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

const (
	selectPOIs = `
		SELECT id, name, reading, locality, category, position, description, hours, weekly_hours, closed_dates,
			kind, ticket_price_jpy, discount, published, has_sales,
			ARRAY(SELECT id FROM poi_photos WHERE poi_id = pois.id ORDER BY sequence) AS photo_ids
		FROM pois`
	poiOrder = ` ORDER BY name->>'en', reading, id`
)

// ListPOIs returns every point of interest for the operator, with its discount code.
func (s *Service) ListPOIs(ctx context.Context) ([]POI, error) {
	return postgres.QueryRows[POI](ctx, s.pool, selectPOIs+poiOrder)
}

// GetPOI returns a point of interest for the operator, with its discount code.
func (s *Service) GetPOI(ctx context.Context, id uuid.UUID) (POI, error) {
	return readPOI(ctx, s.pool, id)
}

// readPOI is Service.GetPOI inside the caller's transaction.
func readPOI(ctx context.Context, querier postgres.Querier, id uuid.UUID) (POI, error) {
	return postgres.QueryOne[POI](ctx, querier, selectPOIs+` WHERE id = $1`, id)
}

// ListPublishedPOIs returns what a guest may see, which excludes discount codes and expired offers.
func (s *Service) ListPublishedPOIs(ctx context.Context) ([]POI, error) {
	pois, err := postgres.QueryRows[POI](ctx, s.pool, selectPOIs+` WHERE published`+poiOrder)
	today := s.getToday()
	for index, poi := range pois {
		pois[index] = poi.getGuestView(today)
	}
	return pois, err
}

// GetPublishedPOI returns one item of ListPublishedPOIs.
func (s *Service) GetPublishedPOI(ctx context.Context, id uuid.UUID) (POI, error) {
	poi, err := postgres.QueryOne[POI](ctx, s.pool, selectPOIs+` WHERE id = $1 AND published`, id)
	return poi.getGuestView(s.getToday()), err
}

// GetDiscount returns a published, unexpired offer with its code, for a signed-in visitor.
func (s *Service) GetDiscount(ctx context.Context, poiID uuid.UUID) (Discount, error) {
	poi, err := s.GetPOI(ctx, poiID)
	if err != nil {
		return Discount{}, err
	}
	if !poi.Published || !poi.hasOfferOn(s.getToday()) {
		return Discount{}, apperror.ErrNotFound
	}
	return *poi.Discount, nil
}

// SavePOI inserts or replaces a point of interest, and returns it as stored.
func (s *Service) SavePOI(ctx context.Context, poi POI) (POI, error) {
	poi.ID = ensureID(poi.ID)
	if err := saveOne(ctx, s.pool, poi, queuePOI); err != nil {
		return POI{}, err
	}
	return s.GetPOI(ctx, poi.ID)
}

// SavePOIs saves all of pois or none.
func (s *Service) SavePOIs(ctx context.Context, pois []POI) error {
	return saveAll(ctx, s.pool, pois, queuePOI)
}

// DeletePOI deletes a point of interest and its photos. It returns ErrHasSales for one with sold
// tickets, which can only be unpublished.
func (s *Service) DeletePOI(ctx context.Context, id uuid.UUID) error {
	return s.deleteUnsoldRow(ctx, "pois", id)
}

func queuePOI(batch *pgx.Batch, poi POI) {
	poi = poi.normalize()
	batch.Queue(`
		INSERT INTO pois (id, name, reading, locality, category, position, description, hours, weekly_hours,
			closed_dates, kind, ticket_price_jpy, discount, published)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
		ON CONFLICT (id) DO UPDATE SET name = $2, reading = $3, locality = $4, category = $5, position = $6,
			description = $7, hours = $8, weekly_hours = $9, closed_dates = $10, kind = $11,
			ticket_price_jpy = $12, discount = $13, published = $14`,
		ensureID(poi.ID), poi.Name, poi.Reading, poi.Locality, poi.Category, poi.Position, poi.Description,
		poi.Hours, poi.WeeklyHours, poi.ClosedDates, poi.Kind, poi.TicketPriceJPY, poi.Discount, poi.Published)
}
