// Package clock provides the current time, and calendar dates and times of day in Japan time.
package clock

import "time"

// Tokyo is Japan Standard Time, which has no daylight-saving changes.
var Tokyo = time.FixedZone("JST", 9*60*60)

// Clock reports the current time. SQL takes it as a parameter and never calls now().
type Clock interface {
	Now() time.Time
}

// System is the operating system's clock.
type System struct{}

// Now returns the current time.
func (System) Now() time.Time {
	return time.Now()
}
