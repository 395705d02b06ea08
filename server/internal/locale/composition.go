package locale

import (
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// ComposeCharacters joins decomposed kana, accents and Hangul. Unlike NFC, it leaves a single code
// point unchanged, because NFC replaces the variant kanji in some names, such as U+FA19 with U+795E.
func ComposeCharacters(text string) string {
	var composed strings.Builder
	for text != "" {
		segment := text[:norm.NFC.NextBoundaryInString(text, true)]
		text = text[len(segment):]
		if utf8.RuneCountInString(segment) > 1 {
			segment = norm.NFC.String(segment)
		}
		composed.WriteString(segment)
	}
	return composed.String()
}
