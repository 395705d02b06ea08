package gtfs

import "slices"

const (
	agencyFile         = "agency.txt"
	stopsFile          = "stops.txt"
	routesFile         = "routes.txt"
	calendarFile       = "calendar.txt"
	calendarDatesFile  = "calendar_dates.txt"
	shapesFile         = "shapes.txt"
	tripsFile          = "trips.txt"
	stopTimesFile      = "stop_times.txt"
	fareAttributesFile = "fare_attributes.txt"
	fareRulesFile      = "fare_rules.txt"
)

// necessity says what a missing or unreadable file means for its feed.
type necessity int

const (
	// required files must exist and be readable.
	required necessity = iota
	// optional files must be readable if they exist, since journeys would be wrong without them.
	optional
	// supplementary files change no journey, so an unreadable one is only a problem.
	supplementary
)

type fileSchema struct {
	name        string
	necessity   necessity
	maxRowCount int
	read        func(*loader, *table)
	// requiredColumns is separated by spaces.
	requiredColumns string
}

// fileSchemas is in reading order: a file refers only to files above it.
var fileSchemas = []fileSchema{
	{
		name: "translations.txt", necessity: supplementary, maxRowCount: MaxRowCount, read: (*loader).readTranslations,
		requiredColumns: "translation",
	},
	{
		name: "feed_info.txt", necessity: supplementary, maxRowCount: MaxRowCount, read: (*loader).readFeedInfo,
		requiredColumns: "feed_publisher_name",
	},
	{
		name: "attributions.txt", necessity: supplementary, maxRowCount: MaxRowCount, read: (*loader).readAttributions,
		requiredColumns: "organization_name",
	},
	{
		name: agencyFile, necessity: required, maxRowCount: MaxRowCount, read: (*loader).readAgencies,
		requiredColumns: "agency_name",
	},
	{
		name: stopsFile, necessity: required, maxRowCount: MaxRowCount, read: (*loader).readStops,
		requiredColumns: "stop_id stop_name stop_lat stop_lon",
	},
	{
		name: routesFile, necessity: required, maxRowCount: MaxRowCount, read: (*loader).readRoutes,
		requiredColumns: "route_id route_type",
	},
	{
		name: calendarFile, necessity: optional, maxRowCount: MaxRowCount, read: (*loader).readCalendar,
		requiredColumns: "service_id monday tuesday wednesday thursday friday saturday sunday start_date end_date",
	},
	{
		name: calendarDatesFile, necessity: optional, maxRowCount: MaxRowCount, read: (*loader).readCalendarDates,
		requiredColumns: "service_id date exception_type",
	},
	{
		name: shapesFile, necessity: supplementary, maxRowCount: MaxLargeFileRowCount, read: (*loader).readShapes,
		requiredColumns: "shape_id shape_pt_lat shape_pt_lon shape_pt_sequence",
	},
	{
		name: tripsFile, necessity: required, maxRowCount: MaxRowCount, read: (*loader).readTrips,
		requiredColumns: "route_id service_id trip_id",
	},
	{
		name: stopTimesFile, necessity: required, maxRowCount: MaxLargeFileRowCount, read: (*loader).readStopTimes,
		requiredColumns: "trip_id arrival_time departure_time stop_id stop_sequence",
	},
	{
		name: "frequencies.txt", necessity: optional, maxRowCount: MaxRowCount, read: (*loader).readFrequencies,
		requiredColumns: "trip_id start_time end_time headway_secs",
	},
	{
		name: "transfers.txt", necessity: optional, maxRowCount: MaxRowCount, read: (*loader).readTransfers,
		requiredColumns: "transfer_type",
	},
	{
		name: fareAttributesFile, necessity: supplementary, maxRowCount: MaxRowCount, read: (*loader).readFares,
		requiredColumns: "fare_id price currency_type",
	},
	{
		name: fareRulesFile, necessity: supplementary, maxRowCount: MaxLargeFileRowCount, read: (*loader).readFareRules,
		requiredColumns: "fare_id",
	},
}

func isSupplementary(fileName string) bool {
	return slices.ContainsFunc(fileSchemas, func(schema fileSchema) bool {
		return schema.name == fileName && schema.necessity == supplementary
	})
}
