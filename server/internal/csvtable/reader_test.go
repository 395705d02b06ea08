package csvtable_test

import (
	"errors"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp/cmpopts"
	"golang.org/x/text/encoding/japanese"

	"kinme.app/server/internal/csvtable"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
)

const cleanFile = "id,name,lat,rental_url\n1,駅前広場,35.12,https://bike.example/1\n2,港,35.13,\n"

var (
	columns = []csvtable.Column{
		{Name: "name", Header: locale.Text{En: "name", Ja: "名称"}},
		{Name: "lat", Header: locale.Text{En: "lat", Ja: "緯度"}, IsRequired: true},
		{Name: "url", Header: locale.Text{En: "url"}, Aliases: []string{"rental_url"}},
	}
	cleanRows = []csvtable.Row{
		{Number: 2, Cells: map[string]string{"name": "駅前広場", "lat": "35.12", "url": "https://bike.example/1"}},
		{Number: 3, Cells: map[string]string{"name": "港", "lat": "35.13", "url": ""}},
	}
)

func encodeShiftJIS(t *testing.T, text string) string {
	t.Helper()
	encoded, err := japanese.ShiftJIS.NewEncoder().String(text)
	assert.NoError(t, err)
	return encoded
}

func TestVariantsOfFileGiveSameRows(t *testing.T) {
	for name, content := range map[string]string{
		"byte-order mark":     "\uFEFF" + cleanFile,
		"CRLF":                strings.ReplaceAll(cleanFile, "\n", "\r\n"),
		"CR":                  strings.ReplaceAll(cleanFile, "\n", "\r"),
		"semicolons":          strings.ReplaceAll(cleanFile, ",", ";"),
		"tabs":                strings.ReplaceAll(cleanFile, ",", "\t"),
		"padded cells":        strings.ReplaceAll(cleanFile, ",", " , "),
		"trailing delimiters": strings.ReplaceAll(cleanFile, "\n", ",,\n"),
		"empty rows":          strings.ReplaceAll(cleanFile, "\n", "\n\n,,,\n"),
		"header case":         strings.Replace(cleanFile, "name,lat,rental_url", "NAME,Ｌａｔ,Rental URL", 1),
		"Japanese headers":    strings.Replace(cleanFile, "name,lat", "名称,緯度", 1),
		"title rows":          "Stations \"2027\"\nname,Izu Pedals\n\n" + cleanFile,
		"repeated header":     cleanFile + "id,name,lat,rental_url\n",
	} {
		t.Run(name, func(t *testing.T) {
			table, err := csvtable.Read([]byte(content), csvtable.UTF8, columns)

			assert.NoError(t, err)
			assert.Equal(t, table.Rows, cleanRows, cmpopts.IgnoreFields(csvtable.Row{}, "Number"))
		})
	}
}

func TestShiftJISIsDecoded(t *testing.T) {
	table, err := csvtable.Read([]byte(encodeShiftJIS(t, cleanFile)), csvtable.ShiftJIS, columns)

	assert.NoError(t, err)
	assert.Equal(t, table.Rows, cleanRows)
}

func TestUTF8ThatIsAlsoValidShiftJISIsRefused(t *testing.T) {
	// As Shift_JIS, these bytes spell 荳狗伐.
	_, err := csvtable.Read([]byte("name,lat\n下田,34.6\n"), csvtable.ShiftJIS, columns)

	assert.Equal[error](t, err, &csvtable.FileError{Cause: csvtable.CauseNotShiftJIS})
}

func TestInvalidBytesAfterByteOrderMarkAreRefused(t *testing.T) {
	_, err := csvtable.Read([]byte("\uFEFF"+encodeShiftJIS(t, cleanFile)), csvtable.UTF8, columns)

	assert.Equal[error](t, err, &csvtable.FileError{Cause: csvtable.CauseNotUTF8})
}

func TestRowNumbersMatchSpreadsheet(t *testing.T) {
	table, err := csvtable.Read([]byte("Title\n\nname,lat\n\"two\nlines\",1\n\nnext,2\n"), csvtable.UTF8, columns)

	assert.NoError(t, err)
	assert.Equal(t, []int{table.Rows[0].Number, table.Rows[1].Number}, []int{4, 6})
}

func TestUnreadableFileNamesCause(t *testing.T) {
	for expected, content := range map[csvtable.FileError]string{
		{Cause: csvtable.CauseNotUTF8}:                                        encodeShiftJIS(t, cleanFile),
		{Cause: csvtable.CauseWorkbook}:                                       "PK\x03\x04",
		{Cause: csvtable.CauseNoHeader}:                                       "1,駅前広場,35.12\n",
		{Cause: csvtable.CauseNoRows}:                                         "name,lat\n",
		{Cause: csvtable.CauseMissingColumn, Header: columns[1].Header}:       "name,url\n港,\n",
		{Cause: csvtable.CauseDuplicateColumn, Header: locale.Text{En: "緯度"}}: "name,lat,緯度\n港,1,2\n",
		{Cause: csvtable.CauseInvalidQuote, RowNumber: 4}:                     cleanFile + "3,\"岬,35.14,\n4,橋,35.15,\n",
		{Cause: csvtable.CauseExtraCells, RowNumber: 4}:                       cleanFile + "3,岬,35,14,https://bike.example\n",
		{Cause: csvtable.CauseTooManyRows}:                                    "name,lat\n" + strings.Repeat("港,35\n", 5001),
		{Cause: csvtable.CauseTooLarge}:                                       cleanFile + strings.Repeat("\n", 2<<20),
	} {
		t.Run(string(expected.Cause), func(t *testing.T) {
			_, err := csvtable.Read([]byte(content), csvtable.UTF8, columns)

			assert.Equal[error](t, err, &expected)
		})
	}
}

func FuzzRead(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Fuzz(func(t *testing.T, data []byte) {
		for _, encoding := range []csvtable.Encoding{csvtable.UTF8, csvtable.ShiftJIS} {
			table, err := csvtable.Read(data, encoding, columns)

			if _, isFileError := errors.AsType[*csvtable.FileError](err); isFileError == (len(table.Rows) > 0) {
				t.Errorf("Read returned %d rows and error %v, expected either rows or a FileError", len(table.Rows), err)
			}
		}
	})
}
