// Package fakerouting is a routing.Provider with fixed answers, for handler tests.
package fakerouting

import "kinme.app/server/internal/routing"

// Provider is not implemented yet.
type Provider struct{ routing.Provider }

// New returns a provider with the default fixtures.
func New() *Provider { return &Provider{} }
