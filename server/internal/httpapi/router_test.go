package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

func TestInvalidRequestIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct {
		request       apitest.Request
		expectedCode  api.ErrorCode
		expectedField string
	}{
		"unknown path":      {apitest.Request{Path: "/missing"}, api.ErrorCodeNotFound, ""},
		"malformed path id": {apitest.Request{Path: "/pois/1"}, api.ErrorCodeNotFound, ""},
		"wrong method":      {apitest.Request{Method: http.MethodPut, Path: "/time"}, api.ErrorCodeMethodNotAllowed, ""},
		"missing parameter": {apitest.Request{Path: "/places"}, api.ErrorCodeValidationFailed, "query"},
		"invalid parameter": {apitest.Request{Path: "/places?query=a&lat=north"}, api.ErrorCodeValidationFailed, "lat"},
		"oversized query": {
			apitest.Request{Path: "/places?query=" + strings.Repeat("a", 9000)}, api.ErrorCodeRequestTooLarge, "",
		},
		"oversized body": {
			apitest.Request{Method: http.MethodPost, Path: "/auth/code", Body: api.CodeRequest{Email: strings.Repeat("a", 40_000)}},
			api.ErrorCodeRequestTooLarge, "",
		},
		"field of the wrong type": {
			apitest.Request{Method: http.MethodPost, Path: "/auth/code", Body: map[string]int{"email": 1}},
			api.ErrorCodeValidationFailed, "email",
		},
	} {
		t.Run(name, func(t *testing.T) {
			response := server.Send(t, testCase.request)

			response.AssertError(t, testCase.expectedCode, testCase.expectedField)
		})
	}
}

func TestServerTimeFollowsClock(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.Send(t, apitest.Request{Path: "/time"})

	assert.Equal(t, apitest.Decode[api.ServerTime](t, response, http.StatusOK).Now, server.Clock.Now())
}

func TestServerTimeIsNeverCached(t *testing.T) {
	response := apitest.NewServer(t).Send(t, apitest.Request{Path: "/time"})

	assert.Equal(t, response.Header.Get("Cache-Control"), "no-store")
}

func TestReadinessFailsWithoutDatabase(t *testing.T) {
	server := apitest.NewServer(t)
	server.Pool.Close()

	response := server.Send(t, apitest.Request{Path: "/readyz"})

	response.AssertError(t, api.ErrorCodeServiceUnavailable, "")
}
