package csvtable

import (
	"encoding/csv"
	"errors"
	"io"
	"slices"
	"strings"
)

// Read parses data. It finds the delimiter and the header, and skips titles, empty rows and
// repeated headers.
func Read(data []byte, encoding Encoding, columns []Column) (Table, error) {
	if len(data) > MaxFileBytes {
		return Table{}, &FileError{Cause: CauseTooLarge}
	}
	text, err := decodeText(data, encoding)
	if err != nil {
		return Table{}, err
	}
	fileHeader, err := findHeader(text, columns)
	if err != nil {
		return Table{}, err
	}
	table, err := fileHeader.newTable(columns)
	if err != nil {
		return Table{}, err
	}
	table.Rows, err = readDataRows(fileHeader)
	if err == nil && len(table.Rows) == 0 {
		return Table{}, &FileError{Cause: CauseNoRows}
	}
	return table, err
}

func readDataRows(fileHeader header) ([]Row, error) {
	var rows []Row
	for {
		cells, rowNumber, err := fileHeader.reader.readRow()
		switch {
		case errors.Is(err, io.EOF):
			return rows, nil
		case err != nil:
			return nil, err
		case len(cells) == 0 || slices.Equal(cells, fileHeader.cells):
			continue
		case len(cells) > len(fileHeader.cells):
			return nil, &FileError{Cause: CauseExtraCells, RowNumber: rowNumber}
		case len(rows) == MaxRowCount:
			return nil, &FileError{Cause: CauseTooManyRows}
		}
		row := Row{Number: rowNumber, Cells: map[string]string{}}
		for _, index := range fileHeader.matchIndexes {
			row.Cells[fileHeader.names[index]] = ""
			if index < len(cells) {
				row.Cells[fileHeader.names[index]] = cells[index]
			}
		}
		rows = append(rows, row)
	}
}

type rowReader struct {
	decoder *csv.Reader
	// embeddedLineCount counts the line breaks inside cells, which start no new spreadsheet row.
	embeddedLineCount int
}

func newRowReader(text string, delimiter rune) *rowReader {
	decoder := csv.NewReader(strings.NewReader(text))
	decoder.Comma = delimiter
	decoder.FieldsPerRecord = -1
	// With tabs as delimiters, trimming would drop empty cells.
	decoder.TrimLeadingSpace = delimiter != '\t'
	return &rowReader{decoder: decoder}
}

// readRow returns the next row's trimmed cells without the empty ones at its end, or io.EOF.
func (r *rowReader) readRow() (cells []string, rowNumber int, err error) {
	cells, err = r.decoder.Read()
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return nil, 0, &FileError{Cause: CauseInvalidQuote, RowNumber: parseError.StartLine - r.embeddedLineCount}
	}
	if err != nil {
		return nil, 0, err
	}
	lineNumber, _ := r.decoder.FieldPos(0)
	rowNumber = lineNumber - r.embeddedLineCount
	cellCount := 0
	for index, cell := range cells {
		r.embeddedLineCount += strings.Count(cell, "\n")
		if cells[index] = strings.TrimSpace(cell); cells[index] != "" {
			cellCount = index + 1
		}
	}
	return cells[:cellCount], rowNumber, nil
}
