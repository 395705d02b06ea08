package placesearch_test

import (
	"fmt"
	"testing"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/placesearch"
	"kinme.app/server/test/assert"
)

func createPlace(id string, kind routing.PlaceKind, japanese, english, reading string, lat float64) routing.Place {
	name := locale.Text{En: english, Ja: japanese}.WithFallback()
	return routing.Place{ID: id, Kind: kind, Name: name, Reading: reading, Position: geo.Point{Lat: lat, Lng: 139}}
}

var izuIndex = placesearch.NewIndex([]routing.Place{
	createPlace("atami-bus", routing.PlaceKindBusStop, "熱海駅", "Atami Sta.", "あたみえき", 35.10),
	createPlace("atami-castle", routing.PlaceKindPOI, "熱海城", "Atami Castle", "", 35.08),
	createPlace("atami", routing.PlaceKindStation, "熱海", "Atami", "あたみ", 35.10),
	createPlace("jogasaki", routing.PlaceKindStation, "城ヶ崎海岸", "Jōgasaki-Kaigan", "じょうがさきかいがん", 34.89),
	createPlace("shimoda", routing.PlaceKindStation, "伊豆急下田", "Izukyū-Shimoda", "いずきゅうしもだ", 34.68),
	createPlace("shuzenji", routing.PlaceKindStation, "修善寺駅", "Shuzenji Station", "シュゼンジエキ", 34.98),
	createPlace("shuzenji-onsen", routing.PlaceKindBusStop, "修善寺", "Shuzenji", "しゅぜんじ", 34.97),
	createPlace("shimoda-hall", routing.PlaceKindBusStop, "下田市役所", "Shimoda City Hall", "", 34.68),
	createPlace("ito-hall", routing.PlaceKindBusStop, "伊東市役所", "Ito City Hall", "", 34.96),
	createPlace("omuro", routing.PlaceKindPOI, "大室山", "Mt. Ōmuro", "", 34.90),
	createPlace("shirahama", routing.PlaceKindPOI, "白浜大浜海岸", "Shirahama Ohama Beach", "", 34.69),
	createPlace("tsuchiya", routing.PlaceKindBusStop, "土屋新橋八丁", "", "つちやしんばしはっちょう", 34.70),
})

func searchIDs(index *placesearch.Index, query routing.PlaceQuery) []string {
	var ids []string
	for _, place := range index.SearchPlaces(query) {
		ids = append(ids, place.ID)
	}
	return ids
}

func assertFirstResult(t *testing.T, expectedID string, texts ...string) {
	t.Helper()
	for _, text := range texts {
		if ids := searchIDs(izuIndex, routing.PlaceQuery{Text: text}); len(ids) == 0 || ids[0] != expectedID {
			t.Errorf("SearchPlaces(%q) = %v, expected %s first", text, ids, expectedID)
		}
	}
}

func TestSearchFindsOnePlaceInEveryScript(t *testing.T) {
	assertFirstResult(t, "jogasaki", "Jogasaki", "Jōgasaki", "じょうがさき", "ｼﾞｮｳｶﾞｻｷ", "城ヶ崎", "城ケ崎", "城が崎")
}

func TestSearchIgnoresWidthCaseAndHyphens(t *testing.T) {
	assertFirstResult(t, "shimoda", "ＩＺＵＫＹＵ　ＳＨＩＭＯＤＡ", "izukyushimoda", "izu-kyu shimoda", " Izukyû–Shimoda ")
}

func TestSearchDerivesRomajiFromReading(t *testing.T) {
	assertFirstResult(t, "tsuchiya", "tsuchiya shimbashi hatcho", "tutiya sinbasi hattyou")
}

func TestSearchFindsEnglishNameByKana(t *testing.T) {
	assertFirstResult(t, "omuro", "おおむろ")
}

func TestSearchFindsStationWithWordForStation(t *testing.T) {
	assertFirstResult(t, "atami", "Atami station", "atami stat", "Atami Sta.", "atami stn", "atami eki", "熱海駅", "あたみえき")
}

func TestSearchFindsStationWithoutWordForStation(t *testing.T) {
	assertFirstResult(t, "shuzenji", "Shuzenji", "修善寺", "しゅぜんじ")
}

func TestSearchFindsStationWithJRPrefix(t *testing.T) {
	assertFirstResult(t, "atami", "JR Atami Station", "ＪＲ熱海駅")
}

