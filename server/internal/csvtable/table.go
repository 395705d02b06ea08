// Package csvtable reads CSV files as people and spreadsheets save them, and writes them for Excel.
package csvtable

import (
	"fmt"

	"kinme.app/server/internal/locale"
)

// The limits of Read.
const (
	MaxFileBytes = 2 << 20
	MaxRowCount  = 5000
)

// Column is a column that Read looks for.
type Column struct {
	// Name is the key in Row.Cells.
	Name string
	// Header and Aliases are compared without case, width, spaces and punctuation.
	Header     locale.Text
	Aliases    []string
	IsRequired bool
	// Example is the column's value in the template.
	Example string
}

// Table holds a file's data rows.
type Table struct {
	Rows []Row
	// HeaderByName holds each recognized column's header as the file spells it.
	HeaderByName   map[string]string
	IgnoredHeaders []string
}

// Row holds the trimmed cells of the recognized columns.
type Row struct {
	// Number is the row's number in a spreadsheet, starting at 1.
	Number int
	Cells  map[string]string
}

// Cause says why a file cannot be read.
type Cause string

// The causes of a FileError.
const (
	CauseTooLarge        Cause = "tooLarge"
	CauseTooManyRows     Cause = "tooManyRows"
	CauseWorkbook        Cause = "workbook"
	CauseNotUTF8         Cause = "notUtf8"
	CauseNotShiftJIS     Cause = "notShiftJis"
	CauseNoHeader        Cause = "noHeader"
	CauseNoRows          Cause = "noRows"
	CauseMissingColumn   Cause = "missingColumn"
	CauseDuplicateColumn Cause = "duplicateColumn"
	CauseInvalidQuote    Cause = "invalidQuote"
	CauseExtraCells      Cause = "extraCells"
)

// FileError is the only error type that Read returns.
type FileError struct {
	Cause Cause
	// RowNumber and Header are zero unless the cause has a row or a column.
	RowNumber int
	Header    locale.Text
}

func (e *FileError) Error() string {
	return fmt.Sprintf("read CSV: %s (row %d, column %q)", e.Cause, e.RowNumber, e.Header.In(locale.English))
}

// NewTemplate returns a file with the headers of columns and one row of examples.
func NewTemplate(columns []Column, language locale.Language) []byte {
	var headers, examples []string
	for _, column := range columns {
		headers, examples = append(headers, column.Header.In(language)), append(examples, column.Example)
	}
	writer := NewWriter()
	writer.WriteRow(headers)
	writer.WriteRow(examples)
	return writer.GetBytes()
}
