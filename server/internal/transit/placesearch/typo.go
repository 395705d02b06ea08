package placesearch

import "unicode/utf8"

// Shorter queries are within one edit of too many names.
const (
	minLatinTypoLength    = 4
	minJapaneseTypoLength = 3
)

// addTypoMatches adds the places with a word that starts with query after one edit: a character
// added, dropped, replaced, or swapped with the next.
func (i *Index) addTypoMatches(results *ranking, query string) {
	if len(query) < minLatinTypoLength || utf8.RuneCountInString(query) < minJapaneseTypoLength {
		return
	}
	addMatches := func(node *trieNode, prefixLength int, rest string) {
		matches := i.wordTrie.selectSuffixes(node, rest)
		results.addSuffixes(matches, prefixLength+len(rest), matchWholeNameTypo, matchWordStartTypo)
	}
	node := i.wordTrie.getRoot()
	for offset := 0; offset < len(query) && node != nil; {
		typed, rest := cutCharacter(query[offset:])
		addMatches(node, offset, rest)
		if next, afterNext := cutCharacter(rest); next != "" {
			addMatches(node, offset, next+typed+afterNext)
		}
		for _, child := range i.wordTrie.getChildren(node) {
			if offset == 0 && !isPlausibleFirstCharacter(child.character, typed) {
				break
			}
			addMatches(&child, offset+utf8.RuneLen(child.character), rest)
			addMatches(&child, offset+utf8.RuneLen(child.character), query[offset:])
		}
		node = i.wordTrie.findDescendant(node, typed)
		offset += len(typed)
	}
}

// isPlausibleFirstCharacter ends the walk over first characters, which sort as Latin, kana, kanji.
// Dropping a wrong first kanji finds the name anyway, because each kanji starts a word.
func isPlausibleFirstCharacter(intended rune, typed string) bool {
	return utf8.RuneLen(intended) <= len(typed) && intended <= 'ゖ'
}

func cutCharacter(text string) (first, rest string) {
	_, size := utf8.DecodeRuneInString(text)
	return text[:size], text[size:]
}
