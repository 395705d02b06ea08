package backoffice

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/importer"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/csvtable"
	"kinme.app/server/internal/locale"
)

var (
	poiColumns = append(listPlaceColumns("下田海中水族館", "Shimoda Aquarium", "34.6655", "138.946"),
		requireColumn(newColumn("category", "category", "カテゴリー", "aquarium", "カテゴリ", "分類")),
		newColumn("reading", "reading", "よみがな", "しもだかいちゅうすいぞくかん", "name_kana", "名称カナ", "ふりがな"),
		newColumn("locality.ja", "locality_ja", "市町", "下田市", "locality", "municipality", "市区町村名"),
		newColumn("locality.en", "locality_en", "市町（英語）", "Shimoda"),
		newColumn("description.ja", "description_ja", "説明", "入り江に浮かぶ水族館です。", "description"),
		newColumn("description.en", "description_en", "説明（英語）", "An aquarium that floats in a cove."),
		newColumn("weeklyHours.monday", "monday", "月曜", "9:00-16:30", "mon", "月", "月曜日"),
		newColumn("weeklyHours.tuesday", "tuesday", "火曜", "", "tue", "火", "火曜日"),
		newColumn("weeklyHours.wednesday", "wednesday", "水曜", "9:00-16:30", "wed", "水", "水曜日"),
		newColumn("weeklyHours.thursday", "thursday", "木曜", "9:00-16:30", "thu", "木", "木曜日"),
		newColumn("weeklyHours.friday", "friday", "金曜", "9:00-16:30", "fri", "金", "金曜日"),
		newColumn("weeklyHours.saturday", "saturday", "土曜", "9:00-17:00, 18:00-20:00", "sat", "土", "土曜日"),
		newColumn("weeklyHours.sunday", "sunday", "日曜", "9:00-17:00", "sun", "日", "日曜日"),
		newColumn("closedDates", "closed_dates", "臨時休業日", "2027-12-30, 2027-12-31"),
		newColumn("hours.ja", "hours_ja", "営業時間の案内", "9:00〜16:30（火曜休み）", "hours", "営業時間"),
		newColumn("hours.en", "hours_en", "営業時間の案内（英語）", "9:00 – 16:30, closed on Tuesdays"),
		newColumn("ticketPriceJpy", "ticket_price", "チケット価格", "2400", "ticket_price_jpy"),
		newColumn("discount.text.ja", "discount_text_ja", "特典の内容", ""),
		newColumn("discount.text.en", "discount_text_en", "特典の内容（英語）", ""),
		newColumn("discount.code", "discount_code", "割引コード", ""),
		newColumn("discount.validUntil", "discount_valid_until", "特典の有効期限", ""),
		newColumn("published", "published", "公開", "true"),
	)
	stationColumns = append(listPlaceColumns("伊東駅前", "Ito Station", "34.9749", "139.0922"),
		requireColumn(newColumn("websiteUrl", "url", "URL", "https://bike.example/stations/1",
			"website", "website_url", "rental_url", "リンク")),
	)
)

// newColumn returns the column for the form input inputName.
func newColumn(inputName, englishHeader, japaneseHeader, example string, aliases ...string) csvtable.Column {
	header := locale.Text{En: englishHeader, Ja: japaneseHeader}
	return csvtable.Column{Name: inputName, Header: header, Aliases: aliases, Example: example}
}

func requireColumn(column csvtable.Column) csvtable.Column {
	column.IsRequired = true
	return column
}

func listPlaceColumns(exampleNameJa, exampleNameEn, exampleLat, exampleLng string) []csvtable.Column {
	return []csvtable.Column{
		newColumn("name.ja", "name_ja", "名称", exampleNameJa, "name", "名前", "名称（日本語）"),
		newColumn("name.en", "name_en", "名称（英語）", exampleNameEn, "英語名"),
		requireColumn(newColumn("position.lat", "lat", "緯度", exampleLat, "latitude")),
		requireColumn(newColumn("position.lng", "lng", "経度", exampleLng, "lon", "long", "longitude")),
	}
}

func (s *server) newPOIImport() csvImport[catalogue.POI] {
	return csvImport[catalogue.POI]{
		server:      s,
		section:     "pois",
		subjectType: "poi",
		format: importer.Format[catalogue.POI]{
			Columns: poiColumns,
			NewForm: newPOIForm,
			GetIdentity: func(poi catalogue.POI) importer.Identity {
				return importer.Identity{Name: poi.Name, Position: poi.Position}
			},
		},
		defaults: defaultPOI,
		listStoredItems: func(ctx context.Context, _ catalogue.POI) ([]catalogue.POI, error) {
			return s.Catalogue.ListPOIs(ctx)
		},
		setID:     func(poi *catalogue.POI, id uuid.UUID) { poi.ID = id },
		saveItems: s.Catalogue.SavePOIs,
	}
}

func (s *server) newStationImport() csvImport[catalogue.Station] {
	return csvImport[catalogue.Station]{
		server:      s,
		section:     "stations",
		subjectType: "station",
		format: importer.Format[catalogue.Station]{
			Columns: stationColumns,
			NewForm: func(station *catalogue.Station) *form.Form { return form.New(listStationFields(station)...) },
			GetIdentity: func(station catalogue.Station) importer.Identity {
				return importer.Identity{Name: station.Name, Position: station.Position}
			},
		},
		listSharedFields: func(ctx context.Context, defaults *catalogue.Station) ([]*form.Field, error) {
			partners, err := s.Catalogue.ListMobilityOperators(ctx)
			return []*form.Field{bindPartner(&defaults.OperatorID, partners)}, err
		},
		listStoredItems: func(ctx context.Context, defaults catalogue.Station) ([]catalogue.Station, error) {
			stations, err := s.Catalogue.ListStations(ctx)
			hasOtherPartner := func(station catalogue.Station) bool { return station.OperatorID != defaults.OperatorID }
			return slices.DeleteFunc(stations, hasOtherPartner), err
		},
		setID:     func(station *catalogue.Station, id uuid.UUID) { station.ID = id },
		saveItems: s.Catalogue.SaveStations,
	}
}
