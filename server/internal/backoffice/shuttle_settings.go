package backoffice

import (
	"errors"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/shuttle"
)

var defaultShuttleSettings = shuttle.Settings{Hours: shuttle.Hours{Opens: 10 * 60, Closes: 17 * 60}}

func (s *server) showVehicles(c *requestContext) error {
	vehicles, err := s.Shuttles.ListVehicles(c.ctx)
	return c.renderSection("vehicles", vehicles, err)
}

func (s *server) newVehicleEditor() editor[shuttle.Vehicle] {
	return editor[shuttle.Vehicle]{
		server:      s,
		section:     "vehicles",
		subjectType: "vehicle",
		loadItem:    newLoader(shuttle.Vehicle{Active: true}, s.Shuttles.GetVehicle),
		newForm:     newVehicleForm,
		saveItem:    s.Shuttles.SaveVehicle,
		getName:     func(vehicle shuttle.Vehicle) locale.Text { return locale.Text{En: vehicle.Label} },
		deleteItem:  s.Shuttles.DeleteVehicle,
	}
}

func newVehicleForm(vehicle *shuttle.Vehicle) *form.Form {
	return form.New(
		form.BindString("label", form.WidgetText, &vehicle.Label).WithKey("vehicleLabel"),
		form.BindInteger("seatCount", &vehicle.SeatCount),
		form.BindBoolean("active", &vehicle.Active).WithKey("inService"),
	)
}

func (s *server) newZoneEditor() editor[shuttle.Settings] {
	return editor[shuttle.Settings]{
		server:      s,
		section:     "zone",
		subjectType: "zone",
		loadItem:    s.loadShuttleSettings,
		newForm:     newZoneForm,
		saveItem:    newSaver(s.Shuttles.SaveSettings),
		getPolygon:  func(settings shuttle.Settings) geo.Polygon { return settings.Zone },
	}
}

// loadShuttleSettings returns settings without a zone until the operator saves them.
func (s *server) loadShuttleSettings(c *requestContext) (shuttle.Settings, error) {
	settings, err := s.Shuttles.GetSettings(c.ctx)
	if errors.Is(err, apperror.ErrNotFound) {
		return defaultShuttleSettings, nil
	}
	return settings, err
}

func newZoneForm(settings *shuttle.Settings) *form.Form {
	return form.New(
		form.BindTimeRange("hours", &settings.Hours.Opens, &settings.Hours.Closes).WithKey("serviceHours"),
		form.BindString("phone", form.WidgetPhone, &settings.Phone).WithKey("shuttlePhone"),
		form.BindPolygon("zone", &settings.Zone),
	)
}

// explainBookingConflict returns the bookings that stopped a save, if any, and says so at the field.
func explainBookingConflict(itemForm *form.Form, saveErr error) []shuttle.Booking {
	conflict, ok := errors.AsType[*shuttle.PromiseConflictError](saveErr)
	if !ok {
		return nil
	}
	itemForm.AddDomainError(conflict).Error = i18n.GetText("conflict.fieldError")
	return conflict.Bookings
}
