package placesearch

import (
	"strings"
	"testing"
	"unicode/utf8"

	"kinme.app/server/test/assert"
)

func normalizeText(text string) string {
	return spellPhonetically(strings.Join(splitWords(text), ""))
}

func TestSpellingsOfOneNameNormalizeEqually(t *testing.T) {
	for expected, spellings := range map[string][]string{
		"jogasaki":  {"Jōgasaki", "Jougasaki", "Johgasaki", "Zyôgasaki", "jyogasaki", "じょうがさき", "ｼﾞｮｰｶﾞｻｷ"},
		"shuzenji":  {"Shuzenji", "Syuzenzi", "しゅぜんじ"},
		"ohito":     {"Ōhito", "Oohito", "おおひと"},
		"izukyu":    {"Izukyū", "Idukyuu", "いずきゅう"},
		"fuji":      {"Fuji", "Huzi", "ふじ"},
		"shinbashi": {"Shimbashi", "Sinbasi", "しんばし"},
		"hacho":     {"Hatchō", "Hattyou", "Haccho", "はっちょう"},
		"kenoji":    {"Ken'ōji", "けんおうじ"},
		"fasuto":    {"ファースト"},
		"城ke崎":      {"城ヶ崎", "城ケ崎", "城が崎", "城ｹ﨑"},
		"100":       {"１００"},
	} {
		for _, spelling := range spellings {
			t.Run(spelling, func(t *testing.T) {
				assert.Equal(t, normalizeText(spelling), expected)
			})
		}
	}
}

func FuzzNormalizedTextHasNoKanaOrSpaces(f *testing.F) {
	f.Add("Jōgasaki-Kaigan")
	f.Add("ｼﾞｮｳｶﾞｻｷ ゔゕゖ ぁっゃー")
	f.Add("城が\xff")
	f.Fuzz(func(t *testing.T, text string) {
		actual := normalizeText(text)

		isKanaOrSpace := func(character rune) bool {
			return character == ' ' || getScript(character) == scriptHiragana || getScript(character) == scriptKatakana
		}
		if !utf8.ValidString(actual) || strings.ContainsFunc(actual, isKanaOrSpace) {
			t.Errorf("normalizeText(%q) = %q", text, actual)
		}
	})
}
