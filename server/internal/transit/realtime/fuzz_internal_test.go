package realtime

import (
	"encoding/json"
	"strings"
	"testing"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/encoding/prototext"
	"google.golang.org/protobuf/proto"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/transit/timetable"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/gtfstest"
)

const seedMessage = `
	header { gtfs_realtime_version: "2.0" }
	entity { id: "1" trip_update {
		trip { trip_id: "T1" start_date: "20270501" start_time: "10:00:00" schedule_relationship: SCHEDULED }
		delay: 60
		stop_time_update { stop_sequence: 20 arrival { delay: -900 } departure { time: 1809133900 } }
		stop_time_update { stop_id: "C" schedule_relationship: NO_DATA }
	} }
	entity { id: "2" alert {
		active_period { start: 1 end: 18446744073709551615 }
		informed_entity { route_id: "R1" stop_id: "A" trip { trip_id: "T1" } }
		header_text { translation { text: "Detour" language: "en" } }
	} }`

func FuzzMessageGivesConsistentSnapshot(f *testing.F) {
	var seed gtfsrt.FeedMessage
	assert.NoError(f, prototext.Unmarshal([]byte(seedMessage), &seed))
	seedBody, err := proto.Marshal(&seed)
	assert.NoError(f, err)
	f.Add(seedBody)
	schedule := timetable.New(timetable.NewFeed("test", gtfstest.LoadFeed(f, nil)))
	now := fakeclock.ParseTime(f, "2027-05-01T10:00:00+09:00")

	f.Fuzz(func(t *testing.T, body []byte) {
		message, err := parseMessage(body, now)
		if err != nil {
			t.Skip("invalid message")
		}

		state := sourceState{feedID: "test", message: message, hasLiveUpdates: true, hasCurrentAlerts: true}
		snapshot := buildSnapshot(schedule, []sourceState{state}, cancellationSet{}, now)

		for run, update := range snapshot.Overlay.All() {
			assert.Equal(t, schedule.IsScheduled(run), true)
			for _, stop := range update.Stops {
				assert.Equal(t, isPlausibleDelay(int64(stop.ArrivalDelay)), true)
				assert.Equal(t, isPlausibleDelay(int64(stop.DepartureDelay)), true)
			}
		}
		for _, id := range snapshot.FindRideAlertIDs(timetable.Run{ServiceDate: clock.DateOf(now)}, 0, 2) {
			assert.Equal(t, snapshot.alerts.alertsByID[id].ID, id)
		}
		_, err = json.Marshal(snapshot.ListAlerts(now))
		assert.NoError(t, err)
	})
}

func FuzzConfigHoldsOnlyWebURLs(f *testing.F) {
	f.Add(`{"izu": ["https://feeds.example/trips?key=1", " http://feeds.example "]}`)
	f.Fuzz(func(t *testing.T, content string) {
		urlsByFeedID, _ := parseConfig(strings.NewReader(content))

		for _, addresses := range urlsByFeedID {
			for _, address := range addresses {
				assert.Equal(t, strings.HasPrefix(address, "http"), true)
			}
		}
	})
}
