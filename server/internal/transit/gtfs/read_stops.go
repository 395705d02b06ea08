package gtfs

const (
	locationTypeStation = 1
	maxLocationType     = 4
)

// stopReferences holds the values of a stop's row that can be resolved only after the whole file.
type stopReferences struct {
	row      int
	parentID string
	nameKey  translationKey
}

func (l *loader) readStops(rows *table) {
	id, name := rows.findColumn("stop_id"), rows.findColumn("stop_name")
	latitude, longitude := rows.findColumn("stop_lat"), rows.findColumn("stop_lon")
	locationType, parent := rows.findColumn("location_type"), rows.findColumn("parent_station")
	platform, zone := rows.findColumn("platform_code"), rows.findColumn("zone_id")
	l.feed.Stops = make([]Stop, 0, rows.estimateRowCount())
	references := make([]stopReferences, 0, cap(l.feed.Stops))
	for rows.readRow() {
		typeNumber := rows.parseInteger(locationType, maxLocationType)
		if typeNumber > locationTypeStation {
			continue
		}
		rows.requireValues(id, name)
		stop := Stop{
			Position:  rows.parsePosition(latitude, longitude),
			IsStation: typeNumber == locationTypeStation,
			Platform:  rows.parseText(platform),
			Zone:      l.internZone(rows.parseText(zone)),
		}
		nameKey, parentID := createTranslationKey(rows, name, rows.getValue(id)), rows.parseText(parent)
		stop.ID = l.stopIDs.defineID(rows, id, len(l.feed.Stops))
		if rows.isRowValid {
			l.feed.Stops = append(l.feed.Stops, stop)
			references = append(references, stopReferences{row: rows.lineNumber, parentID: parentID, nameKey: nameKey})
			// Feeds often translate a child stop but not its station, or a headsign of the same name.
			l.translations.shareTranslation(nameKey)
		}
	}
	for index, reference := range references {
		stop := &l.feed.Stops[index]
		stop.Name = l.translations.translateText(reference.nameKey)
		stop.Reading = l.translations.findTranslation(reference.nameKey).reading
		stop.Parent = l.resolveParent(stop, reference)
	}
}

func (l *loader) internZone(id string) ZoneIndex {
	if id == "" {
		return None
	}
	index, isDefined := l.zoneIDs.getIndex(id)
	if !isDefined {
		index = ZoneIndex(l.feed.ZoneCount)
		l.feed.ZoneCount++
		l.zoneIDs.setIndex(id, index)
	}
	return index
}

// resolveParent keeps a stop with an invalid parent_station, as a stop of its own.
func (l *loader) resolveParent(stop *Stop, reference stopReferences) StopIndex {
	parent, isDefined := l.stopIDs.getIndex(reference.parentID)
	var message string
	switch {
	case reference.parentID == "" || (isDefined && parent == None):
		return None
	case stop.IsStation:
		message = "must be blank for a station"
	case !isDefined || !l.feed.Stops[parent].IsStation:
		message = "must be the stop_id of a station (location_type 1)"
	default:
		return parent
	}
	l.problems.add(Problem{
		File:    stopsFile,
		Row:     reference.row,
		Field:   "parent_station",
		Value:   reference.parentID,
		Message: message,
	})
	return None
}
