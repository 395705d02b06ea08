package ticket_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/ticket"
	"kinme.app/server/test/assert"
)

var (
	oldKey = strings.Repeat("A", 43)
	newKey = strings.Repeat("E", 43)

	passClaims = ticket.Claims{
		ItemID:    uuid.MustParse("01a3c5e7-0000-7000-8000-0123456789ab"),
		Kind:      ticket.KindPass,
		FirstDate: clock.NewDate(2027, time.May, 1),
		LastDate:  clock.NewDate(2027, time.May, 2),
	}
)

func newKeyring(tb testing.TB, keys ...string) *ticket.Keyring {
	tb.Helper()
	keyring, err := ticket.NewKeyring(keys)
	assert.NoError(tb, err)
	return keyring
}

func TestTokenVerifiesAfterKeyRotation(t *testing.T) {
	token := newKeyring(t, oldKey).SignToken(passClaims)

	claims, err := newKeyring(t, newKey, oldKey).VerifyToken(token)

	assert.NoError(t, err)
	assert.Equal(t, claims, passClaims)
}

func TestFirstKeySigns(t *testing.T) {
	token := newKeyring(t, newKey, oldKey).SignToken(passClaims)

	assert.Equal(t, token, newKeyring(t, newKey).SignToken(passClaims))
}

func TestTokenOfRemovedKeyIsInvalid(t *testing.T) {
	token := newKeyring(t, oldKey).SignToken(passClaims)

	_, err := newKeyring(t, newKey).VerifyToken(token)

	assert.ErrorIs(t, err, ticket.ErrTokenInvalid)
}

func TestTokenWithAnyCharacterChangedIsInvalid(t *testing.T) {
	keyring := newKeyring(t, oldKey)
	token := keyring.SignToken(passClaims)
	for index := range token {
		replacement := "A"
		if token[index] == 'A' {
			replacement = "B"
		}

		_, err := keyring.VerifyToken(token[:index] + replacement + token[index+1:])

		assert.ErrorIs(t, err, ticket.ErrTokenInvalid)
	}
}

func FuzzVerifyTokenAcceptsOnlySignedToken(f *testing.F) {
	keyring := newKeyring(f, oldKey)
	signedToken := keyring.SignToken(passClaims)
	for _, seed := range []string{
		signedToken, "", signedToken[:35], signedToken + "\n", signedToken[:116] + "\r\n\r\n", strings.Repeat("\n", 120),
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, token string) {
		_, err := keyring.VerifyToken(token)

		assert.Equal(t, err == nil, token == signedToken)
	})
}
