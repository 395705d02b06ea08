package backoffice

import (
	"context"
	"errors"
	"net/http"

	"github.com/google/uuid"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/shuttle"
)

type scheduleView struct {
	Date      clock.Date
	IsToday   bool
	Schedules []shuttle.DaySchedule
}

type cancellationView struct {
	Booking shuttle.Booking
	Form    *form.Form
}

func (s *server) showSchedule(c *requestContext) error {
	date := s.getToday()
	if text := c.getQuery("date"); text != "" {
		if err := date.UnmarshalText([]byte(text)); err != nil {
			return apperror.ErrValidationFailed.WithReason("%s", err)
		}
	}
	schedules, err := s.Shuttles.ListDaySchedules(c.ctx, date)
	return c.renderSection("schedule", scheduleView{Date: date, IsToday: date == s.getToday(), Schedules: schedules}, err)
}

// newProgressHandler returns a handler that calls markBooking. action names its messages.
func (s *server) newProgressHandler(
	action string, markBooking func(context.Context, uuid.UUID) (shuttle.Booking, error),
) handlerFunc {
	return func(c *requestContext) error {
		booking, err := loadByPathID(c, s.Shuttles.GetBookingForOperator)
		if err != nil {
			return err
		}
		_, err = markBooking(c.ctx, booking.ID)
		return s.finishBookingChange(c, action, booking, err)
	}
}

func (s *server) showCancellation(c *requestContext) error {
	booking, err := loadByPathID(c, s.Shuttles.GetBookingForOperator)
	if err != nil {
		return err
	}
	return renderCancellation(c, http.StatusOK, booking, newCancellationForm(new(string)))
}

func (s *server) cancelBooking(c *requestContext) error {
	booking, err := loadByPathID(c, s.Shuttles.GetBookingForOperator)
	if err != nil {
		return err
	}
	var note string
	noteForm := newCancellationForm(&note)
	noteForm.Parse(c.values)
	_, err = s.Shuttles.CancelByOperator(c.ctx, booking.ID, note)
	if noteForm.AddDomainError(err) != nil {
		return renderCancellation(c, http.StatusUnprocessableEntity, booking, noteForm)
	}
	return s.finishBookingChange(c, "cancelled", booking, err)
}

// finishBookingChange reports the result of a change to booking, which is its state before the change.
func (s *server) finishBookingChange(c *requestContext, action string, booking shuttle.Booking, err error) error {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	switch {
	case isRefusal && !refusal.RetryAt.IsZero():
		return c.redirect(getSchedulePath(booking), "danger.rideNotDue")
	// The service accepts a repeated cancellation, but it changes nothing and mails nobody.
	case isRefusal || booking.Status == shuttle.StatusCancelled:
		return c.redirect(getSchedulePath(booking), "danger.bookingChanged")
	case err != nil:
		return err
	}
	// The places and the note can name a visitor, so the entry has only the time and the vehicle.
	pickupTime := locale.FormatDateTime(booking.GetStartTime())
	name := locale.Text{En: pickupTime.En + " · " + booking.VehicleLabel, Ja: pickupTime.Ja + " " + booking.VehicleLabel}
	s.recordChange(c, admin.AuditEntry{Action: action, SubjectType: "booking", SubjectName: name})
	return c.redirect(getSchedulePath(booking), "success."+action)
}

func newCancellationForm(note *string) *form.Form {
	return form.New(form.BindString("note", form.WidgetTextArea, note))
}

func renderCancellation(c *requestContext, status int, booking shuttle.Booking, noteForm *form.Form) error {
	return c.render(page{
		Section:  "schedule",
		Template: "cancellation",
		Title:    c.translate("cancellation.title"),
		BackURL:  getSchedulePath(booking),
		Status:   status,
		Content:  cancellationView{Booking: booking, Form: noteForm},
	})
}

func getSchedulePath(booking shuttle.Booking) string {
	return getSectionPath("schedule") + "?date=" + clock.DateOf(booking.GetStartTime()).String()
}
