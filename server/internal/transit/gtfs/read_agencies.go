package gtfs

import (
	"slices"
	"strings"
)

// japanTimezones holds the accepted agency_timezone values in lower case. Times in any other zone
// would be misread as Japan time.
var japanTimezones = []string{"", "asia/tokyo", "japan", "jst"}

func (l *loader) readAgencies(rows *table) {
	id, name, timezone := rows.findColumn("agency_id"), rows.findColumn("agency_name"), rows.findColumn("agency_timezone")
	for rows.readRow() {
		rows.requireValues(name)
		if !slices.Contains(japanTimezones, strings.ToLower(rows.getValue(timezone))) {
			rows.rejectValue(timezone, "must be Asia/Tokyo")
		}
		agency := Agency{Name: l.parseName(rows, name, rows.getValue(id))}
		agency.ID = l.agencyIDs.defineID(rows, id, len(l.feed.Agencies))
		if rows.isRowValid {
			l.feed.Agencies = append(l.feed.Agencies, agency)
		}
	}
}

// resolveAgencyID treats the id as optional on both sides in a feed with one agency.
func (l *loader) resolveAgencyID(rows *table, field column) AgencyIndex {
	hasOneAgency := len(l.agencyIDs.entries) == 1 && len(l.feed.Agencies) == 1
	if hasOneAgency && (rows.getValue(field) == "" || l.feed.Agencies[0].ID == "") {
		return 0
	}
	return l.agencyIDs.resolveID(rows, field)
}

func (l *loader) readFeedInfo(rows *table) {
	if rows.readRow() {
		l.feed.Publisher = l.parseName(rows, rows.findColumn("feed_publisher_name"), "")
	}
}

func (l *loader) readAttributions(rows *table) {
	id, organization := rows.findColumn("attribution_id"), rows.findColumn("organization_name")
	isCredited := map[string]bool{}
	for rows.readRow() {
		rows.requireValues(organization)
		name := l.parseName(rows, organization, rows.getValue(id))
		if rows.isRowValid && !isCredited[name.Ja] {
			isCredited[name.Ja] = true
			l.feed.Attributions = append(l.feed.Attributions, name)
		}
	}
}
