package seed_test

import (
	"testing"

	"kinme.app/server/dev/seed"
	"kinme.app/server/internal/geo"
	"kinme.app/server/test/assert"
)

func TestShuttleZoneContainsCentralShimoda(t *testing.T) {
	t.Parallel()
	server := newRegionServer(t)
	positions := map[string]geo.Point{
		"station":  findStop(t, server, "Izukyu-Shimoda").Position,
		"aquarium": findPOI(t, server, "Shimoda Aquarium").Position,
		"ropeway":  findPOI(t, server, "Shimoda Ropeway").Position,
		"town":     findPOI(t, server, "Perry Road").Position,
	}

	settings, err := server.Shuttles.GetSettings(t.Context())

	assert.NoError(t, err)
	for name, position := range positions {
		if !settings.Zone.Contains(position) {
			t.Errorf("the zone excludes the %s at %v", name, position)
		}
	}
}

func TestApplySavesTwoSevenSeatVehicles(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)

	vehicles, err := server.Shuttles.ListVehicles(t.Context())

	assert.NoError(t, err)
	activeSeatCounts := map[string]int{}
	for _, vehicle := range vehicles {
		if vehicle.Active {
			activeSeatCounts[vehicle.Label] = vehicle.SeatCount
		}
	}
	assert.Equal(t, activeSeatCounts, map[string]int{"Shuttle 1 · 1号車": 7, "Shuttle 2 · 2号車": 7})
}

func TestApplyKeepsEditedShuttleSettings(t *testing.T) {
	t.Parallel()
	server := newSeededServer(t)
	expected, err := server.Shuttles.GetSettings(t.Context())
	assert.NoError(t, err)
	expected.Phone = "0558-00-9999"
	assert.NoError(t, server.Shuttles.SaveSettings(t.Context(), expected))

	assert.NoError(t, seed.Apply(t.Context(), server.App))

	actual, err := server.Shuttles.GetSettings(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, actual, expected)
}
