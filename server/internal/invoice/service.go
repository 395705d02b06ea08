// Package invoice numbers, stores and renders invoices and credit notes.
package invoice

import (
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/text/width"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/postgres"
)

var numberPattern = regexp.MustCompile(`^\d{4}-\d{6,}$`)

// Service reads invoices and credit notes.
type Service struct {
	pool *pgxpool.Pool
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{pool: pool}
}

// ListUserInvoices returns one page of the user's invoices and credit notes, newest first.
func (s *Service) ListUserInvoices(
	ctx context.Context, userID uuid.UUID, cursor string,
) (pagination.Page[Invoice], error) {
	return pagination.QueryPage(ctx, s.pool, cursor, Invoice.getCursor, selectInvoices+`
		WHERE user_id = $4 AND (issued_at, id) < ($1, $2) ORDER BY issued_at DESC, id DESC LIMIT $3`, userID)
}

// GetUserPDF renders the user's invoice or credit note.
func (s *Service) GetUserPDF(ctx context.Context, userID, id uuid.UUID) ([]byte, error) {
	document, err := postgres.QueryOne[Invoice](ctx, s.pool, selectInvoices+"WHERE id = $1 AND user_id = $2", id, userID)
	if err != nil {
		return nil, err
	}
	return RenderPDF(document)
}

// FindInvoiceByNumber returns any user's document for the operator, or apperror.ErrNotFound.
func (s *Service) FindInvoiceByNumber(ctx context.Context, number string) (Invoice, error) {
	number = strings.TrimSpace(width.Fold.String(number))
	if !numberPattern.MatchString(number) {
		return Invoice{}, apperror.ErrNotFound
	}
	return postgres.QueryOne[Invoice](ctx, s.pool, selectInvoices+"WHERE number = $1", number)
}
