package geo

import (
	"encoding/json"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"
)

// Polygon is an outer ring followed by its holes. Its JSON form is a GeoJSON Polygon geometry.
type Polygon orb.Polygon

// NewPolygon returns the polygon without holes that has the given vertices.
func NewPolygon(vertices ...Point) Polygon {
	ring := make(orb.Ring, 0, len(vertices)+1)
	for _, vertex := range vertices {
		ring = append(ring, vertex.ToOrb())
	}
	return Polygon{append(ring, ring[0])}
}

// Contains reports whether point is inside p or on its boundary. An empty polygon contains nothing.
func (p Polygon) Contains(point Point) bool {
	return len(p) > 0 && planar.PolygonContains(orb.Polygon(p), point.ToOrb())
}

// MarshalJSON implements json.Marshaler.
func (p Polygon) MarshalJSON() ([]byte, error) {
	return json.Marshal(geojson.Polygon(p))
}

// UnmarshalJSON implements json.Unmarshaler.
func (p *Polygon) UnmarshalJSON(data []byte) error {
	return json.Unmarshal(data, (*geojson.Polygon)(p))
}
