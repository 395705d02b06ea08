package placesearch

import (
	"regexp"
	"slices"
	"strings"

	"kinme.app/server/internal/routing"
)

// The words for "station" and "bus terminal", as splitWords spells them.
var (
	stationSuffixes  = []string{"station", "駅", "えき"}
	terminalSuffixes = slices.Concat(stationSuffixes, []string{"busterminal", "busstation", "ばすたみなる"})
)

// terminalNamePattern matches the Japanese name of a station's own bus stop, or of a bus terminal.
// A 道の駅 is a rest area.
var terminalNamePattern = regexp.MustCompile(`([^の]駅前?|ターミナル|バスセンター)$`)

func isBusTerminal(place routing.Place) bool {
	return place.Kind == routing.PlaceKindBusStop && terminalNamePattern.MatchString(place.Name.Ja)
}

// listNameVariants returns the names under which place is found, given the words of one name.
func listNameVariants(place routing.Place, words []string) [][]string {
	baseName := trimStationSuffix(words)
	switch {
	case place.Kind == routing.PlaceKindStation:
		return append(appendSuffixes(baseName, stationSuffixes), baseName)
	case isBusTerminal(place) && !slices.Equal(baseName, words):
		// The name without a suffix is left to the railway station.
		return appendSuffixes(baseName, terminalSuffixes)
	}
	return [][]string{words}
}

func trimStationSuffix(words []string) []string {
	leadingWords, lastWord := words[:len(words)-1], words[len(words)-1]
	for _, stationSuffix := range stationSuffixes {
		stem, hasSuffix := strings.CutSuffix(lastWord, stationSuffix)
		switch {
		case hasSuffix && stem != "":
			return append(slices.Clone(leadingWords), stem)
		case hasSuffix && len(leadingWords) > 0:
			return leadingWords
		}
	}
	return words
}

// appendSuffixes joins each suffix to the last word, or else the query "s" would match every station.
func appendSuffixes(words, suffixes []string) [][]string {
	names := make([][]string, len(suffixes))
	for index, suffix := range suffixes {
		names[index] = slices.Clone(words)
		names[index][len(words)-1] += suffix
	}
	return names
}
