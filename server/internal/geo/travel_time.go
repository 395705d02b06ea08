package geo

import (
	"math"
	"time"
)

const (
	walkDetourFactor     = 1.3
	walkMetersPerMinute  = 80
	driveDetourFactor    = 1.4
	driveMetersPerMinute = 20_000.0 / 60
	driveStopDuration    = time.Minute
)

// Estimate is the length and duration of a path, derived from the straight-line distance.
type Estimate struct {
	DistanceMeters float64
	// Duration is rounded up to whole seconds.
	Duration time.Duration
}

// EstimateWalk returns the estimate for a walk between two points.
func EstimateWalk(from, to Point) Estimate {
	return newEstimate(from.DistanceMeters(to)*walkDetourFactor, walkMetersPerMinute)
}

// EstimateDrive returns the estimate for a shuttle between two points, including one stop's dwell
// time. The dispatcher and the planner both use it.
func EstimateDrive(from, to Point) Estimate {
	estimate := newEstimate(from.DistanceMeters(to)*driveDetourFactor, driveMetersPerMinute)
	estimate.Duration += driveStopDuration
	return estimate
}

func newEstimate(distanceMeters, metersPerMinute float64) Estimate {
	seconds := math.Ceil(distanceMeters / metersPerMinute * 60)
	return Estimate{DistanceMeters: distanceMeters, Duration: time.Duration(seconds) * time.Second}
}
