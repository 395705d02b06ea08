package app

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"kinme.app/server/internal/routing"
)

var (
	feedLoadFailed = prometheus.NewDesc("kinme_feed_load_failed",
		"1 while the feed on disk is unusable, and otherwise 0.", []string{"feed"}, nil)
	feedCalendarEnd = prometheus.NewDesc("kinme_feed_calendar_end_timestamp_seconds",
		"End of the feed's last service date.", []string{"feed"}, nil)
	feedRealtimeTimestamp = prometheus.NewDesc("kinme_feed_realtime_timestamp_seconds",
		"Header timestamp of the feed's newest real-time message, or 0 without one.", []string{"feed"}, nil)
)

func (a *App) registerPoolMetrics() {
	factory := promauto.With(a.metrics)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "kinme_database_connections_in_use", Help: "Pool connections that are acquired."},
		func() float64 { return float64(a.Pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "kinme_database_connections_max", Help: "Maximum size of the pool."},
		func() float64 { return float64(a.Pool.Stat().MaxConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "kinme_database_wait_seconds_total", Help: "Time spent waiting for a connection."},
		func() float64 { return a.Pool.Stat().EmptyAcquireWaitTime().Seconds() })
}

// feedCollector implements prometheus.Collector, because feeds come and go while the server runs.
type feedCollector struct {
	provider routing.Provider
}

func (feedCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- feedLoadFailed
	descriptions <- feedCalendarEnd
	descriptions <- feedRealtimeTimestamp
}

func (c feedCollector) Collect(metrics chan<- prometheus.Metric) {
	for _, feed := range c.provider.ListFeedStatuses() {
		sendGauge := func(description *prometheus.Desc, value int64) {
			metrics <- prometheus.MustNewConstMetric(description, prometheus.GaugeValue, float64(value), feed.ID)
		}
		if feed.LoadError == "" {
			sendGauge(feedLoadFailed, 0)
		} else {
			sendGauge(feedLoadFailed, 1)
		}
		if !feed.CalendarEnd.IsZero() {
			sendGauge(feedCalendarEnd, feed.CalendarEnd.AddDays(1).Start().Unix())
		}
		if feed.HasRealtimeSource {
			sendGauge(feedRealtimeTimestamp, max(0, feed.RealtimeTimestamp.Unix()))
		}
	}
}
