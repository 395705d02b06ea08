package app_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

const eventStreamPath = "/stops/" + fakerouting.AtamiStopID + "/departures/events"

func TestShutdownLetsPurchaseFinish(t *testing.T) {
	fixture := apitest.NewSalesFixture(t)
	server := startServer(t, fixture.Server)
	fixture.Gateway.SetReplyHook(func() {
		server.beginShutdown()
		time.Sleep(200 * time.Millisecond) // Time for a faulty shutdown to close the connection.
	})
	body, err := json.Marshal(apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 1))
	assert.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, server.url+"/orders", bytes.NewReader(body))
	assert.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + fixture.Buyer.Token}, "Idempotency-Key": {"key"}}

	response := sendRequest(t, request, nil)

	response.AssertStatus(t, http.StatusCreated)
}

func TestShutdownEndsEventStream(t *testing.T) {
	server := startServer(t, apitest.NewServer(t))

	response := sendRequest(t, newGetRequest(t, server.url+eventStreamPath), server.beginShutdown)

	response.AssertStatus(t, http.StatusOK)
	assert.NoError(t, server.waitForShutdown())
}

func TestResponseIsCompressedOnlyOnRequest(t *testing.T) {
	server := startServer(t, apitest.NewServer(t))
	for acceptedEncoding, expected := range map[string]string{"gzip": "gzip", "identity": ""} {
		request := newGetRequest(t, server.url+"/itineraries?from=35,139&to=34,139")
		request.Header.Set("Accept-Encoding", acceptedEncoding)

		response := sendRequest(t, request, nil)

		assert.Equal(t, response.Header.Get("Content-Encoding"), expected)
	}
}

func TestOversizedHeaderIsRefused(t *testing.T) {
	request := newGetRequest(t, startServer(t, apitest.NewServer(t)).url+"/time")
	request.Header.Set("Cookie", strings.Repeat("a", 40<<10))

	response := sendRequest(t, request, nil)

	response.AssertStatus(t, http.StatusRequestHeaderFieldsTooLarge)
}

func TestPublicListenerServesNoMetrics(t *testing.T) {
	server := startServer(t, apitest.NewServer(t))

	response := sendRequest(t, newGetRequest(t, server.url+"/metrics"), nil)

	response.AssertStatus(t, http.StatusNotFound)
}

func TestMetricsListenerReportsRequestsPoolAndFeeds(t *testing.T) {
	app := apitest.NewServer(t)
	reservedListener := listenOnLoopback(t)
	app.Config.MetricsAddress = reservedListener.Addr().String()
	assert.NoError(t, reservedListener.Close())
	sendRequest(t, newGetRequest(t, startServer(t, app).url+"/time"), nil)

	response := sendRequest(t, newGetRequest(t, "http://"+app.Config.MetricsAddress+"/metrics"), nil)

	for _, expected := range []string{
		`kinme_http_request_duration_seconds_count{route="GET /time",status="200"} 1`,
		"kinme_database_connections_in_use ",
		`kinme_feed_load_failed{feed="izu"} 0`,
	} {
		if !bytes.Contains(response.Body, []byte("\n"+expected)) {
			t.Errorf("the metrics lack %q", expected)
		}
	}
}
