package gtfs

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/width"

	"kinme.app/server/internal/geo"
)

// The parse methods of table return None, or the zero value, for a blank field. They do the same
// for an invalid one, and reject the row.

func (t *table) parseText(field column) string {
	value := t.getField(field.index)
	if !utf8.Valid(value) {
		t.rejectValue(field, "must be UTF-8 text")
		return ""
	}
	return string(value)
}

func (t *table) parseInteger(field column, maximum int) int {
	value := t.getUntrimmedField(field.index)
	if len(value) == 0 {
		return None
	}
	if number := convertInteger(value); number != None && number <= maximum {
		return number
	}
	if t.isBlank(field) {
		return None
	}
	// A spreadsheet may write 3 as 3.0.
	if number := t.convertDecimal(field); number >= 0 && number <= float64(maximum) && number == math.Trunc(number) {
		return int(number)
	}
	t.rejectValue(field, fmt.Sprintf("must be an integer from 0 to %d", maximum))
	return None
}

// convertInteger returns None unless value is at most 9 ASCII digits.
func convertInteger(value []byte) int {
	number := 0
	for index, digit := range value {
		if digit < '0' || digit > '9' || index == 9 {
			return None
		}
		number = number*10 + int(digit-'0')
	}
	return number
}

// convertDecimal returns NaN for invalid text. A comma is a decimal mark only in a file that is
// separated by semicolons.
func (t *table) convertDecimal(field column) float64 {
	if number, err := strconv.ParseFloat(string(t.getUntrimmedField(field.index)), 64); err == nil {
		return number
	}
	value := width.Fold.String(t.getValue(field))
	if t.separator == ';' {
		value = strings.Replace(value, ",", ".", 1)
	}
	if number, err := strconv.ParseFloat(value, 64); err == nil {
		return number
	}
	return math.NaN()
}

// parseDistance keeps the row of an invalid shape_dist_traveled, since positions can stand in for it.
func (t *table) parseDistance(field column) float32 {
	if t.isBlank(field) {
		return None
	}
	if distance := t.convertDecimal(field); distance >= 0 && distance <= math.MaxFloat32 {
		return float32(distance)
	}
	t.reportValue(field, "must be a non-negative number")
	return None
}

func (t *table) parsePosition(latitude, longitude column) geo.Point {
	position := geo.Point{Lat: t.parseDegrees(latitude, 90), Lng: t.parseDegrees(longitude, 180)}
	if t.isRowValid && position == (geo.Point{}) {
		t.rejectValue(latitude, "must not be 0 together with "+longitude.name)
	}
	return position
}

func (t *table) parseDegrees(field column, maximum float64) float64 {
	if degrees := t.convertDecimal(field); math.Abs(degrees) <= maximum {
		return degrees
	}
	t.rejectValue(field, fmt.Sprintf("must be a number from -%[1]g to %[1]g", maximum))
	return 0
}
