package seed

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/catalogue"
)

func seedAreas(ctx context.Context, service *catalogue.Service) error {
	areas, err := readJSON[[]catalogue.Area]("data/areas.json")
	if err != nil {
		return err
	}
	for _, area := range areas {
		_, err := service.GetArea(ctx, area.ID)
		if errors.Is(err, apperror.ErrNotFound) {
			err = service.SaveArea(ctx, area)
		}
		if err != nil {
			return fmt.Errorf("%s: %w", area.ID, err)
		}
	}
	return nil
}

func seedProducts(ctx context.Context, service *catalogue.Service) error {
	storedProducts, err := service.ListProducts(ctx)
	if err != nil {
		return err
	}
	products, err := readJSON[[]catalogue.Product]("data/products.json")
	if err != nil {
		return err
	}
	for _, product := range products {
		hasSameCode := func(stored catalogue.Product) bool { return stored.Code == product.Code }
		if slices.ContainsFunc(storedProducts, hasSameCode) {
			continue
		}
		if _, err := service.SaveProduct(ctx, product); err != nil {
			return fmt.Errorf("%s: %w", product.Code, err)
		}
	}
	return nil
}
