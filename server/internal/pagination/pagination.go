// Package pagination implements keyset pagination over (timestamp, id), newest first.
package pagination

import (
	"context"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
)

const (
	// PageSize is the maximum number of items on a page.
	PageSize = 100
	// QueryLimit includes one extra row, whose presence shows that a next page exists.
	QueryLimit = PageSize + 1
)

// FirstPage is the cursor that sorts before every row.
var FirstPage = Cursor{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC), ID: uuid.Max}

// Cursor is the sort key of the previous page's last item.
type Cursor struct {
	Time time.Time
	ID   uuid.UUID
}

// Page is one page of a list. NextCursor is empty on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor string
}

// NewPage builds a page from the rows of a query that used QueryLimit.
func NewPage[T any](rows []T, getCursor func(T) Cursor) Page[T] {
	if len(rows) <= PageSize {
		return Page[T]{Items: rows}
	}
	return Page[T]{Items: rows[:PageSize], NextCursor: getCursor(rows[PageSize-1]).String()}
}

// ParseCursor parses a page's NextCursor. The empty string selects the first page.
func ParseCursor(text string) (Cursor, error) {
	if text == "" {
		return FirstPage, nil
	}
	timeText, idText, _ := strings.Cut(text, "_")
	microseconds, timeErr := strconv.ParseInt(timeText, 10, 64)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil || microseconds < 0 || microseconds > FirstPage.Time.UnixMicro() {
		return Cursor{}, apperror.NewFieldError("cursor", "must be a page's nextCursor, got %.80q", text)
	}
	return Cursor{Time: time.UnixMicro(microseconds), ID: id}, nil
}

func (c Cursor) String() string {
	return strconv.FormatInt(c.Time.UnixMicro(), 10) + "_" + c.ID.String()
}

// QueryPage returns the page after cursorText. In sql, $1 and $2 are the cursor's fields, $3 is
// QueryLimit, and args start at $4:
//
//	WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3
func QueryPage[T any](
	ctx context.Context, querier postgres.Querier, cursorText string, getCursor func(T) Cursor, sql string, args ...any,
) (Page[T], error) {
	cursor, err := ParseCursor(cursorText)
	if err != nil {
		return Page[T]{}, err
	}
	rows, err := postgres.QueryRows[T](ctx, querier, sql, append([]any{cursor.Time, cursor.ID, QueryLimit}, args...)...)
	return NewPage(rows, getCursor), err
}
