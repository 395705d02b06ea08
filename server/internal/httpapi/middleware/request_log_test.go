package middleware_test

import (
	"bytes"
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/prometheus/client_golang/prometheus"

	"kinme.app/server/internal/httpapi/middleware"
	"kinme.app/server/test/assert"
)

type logEntry struct {
	RequestID string `json:"request_id"`
	Route     string
	Status    int
}

// recordFailedRequest returns the log entry and the X-Request-Id of a request that is answered with 500.
func recordFailedRequest(ctx context.Context, t *testing.T) (entry logEntry, requestID string) {
	t.Helper()
	mux := http.NewServeMux()
	mux.HandleFunc("GET /verify/{token}", func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusInternalServerError)
	})
	var output bytes.Buffer
	handler := middleware.RecordRequests(slog.New(slog.NewJSONHandler(&output, nil)), prometheus.NewRegistry(), mux)
	recorder := httptest.NewRecorder()
	handler.ServeHTTP(recorder, httptest.NewRequestWithContext(ctx, http.MethodGet, "/verify/secret", nil))
	assert.NoError(t, json.Unmarshal(output.Bytes(), &entry))
	return entry, recorder.Header().Get("X-Request-Id")
}

func TestRequestIsLoggedWithIDRoutePatternAndStatus(t *testing.T) {
	entry, requestID := recordFailedRequest(t.Context(), t)

	assert.Equal(t, entry, logEntry{RequestID: requestID, Route: "GET /verify/{token}", Status: 500})
}

func TestEachRequestHasItsOwnID(t *testing.T) {
	_, firstID := recordFailedRequest(t.Context(), t)
	_, secondID := recordFailedRequest(t.Context(), t)

	if firstID == secondID {
		t.Errorf("both requests have the id %q", firstID)
	}
}

func TestAbandonedRequestIsNotRecordedAsServerError(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	entry, _ := recordFailedRequest(ctx, t)

	assert.Equal(t, entry.Status, 499)
}
