package assert

import (
	"errors"
	"testing"

	"kinme.app/server/internal/apperror"
)

// FieldError fails the test unless actual is a refusal that names expectedField.
func FieldError(tb testing.TB, actual error, expectedField string) {
	tb.Helper()
	if fieldError, ok := errors.AsType[*apperror.Error](actual); !ok || fieldError.Field != expectedField {
		tb.Errorf("error = %v, expected a refusal of field %q", actual, expectedField)
	}
}
