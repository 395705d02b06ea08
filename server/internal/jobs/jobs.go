// Package jobs runs periodic background work. Every replica runs every job.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/robfig/cron/v3"
)

// Job is work that repeats at an interval of whole seconds.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunAll schedules jobs until ctx is cancelled, then waits for the running ones to return. A job
// never overlaps itself, and an error or panic is logged and counted without stopping its schedule.
func RunAll(ctx context.Context, logger *slog.Logger, registry prometheus.Registerer, jobs []Job) {
	failureCounters := promauto.With(registry).NewCounterVec(prometheus.CounterOpts{
		Name: "kinme_job_failures_total",
		Help: "Runs of a background job that ended in an error.",
	}, []string{"name"})

	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range jobs {
		failureCounter := failureCounters.WithLabelValues(job.Name)
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := job.runWithRecovery(ctx); err != nil && ctx.Err() == nil {
				failureCounter.Inc()
				logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

func (j Job) runWithRecovery(ctx context.Context) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return j.Run(ctx)
}
