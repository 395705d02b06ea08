package shuttle_test

import (
	"errors"
	"testing"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
	"kinme.app/server/test/testshuttle"
)

func newSettingsWithoutAquarium() shuttle.Settings {
	settings := testshuttle.NewSettings()
	settings.Zone = testcatalogue.NewRectangle(geo.Point{Lat: 34.67, Lng: 138.93}, geo.Point{Lat: 34.69, Lng: 138.96})
	return settings
}

func TestValidateSettingsNamesInvalidField(t *testing.T) {
	for expectedField, change := range map[string]func(*shuttle.Settings){
		"zone":         func(s *shuttle.Settings) { s.Zone = nil },
		"hours.closes": func(s *shuttle.Settings) { s.Hours.Closes = s.Hours.Opens },
		"phone":        func(s *shuttle.Settings) { s.Phone = "" },
	} {
		settings := testshuttle.NewSettings()
		change(&settings)

		assert.FieldError(t, settings.Validate(), expectedField)
	}
}

func TestZoneThatExcludesPromisedRideIsRefusedWithThatBooking(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	booking := fixture.createBooking(t, 1)

	err := fixture.Shuttles.SaveSettings(t.Context(), newSettingsWithoutAquarium())

	actual, _ := errors.AsType[*shuttle.PromiseConflictError](err)
	assert.Equal(t, actual, &shuttle.PromiseConflictError{Field: "zone", Bookings: []shuttle.Booking{booking}})
}

func TestHoursThatExcludePromisedRideAreRefused(t *testing.T) {
	t.Parallel()
	fixture, settings := newFixture(t), testshuttle.NewSettings()
	fixture.createBooking(t, 1)
	settings.Hours.Opens = 12 * 60

	assert.FieldError(t, fixture.Shuttles.SaveSettings(t.Context(), settings), "hours")
}

func TestFinishedRideDoesNotBlockSettings(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.createBooking(t, 1)
	fixture.Clock.Set(t, "2027-05-01T11:10:00+09:00")

	assert.NoError(t, fixture.Shuttles.SaveSettings(t.Context(), newSettingsWithoutAquarium()))
}

func TestVehicleEditThatBreaksPromiseIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.createBooking(t, 2)
	fixture.createBooking(t, 3)
	for expectedField, change := range map[string]func(*shuttle.Vehicle){
		"active":    func(v *shuttle.Vehicle) { v.Active = false },
		"seatCount": func(v *shuttle.Vehicle) { v.SeatCount = 4 },
	} {
		vehicle := fixture.vehicle
		change(&vehicle)

		_, err := fixture.Shuttles.SaveVehicle(t.Context(), vehicle)

		assert.FieldError(t, err, expectedField)
	}
}

func TestUnneededSeatsCanBeRemoved(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.createBooking(t, 2)
	fixture.vehicle.SeatCount = 2

	_, err := fixture.Shuttles.SaveVehicle(t.Context(), fixture.vehicle)

	assert.NoError(t, err)
	actual, err := fixture.Shuttles.GetVehicle(t.Context(), fixture.vehicle.ID)
	assert.NoError(t, err)
	assert.Equal(t, actual, fixture.vehicle)
}

func TestInactiveVehicleIsNotAssigned(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.vehicle.Active = false
	_, err := fixture.Shuttles.SaveVehicle(t.Context(), fixture.vehicle)
	assert.NoError(t, err)

	assert.Equal(t, fixture.createBooking(t, 1).RejectReason, shuttle.RejectReasonNoVehicle)
}

func TestVehicleLabelMustBeUnique(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)

	_, err := fixture.Shuttles.SaveVehicle(t.Context(), shuttle.Vehicle{Label: fixture.vehicle.Label, SeatCount: 4})

	assert.FieldError(t, err, "label")
}

func TestVehicleWithBookingsCannotBeDeleted(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	fixture.createBooking(t, 1)

	assert.ErrorIs(t, fixture.Shuttles.DeleteVehicle(t.Context(), fixture.vehicle.ID), apperror.ErrConflict)
}
