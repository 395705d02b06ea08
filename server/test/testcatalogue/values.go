// Package testcatalogue provides valid catalogue values for tests. A New function returns a value
// that a test may change first, and a Save function stores one.
package testcatalogue

import (
	"time"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/routing"
)

// DiscountCode is the code of NewDiscountPOI's offer.
const DiscountCode = "KINME-ROPEWAY"

// NewRectangle returns the polygon between two opposite corners.
func NewRectangle(southWest, northEast geo.Point) geo.Polygon {
	southEast := geo.Point{Lat: southWest.Lat, Lng: northEast.Lng}
	northWest := geo.Point{Lat: northEast.Lat, Lng: southWest.Lng}
	return geo.NewPolygon(southWest, southEast, northEast, northWest)
}

// NewArea returns the whole peninsula for catalogue.AreaWide, and otherwise its east coast.
func NewArea(id catalogue.AreaID) catalogue.Area {
	name, southWest := locale.Text{En: "Izu East", Ja: "伊豆イースト"}, geo.Point{Lat: 34.6, Lng: 138.93}
	if id == catalogue.AreaWide {
		name, southWest = locale.Text{En: "Izu Wide", Ja: "伊豆ワイド"}, geo.Point{Lat: 34.5, Lng: 138.7}
	}
	return catalogue.Area{ID: id, Name: name, Polygon: NewRectangle(southWest, geo.Point{Lat: 35.2, Lng: 139.2})}
}

// NewProduct returns an active wide-area pass for trains and buses at ¥4,300.
func NewProduct() catalogue.Product {
	return catalogue.Product{
		Code:     "wide",
		Name:     locale.Text{En: "Izu Wide", Ja: "伊豆ワイド"},
		AreaID:   catalogue.AreaWide,
		Modes:    []routing.Mode{routing.ModeBus, routing.ModeTrain},
		PriceJPY: 4300,
		Active:   true,
	}
}

// NewTicketPOI returns a published aquarium that sells tickets at ¥2,400 and opens every day.
func NewTicketPOI() catalogue.POI {
	return catalogue.POI{
		Name:           locale.Text{En: "Shimoda Aquarium", Ja: "下田海中水族館"},
		Reading:        "しもだかいちゅうすいぞくかん",
		Locality:       locale.Text{En: "Shimoda", Ja: "下田市"},
		Category:       "aquarium",
		Position:       geo.Point{Lat: 34.6655, Lng: 138.9460},
		Kind:           catalogue.POIKindTicket,
		TicketPriceJPY: 2400,
		Published:      true,
	}
}

// NewDiscountPOI returns a published ropeway whose offer is valid through 2027-05-31.
func NewDiscountPOI() catalogue.POI {
	return catalogue.POI{
		Name:     locale.Text{En: "Shimoda Ropeway", Ja: "下田ロープウェイ"},
		Category: "viewpoint",
		Position: geo.Point{Lat: 34.6786, Lng: 138.9457},
		Kind:     catalogue.POIKindDiscount,
		Discount: &catalogue.Discount{
			Code:       DiscountCode,
			Text:       locale.Text{En: "10% off", Ja: "10%割引"},
			ValidUntil: clock.NewDate(2027, time.May, 31),
		},
		Published: true,
	}
}

// NewStation returns a bike station.
func NewStation() catalogue.Station {
	return catalogue.Station{
		OperatorID: catalogue.MobilityOperatorBikeA,
		Name:       locale.Text{En: "Ito Station", Ja: "伊東駅前"},
		Position:   geo.Point{Lat: 34.9749, Lng: 139.0922},
		WebsiteURL: "https://bike.example/stations/1",
	}
}

// NewOperator returns an operator with a complete seller.
func NewOperator() catalogue.Operator {
	return catalogue.Operator{
		Seller: catalogue.Seller{
			Name:               locale.Text{En: "Kinme Travel Co., Ltd.", Ja: "株式会社キンメトラベル"},
			RegistrationNumber: "T1234567890123",
			Address:            locale.Text{En: "1-1 Higashihongo, Shimoda", Ja: "静岡県下田市東本郷1-1"},
			Phone:              "0558-00-0000",
			Email:              "support@kinme.example",
		},
		Terms: locale.Text{En: "Terms of use", Ja: "利用規約"},
	}
}
