package feedback_test

import (
	"net/http"
	"strings"
	"testing"

	"kinme.app/server/api"
	"kinme.app/server/internal/feedback"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

var question = api.FeedbackRequest{Category: "question", Message: "Is the <b>bus</b>\nrunning today?"}

func sendFeedback(t *testing.T, server *apitest.Server, token string, body api.FeedbackRequest) apitest.Response {
	t.Helper()
	return server.Send(t, apitest.Request{Method: http.MethodPost, Path: "/feedback", Token: token, Body: body})
}

func listFeedback(t *testing.T, server *apitest.Server, isResolved bool) []feedback.Feedback {
	t.Helper()
	page, err := server.Feedback.ListFeedback(t.Context(), isResolved, "")
	assert.NoError(t, err)
	return page.Items
}

func TestUserFeedbackIsStoredWithAccountAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	session := server.SignIn(t, "aiko@example.com")

	created := apitest.Decode[api.Feedback](t, sendFeedback(t, server, session.Token, question), http.StatusCreated)

	assert.Equal(t, listFeedback(t, server, false), []feedback.Feedback{{
		ID: created.ID, UserID: session.User.ID, Category: "question", Message: question.Message,
		ReplyEmail: "aiko@example.com", CreatedAt: server.Clock.Now(),
	}})
}

func TestFeedbackWithoutValidTokenIsFromGuest(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, token := range []string{"", "revoked"} {
		created := apitest.Decode[api.Feedback](t, sendFeedback(t, server, token, question), http.StatusCreated)

		assert.Equal(t, created.UserID, nil)
	}
}

func TestMessageLengthIsCountedInCharacters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, message := range []string{strings.Repeat("あ", 10), strings.Repeat("😀", 2000)} {
		response := sendFeedback(t, server, "", api.FeedbackRequest{Category: "idea", Message: message})

		response.AssertStatus(t, http.StatusCreated)
	}
}

func TestFeedbackRefusalNamesInvalidField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, testCase := range map[string]struct {
		body          api.FeedbackRequest
		expectedField string
	}{
		"unknown category": {api.FeedbackRequest{Category: "other", Message: question.Message}, "category"},
		"9 characters":     {api.FeedbackRequest{Category: "bug", Message: "  123456789  "}, "message"},
		"2001 characters":  {api.FeedbackRequest{Category: "bug", Message: strings.Repeat("a", 2001)}, "message"},
		"NUL character":    {api.FeedbackRequest{Category: "bug", Message: "1234567890\x00"}, "message"},
		"invalid address": {
			api.FeedbackRequest{Category: "bug", Message: question.Message, ReplyEmail: new("aiko")}, "replyEmail",
		},
	} {
		t.Run(name, func(t *testing.T) {
			response := sendFeedback(t, server, "", testCase.body)

			response.AssertError(t, api.ErrorCodeValidationFailed, testCase.expectedField)
		})
	}
}

func TestClientAddressSendsAtMost60MessagesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	responses := apitest.SendConcurrently(65, func(int) apitest.Response { return sendFeedback(t, server, "", question) })

	assert.Equal(t, apitest.CountStatuses(responses), map[int]int{http.StatusCreated: 60, http.StatusTooManyRequests: 5})
}

func TestResolvedFeedbackMovesToResolvedList(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	id := apitest.Decode[api.Feedback](t, sendFeedback(t, server, "", question), http.StatusCreated).ID

	resolved, err := server.Feedback.SetResolved(t.Context(), id, true)

	assert.NoError(t, err)
	assert.Equal(t, listFeedback(t, server, false), nil)
	assert.Equal(t, listFeedback(t, server, true), []feedback.Feedback{resolved})
}
