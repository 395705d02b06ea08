package httpapi_test

import (
	"bufio"
	"context"
	"encoding/json"
	"io"
	"net"
	"net/http"
	"net/http/httptest"
	"net/textproto"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/internal/journey"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

// eventStreamClient reads a stream over a real connection. Go's client asks for gzip, as a phone does.
type eventStreamClient struct {
	status int
	header http.Header
	body   *bufio.Reader
}

func startEventServer(t *testing.T, provider *fakerouting.Provider, writeTimeout time.Duration) (baseURL string) {
	t.Helper()
	httpServer := httptest.NewUnstartedServer(apitest.NewServerWithRouting(t, provider).Handler)
	httpServer.Config.WriteTimeout = writeTimeout
	httpServer.Start()
	t.Cleanup(httpServer.Close)
	return httpServer.URL
}

func openDepartureStream(t *testing.T, baseURL string) eventStreamClient {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	t.Cleanup(cancel)
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, baseURL+atamiDeparturesPath+"/events", nil)
	assert.NoError(t, err)
	response, err := http.DefaultClient.Do(request)
	assert.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	return eventStreamClient{status: response.StatusCode, header: response.Header, body: bufio.NewReader(response.Body)}
}

func (c eventStreamClient) readDepartures(t *testing.T) api.DepartureList {
	t.Helper()
	// An event has the syntax of a MIME header: "name: value" lines, then an empty line.
	event, err := textproto.NewReader(c.body).ReadMIMEHeader()
	assert.NoError(t, err)
	assert.Equal(t, event.Get("event"), "departures")
	var list api.DepartureList
	assert.NoError(t, json.Unmarshal([]byte(event.Get("data")), &list))
	return list
}

func TestDepartureStreamSendsListAtOnce(t *testing.T) {
	stream := openDepartureStream(t, startEventServer(t, fakerouting.New(), 0))

	assert.Equal(t, stream.header.Get("Content-Type"), "text/event-stream")
	assert.Equal(t, stream.readDepartures(t).Stop.ID, fakerouting.AtamiStopID)
}

func TestDepartureStreamSendsRealtimeChange(t *testing.T) {
	provider := fakerouting.New()
	stream := openDepartureStream(t, startEventServer(t, provider, 0))
	scheduled := stream.readDepartures(t).Items[0].Scheduled

	provider.SetDepartureDelay(3 * time.Minute)

	assert.Equal(t, stream.readDepartures(t).Items[0].Realtime, new(scheduled.Add(3*time.Minute)))
}

func TestDepartureStreamOverridesServerWriteTimeout(t *testing.T) {
	stream := openDepartureStream(t, startEventServer(t, fakerouting.New(), time.Nanosecond))

	assert.Equal(t, stream.readDepartures(t).Stop.ID, fakerouting.AtamiStopID)
}

func TestDepartureStreamsAreLimitedPerClientAddress(t *testing.T) {
	baseURL := startEventServer(t, fakerouting.New(), 0)
	for range journey.MaxStreamCountPerAddress {
		openDepartureStream(t, baseURL).readDepartures(t)
	}

	assert.Equal(t, openDepartureStream(t, baseURL).status, http.StatusTooManyRequests)
}

func TestDepartureStreamEndsCleanlyOnShutdown(t *testing.T) {
	server := apitest.NewServer(t)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	assert.NoError(t, err)
	ctx, startShutdown := context.WithCancel(t.Context())
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(ctx, listener) }()
	stream := openDepartureStream(t, "http://"+listener.Addr().String())

	startShutdown()

	_, err = io.ReadAll(stream.body)
	assert.NoError(t, err)
	assert.NoError(t, <-serveResult)
}
