package ticket_test

import (
	"testing"
	"time"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/ticket"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
)

func newPass(firstDate clock.Date) ticket.Item {
	return ticket.Item{Terms: ticket.Terms{Kind: ticket.KindPass, FirstDate: firstDate, LastDate: firstDate.AddDays(1)}}
}

func TestPassStatusChangesAtMidnightInJapan(t *testing.T) {
	pass := newPass(clock.NewDate(2027, time.May, 1))
	for now, expected := range map[string]ticket.Status{
		"2027-04-30T23:59:59.999+09:00": ticket.StatusUpcoming,
		"2027-04-30T15:00:00Z":          ticket.StatusActive,
		"2027-05-02T23:59:59.500+09:00": ticket.StatusActive,
		"2027-05-02T05:00:00-10:00":     ticket.StatusExpired,
	} {
		t.Run(now, func(t *testing.T) {
			assert.Equal(t, pass.GetStatus(fakeclock.ParseTime(t, now)), expected)
		})
	}
}

func TestPassExpiryIgnoresDaylightSavingElsewhere(t *testing.T) {
	for firstDate, expected := range map[clock.Date]string{
		clock.NewDate(2027, time.March, 13):   "2027-03-15T00:00:00+09:00",
		clock.NewDate(2027, time.November, 6): "2027-11-08T00:00:00+09:00",
	} {
		assert.Equal(t, newPass(firstDate).GetExpiryTime().Format(time.RFC3339), expected)
	}
}
