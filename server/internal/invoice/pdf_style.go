package invoice

import (
	"image/color"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/invoice/pdfcanvas"
	"kinme.app/server/internal/locale"
)

const (
	pageLeft  = 52
	pageRight = 543
	pageWidth = pageRight - pageLeft
)

var (
	textColor      = color.RGBA{R: 0x13, G: 0x13, B: 0x1A}
	secondaryColor = color.RGBA{R: 0x5F, G: 0x5D, B: 0x6A}
	accentColor    = color.RGBA{R: 0xC9, G: 0xA8, B: 0x4C}
	panelColor     = color.RGBA{R: 0xFA, G: 0xF5, B: 0xE6}
	dividerColor   = color.RGBA{R: 0xD5, G: 0xD4, B: 0xDA}

	titleStyle   = pdfcanvas.Style{Size: 28, Color: textColor, IsBold: true}
	headingStyle = pdfcanvas.Style{Size: 16, Color: textColor, IsBold: true}
	// nameStyle is not bold, so that characters from a fallback font match their neighbours.
	nameStyle    = pdfcanvas.Style{Size: 16, Color: textColor}
	strongStyle  = pdfcanvas.Style{Size: 10.5, Color: textColor, IsBold: true}
	bodyStyle    = pdfcanvas.Style{Size: 10, Color: textColor}
	captionStyle = pdfcanvas.Style{Size: 8.5, Color: secondaryColor}

	fullColumn      = pdfcanvas.Column{Left: pageLeft, Right: pageRight}
	recipientColumn = pdfcanvas.Column{Left: pageLeft, Right: 290}
	// fieldColumn holds a label at its left edge and that label's value at its right edge.
	fieldColumn     = pdfcanvas.Column{Left: 320, Right: pageRight}
	itemColumn      = pdfcanvas.Column{Left: pageLeft, Right: 310}
	quantityColumn  = pdfcanvas.Column{Left: 315, Right: 360}
	unitPriceColumn = pdfcanvas.Column{Left: 365, Right: 455}
	amountColumn    = pdfcanvas.Column{Left: 460, Right: pageRight}
)

// wording is the text that differs between an invoice and a credit note.
type wording struct {
	title, amountLabel, statement locale.Text
}

var wordingByKind = map[Kind]wording{
	KindInvoice: {
		title:       locale.Text{Ja: "領収書", En: "Receipt"},
		amountLabel: locale.Text{Ja: "領収金額（税込）", En: "Amount received, including tax"},
		statement: locale.Text{
			Ja: "下記の代金として、クレジットカードにて上記の金額を正に領収いたしました。",
			En: "Received with thanks by credit card for the items below.",
		},
	},
	KindCreditNote: {
		title:       locale.Text{Ja: "返金明細書", En: "Credit note"},
		amountLabel: locale.Text{Ja: "返金額（税込）", En: "Amount refunded, including tax"},
		statement: locale.Text{
			Ja: "下記の払い戻しとして、ご購入時のクレジットカードに返金いたしました。",
			En: "Refunded to the credit card that paid for the item below.",
		},
	},
}

func formatDate(instant time.Time) string {
	return instant.In(clock.Tokyo).Format("2006年1月2日")
}
