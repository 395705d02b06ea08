package app

import (
	"context"
	"fmt"
	"time"

	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/journey"
	"kinme.app/server/internal/shuttle"
)

// addTravelServices builds the catalogue, shuttle and journey services, and adds their jobs.
func (a *App) addTravelServices(ctx context.Context) error {
	a.Catalogue = catalogue.NewService(a.Pool, a.Clock)
	a.Shuttles = shuttle.NewService(shuttle.Dependencies{Pool: a.Pool, Clock: a.Clock, Mail: a.Mail, Logger: a.Logger})
	a.Journeys = journey.NewService(journey.Dependencies{
		Clock: a.Clock, Routing: a.Routing, Catalogue: a.Catalogue, Shuttles: a.Shuttles,
	})
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: "refresh the planning snapshot", Interval: 3 * time.Second, Run: a.Journeys.Refresh},
		jobs.Job{Name: "decide pending shuttle bookings", Interval: 2 * time.Second, Run: a.Shuttles.DecidePendingBookings},
		jobs.Job{Name: "complete finished shuttle rides", Interval: 2 * time.Second, Run: a.Shuttles.CompleteFinishedRides},
		jobs.Job{Name: "send shuttle cancellation mail", Interval: 15 * time.Second, Run: a.Shuttles.SendDueMail},
	)
	if err := a.Journeys.Refresh(ctx); err != nil {
		return fmt.Errorf("load the catalogue, whose tables `kinme migrate` creates: %w", err)
	}
	return nil
}
