package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

func getAccount(t *testing.T, server *apitest.Server, token string) apitest.Response {
	t.Helper()
	return server.Send(t, apitest.Request{Path: "/account", Token: token})
}

func updateAccount(t *testing.T, server *apitest.Server, token string, update api.AccountUpdate) apitest.Response {
	t.Helper()
	return server.Send(t, apitest.Request{Method: http.MethodPatch, Path: "/account", Token: token, Body: update})
}

func TestNewUserIsNamedAfterEmailLocalPart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	user := server.SignIn(t, "aiko@example.com").User

	assert.Equal(t, user, api.User{
		ID: user.ID, Email: "aiko@example.com", DisplayName: "aiko", Language: api.LanguageEn, CreatedAt: server.Clock.Now(),
	})
}

func TestLongEmailLocalPartIsTruncatedToValidName(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignIn(t, strings.Repeat("a", 64)+"@example.com").User

	assert.Equal(t, user.DisplayName, strings.Repeat("a", 60))
}

func TestUpdateAccountStoresTrimmedName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(t, "aiko@example.com")

	updateAccount(t, server, session.Token, api.AccountUpdate{DisplayName: new("　𠮷田 愛子 ")})

	expected := session.User
	expected.DisplayName, expected.HasChosenName = "𠮷田 愛子", true
	assert.Equal(t, apitest.Decode[api.User](t, getAccount(t, server, session.Token), http.StatusOK), expected)
}

func TestUpdateAccountKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(t, "aiko@example.com")

	response := updateAccount(t, server, session.Token, api.AccountUpdate{Language: new(api.LanguageJa)})

	expected := session.User
	expected.Language = api.LanguageJa
	assert.Equal(t, apitest.Decode[api.User](t, response, http.StatusOK), expected)
}

func TestUpdateAccountNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.SignIn(t, "aiko@example.com").Token
	for name, testCase := range map[string]struct {
		update        api.AccountUpdate
		expectedField string
	}{
		"blank name":        {api.AccountUpdate{DisplayName: new("  ")}, "displayName"},
		"61 characters":     {api.AccountUpdate{DisplayName: new(strings.Repeat("あ", 61))}, "displayName"},
		"control character": {api.AccountUpdate{DisplayName: new("Ai\x00ko")}, "displayName"},
		"unknown language":  {api.AccountUpdate{Language: new(api.Language("fr"))}, "language"},
	} {
		t.Run(name, func(t *testing.T) {
			response := updateAccount(t, server, token, testCase.update)

			response.AssertError(t, api.ErrorCodeValidationFailed, testCase.expectedField)
		})
	}
}

func TestSignOutRevokesOnlyItsOwnToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstToken := server.SignIn(t, "aiko@example.com").Token
	server.Clock.Advance(time.Minute)
	secondToken := server.SignIn(t, "aiko@example.com").Token

	server.Send(t, apitest.Request{Method: http.MethodDelete, Path: "/auth/session", Token: firstToken})

	getAccount(t, server, firstToken).AssertError(t, api.ErrorCodeUnauthorized, "")
	getAccount(t, server, secondToken).AssertStatus(t, http.StatusOK)
}

func TestSessionExpiresAfter90DaysWithoutUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.SignIn(t, "aiko@example.com").Token

	server.Clock.Advance(90 * 24 * time.Hour)

	getAccount(t, server, token).AssertError(t, api.ErrorCodeUnauthorized, "")
}

func TestSessionIsRenewedByUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.SignIn(t, "aiko@example.com").Token
	server.Clock.Advance(89 * 24 * time.Hour)

	getAccount(t, server, token)
	server.Clock.Advance(89 * 24 * time.Hour)

	getAccount(t, server, token).AssertStatus(t, http.StatusOK)
}

func TestUpdateAccountRefusesInvisibleName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.SignIn(t, "aiko@example.com").Token
	body := map[string]string{"displayName": "\u200b \u200b"}

	response := server.Send(t, apitest.Request{Method: http.MethodPatch, Path: "/account", Token: token, Body: body})

	response.AssertError(t, api.ErrorCodeValidationFailed, "displayName")
}
