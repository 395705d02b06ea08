package main

import (
	"net/http"
	"net/url"

	"kinme.app/server/internal/config"
)

// allowPreviewOrigin lets the browser preview, which Expo serves on another loopback port, call
// the API. A phone needs no CORS, so the production server sends none.
func allowPreviewOrigin(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Add("Vary", "Origin")
		origin, err := url.Parse(request.Header.Get("Origin"))
		if err != nil || !config.IsLoopbackHost(origin.Hostname()) {
			next.ServeHTTP(writer, request)
			return
		}
		writer.Header().Set("Access-Control-Allow-Origin", origin.String())
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		writer.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
		writer.Header().Set("Access-Control-Allow-Headers", "Authorization, Content-Type, Idempotency-Key")
		writer.WriteHeader(http.StatusNoContent)
	})
}
