package geo_test

import (
	"strings"
	"testing"

	"kinme.app/server/internal/geo"
	"kinme.app/server/test/assert"
)

const (
	triangleRings    = `[[[138, 34], [139, 34], [139, 35], [138, 34]]]`
	triangleGeometry = `{"type": "Polygon", "coordinates": ` + triangleRings + `}`
	triangleFeature  = `{"type": "Feature", "properties": {"type": 1}, "geometry": ` + triangleGeometry + `}`
	pointFeature     = `{"type": "Feature", "geometry": {"type": "Point", "coordinates": [138, 34]}}`
)

func TestParseGeoJSONFindsOnlyPolygon(t *testing.T) {
	for name, content := range map[string]string{
		"geometry":        triangleGeometry,
		"feature":         triangleFeature,
		"byte-order mark": "\uFEFF" + triangleGeometry,
		"altitudes":       strings.ReplaceAll(triangleGeometry, "34]", "34, 12.5]"),
		"multipolygon":    `{"type": "MultiPolygon", "coordinates": [` + triangleRings + `]}`,
		"collection": `{"type": "FeatureCollection", "features": [{"type": "Feature", "geometry": null}, ` +
			pointFeature + `, ` + triangleFeature + `]}`,
	} {
		t.Run(name, func(t *testing.T) {
			polygon, err := geo.ParseGeoJSON([]byte(content))

			assert.NoError(t, err)
			assert.Equal(t, polygon, geo.Polygon{{{138, 34}, {139, 34}, {139, 35}, {138, 34}}})
		})
	}
}

func TestParseGeoJSONReportsOtherPolygonCount(t *testing.T) {
	for expectedCount, content := range map[int]string{
		0: pointFeature,
		2: `{"type": "MultiPolygon", "coordinates": [` + triangleRings + `, ` + triangleRings + `]}`,
	} {
		_, err := geo.ParseGeoJSON([]byte(content))

		assert.Equal[error](t, err, &geo.PolygonCountError{Count: expectedCount})
	}
}

func TestParseGeoJSONRefusesIncompletePosition(t *testing.T) {
	for _, position := range []string{`[139]`, `[139, null]`, `["139", "35"]`, `139`} {
		_, err := geo.ParseGeoJSON([]byte(strings.Replace(triangleGeometry, "[139, 35]", position, 1)))

		assert.ErrorIs(t, err, geo.ErrInvalidGeoJSON)
	}
}

func FuzzParseGeoJSON(f *testing.F) {
	f.Add([]byte(triangleFeature))
	f.Fuzz(func(t *testing.T, data []byte) {
		polygon, err := geo.ParseGeoJSON(data)
		if err != nil || polygon.Validate() != nil {
			return
		}
		encoded, err := polygon.MarshalJSON()
		assert.NoError(t, err)

		reparsed, err := geo.ParseGeoJSON(encoded)

		assert.NoError(t, err)
		assert.Equal(t, reparsed, polygon)
	})
}
