package catalogue

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

// Notice is the operator's message about every journey from StartDate through EndDate.
type Notice struct {
	ID          uuid.UUID
	Title       locale.Text
	Description locale.Text
	// URL is an https address, or empty.
	URL       string     `json:"url"       validate:"max=500,singleline"`
	StartDate clock.Date `json:"startDate" validate:"required"`
	EndDate   clock.Date `json:"endDate"   validate:"required"`
	// CreatedAt is read-only.
	CreatedAt time.Time
}

const noticeColumns = `id, title, description, url, start_date, end_date, created_at`

// ListNotices returns one page of all notices, newest first.
func (s *Service) ListNotices(ctx context.Context, cursor string) (pagination.Page[Notice], error) {
	return pagination.QueryPage(ctx, s.pool, cursor, Notice.getCursor, `
		SELECT `+noticeColumns+` FROM notices
		WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`)
}

// ListUnexpiredNotices returns the current and future notices, earliest first.
func (s *Service) ListUnexpiredNotices(ctx context.Context) ([]Notice, error) {
	return postgres.QueryRows[Notice](ctx, s.pool,
		`SELECT `+noticeColumns+` FROM notices WHERE end_date >= $1 ORDER BY start_date, id`, s.getToday())
}

// GetNotice returns one notice.
func (s *Service) GetNotice(ctx context.Context, id uuid.UUID) (Notice, error) {
	return postgres.QueryOne[Notice](ctx, s.pool, `SELECT `+noticeColumns+` FROM notices WHERE id = $1`, id)
}

// SaveNotice inserts or replaces a notice, and returns it as stored.
func (s *Service) SaveNotice(ctx context.Context, notice Notice) (Notice, error) {
	notice.Title, notice.Description = trimText(notice.Title), trimText(notice.Description)
	notice.URL = normalizeURL(notice.URL)
	if err := notice.validate(); err != nil {
		return Notice{}, err
	}
	return postgres.QueryOne[Notice](ctx, s.pool, `
		INSERT INTO notices (`+noticeColumns+`) VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (id) DO UPDATE SET title = $2, description = $3, url = $4, start_date = $5, end_date = $6
		RETURNING `+noticeColumns,
		ensureID(notice.ID), notice.Title, notice.Description, notice.URL, notice.StartDate, notice.EndDate,
		s.clock.Now())
}

// DeleteNotice deletes one notice.
func (s *Service) DeleteNotice(ctx context.Context, id uuid.UUID) error {
	return s.changeRow(ctx, `DELETE FROM notices WHERE id = $1`, id)
}

func (n Notice) validate() error {
	err := cmp.Or(
		validateName("title", n.Title),
		validateNested("description", paragraphText(n.Description)),
		validation.ValidateStruct(n),
	)
	switch {
	case err != nil:
		return err
	case n.EndDate.Before(n.StartDate):
		return apperror.NewFieldError("endDate", "must not be before startDate %s, got %s", n.StartDate, n.EndDate)
	case n.URL != "":
		return validateHTTPSURL("url", n.URL)
	default:
		return nil
	}
}

func (n Notice) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: n.CreatedAt, ID: n.ID}
}
