package account

import (
	"strings"

	"golang.org/x/text/width"

	"kinme.app/server/internal/validation"
)

type emailInput struct {
	Email string `json:"email" validate:"required,max=254,singleline,email"`
}

// NormalizeEmail trims email, and folds its letter case and any full-width characters.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(width.Fold.String(email)))
}

// ParseEmail returns the normalized address, or a validation error on the field "email".
func ParseEmail(text string) (string, error) {
	email := NormalizeEmail(text)
	return email, validation.ValidateStruct(emailInput{Email: email})
}
