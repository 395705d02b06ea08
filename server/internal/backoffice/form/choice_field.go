package form

import (
	"fmt"
	"slices"

	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/csvtable"
	"kinme.app/server/internal/locale"
)

// BindChoice returns a field for one of options. It also accepts an option's label, as in a CSV cell.
func BindChoice[T ~string](name string, widget Widget, target *T, options []Option) *Field {
	parse := func(text string) (T, error) {
		if text == "" {
			return "", fmt.Errorf("%s is required", name)
		}
		key := csvtable.NormalizeKey(text)
		isMatch := func(spelling string) bool { return key != "" && csvtable.NormalizeKey(spelling) == key }
		index := slices.IndexFunc(options, func(option Option) bool { return isMatch(option.Value) })
		if index < 0 {
			index = slices.IndexFunc(options, func(option Option) bool {
				return isMatch(option.Label.En) || isMatch(option.Label.Ja)
			})
		}
		if index < 0 {
			return "", newUnknownChoiceError(options)
		}
		return T(options[index].Value), nil
	}
	field := newField(name, widget, bindInput(name, target, parse, func(value T) string { return string(value) }))
	field.Options = options
	return field
}

func newUnknownChoiceError(options []Option) error {
	describeOptions := func(language locale.Language) string {
		labels := formatList(options, func(option Option) string { return option.Label.In(language) })
		return i18n.Translate(language, "form.unknownChoice", labels)
	}
	return &messageError{message: locale.Text{En: describeOptions(locale.English), Ja: describeOptions(locale.Japanese)}}
}

// ListOptions returns an option for each value, labelled with the message KEYPREFIX.VALUE.
func ListOptions[T ~string](keyPrefix string, values ...T) []Option {
	options := make([]Option, len(values))
	for index, value := range values {
		options[index] = Option{Value: string(value), Label: i18n.GetText(keyPrefix + "." + string(value))}
	}
	return options
}
