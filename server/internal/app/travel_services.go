package app

import (
	"context"

	"kinme.app/server/internal/catalogue"
)

// addTravelServices builds the catalogue, shuttle and journey services, and adds their jobs.
func (a *App) addTravelServices(context.Context) error {
	a.Catalogue = catalogue.NewService(a.Pool, a.Clock)
	return nil
}
