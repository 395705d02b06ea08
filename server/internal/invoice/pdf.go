package invoice

import (
	"fmt"
	"strconv"

	"github.com/signintech/gopdf"

	"kinme.app/server/internal/invoice/pdfcanvas"
	"kinme.app/server/internal/locale"
)

// page draws one document from top to bottom. Each draw method takes the y of its section's top
// and returns the y of its bottom.
type page struct {
	*pdfcanvas.Canvas
	document Invoice
	wording  wording
}

// RenderPDF returns document as an A4 PDF in Japanese and English.
func RenderPDF(document Invoice) ([]byte, error) {
	wording := wordingByKind[document.Kind]
	canvas := pdfcanvas.New(gopdf.PdfInfo{
		Title:        fmt.Sprintf("%s %s %s", wording.title.Ja, wording.title.En, document.Number),
		Creator:      "Kinme",
		CreationDate: document.IssuedAt.UTC(),
	})
	p := page{Canvas: canvas, document: document, wording: wording}

	y := p.drawTitle(48) + 26
	y = max(p.drawRecipient(y), p.drawReferences(y))
	y = p.drawAmount(y + 22)
	y = p.drawLines(y + 26)
	y = p.drawTotals(y + 14)
	y = p.drawIssuer(y + 30)
	p.drawMissingCharacters(y + 16)
	return p.Encode()
}

func (p page) drawTitle(y float64) float64 {
	p.DrawRing(pageRight-76, y+13, 15, 4, accentColor)
	p.DrawText(fullColumn, y+10, headingStyle.AlignRight(), "Kinme")
	y = p.DrawText(fullColumn, y, titleStyle, p.wording.title.Ja)
	y = p.DrawText(fullColumn, y-4, bodyStyle, p.wording.title.En) + 10
	p.FillRectangle(pageLeft, y, pageWidth, 2, accentColor)
	return y
}

func (p page) drawRecipient(y float64) float64 {
	if p.document.RecipientName == "" {
		return y
	}
	y = p.DrawText(recipientColumn, y, captionStyle, "宛名 Issued to")
	y = p.DrawText(recipientColumn, y+2, nameStyle, p.document.RecipientName+" 様")
	return p.drawDivider(recipientColumn, y+2)
}

func (p page) drawReferences(y float64) float64 {
	y = p.drawField(y, "番号 Number", bodyStyle, p.document.Number)
	y = p.drawField(y, "発行日 Date", bodyStyle, formatDate(p.document.IssuedAt))
	if original := p.document.Original; original != nil {
		y = p.drawField(y, "元の領収書 Original receipt", bodyStyle, original.Number)
		y = p.drawField(y, "元の取引日 Original date", bodyStyle, formatDate(original.IssuedAt))
	}
	return y
}

func (p page) drawAmount(y float64) float64 {
	const panelHeight, padding = 68, 20
	column := pdfcanvas.Column{Left: pageLeft + padding, Right: pageRight - padding}
	p.FillRectangle(pageLeft, y, pageWidth, panelHeight, panelColor)
	p.drawBilingualText(column, y+padding, strongStyle, p.wording.amountLabel)
	p.DrawText(column, y+16, titleStyle.AlignRight(), locale.FormatYen(p.document.TotalJPY))
	return p.drawBilingualText(fullColumn, y+panelHeight+12, bodyStyle, p.wording.statement)
}

func (p page) drawLines(y float64) float64 {
	p.DrawText(itemColumn, y, captionStyle, "品目 Item")
	p.DrawText(quantityColumn, y, captionStyle.AlignRight(), "数量 Qty")
	p.DrawText(unitPriceColumn, y, captionStyle.AlignRight(), "単価 Unit price")
	y = p.DrawText(amountColumn, y, captionStyle.AlignRight(), "金額 Amount")
	y = p.drawDivider(fullColumn, y+4)
	for _, line := range p.document.Lines {
		y += 10
		p.DrawText(quantityColumn, y, bodyStyle.AlignRight(), strconv.Itoa(line.Quantity))
		p.DrawText(unitPriceColumn, y, bodyStyle.AlignRight(), locale.FormatYen(line.UnitPriceJPY))
		p.DrawText(amountColumn, y, bodyStyle.AlignRight(), locale.FormatYen(line.AmountJPY))
		y = p.drawDivider(fullColumn, p.drawBilingualText(itemColumn, y, strongStyle, line.Name)+8)
	}
	return y
}

func (p page) drawTotals(y float64) float64 {
	rate := p.document.TaxRatePercent
	total, tax := locale.FormatYen(p.document.TotalJPY), locale.FormatYen(p.document.TaxJPY)
	y = p.drawField(y, "合計（税込） Total", strongStyle, total)
	y = p.drawField(y, fmt.Sprintf("%[1]d%%対象 Taxed at %[1]d%%", rate), bodyStyle, total)
	return p.drawField(y, fmt.Sprintf("内消費税（%d%%） Tax included", rate), bodyStyle, tax)
}

func (p page) drawIssuer(y float64) float64 {
	issuer := p.document.Issuer
	if issuer.Name.IsZero() {
		return y
	}
	y = p.DrawText(fullColumn, p.drawDivider(fullColumn, y)+14, captionStyle, "発行者 Issued by")
	y = p.drawBilingualText(fullColumn, y+2, strongStyle, issuer.Name)
	y = p.drawBilingualText(fullColumn, y+6, bodyStyle, issuer.Address) + 6
	for _, field := range []struct{ label, value string }{
		{"登録番号 Registration number", issuer.RegistrationNumber},
		{"電話 Phone", issuer.Phone},
		{"メール Email", issuer.Email},
	} {
		if field.value != "" {
			p.DrawText(fullColumn, y+bodyStyle.Size-captionStyle.Size, captionStyle, field.label)
			y = p.DrawText(pdfcanvas.Column{Left: pageLeft + 135, Right: pageRight}, y, bodyStyle, field.value)
		}
	}
	return y
}

// drawMissingCharacters lists the code points that the fonts lack, so no part of a name is lost.
func (p page) drawMissingCharacters(y float64) {
	if missing := p.ListMissingCharacters(); len(missing) > 0 {
		const format = "%[1]c は印字できない文字です。 %[1]c stands for characters that cannot be printed: %[2]U"
		p.DrawText(fullColumn, y, captionStyle, fmt.Sprintf(format, pdfcanvas.Substitute, missing))
	}
}

func (p page) drawField(y float64, label string, style pdfcanvas.Style, value string) float64 {
	p.DrawText(fieldColumn, y+style.Size-captionStyle.Size, captionStyle, label)
	return p.DrawText(fieldColumn, y, style.AlignRight(), value) + 4
}

// drawBilingualText draws the Japanese text, and below it the English text if that differs.
func (p page) drawBilingualText(column pdfcanvas.Column, y float64, style pdfcanvas.Style, text locale.Text) float64 {
	y = p.DrawText(column, y, style, text.Ja)
	if text.En == text.Ja {
		return y
	}
	return p.DrawText(column, y, captionStyle, text.En)
}

func (p page) drawDivider(column pdfcanvas.Column, y float64) float64 {
	p.FillRectangle(column.Left, y, column.Right-column.Left, 0.6, dividerColor)
	return y
}
