// Package account is not implemented yet.
package account

// Service is not implemented yet.
type Service struct{}
