package clock

import (
	"fmt"
	"time"
)

// TimeOfDay is a number of minutes after midnight in Japan time, from 00:00 to 24:00.
type TimeOfDay int

// EndOfDay is 24:00.
const EndOfDay TimeOfDay = 24 * 60

// TimeOfDayOf returns the time of day in Japan at instant, without its seconds.
func TimeOfDayOf(instant time.Time) TimeOfDay {
	hour, minute, _ := instant.In(Tokyo).Clock()
	return TimeOfDay(hour*60 + minute)
}

// ParseTimeOfDay parses H:MM or HH:MM.
func ParseTimeOfDay(text string) (TimeOfDay, error) {
	if text == EndOfDay.String() {
		return EndOfDay, nil
	}
	parsed, err := time.Parse("15:04", text)
	if err != nil {
		return 0, fmt.Errorf("time of day must be HH:MM from 00:00 to 24:00, got %q", text)
	}
	return TimeOfDay(parsed.Hour()*60 + parsed.Minute()), nil
}

// On returns the instant at t on date.
func (t TimeOfDay) On(date Date) time.Time {
	return date.Start().Add(time.Duration(t) * time.Minute)
}

// String formats t as HH:MM.
func (t TimeOfDay) String() string { return fmt.Sprintf("%02d:%02d", t/60, t%60) }

// MarshalText implements encoding.TextMarshaler.
func (t TimeOfDay) MarshalText() ([]byte, error) { return []byte(t.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (t *TimeOfDay) UnmarshalText(text []byte) (err error) {
	*t, err = ParseTimeOfDay(string(text))
	return err
}
