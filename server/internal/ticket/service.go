// Package ticket holds the passes and attraction tickets that orders issue, and their QR tokens.
// "Item" stands for either.
package ticket

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/postgres"
)

// Service reads, uses and verifies items.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	keyring *Keyring
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, keyring *Keyring) *Service {
	return &Service{pool: pool, clock: clock, keyring: keyring}
}

// ListItems returns one page of the user's items of one kind, newest first.
func (s *Service) ListItems(
	ctx context.Context, userID uuid.UUID, kind Kind, cursor string,
) (pagination.Page[Item], error) {
	return pagination.QueryPage(ctx, s.pool, cursor, Item.getCursor, `
		SELECT `+itemColumns+` FROM issued_items
		WHERE user_id = $4 AND kind = $5 AND (issued_at, id) < ($1, $2)
		ORDER BY issued_at DESC, id DESC LIMIT $3`, userID, kind)
}

// SignToken returns item's QR token. Tokens are not stored, so they follow a key rotation.
func (s *Service) SignToken(item Item) string {
	return s.keyring.SignToken(Claims{
		ItemID: item.ID, Kind: item.Kind, FirstDate: item.FirstDate, LastDate: item.LastDate,
	})
}

// FindItemByToken returns apperror.ErrNotFound for a token that is malformed, forged or unknown.
func (s *Service) FindItemByToken(ctx context.Context, token string) (Item, error) {
	claims, err := s.keyring.VerifyToken(token)
	if err != nil {
		return Item{}, err
	}
	return postgres.QueryOne[Item](ctx, s.pool, "SELECT "+itemColumns+" FROM issued_items WHERE id = $1", claims.ItemID)
}

// ListPublicKeys returns the keys that verify QR tokens, the signing key first.
func (s *Service) ListPublicKeys() []PublicKey {
	return s.keyring.publicKeys
}
