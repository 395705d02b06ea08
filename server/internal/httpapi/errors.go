package httpapi

import (
	"cmp"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"

	"kinme.app/server/api"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/httpapi/middleware"
)

var errInternal = apperror.New(apperror.CodeInternalError, "the server failed; its log has the X-Request-Id")

var statusByCode = map[apperror.Code]int{
	apperror.CodeValidationFailed:          http.StatusBadRequest,
	apperror.CodeCodeInvalid:               http.StatusBadRequest,
	apperror.CodeUnauthorized:              http.StatusUnauthorized,
	apperror.CodePaymentDeclined:           http.StatusPaymentRequired,
	apperror.CodeNotFound:                  http.StatusNotFound,
	apperror.CodeMethodNotAllowed:          http.StatusMethodNotAllowed,
	apperror.CodeConflict:                  http.StatusConflict,
	apperror.CodeAccountHasPasses:          http.StatusConflict,
	apperror.CodePaymentProfileRequired:    http.StatusConflict,
	apperror.CodeCardNotConfirmed:          http.StatusConflict,
	apperror.CodeCardExpired:               http.StatusConflict,
	apperror.CodePriceChanged:              http.StatusConflict,
	apperror.CodeNotOnSale:                 http.StatusConflict,
	apperror.CodeIdempotencyKeyReused:      http.StatusConflict,
	apperror.CodeRefundNotAllowed:          http.StatusConflict,
	apperror.CodeTicketNotValid:            http.StatusConflict,
	apperror.CodeBookingLimitReached:       http.StatusConflict,
	apperror.CodeCancellationNotAllowed:    http.StatusConflict,
	apperror.CodeRequestTooLarge:           http.StatusRequestEntityTooLarge,
	apperror.CodeVenueClosed:               http.StatusUnprocessableEntity,
	apperror.CodePickupOutsideZone:         http.StatusUnprocessableEntity,
	apperror.CodeDropoffOutsideZone:        http.StatusUnprocessableEntity,
	apperror.CodeOutsideServiceHours:       http.StatusUnprocessableEntity,
	apperror.CodeRateLimited:               http.StatusTooManyRequests,
	apperror.CodeInternalError:             http.StatusInternalServerError,
	apperror.CodeServiceUnavailable:        http.StatusServiceUnavailable,
	apperror.CodeMailUnavailable:           http.StatusServiceUnavailable,
	apperror.CodePaymentGatewayUnavailable: http.StatusServiceUnavailable,
}

// writeError is the one mapping from errors to HTTP. The client sees only the apperror.Error in
// err's chain; the whole chain of a 5xx goes to the log.
func (s *server) writeError(writer http.ResponseWriter, request *http.Request, err error) {
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok {
		appError = errInternal
	}
	ctx := request.Context()
	status := statusByCode[appError.Code]
	if status >= http.StatusInternalServerError && ctx.Err() == nil {
		s.Logger.ErrorContext(ctx, "request failed", "request_id", middleware.GetRequestID(ctx), "error", err)
	}

	body := api.Error{Code: api.ErrorCode(appError.Code), Reason: appError.Reason, Field: omitZero(appError.Field)}
	if !appError.RetryAt.IsZero() {
		body.RetryAt = &appError.RetryAt
		delaySeconds := math.Ceil(appError.RetryAt.Sub(s.Clock.Now()).Seconds())
		writer.Header().Set("Retry-After", strconv.Itoa(max(0, int(delaySeconds))))
	}
	if status == http.StatusUnauthorized {
		writer.Header().Set("WWW-Authenticate", "Bearer")
	}
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(body) // A write fails only when the client is gone.
}

func (s *server) writeDecodeError(writer http.ResponseWriter, request *http.Request, err error) {
	s.writeError(writer, request, convertDecodeError(request, err))
}

// convertDecodeError turns a failure of the generated request decoder into a refusal that names
// the field.
func convertDecodeError(request *http.Request, err error) error {
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		field := cmp.Or(typeError.Field, "body")
		return apperror.NewFieldError(field, "must be of type %s, got %.60s", typeError.Type.Name(), typeError.Value)
	}
	if formatError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		if request.PathValue(formatError.ParamName) != "" {
			return apperror.ErrNotFound
		}
		return apperror.NewFieldError(formatError.ParamName, "has an invalid format: %.200s", formatError.Err)
	}
	if parameterError, ok := errors.AsType[*api.RequiredParamError](err); ok {
		return apperror.NewFieldError(parameterError.ParamName, "is required")
	}
	if headerError, ok := errors.AsType[*api.RequiredHeaderError](err); ok {
		return apperror.NewFieldError(headerError.ParamName, "is required")
	}
	if repeatError, ok := errors.AsType[*api.TooManyValuesForParamError](err); ok {
		return apperror.NewFieldError(repeatError.ParamName, "must have one value, got %d", repeatError.Count)
	}
	return apperror.NewFieldError("body", "is invalid: %.200s", err)
}
