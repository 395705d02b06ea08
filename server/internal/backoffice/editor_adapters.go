package backoffice

import (
	"context"

	"github.com/google/uuid"
)

func isNewItem(c *requestContext) bool {
	return c.request.PathValue("id") == "new"
}

// newLoader returns an editor's loadItem. It gives defaults for the id "new", and otherwise calls getItem.
func newLoader[T any](defaults T, getItem func(context.Context, uuid.UUID) (T, error)) func(*requestContext) (T, error) {
	return func(c *requestContext) (T, error) {
		if isNewItem(c) {
			return defaults, nil
		}
		return loadByPathID(c, getItem)
	}
}

// newSaver returns an editor's saveItem for a service method that does not return the item.
func newSaver[T any](saveItem func(context.Context, T) error) func(context.Context, T) (T, error) {
	return func(ctx context.Context, item T) (T, error) { return item, saveItem(ctx, item) }
}
