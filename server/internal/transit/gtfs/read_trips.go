package gtfs

func (l *loader) readTrips(rows *table) {
	id, route, service := rows.findColumn("trip_id"), rows.findColumn("route_id"), rows.findColumn("service_id")
	headsigns, direction := l.findHeadsignColumn(rows, "trip_headsign"), rows.findColumn("direction_id")
	shape := rows.findColumn("shape_id")
	rowCount := rows.estimateRowCount()
	l.feed.Trips, l.tripRows = make([]Trip, 0, rowCount), make([]int, 0, rowCount)
	l.tripIDs.entries = make(map[string]*idEntry, rowCount)
	for rows.readRow() {
		trip := Trip{Shape: l.shapeIDs.resolveID(rows, shape), Direction: int8(rows.parseInteger(direction, 1))}
		// A trip still runs without its shape or direction.
		rows.isRowValid = true

		rows.requireValues(id, route, service)
		trip.Route = l.routeIDs.resolveID(rows, route)
		trip.Service = l.serviceIDs.resolveID(rows, service)
		trip.Headsign = headsigns.parseHeadsign()
		trip.ID = l.tripIDs.defineID(rows, id, len(l.feed.Trips))
		if rows.isRowValid {
			l.feed.Trips = append(l.feed.Trips, trip)
			l.tripRows = append(l.tripRows, rows.lineNumber)
		}
	}
}

// removeIncompleteTrips removes the trips that cannot be ridden, and the transfers that name them.
func (l *loader) removeIncompleteTrips() {
	newIndices := make([]TripIndex, len(l.feed.Trips))
	trips := l.feed.Trips[:0]
	for index, trip := range l.feed.Trips {
		if len(trip.StopTimes) < 2 {
			l.problems.add(Problem{
				File:    tripsFile,
				Row:     l.tripRows[index],
				Field:   "trip_id",
				Value:   trip.ID,
				Message: "must have at least 2 valid stop times",
			})
			newIndices[index] = None
			continue
		}
		newIndices[index] = TripIndex(len(trips))
		trips = append(trips, trip)
	}
	l.feed.Trips = trips

	renumberTrip := func(index *TripIndex) (isValid bool) {
		if *index == None {
			return true
		}
		*index = newIndices[*index]
		return *index != None
	}
	transfers := l.feed.Transfers[:0]
	for _, transfer := range l.feed.Transfers {
		if renumberTrip(&transfer.FromTrip) && renumberTrip(&transfer.ToTrip) {
			transfers = append(transfers, transfer)
		}
	}
	l.feed.Transfers = transfers
}
