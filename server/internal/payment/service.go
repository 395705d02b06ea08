// Package payment holds each user's saved card and the client of the payment gateway.
package payment

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
)

// The package's refusals.
var (
	ErrProfileRequired    = apperror.New(apperror.CodePaymentProfileRequired, "no card is saved")
	ErrCardExpired        = apperror.New(apperror.CodeCardExpired, "the saved card has expired")
	ErrCardNotConfirmed   = apperror.New(apperror.CodeCardNotConfirmed, "the card form is not completed")
	ErrGatewayUnavailable = apperror.New(apperror.CodePaymentGatewayUnavailable, "the payment gateway did not answer")
)

// Service manages payment profiles.
type Service struct {
	pool     *pgxpool.Pool
	clock    clock.Clock
	logger   *slog.Logger
	provider Provider
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, logger *slog.Logger, provider Provider) *Service {
	return &Service{pool: pool, clock: clock, logger: logger, provider: provider}
}
