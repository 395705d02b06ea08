package invoice

import (
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/ticket"
)

// TaxRatePercent is the consumption tax that every price includes.
const TaxRatePercent = 10

// Kind says whether a document records a sale or a refund.
type Kind string

// The kinds of documents.
const (
	KindInvoice    Kind = "invoice"
	KindCreditNote Kind = "credit_note"
)

// Line is one row of a document. AmountJPY is negative on a credit note.
type Line struct {
	ItemKind     ticket.Kind `json:"itemKind"`
	Name         locale.Text `json:"name"`
	Quantity     int         `json:"quantity"`
	UnitPriceJPY int         `json:"unitPriceJpy"`
	AmountJPY    int         `json:"amountJpy"`
}

// Reference names the invoice that a credit note corrects.
type Reference struct {
	Number   string    `json:"number"`
	IssuedAt time.Time `json:"issuedAt"`
}

// Invoice is an invoice or a credit note. Its only change is account deletion, which zeroes UserID
// and RecipientName.
type Invoice struct {
	ID            uuid.UUID
	OrderID       uuid.UUID
	UserID        uuid.UUID
	Kind          Kind
	Number        string
	IssuedAt      time.Time
	Issuer        catalogue.Seller
	RecipientName string
	Lines         []Line
	// TotalJPY includes TaxJPY. Both are negative on a credit note.
	TotalJPY       int
	TaxRatePercent int
	TaxJPY         int
	// Original is set only on a credit note.
	Original *Reference
}

// Sale is a paid order.
type Sale struct {
	OrderID  uuid.UUID
	UserID   uuid.UUID
	Terms    ticket.Terms
	Quantity int
}

// NewInvoice returns the invoice for sale. QueueInsert gives it its number.
func NewInvoice(sale Sale, issuer catalogue.Seller, issuedAt time.Time) Invoice {
	totalJPY := sale.Quantity * sale.Terms.PriceJPY
	return Invoice{
		ID:            uuid.Must(uuid.NewV7()),
		OrderID:       sale.OrderID,
		UserID:        sale.UserID,
		Kind:          KindInvoice,
		IssuedAt:      issuedAt,
		Issuer:        issuer,
		RecipientName: sale.Terms.HolderName,
		Lines: []Line{{
			ItemKind:     sale.Terms.Kind,
			Name:         sale.Terms.Name,
			Quantity:     sale.Quantity,
			UnitPriceJPY: sale.Terms.PriceJPY,
			AmountJPY:    totalJPY,
		}},
		TotalJPY:       totalJPY,
		TaxRatePercent: TaxRatePercent,
		TaxJPY:         computeIncludedTax(totalJPY, TaxRatePercent),
	}
}

// NewCreditNote returns the credit note for one item of original, of which refundedQuantity items
// were refunded before. Its tax is the change in the tax on the balance, so the credit notes of a
// fully refunded invoice cancel its tax exactly.
func NewCreditNote(original Invoice, refundedQuantity int, issuer catalogue.Seller, issuedAt time.Time) Invoice {
	line := original.Lines[0]
	line.Quantity, line.AmountJPY = 1, -line.UnitPriceJPY
	balanceBefore := original.TotalJPY - refundedQuantity*line.UnitPriceJPY
	balanceAfter := balanceBefore - line.UnitPriceJPY
	rate := original.TaxRatePercent
	return Invoice{
		ID:             uuid.Must(uuid.NewV7()),
		OrderID:        original.OrderID,
		UserID:         original.UserID,
		Kind:           KindCreditNote,
		IssuedAt:       issuedAt,
		Issuer:         issuer,
		RecipientName:  original.RecipientName,
		Lines:          []Line{line},
		TotalJPY:       line.AmountJPY,
		TaxRatePercent: rate,
		TaxJPY:         computeIncludedTax(balanceAfter, rate) - computeIncludedTax(balanceBefore, rate),
		Original:       &Reference{Number: original.Number, IssuedAt: original.IssuedAt},
	}
}

// computeIncludedTax returns the tax in a tax-inclusive amount, rounded down.
func computeIncludedTax(amountJPY, ratePercent int) int {
	return amountJPY * ratePercent / (100 + ratePercent)
}

func (i Invoice) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: i.IssuedAt, ID: i.ID}
}