func TestSearchMatchesEachPrefixWhileTyping(t *testing.T) {
	for _, name := range []string{"shuzenji station", "syuzenzi", "しゅぜんじえき"} {
		characters := []rune(name)
		for length := 3; length <= len(characters); length++ {
			assertFirstResult(t, "shuzenji", string(characters[:length]))
		}
	}
}

func TestSearchMatchesInsideReading(t *testing.T) {
	assertFirstResult(t, "tsuchiya", "しんばし", "shinbashi")
}

func TestSearchMatchesWordsInAnyOrder(t *testing.T) {
	assertFirstResult(t, "shirahama", "shirahama beach", "beach shirahama", "白浜海岸")
}

func TestSearchExpandsAbbreviations(t *testing.T) {
	assertFirstResult(t, "omuro", "Mount Omuro", "mt omuro")
}

func TestSearchToleratesOneTypo(t *testing.T) {
	assertFirstResult(t, "shuzenji", "shuzenki", "shzenji", "shuzxenji", "shuznej", "xhuzenji", "しゅぱんじ", "修禅寺", "終善寺")
}

func TestSearchMatchesNothing(t *testing.T) {
	for name, text := range map[string]string{
		"two typos":             "shozenki",
		"typo in a short query": "atx",
		"empty text":            "",
		"only punctuation":      " -・ー ",
		"invalid UTF-8":         "\xff\xfe",
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, searchIDs(izuIndex, routing.PlaceQuery{Text: text}), nil)
		})
	}
}

func TestSearchRanksStationFirstByLaterWord(t *testing.T) {
	assertFirstResult(t, "shimoda", "shimoda", "下田", "Shimoda station", "下田駅")
}

func TestSearchRanksNearerPlaceFirst(t *testing.T) {
	nearShimoda := searchIDs(izuIndex, routing.PlaceQuery{Text: "city hall", Position: &geo.Point{Lat: 34.7, Lng: 139}})
	nearIto := searchIDs(izuIndex, routing.PlaceQuery{Text: "city hall", Position: &geo.Point{Lat: 35, Lng: 139}})

	assert.Equal(t, nearShimoda, []string{"shimoda-hall", "ito-hall"})
	assert.Equal(t, nearIto, []string{"ito-hall", "shimoda-hall"})
}

func TestSearchRanksWholeNameAboveStationPrefix(t *testing.T) {
	index := placesearch.NewIndex([]routing.Place{
		createPlace("station", routing.PlaceKindStation, "川奈口", "Kawanaguchi", "", 35),
		createPlace("bus-stop", routing.PlaceKindBusStop, "川奈", "Kawana", "", 35),
	})

	assert.Equal(t, searchIDs(index, routing.PlaceQuery{Text: "kawana"}), []string{"bus-stop", "station"})
}

func TestSearchKeepsNearestTenOfManyMatches(t *testing.T) {
	var places []routing.Place
	for number := range 50 {
		lat := 34 + float64(number)/100
		places = append(places, createPlace(fmt.Sprint(number), routing.PlaceKindBusStop, "温泉", "Onsen", "おんせん", lat))
	}
	index := placesearch.NewIndex(places)

	actual := searchIDs(index, routing.PlaceQuery{Text: "on", Position: &geo.Point{Lat: 35, Lng: 139}})

	assert.Equal(t, actual, []string{"49", "48", "47", "46", "45", "44", "43", "42", "41", "40"})
}

func FuzzPlaceIsFoundByItsName(f *testing.F) {
	f.Add("Jōgasaki-Kaigan Sta.", "jogasaki")
	f.Add("城ヶ崎海岸駅", "ｼﾞｮｳｶﾞｻｷ")
	f.Add("っゃー", "\xff")
	f.Fuzz(func(t *testing.T, name, otherText string) {
		name = "a" + name
		index := placesearch.NewIndex([]routing.Place{createPlace("only", routing.PlaceKindStation, name, "", otherText, 35)})

		assert.Equal(t, searchIDs(index, routing.PlaceQuery{Text: name}), []string{"only"})
		if ids := searchIDs(index, routing.PlaceQuery{Text: otherText + name}); len(ids) > 1 {
			t.Errorf("SearchPlaces returned duplicates: %v", ids)
		}
	})
}
