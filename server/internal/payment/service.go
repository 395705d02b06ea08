// Package payment is not implemented yet.
package payment

// Service is not implemented yet.
type Service struct{}
