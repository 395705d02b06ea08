// Package assert holds the checks that most tests end with.
package assert

import (
	"errors"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
)

// NoError stops the test if err is not nil.
func NoError(tb testing.TB, err error) {
	tb.Helper()
	if err != nil {
		tb.Fatalf("unexpected error: %v", err)
	}
}

// ErrorIs fails the test unless actual matches expected by errors.Is.
func ErrorIs(tb testing.TB, actual, expected error) {
	tb.Helper()
	if !errors.Is(actual, expected) {
		tb.Errorf("error = %v, expected %v", actual, expected)
	}
}

// Equal fails the test with a diff unless the values are equal. A nil slice equals an empty one.
func Equal[T any](tb testing.TB, actual, expected T, options ...cmp.Option) {
	tb.Helper()
	options = append(options, cmpopts.EquateEmpty(), cmpopts.EquateComparable(clock.Date{}))
	if diff := cmp.Diff(expected, actual, options...); diff != "" {
		tb.Errorf("values differ (-expected +actual):\n%s", diff)
	}
}

// FieldError fails the test unless actual is a refusal that names expectedField.
func FieldError(tb testing.TB, actual error, expectedField string) {
	tb.Helper()
	if fieldError, ok := errors.AsType[*apperror.Error](actual); !ok || fieldError.Field != expectedField {
		tb.Errorf("error = %v, expected a refusal of field %q", actual, expectedField)
	}
}
