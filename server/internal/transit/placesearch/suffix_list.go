package placesearch

import (
	"slices"
	"sort"
	"strings"
)

// suffix is the end of one spelling of a place's name.
type suffix struct {
	text        string
	place       int32
	isWholeName bool
}

// suffixList is sorted by text, so the suffixes that start with a query are adjacent.
type suffixList []suffix

func sortSuffixes(suffixes suffixList) suffixList {
	slices.SortFunc(suffixes, func(a, b suffix) int {
		if order := strings.Compare(a.text, b.text); order != 0 {
			return order
		}
		return int(a.place - b.place)
	})
	return slices.Clone(slices.Compact(suffixes))
}

// selectPrefix returns the suffixes that have prefix at byte offset. All of s must be equal before offset.
func (s suffixList) selectPrefix(offset int, prefix string) suffixList {
	s = s[sort.Search(len(s), func(index int) bool { return s[index].text[offset:] >= prefix }):]
	if len(s) == 0 || !strings.HasPrefix(s[0].text[offset:], prefix) {
		return nil
	}
	return s[:s.countPrefix(offset, prefix)]
}

// countPrefix is the length of selectPrefix for a list in which no suffix sorts before prefix.
func (s suffixList) countPrefix(offset int, prefix string) int {
	return sort.Search(len(s), func(index int) bool { return !strings.HasPrefix(s[index].text[offset:], prefix) })
}
