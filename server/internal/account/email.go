package account

import (
	"strings"
	"unicode"

	"golang.org/x/text/width"

	"kinme.app/server/internal/validation"
)

type emailInput struct {
	Email string `json:"email" validate:"required,max=254,singleline,email"`
}

// NormalizeEmail trims email, folds its letter case and any full-width characters, and removes the
// invisible characters that a pasted address can hold.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(width.Fold.String(removeFormatCharacters(email))))
}

// removeFormatCharacters removes zero-width spaces, direction marks and the rest of category Cf.
func removeFormatCharacters(text string) string {
	isFormatCharacter := func(character rune) bool { return unicode.Is(unicode.Cf, character) }
	return strings.Join(strings.FieldsFunc(text, isFormatCharacter), "")
}

// ParseEmail returns the normalized address, or a validation error on the field "email".
func ParseEmail(text string) (string, error) {
	email := NormalizeEmail(text)
	return email, validation.ValidateStruct(emailInput{Email: email})
}
