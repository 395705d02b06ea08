package placesearch

import (
	"bytes"
	"strings"
	"unicode/utf8"
)

// hepburnSyllables holds the spelling of each hiragana from ぁ to ゖ, in code point order.
var hepburnSyllables = strings.Fields(`
	a a i i u u e e o o
	ka ga ki gi ku gu ke ge ko go
	sa za shi ji su zu se ze so zo
	ta da chi ji tsu tsu zu te de to do
	na ni nu ne no
	ha ba pa hi bi pi fu bu pu he be pe ho bo po
	ma mi mu me mo
	ya ya yu yu yo yo
	ra ri ru re ro
	wa wa i e o n vu ka ke`)

const smallKana = "ぁぃぅぇぉゃゅょゎ"

// hepburnReplacer rewrites Kunrei, Nihon and traditional Hepburn spellings as modified Hepburn. The
// pairs that change nothing keep "hu" from matching inside "shu" and "chu".
var hepburnReplacer = strings.NewReplacer(
	"sh", "sh", "ch", "ch", "tch", "ch", "tty", "ch", "tti", "chi",
	"si", "shi", "ti", "chi", "tu", "tsu", "hu", "fu", "zi", "ji", "di", "ji", "du", "zu", "dzu", "zu",
	"sy", "sh", "ty", "ch", "cy", "ch", "zy", "j", "jy", "j", "dy", "j",
	"mb", "nb", "mp", "np", "mm", "nm",
)

// spellPhonetically maps the ways to write one sound, in hiragana or romaji, to one spelling:
// Hepburn without long vowels and double consonants. Kanji stay as they are.
func spellPhonetically(text string) string {
	return shortenLongSounds(hepburnReplacer.Replace(romanizeKana(text)))
}

func romanizeKana(text string) string {
	romaji := make([]byte, 0, len(text))
	for _, character := range text {
		switch {
		case character < 'ぁ' || character > 'ゖ':
			romaji = utf8.AppendRune(romaji, character)
		case character == 'っ':
			// It only doubles the next consonant.
		case strings.ContainsRune(smallKana, character):
			romaji = appendSmallKana(romaji, hepburnSyllables[character-'ぁ'])
		default:
			romaji = append(romaji, hepburnSyllables[character-'ぁ']...)
		}
	}
	return string(romaji)
}

// appendSmallKana replaces the preceding vowel: ki and ya make kya, and shi and ya make sha.
func appendSmallKana(romaji []byte, syllable string) []byte {
	if len(romaji) > 0 && isVowel(romaji[len(romaji)-1]) {
		romaji = romaji[:len(romaji)-1]
	}
	for _, consonant := range []string{"sh", "ch", "j"} {
		if bytes.HasSuffix(romaji, []byte(consonant)) {
			syllable = strings.TrimPrefix(syllable, "y")
		}
	}
	return append(romaji, syllable...)
}

// shortenLongSounds drops a repeated letter, the u of "ou", and the h of an "oh" that ends a syllable.
func shortenLongSounds(romaji string) string {
	shortened := make([]byte, 0, len(romaji))
	var previous byte
	for index := range len(romaji) {
		letter := romaji[index]
		isRepeated := letter == previous && letter >= 'a' && letter <= 'z'
		isBeforeVowel := index+1 < len(romaji) && (isVowel(romaji[index+1]) || romaji[index+1] == 'y')
		isLongO := previous == 'o' && (letter == 'u' || (letter == 'h' && !isBeforeVowel))
		if !isRepeated && !isLongO {
			shortened, previous = append(shortened, letter), letter
		}
	}
	return string(shortened)
}

func isVowel(letter byte) bool {
	return letter == 'a' || letter == 'i' || letter == 'u' || letter == 'e' || letter == 'o'
}

// listSpellings returns words joined as they are written and, if that differs, phonetically. The
// written form keeps half-typed and mistyped text comparable, which phonetic rules would distort.
func listSpellings(words []string) []string {
	written := strings.Join(words, "")
	if phonetic := spellPhonetically(written); phonetic != written && phonetic != "" {
		return []string{written, phonetic}
	}
	return []string{written}
}
