package invoice_test

import (
	"fmt"
	"net/http"
	"slices"
	"strconv"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

func TestConcurrentSalesAreNumberedWithoutGaps(t *testing.T) {
	t.Parallel()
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
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.BuyPasses(t, "2027-05-01", 1)
	fixture.Clock.Set(t, "2027-12-31T15:00:00Z")
	fixture.Buyer = fixture.CreateBuyer(t, "ken@example.com")

	result := fixture.BuyPasses(t, "2028-01-01", 1)

	assert.Equal(t, result.Invoice.Number, "2028-000001")
}

func TestNumberGrowsBeyondSixDigits(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	_, err := fixture.Pool.Exec(t.Context(), "INSERT INTO invoice_counters VALUES (2027, 999999)")
	assert.NoError(t, err)

	result := fixture.BuyPasses(t, "2027-05-01", 1)

	assert.Equal(t, result.Invoice.Number, "2027-1000000")
}

func TestFindInvoiceByNumberAcceptsFullWidthDigits(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	expected := fixture.BuyPasses(t, "2027-05-01", 1).Invoice

	actual, err := fixture.Invoices.FindInvoiceByNumber(t.Context(), " ２０２７－０００００１ ")

	assert.NoError(t, err)
	assert.Equal(t, actual.ID, expected.ID)
}

func TestInvoiceKeepsIssuerAtSale(t *testing.T) {
	t.Parallel()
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
