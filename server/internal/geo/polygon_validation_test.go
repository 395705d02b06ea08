package geo_test

import (
	"strings"
	"testing"

	"github.com/paulmach/orb"

	"kinme.app/server/internal/geo"
	"kinme.app/server/test/assert"
)

func TestValidateAcceptsConcavePolygonWithRepeatedPosition(t *testing.T) {
	assert.NoError(t, geo.Polygon{{{0, 0}, {0, 4}, {0, 4}, {2, 1}, {4, 4}, {4, 0}, {0, 0}}}.Validate())
}

func TestValidateNamesPolygonDefect(t *testing.T) {
	for expectedReason, polygon := range map[string]geo.Polygon{
		"is required":           nil,
		"end at their first":    {{{0, 0}, {0, 1}, {1, 1}, {1, 0}}},
		"[longitude, latitude]": {{{34, 138}, {34, 139}, {35, 139}, {34, 138}}},
		"intersect itself":      {{{0, 0}, {1, 1}, {1, 0}, {0, 1}, {0, 0}}},
		"enclose an area":       {{{0, 0}, {1, 1}, {2, 2}, {0, 0}}},
		"at most 2000":          {make(orb.Ring, geo.MaxPolygonPositionCount+1)},
	} {
		if err := polygon.Validate(); err == nil || !strings.Contains(err.Error(), expectedReason) {
			t.Errorf("error = %v, expected it to contain %q", err, expectedReason)
		}
	}
}
