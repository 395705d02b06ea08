// Package catalogue is not implemented yet.
package catalogue

// Service is not implemented yet.
type Service struct{}
