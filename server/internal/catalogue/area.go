package catalogue

import (
	"cmp"
	"context"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

// AreaID names one of the two pass areas.
type AreaID string

// The pass areas.
const (
	AreaEast AreaID = "east"
	AreaWide AreaID = "wide"
)

// Area is where a pass is valid. It is a polygon, so it survives a change of stop ids.
type Area struct {
	ID          AreaID `json:"id" validate:"oneof=east wide"`
	Name        locale.Text
	Description locale.Text
	Polygon     geo.Polygon
}

const selectAreas = `SELECT id, name, description, polygon FROM areas`

// Validate returns an error that names the first invalid field.
func (a Area) Validate() error {
	if err := a.Polygon.Validate(); err != nil {
		return apperror.NewFieldError("polygon", "%s", err)
	}
	return cmp.Or(
		validation.ValidateStruct(a),
		validateName("name", a.Name),
		validateNested("description", paragraphText(a.Description)),
	)
}

// ListAreas returns the areas that the operator has saved, east first.
func (s *Service) ListAreas(ctx context.Context) ([]Area, error) {
	return postgres.QueryRows[Area](ctx, s.pool, selectAreas+` ORDER BY id`)
}

// GetArea returns apperror.ErrNotFound until the area is saved.
func (s *Service) GetArea(ctx context.Context, id AreaID) (Area, error) {
	return postgres.QueryOne[Area](ctx, s.pool, selectAreas+` WHERE id = $1`, id)
}

// SaveArea inserts or replaces an area.
func (s *Service) SaveArea(ctx context.Context, area Area) error {
	if err := area.Validate(); err != nil {
		return err
	}
	return s.changeRow(ctx, `
		INSERT INTO areas (id, name, description, polygon) VALUES ($1, $2, $3, $4)
		ON CONFLICT (id) DO UPDATE SET name = $2, description = $3, polygon = $4`,
		area.ID, trimText(area.Name), trimText(area.Description), area.Polygon)
}
