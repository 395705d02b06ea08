package shuttle

import (
	"strings"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
)

const (
	maxAdvanceDays     = 7
	maxAdvanceDuration = maxAdvanceDays * 24 * time.Hour
	// pastTimeTolerance accepts a time that passed while the visitor was submitting the form.
	pastTimeTolerance = 2 * time.Minute
)

// The refusals of a request that the settings do not allow.
var (
	ErrPickupOutsideZone   = apperror.New(apperror.CodePickupOutsideZone, "pickup is outside the service zone")
	ErrDropoffOutsideZone  = apperror.New(apperror.CodeDropoffOutsideZone, "dropoff is outside the service zone")
	ErrOutsideServiceHours = apperror.New(apperror.CodeOutsideServiceHours, "requestedTime is outside service hours")
)

// Request is the input of CreateBooking.
type Request struct {
	IdempotencyKey string `json:"Idempotency-Key" validate:"required,max=100,singleline"`
	Pickup         Point  `json:"pickup"          validate:"required"`
	Dropoff        Point  `json:"dropoff"         validate:"required"`
	PassengerCount int    `json:"passengers"      validate:"min=1,max=6"`
	// RequestedTime is nil for "now".
	RequestedTime *time.Time
}

func (r Request) normalize() Request {
	for _, label := range []*string{&r.Pickup.Label, &r.Pickup.LabelJa, &r.Dropoff.Label, &r.Dropoff.LabelJa} {
		*label = strings.TrimSpace(*label)
	}
	if r.RequestedTime != nil {
		r.RequestedTime = new(r.RequestedTime.Truncate(time.Second))
	}
	return r
}

func (r Request) getTime(now time.Time) time.Time {
	if r.RequestedTime == nil {
		return now
	}
	return *r.RequestedTime
}

// matchesBooking reports whether booking was created by an equal request.
func (r Request) matchesBooking(booking Booking) bool {
	if r.Pickup != booking.Pickup || r.Dropoff != booking.Dropoff || r.PassengerCount != booking.PassengerCount {
		return false
	}
	if r.RequestedTime == nil {
		return booking.IsImmediate
	}
	return !booking.IsImmediate && r.RequestedTime.Equal(booking.RequestedTime)
}

func (r Request) checkRules(settings Settings, now time.Time) error {
	if err := settings.checkZone(r.Pickup, r.Dropoff); err != nil {
		return err
	}
	requestedTime := r.getTime(now)
	switch {
	case r.Pickup.GetPosition() == r.Dropoff.GetPosition():
		return apperror.NewFieldError("dropoff", "must differ from pickup")
	case requestedTime.Before(now.Add(-pastTimeTolerance)) || requestedTime.After(now.Add(maxAdvanceDuration)):
		return apperror.NewFieldError("requestedTime", "must be between now and %d days ahead, got %s",
			maxAdvanceDays, requestedTime.Format(time.RFC3339))
	case !settings.Hours.contains(requestedTime):
		return ErrOutsideServiceHours.WithReason("requestedTime must be between %s and %s Japan time, got %s",
			settings.Hours.Opens, settings.Hours.Closes, requestedTime.In(clock.Tokyo).Format(time.TimeOnly))
	default:
		return nil
	}
}
