package realtime_test

import (
	"context"
	"net/http"
	"strings"
	"testing"
	"time"

	"kinme.app/server/test/assert"
)

func assertRedactedError(t *testing.T, err error, expectedCause string) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expectedCause) || strings.Contains(err.Error(), sourceKey) {
		t.Errorf("error = %v, expected %q without the key", err, expectedCause)
	}
}

func TestFailedPollNamesCauseWithoutURL(t *testing.T) {
	createBodyHandler := func(body []byte) http.HandlerFunc {
		return func(writer http.ResponseWriter, _ *http.Request) { _, _ = writer.Write(body) }
	}
	for expectedCause, handler := range map[string]http.HandlerFunc{
		"HTTP status must be 200, got 404": http.NotFound,
		"not a GTFS-Realtime FeedMessage":  createBodyHandler([]byte("<html>Sign in</html>")),
		"it has no header":                 createBodyHandler(nil),
		"must have at most 16777216 bytes": createBodyHandler(make([]byte, 16<<20+1)),
		"must be FULL_DATASET":             createBodyHandler(encodeText(t, "header { incrementality: DIFFERENTIAL }")),
		"no complete response":             func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) },
		"HTTP status must be 200, got 302": http.RedirectHandler("/feed?key="+sourceKey, http.StatusFound).ServeHTTP,
		"invalid URL or HTTP response":     http.RedirectHandler("/%zz?key="+sourceKey, http.StatusFound).ServeHTTP,
	} {
		t.Run(expectedCause, func(t *testing.T) {
			fixture := newFixture(t, nil)
			fixture.setHandler(handler)

			err := fixture.poller.PollSources(t.Context())

			assertRedactedError(t, err, expectedCause)
		})
	}
}

func TestPollEndsAtDeadline(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.setHandler(func(_ http.ResponseWriter, request *http.Request) { <-request.Context().Done() })
	ctx, cancel := context.WithTimeout(t.Context(), 50*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, fixture.poller.PollSources(ctx), context.DeadlineExceeded)
}

func TestRedirectSendsNoReferer(t *testing.T) {
	fixture := newFixture(t, nil)
	referers := make(chan string, 1)
	fixture.setHandler(func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/moved" {
			referers <- request.Referer()
			_, _ = writer.Write(encodeMessage(t, fixture.clock.Now()))
			return
		}
		http.Redirect(writer, request, "/moved", http.StatusFound)
	})

	assert.NoError(t, fixture.poller.PollSources(t.Context()))

	assert.Equal(t, <-referers, "")
}

// listRequestTimes polls every second for durationSec, and returns the seconds that made a request.
func (f *fixture) listRequestTimes(ctx context.Context, durationSec int) []int {
	var requestTimes []int
	for second := range durationSec {
		previousCount := f.requestCount.Load()
		_ = f.poller.PollSources(ctx)
		if f.requestCount.Load() > previousCount {
			requestTimes = append(requestTimes, second)
		}
		f.clock.Advance(time.Second)
	}
	return requestTimes
}

func TestFailingSourceBacksOffToTwoMinutes(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.setHandler(http.NotFound)

	assert.Equal(t, fixture.listRequestTimes(t.Context(), 400), []int{0, 30, 90, 210, 330})
}

func TestRecoveredSourceIsPolledEvery15Seconds(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.setHandler(http.NotFound)
	fixture.listRequestTimes(t.Context(), 90)

	fixture.setBody(encodeMessage(t, fixture.clock.Now()))

	assert.Equal(t, fixture.listRequestTimes(t.Context(), 40), []int{0, 15, 30})
}

func TestFailedPollKeepsLiveData(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, delayedTrip)
	fixture.setHandler(http.NotFound)

	fixture.listRequestTimes(t.Context(), 60)

	assert.Equal(t, fixture.describeRun(0, today), "480 480 480")
}

func TestSourceFollowsClockThatIsSetBack(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t)
	fixture.clock.Advance(-time.Minute)

	fixture.pollEntities(t, delayedTrip)

	assert.Equal(t, fixture.describeRun(0, today), "480 480 480")
}

func TestSetURLsKeepsDataOfUnchangedSource(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, delayedTrip)

	fixture.poller.SetURLs(map[string][]string{feedID: {fixture.url}})

	assert.Equal(t, fixture.describeRun(0, today), "480 480 480")
}

func TestSetURLsDropsDataOfRemovedSource(t *testing.T) {
	fixture := newFixture(t, nil)
	fixture.pollEntities(t, delayedTrip)

	fixture.poller.SetURLs(nil)

	assert.Equal(t, fixture.describeRun(0, today), "scheduled")
}
