package routing

import (
	"time"

	"kinme.app/server/internal/locale"
)

// Alert is a service message. Alerts with identical texts are merged into one.
type Alert struct {
	ID          string
	Title       locale.Text
	Description locale.Text
	// URL is an http or https address, or empty.
	URL string
	// ActivePeriods is empty for an alert that is always active.
	ActivePeriods []AlertPeriod
}

// AlertPeriod includes Start and excludes End. A zero bound is open.
type AlertPeriod struct {
	Start time.Time
	End   time.Time
}
