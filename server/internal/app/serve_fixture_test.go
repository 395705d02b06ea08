package app_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"sync"
	"testing"

	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

// runningServer is an App.Serve call on loopback.
type runningServer struct {
	url             string
	beginShutdown   context.CancelFunc
	waitForShutdown func() error
}

func listenOnLoopback(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	assert.NoError(t, err)
	return listener
}

func startServer(t *testing.T, server *apitest.Server) runningServer {
	t.Helper()
	listener := listenOnLoopback(t)
	ctx, cancel := context.WithCancel(t.Context())
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(ctx, listener) }()
	waitForShutdown := sync.OnceValue(func() error { return <-serveResult })
	t.Cleanup(func() { assert.NoError(t, waitForShutdown()) })
	return runningServer{url: "http://" + listener.Addr().String(), beginShutdown: cancel, waitForShutdown: waitForShutdown}
}

// sendRequest calls onHeader, if it is not nil, before it reads the response's body.
func sendRequest(t *testing.T, request *http.Request, onHeader func()) apitest.Response {
	t.Helper()
	response, err := http.DefaultClient.Do(request)
	assert.NoError(t, err)
	defer response.Body.Close()
	if onHeader != nil {
		onHeader()
	}
	body, err := io.ReadAll(response.Body)
	assert.NoError(t, err)
	return apitest.Response{Status: response.StatusCode, Header: response.Header, Body: body}
}

func newGetRequest(t *testing.T, url string) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	assert.NoError(t, err)
	return request
}
