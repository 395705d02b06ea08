package placesearch

import (
	"slices"
	"strings"
)

const (
	// categoryRadiusMeters is how far from Shimoda a beach can be and still match "Shimoda beach".
	categoryRadiusMeters = 8000
	// minNameBytes keeps the "es" of "beaches" from being read as a place's name.
	minNameBytes = 3
)

// keywordsByCategory holds what visitors call each routing.Place.POICategory.
var keywordsByCategory = map[string][]string{
	"aquarium":   {"aquarium", "aquariums", "水族館", "すいぞくかん"},
	"beach":      {"beach", "beaches", "ビーチ", "海水浴場", "砂浜"},
	"coast":      {"coast", "海岸"},
	"garden":     {"garden", "gardens", "庭園", "植物園"},
	"historic":   {"historic site", "historic sites", "史跡"},
	"hot_spring": {"hot spring", "hot springs", "onsen", "温泉", "おんせん"},
	"market":     {"market", "markets", "市場"},
	"museum":     {"museum", "museums", "博物館", "美術館", "ミュージアム"},
	"shrine":     {"shrine", "shrines", "jinja", "神社", "じんじゃ"},
	"temple":     {"temple", "temples", "お寺", "寺院"},
	"theme_park": {"theme park", "theme parks", "amusement park", "テーマパーク", "遊園地"},
	"viewpoint":  {"viewpoint", "viewpoints", "lookout", "展望台", "絶景"},
	"waterfall":  {"waterfall", "waterfalls", "滝"},
	"zoo":        {"zoo", "zoos", "動物園", "どうぶつえん"},
}

// categoryKeyword is a keyword, as splitWords spells it, with the places of its category.
type categoryKeyword struct {
	text   string
	places []int32
}

func (i *Index) listCategoryKeywords() []categoryKeyword {
	placesByCategory := map[string][]int32{}
	for placeIndex, place := range i.places {
		placesByCategory[place.POICategory] = append(placesByCategory[place.POICategory], int32(placeIndex))
	}
	var keywords []categoryKeyword
	for category, places := range placesByCategory {
		for _, keyword := range keywordsByCategory[category] {
			keywords = append(keywords, categoryKeyword{text: strings.Join(splitWords(keyword), ""), places: places})
		}
	}
	return keywords
}

// addCategoryMatches answers a query that is a category keyword, alone or beside a place's name.
func (i *Index) addCategoryMatches(results *ranking, query string) {
	for _, keyword := range i.categoryKeywords {
		name, hasKeyword := strings.CutSuffix(query, keyword.text)
		if !hasKeyword {
			name, hasKeyword = strings.CutPrefix(query, keyword.text)
		}
		switch {
		case name == "":
			for _, place := range keyword.places {
				results.addMatch(suffix{place: place}, matchWholeName)
			}
		case hasKeyword && len(name) >= minNameBytes:
			i.addPlacesNearName(results, keyword.places, name)
		}
	}
}

// addPlacesNearName adds those of places that are near the best match of name. If none is, it adds
// that match itself, because a query such as "Ito Onsen" also names the town.
func (i *Index) addPlacesNearName(results *ranking, places []int32, name string) {
	nameResults := newRanking(i.rankInputs, nil)
	i.addWordMatches(&nameResults, listSpellings([]string{name}))
	if len(nameResults.candidates) == 0 {
		return
	}
	namedPlace := nameResults.candidates[0].place
	nearbyPlaces := slices.DeleteFunc(slices.Clone(places), func(place int32) bool {
		return i.places[place].Position.DistanceMeters(i.places[namedPlace].Position) > categoryRadiusMeters
	})
	if len(nearbyPlaces) == 0 {
		nearbyPlaces = []int32{namedPlace}
	}
	for _, place := range nearbyPlaces {
		results.addMatch(suffix{place: place}, matchNearbyCategory)
	}
}
