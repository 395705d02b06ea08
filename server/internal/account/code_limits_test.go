package account_test

import (
	"net/http"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

func getRetryTime(t *testing.T, response apitest.Response) time.Time {
	t.Helper()
	return *apitest.Decode[api.Error](t, response, http.StatusTooManyRequests).RetryAt
}

func TestResendIsRefusedFor60Seconds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	requestCode(t, server)
	server.Clock.Advance(59 * time.Second)

	response := server.RequestCode(t, email)

	assert.Equal(t, getRetryTime(t, response), server.Clock.Now().Add(time.Second))
}

func TestEleventhCodeIsRefusedUntilFirstIsOneDayOld(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expectedRetryAt := server.Clock.Now().Add(24 * time.Hour)
	for range 10 {
		requestCode(t, server)
		server.Clock.Advance(time.Minute)
	}

	response := server.RequestCode(t, email)

	assert.Equal(t, getRetryTime(t, response), expectedRetryAt)
}

func TestCorrectCodeIsRefusedAfter20FailedAttemptsInOneDay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 4 {
		failAttempts(t, server, requestCode(t, server), 5)
		server.Clock.Advance(time.Minute)
	}

	response := server.VerifyCode(t, email, requestCode(t, server))

	response.AssertError(t, api.ErrorCodeRateLimited, "")
}

func TestResendLimitHoldsAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	replicas := []*apitest.Server{server, server.NewReplica(t)}

	apitest.SendConcurrently(20, func(index int) apitest.Response { return replicas[index%2].RequestCode(t, email) })

	assert.Equal(t, len(server.Inbox.ListMessages(email)), 1)
}

func TestFailedAttemptLimitHoldsAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	replicas := []*apitest.Server{server, server.NewReplica(t)}
	for range 6 {
		failAttempts(t, server, requestCode(t, server), 3)
		server.Clock.Advance(time.Minute)
	}
	incorrectCode := getIncorrectCode(requestCode(t, server))

	responses := apitest.SendConcurrently(20, func(index int) apitest.Response {
		return replicas[index%2].VerifyCode(t, email, incorrectCode)
	})

	expected := map[int]int{http.StatusBadRequest: 2, http.StatusTooManyRequests: 18}
	assert.Equal(t, apitest.CountStatuses(responses), expected)
}
