package clock_test

import (
	"testing"
	"time"

	"kinme.app/server/internal/clock"
)

func TestDateOfUsesJapanTime(t *testing.T) {
	actual := clock.DateOf(time.Date(2027, time.April, 30, 15, 30, 0, 0, time.UTC))

	if actual.String() != "2027-05-01" {
		t.Errorf("DateOf = %s, expected 2027-05-01", actual)
	}
}

func TestDateStartsAtMidnightInJapan(t *testing.T) {
	expected := time.Date(2027, time.April, 30, 15, 0, 0, 0, time.UTC)

	actual := clock.NewDate(2027, time.May, 1).Start()

	if !actual.Equal(expected) {
		t.Errorf("Start = %s, expected %s", actual, expected)
	}
}

func TestAddDaysCrossesLeapDay(t *testing.T) {
	actual := clock.NewDate(2028, time.February, 28).AddDays(2)

	if actual.String() != "2028-03-01" {
		t.Errorf("AddDays = %s, expected 2028-03-01", actual)
	}
}

func TestParseDateRejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "2027-02-30", "2027/05/01", "2027-05-01T00:00:00Z"} {
		if _, err := clock.ParseDate(text); err == nil {
			t.Errorf("ParseDate(%q) returned no error", text)
		}
	}
}

func TestParseTimeOfDayAcceptsValidText(t *testing.T) {
	for text, expected := range map[string]clock.TimeOfDay{"00:00": 0, "9:30": 570, "24:00": 1440} {
		if actual, err := clock.ParseTimeOfDay(text); err != nil || actual != expected {
			t.Errorf("ParseTimeOfDay(%q) = %d, %v, expected %d", text, actual, err, expected)
		}
	}
}

func TestParseTimeOfDayRejectsInvalidText(t *testing.T) {
	for _, text := range []string{"", "24:01", "10:60", "10"} {
		if _, err := clock.ParseTimeOfDay(text); err == nil {
			t.Errorf("ParseTimeOfDay(%q) returned no error", text)
		}
	}
}
