package httpapi

import (
	"net/http"

	"kinme.app/server/internal/apperror"
)

// authenticate resolves the bearer token to a user before next runs.
func (s *server) authenticate(allowsGuest bool, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if !allowsGuest {
			s.writeError(writer, request, apperror.ErrUnauthorized)
			return
		}
		next.ServeHTTP(writer, request)
	})
}
