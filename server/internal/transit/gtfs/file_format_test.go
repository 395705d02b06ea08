package gtfs_test

import (
	"regexp"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp/cmpopts"
	"golang.org/x/text/encoding/unicode"

	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/gtfstest"
)

func createReplacer(pattern, replacement string) func(string) string {
	return func(content string) string { return regexp.MustCompile(pattern).ReplaceAllString(content, replacement) }
}

func TestSavedVariantGivesSameFeedAsCleanFiles(t *testing.T) {
	for name, rewrite := range map[string]func(string) string{
		"byte-order mark":       createReplacer(`^`, "\ufeff"),
		"CRLF":                  createReplacer(`\n`, "\r\n"),
		"no final line break":   createReplacer(`\n$`, ""),
		"quoted fields":         createReplacer(`[^,\n]+`, `"$0"`),
		"padded fields":         createReplacer(`,`, " , "),
		"ideographic spaces":    createReplacer(`,`, "　,"),
		"tabs":                  createReplacer(`,`, "\t"),
		"trailing separators":   createReplacer(`\n`, ",,\n"),
		"blank rows":            createReplacer(`\n`, "\n\n,,,\n"),
		"title rows":            createReplacer(`^`, "伊豆バス 時刻表,,\n\n"),
		"times without seconds": createReplacer(`(\d\d:\d\d):00`, "$1"),
		"full-width times":      createReplacer(`10:10`, "１０：１０"),
		"dates with slashes":    createReplacer(`20270101,20271231`, "2027/1/1,2027/12/31"),
		"dates with hyphens":    createReplacer(`20270101`, "2027-01-01"),
		"integers as decimals":  createReplacer(`,(\d0)\n`, ",$1.0\n"),
		"semicolons":            strings.NewReplacer(",", ";", ".", ",").Replace,
		"upper-case header": func(content string) string {
			return regexp.MustCompile(`^.*`).ReplaceAllStringFunc(content, strings.ToUpper)
		},
		"UTF-16": func(content string) string {
			encoded, _ := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(content)
			return encoded
		},
	} {
		t.Run(name, func(t *testing.T) {
			files := gtfstest.CreateFiles(nil)
			for fileName, content := range files {
				files[fileName] = rewrite(content)
			}

			actual := gtfstest.LoadFeed(t, files)

			assert.Equal(t, actual, gtfstest.LoadFeed(t, nil), cmpopts.IgnoreFields(gtfs.StopTime{}, "Row"))
		})
	}
}

func TestQuotesInField(t *testing.T) {
	for field, expected := range map[string]string{
		`"Port, East"`:     "Port, East",
		`"The ""Blue"""`:   `The "Blue"`,
		`The "Blue" Cave`:  `The "Blue" Cave`,
		"\"Port\r\nEast\"": "Port\nEast",
	} {
		t.Run(field, func(t *testing.T) {
			feed := gtfstest.LoadFeed(t, appendRows("stops.txt", "D,"+field+",35,139", "E,Next,35,139"))

			assert.Equal(t, []string{feed.Stops[3].Name.En, feed.Stops[4].Name.En}, []string{expected, "Next"})
		})
	}
}

func TestUnclosedQuoteCostsOnlyItsRow(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("stops.txt", `D,"Port,35,139`, `E,Cape,35,139`, `F,"Cave",35,139`))

	assert.Equal(t, len(feed.Stops), 5)
	assert.Equal(t, listProblems(feed), []string{`stops.txt row 5: "D,\"Port,35,139" has an unclosed or misplaced quote`})
}

func TestRowNumberCountsBlankAndContinuedLines(t *testing.T) {
	feed := gtfstest.LoadFeed(t, appendRows("stops.txt", "D,\"Port\nEast\",35,139", "", "E,,35,139"))

	assert.Equal(t, listProblems(feed), []string{`stops.txt row 8: stop_name "" is required`})
}

func TestParseTime(t *testing.T) {
	for text, expected := range map[string]int32{
		"7:05:00": 25_500, "07:05:30": 25_530, "7:05": 25_500, "24:20:00": 87_600, "72:00:00": 259_200,
		"72:00:01": gtfs.None, "7:60:00": gtfs.None, "7:05:60": gtfs.None, "7:05 PM": gtfs.None, "-1:00": gtfs.None,
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, gtfs.ParseTime(text), expected)
		})
	}
}
