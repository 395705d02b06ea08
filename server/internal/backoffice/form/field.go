package form

import (
	"errors"
	"slices"

	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/locale"
)

// Widget selects the markup of a field's inputs.
type Widget string

// The widgets.
const (
	WidgetText     Widget = "text"
	WidgetURL      Widget = "url"
	WidgetEmail    Widget = "email"
	WidgetPhone    Widget = "tel"
	WidgetNumber   Widget = "numeric"
	WidgetDecimal  Widget = "decimal"
	WidgetDate     Widget = "date"
	WidgetTime     Widget = "time"
	WidgetTextArea Widget = "textarea"
	WidgetDocument Widget = "document"
	WidgetCheckbox Widget = "checkbox"
	WidgetRadio    Widget = "radio"
	WidgetSelect   Widget = "select"
	WidgetFile     Widget = "file"
)

// Field is one labelled value, with one input or several.
type Field struct {
	// Name is the path by which a domain service's refusal names the value.
	Name string
	// Key names the messages field.KEY.label, field.KEY.rule and the optional field.KEY.hint.
	Key     string
	Widget  Widget
	Inputs  []*Input
	Options []Option
	Upload  Upload
	Error   locale.Text
}

// Input is one control.
type Input struct {
	Name string
	// Label is zero if the input is its field's only one.
	Label locale.Text
	// Text is the formatted value, and after parsing what was typed.
	Text      string
	IsInvalid bool

	parse func(text string) error
}

// Option is one choice of a radio group or a select.
type Option struct {
	Value string
	Label locale.Text
}

// Upload describes the files that a WidgetFile accepts.
type Upload struct {
	// Accept is the value of the input's accept attribute.
	Accept   string
	MaxBytes int
}

// GetMaxMegabytes returns the size limit as it is stated to the admin.
func (u Upload) GetMaxMegabytes() int { return u.MaxBytes >> 20 }

func newField(name string, widget Widget, inputs ...*Input) *Field {
	return &Field{Name: name, Key: name, Widget: widget, Inputs: inputs}
}

// bindInput returns an input that shows *target and parses into it. A failure leaves it unchanged.
func bindInput[T any](name string, target *T, parse func(string) (T, error), format func(T) string) *Input {
	return &Input{Name: name, Text: format(*target), parse: func(text string) error {
		value, err := parse(text)
		if err == nil {
			*target = value
		}
		return err
	}}
}

func (i *Input) withLabel(key string) *Input {
	i.Label = i18n.GetText("input." + key)
	return i
}

// WithKey replaces the field's message key, and returns f.
func (f *Field) WithKey(key string) *Field {
	f.Key = key
	return f
}

// GetLabel returns the field's label.
func (f *Field) GetLabel() locale.Text { return i18n.GetText("field." + f.Key + ".label") }

// GetHint returns the field's help text, which may be zero.
func (f *Field) GetHint() locale.Text { return i18n.FindText("field." + f.Key + ".hint") }

// GetText returns the text of the field's first input.
func (f *Field) GetText() string { return f.Inputs[0].Text }

func (f *Field) getRule() locale.Text { return i18n.GetText("field." + f.Key + ".rule") }

func (f *Field) describeError(err error) locale.Text {
	if preciseError, ok := errors.AsType[*messageError](err); ok {
		return preciseError.message
	}
	return f.getRule()
}

// markInvalid marks the input named inputName, or all inputs if there is none. An earlier error stays.
func (f *Field) markInvalid(inputName string) {
	if !f.Error.IsZero() {
		return
	}
	f.Error = f.getRule()
	hasInput := slices.ContainsFunc(f.Inputs, func(input *Input) bool { return input.Name == inputName })
	for _, input := range f.Inputs {
		input.IsInvalid = !hasInput || input.Name == inputName
	}
}
