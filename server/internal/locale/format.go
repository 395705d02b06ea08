package locale

import (
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"kinme.app/server/internal/clock"
)

var japaneseWeekdays = [...]string{"日", "月", "火", "水", "木", "金", "土"}

// numberPrinter groups digits by thousands, as both languages do.
var numberPrinter = message.NewPrinter(language.English)

// FormatNumber formats count like 3,700.
func FormatNumber(count int) string {
	return numberPrinter.Sprintf("%d", count)
}

// FormatYen formats amountJPY like ¥3,700 or −¥3,700.
func FormatYen(amountJPY int) string {
	if amountJPY < 0 {
		return "−" + FormatYen(-amountJPY)
	}
	return "¥" + FormatNumber(amountJPY)
}

// FormatDate formats date with its year and weekday.
func FormatDate(date clock.Date) Text {
	return formatInstant(date.Start(), "Mon 2 Jan 2006", "2006年1月2日（"+japaneseWeekdays[date.Weekday()]+"）")
}

// FormatShortDate formats the day and month of date.
func FormatShortDate(date clock.Date) Text {
	return formatInstant(date.Start(), "2 Jan", "1/2")
}

// FormatMonth formats the month and year of date.
func FormatMonth(date clock.Date) Text {
	return formatInstant(date.Start(), "January 2006", "2006年1月")
}

// FormatDateTime formats instant in Japan time, without seconds.
func FormatDateTime(instant time.Time) Text {
	return formatInstant(instant, "2 Jan 2006, 15:04", "2006/01/02 15:04")
}

func formatInstant(instant time.Time, englishLayout, japaneseLayout string) Text {
	instant = instant.In(clock.Tokyo)
	return Text{En: instant.Format(englishLayout), Ja: instant.Format(japaneseLayout)}
}
