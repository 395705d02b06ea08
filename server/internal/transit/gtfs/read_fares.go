package gtfs

import "strings"

const maxPriceJPY = 1_000_000

func (l *loader) readFares(rows *table) {
	id, agency := rows.findColumn("fare_id"), rows.findColumn("agency_id")
	price, currency := rows.findColumn("price"), rows.findColumn("currency_type")
	for rows.readRow() {
		fare := Fare{PriceJPY: None}
		if strings.EqualFold(rows.getValue(currency), "JPY") {
			rows.requireValues(price)
			fare.PriceJPY = rows.parseInteger(price, maxPriceJPY)
		} else {
			rows.reportValue(currency, "must be JPY")
		}
		// A fare without a price stays, so that its rides are unknown instead of matching another fare.
		rows.isRowValid = true

		rows.requireValues(id)
		fare.Agency = l.resolveAgencyID(rows, agency)
		fare.ID = l.fareIDs.defineID(rows, id, len(l.feed.Fares))
		if rows.isRowValid {
			l.feed.Fares = append(l.feed.Fares, fare)
		}
	}
}

func (l *loader) readFareRules(rows *table) {
	fareID, route, contains := rows.findColumn("fare_id"), rows.findColumn("route_id"), rows.findColumn("contains_id")
	origin, destination := rows.findColumn("origin_id"), rows.findColumn("destination_id")
	l.feed.FareRules = make([]FareRule, 0, rows.estimateRowCount())
	for rows.readRow() {
		rule := FareRule{
			Fare:        l.fareIDs.resolveID(rows, fareID),
			Route:       l.routeIDs.resolveID(rows, route),
			Origin:      l.zoneIDs.resolveID(rows, origin),
			Destination: l.zoneIDs.resolveID(rows, destination),
			// Leaving out the row of an unknown zone would make its fare match rides through fewer zones.
			Contains: l.internZone(rows.parseText(contains)),
		}
		if rule.Fare == None {
			rows.requireValues(fareID)
		} else {
			l.feed.Fares[rule.Fare].HasRules = true
		}
		if rows.isRowValid {
			l.feed.FareRules = append(l.feed.FareRules, rule)
		}
	}
}
