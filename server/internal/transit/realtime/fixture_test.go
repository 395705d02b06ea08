package realtime_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/encoding/prototext"
	"google.golang.org/protobuf/proto"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/gtfs"
	"kinme.app/server/internal/transit/realtime"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/gtfstest"
)

const (
	feedID       = "test"
	sourceKey    = "SECRET-KEY"
	pollInterval = 15 * time.Second
)

var today = clock.NewDate(2027, time.May, 1)

// fixture is a poller with one source, whose response the test sets. The clock starts today at 10:00.
type fixture struct {
	clock        *fakeclock.Clock
	schedule     *timetable.Timetable
	poller       *realtime.Poller
	url          string
	handler      atomic.Pointer[http.HandlerFunc]
	requestCount atomic.Int64
}

func newFixture(t *testing.T, overlay gtfstest.Files) *fixture {
	t.Helper()
	result := &fixture{clock: fakeclock.New(t, "2027-05-01T10:00:00+09:00")}
	result.setFeed(gtfstest.LoadFeed(t, overlay))
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		result.requestCount.Add(1)
		result.handler.Load().ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	result.url = server.URL + "/feed?key=" + sourceKey
	result.poller = realtime.NewPoller(result.clock)
	result.poller.SetURLs(map[string][]string{feedID: {result.url}})
	return result
}

func createStopTimes(rows ...string) gtfstest.Files {
	return gtfstest.Files{"stop_times.txt": gtfstest.JoinStopTimes(rows...)}
}

func (f *fixture) setFeed(feed *gtfs.Feed) {
	f.schedule = timetable.New(timetable.NewFeed(feedID, feed))
}

func (f *fixture) setHandler(handler http.HandlerFunc) {
	f.handler.Store(&handler)
}

func (f *fixture) setBody(body []byte) {
	f.setHandler(func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(body) })
}

// encodeMessage takes the fields of each FeedEntity in protobuf text format.
func encodeMessage(tb testing.TB, timestamp time.Time, entities ...string) []byte {
	tb.Helper()
	text := fmt.Appendf(nil, `header { gtfs_realtime_version: "2.0" timestamp: %d }`, timestamp.Unix())
	for index, entity := range entities {
		text = fmt.Appendf(text, ` entity { id: "%d" %s }`, index, entity)
	}
	return encodeText(tb, string(text))
}

func encodeText(tb testing.TB, text string) []byte {
	tb.Helper()
	var message gtfsrt.FeedMessage
	assert.NoError(tb, prototext.UnmarshalOptions{AllowPartial: true}.Unmarshal([]byte(text), &message))
	body, err := proto.MarshalOptions{AllowPartial: true}.Marshal(&message)
	assert.NoError(tb, err)
	return body
}

// pollBody advances the clock to the next poll, which receives body.
func (f *fixture) pollBody(t *testing.T, body []byte) *realtime.Snapshot {
	t.Helper()
	f.setBody(body)
	f.clock.Advance(pollInterval)
	assert.NoError(t, f.poller.PollSources(t.Context()))
	return f.poller.UpdateSnapshot(f.schedule)
}

func (f *fixture) pollEntities(t *testing.T, entities ...string) *realtime.Snapshot {
	t.Helper()
	return f.pollBody(t, encodeMessage(t, f.clock.Now().Add(pollInterval), entities...))
}

// formatUpdate returns a TripUpdate entity from the fields of its trip and of each stop_time_update.
func formatUpdate(trip string, stopUpdates ...string) string {
	text := fmt.Appendf(nil, "trip { %s }", trip)
	for _, stopUpdate := range stopUpdates {
		text = fmt.Appendf(text, " stop_time_update { %s }", stopUpdate)
	}
	return fmt.Sprintf("trip_update { %s }", text)
}

// formatArrivalTime returns an arrival at an absolute time of today.
func formatArrivalTime(timeOfDay string) string {
	return fmt.Sprintf("arrival { time: %d }", timetable.Seconds(gtfs.ParseTime(timeOfDay)).On(today).Unix())
}

// describeRun lists each stop's departure delay in seconds, with "?" for no data and "skipped". It
// returns "scheduled" for a run without an update, and "cancelled".
func (f *fixture) describeRun(trip timetable.TripIndex, date clock.Date) string {
	update := f.poller.UpdateSnapshot(f.schedule).Overlay.GetUpdate(timetable.Run{Trip: trip, ServiceDate: date})
	if update.Cancelled {
		return "cancelled"
	}
	if len(update.Stops) == 0 {
		return "scheduled"
	}
	var descriptions []string
	for _, stop := range update.Stops {
		descriptions = append(descriptions, map[timetable.StopState]string{
			timetable.StopNoData:  "?",
			timetable.StopSkipped: "skipped",
			timetable.StopLive:    fmt.Sprint(stop.DepartureDelay),
		}[stop.State])
	}
	return strings.Join(descriptions, " ")
}

var (
	delayedTrip   = formatUpdate(`trip_id: "T1"`, firstStopDelay)
	cancelledTrip = formatUpdate(`trip_id: "T1" schedule_relationship: CANCELED`)
)

const firstStopDelay = `stop_sequence: 10 departure { delay: 480 }`
