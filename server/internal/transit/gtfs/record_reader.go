package gtfs

import (
	"bufio"
	"bytes"
	"errors"
	"fmt"
	"io"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// recordReader splits a CSV file into records. It finds each record's end itself, where
// encoding/csv would let an unclosed quote consume the rest of the file.
type recordReader struct {
	input *bufio.Reader

	// The current record, which is valid until the next call of readRecord.
	record
	line        []byte
	isMalformed bool
	lineNumber  int

	nextLineNumber int
	err            error
}

func newRecordReader(input io.Reader) recordReader {
	decoded := transform.NewReader(input, unicode.BOMOverride(transform.Nop))
	lines := bufio.NewReaderSize(decoded, MaxRowBytes)
	return recordReader{input: lines, record: record{separator: ','}, nextLineNumber: 1}
}

// readRecord advances to the next record. It returns false at the end of the input or on an error.
func (r *recordReader) readRecord() bool {
	line, err := r.input.ReadSlice('\n')
	switch {
	case err == nil:
	case errors.Is(err, bufio.ErrBufferFull):
		r.err = fmt.Errorf("%w: row %d must end with LF or CRLF within %d bytes",
			ErrLimitExceeded, r.nextLineNumber, MaxRowBytes)
	case !errors.Is(err, io.EOF):
		r.err = err
	}
	if len(line) == 0 || r.err != nil {
		return false
	}
	r.lineNumber = r.nextLineNumber
	r.nextLineNumber++
	for len(line) > 0 && (line[len(line)-1] == '\n' || line[len(line)-1] == '\r') {
		line = line[:len(line)-1]
	}
	r.line = line
	r.isMalformed = !r.splitFields(line) && !r.readMultilineRecord()
	return true
}

// readMultilineRecord reports whether the following lines complete a quoted field of the current
// line, and consumes them if so.
func (r *recordReader) readMultilineRecord() bool {
	// Peek overwrites the buffer that holds the line. Its error comes back from the next read.
	r.line = bytes.Clone(r.line)
	following, _ := r.input.Peek(MaxRowBytes - len(r.line))
	text := append(bytes.Clone(r.line), '\n')
	quoteCount, addedLineCount := bytes.Count(text, quote), 0
	for line := range bytes.Lines(following) {
		if quoteCount%2 == 0 {
			break
		}
		text = append(text, line...)
		quoteCount += bytes.Count(line, quote)
		addedLineCount++
	}
	if quoteCount%2 != 0 || !r.splitFields(text) {
		return false
	}
	_, r.err = r.input.Discard(len(text) - len(r.line) - 1)
	r.nextLineNumber += addedLineCount
	return true
}
