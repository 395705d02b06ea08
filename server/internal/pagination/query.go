package pagination

import (
	"context"

	"kinme.app/server/internal/postgres"
)

// QueryPage returns the page after cursorText. In sql, $1 and $2 are the cursor's fields, $3 is
// QueryLimit, and args start at $4.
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
