// Package geo provides positions, distances and polygons.
package geo

import (
	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64 `json:"lat" validate:"min=-90,max=90"`
	Lng float64 `json:"lng" validate:"min=-180,max=180"`
}

// IsValid reports whether both coordinates are in range. NaN is not.
func (p Point) IsValid() bool {
	return p.Lat >= -90 && p.Lat <= 90 && p.Lng >= -180 && p.Lng <= 180
}

// DistanceMeters returns the great-circle distance from p to other.
func (p Point) DistanceMeters(other Point) float64 {
	return orbgeo.DistanceHaversine(p.ToOrb(), other.ToOrb())
}

// ToOrb converts p to the orb library's longitude-first point.
func (p Point) ToOrb() orb.Point {
	return orb.Point{p.Lng, p.Lat}
}
