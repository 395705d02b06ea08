// Package invoice is not implemented yet.
package invoice

// Service is not implemented yet.
type Service struct{}
