package apitest

import (
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"kinme.app/server/api"
)

// routeHandler lets a ServeMux match a request to its documented operation.
type routeHandler struct {
	http.Handler
	route routers.Route
}

var loadRouteMux = sync.OnceValues(func() (*http.ServeMux, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	for path, item := range document.Paths.Map() {
		for method, operation := range item.Operations() {
			route := routers.Route{Spec: document, Path: path, PathItem: item, Method: method, Operation: operation}
			mux.Handle(method+" "+path, routeHandler{route: route})
		}
	}
	return mux, nil
})

// validateResponse checks the status, headers and JSON body of a documented operation's response.
func validateResponse(request *http.Request, response Response) error {
	mux, err := loadRouteMux()
	if err != nil {
		return err
	}
	handler, _ := mux.Handler(request)
	matched, isDocumented := handler.(routeHandler)
	if !isDocumented {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: &matched.route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
