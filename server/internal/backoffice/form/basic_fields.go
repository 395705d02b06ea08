package form

import (
	"strconv"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
)

// BindString returns a field for text in one language.
func BindString(name string, widget Widget, target *string) *Field {
	return newField(name, widget, bindStringInput(name, target))
}

// BindText returns a field with a Japanese and an English input.
func BindText(name string, widget Widget, target *locale.Text) *Field {
	return newField(name, widget,
		bindStringInput(name+".ja", &target.Ja).withLabel("ja"), bindStringInput(name+".en", &target.En).withLabel("en"))
}

// BindInteger returns a field for a count or a price, in which 0 is empty.
func BindInteger(name string, target *int) *Field {
	return newField(name, WidgetNumber, bindInput(name, target, parseInteger, omitZero(strconv.Itoa)))
}

// BindBoolean returns a checkbox.
func BindBoolean(name string, target *bool) *Field {
	field := newField(name, WidgetCheckbox, bindInput(name, target, parseBoolean, strconv.FormatBool))
	field.Options = ListOptions("boolean", "true", "false")
	return field
}

// BindPosition returns a field with a latitude and a longitude input.
func BindPosition(name string, target *geo.Point) *Field {
	bindCoordinate := func(axis string, degrees *float64, maxDegrees float64) *Input {
		parse := func(text string) (float64, error) { return parseCoordinate(text, maxDegrees) }
		format := func(value float64) string { return strconv.FormatFloat(value, 'f', -1, 64) }
		return bindInput(name+"."+axis, degrees, parse, omitZero(format)).withLabel(axis)
	}
	return newField(name, WidgetDecimal, bindCoordinate("lat", &target.Lat, 90), bindCoordinate("lng", &target.Lng, 180))
}

func bindStringInput(name string, target *string) *Input {
	return bindInput(name, target, parseString, func(text string) string { return text })
}

// omitZero wraps format so that the zero value gives an empty input.
func omitZero[T comparable](format func(T) string) func(T) string {
	return func(value T) string {
		var zero T
		if value == zero {
			return ""
		}
		return format(value)
	}
}
