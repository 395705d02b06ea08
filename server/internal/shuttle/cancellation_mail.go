package shuttle

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/postgres"
)

const (
	mailRetryInterval = time.Minute
	// mailExpiry is how long after the requested time an unsent mail is abandoned.
	mailExpiry = 24 * time.Hour
)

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

// SendDueMail repeats the cancellation mails that could not be sent.
func (s *Service) SendDueMail(ctx context.Context) error {
	now := s.getNow()
	bookings, err := postgres.QueryRows[Booking](ctx, s.pool,
		selectBookings+` WHERE mail_due_at <= $1 AND requested_time > $2 ORDER BY mail_due_at LIMIT $3`,
		now, now.Add(-mailExpiry), jobBatchSize)
	for _, booking := range bookings {
		err = errors.Join(err, s.sendCancellationMail(ctx, booking))
	}
	return err
}

// sendCancellationMail sends booking's mail if it is due. It claims the mail by postponing it, so
// no other replica sends it and no transaction is open during the SMTP call.
func (s *Service) sendCancellationMail(ctx context.Context, booking Booking) error {
	type mailDetails struct {
		Email    string
		Language locale.Language
		Phone    string
	}
	now := s.getNow()
	details, err := postgres.QueryOne[mailDetails](ctx, s.pool, `
		UPDATE shuttle_bookings AS booking SET mail_due_at = $3 FROM users, shuttle_settings
		WHERE booking.id = $1 AND mail_due_at <= $2 AND users.id = booking.user_id
		RETURNING email, language, phone`, booking.ID, now, now.Add(mailRetryInterval))
	if errors.Is(err, apperror.ErrNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	message := mail.Message{
		To:      details.Email,
		Subject: cancellationSubject.In(details.Language),
		Text:    formatCancellationText(booking, details.Language, details.Phone),
	}
	if err := s.mail.Send(ctx, message); err != nil {
		return err
	}
	_, err = s.pool.Exec(context.WithoutCancel(ctx),
		`UPDATE shuttle_bookings SET mail_due_at = NULL WHERE id = $1`, booking.ID)
	return err
}

func formatCancellationText(booking Booking, language locale.Language, phone string) string {
	rideTime := cmp.Or(booking.WindowStart, &booking.RequestedTime).In(clock.Tokyo)
	return fmt.Sprintf(cancellationTemplate.In(language), rideTime.Format(cancellationTimeLayout.In(language)),
		booking.Pickup.GetLabel(language), booking.Dropoff.GetLabel(language), booking.CancelNote, phone)
}
