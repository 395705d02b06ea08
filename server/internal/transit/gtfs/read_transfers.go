package gtfs

func (l *loader) readTransfers(rows *table) {
	fromStop, toStop := rows.findColumn("from_stop_id"), rows.findColumn("to_stop_id")
	fromRoute, toRoute := rows.findColumn("from_route_id"), rows.findColumn("to_route_id")
	fromTrip, toTrip := rows.findColumn("from_trip_id"), rows.findColumn("to_trip_id")
	transferType, minTime := rows.findColumn("transfer_type"), rows.findColumn("min_transfer_time")
	for rows.readRow() {
		typeNumber := rows.parseInteger(transferType, int(TransferNotInSeat))
		transfer := Transfer{
			FromStop:       l.stopIDs.resolveID(rows, fromStop),
			ToStop:         l.stopIDs.resolveID(rows, toStop),
			FromRoute:      l.routeIDs.resolveID(rows, fromRoute),
			ToRoute:        l.routeIDs.resolveID(rows, toRoute),
			FromTrip:       l.tripIDs.resolveID(rows, fromTrip),
			ToTrip:         l.tripIDs.resolveID(rows, toTrip),
			Type:           TransferType(max(typeNumber, int(TransferRecommended))),
			MinTransferSec: int32(rows.parseInteger(minTime, secondsPerDay)),
		}
		if transfer.Type == TransferInSeat || transfer.Type == TransferNotInSeat {
			rows.requireValues(fromTrip, toTrip)
		} else {
			rows.requireValues(fromStop, toStop)
		}
		if rows.isRowValid {
			l.feed.Transfers = append(l.feed.Transfers, transfer)
		}
	}
}
