package placesearch

import (
	"slices"
	"strings"

	"kinme.app/server/internal/routing"
)

// MaxResultCount limits the result of a search.
const MaxResultCount = 10

// minSyllableQueryLength is the number of letters from which a query also matches inside a word.
const minSyllableQueryLength = 3

// SearchPlaces returns the best matches of query, best first. Text without a letter or digit matches nothing.
func (i *Index) SearchPlaces(query routing.PlaceQuery) []routing.Place {
	words := splitWords(query.Text)
	if len(words) == 0 {
		return nil
	}
	// Guidebooks write "JR Atami Station" and "the Jogasaki Coast", where names have neither word.
	if len(words) > 1 && (words[0] == "jr" || words[0] == "the") {
		words = words[1:]
	}
	results := newRanking(i.rankInputs, query.Position)
	spellings := listSpellings(words)
	i.addWordMatches(&results, spellings)
	i.addCategoryMatches(&results, spellings[0])
	if phonetic := spellings[len(spellings)-1]; len(phonetic) >= minSyllableQueryLength && !results.isFull() {
		results.addSuffixes(i.syllableSuffixes.selectPrefix(phonetic), len(phonetic), matchInsideWord, matchInsideWord)
	}
	if !results.hasMatch(matchWordStart) {
		i.addUnorderedMatches(&results, words)
		for _, spelling := range spellings {
			i.addTypoMatches(&results, spelling)
		}
	}
	places := make([]routing.Place, len(results.candidates))
	for index, result := range results.candidates {
		places[index] = i.places[result.place]
	}
	return places
}

func (i *Index) selectWordSuffixes(prefix string) suffixList {
	return i.wordTrie.selectSuffixes(i.wordTrie.getRoot(), prefix)
}

// addWordMatches adds the places with a word that starts with one of spellings.
func (i *Index) addWordMatches(results *ranking, spellings []string) {
	for _, spelling := range spellings {
		results.addSuffixes(i.selectWordSuffixes(spelling), len(spelling), matchWholeName, matchWordStart)
	}
}

// addUnorderedMatches adds the places whose names hold all of words, in any order.
func (i *Index) addUnorderedMatches(results *ranking, words []string) {
	if len(words) < 2 {
		return
	}
	var rarestWordMatches suffixList
	phoneticWords := make([]string, len(words))
	for index, word := range words {
		phoneticWords[index] = spellPhonetically(word)
		matches := i.selectWordSuffixes(phoneticWords[index])
		if index == 0 || len(matches) < len(rarestWordMatches) {
			rarestWordMatches = matches
		}
	}
	for _, match := range rarestWordMatches {
		isMissing := func(word string) bool { return !strings.Contains(i.texts[match.place], word) }
		if !slices.ContainsFunc(phoneticWords, isMissing) {
			results.addMatch(match, matchUnorderedWords)
		}
	}
}
