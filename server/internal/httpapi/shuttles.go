package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/shuttle"
)

func (s *server) GetShuttleService(
	ctx context.Context, _ api.GetShuttleServiceRequestObject,
) (api.GetShuttleServiceResponseObject, error) {
	settings, err := s.Shuttles.GetSettings(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetShuttleService200JSONResponse{
		Zone:  settings.Zone,
		Hours: api.ServiceHours{Opens: settings.Hours.Opens, Closes: settings.Hours.Closes},
		Phone: settings.Phone,
	}, nil
}

func (s *server) CreateShuttleBooking(
	ctx context.Context, request api.CreateShuttleBookingRequestObject,
) (api.CreateShuttleBookingResponseObject, error) {
	booking, err := s.Shuttles.CreateBooking(ctx, getUser(ctx).ID, shuttle.Request{
		IdempotencyKey: request.Params.IdempotencyKey,
		Pickup:         decodeShuttlePoint(request.Body.Pickup),
		Dropoff:        decodeShuttlePoint(request.Body.Dropoff),
		PassengerCount: request.Body.Passengers,
		RequestedTime:  request.Body.RequestedTime,
	})
	if err != nil {
		return nil, err
	}
	return api.CreateShuttleBooking201JSONResponse(encodeShuttleBooking(booking)), nil
}

func (s *server) ListShuttleBookings(
	ctx context.Context, request api.ListShuttleBookingsRequestObject,
) (api.ListShuttleBookingsResponseObject, error) {
	page, err := s.Shuttles.ListBookings(ctx, getUser(ctx).ID, getOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListShuttleBookings200JSONResponse{
		Items:      mapSlice(page.Items, encodeShuttleBooking),
		NextCursor: omitZero(page.NextCursor),
	}, nil
}

func (s *server) GetShuttleBooking(
	ctx context.Context, request api.GetShuttleBookingRequestObject,
) (api.GetShuttleBookingResponseObject, error) {
	booking, err := s.Shuttles.GetBooking(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetShuttleBooking200JSONResponse(encodeShuttleBooking(booking)), nil
}

func (s *server) CancelShuttleBooking(
	ctx context.Context, request api.CancelShuttleBookingRequestObject,
) (api.CancelShuttleBookingResponseObject, error) {
	booking, err := s.Shuttles.CancelBooking(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.CancelShuttleBooking200JSONResponse(encodeShuttleBooking(booking)), nil
}

func encodeShuttleBooking(booking shuttle.Booking) api.ShuttleBooking {
	return api.ShuttleBooking{
		ID:                   booking.ID,
		UserID:               booking.UserID,
		Pickup:               encodeShuttlePoint(booking.Pickup),
		Dropoff:              encodeShuttlePoint(booking.Dropoff),
		Passengers:           booking.PassengerCount,
		RequestedTime:        booking.RequestedTime,
		Status:               api.ShuttleBookingStatus(booking.Status),
		VehicleLabel:         omitZero(booking.VehicleLabel),
		PickupWindowStart:    booking.WindowStart,
		PickupWindowEnd:      booking.GetWindowEnd(),
		EstimatedDropoffTime: booking.DropoffTime,
		PickedUpAt:           booking.PickedUpAt,
		RejectReason:         omitZero(api.RejectReason(booking.RejectReason)),
		AlternativeTime:      booking.AlternativeTime,
		CancelReason:         omitZero(api.CancelReason(booking.CancelReason)),
		CancelNote:           omitZero(booking.CancelNote),
		CreatedAt:            booking.CreatedAt,
	}
}

func encodeShuttlePoint(point shuttle.Point) api.ShuttlePoint {
	return api.ShuttlePoint{Lat: point.Lat, Lng: point.Lng, Label: point.Label, LabelJa: omitZero(point.LabelJa)}
}

func decodeShuttlePoint(point api.ShuttlePoint) shuttle.Point {
	return shuttle.Point{Lat: point.Lat, Lng: point.Lng, Label: point.Label, LabelJa: getOrZero(point.LabelJa)}
}
