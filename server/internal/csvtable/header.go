package csvtable

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"kinme.app/server/internal/locale"
)

const (
	delimiters = ",;\t|"
	// maxTitleRowCount is the number of non-empty rows that may precede the header.
	maxTitleRowCount = 20
	minMatchCount    = 2
)

type header struct {
	cells []string
	// names holds each cell's Column.Name, or "" for a cell that is not recognized.
	names []string
	// matchIndexes holds the indexes of the recognized cells.
	matchIndexes []int
	// reader is positioned after the header.
	reader *rowReader
}

// findHeader returns the first row with minMatchCount known headers, under the delimiter that
// yields the most of them.
func findHeader(text string, columns []Column) (header, error) {
	nameByKey := map[string]string{}
	for _, column := range columns {
		for _, spelling := range append([]string{column.Header.En, column.Header.Ja}, column.Aliases...) {
			nameByKey[NormalizeKey(spelling)] = column.Name
		}
	}
	delete(nameByKey, "")

	var best header
	for _, delimiter := range delimiters {
		candidate := readHeader(newRowReader(text, delimiter), nameByKey)
		if len(candidate.matchIndexes) > len(best.matchIndexes) {
			best = candidate
		}
	}
	if len(best.matchIndexes) == 0 {
		return header{}, &FileError{Cause: CauseNoHeader}
	}
	return best, nil
}

func readHeader(reader *rowReader, nameByKey map[string]string) header {
	for range maxTitleRowCount + 1 {
		// A title need not be valid CSV, and the end of the file yields no cells.
		cells, _, _ := reader.readRow()
		candidate := header{cells: cells, reader: reader}
		for index, cell := range cells {
			name := nameByKey[NormalizeKey(cell)]
			candidate.names = append(candidate.names, name)
			if name != "" {
				candidate.matchIndexes = append(candidate.matchIndexes, index)
			}
		}
		if len(candidate.matchIndexes) >= minMatchCount {
			return candidate
		}
	}
	return header{}
}

// newTable returns a table without rows, unless a column is missing or repeated.
func (h header) newTable(columns []Column) (Table, error) {
	table := Table{HeaderByName: map[string]string{}}
	for index, name := range h.names {
		switch cell := h.cells[index]; {
		case table.HeaderByName[name] != "":
			return Table{}, &FileError{Cause: CauseDuplicateColumn, Header: locale.Text{En: cell}}
		case name != "":
			table.HeaderByName[name] = cell
		case cell != "":
			table.IgnoredHeaders = append(table.IgnoredHeaders, cell)
		}
	}
	for _, column := range columns {
		if column.IsRequired && !slices.Contains(h.names, column.Name) {
			return Table{}, &FileError{Cause: CauseMissingColumn, Header: column.Header}
		}
	}
	return table, nil
}

// NormalizeKey reduces text to its lower-case letters and digits of normal width.
func NormalizeKey(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(text))
}
