package invoice_test

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

var firstOfMay = clock.NewDate(2027, time.May, 1)

func listNumbers(documents []invoice.Invoice) []string {
	numbers := make([]string, len(documents))
	for index, document := range documents {
		numbers[index] = document.Number
	}
	return numbers
}

func TestConcurrentSalesAreNumberedWithoutGaps(t *testing.T) {
	fixture := apitest.NewSalesFixture(t)
	request := apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 1)

	responses := apitest.SendConcurrently(20, func(index int) apitest.Response {
		return fixture.Buyer.SendOrder(t, strconv.Itoa(index), request)
	})

	var actual, expected []string
	for index, response := range responses {
		actual = append(actual, apitest.Decode[api.OrderResult](t, response, http.StatusCreated).Invoice.Number)
		expected = append(expected, fmt.Sprintf("2027-%06d", index+1))
	}
	slices.Sort(actual)
	assert.Equal(t, actual, expected)
}

func TestNumbersRestartAtNewYearInJapan(t *testing.T) {
	fixture := apitest.NewSalesFixture(t)
	fixture.BuyPasses(t, "2027-05-01", 1)
	fixture.Clock.Set(t, "2027-12-31T15:00:00Z")
	fixture.Buyer = fixture.CreateBuyer(t, "ken@example.com")

	result := fixture.BuyPasses(t, "2028-01-01", 1)

	assert.Equal(t, result.Invoice.Number, "2028-000001")
}

func TestNumberGrowsBeyondSixDigits(t *testing.T) {
	fixture := apitest.NewSalesFixture(t)
	_, err := fixture.Pool.Exec(t.Context(), "INSERT INTO invoice_counters VALUES (2027, 999999)")
	assert.NoError(t, err)

	result := fixture.BuyPasses(t, "2027-05-01", 1)

	assert.Equal(t, result.Invoice.Number, "2027-1000000")
}

// newFixtureWithSalesAroundMidnight sells one pass at 23:30 on 30 April and two at 00:30 on 1 May.
func newFixtureWithSalesAroundMidnight(t *testing.T) *apitest.SalesFixture {
	t.Helper()
	fixture := apitest.NewSalesFixture(t)
	fixture.Clock.Set(t, "2027-04-30T14:30:00Z")
	fixture.BuyPasses(t, "2027-05-01", 1)
	fixture.Clock.Set(t, "2027-04-30T15:30:00Z")
	fixture.BuyPasses(t, "2027-05-01", 2)
	return fixture
}

func TestInvoicesBelongToMonthInJapan(t *testing.T) {
	fixture := newFixtureWithSalesAroundMidnight(t)
	for month, expected := range map[time.Month][]string{time.April: {"2027-000001"}, time.May: {"2027-000002"}} {
		firstDate, lastDate := clock.NewDate(2027, month, 1), clock.NewDate(2027, month+1, 0)

		page, err := fixture.Invoices.ListInvoices(t.Context(), firstDate, lastDate, "")

		assert.NoError(t, err)
		assert.Equal(t, listNumbers(page.Items), expected)
	}
}

func TestDailyTotalsCoverEveryDateInJapan(t *testing.T) {
	fixture := newFixtureWithSalesAroundMidnight(t)

	totals, err := fixture.Invoices.ListDailyTotals(t.Context(), firstOfMay.AddDays(-1), firstOfMay.AddDays(1))

	assert.NoError(t, err)
	assert.Equal(t, totals, []invoice.DailyTotal{
		{Date: firstOfMay.AddDays(-1), InvoiceCount: 1, SalesJPY: 4300, TaxJPY: 390},
		{Date: firstOfMay, InvoiceCount: 1, SalesJPY: 8600, TaxJPY: 781},
		{Date: firstOfMay.AddDays(1)},
	})
}

func TestFindInvoiceByNumberAcceptsFullWidthDigits(t *testing.T) {
	fixture := apitest.NewSalesFixture(t)
	expected := fixture.BuyPasses(t, "2027-05-01", 1).Invoice

	actual, err := fixture.Invoices.FindInvoiceByNumber(t.Context(), " ２０２７－０００００１ ")

	assert.NoError(t, err)
	assert.Equal(t, actual.ID, expected.ID)
}

func TestInvoiceKeepsIssuerAtSale(t *testing.T) {
	fixture := apitest.NewSalesFixture(t)
	number := fixture.BuyPasses(t, "2027-05-01", 1).Invoice.Number
	operator, err := fixture.Catalogue.GetOperator(t.Context())
	assert.NoError(t, err)
	expected := operator.Seller

	operator.Seller.Name.Ja = "新会社"
	assert.NoError(t, fixture.Catalogue.SaveOperator(t.Context(), operator))

	actual, err := fixture.Invoices.FindInvoiceByNumber(t.Context(), number)
	assert.NoError(t, err)
	assert.Equal(t, actual.Issuer, expected)
}
