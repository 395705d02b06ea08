// Package placesearch finds stops and points of interest by name, in kanji, kana, romaji or English.
package placesearch

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"kinme.app/server/internal/routing"
)

// Index is an immutable search index. It is safe for concurrent use.
type Index struct {
	// places is in order of name length, which settles ties in rank.
	places []routing.Place
	// rankInputs and texts are parallel to places. A text joins all spellings of a place's names.
	rankInputs []rankInput
	texts      []string
	// wordSuffixes holds each name from each of its words on, and syllableSuffixes from each syllable on.
	wordSuffixes     suffixList
	syllableSuffixes suffixList
	// wordTrie indexes wordSuffixes.
	wordTrie         *trie
	categoryKeywords []categoryKeyword
}

// NewIndex indexes a copy of places.
func NewIndex(places []routing.Place) *Index {
	index := &Index{places: slices.Clone(places)}
	slices.SortFunc(index.places, func(a, b routing.Place) int {
		return cmp.Or(cmp.Compare(len(a.Name.Ja), len(b.Name.Ja)), strings.Compare(a.ID, b.ID))
	})
	for placeIndex, place := range index.places {
		var spellings []string
		for _, words := range listNames(place) {
			spellings = append(spellings, index.addName(int32(placeIndex), words)...)
		}
		index.texts = append(index.texts, strings.Join(spellings, " "))
		index.rankInputs = append(index.rankInputs, newRankInput(place))
	}
	index.wordSuffixes = sortSuffixes(index.wordSuffixes)
	index.syllableSuffixes = sortSuffixes(index.syllableSuffixes)
	index.wordTrie = newTrie(index.wordSuffixes)
	index.categoryKeywords = index.listCategoryKeywords()
	return index
}

// addName indexes one name of a place, and returns its spellings.
func (i *Index) addName(placeIndex int32, words []string) []string {
	spellings := listSpellings(words)
	for _, spelling := range spellings {
		i.wordSuffixes = append(i.wordSuffixes, suffix{text: spelling, place: placeIndex, isWholeName: true})
	}
	for start := 1; start < len(words); start++ {
		for _, spelling := range listSpellings(words[start:]) {
			i.wordSuffixes = append(i.wordSuffixes, suffix{text: spelling, place: placeIndex})
		}
	}
	phonetic := spellings[len(spellings)-1]
	for start := 1; start+minSyllableQueryLength <= len(phonetic); start++ {
		if previous := phonetic[start-1]; (isVowel(previous) || previous == 'n') && phonetic[start] < utf8.RuneSelf {
			i.syllableSuffixes = append(i.syllableSuffixes, suffix{text: phonetic[start:], place: placeIndex})
		}
	}
	return spellings
}

// listNames returns the words of each name under which place is found.
func listNames(place routing.Place) [][]string {
	var names [][]string
	for _, name := range slices.Compact([]string{place.Name.En, place.Name.Ja, place.Reading}) {
		if words := splitWords(name); len(words) > 0 {
			names = append(names, listNameVariants(place, words)...)
		}
	}
	return names
}
