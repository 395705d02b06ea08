// Package placesearch finds stops and points of interest by name, in kanji, kana, romaji or English.
package placesearch

import (
	"cmp"
	"slices"
	"strings"
	"unicode/utf8"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
)

// stationSuffixes are the words for "station", as splitWords returns them.
var stationSuffixes = []string{"station", "駅", "えき"}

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
}

// rankInput is the part of a place that ranking reads, apart from the rest for cache locality.
type rankInput struct {
	position geo.Point
	kindRank uint8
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
		index.rankInputs = append(index.rankInputs, rankInput{place.Position, getKindRank(place.Kind)})
	}
	index.wordSuffixes = sortSuffixes(index.wordSuffixes)
	index.syllableSuffixes = sortSuffixes(index.syllableSuffixes)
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
		words := splitWords(name)
		if len(words) == 0 {
			continue
		}
		names = append(names, words)
		if place.Kind == routing.PlaceKindStation {
			names = append(names, listStationNames(words)...)
		}
	}
	return names
}

// listStationNames returns a station's name without a word for "station" and with each of them. The
// suffix joins the last word, or else the query "s" would match every station.
func listStationNames(words []string) [][]string {
	leadingWords, lastWord := words[:len(words)-1], words[len(words)-1]
	for _, stationSuffix := range stationSuffixes {
		lastWord = strings.TrimSuffix(lastWord, stationSuffix)
	}
	if lastWord == "" {
		if len(leadingWords) == 0 {
			return nil
		}
		return listStationNames(leadingWords)
	}
	names := [][]string{append(slices.Clone(leadingWords), lastWord)}
	for _, stationSuffix := range stationSuffixes {
		names = append(names, append(slices.Clone(leadingWords), lastWord+stationSuffix))
	}
	return names
}
