package realtime

import (
	"crypto/sha256"
	"time"
)

const (
	pollInterval = 15 * time.Second
	// maxBackoffExponent caps the interval of a failing source at 8 × pollInterval.
	maxBackoffExponent = 3
	// tripUpdateLifetime is counted from the header timestamp.
	tripUpdateLifetime = 180 * time.Second
	// alertLifetime is counted from the last successful request, because publishers often leave an
	// alert feed's header timestamp alone until an alert changes.
	alertLifetime = time.Hour
)

// source is one URL and its polling state. Poller.mutex guards the fields below url.
type source struct {
	feedID string
	url    string

	requestedAt  time.Time
	failureCount int
	receivedAt   time.Time
	message      *feedMessage
	bodyHash     [sha256.Size]byte
}

// isDue doubles the interval with each failure. It is also true after the clock was set back.
func (s *source) isDue(now time.Time) bool {
	elapsed := now.Sub(s.requestedAt)
	return elapsed < 0 || elapsed >= pollInterval<<min(s.failureCount, maxBackoffExponent)
}

// storeMessage keeps the current message if the new one is the same, or an older one from a lagging cache.
func (s *source) storeMessage(message *feedMessage, bodyHash [sha256.Size]byte, now time.Time) {
	s.failureCount, s.receivedAt = 0, now
	if s.message != nil {
		isUnchanged := bodyHash == s.bodyHash && message.timestamp.Equal(s.message.timestamp)
		isOlder := message.timestamp.Before(s.message.timestamp) && !s.message.timestamp.After(now)
		if isUnchanged || isOlder {
			return
		}
	}
	s.message, s.bodyHash = message, bodyHash
}

// sourceState is what a source contributes to a snapshot. Equal states give equal snapshots.
type sourceState struct {
	feedID string
	// message is nil until the first successful request.
	message          *feedMessage
	hasLiveUpdates   bool
	hasCurrentAlerts bool
}

func (s *source) getState(now time.Time) sourceState {
	state := sourceState{feedID: s.feedID, message: s.message}
	if s.message != nil {
		state.hasLiveUpdates = now.Sub(s.message.timestamp).Abs() <= tripUpdateLifetime
		state.hasCurrentAlerts = now.Sub(s.receivedAt) <= alertLifetime
	}
	return state
}
