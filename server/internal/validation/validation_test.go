package validation_test

import (
	"testing"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/validation"
)

type request struct {
	Quantity int       `json:"quantity" validate:"max=5"`
	Name     string    `json:"name"     validate:"max=3,singleline"`
	Message  string    `json:"message"  validate:"multiline"`
	Pickup   geo.Point `json:"pickup"`
}

func TestValidateStructNamesFieldAndValue(t *testing.T) {
	for expected, input := range map[string]request{
		"quantity must be at most 5, got 6":                     {Quantity: 6},
		"name must be at most 3 characters, got 4":              {Name: "𠮷田太郎"},
		"name must be UTF-8 text without control characters":    {Name: "a\nb"},
		"message must be UTF-8 text without control characters": {Message: "a\x00"},
		"pickup.lat must be at most 90, got 91":                 {Pickup: geo.Point{Lat: 91}},
	} {
		if err := validation.ValidateStruct(input); err == nil || err.Error() != expected {
			t.Errorf("ValidateStruct(%+v) = %v, expected %q", input, err, expected)
		}
	}
}

func TestValidateStructAcceptsLineBreaksInMultilineText(t *testing.T) {
	if err := validation.ValidateStruct(request{Message: "first\r\nsecond"}); err != nil {
		t.Errorf("ValidateStruct error = %v, expected nil", err)
	}
}
