package backoffice_test

import (
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

// signInForCookie returns the session cookie's value and its attributes.
func signInForCookie(t *testing.T, server *apitest.Server) (token, attributes string) {
	t.Helper()
	client := newBrowser(t, server)
	cookie := client.submitCode(t, client.requestAdminCode(t)).Header.Get("Set-Cookie")
	token, attributes, _ = strings.Cut(strings.TrimPrefix(cookie, "kinme_admin_session="), "; ")
	return token, attributes
}

func TestSessionCookieIsSecureAndHiddenFromScripts(t *testing.T) {
	t.Parallel()
	_, attributes := signInForCookie(t, apitest.NewServer(t))

	assert.Equal(t, attributes, "Path=/admin; Max-Age=43200; HttpOnly; Secure; SameSite=Lax")
}

func TestSessionCookieIsNotSecureOnPlainHTTP(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Config.PublicBaseURL = "http://localhost:8080"

	_, attributes := signInForCookie(t, server.NewReplica(t))

	assert.Equal(t, attributes, "Path=/admin; Max-Age=43200; HttpOnly; SameSite=Lax")
}

func TestSessionTokenIsNotStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	token, _ := signInForCookie(t, server)

	assert.Equal(t, server.FindTablesContaining(t, token), nil)
}

func TestCodeRequestLooksTheSameForAnyAddressEvenWhenMailFails(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, newQuietServer(t))
	_, err := admin.Add(t.Context(), guest.Pool, adminEmail)
	assert.NoError(t, err)
	guest.Inbox.Close()

	adminPage := guest.postForm(t, "/admin/sign-in", form.Values{"email": adminEmail})
	nonAdminPage := guest.postForm(t, "/admin/sign-in", form.Values{"email": "non-admin@example.com"})

	assert.Equal(t, adminPage.Status, nonAdminPage.Status)
	assert.Equal(t, strings.ReplaceAll(adminPage.getText(), adminEmail, "non-admin@example.com"), nonAdminPage.getText())
}

func TestNonAdminIsMailedNoCode(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, apitest.NewServer(t))

	guest.postForm(t, "/admin/sign-in", form.Values{"email": "non-admin@example.com"})
	guest.requestAdminCode(t)

	assert.Equal(t, guest.Inbox.ListMessages("non-admin@example.com"), nil)
}

func TestVisitorCodeDoesNotSignAdminIn(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, apitest.NewServer(t))
	_, err := admin.Add(t.Context(), guest.Pool, adminEmail)
	assert.NoError(t, err)
	guest.RequestCode(t, adminEmail)

	result := guest.submitCode(t, guest.Inbox.GetLatestCode(adminEmail))

	result.assertContains(t, "That code is wrong or has expired.")
}

func TestCodeOfRemovedAdminIsRefused(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, apitest.NewServer(t))
	code := guest.requestAdminCode(t)
	_, err := admin.Remove(t.Context(), guest.Pool, adminEmail)
	assert.NoError(t, err)

	guest.submitCode(t, code).AssertStatus(t, http.StatusUnprocessableEntity)
}

func TestEarlyResendSaysHowLongToWait(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, apitest.NewServer(t))
	guest.requestAdminCode(t)

	result := guest.postForm(t, "/admin/sign-in", form.Values{"email": adminEmail})

	result.assertContains(t, "Try again in 1 min.")
}

func TestSessionEndsAfter12HoursDespiteUse(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	client.Clock.Advance(12*time.Hour - time.Second)
	client.getPage(t, "/admin").AssertStatus(t, http.StatusOK)

	client.Clock.Advance(time.Second)

	client.getPage(t, "/admin").AssertStatus(t, http.StatusSeeOther)
}

func TestRemovingAdminEndsSession(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	_, err := admin.Remove(t.Context(), client.Pool, adminEmail)

	assert.NoError(t, err)
	client.getPage(t, "/admin").AssertStatus(t, http.StatusSeeOther)
}

func TestSignOutRevokesToken(t *testing.T) {
	t.Parallel()
	client := newBrowser(t, apitest.NewServer(t))
	token, _ := signInForCookie(t, client.Server)
	client.header.Set("Cookie", "kinme_admin_session="+token)

	client.postForm(t, "/admin/sign-out", nil).AssertStatus(t, http.StatusSeeOther)

	client.getPage(t, "/admin").AssertStatus(t, http.StatusSeeOther)
}

// newQuietServer discards the log, which a background mail failure may write to after the test.
func newQuietServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	server.Logger = slog.New(slog.DiscardHandler)
	return server.NewReplica(t)
}
