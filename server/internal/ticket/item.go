package ticket

import (
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/routing"
)

// Kind says whether an item is a pass or an attraction ticket.
type Kind string

// The kinds of items.
const (
	KindPass   Kind = "pass"
	KindTicket Kind = "ticket"
)

// Status is an item's state at one instant.
type Status string

// The statuses. Only an attraction ticket can be used.
const (
	StatusUpcoming Status = "upcoming"
	StatusActive   Status = "active"
	StatusExpired  Status = "expired"
	StatusUsed     Status = "used"
	StatusRefunded Status = "refunded"
)

// Terms is what was sold, as it stood at the sale.
type Terms struct {
	Kind Kind
	// CatalogueID is the id of the pass product or of the point of interest.
	CatalogueID uuid.UUID
	Name        locale.Text
	// AreaID and Modes are set only for a pass.
	AreaID   catalogue.AreaID
	Modes    []routing.Mode
	PriceJPY int
	// FirstDate and LastDate are both the visit date of an attraction ticket.
	FirstDate  clock.Date
	LastDate   clock.Date
	HolderName string
}

// GetExpiryTime returns the first instant after the last valid date.
func (t Terms) GetExpiryTime() time.Time {
	return t.LastDate.AddDays(1).Start()
}

// Item is one pass or attraction ticket.
type Item struct {
	Terms
	ID         uuid.UUID
	OrderID    uuid.UUID
	UserID     uuid.UUID
	IssuedAt   time.Time
	UsedAt     *time.Time
	RefundedAt *time.Time
}

// GetStatus returns the item's status at now.
func (i Item) GetStatus(now time.Time) Status {
	today := clock.DateOf(now)
	switch {
	case i.RefundedAt != nil:
		return StatusRefunded
	case i.UsedAt != nil:
		return StatusUsed
	case today.Before(i.FirstDate):
		return StatusUpcoming
	case today.After(i.LastDate):
		return StatusExpired
	default:
		return StatusActive
	}
}

func (i Item) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: i.IssuedAt, ID: i.ID}
}
