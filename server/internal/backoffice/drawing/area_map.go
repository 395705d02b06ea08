package drawing

import (
	"fmt"
	"math"
	"slices"
	"strings"

	"github.com/paulmach/orb"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

// Lengths are in the units of the figure's square viewBox.
const (
	mapSize          = 480.0
	mapMargin        = 44.0
	minScaleBarWidth = 40.0
	labelWidth       = 150.0
	labelHeight      = 34.0
	metersPerDegree  = orb.EarthRadius * math.Pi / 180
)

// AreaMap shows a polygon with the stops in and around it, north up.
type AreaMap struct {
	// OutlinePath is the d attribute of an SVG path.
	OutlinePath string
	Markers     []Marker
	// InsideNames holds the stops inside the polygon, stations first.
	InsideNames    []locale.Text
	ScaleBarMeters int
	ScaleBarWidth  float64
}

// Marker is a stop within the figure.
type Marker struct {
	X, Y      float64
	Name      locale.Text
	IsStation bool
	IsInside  bool
	HasLabel  bool
}

// NewAreaMap returns the map of a valid polygon, or nil for an empty one.
func NewAreaMap(polygon geo.Polygon, stops []routing.Stop) *AreaMap {
	if len(polygon) == 0 {
		return nil
	}
	view := newProjection(polygon[0].Bound())
	areaMap := &AreaMap{OutlinePath: view.formatPath(polygon)}
	areaMap.ScaleBarMeters = findRoundNumber(minScaleBarWidth / view.yScale * metersPerDegree)
	areaMap.ScaleBarWidth = float64(areaMap.ScaleBarMeters) / metersPerDegree * view.yScale

	var stations, busStops []Marker
	for _, stop := range stops {
		x, y := view.projectPoint(stop.Position.ToOrb())
		if min(x, y) < 0 || max(x, y) > mapSize {
			continue
		}
		marker := Marker{X: x, Y: y, Name: stop.Name, IsInside: polygon.Contains(stop.Position)}
		if marker.IsStation = slices.Contains(stop.Modes, routing.ModeTrain); marker.IsStation {
			stations = append(stations, marker)
		} else {
			busStops = append(busStops, marker)
		}
	}

	var labelledMarkers []Marker
	for _, marker := range slices.Concat(stations, busStops) {
		if marker.IsInside {
			areaMap.InsideNames = append(areaMap.InsideNames, marker.Name)
			marker.HasLabel = !slices.ContainsFunc(labelledMarkers, marker.overlapsLabel)
		}
		if marker.HasLabel {
			labelledMarkers = append(labelledMarkers, marker)
		}
		areaMap.Markers = append(areaMap.Markers, marker)
	}
	// Later markers are drawn on top.
	slices.Reverse(areaMap.Markers)
	return areaMap
}

// FormatScale returns the length of the scale bar with its unit.
func (m *AreaMap) FormatScale() string {
	if m.ScaleBarMeters >= 1000 {
		return fmt.Sprintf("%d km", m.ScaleBarMeters/1000)
	}
	return fmt.Sprintf("%d m", m.ScaleBarMeters)
}

// GetLabelAnchor returns the text-anchor that keeps the marker's label within the figure.
func (m Marker) GetLabelAnchor() string {
	switch {
	case m.X < labelWidth/2:
		return "start"
	case m.X > mapSize-labelWidth/2:
		return "end"
	default:
		return "middle"
	}
}

func (m Marker) overlapsLabel(other Marker) bool {
	return math.Abs(m.X-other.X) < labelWidth && math.Abs(m.Y-other.Y) < labelHeight
}

// projection is equirectangular, which is accurate enough at the size of a peninsula.
type projection struct {
	center         orb.Point
	xScale, yScale float64
}

func newProjection(bound orb.Bound) projection {
	longitudeFactor := math.Cos(bound.Center().Lat() * math.Pi / 180)
	spanDegrees := max((bound.Right()-bound.Left())*longitudeFactor, bound.Top()-bound.Bottom())
	scale := (mapSize - 2*mapMargin) / spanDegrees
	return projection{center: bound.Center(), xScale: scale * longitudeFactor, yScale: scale}
}

func (p projection) projectPoint(point orb.Point) (x, y float64) {
	return mapSize/2 + (point.Lon()-p.center.Lon())*p.xScale, mapSize/2 - (point.Lat()-p.center.Lat())*p.yScale
}

func (p projection) formatPath(polygon geo.Polygon) string {
	var path strings.Builder
	for _, ring := range polygon {
		path.WriteString("M")
		for _, point := range ring {
			x, y := p.projectPoint(point)
			fmt.Fprintf(&path, " %.1f,%.1f", x, y)
		}
		path.WriteString(" Z")
	}
	return path.String()
}
