package gtfs

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
	"strings"
)

// maxHeaderRow bounds the search for the header below title rows.
const maxHeaderRow = 20

// table iterates over the rows of one file and records their problems.
type table struct {
	recordReader
	fileName    string
	sizeBytes   int
	header      []string
	problems    *problemLog
	rowCount    int
	maxRowCount int
	// isRowValid turns false when a value of the current row is rejected.
	isRowValid bool
	// previousEntries holds the id that each column last resolved to.
	previousEntries []*idEntry
}

// column is a field's position in the header, with index -1 for a field that the file lacks.
type column struct {
	name  string
	index int
}

// readHeader finds the first row, and the separator, that yields one of requiredColumns. A file
// without any text is a table without rows.
func (t *table) readHeader(requiredColumns []string) error {
	hasText := false
	for t.lineNumber < maxHeaderRow && t.readRecord() {
		if bytes.ContainsRune(t.line, '\r') {
			return errors.New("lines must end with LF or CRLF, got CR")
		}
		hasText = hasText || len(bytes.TrimSpace(t.line)) > 0
		for _, t.separator = range []byte{',', ';', '\t'} {
			t.header = t.splitHeader()
			missingColumns := slices.DeleteFunc(slices.Clone(requiredColumns), t.hasColumn)
			if len(missingColumns) == 0 {
				t.previousEntries = make([]*idEntry, len(t.header))
				return nil
			}
			if len(missingColumns) < len(requiredColumns) {
				return fmt.Errorf("header in row %d lacks %s", t.lineNumber, strings.Join(missingColumns, ", "))
			}
		}
	}
	if t.err != nil || (!hasText && t.lineNumber < maxHeaderRow) {
		return t.err
	}
	return fmt.Errorf("no header with %s in the first %d rows", strings.Join(requiredColumns, ", "), maxHeaderRow)
}

func (t *table) splitHeader() []string {
	if !t.splitFields(t.line) {
		return nil
	}
	names := make([]string, t.countFields())
	for index := range names {
		names[index] = strings.Join(strings.Fields(strings.ToLower(string(t.getField(index)))), "_")
	}
	return names
}

func (t *table) hasColumn(name string) bool {
	return slices.Contains(t.header, name)
}

func (t *table) findColumn(name string) column {
	return column{name: name, index: slices.Index(t.header, name)}
}

// readRow advances to the next row that is well-formed and not blank.
func (t *table) readRow() bool {
	for t.readRecord() {
		if t.rowCount++; t.rowCount > t.maxRowCount {
			t.err = fmt.Errorf("%w: must have at most %d rows", ErrLimitExceeded, t.maxRowCount)
			return false
		}
		switch {
		case t.isMalformed:
			t.reportRow("has an unclosed or misplaced quote")
		case t.countFields() > len(t.header) && t.hasValueFrom(len(t.header)):
			t.reportRow(fmt.Sprintf("must have at most %d fields, got %d", len(t.header), t.countFields()))
		case t.hasValueFrom(0):
			t.isRowValid = true
			return true
		}
	}
	return false
}

func (t *table) hasValueFrom(firstIndex int) bool {
	for index := firstIndex; index < t.countFields(); index++ {
		if len(t.getField(index)) > 0 {
			return true
		}
	}
	return false
}

func (t *table) isBlank(field column) bool {
	return len(t.getField(field.index)) == 0
}

func (t *table) getValue(field column) string {
	return string(t.getField(field.index))
}

func (t *table) reportRow(message string) {
	t.problems.add(Problem{File: t.fileName, Row: t.lineNumber, Value: string(t.line), Message: message})
}

// reportValue records a problem and keeps the row.
func (t *table) reportValue(field column, message string) {
	t.problems.add(Problem{
		File:    t.fileName,
		Row:     t.lineNumber,
		Field:   field.name,
		Value:   t.getValue(field),
		Message: message,
	})
}

// rejectValue records a problem and marks the row as invalid.
func (t *table) rejectValue(field column, message string) {
	t.reportValue(field, message)
	t.isRowValid = false
}

// requireValues rejects each of fields that is blank.
func (t *table) requireValues(fields ...column) {
	for _, field := range fields {
		if t.isBlank(field) {
			t.rejectValue(field, "is required")
		}
	}
}

// estimateRowCount extrapolates the number of rows from those that are buffered. Allocating for it
// spares a large file the copies of a growing slice or map.
func (t *table) estimateRowCount() int {
	sample, _ := t.input.Peek(t.input.Buffered())
	rowCount := t.sizeBytes * bytes.Count(sample, []byte{'\n'}) / max(len(sample), 1)
	return min(rowCount+rowCount/10, t.maxRowCount)
}
