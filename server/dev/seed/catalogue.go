package seed

import (
	"context"
	"fmt"

	"kinme.app/server/internal/app"
	"kinme.app/server/internal/catalogue"
)

// seedCatalogue saves the seller last. Its name cannot be cleared, so it marks a finished run:
// an interrupted run resumes, and rows deleted after a finished run stay deleted.
func seedCatalogue(ctx context.Context, server *app.App) error {
	storedOperator, err := server.Catalogue.GetOperator(ctx)
	if err != nil || !storedOperator.Seller.Name.IsZero() {
		return err
	}
	if err := seedAreas(ctx, server.Catalogue); err != nil {
		return fmt.Errorf("areas: %w", err)
	}
	if err := seedProducts(ctx, server.Catalogue); err != nil {
		return fmt.Errorf("products: %w", err)
	}
	if err := seedStations(ctx, server.Catalogue); err != nil {
		return fmt.Errorf("stations: %w", err)
	}
	if err := seedPOIs(ctx, server.Catalogue); err != nil {
		return fmt.Errorf("points of interest: %w", err)
	}
	if err := seedIllustrations(ctx, server.Pool); err != nil {
		return fmt.Errorf("illustrations: %w", err)
	}
	operator, err := readJSON[catalogue.Operator]("data/operator.json")
	if err != nil {
		return err
	}
	return server.Catalogue.SaveOperator(ctx, operator)
}

func seedStations(ctx context.Context, service *catalogue.Service) error {
	storedStations, err := service.ListStations(ctx)
	if err != nil || len(storedStations) > 0 {
		return err
	}
	operators, err := readJSON[[]catalogue.MobilityOperator]("data/mobility_operators.json")
	if err != nil {
		return err
	}
	for _, operator := range operators {
		if err := service.SaveMobilityOperator(ctx, operator); err != nil {
			return err
		}
	}
	stations, err := readJSONArrays[catalogue.Station]("data/stations/*.json")
	if err != nil {
		return err
	}
	return service.SaveStations(ctx, stations)
}
