package placesearch

import (
	"math"
	"slices"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
)

// matchQuality orders the ways in which a query matches a name, best first.
type matchQuality uint8

const (
	matchWholeName matchQuality = iota
	matchWordStart
	matchInsideWord
	matchWholeNameTypo
	matchUnorderedWords
	matchWordStartTypo
)

func getKindRank(kind routing.PlaceKind) uint8 {
	switch kind {
	case routing.PlaceKindStation:
		return 0
	case routing.PlaceKindPOI:
		return 1
	}
	return 2
}

// candidate is a matching place. Its fields are in order of significance for the rank.
type candidate struct {
	quality         matchQuality
	kindRank        uint8
	squaredDistance float32
	isNameStart     bool
	place           int32
}

func (c *candidate) isBetterThan(other *candidate) bool {
	switch {
	case c.quality != other.quality:
		return c.quality < other.quality
	case c.kindRank != other.kindRank:
		return c.kindRank < other.kindRank
	case c.squaredDistance != other.squaredDistance:
		return c.squaredDistance < other.squaredDistance
	case c.isNameStart != other.isNameStart:
		return c.isNameStart
	}
	return c.place < other.place
}

// ranking keeps the best MaxResultCount distinct places of one search, best first.
type ranking struct {
	candidates []candidate
	rankInputs []rankInput
	origin     *geo.Point
	// longitudeScale is the length of a degree of longitude at origin, in degrees of latitude.
	longitudeScale float64
}

func newRanking(rankInputs []rankInput, origin *geo.Point) ranking {
	results := ranking{candidates: make([]candidate, 0, MaxResultCount), rankInputs: rankInputs}
	if origin != nil && origin.IsValid() {
		results.origin, results.longitudeScale = origin, math.Cos(origin.Lat*math.Pi/180)
	}
	return results
}

func (r *ranking) isFull() bool {
	return len(r.candidates) == MaxResultCount
}

// hasMatch reports whether a place matches with quality or better.
func (r *ranking) hasMatch(quality matchQuality) bool {
	return len(r.candidates) > 0 && r.candidates[0].quality <= quality
}

// addSuffixes adds suffixes whose first matchLength bytes match the query.
func (r *ranking) addSuffixes(suffixes suffixList, matchLength int, wholeNameQuality, partialQuality matchQuality) {
	for _, match := range suffixes {
		if match.isWholeName && len(match.text) == matchLength {
			r.addMatch(match, wholeNameQuality)
		} else {
			r.addMatch(match, partialQuality)
		}
	}
}

func (r *ranking) addMatch(match suffix, quality matchQuality) {
	input := &r.rankInputs[match.place]
	added := candidate{quality: quality, kindRank: input.kindRank, isNameStart: match.isWholeName, place: match.place}
	if r.origin != nil {
		north, east := input.position.Lat-r.origin.Lat, (input.position.Lng-r.origin.Lng)*r.longitudeScale
		added.squaredDistance = float32(north*north + east*east)
	}
	if r.isFull() && !added.isBetterThan(&r.candidates[MaxResultCount-1]) {
		return
	}
	index := slices.IndexFunc(r.candidates, func(existing candidate) bool { return existing.place == added.place })
	if index < 0 {
		r.candidates = r.candidates[:min(len(r.candidates)+1, MaxResultCount)]
		index = len(r.candidates) - 1
	} else if !added.isBetterThan(&r.candidates[index]) {
		return
	}
	for ; index > 0 && added.isBetterThan(&r.candidates[index-1]); index-- {
		r.candidates[index] = r.candidates[index-1]
	}
	r.candidates[index] = added
}
