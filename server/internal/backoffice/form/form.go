// Package form binds the inputs of an HTML form, or the cells of a CSV row, to a struct's fields.
// It only converts text. The domain services validate, and AddDomainError shows their refusals.
package form

import (
	"errors"
	"slices"
	"strings"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
)

// Values holds submitted text, or an uploaded file's content, by input name.
type Values map[string]string

// Form is a list of sections whose inputs are bound to one value.
type Form struct {
	Sections []Section
	// AfterParse, if set, derives the parts of the value that have no input.
	AfterParse func()
}

// Section is a group of fields. Key names its messages, and is empty for a section without a title.
type Section struct {
	Key    string
	Fields []*Field
}

// New returns a form with one section that has no title.
func New(fields ...*Field) *Form {
	return new(Form).AddSection("", fields...)
}

// AddSection appends a section, and returns f.
func (f *Form) AddSection(key string, fields ...*Field) *Form {
	f.Sections = append(f.Sections, Section{Key: key, Fields: fields})
	return f
}

// ListFields returns the fields of all sections.
func (f *Form) ListFields() []*Field {
	var fields []*Field
	for _, section := range f.Sections {
		fields = append(fields, section.Fields...)
	}
	return fields
}

// ListInvalidFields returns the fields that have an error.
func (f *Form) ListInvalidFields() []*Field {
	return slices.DeleteFunc(f.ListFields(), func(field *Field) bool { return field.Error.IsZero() })
}

// Parse stores values in the bound value, and reports whether all could be converted. A missing
// value counts as empty, because a browser omits an unchecked checkbox.
func (f *Form) Parse(values Values) bool {
	return f.parseInputs(values, func(string) bool { return true })
}

// ParsePartial is Parse, except that an input without a value keeps its current one.
func (f *Form) ParsePartial(values Values) bool {
	return f.parseInputs(values, func(name string) bool {
		_, hasValue := values[name]
		return hasValue
	})
}

func (f *Form) parseInputs(values Values, shouldParse func(name string) bool) bool {
	isValid := true
	for _, field := range f.ListFields() {
		for _, input := range field.Inputs {
			if !shouldParse(input.Name) {
				continue
			}
			input.Text = values[input.Name]
			if err := input.parse(input.Text); err != nil {
				isValid, input.IsInvalid, field.Error = false, true, field.describeError(err)
			}
		}
	}
	if f.AfterParse != nil {
		f.AfterParse()
	}
	return isValid
}

// AddDomainError marks the field that err names and returns it. It returns nil for any other error.
func (f *Form) AddDomainError(err error) *Field {
	refusal, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		return nil
	}
	for _, field := range f.ListFields() {
		// A refusal can name a part of the field, such as "name.ja" or "weeklyHours[2].opens".
		suffix, hasPrefix := strings.CutPrefix(refusal.Field, field.Name)
		if hasPrefix && (suffix == "" || suffix[0] == '.' || suffix[0] == '[') {
			field.markInvalid(refusal.Field)
			return field
		}
	}
	return nil
}

// messageError is a conversion error with a more precise message than the field's rule.
type messageError struct {
	message locale.Text
}

func (e *messageError) Error() string { return e.message.En }
