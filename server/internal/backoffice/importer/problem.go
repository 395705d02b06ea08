package importer

import (
	"strings"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/csvtable"
	"kinme.app/server/internal/locale"
)

// Problem is one reason why a file cannot be imported.
type Problem struct {
	// RowNumber, Column and Value are zero where they do not apply.
	RowNumber int
	Column    locale.Text
	Value     string
	Message   locale.Text
}

func newFileProblem(err *csvtable.FileError) Problem {
	return Problem{RowNumber: err.RowNumber, Column: err.Header, Message: i18n.GetText("csvError." + string(err.Cause))}
}

// newFieldProblem names the invalid columns as the file spells them, or the field if it has none.
func newFieldProblem(field *form.Field, table csvtable.Table, row csvtable.Row) Problem {
	var headers, values []string
	for _, input := range field.Inputs {
		header, hasColumn := table.HeaderByName[input.Name]
		if !input.IsInvalid || !hasColumn {
			continue
		}
		headers = append(headers, header)
		if value := row.Cells[input.Name]; value != "" {
			values = append(values, value)
		}
	}
	column := locale.Text{En: strings.Join(headers, ", ")}
	if column.IsZero() {
		column = field.GetLabel()
	}
	return Problem{RowNumber: row.Number, Column: column, Value: strings.Join(values, ", "), Message: field.Error}
}
