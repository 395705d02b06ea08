package catalogue

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"kinme.app/server/internal/apperror"
)

// MaxBatchSize is the maximum number of items that SavePOIs and SaveStations accept.
const MaxBatchSize = 5000

type validatable interface{ Validate() error }

func saveOne[T validatable](ctx context.Context, pool *pgxpool.Pool, item T, queueItem func(*pgx.Batch, T)) error {
	if err := item.Validate(); err != nil {
		return err
	}
	var batch pgx.Batch
	queueItem(&batch, item)
	return pool.SendBatch(ctx, &batch).Close()
}

// saveAll is atomic because pgx runs a batch in one implicit transaction.
func saveAll[T validatable](ctx context.Context, pool *pgxpool.Pool, items []T, queueItem func(*pgx.Batch, T)) error {
	if len(items) > MaxBatchSize {
		return apperror.ErrRequestTooLarge.WithReason("a batch holds at most %d items, got %d", MaxBatchSize, len(items))
	}
	var batch pgx.Batch
	for index, item := range items {
		if err := item.Validate(); err != nil {
			return fmt.Errorf("item at index %d: %w", index, err)
		}
		queueItem(&batch, item)
	}
	return pool.SendBatch(ctx, &batch).Close()
}
