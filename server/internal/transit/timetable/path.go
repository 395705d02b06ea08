package timetable

import (
	"slices"
	"sync"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/transit/gtfs"
)

// variantPath is a variant's shape with the location of each stop on it.
type variantPath struct {
	points []geo.Point
	stops  []pathLocation
}

// pathLocation is a point on the segment from points[segment] to points[segment+1].
type pathLocation struct {
	segment int
	point   geo.Point
}

// CutPath returns the vehicle's path between the stops at two positions, with at least two points.
// Without a shape, the path joins the stops with straight lines.
func (v *Variant) CutPath(fromPosition, toPosition int) []geo.Point {
	path := v.getPath()
	from, to := path.stops[fromPosition], path.stops[toPosition]
	points := slices.Concat([]geo.Point{from.point}, path.points[from.segment+1:to.segment+1], []geo.Point{to.point})
	if points = slices.Compact(points); len(points) == 1 {
		return append(points, to.point)
	}
	return points
}

// newPathGetter defers matching trip's stops to its shape, which would dominate the load time.
func (c *feedCompiler) newPathGetter(trip *gtfs.Trip) func() variantPath {
	stops := make([]geo.Point, len(trip.StopTimes))
	for position, stopTime := range trip.StopTimes {
		stops[position] = c.source.Stops[stopTime.Stop].Position
	}
	shape := stops
	if trip.Shape != gtfs.None {
		shape = c.source.Shapes[trip.Shape].Points
	}
	return sync.OnceValue(func() variantPath {
		return variantPath{points: shape, stops: matchStopsToShape(stops, shape)}
	})
}
