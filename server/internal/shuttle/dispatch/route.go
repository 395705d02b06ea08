package dispatch

import (
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
)

// route is a schedule prepared for insertions at one instant.
type route struct {
	Schedule
	now   time.Time
	stops []boundedStop
	// fixedCount is the number of leading stops that are served, past, or already being driven to.
	// They keep their times, and nothing is inserted before them.
	fixedCount int
}

// boundedStop is a stop whose Time starts at its earliest value, and may rise to latestTime.
type boundedStop struct {
	Stop
	latestTime      time.Time
	maxRideDuration time.Duration
}

func newRoutes(schedules []Schedule, request Request, now time.Time) []route {
	routes := make([]route, len(schedules))
	for index, schedule := range schedules {
		routes[index] = newRoute(schedule, clock.DateOf(request.EarliestStart), now)
	}
	return routes
}

func newRoute(schedule Schedule, date clock.Date, now time.Time) route {
	stops := schedule.ListStops()
	result := route{Schedule: schedule, now: now, fixedCount: countFixedStops(schedule.StartPosition, stops, now)}
	for index, stop := range stops {
		ride := schedule.Rides[stop.RideIndex]
		bounded := newBoundedStop(stop, ride)
		// Another date's rides keep their times too, so the caller need not load all of that date.
		if index < result.fixedCount || clock.DateOf(ride.WindowStart) != date {
			bounded.Time, bounded.latestTime = stop.Time, stop.Time
		}
		result.stops = append(result.stops, bounded)
	}
	result.tightenBounds()
	return result
}

// tightenBounds narrows each stop's range to what its neighbours leave. An insertion only adds
// constraints, so these bounds exclude no feasible one, and they refute most others locally.
func (r route) tightenBounds() {
	r.applyDriveDurations(r.fixedCount, r.stops[r.fixedCount:])
	for index := len(r.stops) - 2; index >= r.fixedCount; index-- {
		stop, next := &r.stops[index], r.stops[index+1]
		if latest := next.latestTime.Add(-getDriveDuration(stop.Position, next.Position)); latest.Before(stop.latestTime) {
			stop.latestTime = latest
		}
	}
}

func countFixedStops(position geo.Point, stops []Stop, now time.Time) int {
	fixedCount := 0
	for index, stop := range stops {
		departureTime := stop.Time.Add(-getDriveDuration(position, stop.Position))
		if stop.IsServed || departureTime.Before(now) {
			fixedCount = index + 1
		}
		position = stop.Position
	}
	return fixedCount
}

func newBoundedStop(stop Stop, ride Ride) boundedStop {
	stop.Time = ride.WindowStart
	bounded := boundedStop{
		Stop:            stop,
		latestTime:      ride.WindowStart.Add(WindowDuration),
		maxRideDuration: getDriveDuration(ride.Pickup, ride.Dropoff) + MaxSharingDelay,
	}
	if !stop.IsPickup {
		bounded.latestTime = bounded.latestTime.Add(bounded.maxRideDuration)
	}
	return bounded
}

// getPreviousStop returns the stop before index. Before the first, the vehicle is empty at StartPosition.
func (r route) getPreviousStop(index int) Stop {
	if index == 0 {
		return Stop{Position: r.StartPosition}
	}
	return r.stops[index-1].Stop
}
