package catalogue

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
)

// POIKind says what a point of interest offers.
type POIKind string

// The kinds of points of interest.
const (
	POIKindInfo     POIKind = "info"
	POIKindTicket   POIKind = "ticket"
	POIKindDiscount POIKind = "discount"
)

// POICategory is one of POICategories.
type POICategory string

// POICategories lists the categories. The app has an illustration for each.
var POICategories = []POICategory{
	"aquarium", "beach", "coast", "garden", "historic", "hot_spring", "market",
	"museum", "shrine", "temple", "theme_park", "viewpoint", "waterfall", "zoo",
}

// POI is a point of interest.
type POI struct {
	ID   uuid.UUID
	Name locale.Text
	// Reading is the name in kana, for place search.
	Reading     string `json:"reading" validate:"max=120,singleline"`
	Locality    locale.Text
	Category    POICategory
	Position    geo.Point `json:"position" validate:"required"`
	Description locale.Text
	// Hours is the opening hours as free text.
	Hours locale.Text
	// WeeklyHours is empty without fixed hours. Otherwise a weekday without a period is closed.
	WeeklyHours []OpeningPeriod `json:"weeklyHours" validate:"max=28,dive"`
	ClosedDates []clock.Date    `json:"closedDates" validate:"max=400"`
	Kind        POIKind         `json:"kind"        validate:"oneof=info ticket discount"`
	// TicketPriceJPY is set only for POIKindTicket, and Discount only for POIKindDiscount.
	TicketPriceJPY int       `json:"ticketPriceJpy" validate:"min=0,max=1000000"`
	Discount       *Discount `json:"discount"`
	// Published means that visitors see it.
	Published bool

	// PhotoIDs and HasSales are read-only. AddPhoto and MarkPOISold set them.
	PhotoIDs []uuid.UUID
	HasSales bool
}

// OpeningPeriod is one interval in which a point of interest is open every week.
type OpeningPeriod struct {
	Weekday time.Weekday    `json:"weekday" validate:"min=0,max=6"`
	Opens   clock.TimeOfDay `json:"opens"   validate:"min=0"`
	Closes  clock.TimeOfDay `json:"closes"  validate:"max=1440"`
}

// Discount is an offer that is valid through ValidUntil.
type Discount struct {
	Code       string      `json:"code" validate:"required,max=40,singleline"`
	Text       locale.Text `json:"text"`
	ValidUntil clock.Date  `json:"validUntil" validate:"required"`
}

// IsOpenOn reports whether the point of interest opens at some time on date.
func (p POI) IsOpenOn(date clock.Date) bool {
	if slices.Contains(p.ClosedDates, date) {
		return false
	}
	isOnWeekday := func(period OpeningPeriod) bool { return period.Weekday == date.Weekday() }
	return len(p.WeeklyHours) == 0 || slices.ContainsFunc(p.WeeklyHours, isOnWeekday)
}

// GetClosingTime returns the end of date's last opening period, or the end of date if it has none.
func (p POI) GetClosingTime(date clock.Date) time.Time {
	var closes clock.TimeOfDay
	for _, period := range p.WeeklyHours {
		if period.Weekday == date.Weekday() {
			closes = max(closes, period.Closes)
		}
	}
	return cmp.Or(closes, clock.EndOfDay).On(date)
}

// SellsTickets reports whether the point of interest's tickets are on sale.
func (p POI) SellsTickets() bool {
	return p.Published && p.Kind == POIKindTicket
}

func (p POI) hasOfferOn(date clock.Date) bool {
	return p.Discount != nil && !date.After(p.Discount.ValidUntil)
}

// getGuestView returns p without its discount code, and as POIKindInfo once its offer has expired.
func (p POI) getGuestView(today clock.Date) POI {
	if p.hasOfferOn(today) {
		p.Discount = &Discount{Text: p.Discount.Text, ValidUntil: p.Discount.ValidUntil}
	} else if p.Kind == POIKindDiscount {
		p.Kind, p.Discount = POIKindInfo, nil
	}
	return p
}
