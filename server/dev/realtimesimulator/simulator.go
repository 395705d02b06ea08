// Package realtimesimulator serves a GTFS-Realtime feed for the bundled sample region. Its content
// depends only on the clock, so the same instant always gives the same delays.
package realtimesimulator

import (
	"net/http"
	"strings"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/proto"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/timetable"
)

// FeedID is the id of the bundled feed.
const FeedID = "izu"

// Simulator is an http.Handler that answers with a protobuf FeedMessage.
type Simulator struct {
	clock    clock.Clock
	schedule *timetable.Timetable
	alerts   []*gtfsrt.FeedEntity
}

// New returns a simulator of feed's trips.
func New(feed *gtfs.Feed, currentClock clock.Clock) *Simulator {
	schedule := timetable.New(timetable.NewFeed(FeedID, feed))
	return &Simulator{clock: currentClock, schedule: schedule, alerts: createAlerts(feed)}
}

func (s *Simulator) ServeHTTP(writer http.ResponseWriter, _ *http.Request) {
	now := s.clock.Now()
	body, err := proto.Marshal(&gtfsrt.FeedMessage{
		Header: &gtfsrt.FeedHeader{GtfsRealtimeVersion: new("2.0"), Timestamp: new(uint64(now.Unix()))},
		Entity: append(s.createTripUpdates(now), s.alerts...),
	})
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
		return
	}
	writer.Header().Set("Content-Type", "application/x-protobuf")
	_, _ = writer.Write(body)
}

func getGTFSID(timetableID string) string {
	return strings.TrimPrefix(timetableID, timetable.FormatID(FeedID, ""))
}
