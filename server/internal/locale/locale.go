// Package locale defines the supported languages, text that exists in both, and their formats.
package locale

import "cmp"

// Language is a supported language.
type Language string

// The supported languages.
const (
	English  Language = "en"
	Japanese Language = "ja"
)

// Text is one text in both languages. It is stored in jsonb columns.
type Text struct {
	En string `json:"en"`
	Ja string `json:"ja"`
}

// WithFallback returns t with a missing translation replaced by the other language's text.
func (t Text) WithFallback() Text {
	return Text{En: cmp.Or(t.En, t.Ja), Ja: cmp.Or(t.Ja, t.En)}
}

// In returns the text in language, or in the other language if that translation is missing.
func (t Text) In(language Language) string {
	if language == Japanese {
		return t.WithFallback().Ja
	}
	return t.WithFallback().En
}

// IsZero reports whether both translations are empty.
func (t Text) IsZero() bool {
	return t == Text{}
}
