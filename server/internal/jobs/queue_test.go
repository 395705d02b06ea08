package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"kinme.app/server/internal/jobs"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/testdb"
)

const queuedRowCount = 50

var errHandlerFailed = errors.New("the handler failed")

// failingQueue has queuedRowCount due rows, and a handler that always fails.
type failingQueue struct {
	pool      *pgxpool.Pool
	clock     *fakeclock.Clock
	callCount atomic.Int64
}

func newFailingQueue(t *testing.T) *failingQueue {
	t.Helper()
	queue := &failingQueue{pool: testdb.New(t), clock: fakeclock.New(t, "2027-05-01T09:41:00+09:00")}
	const statement = "INSERT INTO unused_vaults SELECT generate_series(1, $1::integer), $2"
	_, err := queue.pool.Exec(t.Context(), statement, queuedRowCount, queue.clock.Now())
	assert.NoError(t, err)
	return queue
}

func (q *failingQueue) processRows(ctx context.Context) error {
	queue := jobs.Queue[string]{Table: "unused_vaults", RetryDelay: time.Minute}
	return queue.ProcessDueRows(ctx, q.pool, q.clock, func(context.Context, string) error {
		q.callCount.Add(1)
		return errHandlerFailed
	})
}

func TestConcurrentReplicasHandleEachDueRowOnce(t *testing.T) {
	queue := newFailingQueue(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return queue.processRows(t.Context()) })
	}

	assert.ErrorIs(t, group.Wait(), errHandlerFailed)
	assert.Equal(t, queue.callCount.Load(), queuedRowCount)
}

func TestFailedRowIsDueAgainAfterRetryDelay(t *testing.T) {
	queue := newFailingQueue(t)
	assert.ErrorIs(t, queue.processRows(t.Context()), errHandlerFailed)
	queue.clock.Advance(time.Minute)

	err := queue.processRows(t.Context())

	assert.ErrorIs(t, err, errHandlerFailed)
	assert.Equal(t, queue.callCount.Load(), 2*queuedRowCount)
}
