package form

import (
	"testing"
	"time"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/test/assert"
)

func assertParsesTo[T comparable](t *testing.T, parse func(string) (T, error), expected T, texts ...string) {
	t.Helper()
	for _, text := range texts {
		if actual, err := parse(text); err != nil || actual != expected {
			t.Errorf("parse(%q) = %v, %v, expected %v", text, actual, err, expected)
		}
	}
}

func assertRefused[T any](t *testing.T, parse func(string) (T, error), texts ...string) {
	t.Helper()
	for _, text := range texts {
		if actual, err := parse(text); err == nil {
			t.Errorf("parse(%q) = %v, expected an error", text, actual)
		}
	}
}

func parseLatitude(text string) (float64, error) { return parseCoordinate(text, 90) }

func TestStringJoinsDecomposedKana(t *testing.T) {
	assertParsesTo(t, parseString, "バス", "ハ\u3099ス")
}

func TestStringKeepsVariantKanji(t *testing.T) {
	assertParsesTo(t, parseString, "\uFA19社", "\uFA19社")
}

func TestIntegerAcceptsUsualSpellings(t *testing.T) {
	assertParsesTo(t, parseInteger, 3700, "3700", " 3,700 ", "３７００", "￥３，７００", `\3,700`, "3,700円", "3700.00", "3 700")
}

func TestIntegerRefusesAmbiguousText(t *testing.T) {
	assertRefused(t, parseInteger, "3.700", "37,00", "3700.5", "-3700", "3e3", "3700 3800", "99999999999999999999")
}

func TestCoordinateAcceptsUsualSpellings(t *testing.T) {
	assertParsesTo(t, parseLatitude, 34.679, "34.679", "34,679", "３４．６７９", "+34.6790", "3.4679E+01")
}

func TestCoordinateRefusesOtherNumbers(t *testing.T) {
	assertRefused(t, parseLatitude, "", "138.9", "NaN", "0x1p5", "34.6, 138.9", "34°40′")
}

func TestDateAcceptsYearFirstSpellings(t *testing.T) {
	expected := clock.NewDate(2027, time.May, 1)
	assertParsesTo(t, parseDate, expected, "2027-05-01", "2027/5/1", "2027年5月1日", "２０２７ー５ー１", "20270501")
}

func TestDateRefusesAmbiguousAndImpossibleDates(t *testing.T) {
	assertRefused(t, parseDate, "01/05/2027", "27/5/1", "5/1", "2027-02-30", "0027-05-01")
}

func TestWeeklyHoursReplaceOnlyGivenWeekday(t *testing.T) {
	periods := []catalogue.OpeningPeriod{
		{Weekday: time.Monday, Opens: 540, Closes: 1020}, {Weekday: time.Friday, Opens: 540, Closes: 1020},
	}

	New(BindWeeklyHours("hours", &periods)).ParsePartial(Values{"hours.monday": "9:00〜12:00、13:00 - 17:00"})

	assert.Equal(t, periods, []catalogue.OpeningPeriod{
		{Weekday: time.Friday, Opens: 540, Closes: 1020},
		{Weekday: time.Monday, Opens: 540, Closes: 720},
		{Weekday: time.Monday, Opens: 780, Closes: 1020},
	})
}
