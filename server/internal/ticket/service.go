// Package ticket is not implemented yet.
package ticket

// Service is not implemented yet.
type Service struct{}
