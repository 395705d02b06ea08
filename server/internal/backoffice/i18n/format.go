package i18n

import (
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
)

var japaneseWeekdays = [...]string{"日", "月", "火", "水", "木", "金", "土"}

// FormatDate formats date with its year and weekday.
func FormatDate(date clock.Date) locale.Text {
	return formatInstant(date.Start(), "Mon 2 Jan 2006", "2006年1月2日（"+japaneseWeekdays[date.Weekday()]+"）")
}

// FormatShortDate formats the day and month of date.
func FormatShortDate(date clock.Date) locale.Text {
	return formatInstant(date.Start(), "2 Jan", "1/2")
}

// FormatMonth formats the month and year of date.
func FormatMonth(date clock.Date) locale.Text {
	return formatInstant(date.Start(), "January 2006", "2006年1月")
}

// FormatDateTime formats instant in Japan time, without seconds.
func FormatDateTime(instant time.Time) locale.Text {
	return formatInstant(instant, "2 Jan 2006, 15:04", "2006/01/02 15:04")
}

func formatInstant(instant time.Time, englishLayout, japaneseLayout string) locale.Text {
	instant = instant.In(clock.Tokyo)
	return locale.Text{En: instant.Format(englishLayout), Ja: instant.Format(japaneseLayout)}
}

// FormatAge formats age in the largest unit of which it has at least two, or else in seconds.
func FormatAge(age time.Duration) locale.Text {
	switch {
	case age >= 48*time.Hour:
		return GetText("age.days", int(age.Hours()/24))
	case age >= 2*time.Hour:
		return GetText("age.hours", int(age.Hours()))
	case age >= 2*time.Minute:
		return GetText("age.minutes", int(age.Minutes()))
	default:
		return GetText("age.seconds", int(age.Seconds()))
	}
}
