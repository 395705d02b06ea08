package faultrun

import (
	"context"
	"net/http/httptest"
	"os"
	"sync/atomic"
	"testing"
	"time"

	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testfeeds"
	"kinme.app/server/test/testshuttle"
)

// applicationName marks the database connections that the run may cut.
const applicationName = "kinme-fault-run"

// cluster is two server processes with their database and gateway. The in-process fixture only
// prepares and inspects the database.
type cluster struct {
	fixture   *apitest.SalesFixture
	gateway   *faultyGateway
	processes [2]*serverProcess

	killCount, cutConnectionCount int
	retryCount                    atomic.Int64
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	binaryPath := buildBinary(t)
	c := &cluster{fixture: apitest.NewSalesFixture(t), gateway: newFaultyGateway()}
	c.fixture.Clock.Set(t, time.Now().Format(time.RFC3339))
	testshuttle.SaveService(t, c.fixture.Shuttles)
	gatewayServer := httptest.NewServer(c.gateway)
	t.Cleanup(gatewayServer.Close)

	settings := c.fixture.Config
	environment := append(os.Environ(),
		"DATABASE_URL="+c.fixture.Pool.Config().ConnString(),
		"PGAPPNAME="+applicationName,
		"HTTP_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=",
		"PUBLIC_BASE_URL="+settings.PublicBaseURL,
		"GTFS_DIRECTORY="+testfeeds.GetBundledDirectory(),
		"SMTP_URL="+settings.SMTPURL,
		"MAIL_FROM="+settings.MailFrom,
		"PAYMENT_GATEWAY_URL="+gatewayServer.URL,
		"PAYMENT_GATEWAY_KEY="+gatewayKey,
		"TICKET_SIGNING_KEYS="+settings.TicketSigningKeys[0],
		"AUTH_CODE_KEY="+settings.AuthCodeKey,
	)
	for index := range c.processes {
		c.processes[index] = &serverProcess{binaryPath: binaryPath, environment: environment}
		c.processes[index].startProcess(t)
		t.Cleanup(c.processes[index].killProcess)
	}
	return c
}

// injectFault alternates between cutting both servers' connections and killing one of them.
func (c *cluster) injectFault(t *testing.T, faultNumber int) {
	t.Helper()
	if faultNumber%2 == 0 {
		process := c.processes[c.killCount%len(c.processes)]
		process.killProcess()
		process.startProcess(t)
		c.killCount++
		return
	}
	result, err := c.fixture.Pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`, applicationName)
	assert.NoError(t, err)
	c.cutConnectionCount += int(result.RowsAffected())
}

// skipRetryDelays makes the pending rows one minute older. No request may be in progress.
func (c *cluster) skipRetryDelays(t *testing.T) {
	t.Helper()
	for _, statement := range []string{
		"UPDATE orders SET charge_expires_at = charge_expires_at - interval '1 minute' WHERE status = 'pending'",
		"UPDATE refunds SET next_attempt_at = next_attempt_at - interval '1 minute' WHERE credit_note_id IS NULL",
	} {
		_, err := c.fixture.Pool.Exec(t.Context(), statement)
		assert.NoError(t, err)
	}
}

// waitUntilSettled waits until the servers' jobs have resolved every order, refund and booking.
func (c *cluster) waitUntilSettled(ctx context.Context, t *testing.T) {
	t.Helper()
	for {
		pendingRows, err := c.fixture.Pool.Exec(ctx, `
			SELECT FROM orders WHERE status = 'pending'
			UNION ALL SELECT FROM refunds WHERE credit_note_id IS NULL
			UNION ALL SELECT FROM shuttle_bookings WHERE status = 'pending'`)
		if err != nil {
			t.Fatalf("wait until no row is pending: %v", err)
		}
		if pendingRows.RowsAffected() == 0 {
			return
		}
		time.Sleep(250 * time.Millisecond)
	}
}
