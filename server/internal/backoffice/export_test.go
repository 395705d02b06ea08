package backoffice

import (
	"maps"
	"slices"
)

// ListRoutePatterns returns every pattern in the route table.
func ListRoutePatterns() []string {
	return slices.Sorted(maps.Keys(new(server).listRoutes()))
}
