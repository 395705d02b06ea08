package shuttle

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/postgres"
)

// mailExpiry is how long after the requested time an unsent mail is abandoned.
const mailExpiry = 24 * time.Hour

var unsentMail = jobs.Queue[uuid.UUID]{Table: "shuttle_bookings", RetryDelay: time.Minute}

var (
	cancellationSubject = locale.Text{
		En: "Your Kinme shuttle booking was cancelled",
		Ja: "【Kinme】シャトルのご予約がキャンセルされました",
	}
	cancellationTimeLayout = locale.Text{En: "Mon 2 Jan, 15:04", Ja: "1月2日 15:04"}
	cancellationTemplate   = locale.Text{
		En: "We're sorry, but we had to cancel your shuttle ride.\n\n" +
			"Time: %s (Japan time)\nPickup: %s\nDrop-off: %s\nReason: %s\n\n" +
			"You can book another ride in the Kinme app, or call us on %s.\n",
		Ja: "申し訳ございませんが、シャトルのご予約をキャンセルいたしました。\n\n" +
			"日時：%s\n乗車場所：%s\n降車場所：%s\n理由：%s\n\n" +
			"Kinmeアプリから改めてご予約いただくか、%s までお電話ください。\n",
	}
)

// SendDueMail sends the cancellation mails that are new, or due for another attempt.
func (s *Service) SendDueMail(ctx context.Context) error {
	return unsentMail.ProcessDueRows(ctx, s.pool, s.clock, func(ctx context.Context, bookingID uuid.UUID) error {
		// The booking is not found if its mail has expired, or its account was deleted since the claim.
		if err := s.sendCancellationMail(ctx, bookingID); err != nil && !errors.Is(err, apperror.ErrNotFound) {
			return err
		}
		const statement = `UPDATE shuttle_bookings SET next_attempt_at = NULL WHERE id = $1`
		_, err := s.pool.Exec(context.WithoutCancel(ctx), statement, bookingID)
		return err
	})
}

func (s *Service) sendCancellationMail(ctx context.Context, bookingID uuid.UUID) error {
	details, err := postgres.QueryOne[cancellationMail](ctx, s.pool, `
		SELECT booking.*, email, language, phone
		FROM (`+selectBookings+` WHERE id = $1 AND requested_time > $2) AS booking
			JOIN users ON users.id = booking.user_id CROSS JOIN shuttle_settings`,
		bookingID, s.getNow().Add(-mailExpiry))
	if err != nil {
		return err
	}
	return s.mail.Send(ctx, details.formatMessage())
}

type cancellationMail struct {
	Booking
	Email    string
	Language locale.Language
	Phone    string
}

func (m cancellationMail) formatMessage() mail.Message {
	rideTime := m.GetStartTime().In(clock.Tokyo).Format(cancellationTimeLayout.In(m.Language))
	pickup, dropoff := m.Pickup.GetName().In(m.Language), m.Dropoff.GetName().In(m.Language)
	return mail.Message{
		To:      m.Email,
		Subject: cancellationSubject.In(m.Language),
		Text:    fmt.Sprintf(cancellationTemplate.In(m.Language), rideTime, pickup, dropoff, m.CancelNote, m.Phone),
	}
}
