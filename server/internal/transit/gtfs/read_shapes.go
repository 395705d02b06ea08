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
	row      int32
}

// readShapes ignores shape_dist_traveled, since stops are matched to a shape by their positions.
func (l *loader) readShapes(rows *table) {
	id, sequence := rows.findColumn("shape_id"), rows.findColumn("shape_pt_sequence")
	latitude, longitude := rows.findColumn("shape_pt_lat"), rows.findColumn("shape_pt_lon")
	var points rowGroups[shapePoint]
	var shapeIDs []string
	group, groupByID := 0, map[string]int{}
	for rows.readRow() {
		rows.requireValues(id, sequence)
		point := shapePoint{
			position: rows.parsePosition(latitude, longitude),
			sequence: uint32(rows.parseInteger(sequence, math.MaxInt32)),
			row:      int32(rows.lineNumber),
		}
		if !rows.isRowValid {
			continue
		}
		if shapeID := rows.getField(id.index); len(shapeIDs) == 0 || string(shapeID) != shapeIDs[group] {
			var exists bool
			if group, exists = groupByID[string(shapeID)]; !exists {
				group = len(shapeIDs)
				groupByID[string(shapeID)] = group
				shapeIDs, points.groups = append(shapeIDs, string(shapeID)), append(points.groups, nil)
			}
		}
		points.add(group, point)
	}
	points.flush()
	for group, shapeID := range shapeIDs {
		l.addShape(shapeID, points.groups[group])
	}
}

func (l *loader) addShape(id string, points []shapePoint) {
	if len(points) < 2 {
		l.problems.add(Problem{
			File:    shapesFile,
			Row:     int(points[0].row),
			Field:   "shape_id",
			Value:   id,
			Message: "must have at least 2 valid points",
		})
		l.shapeIDs.setIndex(id, None)
		return
	}
	slices.SortFunc(points, func(left, right shapePoint) int {
		return cmp.Or(cmp.Compare(left.sequence, right.sequence), cmp.Compare(left.row, right.row))
	})
	shape := Shape{ID: id, Points: make([]geo.Point, len(points))}
	for index, point := range points {
		shape.Points[index] = point.position
	}
	l.shapeIDs.setIndex(id, ShapeIndex(len(l.feed.Shapes)))
	l.feed.Shapes = append(l.feed.Shapes, shape)
}
