package gtfs

import (
	"math"
	"strings"

	"kinme.app/server/internal/routing"
)

// modeByRouteType holds the basic route types and, by their hundreds, the extended ones. Ferries,
// aerial lifts, flights and taxis have no mode in the app.
var modeByRouteType = map[int]routing.Mode{
	0:    routing.ModeTrain, // tram
	1:    routing.ModeTrain, // subway
	2:    routing.ModeTrain, // rail
	3:    routing.ModeBus,   // bus
	5:    routing.ModeTrain, // cable tram
	7:    routing.ModeTrain, // funicular
	11:   routing.ModeBus,   // trolleybus
	12:   routing.ModeTrain, // monorail
	100:  routing.ModeTrain, // railway
	200:  routing.ModeBus,   // coach
	300:  routing.ModeTrain, // suburban railway
	400:  routing.ModeTrain, // urban railway
	500:  routing.ModeTrain, // metro
	600:  routing.ModeTrain, // underground
	700:  routing.ModeBus,   // bus
	800:  routing.ModeBus,   // trolleybus
	900:  routing.ModeTrain, // tram
	1400: routing.ModeTrain, // funicular
}

func (l *loader) readRoutes(rows *table) {
	id, agency := rows.findColumn("route_id"), rows.findColumn("agency_id")
	shortName, longName := rows.findColumn("route_short_name"), rows.findColumn("route_long_name")
	routeType, color := rows.findColumn("route_type"), rows.findColumn("route_color")
	for rows.readRow() {
		rows.requireValues(id, routeType)
		route := Route{
			Agency:    l.resolveAgencyID(rows, agency),
			ShortName: l.parseName(rows, shortName, rows.getValue(id)),
			LongName:  l.parseName(rows, longName, rows.getValue(id)),
			Type:      rows.parseInteger(routeType, math.MaxInt16),
			Color:     parseColor(rows, color),
		}
		if route.Agency == None {
			rows.requireValues(agency)
		}
		if route.ShortName.IsZero() {
			rows.requireValues(longName)
		}
		if route.Mode = getMode(route.Type); route.Mode == "" && route.Type != None {
			rows.rejectValue(routeType, "is neither a bus nor a train, so the route and its trips are left out")
		}
		route.ID = l.routeIDs.defineID(rows, id, len(l.feed.Routes))
		if rows.isRowValid {
			l.feed.Routes = append(l.feed.Routes, route)
		}
	}
}

func getMode(routeType int) routing.Mode {
	if routeType >= 100 {
		routeType -= routeType % 100
	}
	return modeByRouteType[routeType]
}

func parseColor(rows *table, field column) string {
	digits := strings.ToUpper(strings.TrimPrefix(rows.getValue(field), "#"))
	if digits == "" {
		return ""
	}
	if len(digits) != len("RRGGBB") || strings.Trim(digits, "0123456789ABCDEF") != "" {
		rows.reportValue(field, "must be six hexadecimal digits")
		return ""
	}
	return "#" + digits
}
