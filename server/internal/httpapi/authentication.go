package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
)

type sessionKey struct{}

// authenticate resolves the bearer token to a user before next runs. Where the operation allows
// guests, a missing or expired token makes the caller a guest.
func (s *server) authenticate(allowsGuest bool, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		session, err := s.findSession(request)
		switch {
		case err == nil:
			next.ServeHTTP(writer, request.WithContext(context.WithValue(request.Context(), sessionKey{}, session)))
		case allowsGuest && errors.Is(err, apperror.ErrUnauthorized):
			next.ServeHTTP(writer, request)
		default:
			s.writeError(writer, request, err)
		}
	})
}

func (s *server) findSession(request *http.Request) (account.Session, error) {
	scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return account.Session{}, apperror.ErrUnauthorized
	}
	user, err := s.Accounts.Authenticate(request.Context(), token)
	return account.Session{Token: token, User: user}, err
}

func getSession(ctx context.Context) account.Session {
	session, _ := ctx.Value(sessionKey{}).(account.Session)
	return session
}

// getUser returns the authenticated user, or the zero User for a guest.
func getUser(ctx context.Context) account.User {
	return getSession(ctx).User
}
