// Package order is not implemented yet.
package order

// Service is not implemented yet.
type Service struct{}
