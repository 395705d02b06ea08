// Package journey answers a visitor's travel queries. It validates them, and combines the routing
// provider's answers with the catalogue and the shuttle.
package journey

import (
	"sync"
	"sync/atomic"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/shuttle"
)

// A query's time is limited to these years, far inside the range of time.Duration.
const (
	minQueryYear = 2000
	maxQueryYear = 2099
)

// Dependencies holds what a Service calls.
type Dependencies struct {
	Clock     clock.Clock
	Routing   routing.Provider
	Catalogue *catalogue.Service
	Shuttles  *shuttle.Service
}

// Service answers travel queries. Place search, itineraries and departures never read the database:
// they use the snapshot that Refresh builds.
type Service struct {
	clock     clock.Clock
	routing   routing.Provider
	catalogue *catalogue.Service
	shuttles  *shuttle.Service

	snapshot     atomic.Pointer[snapshot]
	refreshMutex sync.Mutex
	streams      streamCounter
}

// NewService returns a Service whose snapshot is empty until the first Refresh.
func NewService(dependencies Dependencies) *Service {
	service := &Service{
		clock:     dependencies.Clock,
		routing:   dependencies.Routing,
		catalogue: dependencies.Catalogue,
		shuttles:  dependencies.Shuttles,
	}
	service.snapshot.Store(&snapshot{})
	return service
}

// resolveTime returns a query's time, which is now when queryTime is nil.
func (s *Service) resolveTime(queryTime *time.Time) (time.Time, error) {
	if queryTime == nil {
		return s.clock.Now(), nil
	}
	if year := queryTime.Year(); year < minQueryYear || year > maxQueryYear {
		return time.Time{}, apperror.NewFieldError("time", "must be in the years %d to %d, got %d",
			minQueryYear, maxQueryYear, year)
	}
	return *queryTime, nil
}
