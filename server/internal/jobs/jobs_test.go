package jobs_test

import (
	"context"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"kinme.app/server/internal/jobs"
	"kinme.app/server/test/assert"
)

type runCounts struct {
	Started, Finished, Failed int
}

// runEverySecond schedules run for 10.5 seconds of simulated time, and counts when RunAll returns.
func runEverySecond(t *testing.T, run func(context.Context) error) runCounts {
	t.Helper()
	var counts runCounts
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 10500*time.Millisecond)
		defer cancel()
		var startedCount, finishedCount atomic.Int64
		job := jobs.Job{Name: "test", Interval: time.Second, Run: func(ctx context.Context) error {
			startedCount.Add(1)
			defer finishedCount.Add(1)
			return run(ctx)
		}}
		registry := prometheus.NewRegistry()

		jobs.RunAll(ctx, slog.New(slog.DiscardHandler), registry, []jobs.Job{job})

		families, err := registry.Gather()
		assert.NoError(t, err)
		failedCount := families[0].GetMetric()[0].GetCounter().GetValue()
		counts = runCounts{Started: int(startedCount.Load()), Finished: int(finishedCount.Load()), Failed: int(failedCount)}
	})
	return counts
}

func TestJobRunsAtItsInterval(t *testing.T) {
	counts := runEverySecond(t, func(context.Context) error { return nil })

	assert.Equal(t, counts, runCounts{Started: 10, Finished: 10})
}

func TestFailingJobIsCountedAndKeepsItsSchedule(t *testing.T) {
	counts := runEverySecond(t, func(context.Context) error { return errHandlerFailed })

	assert.Equal(t, counts.Failed, 10)
}

func TestPanickingJobIsCountedAndKeepsItsSchedule(t *testing.T) {
	counts := runEverySecond(t, func(context.Context) error { panic("index out of range") })

	assert.Equal(t, counts.Failed, 10)
}

func TestSlowJobRunsAloneAndToItsEnd(t *testing.T) {
	counts := runEverySecond(t, func(context.Context) error {
		time.Sleep(time.Minute)
		return nil
	})

	assert.Equal(t, counts, runCounts{Started: 1, Finished: 1})
}

func TestCancellationAtShutdownIsNoFailure(t *testing.T) {
	counts := runEverySecond(t, func(ctx context.Context) error {
		<-ctx.Done()
		return ctx.Err()
	})

	assert.Equal(t, counts, runCounts{Started: 1, Finished: 1})
}
