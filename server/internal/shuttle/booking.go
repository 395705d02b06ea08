package shuttle

import (
	"cmp"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/pagination"
	"kinme.app/server/internal/shuttle/dispatch"
)

// Status is a booking's state.
type Status string

// The booking states. A pending or confirmed booking is held, and the others are final.
const (
	StatusPending   Status = "pending"
	StatusConfirmed Status = "confirmed"
	StatusRejected  Status = "rejected"
	StatusCancelled Status = "cancelled"
	StatusCompleted Status = "completed"
)

// RejectReason says why a booking was rejected.
type RejectReason string

// The reasons for a rejection.
const (
	RejectReasonNoVehicle RejectReason = "no_vehicle_available"
	RejectReasonTimedOut  RejectReason = "timed_out"
)

// CancelReason says who cancelled a booking.
type CancelReason string

// The reasons for a cancellation.
const (
	CancelReasonVisitor  CancelReason = "visitor"
	CancelReasonOperator CancelReason = "operator"
	CancelReasonNoShow   CancelReason = "no_show"
)

// Point is a pickup or drop-off with the name that the visitor saw.
type Point struct {
	Lat   float64 `json:"lat"   validate:"min=-90,max=90"`
	Lng   float64 `json:"lng"   validate:"min=-180,max=180"`
	Label string  `json:"label" validate:"required,max=100,singleline"`
	// LabelJa is the Japanese name for the driver, if known.
	LabelJa string `json:"labelJa" validate:"max=100,singleline"`
}

// GetPosition returns the point's coordinates.
func (p Point) GetPosition() geo.Point {
	return geo.Point{Lat: p.Lat, Lng: p.Lng}
}

// GetName returns the point's labels as one text.
func (p Point) GetName() locale.Text {
	return locale.Text{En: p.Label, Ja: p.LabelJa}
}

// Booking is a visitor's request for a ride, and its outcome.
type Booking struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	Pickup         Point
	Dropoff        Point
	PassengerCount int
	// RequestedTime is the time of the request itself when IsImmediate.
	RequestedTime time.Time
	IsImmediate   bool
	Status        Status
	CreatedAt     time.Time

	// Confirmation sets these fields. PickupTime and DropoffTime are planned, and can still move.
	VehicleID    *uuid.UUID
	VehicleLabel string
	WindowStart  *time.Time
	PickupTime   *time.Time
	DropoffTime  *time.Time

	PickedUpAt      *time.Time
	RejectReason    RejectReason
	AlternativeTime *time.Time
	CancelReason    CancelReason
	// CancelNote is the operator's explanation.
	CancelNote string
}

// GetWindowEnd returns the end of the promised pickup window, or nil if none was promised.
func (b Booking) GetWindowEnd() *time.Time {
	if b.WindowStart == nil {
		return nil
	}
	return new(b.WindowStart.Add(dispatch.WindowDuration))
}

// GetStartTime returns the start of the pickup window, or the requested time if there is no window.
func (b Booking) GetStartTime() time.Time {
	return *cmp.Or(b.WindowStart, &b.RequestedTime)
}

func (b Booking) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: b.CreatedAt, ID: b.ID}
}

// toRide returns the ride at its requested time, or as planned once it has a vehicle.
func (b Booking) toRide() dispatch.Ride {
	ride := dispatch.Ride{
		BookingID:      b.ID,
		Pickup:         b.Pickup.GetPosition(),
		Dropoff:        b.Dropoff.GetPosition(),
		PassengerCount: b.PassengerCount,
		WindowStart:    b.RequestedTime,
		IsPickedUp:     b.PickedUpAt != nil,
		IsCompleted:    b.Status == StatusCompleted,
	}
	if b.VehicleID != nil {
		ride.WindowStart, ride.PickupTime, ride.DropoffTime = *b.WindowStart, *b.PickupTime, *b.DropoffTime
	}
	return ride
}
