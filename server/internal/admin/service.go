package admin

import (
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/mail"
)

// Dependencies holds what a Service uses. Codes must have a purpose of its own.
type Dependencies struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Logger *slog.Logger
	Mail   *mail.Client
	Codes  *account.CodeIssuer
}

// Service signs admins in and keeps the audit log.
type Service struct {
	pool   *pgxpool.Pool
	clock  clock.Clock
	logger *slog.Logger
	mail   *mail.Client
	codes  *account.CodeIssuer
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		pool:   dependencies.Pool,
		clock:  dependencies.Clock,
		logger: dependencies.Logger,
		mail:   dependencies.Mail,
		codes:  dependencies.Codes,
	}
}
