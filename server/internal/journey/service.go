// Package journey is not implemented yet.
package journey

// Service is not implemented yet.
type Service struct{}
