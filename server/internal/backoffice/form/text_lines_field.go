package form

import (
	"slices"
	"strings"

	"kinme.app/server/internal/locale"
)

// BindTextLines returns a field for a list of texts. Line N of each language's input is item N.
func BindTextLines(name string, target *[]locale.Text) *Field {
	return newField(name, WidgetTextArea,
		bindLines(name+".ja", target, func(text *locale.Text) *string { return &text.Ja }).withLabel("ja"),
		bindLines(name+".en", target, func(text *locale.Text) *string { return &text.En }).withLabel("en"))
}

func bindLines(name string, target *[]locale.Text, selectTranslation func(*locale.Text) *string) *Input {
	parse := func(text string) ([]locale.Text, error) {
		lines := slices.Collect(strings.Lines(text))
		items := make([]locale.Text, max(len(*target), len(lines)))
		copy(items, *target)
		lines = append(lines, make([]string, len(items)-len(lines))...)
		for index, line := range lines {
			*selectTranslation(&items[index]) = strings.TrimSpace(line)
		}
		return items, nil
	}
	format := func(items []locale.Text) string {
		var lines []string
		for _, item := range items {
			if !item.IsZero() {
				lines = append(lines, *selectTranslation(&item))
			}
		}
		return strings.Join(lines, "\n")
	}
	return bindInput(name, target, parse, format)
}
