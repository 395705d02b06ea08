package middleware

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net/http"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// statusClientClosedRequest is nginx's status for a request that failed because its client left.
// Recording it in place of 500 keeps abandoned searches out of the error rate.
const statusClientClosedRequest = 499

type requestIDKey struct{}

// RecordRequests gives each request an id, and logs and measures it. It records the route pattern
// and never the path or query, which can hold a QR token, a position or an email address.
//
// Handlers between this one and the ServeMux must pass the request on uncopied, because the
// ServeMux reports its pattern by setting Request.Pattern.
func RecordRequests(logger *slog.Logger, registry prometheus.Registerer, next http.Handler) http.Handler {
	durations := promauto.With(registry).NewHistogramVec(prometheus.HistogramOpts{
		Name: "kinme_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route pattern and status.",
	}, []string{"route", "status"})

	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		requestID := rand.Text()
		writer.Header().Set("X-Request-Id", requestID)
		request = request.WithContext(context.WithValue(request.Context(), requestIDKey{}, requestID))

		result := httpsnoop.CaptureMetrics(next, writer, request)

		status := result.Code
		if status >= http.StatusInternalServerError && request.Context().Err() != nil {
			status = statusClientClosedRequest
		}
		durations.WithLabelValues(request.Pattern, strconv.Itoa(status)).Observe(result.Duration.Seconds())
		logger.LogAttrs(request.Context(), slog.LevelInfo, "request",
			slog.String("request_id", requestID),
			slog.String("route", request.Pattern),
			slog.Int("status", status),
			slog.Int64("duration_ms", result.Duration.Milliseconds()))
	})
}

// GetRequestID returns the id that RecordRequests assigned.
func GetRequestID(ctx context.Context) string {
	requestID, _ := ctx.Value(requestIDKey{}).(string)
	return requestID
}
