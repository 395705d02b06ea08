package locale

import (
	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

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
