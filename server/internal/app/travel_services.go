package app

import "context"

// addTravelServices builds the catalogue, shuttle and journey services, and adds their jobs.
func (*App) addTravelServices(context.Context) error {
	return nil
}
