package invoice_test

import (
	"testing"
	"time"

	"pgregory.net/rapid"

	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/ticket"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

// saleTime is 1 May in Japan, and still April in UTC.
var saleTime = time.Date(2027, time.April, 30, 15, 30, 0, 0, time.UTC)

func newInvoice(priceJPY, quantity int) invoice.Invoice {
	terms := ticket.Terms{
		Kind: ticket.KindPass, Name: testcatalogue.NewProduct().Name, PriceJPY: priceJPY, HolderName: "山田 愛子",
	}
	sale := invoice.Sale{Terms: terms, Quantity: quantity}
	document := invoice.NewInvoice(sale, testcatalogue.NewOperator().Seller, saleTime)
	document.Number = "2027-000412"
	return document
}

func TestTaxIsRoundedDownOncePerInvoice(t *testing.T) {
	assert.Equal(t, newInvoice(3700, 5).TaxJPY, 1681)
}

func TestFullRefundCancelsTotalAndTaxAtAnyPrice(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		quantity := rapid.IntRange(1, 5).Draw(t, "quantity")
		original := newInvoice(rapid.IntRange(1, 1_000_000).Draw(t, "priceJPY"), quantity)

		totalJPY, taxJPY := original.TotalJPY, original.TaxJPY
		for refundedQuantity := range quantity {
			creditNote := invoice.NewCreditNote(original, refundedQuantity, original.Issuer, saleTime)
			totalJPY, taxJPY = totalJPY+creditNote.TotalJPY, taxJPY+creditNote.TaxJPY
		}

		if totalJPY != 0 || taxJPY != 0 {
			t.Errorf("net total = %d and net tax = %d, expected 0", totalJPY, taxJPY)
		}
	})
}
