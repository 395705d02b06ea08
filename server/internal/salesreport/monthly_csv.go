package salesreport

import (
	"context"
	"strconv"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/csvtable"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/locale"
)

var (
	headers = []locale.Text{
		{En: "Number", Ja: "書類番号"},
		{En: "Type", Ja: "種別"},
		{En: "Issued (Japan time)", Ja: "発行日時"},
		{En: "Original invoice", Ja: "元の領収書番号"},
		{En: "Recipient", Ja: "宛名"},
		{En: "Item", Ja: "品目"},
		{En: "Quantity", Ja: "数量"},
		{En: "Tax rate (%)", Ja: "税率（%）"},
		{En: "Sales (JPY)", Ja: "売上（税込）"},
		{En: "Refunds (JPY)", Ja: "返金（税込）"},
		{En: "Net (JPY)", Ja: "差引（税込）"},
		{En: "Tax included (JPY)", Ja: "うち消費税"},
	}
	labelByKind = map[invoice.Kind]locale.Text{
		invoice.KindInvoice:    {En: "Invoice", Ja: "領収書"},
		invoice.KindCreditNote: {En: "Credit note", Ja: "返金明細書"},
	}
	totalLabel = locale.Text{En: "Total", Ja: "合計"}
)

// ExportMonth returns a CSV file with one row for each document of a month, and a row of totals.
func (s *Service) ExportMonth(ctx context.Context, year int, month time.Month, language locale.Language) ([]byte, error) {
	writer := csvtable.NewWriter()
	headerRow := make([]string, len(headers))
	for index, header := range headers {
		headerRow[index] = header.In(language)
	}
	writer.WriteRow(headerRow)

	var monthTotal Total
	firstDate, lastDate := clock.NewDate(year, month, 1), clock.NewDate(year, month+1, 1).AddDays(-1)
	err := invoice.VisitInvoices(ctx, s.pool, firstDate, lastDate, func(document invoice.Invoice) {
		monthTotal = monthTotal.addAmounts(document)
		writer.WriteRow(append(formatDetails(document, language), Total{}.addAmounts(document).formatAmounts()...))
	})
	if err != nil {
		return nil, err
	}

	amountCells := monthTotal.formatAmounts()
	labelCells := make([]string, len(headers)-len(amountCells))
	labelCells[0] = totalLabel.In(language)
	writer.WriteRow(append(labelCells, amountCells...))
	return writer.GetBytes(), nil
}

func formatDetails(document invoice.Invoice, language locale.Language) []string {
	var originalNumber string
	if document.Original != nil {
		originalNumber = document.Original.Number
	}
	// An order is for one product, so a document has one line.
	line := document.Lines[0]
	return []string{
		csvtable.EscapeText(document.Number),
		labelByKind[document.Kind].In(language),
		document.IssuedAt.In(clock.Tokyo).Format(time.DateTime),
		csvtable.EscapeText(originalNumber),
		csvtable.EscapeText(document.RecipientName),
		csvtable.EscapeText(line.Name.In(language)),
		strconv.Itoa(line.Quantity),
		strconv.Itoa(document.TaxRatePercent),
	}
}

func (t Total) addAmounts(document invoice.Invoice) Total {
	t.SalesJPY += max(document.TotalJPY, 0)
	t.RefundsJPY += min(document.TotalJPY, 0)
	t.TaxJPY += document.TaxJPY
	return t
}

func (t Total) formatAmounts() []string {
	return []string{
		strconv.Itoa(t.SalesJPY), strconv.Itoa(t.RefundsJPY), strconv.Itoa(t.GetNetJPY()), strconv.Itoa(t.TaxJPY),
	}
}
