package app_test

import (
	"log/slog"
	"net/http"
	"path"
	"strings"
	"testing"

	"kinme.app/server/internal/transit"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testfeeds"
)

func assertLogOmits(t *testing.T, log string, values ...string) {
	t.Helper()
	if !strings.Contains(log, "level=ERROR") {
		t.Fatalf("the log holds no failure:\n%s", log)
	}
	for _, value := range values {
		if strings.Contains(log, value) {
			t.Errorf("the log holds %q:\n%s", value, log)
		}
	}
}

func TestLogOfSuccessesAndOutagesOmitsPersonalDataAndSecrets(t *testing.T) {
	fixture := apitest.NewSalesFixture(t)
	var log strings.Builder
	fixture.Logger = slog.New(slog.NewTextHandler(&log, nil))
	server := fixture.NewReplica(t)
	order := apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 1)

	buyer := server.CreateBuyer(t, "kenji@example.com")
	qrToken := path.Base(buyer.CreatePaidOrder(t, order).Passes[0].QrPayload)
	buyer.Send(t, http.MethodGet, "/itineraries?from=34.67891,138.94321&to=35,139", nil).AssertStatus(t, http.StatusOK)
	server.Inbox.Close()
	server.RequestCode(t, "yuki@example.com").AssertStatus(t, http.StatusServiceUnavailable)
	server.Gateway.SetAvailable(false)
	buyer.SendOrder(t, "key", order).AssertStatus(t, http.StatusAccepted)
	server.Pool.Close()
	buyer.Send(t, http.MethodGet, "/verify/"+qrToken, nil).AssertStatus(t, http.StatusInternalServerError)

	assertLogOmits(t, log.String(), "@example.com", server.Inbox.GetLatestCode("kenji@example.com"),
		buyer.Token, qrToken, "34.67891", server.Config.PaymentGatewayKey)
}

func TestLogOfRealtimeOutageOmitsSourceURL(t *testing.T) {
	closedListener := listenOnLoopback(t)
	assert.NoError(t, closedListener.Close())
	var log strings.Builder
	logger := slog.New(slog.NewTextHandler(&log, nil))
	provider, err := transit.NewProvider(transit.Options{
		Directory:         testfeeds.GetBundledDirectory(),
		ExtraRealtimeURLs: map[string][]string{"izu": {"http://" + closedListener.Addr().String() + "/secret?key=secret"}},
		Clock:             fakeclock.New(t, apitest.StartTime),
		Logger:            logger,
	})
	assert.NoError(t, err)

	for _, job := range provider.ListJobs() {
		if err := job.Run(t.Context()); err != nil {
			logger.Error("job failed", "error", err)
		}
	}

	assertLogOmits(t, log.String(), "secret")
}
