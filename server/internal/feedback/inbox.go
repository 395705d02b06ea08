package feedback

import (
	"context"

	"github.com/google/uuid"

	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/postgres"
)

// ListFeedback returns one page of the open or of the resolved messages, newest first.
func (s *Service) ListFeedback(ctx context.Context, isResolved bool, cursor string) (pagination.Page[Feedback], error) {
	return pagination.QueryPage(ctx, s.pool, cursor, Feedback.getCursor, `
		SELECT `+feedbackColumns+` FROM feedback
		WHERE is_resolved = $4 AND (created_at, id) < ($1, $2)
		ORDER BY created_at DESC, id DESC LIMIT $3`, isResolved)
}

// SetResolved marks a message as resolved or reopens it, and returns it.
func (s *Service) SetResolved(ctx context.Context, id uuid.UUID, isResolved bool) (Feedback, error) {
	const statement = "UPDATE feedback SET is_resolved = $2 WHERE id = $1 RETURNING " + feedbackColumns
	return postgres.QueryOne[Feedback](ctx, s.pool, statement, id, isResolved)
}

func (f Feedback) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: f.CreatedAt, ID: f.ID}
}
