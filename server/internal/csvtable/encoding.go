package csvtable

import (
	"bytes"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// Encoding is a file's character encoding.
type Encoding string

// The encodings in which Japanese Excel saves CSV.
const (
	UTF8     Encoding = "utf-8"
	ShiftJIS Encoding = "shift_jis"
)

const zipSignature = "PK\x03\x04"

// decodeText refuses data that is not in encoding. A byte-order mark overrides encoding.
func decodeText(data []byte, encoding Encoding) (string, error) {
	if bytes.HasPrefix(data, []byte(zipSignature)) {
		return "", &FileError{Cause: CauseWorkbook}
	}
	decoder, cause := unicode.UTF8.NewDecoder(), CauseNotUTF8
	if encoding == ShiftJIS {
		decoder, cause = japanese.ShiftJIS.NewDecoder(), CauseNotShiftJIS
	}
	text, _, err := transform.String(unicode.BOMOverride(decoder), string(data))
	// Some UTF-8 text is also valid Shift_JIS, and would decode to other characters without an error.
	isMisreadUTF8 := utf8.Valid(data) && !strings.HasSuffix(string(data), text)
	if err != nil || isMisreadUTF8 || strings.ContainsRune(text, utf8.RuneError) {
		return "", &FileError{Cause: cause}
	}
	return strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n").Replace(text), nil
}
