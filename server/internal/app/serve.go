package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"kinme.app/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 60 * time.Second
	writeTimeout      = 60 * time.Second
	idleTimeout       = 2 * time.Minute
	// shutdownTimeout exceeds the payment gateway's timeout, so a charge in progress can finish.
	shutdownTimeout = 25 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Serve runs the handler on listener, the metrics listener and the jobs until ctx is cancelled.
// It then ends the event streams, cancels the jobs, and waits for the requests in progress.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	a.registerPoolMetrics()
	a.metrics.MustRegister(feedCollector{provider: a.Routing})
	group, ctx := errgroup.WithContext(ctx)
	if a.Config.MetricsAddress != "" {
		metricsListener, err := new(net.ListenConfig).Listen(ctx, "tcp", a.Config.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		metricsMux := http.NewServeMux()
		metricsMux.Handle("GET /metrics", promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{}))
		group.Go(func() error { return a.serveHTTP(ctx, metricsListener, metricsMux) })
	}
	context.AfterFunc(ctx, func() { close(a.shutdownSignal) })
	group.Go(func() error { return a.serveHTTP(ctx, listener, a.Handler) })
	group.Go(func() error {
		jobs.RunAll(ctx, a.Logger, a.metrics, a.Jobs)
		return nil
	})
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelError),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()

	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		if err := server.Shutdown(shutdownCtx); err != nil {
			return errors.Join(fmt.Errorf("shut down within %s: %w", shutdownTimeout, err), server.Close())
		}
		return nil
	}
}
