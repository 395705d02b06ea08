package timetable

import (
	"math"

	"kinme.app/server/internal/geo"
)

// matchStopsToShape assigns each stop a segment of shape, in order, with the least total distance.
// Taking each stop's nearest segment would be wrong where a loop passes the same road twice.
func matchStopsToShape(stops, shape []geo.Point) []pathLocation {
	segmentCount := len(shape) - 1
	longitudeScale := math.Cos(shape[0].Lat * math.Pi / 180)

	// After a stop's iteration, costs[segment] is the least total distance with that stop at or before
	// segment, and isMatched[stop][segment] says whether that takes segment itself.
	costs := make([]float64, segmentCount)
	isMatched := make([][]bool, len(stops))
	for index, stop := range stops {
		isMatched[index] = make([]bool, segmentCount)
		leastCost := math.Inf(1)
		for segment := range segmentCount {
			_, distance := projectOnSegment(stop, shape[segment], shape[segment+1], longitudeScale)
			if cost := costs[segment] + distance; cost < leastCost {
				leastCost = cost
				isMatched[index][segment] = true
			}
			costs[segment] = leastCost
		}
	}

	locations := make([]pathLocation, len(stops))
	segment := segmentCount - 1
	for index := len(stops) - 1; index >= 0; index-- {
		for !isMatched[index][segment] {
			segment--
		}
		point, _ := projectOnSegment(stops[index], shape[segment], shape[segment+1], longitudeScale)
		locations[index] = pathLocation{segment: segment, point: point}
	}
	return locations
}

// projectOnSegment returns the segment's nearest point to point, and its distance in degrees of latitude.
func projectOnSegment(point, start, end geo.Point, longitudeScale float64) (geo.Point, float64) {
	segmentX, segmentY := (end.Lng-start.Lng)*longitudeScale, end.Lat-start.Lat
	pointX, pointY := (point.Lng-start.Lng)*longitudeScale, point.Lat-start.Lat
	dotProduct, squaredLength := pointX*segmentX+pointY*segmentY, segmentX*segmentX+segmentY*segmentY

	nearest := start
	if dotProduct >= squaredLength {
		nearest = end
	} else if dotProduct > 0 {
		fraction := dotProduct / squaredLength
		nearest = geo.Point{Lat: start.Lat + fraction*segmentY, Lng: start.Lng + fraction*(end.Lng-start.Lng)}
	}
	offsetX, offsetY := (point.Lng-nearest.Lng)*longitudeScale, point.Lat-nearest.Lat
	return nearest, math.Sqrt(offsetX*offsetX + offsetY*offsetY)
}
