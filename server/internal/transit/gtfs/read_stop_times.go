package gtfs

import "math"

// stopTimeReader reads stop_times.txt, which holds nearly all of a feed's rows.
type stopTimeReader struct {
	*loader
	rows *table

	trip, stop, sequence, arrival, departure column
	pickup, dropOff, distance, timepoint     column
	headsigns                                *headsignColumn
}

func (l *loader) readStopTimes(rows *table) {
	reader := stopTimeReader{
		loader:    l,
		rows:      rows,
		trip:      rows.findColumn("trip_id"),
		stop:      rows.findColumn("stop_id"),
		sequence:  rows.findColumn("stop_sequence"),
		arrival:   rows.findColumn("arrival_time"),
		departure: rows.findColumn("departure_time"),
		headsigns: l.findHeadsignColumn(rows, "stop_headsign"),
		pickup:    rows.findColumn("pickup_type"),
		dropOff:   rows.findColumn("drop_off_type"),
		distance:  rows.findColumn("shape_dist_traveled"),
		timepoint: rows.findColumn("timepoint"),
	}
	stopTimes := rowGroups[StopTime]{groups: make([][]StopTime, len(l.feed.Trips))}
	for rows.readRow() {
		trip := l.tripIDs.resolveID(rows, reader.trip)
		if trip == None {
			rows.requireValues(reader.trip)
			continue
		}
		if stopTime := reader.parseStopTime(); rows.isRowValid {
			stopTimes.add(int(trip), stopTime)
		}
	}
	stopTimes.flush()
	for index := range l.feed.Trips {
		trip := &l.feed.Trips[index]
		trip.StopTimes = l.orderStopTimes(stopTimes.groups[index])
		interpolateTimes(trip.StopTimes, l.feed.Stops)
	}
}

func (r *stopTimeReader) parseStopTime() StopTime {
	rows := r.rows
	stop, sequence := r.stopIDs.resolveID(rows, r.stop), rows.parseInteger(r.sequence, math.MaxInt32)
	if stop == None || sequence == None {
		rows.requireValues(r.stop, r.sequence)
	} else if r.feed.Stops[stop].IsStation {
		rows.rejectValue(r.stop, "must be a stop or platform, not a station")
	}
	arrival, departure := rows.parseTime(r.arrival), rows.parseTime(r.departure)
	if arrival == None {
		arrival = departure
	} else if departure == None {
		departure = arrival
	}
	return StopTime{
		Arrival:       arrival,
		Departure:     departure,
		Stop:          stop,
		Sequence:      uint32(sequence),
		Row:           int32(rows.lineNumber),
		Headsign:      r.headsigns.parseHeadsign(),
		ShapeDistance: rows.parseDistance(r.distance),
		Pickup:        parseStopRule(rows, r.pickup),
		DropOff:       parseStopRule(rows, r.dropOff),
		Approximate:   rows.parseInteger(r.timepoint, 1) == 0,
	}
}

func parseStopRule(rows *table, field column) StopRule {
	return StopRule(max(rows.parseInteger(field, int(StopRuleTellDriver)), int(StopRuleRegular)))
}
