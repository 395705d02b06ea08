package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/test/assert"
)

// Request is one API call. Method defaults to GET, and Body is encoded as JSON.
type Request struct {
	Method string
	Path   string
	Token  string
	Header map[string]string
	Body   any
}

// Response is a completed response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// Send serves request in process and fails the test if the response violates the OpenAPI
// document. It may be called from several goroutines.
func (s *Server) Send(tb testing.TB, request Request) Response {
	tb.Helper()
	var body io.Reader
	if request.Body != nil {
		encoded, err := json.Marshal(request.Body)
		if err != nil {
			tb.Errorf("encode the request body: %v", err)
		}
		body = bytes.NewReader(encoded)
	}
	httpRequest := httptest.NewRequestWithContext(tb.Context(), request.Method, request.Path, body)
	httpRequest.Header.Set("Content-Type", "application/json")
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	for name, value := range request.Header {
		httpRequest.Header.Set(name, value)
	}

	recorder := httptest.NewRecorder()
	s.Handler.ServeHTTP(recorder, httpRequest)

	response := Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}
	if err := validateResponse(httpRequest, response); err != nil {
		tb.Errorf("%s %s violates the OpenAPI document: %v", httpRequest.Method, request.Path, err)
	}
	return response
}

// Decode stops the test unless response has expectedStatus, and returns its JSON body.
func Decode[T any](tb testing.TB, response Response, expectedStatus int) T {
	tb.Helper()
	response.AssertStatus(tb, expectedStatus)
	var result T
	assert.NoError(tb, json.Unmarshal(response.Body, &result))
	return result
}

// AssertStatus stops the test unless the response has the expected status.
func (r Response) AssertStatus(tb testing.TB, expected int) {
	tb.Helper()
	if r.Status != expected {
		tb.Fatalf("status = %d, expected %d; body: %s", r.Status, expected, r.Body)
	}
}

// AssertError fails the test unless the response is a refusal with the expected code and field.
// An empty expectedField means that the refusal names no field.
func (r Response) AssertError(tb testing.TB, expectedCode api.ErrorCode, expectedField string) {
	tb.Helper()
	var actual struct {
		Code  api.ErrorCode
		Field string
	}
	if json.Unmarshal(r.Body, &actual) != nil || actual.Code != expectedCode || actual.Field != expectedField {
		tb.Errorf("response = %d %s, expected code %q and field %q", r.Status, r.Body, expectedCode, expectedField)
	}
}
