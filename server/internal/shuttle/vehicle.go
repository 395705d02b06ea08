package shuttle

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

const selectVehicles = `SELECT id, label, seat_count, active FROM shuttle_vehicles`

// Vehicle is one shuttle.
type Vehicle struct {
	ID uuid.UUID
	// Label is what a visitor looks for on the vehicle.
	Label     string `json:"label"     validate:"required,max=40,singleline"`
	SeatCount int    `json:"seatCount" validate:"min=1,max=30"`
	// Active means that the vehicle is assigned rides.
	Active bool
}

// ListVehicles returns every vehicle, ordered by label.
func (s *Service) ListVehicles(ctx context.Context) ([]Vehicle, error) {
	return postgres.QueryRows[Vehicle](ctx, s.pool, selectVehicles+` ORDER BY label`)
}

// GetVehicle returns one vehicle.
func (s *Service) GetVehicle(ctx context.Context, id uuid.UUID) (Vehicle, error) {
	return postgres.QueryOne[Vehicle](ctx, s.pool, selectVehicles+` WHERE id = $1`, id)
}

// SaveVehicle inserts or replaces a vehicle, and generates its ID if that is zero. Deactivating it
// or removing seats that promised rides need gives a *PromiseConflictError.
func (s *Service) SaveVehicle(ctx context.Context, vehicle Vehicle) (Vehicle, error) {
	vehicle.ID = cmp.Or(vehicle.ID, uuid.New())
	vehicle.Label = strings.TrimSpace(vehicle.Label)
	if err := validation.ValidateStruct(vehicle); err != nil {
		return Vehicle{}, err
	}
	err := s.changeSchedules(ctx, func(tx pgx.Tx) error {
		bookings, err := s.readPromisedBookings(ctx, tx)
		if err != nil {
			return err
		}
		if err := vehicle.checkPromises(filterByVehicle(bookings, vehicle.ID)); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO shuttle_vehicles (id, label, seat_count, active) VALUES ($1, $2, $3, $4)
			ON CONFLICT (id) DO UPDATE SET label = $2, seat_count = $3, active = $4`,
			vehicle.ID, vehicle.Label, vehicle.SeatCount, vehicle.Active)
		return err
	})
	if postgres.ViolatesConstraint(err, "shuttle_vehicles_label_key") {
		return Vehicle{}, apperror.NewFieldError("label", "must be unique, but another vehicle has %q", vehicle.Label)
	}
	return vehicle, err
}

// DeleteVehicle returns apperror.ErrConflict for a vehicle with bookings, which can only be deactivated.
func (s *Service) DeleteVehicle(ctx context.Context, id uuid.UUID) error {
	return s.changeSchedules(ctx, func(tx pgx.Tx) error {
		result, err := tx.Exec(ctx, `DELETE FROM shuttle_vehicles WHERE id = $1`, id)
		if postgres.ViolatesConstraint(err, "shuttle_bookings_vehicle_id_fkey") {
			return apperror.ErrConflict.WithReason("a vehicle that has bookings cannot be deleted")
		}
		if err == nil && result.RowsAffected() == 0 {
			return apperror.ErrNotFound
		}
		return err
	})
}
