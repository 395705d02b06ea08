package gtfs

import (
	"bytes"
	"encoding/csv"
)

var quote = []byte{'"'}

// record splits one CSV record into fields. Only a record with a quoted field goes through
// encoding/csv; the others, which are nearly all, need no copy or allocation.
type record struct {
	separator byte
	// text holds the unquoted fields with one byte between them. Field i starts at fieldStarts[i];
	// a last element marks where one more would start.
	text        []byte
	fieldStarts []int

	quotedText   bytes.Reader
	quotedParser *csv.Reader
}

func (r *record) countFields() int {
	return len(r.fieldStarts) - 1
}

// getUntrimmedField returns an empty field for an index out of range. The parsers of large files try
// it before getField, since few values are padded.
func (r *record) getUntrimmedField(index int) []byte {
	if index < 0 || index >= r.countFields() {
		return nil
	}
	return r.text[r.fieldStarts[index] : r.fieldStarts[index+1]-1]
}

func (r *record) getField(index int) []byte {
	return bytes.TrimSpace(r.getUntrimmedField(index))
}

// splitFields reports whether text is valid CSV.
func (r *record) splitFields(text []byte) bool {
	fieldStarts, separator := r.fieldStarts[:0], r.separator
	fieldStarts = append(fieldStarts, 0)
	for index, character := range text {
		if character == separator {
			fieldStarts = append(fieldStarts, index+1)
		}
	}
	fieldStarts = append(fieldStarts, len(text)+1)
	r.text, r.fieldStarts = text, fieldStarts
	return !r.hasQuotedField() || r.splitQuotedFields()
}

func (r *record) hasQuotedField() bool {
	if bytes.IndexByte(r.text, '"') < 0 {
		return false
	}
	for index := range r.countFields() {
		if bytes.HasPrefix(r.getField(index), quote) {
			return true
		}
	}
	return false
}

func (r *record) splitQuotedFields() bool {
	if r.quotedParser == nil {
		r.quotedParser = csv.NewReader(&r.quotedText)
		r.quotedParser.FieldsPerRecord = -1
		r.quotedParser.ReuseRecord = true
	}
	r.quotedParser.Comma = rune(r.separator)
	r.quotedParser.TrimLeadingSpace = r.separator != '\t'
	r.quotedText.Reset(bytes.TrimRight(r.text, " "))
	fields, err := r.quotedParser.Read()
	if err != nil {
		// The parser may have buffered the rest of the malformed record.
		r.quotedParser = nil
		return false
	}
	r.text, r.fieldStarts = make([]byte, 0, len(r.text)), r.fieldStarts[:1]
	for _, field := range fields {
		r.text = append(append(r.text, field...), r.separator)
		r.fieldStarts = append(r.fieldStarts, len(r.text))
	}
	return true
}
