package gtfs

import (
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/width"

	"kinme.app/server/internal/clock"
)

const (
	secondsPerHour = 60 * 60
	secondsPerDay  = 24 * secondsPerHour
)

// dateLayouts all start with the year, so that none is ambiguous.
var dateLayouts = []string{"20060102", "2006-1-2", "2006/1/2", "2006.1.2", "2006年1月2日"}

// earliestDate replaces earlier dates, because 1970-01-01 is the zero clock.Date.
var earliestDate = clock.NewDate(1970, time.January, 2)

func (t *table) parseDate(field column) clock.Date {
	value := strings.TrimSuffix(string(width.Fold.Bytes(t.getField(field.index))), ".0")
	if value == "" {
		return clock.Date{}
	}
	for _, layout := range dateLayouts {
		if parsed, err := time.Parse(layout, value); err == nil {
			if date := clock.NewDate(parsed.Date()); date.After(earliestDate) {
				return date
			}
			return earliestDate
		}
	}
	t.rejectValue(field, "must be a date as YYYYMMDD")
	return clock.Date{}
}

func (t *table) parseTime(field column) int32 {
	seconds := ParseTime(t.getUntrimmedField(field.index))
	if seconds != None || t.isBlank(field) {
		return seconds
	}
	seconds = ParseTime(width.Fold.Bytes(t.getField(field.index)))
	if seconds == None {
		t.rejectValue(field, "must be a time as HH:MM:SS, at most "+FormatTime(MaxTimeSec))
	}
	return seconds
}

// ParseTime returns the seconds in a time written as [H]H:MM[:SS], or None.
func ParseTime[Text string | []byte](text Text) int32 {
	var hours, minutes, seconds int32
	switch {
	case len(text) >= len("H:MM") && text[1] == ':':
		hours, text = convertDigits('0', text[0]), text[2:]
	case len(text) >= len("HH:MM") && text[2] == ':':
		hours, text = convertDigits(text[0], text[1]), text[3:]
	default:
		return None
	}
	minutes = convertDigits(text[0], text[1])
	if len(text) == len("MM:SS") && text[2] == ':' {
		seconds = convertDigits(text[3], text[4])
	} else if len(text) != len("MM") {
		return None
	}
	total := hours*secondsPerHour + minutes*60 + seconds
	if min(hours, minutes, seconds) == None || max(minutes, seconds) > 59 || total > MaxTimeSec {
		return None
	}
	return total
}

func convertDigits(tens, ones byte) int32 {
	if tens < '0' || tens > '9' || ones < '0' || ones > '9' {
		return None
	}
	return int32(tens-'0')*10 + int32(ones-'0')
}

// FormatTime formats seconds as HH:MM:SS.
func FormatTime(seconds int32) string {
	return fmt.Sprintf("%02d:%02d:%02d", seconds/secondsPerHour, seconds/60%60, seconds%60)
}
