package form

import (
	"encoding/hex"
	"fmt"
	"hash/fnv"
	"unicode/utf8"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/locale"
)

// maxRecordedLength keeps outlines and legal texts out of the audit log.
const maxRecordedLength = 120

// ListChanges compares two unparsed forms of the same kind, input by input.
func ListChanges(before, after *Form) []admin.Change {
	var changes []admin.Change
	fieldsBefore := before.ListFields()
	for fieldIndex, field := range after.ListFields() {
		for inputIndex, input := range field.Inputs {
			textBefore := fieldsBefore[fieldIndex].Inputs[inputIndex].Text
			if textBefore == input.Text {
				continue
			}
			change := admin.Change{Label: field.getInputLabel(input)}
			length := max(utf8.RuneCountInString(textBefore), utf8.RuneCountInString(input.Text))
			if field.Widget != WidgetFile && length <= maxRecordedLength {
				change.Before, change.After = field.DescribeValue(textBefore), field.DescribeValue(input.Text)
			}
			changes = append(changes, change)
		}
	}
	return changes
}

// ComputeChecksum identifies the values of an unparsed form.
func (f *Form) ComputeChecksum() string {
	checksum := fnv.New64a()
	for _, field := range f.ListFields() {
		for _, input := range field.Inputs {
			fmt.Fprintf(checksum, "%q", input.Text)
		}
	}
	return hex.EncodeToString(checksum.Sum(nil))
}

func (f *Field) getInputLabel(input *Input) locale.Text {
	label := f.GetLabel()
	if input.Label.IsZero() {
		return label
	}
	return locale.Text{En: label.En + " (" + input.Label.En + ")", Ja: label.Ja + "（" + input.Label.Ja + "）"}
}

// DescribeValue returns the label of the option whose value is text, or else text itself.
func (f *Field) DescribeValue(text string) locale.Text {
	for _, option := range f.Options {
		if option.Value == text {
			return option.Label
		}
	}
	return locale.Text{En: text}
}
