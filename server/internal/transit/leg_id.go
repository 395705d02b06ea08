package transit

import (
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/planner"
	"kinme.app/server/internal/transit/timetable"
)

// A leg id is the base64url form of three 32-bit numbers followed by the trip id: the service date,
// and a checksum each of the boarding and the alighting. It holds no index, so it is valid on every
// replica and after a reload, for as long as the trip keeps those two stops and times.
const (
	boardingChecksumOffset  = 4
	alightingChecksumOffset = 8
	tripIDOffset            = 12
)

func (s *snapshot) formatLegID(ride planner.Ride) string {
	trip := ride.Run.Trip
	id := binary.BigEndian.AppendUint32(nil, uint32(ride.Run.ServiceDate.DaysSince(clock.Date{})))
	id = binary.BigEndian.AppendUint32(id, s.getStopTimeChecksum(trip, ride.FromPosition))
	id = binary.BigEndian.AppendUint32(id, s.getStopTimeChecksum(trip, ride.ToPosition))
	return base64.RawURLEncoding.EncodeToString(append(id, s.timetable.Trips[trip].ID...))
}

// findRide returns false for a malformed id, and for a leg that the timetable no longer has.
func (s *snapshot) findRide(legID string) (planner.Ride, bool) {
	id, err := base64.RawURLEncoding.DecodeString(legID)
	if err != nil || len(id) <= tripIDOffset {
		return planner.Ride{}, false
	}
	serviceDate := clock.Date{}.AddDays(int(binary.BigEndian.Uint32(id)))
	for _, trip := range s.timetable.FindTrips(string(id[tripIDOffset:])) {
		run := timetable.Run{Trip: trip, ServiceDate: serviceDate}
		from, hasFrom := s.findPosition(trip, 0, binary.BigEndian.Uint32(id[boardingChecksumOffset:]))
		to, hasTo := s.findPosition(trip, from+1, binary.BigEndian.Uint32(id[alightingChecksumOffset:]))
		if hasFrom && hasTo && s.timetable.IsScheduled(run) {
			return planner.Ride{Run: run, FromPosition: from, ToPosition: to}, true
		}
	}
	return planner.Ride{}, false
}

func (s *snapshot) findPosition(trip timetable.TripIndex, firstPosition int, checksum uint32) (int, bool) {
	for position := firstPosition; position < len(s.timetable.Trips[trip].Times); position++ {
		if s.getStopTimeChecksum(trip, position) == checksum {
			return position, true
		}
	}
	return 0, false
}

func (s *snapshot) getStopTimeChecksum(trip timetable.TripIndex, position int) uint32 {
	stopID := s.timetable.ChildStops[s.timetable.GetVariant(trip).Stops[position].ChildStop].ID
	stopTime := s.timetable.Trips[trip].Times[position]
	data := binary.BigEndian.AppendUint32([]byte(stopID), uint32(stopTime.Arrival))
	return crc32.ChecksumIEEE(binary.BigEndian.AppendUint32(data, uint32(stopTime.Departure)))
}
