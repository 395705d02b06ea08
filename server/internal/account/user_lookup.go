package account

import (
	"context"

	"github.com/google/uuid"

	"kinme.app/server/internal/postgres"
)

// GetUser returns any user for the operator, or apperror.ErrNotFound.
func (s *Service) GetUser(ctx context.Context, id uuid.UUID) (User, error) {
	return postgres.QueryOne[User](ctx, s.pool, "SELECT "+userColumns+" FROM users WHERE id = $1", id)
}
