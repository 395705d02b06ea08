package faultrun

import (
	"context"
	"flag"
	"math/rand/v2"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"kinme.app/server/test/assert"
)

const (
	shortOperationCount = 200
	fullOperationCount  = 2000
	operationsPerFault  = 20
	runTimeout          = 6 * time.Minute
)

var (
	isFullRun = flag.Bool("full", false, "make 2,000 operations, and wait for unsent charges to expire in real time")
	seed      = flag.Uint64("seed", 1, "seed of the operations and faults")
)

func TestLedgerReconcilesAfterFaults(t *testing.T) {
	cluster := startCluster(t)
	clients := createClients(t, cluster)
	ctx, cancel := context.WithTimeout(t.Context(), runTimeout)
	defer cancel()

	runWorkload(ctx, t, cluster, clients)
	if !*isFullRun {
		cluster.skipRetryDelays(t)
	}
	cluster.waitUntilSettled(ctx, t)

	assertLedgerMatchesOrders(t, cluster)
	assertResponsesMatchDatabase(t, cluster, clients)
	assertNoInvoiceNumberGap(t, cluster)
	assertNoOverbooking(t, cluster)
	logSummary(t, cluster)
}

// runWorkload hands out operations, and injects each fault while the previous ones are in progress.
func runWorkload(ctx context.Context, t *testing.T, cluster *cluster, clients []*client) {
	t.Helper()
	group, ctx := errgroup.WithContext(ctx)
	idleClients := make(chan *client, len(clients))
	for _, client := range clients {
		idleClients <- client
	}
	operationCount := shortOperationCount
	if *isFullRun {
		operationCount = fullOperationCount
	}
	for number := 1; number <= operationCount && ctx.Err() == nil; number++ {
		client := <-idleClients
		group.Go(func() error {
			defer func() { idleClients <- client }()
			return client.runOperation(ctx, rand.New(rand.NewPCG(*seed, uint64(number))))
		})
		if number%operationsPerFault == 0 {
			cluster.injectFault(t, number/operationsPerFault)
			assertNoOverbooking(t, cluster)
		}
	}
	assert.NoError(t, group.Wait())
}
