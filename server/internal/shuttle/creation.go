package shuttle

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/postgres"
	"kinme.app/server/internal/validation"
)

const (
	maxHeldBookingCount = 2
	// MaxDailyRequestCount is the number of bookings, in any state, that a user may create in 24 hours.
	MaxDailyRequestCount = 200
)

// ErrBookingLimitReached refuses a request from a user who already holds maxHeldBookingCount bookings.
var ErrBookingLimitReached = apperror.New(apperror.CodeBookingLimitReached,
	"a user may hold at most 2 pending or confirmed bookings")

// CreateBooking commits a pending booking and then decides it. A repeat of the request returns the
// same booking. The result is still pending only if the decision failed, which a job then repeats.
func (s *Service) CreateBooking(ctx context.Context, userID uuid.UUID, request Request) (Booking, error) {
	booking, err := s.createPendingBooking(ctx, userID, request)
	if err != nil || booking.Status != StatusPending {
		return booking, err
	}
	decided, err := s.decideBooking(ctx, booking.ID)
	if err != nil {
		s.logger.WarnContext(ctx, "shuttle booking stays pending", "booking_id", booking.ID, "error", err)
		return booking, nil
	}
	return decided, nil
}

func (s *Service) createPendingBooking(ctx context.Context, userID uuid.UUID, request Request) (Booking, error) {
	request = request.normalize()
	if err := validation.ValidateStruct(request); err != nil {
		return Booking{}, err
	}
	var booking Booking
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		err := account.LockUser(ctx, tx, userID)
		if err != nil {
			return err
		}
		// The key is looked up before the rules are checked, so a late retry still gets its booking.
		booking, err = postgres.QueryOne[Booking](ctx, tx,
			selectBookings+` WHERE user_id = $1 AND idempotency_key = $2`, userID, request.IdempotencyKey)
		if errors.Is(err, apperror.ErrNotFound) {
			booking, err = s.insertBooking(ctx, tx, userID, request)
		} else if err == nil && !request.matchesBooking(booking) {
			err = apperror.ErrIdempotencyKeyReused
		}
		return err
	})
	return booking, err
}

func (s *Service) insertBooking(ctx context.Context, tx pgx.Tx, userID uuid.UUID, request Request) (Booking, error) {
	settings, err := readSettings(ctx, tx)
	if err != nil {
		return Booking{}, err
	}
	now := s.getNow()
	if err := request.checkRules(settings, now); err != nil {
		return Booking{}, err
	}
	if err := checkUserLimits(ctx, tx, userID, now); err != nil {
		return Booking{}, err
	}
	// A version 7 id keeps bookings of the same second in the order of their creation.
	return postgres.QueryOne[Booking](ctx, tx, `
		INSERT INTO shuttle_bookings (id, user_id, idempotency_key, pickup, dropoff, passenger_count,
			requested_time, is_immediate, status, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'pending', $9)
		RETURNING `+bookingColumns,
		uuid.Must(uuid.NewV7()), userID, request.IdempotencyKey, request.Pickup, request.Dropoff,
		request.PassengerCount, request.getTime(now), request.RequestedTime == nil, now)
}

func checkUserLimits(ctx context.Context, tx pgx.Tx, userID uuid.UUID, now time.Time) error {
	var heldCount, dailyCount int
	err := tx.QueryRow(ctx, `
		SELECT count(*) FILTER (WHERE status IN ('pending', 'confirmed')), count(*) FILTER (WHERE created_at > $2)
		FROM shuttle_bookings WHERE user_id = $1`, userID, now.Add(-24*time.Hour)).Scan(&heldCount, &dailyCount)
	switch {
	case err != nil:
		return err
	case heldCount >= maxHeldBookingCount:
		return ErrBookingLimitReached
	case dailyCount >= MaxDailyRequestCount:
		return apperror.ErrRateLimited.WithReason("a user may request at most %d rides in 24 hours", MaxDailyRequestCount)
	default:
		return nil
	}
}
