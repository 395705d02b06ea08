// Package validation checks `validate` struct tags and reports the first failure by field name.
package validation

import (
	"errors"
	"fmt"
	"reflect"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"

	"kinme.app/server/internal/apperror"
)

var structValidator = newValidator()

// ValidateStruct returns an apperror field error for the first invalid field of value, which it
// names by its `json` tag. Besides the library's tags there are two for users' text: `singleline`
// refuses control characters and invalid UTF-8, and `multiline` also allows tabs and line breaks.
func ValidateStruct(value any) error {
	err := structValidator.Struct(value)
	failures, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	_, fieldPath, _ := strings.Cut(failures[0].Namespace(), ".")
	return apperror.NewFieldError(fieldPath, "%s", describeFailure(failures[0]))
}

func newValidator() *validator.Validate {
	result := validator.New(validator.WithRequiredStructEnabled())
	result.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	err := errors.Join(
		result.RegisterValidation("singleline", newTextRule("")),
		result.RegisterValidation("multiline", newTextRule("\t\r\n")),
	)
	if err != nil {
		panic(err)
	}
	return result
}

func newTextRule(allowedControlCharacters string) validator.Func {
	isForbidden := func(character rune) bool {
		return unicode.IsControl(character) && !strings.ContainsRune(allowedControlCharacters, character)
	}
	return func(level validator.FieldLevel) bool {
		text := level.Field().String()
		return utf8.ValidString(text) && !strings.ContainsFunc(text, isForbidden)
	}
}

func describeFailure(failure validator.FieldError) string {
	switch failure.Tag() {
	case "required":
		return "is required"
	case "min":
		return "must be at least " + describeBound(failure)
	case "max":
		return "must be at most " + describeBound(failure)
	case "oneof":
		return fmt.Sprintf("must be one of [%s], got %.40q", failure.Param(), fmt.Sprint(failure.Value()))
	case "singleline", "multiline":
		return "must be UTF-8 text without control characters"
	default:
		return "must be a valid " + failure.Tag()
	}
}

func describeBound(failure validator.FieldError) string {
	value := reflect.ValueOf(failure.Value())
	switch value.Kind() {
	case reflect.String:
		return fmt.Sprintf("%s characters, got %d", failure.Param(), utf8.RuneCountInString(value.String()))
	case reflect.Slice:
		return fmt.Sprintf("%s items, got %d", failure.Param(), value.Len())
	default:
		return fmt.Sprintf("%s, got %v", failure.Param(), failure.Value())
	}
}
