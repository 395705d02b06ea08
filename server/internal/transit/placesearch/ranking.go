package placesearch

import (
	"math"
	"slices"

	"kinme.app/server/internal/geo"
)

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

// getDistanceDegrees is the same for every position when the query has no origin.
func (r *ranking) getDistanceDegrees(position geo.Point) float64 {
	if r.origin == nil {
		return 1
	}
	north, east := position.Lat-r.origin.Lat, (position.Lng-r.origin.Lng)*r.longitudeScale
	return math.Sqrt(north*north + east*east)
}

func (r *ranking) addMatch(match suffix, quality matchQuality) {
	input := &r.rankInputs[match.place]
	added := candidate{quality: quality, kindRank: input.kindRank, isNameStart: match.isWholeName, place: match.place}
	added.weightedDistance = float32(r.getDistanceDegrees(input.position) * input.distanceWeight)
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
