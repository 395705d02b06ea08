// Package shuttle is not implemented yet.
package shuttle

// Service is not implemented yet.
type Service struct{}
