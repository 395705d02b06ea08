package placesearch

import "unicode/utf8"

// Shorter queries are within one edit of too many names.
const (
	minLatinTypoLength    = 4
	minJapaneseTypoLength = 3
)

// addTypoMatches adds the places with a word that starts with query after one edit: a character
// added, dropped, replaced, or swapped with the next. It walks wordSuffixes as a trie.
func (i *Index) addTypoMatches(results *ranking, query string) {
	if len(query) < minLatinTypoLength || utf8.RuneCountInString(query) < minJapaneseTypoLength {
		return
	}
	addMatches := func(suffixes suffixList, offset int, rest string) {
		results.addSuffixes(suffixes.selectPrefix(offset, rest), offset+len(rest), matchWholeNameTypo, matchWordStartTypo)
	}
	suffixes := i.wordSuffixes
	for offset := 0; offset < len(query) && len(suffixes) > 0; {
		typed, rest := cutCharacter(query[offset:])
		addMatches(suffixes, offset, rest)
		if next, afterNext := cutCharacter(rest); next != "" {
			addMatches(suffixes, offset, next+typed+afterNext)
		}
		for remaining := suffixes; len(remaining) > 0; {
			intended, _ := cutCharacter(remaining[0].text[offset:])
			if offset == 0 && !isPlausibleFirstCharacter(intended, typed) {
				break
			}
			count := 1
			if intended != "" {
				count = remaining.countPrefix(offset, intended)
				addMatches(remaining[:count], offset+len(intended), rest)
				addMatches(remaining[:count], offset+len(intended), query[offset:])
			}
			remaining = remaining[count:]
		}
		suffixes = suffixes.selectPrefix(offset, typed)
		offset += len(typed)
	}
}

// isPlausibleFirstCharacter ends the walk over first characters, which sort as Latin, kana, kanji.
// Dropping a wrong first kanji finds the name anyway, because each kanji starts a word.
func isPlausibleFirstCharacter(intended, typed string) bool {
	character, _ := utf8.DecodeRuneInString(intended)
	return len(intended) <= len(typed) && character <= 'ゖ'
}

func cutCharacter(text string) (first, rest string) {
	_, size := utf8.DecodeRuneInString(text)
	return text[:size], text[size:]
}
