package geo

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"

	"github.com/paulmach/orb"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// ErrInvalidGeoJSON reports a file that is not JSON, or whose coordinates are malformed.
var ErrInvalidGeoJSON = errors.New("data must be GeoJSON")

// PolygonCountError reports a GeoJSON file that does not hold exactly one polygon.
type PolygonCountError struct {
	Count int
}

func (e *PolygonCountError) Error() string {
	return fmt.Sprintf("GeoJSON must hold exactly 1 polygon, got %d", e.Count)
}

// geoJSONObject is a geometry, a feature or a collection of either.
type geoJSONObject struct {
	Type        string
	Coordinates json.RawMessage
	Geometry    *geoJSONObject
	Geometries  []*geoJSONObject
	Features    []*geoJSONObject
}

// ParseGeoJSON returns the only polygon in a geometry, feature or collection. It ignores points,
// lines and altitudes, and does not call Polygon.Validate.
func ParseGeoJSON(data []byte) (Polygon, error) {
	data, _, decodeErr := transform.Bytes(unicode.BOMOverride(transform.Nop), data)
	var root geoJSONObject
	if err := errors.Join(decodeErr, json.Unmarshal(data, &root)); err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidGeoJSON, err)
	}
	polygons, err := root.listPolygons()
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrInvalidGeoJSON, err)
	}
	if len(polygons) != 1 {
		return nil, &PolygonCountError{Count: len(polygons)}
	}
	polygon := make(Polygon, len(polygons[0]))
	for ringIndex, ring := range polygons[0] {
		for _, position := range ring {
			if len(position) < 2 || slices.Contains(position[:2], nil) {
				return nil, fmt.Errorf("%w: a position must have a longitude and a latitude", ErrInvalidGeoJSON)
			}
			polygon[ringIndex] = append(polygon[ringIndex], orb.Point{*position[0], *position[1]})
		}
	}
	return polygon, nil
}

// polygonCoordinates is indexed by ring, position and axis. Unlike orb.Polygon, it does not decode
// a missing or null coordinate as 0.
type polygonCoordinates [][][]*float64

func (o *geoJSONObject) listPolygons() (polygons []polygonCoordinates, err error) {
	switch {
	case o == nil:
	case o.Type == "Polygon":
		polygons = make([]polygonCoordinates, 1)
		err = json.Unmarshal(o.Coordinates, &polygons[0])
	case o.Type == "MultiPolygon":
		err = json.Unmarshal(o.Coordinates, &polygons)
	default:
		for _, child := range append(slices.Concat(o.Features, o.Geometries), o.Geometry) {
			childPolygons, err := child.listPolygons()
			if err != nil {
				return nil, err
			}
			polygons = append(polygons, childPolygons...)
		}
	}
	return polygons, err
}
