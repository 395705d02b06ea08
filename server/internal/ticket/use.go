package ticket

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

// ErrNotValid refuses the use of a ticket that is refunded, or outside its visit date.
var ErrNotValid = apperror.New(apperror.CodeTicketNotValid, "the ticket is not valid")

// UseTicket records the first use of an attraction ticket, and returns that use on a repeat. An
// offline use can sync after the visit date, so the ticket has to be valid only at usedAt. A
// usedAt that is zero or in the future means now.
func (s *Service) UseTicket(ctx context.Context, userID, id uuid.UUID, usedAt time.Time) (Item, error) {
	if now := s.clock.Now(); usedAt.IsZero() || usedAt.After(now) {
		usedAt = now
	}
	var item Item
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		item, err = LockItem(ctx, tx, userID, KindTicket, id)
		if err != nil || item.UsedAt != nil {
			return err
		}
		if status := item.GetStatus(usedAt); status != StatusActive {
			return ErrNotValid.WithReason("the ticket for %s is %s at usedAt", item.FirstDate, status)
		}
		const statement = "UPDATE issued_items SET used_at = $2 WHERE id = $1 RETURNING " + itemColumns
		item, err = postgres.QueryOne[Item](ctx, tx, statement, id, usedAt)
		return err
	})
	return item, err
}
