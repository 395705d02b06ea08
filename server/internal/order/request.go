package order

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/ticket"
	"kinme.app/server/internal/validation"
)

const maxDaysInAdvance = 30

// Request is a checkout. Exactly one of ProductID and POIID is set.
type Request struct {
	IdempotencyKey string `json:"Idempotency-Key" validate:"required,max=100,singleline"`
	ProductID      uuid.UUID
	POIID          uuid.UUID
	StartDate      clock.Date `json:"startDate" validate:"required"`
	Quantity       int        `json:"quantity"  validate:"min=1,max=5"`
	// ExpectedTotalJPY is the total that the buyer saw.
	ExpectedTotalJPY int `json:"expectedTotalJpy" validate:"min=1"`
}

// validateFields checks what depends on neither the clock nor the catalogue.
func (r Request) validateFields() error {
	if (r.ProductID == uuid.Nil) == (r.POIID == uuid.Nil) {
		return apperror.NewFieldError("productId", "or poiId is required, and not both")
	}
	return validation.ValidateStruct(r)
}

func (r Request) getKind() ticket.Kind {
	if r.ProductID != uuid.Nil {
		return ticket.KindPass
	}
	return ticket.KindTicket
}

// matchesOrder reports whether r repeats the request that created order.
func (r Request) matchesOrder(order Order) bool {
	return r.getKind() == order.Kind && cmp.Or(r.ProductID, r.POIID) == order.CatalogueID &&
		r.StartDate == order.FirstDate && r.Quantity == order.Quantity && r.ExpectedTotalJPY == order.GetTotalJPY()
}

// resolveTerms checks request against the clock and the catalogue, and returns what it buys.
func resolveTerms(ctx context.Context, tx pgx.Tx, request Request, now time.Time) (ticket.Terms, error) {
	today := clock.DateOf(now)
	lastStartDate := today.AddDays(maxDaysInAdvance)
	if request.StartDate.Before(today) || request.StartDate.After(lastStartDate) {
		return ticket.Terms{}, apperror.NewFieldError(
			"startDate", "must be from %s to %s, got %s", today, lastStartDate, request.StartDate)
	}
	var terms ticket.Terms
	var err error
	if request.getKind() == ticket.KindPass {
		terms, err = readPassTerms(ctx, tx, request)
	} else {
		terms, err = readTicketTerms(ctx, tx, request, now)
	}
	if errors.Is(err, apperror.ErrNotFound) {
		return ticket.Terms{}, ErrNotOnSale
	}
	if err != nil {
		return ticket.Terms{}, err
	}
	if totalJPY := terms.PriceJPY * request.Quantity; totalJPY != request.ExpectedTotalJPY {
		return ticket.Terms{}, ErrPriceChanged.WithReason(
			"expectedTotalJpy must be the current total %d, got %d", totalJPY, request.ExpectedTotalJPY)
	}
	return terms, nil
}

func readPassTerms(ctx context.Context, tx pgx.Tx, request Request) (ticket.Terms, error) {
	product, err := catalogue.MarkProductSold(ctx, tx, request.ProductID)
	if err != nil {
		return ticket.Terms{}, err
	}
	if !product.Active {
		return ticket.Terms{}, ErrNotOnSale
	}
	return ticket.Terms{
		Kind:        ticket.KindPass,
		CatalogueID: product.ID,
		Name:        product.Name,
		AreaID:      product.AreaID,
		Modes:       product.Modes,
		PriceJPY:    product.PriceJPY,
		FirstDate:   request.StartDate,
		LastDate:    request.StartDate.AddDays(catalogue.PassValidityDays - 1),
	}, nil
}

func readTicketTerms(ctx context.Context, tx pgx.Tx, request Request, now time.Time) (ticket.Terms, error) {
	poi, err := catalogue.MarkPOISold(ctx, tx, request.POIID)
	if err != nil {
		return ticket.Terms{}, err
	}
	if !poi.SellsTickets() {
		return ticket.Terms{}, ErrNotOnSale
	}
	// A ticket bought after today's closing time could be neither used nor refunded.
	if !poi.IsOpenOn(request.StartDate) || !now.Before(poi.GetClosingTime(request.StartDate)) {
		return ticket.Terms{}, ErrVenueClosed
	}
	return ticket.Terms{
		Kind:        ticket.KindTicket,
		CatalogueID: poi.ID,
		Name:        poi.Name,
		PriceJPY:    poi.TicketPriceJPY,
		FirstDate:   request.StartDate,
		LastDate:    request.StartDate,
	}, nil
}
