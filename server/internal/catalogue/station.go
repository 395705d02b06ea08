package catalogue

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

// Station is a partner's bike or car rental station.
type Station struct {
	ID         uuid.UUID
	OperatorID MobilityOperatorID `json:"operator" validate:"oneof=bike_a bike_b car_a"`
	Name       locale.Text
	Position   geo.Point `json:"position"   validate:"required"`
	WebsiteURL string    `json:"websiteUrl" validate:"required,max=500,singleline"`
	// OperatorName is read-only. SaveMobilityOperator sets it.
	OperatorName locale.Text
}

const selectStations = `
	SELECT station.id, operator_id, station.name, position, website_url, partner.name AS operator_name
	FROM mobility_stations AS station JOIN mobility_operators AS partner ON partner.id = operator_id`

// Validate returns the error with which SaveStation would refuse s. It names the first invalid field.
func (s Station) Validate() error {
	s.WebsiteURL = normalizeURL(s.WebsiteURL)
	return cmp.Or(
		validateName("name", trimText(s.Name)),
		validation.ValidateStruct(s),
		validateHTTPSURL("websiteUrl", s.WebsiteURL),
	)
}

// ListStations returns every station, ordered by partner and name.
func (s *Service) ListStations(ctx context.Context) ([]Station, error) {
	return postgres.QueryRows[Station](ctx, s.pool, selectStations+` ORDER BY operator_id, station.name, station.id`)
}

// GetStation returns one station.
func (s *Service) GetStation(ctx context.Context, id uuid.UUID) (Station, error) {
	return postgres.QueryOne[Station](ctx, s.pool, selectStations+` WHERE station.id = $1`, id)
}

// SaveStation inserts or replaces a station, and returns it as stored.
func (s *Service) SaveStation(ctx context.Context, station Station) (Station, error) {
	station.ID = ensureID(station.ID)
	if err := saveOne(ctx, s.pool, station, queueStation); err != nil {
		return Station{}, err
	}
	return s.GetStation(ctx, station.ID)
}

// SaveStations saves all of stations or none.
func (s *Service) SaveStations(ctx context.Context, stations []Station) error {
	return saveAll(ctx, s.pool, stations, queueStation)
}

// DeleteStation deletes one station.
func (s *Service) DeleteStation(ctx context.Context, id uuid.UUID) error {
	return s.changeRow(ctx, `DELETE FROM mobility_stations WHERE id = $1`, id)
}

func queueStation(batch *pgx.Batch, station Station) {
	batch.Queue(`
		INSERT INTO mobility_stations (id, operator_id, name, position, website_url) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (id) DO UPDATE SET operator_id = $2, name = $3, position = $4, website_url = $5`,
		ensureID(station.ID), station.OperatorID, trimText(station.Name), station.Position,
		normalizeURL(station.WebsiteURL))
}
