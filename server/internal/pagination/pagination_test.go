package pagination_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/pagination"
)

func createPage(rowCount int) pagination.Page[pagination.Cursor] {
	rows := make([]pagination.Cursor, rowCount)
	for index := range rows {
		rows[index] = pagination.Cursor{Time: time.UnixMicro(int64(rowCount - index)), ID: uuid.New()}
	}
	return pagination.NewPage(rows, func(row pagination.Cursor) pagination.Cursor { return row })
}

func TestFullLastPageHasNoCursor(t *testing.T) {
	if page := createPage(pagination.PageSize); page.NextCursor != "" {
		t.Errorf("NextCursor = %q, expected none", page.NextCursor)
	}
}

func TestNextCursorIdentifiesLastItem(t *testing.T) {
	page := createPage(pagination.QueryLimit)

	actual, err := pagination.ParseCursor(page.NextCursor)

	if expected := page.Items[len(page.Items)-1]; err != nil || actual != expected {
		t.Errorf("ParseCursor = %v, %v, expected %v", actual, err, expected)
	}
}

func TestParseCursorRejectsInvalidText(t *testing.T) {
	for _, text := range []string{"x", "1_x", "-1_" + uuid.NewString(), "9000000000000000000_" + uuid.NewString()} {
		if _, err := pagination.ParseCursor(text); !errors.Is(err, apperror.ErrValidationFailed) {
			t.Errorf("ParseCursor(%q) error = %v, expected ErrValidationFailed", text, err)
		}
	}
}
