package httpapi

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
)

// checkRequestSyntax refuses what the generated decoder would misread, or refuse without naming the
// field. Ranges and lengths are left to the services.
func (s *server) checkRequestSyntax(operation *openapi3.Operation, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if err := cmp.Or(checkQuery(operation, request.URL.RawQuery), checkBody(operation, request)); err != nil {
			s.writeError(writer, request, err)
			return
		}
		next.ServeHTTP(writer, request)
	})
}

// checkQuery is needed because the decoder drops a parameter with invalid percent-encoding, and reads
// a date without a time as midnight UTC.
func checkQuery(operation *openapi3.Operation, rawQuery string) error {
	for pair := range strings.SplitSeq(rawQuery, "&") {
		name, encodedValue, _ := strings.Cut(pair, "=")
		parameter := operation.Parameters.GetByInAndName(openapi3.ParameterInQuery, name)
		if parameter == nil {
			continue
		}
		value, err := url.QueryUnescape(encodedValue)
		if err != nil || strings.Contains(encodedValue, ";") {
			return apperror.NewFieldError(name, "must be percent-encoded, got %.60q", encodedValue)
		}
		format := parameter.Schema.Value.Format
		if format == "date-time" && strings.Contains(encodedValue, "+") {
			return apperror.NewFieldError(name, "must have its + encoded as %%2B, got %.60q", encodedValue)
		}
		if err := checkFormat(name, format, value); err != nil {
			return err
		}
	}
	return nil
}

// checkBody leaves request.Body readable for the decoder. It ignores Content-Type, since every body is JSON.
func checkBody(operation *openapi3.Operation, request *http.Request) error {
	if operation.RequestBody == nil {
		return nil
	}
	content, err := io.ReadAll(request.Body)
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.ErrRequestTooLarge.WithReason("body must be at most %d bytes", sizeError.Limit)
	}
	var value any
	if err := cmp.Or(err, json.Unmarshal(content, &value)); err != nil {
		return apperror.NewFieldError("body", "must be a JSON object: %.200s", err)
	}
	object, isObject := value.(map[string]any)
	if !isObject {
		return apperror.NewFieldError("body", "must be a JSON object")
	}
	request.Body = io.NopCloser(bytes.NewReader(content))
	return checkObject("", operation.RequestBody.Value.Content.Get("application/json").Schema.Value, object)
}

// checkObject checks presence, because the decoder reads an absent number as 0. A null counts as absent.
func checkObject(fieldPrefix string, schema *openapi3.Schema, object map[string]any) error {
	for _, name := range slices.Sorted(maps.Keys(schema.Properties)) {
		field, fieldSchema := fieldPrefix+name, schema.Properties[name].Value
		var err error
		switch value := object[name].(type) {
		case nil:
			if slices.Contains(schema.Required, name) {
				err = apperror.NewFieldError(field, "is required")
			}
		case map[string]any:
			err = cmp.Or(checkFormat(field, fieldSchema.Format, "{…}"), checkObject(field+".", fieldSchema, value))
		default:
			err = checkFormat(field, fieldSchema.Format, fmt.Sprint(value))
		}
		if err != nil {
			return err
		}
	}
	return nil
}

func checkFormat(field, format, text string) error {
	var expected string
	switch {
	case format == "uuid" && uuid.Validate(text) != nil:
		expected = "a UUID"
	case format == "date" && new(clock.Date).UnmarshalText([]byte(text)) != nil:
		expected = "a date as YYYY-MM-DD"
	case format == "date-time" && new(time.Time).UnmarshalText([]byte(text)) != nil:
		expected = "an RFC 3339 timestamp with an offset"
	default:
		return nil
	}
	return apperror.NewFieldError(field, "must be %s, got %.60q", expected, text)
}
