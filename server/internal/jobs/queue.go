package jobs

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/postgres"
)

const claimSize = 8

// Queue is a table of work to retry. The table has the columns id and next_attempt_at, and a row
// is due until its handler deletes it or sets next_attempt_at to NULL.
type Queue[ID any] struct {
	Table      string
	RetryDelay time.Duration
}

// ProcessDueRows calls handle once for each due row, and returns the first error. Claiming a row
// postpones it by RetryDelay, so no transaction is open during handle and a crash loses nothing.
// handle must be idempotent, because a slow call can overlap another replica's retry.
func (q Queue[ID]) ProcessDueRows(
	ctx context.Context, querier postgres.Querier, clock clock.Clock, handle func(context.Context, ID) error,
) error {
	claimStatement := fmt.Sprintf(`
		UPDATE %[1]s SET next_attempt_at = $2
		WHERE id = ANY (ARRAY (
			SELECT id FROM %[1]s WHERE next_attempt_at <= $1 ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED
		))
		RETURNING id`, q.Table)
	startedAt := clock.Now()
	var firstErr error
	for {
		// The lower bound ends the loop even if the clock is set back.
		retryAt := startedAt.Add(max(0, clock.Now().Sub(startedAt)) + q.RetryDelay)
		rows, err := postgres.QueryRows[struct{ ID ID }](ctx, querier, claimStatement, startedAt, retryAt, claimSize)
		if err != nil || len(rows) == 0 {
			return cmp.Or(firstErr, err)
		}
		var group errgroup.Group
		for _, row := range rows {
			group.Go(func() error { return handle(ctx, row.ID) })
		}
		firstErr = cmp.Or(firstErr, group.Wait())
	}
}
