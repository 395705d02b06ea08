package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
)

// postRawBody sends body as it is, without a Content-Type.
func postRawBody(t *testing.T, server *apitest.Server, token, path, body string) apitest.Response {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, strings.NewReader(body))
	request.Header = http.Header{"Authorization": {"Bearer " + token}, "Idempotency-Key": {"key"}}
	recorder := httptest.NewRecorder()
	server.Handler.ServeHTTP(recorder, request)
	return apitest.Response{Status: recorder.Code, Body: recorder.Body.Bytes()}
}

func TestMalformedBodyIsRefusedByField(t *testing.T) {
	server := apitest.NewServer(t)
	token := server.SignIn(t, "aiko@example.com").Token
	const (
		order = `{"startDate": "2027-05-01", "quantity": 1, "expectedTotalJpy": 1, `
		point = `{"lat": 34.6, "lng": 138.9, "label": "Pier"}`
		ride  = `{"pickup": ` + point + `, "dropoff": ` + point + `, "passengers": 1, `
	)
	for name, testCase := range map[string]struct{ path, body, expectedField string }{
		"empty body":               {"/orders", "", "body"},
		"null":                     {"/orders", "null", "body"},
		"form encoding":            {"/auth/code", "email=a%40example.com", "body"},
		"text after the object":    {"/auth/code", `{"email": "a@example.com"} x`, "body"},
		"deep nesting":             {"/orders", strings.Repeat("[", 15_000) + strings.Repeat("]", 15_000), "body"},
		"NaN":                      {"/orders", order + `"quantity": NaN}`, "body"},
		"quantity as text":         {"/orders", order + `"quantity": "two"}`, "quantity"},
		"malformed UUID":           {"/orders", order + `"productId": "undefined"}`, "productId"},
		"impossible date":          {"/orders", order + `"startDate": "2027-02-30"}`, "startDate"},
		"timestamp without offset": {"/shuttles", ride + `"requestedTime": "2027-05-01T13:00"}`, "requestedTime"},
		"timestamp as number":      {"/shuttles", ride + `"requestedTime": 1809144000}`, "requestedTime"},
		"timestamp as object":      {"/shuttles", ride + `"requestedTime": {}}`, "requestedTime"},
		"null coordinate":          {"/shuttles", ride + `"pickup": {"lat": null, "lng": 1, "label": "a"}}`, "pickup.lat"},
		"NUL character":            {"/feedback", `{"category": "bug", "message": "ten letters\u0000."}`, "message"},
	} {
		t.Run(name, func(t *testing.T) {
			response := postRawBody(t, server, token, testCase.path, testCase.body)

			response.AssertError(t, api.ErrorCodeValidationFailed, testCase.expectedField)
		})
	}
}

func TestNullOptionalFieldCountsAsAbsent(t *testing.T) {
	response := postRawBody(t, apitest.NewServer(t), "", "/auth/code", `{"email": "a@example.com", "language": null}`)

	response.AssertStatus(t, http.StatusNoContent)
}

func TestMalformedQueryTimeIsRefused(t *testing.T) {
	server := apitest.NewServer(t)
	for name, encodedTime := range map[string]string{
		"unescaped plus":           "2027-05-01T09:00:00+09:00",
		"date without time":        "2027-05-01",
		"time without offset":      "2027-05-01T09:00:00",
		"invalid percent-encoding": "2027-05-01T09:00:00%2",
		"semicolon":                "2027-05-01T09:00:00Z;arriveBy=true",
		"empty":                    "",
	} {
		t.Run(name, func(t *testing.T) {
			response := server.Send(t, apitest.Request{Path: "/itineraries?from=35,139&to=34,139&time=" + encodedTime})

			response.AssertError(t, api.ErrorCodeValidationFailed, "time")
		})
	}
}
