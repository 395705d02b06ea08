package seed

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/shuttle"
)

// shuttleRecord is the content of data/shuttle.json.
type shuttleRecord struct {
	Settings shuttle.Settings
	Vehicles []shuttle.Vehicle
}

// seedShuttle saves the settings last, so that their presence marks a finished run.
func seedShuttle(ctx context.Context, service *shuttle.Service) error {
	if _, err := service.GetSettings(ctx); !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	record, err := readJSON[shuttleRecord]("data/shuttle.json")
	if err != nil {
		return err
	}
	storedVehicles, err := service.ListVehicles(ctx)
	if err != nil {
		return err
	}
	for _, vehicle := range record.Vehicles {
		hasSameLabel := func(stored shuttle.Vehicle) bool { return stored.Label == vehicle.Label }
		if slices.ContainsFunc(storedVehicles, hasSameLabel) {
			continue
		}
		if _, err := service.SaveVehicle(ctx, vehicle); err != nil {
			return fmt.Errorf("%s: %w", vehicle.Label, err)
		}
	}
	return service.SaveSettings(ctx, record.Settings)
}
