// Package apperror defines the errors that a client is told about. Any other error is internal.
package apperror

import (
	"fmt"
	"time"
)

// Code identifies a kind of refusal. The values are the OpenAPI document's ErrorCode enum.
type Code string

// The error codes.
const (
	CodeValidationFailed          Code = "validation_failed"
	CodeUnauthorized              Code = "unauthorized"
	CodeNotFound                  Code = "not_found"
	CodeMethodNotAllowed          Code = "method_not_allowed"
	CodeConflict                  Code = "conflict"
	CodeRequestTooLarge           Code = "request_too_large"
	CodeRateLimited               Code = "rate_limited"
	CodeInternalError             Code = "internal_error"
	CodeServiceUnavailable        Code = "service_unavailable"
	CodeMailUnavailable           Code = "mail_unavailable"
	CodeCodeInvalid               Code = "code_invalid"
	CodeAccountHasPasses          Code = "account_has_passes"
	CodePaymentProfileRequired    Code = "payment_profile_required"
	CodePaymentGatewayUnavailable Code = "payment_gateway_unavailable"
	CodeCardNotConfirmed          Code = "card_not_confirmed"
	CodeCardExpired               Code = "card_expired"
	CodePaymentDeclined           Code = "payment_declined"
	CodePriceChanged              Code = "price_changed"
	CodeNotOnSale                 Code = "not_on_sale"
	CodeVenueClosed               Code = "venue_closed"
	CodeIdempotencyKeyReused      Code = "idempotency_key_reused"
	CodeRefundNotAllowed          Code = "refund_not_allowed"
	CodeTicketNotValid            Code = "ticket_not_valid"
	CodePickupOutsideZone         Code = "pickup_outside_zone"
	CodeDropoffOutsideZone        Code = "dropoff_outside_zone"
	CodeOutsideServiceHours       Code = "outside_service_hours"
	CodeBookingLimitReached       Code = "booking_limit_reached"
	CodeCancellationNotAllowed    Code = "cancellation_not_allowed"
)

// Errors that several packages return. A domain package declares its own with New.
var (
	ErrValidationFailed     = New(CodeValidationFailed, "a field is invalid")
	ErrUnauthorized         = New(CodeUnauthorized, "the bearer token is missing, revoked or expired")
	ErrNotFound             = New(CodeNotFound, "the resource does not exist")
	ErrConflict             = New(CodeConflict, "the resource's current state forbids the change")
	ErrRequestTooLarge      = New(CodeRequestTooLarge, "the request exceeds a size limit")
	ErrRateLimited          = New(CodeRateLimited, "the request exceeds a rate limit")
	ErrIdempotencyKeyReused = New(CodeIdempotencyKeyReused, "Idempotency-Key was used with another request body")
	ErrServiceUnavailable   = New(CodeServiceUnavailable, "the service is temporarily unavailable")
)

// Error is a refusal with a code that the app translates.
type Error struct {
	Code   Code
	Reason string
	// Field names the invalid input, if there is one.
	Field string
	// RetryAt is the time from which a repeat can succeed, or zero when unknown.
	RetryAt time.Time
}

// New returns an Error with the given code and reason.
func New(code Code, reason string) *Error {
	return &Error{Code: code, Reason: reason}
}

// NewFieldError returns a validation error whose reason is field followed by the formatted text.
func NewFieldError(field, format string, args ...any) *Error {
	reason := field + " " + fmt.Sprintf(format, args...)
	return &Error{Code: CodeValidationFailed, Reason: reason, Field: field}
}

func (e *Error) Error() string {
	return e.Reason
}

// Is reports whether target has the same code, so errors.Is matches a copy with another reason.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// WithReason returns a copy of e with the formatted reason.
func (e *Error) WithReason(format string, args ...any) *Error {
	result := *e
	result.Reason = fmt.Sprintf(format, args...)
	return &result
}

// WithRetryAt returns a copy of e that says from when a repeat can succeed.
func (e *Error) WithRetryAt(retryAt time.Time) *Error {
	result := *e
	result.RetryAt = retryAt
	return &result
}
