package transit_test

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"

	"kinme.app/server/internal/transit"
	"kinme.app/server/test/assert"
)

// unknownFeedFixture is a provider whose realtime.json names the feed "rail", which it lacks.
type unknownFeedFixture struct {
	provider     *transit.Provider
	directory    string
	log          strings.Builder
	requestCount atomic.Int64
}

func newUnknownFeedFixture(t *testing.T) *unknownFeedFixture {
	t.Helper()
	fixture := &unknownFeedFixture{directory: t.TempDir()}
	source := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		fixture.requestCount.Add(1)
	}))
	t.Cleanup(source.Close)
	writeFeed(t, fixture.directory, "test", twoBusesText)
	config := fmt.Appendf(nil, `{"rail": [%q]}`, source.URL)
	assert.NoError(t, os.WriteFile(filepath.Join(fixture.directory, "realtime.json"), config, 0o600))

	options := newOptions(t, fixture.directory)
	options.Logger = slog.New(slog.NewTextHandler(&fixture.log, nil))
	var err error
	fixture.provider, err = transit.NewProvider(options)
	assert.NoError(t, err)
	return fixture
}

func TestUnknownRealtimeFeedIDIsLoggedOnce(t *testing.T) {
	fixture := newUnknownFeedFixture(t)

	runJobs(t, fixture.provider)

	assert.Equal(t, strings.Count(fixture.log.String(), "feed=rail knownFeeds=[test]"), 1)
}

func TestSourceOfUnknownFeedIDIsNotPolled(t *testing.T) {
	fixture := newUnknownFeedFixture(t)

	runJobs(t, fixture.provider)

	assert.Equal(t, fixture.requestCount.Load(), 0)
}

func TestFeedAddedLaterGetsItsConfiguredSource(t *testing.T) {
	fixture := newUnknownFeedFixture(t)
	writeFeed(t, fixture.directory, "rail", twoBusesText)
	reloadJob := fixture.provider.ListJobs()[0]

	assert.NoError(t, reloadJob.Run(t.Context()))

	assert.Equal(t, fixture.provider.ListFeedStatuses()[0].HasRealtimeSource, true)
}
