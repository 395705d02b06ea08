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

// selectPrefix returns the suffixes that start with prefix.
func (s suffixList) selectPrefix(prefix string) suffixList {
	s = s[sort.Search(len(s), func(index int) bool { return s[index].text >= prefix }):]
	return s[:sort.Search(len(s), func(index int) bool { return !strings.HasPrefix(s[index].text, prefix) })]
}
