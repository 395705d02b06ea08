package order

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/payment"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/ticket"
)

// chargeLifetime is how long after an order's creation the gateway may still start its charge.
const chargeLifetime = 30 * time.Second

// checkout is an order after its first transaction. card is nil if the order already existed.
type checkout struct {
	order Order
	card  *payment.Card
}

// CreateOrder charges the user's card and issues the items and the invoice. The result is pending
// if the charge's outcome is unknown. A failed order returns ErrPaymentDeclined. A repeated
// idempotency key returns the current result of its order and charges nothing.
func (s *Service) CreateOrder(ctx context.Context, user account.User, request Request) (Result, error) {
	if err := request.validateFields(); err != nil {
		return Result{}, err
	}
	ctx, cancel := detachContext(ctx)
	defer cancel()

	var started checkout
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) (err error) {
		started, err = s.findOrInsertOrder(ctx, tx, user, request)
		return err
	})
	if err != nil {
		return Result{}, err
	}

	var result Result
	if started.card != nil {
		result = s.chargeOrder(ctx, started.order, *started.card)
	} else if result, err = s.loadResult(ctx, started.order); err != nil {
		return Result{}, err
	}
	if result.Order.Status == StatusFailed {
		return Result{}, ErrPaymentDeclined
	}
	return result, nil
}

// findOrInsertOrder looks the key up under the user's lock before any other check, so a repeat is
// never refused for a date, price or card that changed after the first request.
func (s *Service) findOrInsertOrder(
	ctx context.Context, tx pgx.Tx, user account.User, request Request,
) (checkout, error) {
	if err := account.LockUser(ctx, tx, user.ID); err != nil {
		return checkout{}, err
	}
	const query = selectOrders + "WHERE user_id = $1 AND idempotency_key = $2"
	existing, err := postgres.QueryOne[Order](ctx, tx, query, user.ID, request.IdempotencyKey)
	switch {
	case errors.Is(err, apperror.ErrNotFound):
		return insertPendingOrder(ctx, tx, user, request, s.getNow())
	case err == nil && !request.matchesOrder(existing):
		return checkout{}, apperror.ErrIdempotencyKeyReused
	default:
		return checkout{order: existing}, err
	}
}

func insertPendingOrder(
	ctx context.Context, tx pgx.Tx, user account.User, request Request, now time.Time,
) (checkout, error) {
	terms, err := resolveTerms(ctx, tx, request, now)
	if err != nil {
		return checkout{}, err
	}
	card, err := payment.GetChargeableCard(ctx, tx, user.ID, now)
	if err != nil {
		return checkout{}, err
	}
	terms.HolderName = user.DisplayName
	order := Order{
		Terms:           terms,
		ID:              uuid.Must(uuid.NewV7()),
		UserID:          user.ID,
		Quantity:        request.Quantity,
		Status:          StatusPending,
		CreatedAt:       now,
		ChargeExpiresAt: now.Add(chargeLifetime),
	}
	_, err = tx.Exec(ctx, `
		INSERT INTO orders (`+ticket.TermsColumns+`,
			id, user_id, idempotency_key, quantity, charge_expires_at, created_at, next_attempt_at, status)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $15, 'pending')`,
		append(terms.ListColumnValues(),
			order.ID, order.UserID, request.IdempotencyKey, order.Quantity, order.ChargeExpiresAt, now)...)
	return checkout{order: order, card: &card}, err
}

// chargeOrder makes the order's only Charge call. After any failure the card may have been charged,
// so the order stays pending for SettlePendingOrders.
func (s *Service) chargeOrder(ctx context.Context, order Order, card payment.Card) Result {
	var result Result
	charge, err := s.provider.Charge(ctx, order.ID, payment.ChargeRequest{
		VaultID: card.VaultID, AmountJPY: order.GetTotalJPY(), ExpiresAt: order.ChargeExpiresAt,
	})
	if err == nil {
		result, err = s.recordCharge(ctx, order, charge)
	}
	if err != nil {
		s.logger.WarnContext(ctx, "order is pending", "order_id", order.ID, "error", err)
		return Result{Order: order}
	}
	return result
}
