package httpapi

import (
	"fmt"
	"maps"
	"net/http"
	"runtime/debug"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"kinme.app/server/internal/apperror"
)

const (
	maxBodyBytes = 32 << 10
	maxURIBytes  = 8 << 10
)

// router is the ServeMux on which the generated code registers each operation. It applies the
// operation's security requirement from the OpenAPI document, so no route can omit it.
type router struct {
	*http.ServeMux
	server   *server
	document *openapi3.T
}

func newRouter(s *server, document *openapi3.T) *router {
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(writer http.ResponseWriter, request *http.Request) {
		s.writeError(writer, request, apperror.ErrNotFound)
	})
	for path, item := range document.Paths.Map() {
		allowedMethods := strings.Join(slices.Sorted(maps.Keys(item.Operations())), ", ")
		mux.HandleFunc(path, func(writer http.ResponseWriter, request *http.Request) {
			writer.Header().Set("Allow", allowedMethods)
			s.writeError(writer, request, apperror.New(apperror.CodeMethodNotAllowed, "method must be one of "+allowedMethods))
		})
	}
	return &router{ServeMux: mux, server: s, document: document}
}

// HandleFunc implements api.ServeMux.
func (r *router) HandleFunc(pattern string, operationHandler func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	operation := r.document.Paths.Value(path).GetOperation(method)

	handler := r.server.checkRequestSyntax(operation, http.HandlerFunc(operationHandler))
	if operation.Responses.Status(http.StatusNotModified) != nil {
		handler = addETag(handler)
	}
	if operation.Security != nil {
		allowsGuest := slices.ContainsFunc(*operation.Security, func(requirement openapi3.SecurityRequirement) bool {
			return len(requirement) == 0
		})
		handler = r.server.authenticate(allowsGuest, handler)
	}
	r.Handle(pattern, r.server.recoverPanic(r.server.limitRequestSize(setDefaultHeaders(handler))))
}

func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Cache-Control", "no-store")
		writer.Header().Set("X-Content-Type-Options", "nosniff")
		next.ServeHTTP(writer, request)
	})
}

func (s *server) limitRequestSize(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if len(request.RequestURI) > maxURIBytes {
			s.writeError(writer, request, apperror.ErrRequestTooLarge.WithReason(
				"path and query must be at most %d bytes, got %d", maxURIBytes, len(request.RequestURI)))
			return
		}
		request.Body = http.MaxBytesReader(writer, request.Body, maxBodyBytes)
		next.ServeHTTP(writer, request)
	})
}

// recoverPanic answers 500, where net/http would close the connection and the app would report
// that it is offline.
func (s *server) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		defer func() {
			if recovered := recover(); recovered != nil {
				s.writeError(writer, request, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
			}
		}()
		next.ServeHTTP(writer, request)
	})
}
