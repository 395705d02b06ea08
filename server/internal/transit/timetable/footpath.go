package timetable

import (
	"cmp"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
	"github.com/paulmach/orb/quadtree"

	"kinme.app/server/internal/geo"
)

// The walking limits, as geo.EstimateWalk measures a distance.
const (
	// MaxPlaceWalkMeters limits a walk to or from a position that is not a stop.
	MaxPlaceWalkMeters = 1500
	// MaxStopWalkMeters limits a walk between two stops.
	MaxStopWalkMeters = 400
)

// Footpath is a walk to a child stop.
type Footpath struct {
	ChildStop ChildStopIndex
	Walk      geo.Estimate
}

type indexedStop struct {
	point     orb.Point
	childStop ChildStopIndex
}

// Point implements orb.Pointer.
func (s *indexedStop) Point() orb.Point { return s.point }

func (t *Timetable) indexServedStops() {
	isServed := make([]bool, len(t.ChildStops))
	for _, variant := range t.Variants {
		for _, stop := range variant.Stops {
			isServed[stop.ChildStop] = true
		}
	}
	points := make(orb.MultiPoint, len(t.ChildStops))
	for index := range t.ChildStops {
		points[index] = t.ChildStops[index].Position.ToOrb()
	}
	t.servedStops = quadtree.New(points.Bound())
	for index, point := range points {
		if isServed[index] {
			// Add fails only for a point outside the bound, which includes every point.
			_ = t.servedStops.Add(&indexedStop{point: point, childStop: ChildStopIndex(index)})
		}
	}
}

// ListFootpaths returns the walks of at most maxMeters from position to the child stops that a trip
// serves, shortest first.
func (t *Timetable) ListFootpaths(position geo.Point, maxMeters float64) []Footpath {
	const roundingMarginMeters, typicalCandidateCount = 1, 16
	bound := orbgeo.NewBoundAroundPoint(position.ToOrb(), geo.GetWalkRadiusMeters(maxMeters)+roundingMarginMeters)
	candidates := t.servedStops.InBound(make([]orb.Pointer, 0, typicalCandidateCount), bound)
	footpaths := make([]Footpath, 0, len(candidates))
	for _, candidate := range candidates {
		childStop := candidate.(*indexedStop).childStop
		if walk := geo.EstimateWalk(position, t.ChildStops[childStop].Position); walk.DistanceMeters <= maxMeters {
			footpaths = append(footpaths, Footpath{ChildStop: childStop, Walk: walk})
		}
	}
	slices.SortFunc(footpaths, func(left, right Footpath) int {
		return cmp.Or(
			cmp.Compare(left.Walk.DistanceMeters, right.Walk.DistanceMeters),
			cmp.Compare(left.ChildStop, right.ChildStop),
		)
	})
	return footpaths
}
