package clock

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const secondsPerDay = 24 * 60 * 60

// Date is a calendar date in Japan time. Dates are comparable with ==. The zero Date means unset.
type Date struct {
	daysSinceEpoch int
}

// NewDate returns the given calendar date, normalising values out of range as time.Date does.
func NewDate(year int, month time.Month, day int) Date {
	return Date{int(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)}
}

// DateOf returns the date in Japan at instant.
func DateOf(instant time.Time) Date {
	return NewDate(instant.In(Tokyo).Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("date must be YYYY-MM-DD, got %q", text)
	}
	return NewDate(parsed.Date()), nil
}

// Start returns 00:00 Japan time on d.
func (d Date) Start() time.Time {
	return time.Date(1970, time.January, 1+d.daysSinceEpoch, 0, 0, 0, 0, Tokyo)
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date { return Date{d.daysSinceEpoch + dayCount} }

// DaysSince returns the number of days from other to d.
func (d Date) DaysSince(other Date) int { return d.daysSinceEpoch - other.daysSinceEpoch }

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.daysSinceEpoch < other.daysSinceEpoch }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return other.Before(d) }

// IsZero reports whether d is unset.
func (d Date) IsZero() bool { return d == Date{} }

// Weekday returns the day of the week.
func (d Date) Weekday() time.Weekday { return d.Start().Weekday() }

// String formats d as YYYY-MM-DD.
func (d Date) String() string { return d.Start().Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Value implements driver.Valuer for a PostgreSQL date column.
func (d Date) Value() (driver.Value, error) { return d.String(), nil }

// Scan implements sql.Scanner for a PostgreSQL date column.
func (d *Date) Scan(source any) error {
	value, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into clock.Date", source)
	}
	*d = NewDate(value.Date())
	return nil
}
