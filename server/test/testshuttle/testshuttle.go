// Package testshuttle provides a shuttle service in Shimoda for tests.
package testshuttle

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

// Station and Aquarium are in the zone, a drive of about 7.5 minutes apart.
var (
	Station  = shuttle.Point{Lat: 34.6794, Lng: 138.9446, Label: "Izukyu-Shimoda", LabelJa: "伊豆急下田"}
	Aquarium = shuttle.Point{Lat: 34.6655, Lng: 138.9460, Label: "Shimoda Aquarium", LabelJa: "下田海中水族館"}
)

// NewSettings returns a zone around Shimoda's centre, served from 09:00 to 17:00.
func NewSettings() shuttle.Settings {
	return shuttle.Settings{
		Zone:  testcatalogue.NewRectangle(geo.Point{Lat: 34.66, Lng: 138.93}, geo.Point{Lat: 34.69, Lng: 138.96}),
		Hours: shuttle.Hours{Opens: 9 * 60, Closes: 17 * 60},
		Phone: "0558-00-0000",
	}
}

// NewRequest returns a request from Station to Aquarium with a new idempotency key.
func NewRequest(requestedTime time.Time, passengerCount int) shuttle.Request {
	return shuttle.Request{
		IdempotencyKey: uuid.NewString(),
		Pickup:         Station,
		Dropoff:        Aquarium,
		PassengerCount: passengerCount,
		RequestedTime:  &requestedTime,
	}
}

// SaveService stores NewSettings and one vehicle with 6 seats, and returns that vehicle.
func SaveService(tb testing.TB, service *shuttle.Service) shuttle.Vehicle {
	tb.Helper()
	assert.NoError(tb, service.SaveSettings(tb.Context(), NewSettings()))
	vehicle, err := service.SaveVehicle(tb.Context(), shuttle.Vehicle{Label: "Kinme 1", SeatCount: 6, Active: true})
	assert.NoError(tb, err)
	return vehicle
}
