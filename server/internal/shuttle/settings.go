package shuttle

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
	"golang.org/x/text/width"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

// Settings is where and when the shuttle runs.
type Settings struct {
	Zone  geo.Polygon
	Hours Hours  `json:"hours"`
	Phone string `json:"phone" validate:"required,max=30,singleline"`
}

// Hours is the daily range of times for which a ride can be requested. Both ends are included.
type Hours struct {
	Opens  clock.TimeOfDay `json:"opens"  validate:"min=0"`
	Closes clock.TimeOfDay `json:"closes" validate:"max=1440"`
}

// getRange returns the first and last bookable instants on date. 24:00 belongs to the next date.
func (h Hours) getRange(date clock.Date) (first, last time.Time) {
	last = h.Closes.On(date)
	if h.Closes == clock.EndOfDay {
		last = last.Add(-time.Second)
	}
	return h.Opens.On(date), last
}

func (h Hours) contains(instant time.Time) bool {
	first, last := h.getRange(clock.DateOf(instant))
	return !instant.Before(first) && !instant.After(last)
}

// Validate returns an error that names the first invalid field.
func (s Settings) Validate() error {
	if err := s.Zone.Validate(); err != nil {
		return apperror.NewFieldError("zone", "%s", err)
	}
	if s.Hours.Closes <= s.Hours.Opens {
		return apperror.NewFieldError("hours.closes", "must be after %s, got %s", s.Hours.Opens, s.Hours.Closes)
	}
	return validation.ValidateStruct(s)
}

func (s Settings) checkZone(pickup, dropoff Point) error {
	if !s.Zone.Contains(pickup.GetPosition()) {
		return ErrPickupOutsideZone
	}
	if !s.Zone.Contains(dropoff.GetPosition()) {
		return ErrDropoffOutsideZone
	}
	return nil
}

func (s Settings) containsEndpoints(booking Booking) bool {
	return s.checkZone(booking.Pickup, booking.Dropoff) == nil
}

func (s Settings) getZoneCentroid() geo.Point {
	centroid, _ := planar.CentroidArea(orb.Polygon(s.Zone))
	return geo.Point{Lat: centroid.Lat(), Lng: centroid.Lon()}
}

// GetSettings returns apperror.ErrNotFound until the operator saves the settings.
func (s *Service) GetSettings(ctx context.Context) (Settings, error) {
	return readSettings(ctx, s.pool)
}

// SaveSettings replaces the settings. A zone or hours that exclude a promised ride give a
// *PromiseConflictError.
func (s *Service) SaveSettings(ctx context.Context, settings Settings) error {
	settings.Phone = strings.TrimSpace(width.Fold.String(settings.Phone))
	if err := settings.Validate(); err != nil {
		return err
	}
	return s.changeSchedules(ctx, func(tx pgx.Tx) error {
		bookings, err := s.readPromisedBookings(ctx, tx)
		if err != nil {
			return err
		}
		if err := settings.checkPromises(bookings); err != nil {
			return err
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO shuttle_settings (zone, hours, phone) VALUES ($1, $2, $3)
			ON CONFLICT (is_only_row) DO UPDATE SET zone = $1, hours = $2, phone = $3`,
			settings.Zone, settings.Hours, settings.Phone)
		return err
	})
}

func readSettings(ctx context.Context, querier postgres.Querier) (Settings, error) {
	settings, err := postgres.QueryOne[Settings](ctx, querier, `SELECT zone, hours, phone FROM shuttle_settings`)
	if errors.Is(err, apperror.ErrNotFound) {
		return Settings{}, apperror.ErrNotFound.WithReason("the shuttle service is not set up")
	}
	return settings, err
}
