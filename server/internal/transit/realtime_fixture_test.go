package transit_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/proto"

	"kinme.app/server/internal/transit"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
)

// newLiveProvider serves a text timetable, with entities polled from a GTFS-Realtime source.
func newLiveProvider(t *testing.T, text string, entities ...*gtfsrt.FeedEntity) (*transit.Provider, *fakeclock.Clock) {
	t.Helper()
	testClock := fakeclock.New(t, startTimestamp)
	body, err := proto.Marshal(&gtfsrt.FeedMessage{
		Header: &gtfsrt.FeedHeader{GtfsRealtimeVersion: new("2.0"), Timestamp: new(uint64(testClock.Now().Unix()))},
		Entity: entities,
	})
	assert.NoError(t, err)
	source := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(body) }))
	t.Cleanup(source.Close)

	options := newOptions(t, t.TempDir())
	options.Clock, options.ExtraRealtimeURLs = testClock, map[string][]string{"test": {source.URL}}
	writeFeed(t, options.Directory, "test", text)
	provider, err := transit.NewProvider(options)
	assert.NoError(t, err)
	runJobs(t, provider)
	return provider, testClock
}

func newTripUpdate(tripID string, stops ...*gtfsrt.TripUpdate_StopTimeUpdate) *gtfsrt.FeedEntity {
	trip := &gtfsrt.TripDescriptor{TripId: &tripID, StartDate: new("20270514")}
	return &gtfsrt.FeedEntity{Id: &tripID, TripUpdate: &gtfsrt.TripUpdate{Trip: trip, StopTimeUpdate: stops}}
}

func newCancellation(tripID string) *gtfsrt.FeedEntity {
	entity := newTripUpdate(tripID)
	entity.TripUpdate.Trip.ScheduleRelationship = gtfsrt.TripDescriptor_CANCELED.Enum()
	return entity
}

func newStopDelay(sequence uint32, delaySec int32) *gtfsrt.TripUpdate_StopTimeUpdate {
	event := &gtfsrt.TripUpdate_StopTimeEvent{Delay: &delaySec}
	return &gtfsrt.TripUpdate_StopTimeUpdate{StopSequence: &sequence, Arrival: event, Departure: event}
}

func newStopState(
	sequence uint32, state gtfsrt.TripUpdate_StopTimeUpdate_ScheduleRelationship,
) *gtfsrt.TripUpdate_StopTimeUpdate {
	return &gtfsrt.TripUpdate_StopTimeUpdate{StopSequence: &sequence, ScheduleRelationship: &state}
}

func newAlert(title string, selector *gtfsrt.EntitySelector) *gtfsrt.FeedEntity {
	return &gtfsrt.FeedEntity{Id: &title, Alert: &gtfsrt.Alert{
		InformedEntity: []*gtfsrt.EntitySelector{selector},
		HeaderText:     &gtfsrt.TranslatedString{Translation: []*gtfsrt.TranslatedString_Translation{{Text: &title}}},
	}}
}
