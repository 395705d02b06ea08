package payment

import (
	"time"

	"kinme.app/server/internal/clock"
)

// Card is all that the server knows of a card. Its number stays in the provider's vault.
type Card struct {
	VaultID  string `json:"vaultId"   validate:"required,max=255,singleline"`
	Brand    string `json:"cardBrand" validate:"required,singleline"`
	Last4    string `json:"last4"     validate:"len=4,number"`
	ExpMonth int    `json:"expMonth"  validate:"min=1,max=12"`
	ExpYear  int    `json:"expYear"   validate:"min=2000,max=9999"`
}

// IsExpired reports whether the card's last month has ended in Japan time.
func (c Card) IsExpired(now time.Time) bool {
	return !clock.DateOf(now).Before(clock.NewDate(c.ExpYear, time.Month(c.ExpMonth)+1, 1))
}
