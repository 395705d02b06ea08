package catalogue

import (
	"cmp"
	"context"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

// MobilityOperatorID names one of the three rental partners.
type MobilityOperatorID string

// The rental partners.
const (
	MobilityOperatorBikeA MobilityOperatorID = "bike_a"
	MobilityOperatorBikeB MobilityOperatorID = "bike_b"
	MobilityOperatorCarA  MobilityOperatorID = "car_a"
)

// MobilityOperator is a bike-sharing or car-rental partner.
type MobilityOperator struct {
	ID   MobilityOperatorID `json:"id" validate:"oneof=bike_a bike_b car_a"`
	Name locale.Text
}

// ListMobilityOperators returns the three partners, which always exist.
func (s *Service) ListMobilityOperators(ctx context.Context) ([]MobilityOperator, error) {
	return postgres.QueryRows[MobilityOperator](ctx, s.pool, `SELECT id, name FROM mobility_operators ORDER BY id`)
}

// SaveMobilityOperator renames a partner.
func (s *Service) SaveMobilityOperator(ctx context.Context, operator MobilityOperator) error {
	if err := cmp.Or(validation.ValidateStruct(operator), validateName("name", operator.Name)); err != nil {
		return err
	}
	return s.changeRow(ctx, `UPDATE mobility_operators SET name = $2 WHERE id = $1`, operator.ID, trimText(operator.Name))
}
