package placesearch

import (
	"cmp"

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
	matchNearbyCategory
	matchWordStartTypo
)

// distanceWeightByPOIKind makes a venue with tickets or a discount count as nearer, since those are
// the attractions that visitors search for by name.
var distanceWeightByPOIKind = map[string]float64{"ticket": 0.8, "discount": 0.9}

// rankInput is the part of a place that ranking reads, apart from the rest for cache locality.
type rankInput struct {
	position       geo.Point
	distanceWeight float64
	kindRank       uint8
}

func newRankInput(place routing.Place) rankInput {
	distanceWeight := cmp.Or(distanceWeightByPOIKind[place.POIKind], 1)
	return rankInput{position: place.Position, distanceWeight: distanceWeight, kindRank: getKindRank(place)}
}

func getKindRank(place routing.Place) uint8 {
	switch {
	case place.Kind == routing.PlaceKindStation:
		return 0
	case isBusTerminal(place):
		return 1
	case place.Kind == routing.PlaceKindPOI:
		return 2
	}
	return 3
}

// candidate is a matching place. Its fields are in order of significance for the rank.
type candidate struct {
	quality          matchQuality
	kindRank         uint8
	isNameStart      bool
	weightedDistance float32
	place            int32
}

func (c *candidate) isBetterThan(other *candidate) bool {
	switch {
	case c.quality != other.quality:
		return c.quality < other.quality
	case c.kindRank != other.kindRank:
		return c.kindRank < other.kindRank
	case c.isNameStart != other.isNameStart:
		return c.isNameStart
	case c.weightedDistance != other.weightedDistance:
		return c.weightedDistance < other.weightedDistance
	}
	return c.place < other.place
}
