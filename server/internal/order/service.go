// Package order sells and refunds passes and attraction tickets.
//
// Money moves only for a row that is already committed, under that row's id, and with no
// transaction open. A job finishes whatever a crash or a lost reply leaves pending.
package order

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/payment"
)

// completionTimeout bounds a gateway call and the recording of its result, so that a request
// reports "pending" within the app's timeout of 15 seconds.
const completionTimeout = 12 * time.Second

// The package's refusals.
var (
	ErrPaymentDeclined  = apperror.New(apperror.CodePaymentDeclined, "the payment failed and nothing was charged")
	ErrPriceChanged     = apperror.New(apperror.CodePriceChanged, "expectedTotalJpy is not the current total")
	ErrNotOnSale        = apperror.New(apperror.CodeNotOnSale, "the pass or ticket is not on sale")
	ErrVenueClosed      = apperror.New(apperror.CodeVenueClosed, "the venue is closed on startDate")
	ErrRefundNotAllowed = apperror.New(apperror.CodeRefundNotAllowed, "refunds end when the first valid date begins")
	ErrAccountHasPasses = apperror.New(
		apperror.CodeAccountHasPasses, "a pass is active or upcoming, or a payment or refund is pending")
)

// Service creates, settles and refunds orders.
type Service struct {
	pool     *pgxpool.Pool
	clock    clock.Clock
	logger   *slog.Logger
	provider payment.Provider
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, logger *slog.Logger, provider payment.Provider) *Service {
	return &Service{pool: pool, clock: clock, logger: logger, provider: provider}
}

// getNow returns the time at PostgreSQL's precision, so a first response equals its repeats.
func (s *Service) getNow() time.Time {
	return s.clock.Now().Truncate(time.Microsecond)
}

// detachContext returns a context that outlives a client that disconnects while money moves.
func detachContext(ctx context.Context) (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.WithoutCancel(ctx), completionTimeout)
}
