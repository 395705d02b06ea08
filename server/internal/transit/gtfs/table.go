package gtfs

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

// maxHeaderRow bounds the search for the header below title rows.
const maxHeaderRow = 20

// table iterates over the rows of one file and records their problems.
type table struct {
	*recordReader
	fileName    string
	header      []string
	problems    *problemLog
	rowCount    int
	maxRowCount int
	// isRowValid turns false when a value of the current row is rejected.
	isRowValid bool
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
		if strings.Contains(t.line, "\r") {
			return errors.New("lines must end with LF or CRLF, got CR")
		}
		hasText = hasText || strings.TrimSpace(t.line) != ""
		for _, t.separator = range []byte{',', ';', '\t'} {
			t.header = t.splitHeader()
			missingColumns := slices.DeleteFunc(slices.Clone(requiredColumns), t.hasColumn)
			if len(missingColumns) == 0 {
				return nil
			}
			if len(missingColumns) < len(requiredColumns) {
				return fmt.Errorf("header in row %d lacks %s", t.lineNumber, strings.Join(missingColumns, ", "))
			}
		}
	}
	if t.err != nil || (!hasText && strings.TrimSpace(t.unread) == "") {
		return t.err
	}
	return fmt.Errorf("no header with %s in the first %d rows", strings.Join(requiredColumns, ", "), maxHeaderRow)
}

func (t *table) splitHeader() []string {
	if !t.splitFields(t.line) {
		return nil
	}
	names := make([]string, len(t.fields))
	for index, field := range t.fields {
		names[index] = strings.Join(strings.Fields(strings.ToLower(field)), "_")
	}
	return names
}

func (t *table) hasColumn(name string) bool {
	return slices.Contains(t.header, name)
}

func (t *table) findColumn(name string) column {
	return column{name, slices.Index(t.header, name)}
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
		case len(t.fields) > len(t.header) && hasValue(t.fields[len(t.header):]):
			t.reportRow(fmt.Sprintf("must have at most %d fields, got %d", len(t.header), len(t.fields)))
		case hasValue(t.fields):
			t.isRowValid = true
			return true
		}
	}
	return false
}

func hasValue(fields []string) bool {
	return slices.ContainsFunc(fields, func(field string) bool { return strings.TrimSpace(field) != "" })
}

// getRawValue returns the untrimmed value, which shares the reader's memory.
func (t *table) getRawValue(field column) string {
	if field.index < 0 || field.index >= len(t.fields) {
		return ""
	}
	return t.fields[field.index]
}

// getValue returns the trimmed value, which shares the reader's memory. Use parseText to keep it.
func (t *table) getValue(field column) string {
	return strings.TrimSpace(t.getRawValue(field))
}

func (t *table) reportRow(message string) {
	t.problems.add(Problem{File: t.fileName, Row: t.lineNumber, Value: t.line, Message: message})
}

// reportValue records a problem and keeps the row.
func (t *table) reportValue(field column, message string) {
	t.problems.add(Problem{t.fileName, t.lineNumber, field.name, t.getValue(field), message})
}

// rejectValue records a problem and marks the row as invalid.
func (t *table) rejectValue(field column, message string) {
	t.reportValue(field, message)
	t.isRowValid = false
}

// requireValues rejects each of fields that is blank.
func (t *table) requireValues(fields ...column) {
	for _, field := range fields {
		if t.getValue(field) == "" {
			t.rejectValue(field, "is required")
		}
	}
}
