// Package dispatch assigns a ride to a vehicle by cheapest insertion. It is pure: it reads no clock
// and no database, and changes none of its arguments.
package dispatch

import (
	"cmp"
	"time"

	"github.com/google/uuid"
)

const (
	// MaxImmediateDelay is how much later than requested an immediate request's window may start.
	MaxImmediateDelay = 10 * time.Minute
	// AlternativeValidity is how long a visitor has to accept an alternative time, other bookings aside.
	AlternativeValidity = 2 * time.Minute

	searchStep = time.Minute
)

// Request asks for a ride.
type Request struct {
	// Ride has no planned times yet. Its WindowStart is the requested time.
	Ride Ride
	// IsImmediate means "now", and accepts the first feasible window within MaxImmediateDelay.
	IsImmediate bool
	// EarliestStart and LatestStart bound the window starts that can be booked. Both are on one date.
	EarliestStart time.Time
	LatestStart   time.Time
}

// Insertion is a feasible change to one vehicle's schedule.
type Insertion struct {
	VehicleID uuid.UUID
	// Ride is the new ride with its window and planned times.
	Ride Ride
	// MovedRides holds the existing rides whose planned times change.
	MovedRides         []Ride
	AddedDriveDuration time.Duration
}

// Decision is the answer to a Request.
type Decision struct {
	// Insertion is nil when no vehicle is available.
	Insertion *Insertion
	// AlternativeTime is then the nearest whole minute at which one is, if there is any.
	AlternativeTime *time.Time
}

// Decide returns the insertion that adds the least driving time while it keeps every vehicle's
// seat count, every promised window and MaxSharingDelay.
func Decide(schedules []Schedule, request Request, now time.Time) Decision {
	routes := newRoutes(schedules, request, now)
	var maxDelay time.Duration
	if request.IsImmediate {
		maxDelay = MaxImmediateDelay
	}
	for delay := time.Duration(0); delay <= maxDelay; delay += searchStep {
		if insertion := findInsertion(routes, request, request.Ride.WindowStart.Add(delay)); insertion != nil {
			return Decision{Insertion: insertion}
		}
	}
	return Decision{AlternativeTime: findAlternativeTime(schedules, request, now)}
}

// findAlternativeTime searches outward from the requested time, and prefers the later of two
// equally near times.
func findAlternativeTime(schedules []Schedule, request Request, now time.Time) *time.Time {
	currentRoutes := newRoutes(schedules, request, now)
	laterRoutes := newRoutes(schedules, request, now.Add(AlternativeValidity))
	origin := request.Ride.WindowStart.Round(searchStep)
	maxOffset := max(origin.Sub(request.EarliestStart), request.LatestStart.Sub(origin))
	for offset := time.Duration(0); offset <= maxOffset; offset += searchStep {
		for _, start := range []time.Time{origin.Add(offset), origin.Add(-offset)} {
			if start.After(now) && findInsertion(currentRoutes, request, start) != nil &&
				findInsertion(laterRoutes, request, start) != nil {
				return &start
			}
		}
	}
	return nil
}

// findInsertion returns the cheapest insertion over all vehicles for one window, or nil.
func findInsertion(routes []route, request Request, windowStart time.Time) *Insertion {
	if windowStart.Before(request.EarliestStart) || windowStart.After(request.LatestStart) {
		return nil
	}
	ride := request.Ride
	ride.WindowStart = windowStart
	var best *Insertion
	for _, vehicleRoute := range routes {
		insertion := vehicleRoute.findInsertion(ride)
		if insertion != nil && (best == nil || compareInsertions(insertion, best) < 0) {
			best = insertion
		}
	}
	return best
}

func compareInsertions(a, b *Insertion) int {
	return cmp.Or(cmp.Compare(a.AddedDriveDuration, b.AddedDriveDuration), a.Ride.PickupTime.Compare(b.Ride.PickupTime))
}
