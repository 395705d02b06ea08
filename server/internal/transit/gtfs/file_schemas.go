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
	{"translations.txt", supplementary, MaxRowCount, (*loader).readTranslations, "translation"},
	{"feed_info.txt", supplementary, MaxRowCount, (*loader).readFeedInfo, "feed_publisher_name"},
	{"attributions.txt", supplementary, MaxRowCount, (*loader).readAttributions, "organization_name"},
	{agencyFile, required, MaxRowCount, (*loader).readAgencies, "agency_name"},
	{stopsFile, required, MaxRowCount, (*loader).readStops, "stop_id stop_name stop_lat stop_lon"},
	{routesFile, required, MaxRowCount, (*loader).readRoutes, "route_id route_type"},
	{
		calendarFile, optional, MaxRowCount, (*loader).readCalendar,
		"service_id monday tuesday wednesday thursday friday saturday sunday start_date end_date",
	},
	{calendarDatesFile, optional, MaxRowCount, (*loader).readCalendarDates, "service_id date exception_type"},
	{
		shapesFile, supplementary, MaxLargeFileRowCount, (*loader).readShapes,
		"shape_id shape_pt_lat shape_pt_lon shape_pt_sequence",
	},
	{tripsFile, required, MaxRowCount, (*loader).readTrips, "route_id service_id trip_id"},
	{
		stopTimesFile, required, MaxLargeFileRowCount, (*loader).readStopTimes,
		"trip_id arrival_time departure_time stop_id stop_sequence",
	},
	{"frequencies.txt", optional, MaxRowCount, (*loader).readFrequencies, "trip_id start_time end_time headway_secs"},
	{"transfers.txt", optional, MaxRowCount, (*loader).readTransfers, "transfer_type"},
	{fareAttributesFile, supplementary, MaxRowCount, (*loader).readFares, "fare_id price currency_type"},
	{fareRulesFile, supplementary, MaxLargeFileRowCount, (*loader).readFareRules, "fare_id"},
}

func isSupplementary(fileName string) bool {
	return slices.ContainsFunc(fileSchemas, func(schema fileSchema) bool {
		return schema.name == fileName && schema.necessity == supplementary
	})
}
