package apitest

import (
	"net/http"
	"testing"

	"kinme.app/server/api"
)

// SignIn signs email in with a mailed code, creating the user the first time. A second sign-in
// with the same address needs the clock to be a minute later.
func (s *Server) SignIn(tb testing.TB, email string) api.Session {
	tb.Helper()
	s.Send(tb, Request{Method: http.MethodPost, Path: "/auth/code", Body: api.CodeRequest{Email: email}}).
		AssertStatus(tb, http.StatusNoContent)
	verification := api.CodeVerification{Email: email, Code: s.Inbox.GetLatestCode(email)}
	response := s.Send(tb, Request{Method: http.MethodPost, Path: "/auth/verify", Body: verification})
	return Decode[api.Session](tb, response, http.StatusOK)
}
