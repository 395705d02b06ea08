package texttimetable

import (
	"strconv"
	"strings"
	"testing"
	"time"

	orbgeo "github.com/paulmach/orb/geo"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/test/assert"
)

// DefaultDate is the date of a time that names none: Friday, 14 May 2027.
var DefaultDate = clock.NewDate(2027, time.May, 14)

// GetPosition returns the position for a stop id. A, B, C and so on are 11 km apart from south to
// north, whatever follows the letter, and B+300 is 300 m east of B.
func GetPosition(stopID string) geo.Point {
	position := geo.Point{Lat: 34 + float64(stopID[0]-'A')/10, Lng: 139}
	_, offset, _ := strings.Cut(stopID, "+")
	if eastMeters, err := strconv.ParseFloat(offset, 64); err == nil {
		position.Lng = orbgeo.PointAtBearingAndDistance(position.ToOrb(), 90, eastMeters).Lon()
	}
	return position
}

// NewArea returns a polygon around the stops whose ids start with the letters from first to last.
func NewArea(first, last string) geo.Polygon {
	south, north := GetPosition(first).Lat-0.05, GetPosition(last).Lat+0.05
	return geo.NewPolygon(
		geo.Point{Lat: south, Lng: 138}, geo.Point{Lat: south, Lng: 140},
		geo.Point{Lat: north, Lng: 140}, geo.Point{Lat: north, Lng: 138},
	)
}

// ParseTime parses "17:30" on DefaultDate, or "05-15 07:30" in 2027, as Japan time.
func ParseTime(tb testing.TB, text string) time.Time {
	tb.Helper()
	if !strings.Contains(text, " ") {
		text = DefaultDate.Start().Format("01-02 ") + text
	}
	instant, err := time.ParseInLocation("2006-01-02 15:04", "2027-"+text, clock.Tokyo)
	assert.NoError(tb, err)
	return instant
}

// FormatTime is the inverse of ParseTime.
func FormatTime(instant time.Time) string {
	if clock.DateOf(instant) == DefaultDate {
		return instant.In(clock.Tokyo).Format("15:04")
	}
	return instant.In(clock.Tokyo).Format("01-02 15:04")
}
