package gtfs

import (
	"encoding/csv"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const readBlockBytes = 256 << 10

// recordReader splits a CSV file into records. It finds each record's end itself and gives only
// those with quoted fields to encoding/csv. An unclosed quote thus costs one row instead of the
// rest of the file, and other rows need no allocation.
type recordReader struct {
	input io.Reader
	// unread holds more than MaxRowBytes until the input ends.
	unread     string
	isInputEnd bool
	separator  byte

	quotedText   strings.Reader
	quotedParser *csv.Reader

	// The current record. Its strings share the memory of a whole block: clone one to keep it.
	line           string
	fields         []string
	isMalformed    bool
	lineNumber     int
	nextLineNumber int

	err error
}

func newRecordReader(input io.Reader) *recordReader {
	decoded := transform.NewReader(input, unicode.BOMOverride(transform.Nop))
	return &recordReader{input: decoded, separator: ',', nextLineNumber: 1}
}

// readRecord advances to the next record. It returns false at the end of the input or on an error.
func (r *recordReader) readRecord() bool {
	if len(r.unread) <= MaxRowBytes && !r.isInputEnd {
		r.readBlock()
	}
	if r.unread == "" || r.err != nil {
		return false
	}
	r.lineNumber = r.nextLineNumber
	r.nextLineNumber++
	line, rest, _ := strings.Cut(r.unread, "\n")
	if len(line) > MaxRowBytes {
		r.err = fmt.Errorf("%w: row %d must have at most %d bytes", ErrLimitExceeded, r.lineNumber, MaxRowBytes)
		return false
	}
	r.line = strings.TrimRight(line, "\r")
	r.isMalformed = !r.splitFields(r.line)
	if !r.isMalformed || !r.readMultilineRecord() {
		r.unread = rest
	}
	return true
}

func (r *recordReader) readBlock() {
	var block strings.Builder
	if r.lineNumber > 0 {
		block.Grow(len(r.unread) + readBlockBytes)
	}
	block.WriteString(r.unread)
	byteCount, err := io.Copy(&block, io.LimitReader(r.input, readBlockBytes))
	r.unread, r.isInputEnd, r.err = block.String(), byteCount < readBlockBytes, err
}

// readMultilineRecord reports whether the unread text starts with a valid record that has line
// breaks between quotes, and consumes it if so.
func (r *recordReader) readMultilineRecord() bool {
	length, lineCount, quoteCount := 0, 0, 0
	for line := range strings.Lines(r.unread) {
		length += len(line)
		lineCount++
		quoteCount += strings.Count(line, `"`)
		if quoteCount%2 == 0 || length > MaxRowBytes {
			break
		}
	}
	if quoteCount%2 != 0 || length > MaxRowBytes || !r.splitFields(r.unread[:length]) {
		return false
	}
	r.unread, r.isMalformed = r.unread[length:], false
	r.nextLineNumber = r.lineNumber + lineCount
	return true
}

// splitFields sets fields, and reports whether record is valid CSV.
func (r *recordReader) splitFields(record string) bool {
	fields, separator, start := r.fields[:0], r.separator, 0
	for index := range len(record) {
		if record[index] == separator {
			fields = append(fields, record[start:index])
			start = index + 1
		}
	}
	fields = append(fields, record[start:])
	r.fields = fields
	if strings.Contains(record, `"`) && slices.ContainsFunc(fields, isQuoted) {
		return r.splitQuotedFields(record)
	}
	return true
}

func isQuoted(field string) bool {
	return strings.HasPrefix(strings.TrimLeft(field, " "), `"`)
}

func (r *recordReader) splitQuotedFields(record string) bool {
	if r.quotedParser == nil {
		r.quotedParser = csv.NewReader(&r.quotedText)
		r.quotedParser.FieldsPerRecord = -1
		r.quotedParser.ReuseRecord = true
	}
	r.quotedParser.Comma = rune(r.separator)
	r.quotedParser.TrimLeadingSpace = r.separator != '\t'
	r.quotedText.Reset(record)
	fields, err := r.quotedParser.Read()
	if err != nil {
		// The parser may have buffered the rest of the malformed record.
		r.quotedParser = nil
		return false
	}
	r.fields = fields
	return true
}
