package shuttle

import (
	"context"
	"errors"
	"slices"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
)

// plannedLegLeadTime leaves a visitor time to book the shuttle leg of an itinerary.
const plannedLegLeadTime = 5 * time.Minute

// FindBookableSettings returns the settings, or nil while there are none or no vehicle is active.
func (s *Service) FindBookableSettings(ctx context.Context) (*Settings, error) {
	vehicles, err := s.ListVehicles(ctx)
	if err != nil || !slices.ContainsFunc(vehicles, func(vehicle Vehicle) bool { return vehicle.Active }) {
		return nil, err
	}
	settings, err := s.GetSettings(ctx)
	if errors.Is(err, apperror.ErrNotFound) {
		return nil, nil
	}
	return &settings, err
}

// GetAvailability returns where and when the planner may use a shuttle leg.
func (s Settings) GetAvailability(now time.Time) *routing.ShuttleAvailability {
	return &routing.ShuttleAvailability{
		Zone:           s.Zone,
		Opens:          s.Hours.Opens,
		Closes:         min(s.Hours.Closes, clock.EndOfDay-1), // 24:00 belongs to the next date.
		EarliestPickup: now.Add(plannedLegLeadTime).Truncate(time.Minute),
		LatestPickup:   now.Add(maxAdvanceDuration).Truncate(time.Minute),
	}
}
