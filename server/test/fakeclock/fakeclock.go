// Package fakeclock provides a clock that moves only when a test moves it.
package fakeclock

import (
	"sync"
	"testing"
	"time"
)

// Clock implements clock.Clock. It is safe for concurrent use.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// New returns a clock stopped at timestamp, which is RFC 3339.
func New(tb testing.TB, timestamp string) *Clock {
	tb.Helper()
	return &Clock{now: ParseTime(tb, timestamp)}
}

// ParseTime parses an RFC 3339 timestamp, and fails the test if it is invalid.
func ParseTime(tb testing.TB, timestamp string) time.Time {
	tb.Helper()
	parsed, err := time.Parse(time.RFC3339, timestamp)
	if err != nil {
		tb.Fatalf("parse timestamp: %v", err)
	}
	return parsed
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to timestamp, which is RFC 3339.
func (c *Clock) Set(tb testing.TB, timestamp string) {
	tb.Helper()
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = ParseTime(tb, timestamp)
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(duration)
}
