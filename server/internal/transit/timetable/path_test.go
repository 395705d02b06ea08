package timetable_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp/cmpopts"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/texttimetable"
)

func listPositions(stopIDs string) []geo.Point {
	var positions []geo.Point
	for stopID := range strings.FieldsSeq(stopIDs) {
		positions = append(positions, texttimetable.GetPosition(stopID))
	}
	return positions
}

func newShapedVariant(t *testing.T, stopTimes, shapeStopIDs string) *timetable.Variant {
	t.Helper()
	lines := []string{"T1 shape_id=S: " + stopTimes}
	for index, point := range listPositions(shapeStopIDs) {
		const format = "shapes shape_id=S shape_pt_sequence=%d shape_pt_lat=%v shape_pt_lon=%v"
		lines = append(lines, fmt.Sprintf(format, index, point.Lat, point.Lng))
	}
	return texttimetable.New(t, strings.Join(lines, "\n")).GetVariant(0)
}

func assertPath(t *testing.T, actual []geo.Point, expectedStopIDs string) {
	t.Helper()
	assert.Equal(t, actual, listPositions(expectedStopIDs), cmpopts.EquateApprox(0, 1e-6))
}

func TestPathOnLoopIsReturnHalf(t *testing.T) {
	variant := newShapedVariant(t, "A 10:00, B 10:10, C 10:20, B 10:30, A 10:40", "A B C C+500 B A+500 A")

	actual := variant.CutPath(2, 4)

	assertPath(t, actual, "C C+500 B A+500 A")
}

func TestPathOnLoopKeepsStopOrderWhereOtherHalfIsNearer(t *testing.T) {
	variant := newShapedVariant(t, "A 10:00, B+20 10:10, C 10:20, A+20 10:40", "A B C C+20 B+20 A+20")

	actual := variant.CutPath(0, 1)

	assertPath(t, actual, "A B")
}

func TestPathStartsAndEndsBetweenShapePoints(t *testing.T) {
	variant := newShapedVariant(t, "A 10:00, B+10 10:10, D+10 10:30, E 10:40", "A C E")

	actual := variant.CutPath(1, 2)

	assertPath(t, actual, "B C D")
}

func TestPathWithoutShapeJoinsStops(t *testing.T) {
	variant := texttimetable.New(t, "T1: A 10:00, B+500 10:10, C 10:20, B 10:30, A 10:40").GetVariant(0)

	actual := variant.CutPath(1, 4)

	assertPath(t, actual, "B+500 C B A")
}
