package catalogue

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

// NameSearch selects one page of the items whose name contains Text in either language.
type NameSearch struct {
	Text string `json:"query" validate:"max=120,singleline"`
	// Cursor is the previous page's NextCursor, or empty.
	Cursor string `json:"cursor" validate:"max=300,singleline"`
}

// SearchPOIs returns one page of points of interest for the operator, ordered by name.
func (s *Service) SearchPOIs(ctx context.Context, search NameSearch) (pagination.Page[POI], error) {
	getCursor := func(poi POI) string { return formatNameCursor(poi.ID, poi.Name) }
	return queryNamePage(ctx, s.pool, selectPOIs, "pois", search, getCursor)
}

// SearchStations returns one page of stations, ordered by name.
func (s *Service) SearchStations(ctx context.Context, search NameSearch) (pagination.Page[Station], error) {
	getCursor := func(station Station) string { return formatNameCursor(station.ID, station.Name) }
	return queryNamePage(ctx, s.pool, selectStations, "station", search, getCursor)
}

func formatNameCursor(id uuid.UUID, name locale.Text) string {
	return id.String() + "_" + name.En + name.Ja
}

func queryNamePage[T any](
	ctx context.Context, querier postgres.Querier, selectSQL, table string, search NameSearch, getCursor func(T) string,
) (page pagination.Page[T], err error) {
	if err := validation.ValidateStruct(search); err != nil {
		return page, err
	}
	idText, lastName, _ := strings.Cut(search.Cursor, "_")
	lastID, err := uuid.Parse(idText)
	if err != nil && search.Cursor != "" {
		return page, apperror.NewFieldError("cursor", "must be a page's nextCursor, got %.80q", search.Cursor)
	}
	sortKey := fmt.Sprintf(`(%[1]s.name->>'en') || (%[1]s.name->>'ja')`, table)
	page.Items, err = postgres.QueryRows[T](ctx, querier, selectSQL+fmt.Sprintf(`
		WHERE (%[1]s, %[2]s.id) > ($1, $2) AND strpos(lower(normalize(%[1]s, NFKC)), lower(normalize($4, NFKC))) > 0
		ORDER BY %[1]s, %[2]s.id LIMIT $3`, sortKey, table), lastName, lastID, pagination.QueryLimit, search.Text)
	if len(page.Items) > pagination.PageSize {
		page.Items = page.Items[:pagination.PageSize]
		page.NextCursor = getCursor(page.Items[pagination.PageSize-1])
	}
	return page, err
}
