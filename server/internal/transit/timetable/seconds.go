package timetable

import (
	"time"

	"kinme.app/server/internal/clock"
)

// Seconds is a duration, or a time counted from 00:00 on a date. A time may pass 24:00.
type Seconds int32

// Common durations.
const (
	Minute Seconds = 60
	Hour           = 60 * Minute
	Day            = 24 * Hour
)

// ToSeconds returns the whole seconds of duration.
func ToSeconds(duration time.Duration) Seconds { return Seconds(duration / time.Second) }

// ToDuration converts s to a time.Duration.
func (s Seconds) ToDuration() time.Duration { return time.Duration(s) * time.Second }

// On returns the instant s after the start of date.
func (s Seconds) On(date clock.Date) time.Time { return date.Start().Add(s.ToDuration()) }
