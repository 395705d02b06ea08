package realtime

import (
	"errors"
	"fmt"
	"time"

	gtfsrt "github.com/MobilityData/gtfs-realtime-bindings/golang/gtfs"
	"google.golang.org/protobuf/proto"

	"kinme.app/server/internal/clock"
)

// maxUnixSeconds is 9999-01-01, within the years that RFC 3339 can express.
const maxUnixSeconds = 253_370_764_800

// feedMessage is one decoded GTFS-Realtime response. It is immutable.
type feedMessage struct {
	timestamp time.Time
	entities  []*gtfsrt.FeedEntity
}

// parseMessage decodes a FeedMessage. receivedAt stands in for a missing header timestamp.
func parseMessage(body []byte, receivedAt time.Time) (*feedMessage, error) {
	var decoded gtfsrt.FeedMessage
	// AllowPartial keeps one entity without a required field from discarding all others.
	if err := (proto.UnmarshalOptions{AllowPartial: true, DiscardUnknown: true}).Unmarshal(body, &decoded); err != nil {
		return nil, fmt.Errorf("body is not a GTFS-Realtime FeedMessage: %w", err)
	}
	header := decoded.GetHeader()
	if header == nil {
		return nil, errors.New("body is not a GTFS-Realtime FeedMessage: it has no header")
	}
	if header.GetIncrementality() != gtfsrt.FeedHeader_FULL_DATASET {
		return nil, fmt.Errorf("incrementality must be FULL_DATASET, got %s", header.GetIncrementality())
	}
	message := &feedMessage{timestamp: convertTimestamp(header.GetTimestamp())}
	if message.timestamp.IsZero() {
		message.timestamp = receivedAt
	}
	for _, entity := range decoded.GetEntity() {
		if !entity.GetIsDeleted() && (entity.TripUpdate != nil || entity.Alert != nil) {
			message.entities = append(message.entities, entity)
		}
	}
	return message, nil
}

// convertTimestamp returns the zero time for 0, which is the value of an absent field.
func convertTimestamp(unixSeconds uint64) time.Time {
	if unixSeconds == 0 {
		return time.Time{}
	}
	return time.Unix(int64(min(unixSeconds, maxUnixSeconds)), 0).In(clock.Tokyo)
}
