// Package jobs runs periodic background work. Every replica runs every job.
package jobs

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is work that repeats at an interval of whole seconds.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunAll schedules jobs until ctx is cancelled, then waits for the running ones. A job never
// overlaps itself, and an error or panic is logged without stopping its schedule.
func RunAll(ctx context.Context, logger *slog.Logger, jobs []Job) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	// Recover is innermost because SkipIfStillRunning releases its token only on a normal return.
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		}))
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
