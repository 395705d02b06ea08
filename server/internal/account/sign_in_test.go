package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"golang.org/x/text/width"

	"kinme.app/server/api"
	"kinme.app/server/internal/account"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

const email = "aiko@example.com"

func requestCode(t *testing.T, server *apitest.Server) string {
	t.Helper()
	server.RequestCode(t, email).AssertStatus(t, http.StatusNoContent)
	return server.Inbox.GetLatestCode(email)
}

func getIncorrectCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func failAttempts(t *testing.T, server *apitest.Server, code string, attemptCount int) {
	t.Helper()
	for range attemptCount {
		server.VerifyCode(t, email, getIncorrectCode(code)).AssertError(t, api.ErrorCodeCodeInvalid, "")
	}
}

func TestSignInFindsExistingUserDespiteCaseSpacesAndWidth(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.SignIn(t, email).User
	server.Clock.Advance(time.Minute)

	server.RequestCode(t, " Aiko@Example.COM ")
	response := server.VerifyCode(t, "ａｉｋｏ＠example.com", server.Inbox.GetLatestCode(email))

	assert.Equal(t, apitest.Decode[api.Session](t, response, http.StatusOK).User, expected)
}

func TestParseEmailRefusesInvalidAddress(t *testing.T) {
	t.Parallel()
	for _, text := range []string{
		"", "aiko", "aiko@", "Aiko <aiko@example.com>", "a@example.com,b@example.com",
		"aiko@example.com\r\nBcc: ken@example.com", "\"a\x00\"@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := account.ParseEmail(text)

		assert.FieldError(t, err, "email")
	}
}

func TestCodeIsAcceptedInFullWidthWithSpace(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(t, server)

	response := server.VerifyCode(t, email, width.Widen.String(code[:3]+" "+code[3:]))

	response.AssertStatus(t, http.StatusOK)
}

func TestCodeWorksOnceUnderConcurrentAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(t, server)

	responses := apitest.SendConcurrently(10, func(int) apitest.Response { return server.VerifyCode(t, email, code) })

	assert.Equal(t, apitest.CountStatuses(responses), map[int]int{http.StatusOK: 1, http.StatusBadRequest: 9})
}

func TestCodeLastsTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for age, expectedStatus := range map[time.Duration]int{
		10*time.Minute - time.Second: http.StatusOK,
		10 * time.Minute:             http.StatusBadRequest,
	} {
		code := requestCode(t, server)

		server.Clock.Advance(age)

		server.VerifyCode(t, email, code).AssertStatus(t, expectedStatus)
	}
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for failureCount, expectedStatus := range map[int]int{4: http.StatusOK, 5: http.StatusBadRequest} {
		server.Clock.Advance(time.Minute)
		code := requestCode(t, server)

		failAttempts(t, server, code, failureCount)

		server.VerifyCode(t, email, code).AssertStatus(t, expectedStatus)
	}
}

func TestCodeDoesNotSignInAnotherEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.VerifyCode(t, "ken@example.com", requestCode(t, server))

	response.AssertError(t, api.ErrorCodeCodeInvalid, "")
}

func TestNewUserHasLanguageOfCodeRequest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	request := account.CodeRequest{Email: email, Language: locale.Japanese}
	assert.NoError(t, server.Accounts.SendSignInCode(t.Context(), request))

	response := server.VerifyCode(t, email, server.Inbox.GetLatestCode(email))

	assert.Equal(t, apitest.Decode[api.Session](t, response, http.StatusOK).User.Language, api.LanguageJa)
}

func TestCodeMailFollowsStoredLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	userID := server.SignIn(t, email).User.ID
	_, err := server.Accounts.UpdateUser(t.Context(), userID, account.UserUpdate{Language: new(locale.Japanese)})
	assert.NoError(t, err)
	server.Clock.Advance(time.Minute)

	code := requestCode(t, server)

	assert.Equal(t, server.Inbox.ListMessages(email)[0].Subject, "【Kinme】ログインコード "+code)
}

func TestSessionTokenIsNotStored(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	token := server.SignIn(t, email).Token

	assert.Equal(t, server.FindTablesContaining(t, token), nil)
}

func TestCodeRequestDoesNotStoreEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	requestCode(t, server)

	assert.Equal(t, server.FindTablesContaining(t, email), nil)
}

func TestJobDeletesExpiredSessionsCodesAndRateLimitEvents(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(t, "ken@example.com")
	requestCode(t, server)
	server.Clock.Advance(90 * 24 * time.Hour)

	server.RunJobs(t)

	result, err := server.Pool.Exec(t.Context(),
		"SELECT FROM sessions UNION ALL SELECT FROM one_time_codes UNION ALL SELECT FROM rate_limit_events")
	assert.NoError(t, err)
	assert.Equal(t, result.RowsAffected(), 0)
}

func TestJobKeepsUnexpiredCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := requestCode(t, server)

	server.RunJobs(t)

	server.VerifyCode(t, email, code).AssertStatus(t, http.StatusOK)
}

func TestNormalizeEmailRemovesInvisibleCharacters(t *testing.T) {
	assert.Equal(t, account.NormalizeEmail("\u202aaiko\u200b@example.com \u202c"), "aiko@example.com")
}

func TestCodeRequestNamesEmailThatMailServerRefuses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.RequestCode(t, "aiko@example.invalid").AssertError(t, api.ErrorCodeValidationFailed, "email")
}
