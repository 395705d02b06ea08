package csvtable_test

import (
	"testing"

	"kinme.app/server/internal/csvtable"
	"kinme.app/server/test/assert"
)

func TestEscapeTextPrefixesWhatSpreadsheetWouldConvert(t *testing.T) {
	for _, text := range []string{"=1+1", "+81", "-A", "@SUM(A:A)", "＝A", " =A", "2027-000412", "May 5", "TRUE"} {
		assert.Equal(t, csvtable.EscapeText(text), "\t"+text)
	}
}

func TestEscapeTextLeavesWordsUnchanged(t *testing.T) {
	for _, text := range []string{"", "Izu Wide Pass", "伊豆ワイドパス（バス）"} {
		assert.Equal(t, csvtable.EscapeText(text), text)
	}
}
