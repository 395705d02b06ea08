package shuttle

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/validation"
)

// ErrCancellationNotAllowed refuses to cancel a booking that is picked up, completed or rejected.
var ErrCancellationNotAllowed = apperror.New(apperror.CodeCancellationNotAllowed,
	"only a pending or confirmed booking can be cancelled, and only before pickup")

type cancellation struct {
	reason    CancelReason
	note      string
	mailDueAt *time.Time
}

// CancelBooking cancels one of the user's bookings until pickup. A repeat succeeds.
func (s *Service) CancelBooking(ctx context.Context, userID, bookingID uuid.UUID) (Booking, error) {
	return s.changeBooking(ctx, bookingID, func(tx pgx.Tx, booking Booking) error {
		if booking.UserID != userID {
			return apperror.ErrNotFound
		}
		return saveCancellation(ctx, tx, booking, cancellation{reason: CancelReasonVisitor})
	})
}

// CancelByOperator cancels any booking until pickup, and mails note to the visitor. If the mail
// fails, the cancellation stands and SendDueMail repeats it.
func (s *Service) CancelByOperator(ctx context.Context, bookingID uuid.UUID, note string) (Booking, error) {
	type operatorInput struct {
		Note string `json:"note" validate:"required,max=500,multiline"`
	}
	input := operatorInput{Note: strings.TrimSpace(note)}
	if err := validation.ValidateStruct(input); err != nil {
		return Booking{}, err
	}
	booking, err := s.changeBooking(ctx, bookingID, func(tx pgx.Tx, booking Booking) error {
		return saveCancellation(ctx, tx, booking,
			cancellation{reason: CancelReasonOperator, note: input.Note, mailDueAt: new(s.getNow())})
	})
	if err != nil {
		return Booking{}, err
	}
	if err := s.SendDueMail(context.WithoutCancel(ctx)); err != nil {
		s.logger.WarnContext(ctx, "cancellation mail failed", "error", err)
	}
	return booking, nil
}

// saveCancellation moves no other ride: removing stops from a feasible schedule leaves it feasible.
func saveCancellation(ctx context.Context, tx pgx.Tx, booking Booking, details cancellation) error {
	if booking.Status == StatusCancelled {
		return nil
	}
	isHeld := booking.Status == StatusPending || booking.Status == StatusConfirmed
	if !isHeld || booking.PickedUpAt != nil {
		return ErrCancellationNotAllowed
	}
	_, err := tx.Exec(ctx, `
		UPDATE shuttle_bookings SET status = 'cancelled', cancel_reason = $2, cancel_note = $3, next_attempt_at = $4
		WHERE id = $1`, booking.ID, details.reason, details.note, details.mailDueAt)
	return err
}
