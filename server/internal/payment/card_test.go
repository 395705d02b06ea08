package payment_test

import (
	"testing"

	"kinme.app/server/internal/payment"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
)

func TestCardExpiresWhenItsMonthEndsInJapan(t *testing.T) {
	for _, testCase := range []struct {
		expMonth int
		now      string
		expected bool
	}{
		{5, "2027-05-31T23:59:59+09:00", false},
		{5, "2027-05-31T15:00:00Z", true},
		{12, "2027-12-31T23:59:59+09:00", false},
		{12, "2028-01-01T00:00:00+09:00", true},
	} {
		t.Run(testCase.now, func(t *testing.T) {
			card := payment.Card{ExpMonth: testCase.expMonth, ExpYear: 2027}

			assert.Equal(t, card.IsExpired(fakeclock.ParseTime(t, testCase.now)), testCase.expected)
		})
	}
}
