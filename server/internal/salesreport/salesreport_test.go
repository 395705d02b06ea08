package salesreport_test

import (
	"bytes"
	"encoding/csv"
	"strconv"
	"strings"
	"testing"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/salesreport"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

var firstOfJune = clock.NewDate(2027, time.June, 1)

// newFixture has sales in the last second of May, the first and last of June and the first of July
// in Japan. A pass from May is refunded in June.
func newFixture(t *testing.T) (*apitest.SalesFixture, *salesreport.Service) {
	t.Helper()
	sales := apitest.NewSalesFixture(t)
	sales.Clock.Set(t, "2027-05-31T23:59:59+09:00")
	passFromMay := sales.BuyPasses(t, "2027-06-10", 3).Passes[0]
	sales.Clock.Set(t, "2027-06-01T00:00:00+09:00")
	sales.BuyPasses(t, "2027-06-10", 2)
	sales.RefundPass(t, passFromMay.ID)
	sales.Clock.Set(t, "2027-06-30T23:59:59+09:00")
	sales.BuyTicket(t, "2027-07-01")
	sales.Clock.Set(t, "2027-07-01T00:00:00+09:00")
	sales.BuyPasses(t, "2027-07-01", 1)
	return sales, salesreport.NewService(sales.Pool)
}

func TestMonthlyCSVIsWrittenForJapaneseExcel(t *testing.T) {
	t.Parallel()
	_, reports := newFixture(t)

	content, err := reports.ExportMonth(t.Context(), 2027, time.June, locale.Japanese)

	assert.NoError(t, err)
	assert.Equal(t, strings.Split(string(content), "\r\n"), []string{
		"\uFEFF書類番号,種別,発行日時,元の領収書番号,宛名,品目,数量,税率（%）,売上（税込）,返金（税込）,差引（税込）,うち消費税",
		"\"\t2027-000002\",領収書,2027-06-01 00:00:00,,aiko,伊豆ワイド,2,10,8600,0,8600,781",
		"\"\t2027-000003\",返金明細書,2027-06-01 00:00:00,\"\t2027-000001\",aiko,伊豆ワイド,1,10,0,-4300,-4300,-391",
		"\"\t2027-000004\",領収書,2027-06-30 23:59:59,,aiko,下田海中水族館,1,10,2400,0,2400,218",
		"合計,,,,,,,,11000,-4300,6700,608",
		"",
	})
}

func TestMonthlyCSVTotalsEqualSumOfInvoicesAndCreditNotes(t *testing.T) {
	t.Parallel()
	sales, reports := newFixture(t)
	var expectedNetJPY, expectedTaxJPY int
	for _, document := range sales.ListInvoices(t) {
		if document.IssuedAt.In(clock.Tokyo).Month() == time.June {
			expectedNetJPY, expectedTaxJPY = expectedNetJPY+document.TotalJpy, expectedTaxJPY+document.TaxJpy
		}
	}

	content, err := reports.ExportMonth(t.Context(), 2027, time.June, locale.English)

	assert.NoError(t, err)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	assert.NoError(t, err)
	totalRow := rows[len(rows)-1]
	assert.Equal(t, totalRow[len(totalRow)-2:], []string{strconv.Itoa(expectedNetJPY), strconv.Itoa(expectedTaxJPY)})
}

func TestDailyTotalsSplitAtMidnightInJapanAndIncludeEmptyDays(t *testing.T) {
	t.Parallel()
	_, reports := newFixture(t)

	totals, err := reports.ListDailyTotals(t.Context(), firstOfJune.AddDays(-1), firstOfJune.AddDays(1))

	assert.NoError(t, err)
	assert.Equal(t, totals, []salesreport.Total{
		{FirstDate: firstOfJune.AddDays(-1), InvoiceCount: 1, SalesJPY: 12900, TaxJPY: 1172},
		{FirstDate: firstOfJune, InvoiceCount: 1, CreditNoteCount: 1, SalesJPY: 8600, RefundsJPY: -4300, TaxJPY: 390},
		{FirstDate: firstOfJune.AddDays(1)},
	})
}

func TestMonthlyTotalsAreNewestFirst(t *testing.T) {
	t.Parallel()
	_, reports := newFixture(t)

	totals, err := reports.ListMonthlyTotals(t.Context())

	assert.NoError(t, err)
	assert.Equal(t, totals, []salesreport.Total{
		{FirstDate: clock.NewDate(2027, time.July, 1), InvoiceCount: 1, SalesJPY: 4300, TaxJPY: 390},
		{FirstDate: firstOfJune, InvoiceCount: 2, CreditNoteCount: 1, SalesJPY: 11000, RefundsJPY: -4300, TaxJPY: 608},
		{FirstDate: clock.NewDate(2027, time.May, 1), InvoiceCount: 1, SalesJPY: 12900, TaxJPY: 1172},
	})
}
