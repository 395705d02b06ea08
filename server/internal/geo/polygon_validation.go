package geo

import (
	"errors"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

// MaxPolygonPositionCount bounds the cost of Polygon.Contains, which runs for every planned leg.
const MaxPolygonPositionCount = 2000

// Validate checks a polygon that an operator supplies. The error's text follows a field's name.
func (p Polygon) Validate() error {
	if len(p) == 0 {
		return errors.New("is required")
	}
	positionCount := 0
	for _, ring := range p {
		positionCount += len(ring)
	}
	if positionCount > MaxPolygonPositionCount {
		return fmt.Errorf("must have at most %d positions, got %d", MaxPolygonPositionCount, positionCount)
	}
	for _, ring := range p {
		if err := validateRing(ring); err != nil {
			return err
		}
	}
	return nil
}

func validateRing(ring orb.Ring) error {
	if len(ring) < 4 || !ring.Closed() {
		return errors.New("must have rings of at least 4 positions that end at their first position")
	}
	for _, position := range ring {
		if !(Point{Lat: position.Lat(), Lng: position.Lon()}).IsValid() {
			return fmt.Errorf("must have positions of the form [longitude, latitude], got %v", position)
		}
	}
	for first := range len(ring) - 1 {
		for second := first + 2; second < len(ring)-1; second++ {
			a, b, c, d := ring[first], ring[first+1], ring[second], ring[second+1]
			if separatesPoints(a, b, c, d) && separatesPoints(c, d, a, b) {
				return fmt.Errorf("must not intersect itself, but the edges from %v and %v cross", a, c)
			}
		}
	}
	if planar.Area(ring) == 0 {
		return errors.New("must enclose an area")
	}
	return nil
}

// separatesPoints reports whether first and second lie on opposite sides of the line from start to end.
func separatesPoints(start, end, first, second orb.Point) bool {
	getCrossProduct := func(point orb.Point) float64 {
		return (end.X()-start.X())*(point.Y()-start.Y()) - (end.Y()-start.Y())*(point.X()-start.X())
	}
	sharesEndpoint := first == start || first == end || second == start || second == end
	return !sharesEndpoint && getCrossProduct(first)*getCrossProduct(second) < 0
}
