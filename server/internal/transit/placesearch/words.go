package placesearch

import (
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// maxTextLength is the number of characters of a name or query that take part in a search.
const maxTextLength = 100

type script int

const (
	scriptSeparator script = iota
	scriptIgnored
	scriptAlphanumeric
	scriptHiragana
	scriptKatakana
	scriptKanji
)

var characterVariants = map[rune]rune{
	'ゖ': 'け', 'ゕ': 'け', '之': 'の', '﨑': '崎', '嵜': '崎', '髙': '高', '嶋': '島',
	'濱': '浜', '澤': '沢', '瀧': '滝', '龍': '竜', '國': '国', '淨': '浄', '驛': '駅',
}

var abbreviations = map[string]string{"sta": "station", "stn": "station", "mt": "mount"}

// splitWords returns the words of text in lower case and hiragana, without width, diacritics, long
// vowel marks and punctuation. Japanese has no spaces, so each kanji and each run of one script is a word.
func splitWords(text string) []string {
	characters := []rune(norm.NFKC.String(text))
	characters = characters[:min(len(characters), maxTextLength)]
	var words []string
	var word []byte
	previousScript := scriptSeparator
	for index, character := range characters {
		currentScript := getScript(character)
		if currentScript == scriptIgnored {
			continue
		}
		if len(word) > 0 && (currentScript != previousScript || currentScript == scriptKanji) {
			words, word = append(words, string(word)), word[:0]
		}
		// 城が崎 is another spelling of 城ヶ崎.
		if character == 'が' && previousScript == scriptKanji &&
			(index+1 == len(characters) || getScript(characters[index+1]) == scriptKanji) {
			character = 'け'
		}
		if currentScript != scriptSeparator {
			word = utf8.AppendRune(word, foldCharacter(character))
		}
		previousScript = currentScript
	}
	if len(word) > 0 {
		words = append(words, string(word))
	}
	return expandAbbreviations(words)
}

// expandAbbreviations leaves a lone word as it is, since "sta" may be the start of any name.
func expandAbbreviations(words []string) []string {
	for index, word := range words {
		if expansion, exists := abbreviations[word]; exists && len(words) > 1 {
			words[index] = expansion
		}
	}
	return words
}

func getScript(character rune) script {
	switch {
	case character == 'ー' || character == '\'' || character == '’' || unicode.IsMark(character):
		return scriptIgnored
	case character >= 'ぁ' && character <= 'ゖ':
		return scriptHiragana
	case character >= 'ァ' && character <= 'ヶ':
		return scriptKatakana
	case unicode.Is(unicode.Han, character):
		return scriptKanji
	case unicode.IsLetter(character) || unicode.IsDigit(character):
		return scriptAlphanumeric
	}
	return scriptSeparator
}

func foldCharacter(character rune) rune {
	switch {
	case character < utf8.RuneSelf:
		return unicode.ToLower(character)
	case getScript(character) == scriptKatakana:
		character += 'ぁ' - 'ァ'
	case unicode.Is(unicode.Latin, character):
		character, _ = utf8.DecodeRuneInString(norm.NFD.String(string(character)))
	}
	if variant, exists := characterVariants[character]; exists {
		return variant
	}
	return unicode.ToLower(character)
}
