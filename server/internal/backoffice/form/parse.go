package form

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"golang.org/x/text/unicode/norm"

	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
)

// The years that a date may have. The end of 9999-12-31, a common way to write "no end", would
// overflow the API's timestamps.
const minYear, maxYear = 2000, 2099

var (
	// Shift_JIS stores the yen sign as a backslash. "3.700" does not match, because it is ambiguous.
	integerPattern    = regexp.MustCompile(`^[¥\\]? ?(\d{1,9}|\d{1,3}(?:[, ]\d{3}){1,2})(?:\.00?)? ?円?$`)
	coordinatePattern = regexp.MustCompile(`^[+-]?\d{1,3}(?:[.,]\d+)?(?:[Ee][+-]?\d+)?$`)
	dateLayouts       = []string{"2006-1-2", "2006/1/2", "2006.1.2", "2006年1月2日", "20060102"}
	dashReplacer      = strings.NewReplacer("−", "-", "‐", "-", "–", "-", "—", "-", "ー", "-")
)

// NormalizeText converts what a Japanese input method produces, such as full-width digits, to ASCII.
func NormalizeText(text string) string {
	return strings.TrimSpace(dashReplacer.Replace(norm.NFKC.String(text)))
}

func parseString(text string) (string, error) {
	// A browser submits line breaks as CRLF, which would count twice against a length limit.
	return strings.TrimSpace(strings.ReplaceAll(locale.ComposeCharacters(text), "\r\n", "\n")), nil
}

func parseInteger(text string) (int, error) {
	if text = NormalizeText(text); text == "" {
		return 0, nil
	}
	match := integerPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, fmt.Errorf("text must be a non-negative integer, got %.40q", text)
	}
	return strconv.Atoi(strings.NewReplacer(",", "", " ", "").Replace(match[1]))
}

// parseCoordinate accepts a decimal comma, since a coordinate never has a thousands separator.
func parseCoordinate(text string, maxDegrees float64) (float64, error) {
	text = NormalizeText(text)
	degrees, err := strconv.ParseFloat(strings.Replace(text, ",", ".", 1), 64)
	if err != nil || !coordinatePattern.MatchString(text) || math.Abs(degrees) > maxDegrees {
		return 0, fmt.Errorf("text must be decimal degrees within ±%g, got %.40q", maxDegrees, text)
	}
	return degrees, nil
}

func parseBoolean(text string) (bool, error) {
	switch strings.ToLower(NormalizeText(text)) {
	case "true", "yes", "y", "1", "はい", "公開", "○", "〇":
		return true, nil
	case "", "false", "no", "n", "0", "いいえ", "非公開", "×":
		return false, nil
	default:
		return false, fmt.Errorf("text must be true or false, got %.40q", text)
	}
}

// parseDate accepts only dates that start with the year, since 01/02/2027 is ambiguous.
func parseDate(text string) (clock.Date, error) {
	if text = NormalizeText(text); text == "" {
		return clock.Date{}, nil
	}
	for _, layout := range dateLayouts {
		parsed, err := time.Parse(layout, text)
		if err != nil {
			continue
		}
		if parsed.Year() < minYear || parsed.Year() > maxYear {
			message := i18n.GetText("form.yearOutOfRange", strconv.Itoa(minYear), strconv.Itoa(maxYear))
			return clock.Date{}, &messageError{message: message}
		}
		return clock.NewDate(parsed.Date()), nil
	}
	return clock.Date{}, fmt.Errorf("text must be a date such as 2027-05-01, got %.40q", text)
}

func parseTimeOfDay(text string) (clock.TimeOfDay, error) {
	return clock.ParseTimeOfDay(NormalizeText(text))
}

// parseList parses the items of text, which any of the characters in separators divide.
func parseList[T any](text, separators string, parseItem func(string) (T, error)) ([]T, error) {
	var items []T
	isSeparator := func(character rune) bool { return strings.ContainsRune(separators, character) }
	for itemText := range strings.FieldsFuncSeq(NormalizeText(text), isSeparator) {
		item, err := parseItem(itemText)
		if err != nil {
			return nil, err
		}
		items = append(items, item)
	}
	return items, nil
}

func formatList[T any](items []T, formatItem func(T) string) string {
	texts := make([]string, len(items))
	for index, item := range items {
		texts[index] = formatItem(item)
	}
	return strings.Join(texts, ", ")
}
