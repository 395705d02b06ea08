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
	s.RequestCode(tb, email).AssertStatus(tb, http.StatusNoContent)
	return Decode[api.Session](tb, s.VerifyCode(tb, email, s.Inbox.GetLatestCode(email)), http.StatusOK)
}

// RequestCode asks for a sign-in code.
func (s *Server) RequestCode(tb testing.TB, email string) Response {
	tb.Helper()
	return s.Send(tb, Request{Method: http.MethodPost, Path: "/auth/code", Body: api.CodeRequest{Email: email}})
}

// VerifyCode submits a sign-in code.
func (s *Server) VerifyCode(tb testing.TB, email, code string) Response {
	tb.Helper()
	body := api.CodeVerification{Email: email, Code: code}
	return s.Send(tb, Request{Method: http.MethodPost, Path: "/auth/verify", Body: body})
}
