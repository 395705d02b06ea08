package csvtable

import (
	"bytes"
	"encoding/csv"
	"regexp"
)

// convertiblePattern matches what a spreadsheet could read as a formula, number, date or boolean.
var convertiblePattern = regexp.MustCompile(`^\PL|\pN|^(?i:true|false)$`)

// Writer builds a CSV file in memory for Excel, which needs the byte-order mark to read UTF-8.
type Writer struct {
	buffer  *bytes.Buffer
	encoder *csv.Writer
}

// NewWriter returns a Writer without rows.
func NewWriter() *Writer {
	buffer := bytes.NewBufferString("\uFEFF")
	encoder := csv.NewWriter(buffer)
	encoder.UseCRLF = true
	return &Writer{buffer: buffer, encoder: encoder}
}

// WriteRow appends one row. Pass text that anyone entered through EscapeText first.
func (w *Writer) WriteRow(cells []string) {
	_ = w.encoder.Write(cells) // Writing to a bytes.Buffer never fails.
}

// GetBytes returns the file.
func (w *Writer) GetBytes() []byte {
	w.encoder.Flush()
	return w.buffer.Bytes()
}

// EscapeText prefixes a tab to text that a spreadsheet would evaluate or convert. Unlike an
// apostrophe, a tab is not displayed.
func EscapeText(text string) string {
	if convertiblePattern.MatchString(text) {
		return "\t" + text
	}
	return text
}
