package gtfs

import (
	"cmp"
	"math"
	"slices"

	"kinme.app/server/internal/geo"
)

type shapePoint struct {
	position geo.Point
	sequence uint32
	distance float32
}

type shapeRows struct {
	id       string
	firstRow int
	points   []shapePoint
}

func (l *loader) readShapes(rows *table) {
	id, sequence := rows.findColumn("shape_id"), rows.findColumn("shape_pt_sequence")
	latitude, longitude := rows.findColumn("shape_pt_lat"), rows.findColumn("shape_pt_lon")
	distance := rows.findColumn("shape_dist_traveled")
	var shapes []*shapeRows
	shapesByID := map[string]*shapeRows{}
	for rows.readRow() {
		rows.requireValues(id, sequence)
		point := shapePoint{
			position: rows.parsePosition(latitude, longitude),
			sequence: uint32(rows.parseInteger(sequence, math.MaxInt32)),
			distance: rows.parseDistance(distance),
		}
		shape := shapesByID[string(rows.getField(id.index))]
		if shape == nil {
			shape = &shapeRows{id: rows.parseText(id), firstRow: rows.lineNumber}
		}
		if !rows.isRowValid {
			continue
		}
		if shape.points = append(shape.points, point); len(shape.points) == 1 {
			shapesByID[shape.id] = shape
			shapes = append(shapes, shape)
		}
	}
	for _, shape := range shapes {
		l.addShape(shape)
	}
}

func (l *loader) addShape(source *shapeRows) {
	points := source.points
	if len(points) < 2 {
		l.problems.add(Problem{shapesFile, source.firstRow, "shape_id", source.id, "must have at least 2 valid points"})
		l.shapeIDs.indices[source.id] = None
		return
	}
	slices.SortStableFunc(points, func(a, b shapePoint) int { return cmp.Compare(a.sequence, b.sequence) })
	shape := Shape{ID: source.id, Points: make([]geo.Point, len(points)), Distances: make([]float32, len(points))}
	for index, point := range points {
		shape.Points[index], shape.Distances[index] = point.position, point.distance
	}
	if shape.Distances[0] == None || !slices.IsSorted(shape.Distances) {
		shape.Distances = nil
	}
	l.shapeIDs.indices[shape.ID] = ShapeIndex(len(l.feed.Shapes))
	l.feed.Shapes = append(l.feed.Shapes, shape)
}
