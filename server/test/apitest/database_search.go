package apitest

import (
	"testing"

	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/postgres"
	"kinme.app/server/test/assert"
)

// FindTablesContaining returns the names of the tables in which any column holds text.
func (s *Server) FindTablesContaining(tb testing.TB, text string) []string {
	tb.Helper()
	tables, err := postgres.QueryRows[struct{ TableName string }](tb.Context(), s.Pool,
		"SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename")
	assert.NoError(tb, err)
	var matchingNames []string
	for _, table := range tables {
		// A bytea column appears in a row's text as hexadecimal.
		result, err := s.Pool.Exec(tb.Context(), "SELECT FROM "+pgx.Identifier{table.TableName}.Sanitize()+` AS record
			WHERE strpos(record::text, $1) > 0 OR strpos(record::text, encode(convert_to($1, 'UTF8'), 'hex')) > 0`, text)
		assert.NoError(tb, err)
		if result.RowsAffected() > 0 {
			matchingNames = append(matchingNames, table.TableName)
		}
	}
	return matchingNames
}
