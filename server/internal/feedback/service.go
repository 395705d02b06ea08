// Package feedback is not implemented yet.
package feedback

// Service is not implemented yet.
type Service struct{}
