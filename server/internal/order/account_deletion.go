package order

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/ticket"
)

// settlementEstimate is the time in which the jobs resolve a payment or refund if the gateway answers.
const settlementEstimate = 5 * time.Minute

// CheckAccountDeletion is an account.DeletionStep. While the user has an active or upcoming pass, a
// pending order or a pending refund, it returns ErrAccountHasPasses with the time at which the
// last of them ends.
func (s *Service) CheckAccountDeletion(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	now := s.clock.Now()
	passes, err := ticket.ListUnexpiredPasses(ctx, tx, userID, now)
	if err != nil {
		return err
	}
	unresolvedOrders, err := postgres.QueryRows[Order](ctx, tx, selectOrders+`
		WHERE user_id = $1
			AND (status = 'pending' OR id IN (SELECT order_id FROM refunds WHERE next_attempt_at IS NOT NULL))`, userID)
	if err != nil {
		return err
	}

	var endTimes []time.Time
	for _, pass := range passes {
		endTimes = append(endTimes, pass.GetExpiryTime())
	}
	for _, order := range unresolvedOrders {
		endTimes = append(endTimes, now.Add(settlementEstimate))
		if order.Status == StatusPending && order.Kind == ticket.KindPass {
			endTimes = append(endTimes, order.GetExpiryTime())
		}
	}
	if len(endTimes) == 0 {
		return nil
	}
	return ErrAccountHasPasses.WithRetryAt(slices.MaxFunc(endTimes, time.Time.Compare))
}

// AnonymizeUserOrders is an account.DeletionStep.
func AnonymizeUserOrders(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	const statement = "UPDATE orders SET user_id = NULL, holder_name = '', idempotency_key = '' WHERE user_id = $1"
	_, err := tx.Exec(ctx, statement, userID)
	return err
}
