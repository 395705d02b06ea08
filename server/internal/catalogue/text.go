package catalogue

import (
	"errors"
	"net/url"
	"strings"
	"unicode"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/validation"
)

// These types are locale.Text with the limits of one kind of text.
type (
	lineText struct {
		En string `json:"en" validate:"max=120,singleline"`
		Ja string `json:"ja" validate:"max=120,singleline"`
	}
	paragraphText struct {
		En string `json:"en" validate:"max=2000,multiline"`
		Ja string `json:"ja" validate:"max=2000,multiline"`
	}
	documentText struct {
		En string `json:"en" validate:"max=50000,multiline"`
		Ja string `json:"ja" validate:"max=50000,multiline"`
	}
)

// validateName requires one line of text in at least one language.
func validateName(field string, text locale.Text) error {
	if trimText(text).IsZero() {
		return apperror.NewFieldError(field, "is required in at least one language")
	}
	return validateNested(field, lineText(text))
}

// validateNested validates value as the content of field, so an error names a path like "name.ja".
func validateNested(field string, value any) error {
	err := validation.ValidateStruct(value)
	if fieldError, ok := errors.AsType[*apperror.Error](err); ok {
		fieldError.Field = field + "." + fieldError.Field
		fieldError.Reason = field + "." + fieldError.Reason
	}
	return err
}

// validateHTTPSURL also refuses user information, which can disguise the real host.
func validateHTTPSURL(field, text string) error {
	address, err := url.Parse(text)
	isValid := err == nil && strings.HasPrefix(text, "https://") && address.Hostname() != "" && address.User == nil
	if !isValid || strings.ContainsFunc(text, unicode.IsSpace) {
		return apperror.NewFieldError(field, "must be an address of the form https://HOST/PATH, got %.80q", text)
	}
	return nil
}

// normalizeURL trims text and converts its scheme to lower case.
func normalizeURL(text string) string {
	text = strings.TrimSpace(text)
	if scheme, rest, hasScheme := strings.Cut(text, "://"); hasScheme {
		return strings.ToLower(scheme) + "://" + rest
	}
	return text
}

func trimText(text locale.Text) locale.Text {
	return locale.Text{En: strings.TrimSpace(text.En), Ja: strings.TrimSpace(text.Ja)}
}
