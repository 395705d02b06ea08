package ticket

import (
	"crypto/ed25519"
	"encoding/base64"
	"encoding/binary"
	"slices"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
)

const (
	tokenVersion = 1
	// tokenLength is the length in base64url of a 26-byte payload and its 64-byte signature.
	tokenLength = 120
)

// ErrTokenInvalid reports a token that is malformed or that no key of the keyring signed.
var ErrTokenInvalid = apperror.ErrNotFound.WithReason("the token is malformed or its signature is invalid")

var (
	epochDate  = clock.NewDate(1970, time.January, 1)
	codeByKind = map[Kind]uint8{KindPass: 1, KindTicket: 2}
	kindByCode = map[uint8]Kind{1: KindPass, 2: KindTicket}
)

// Claims is what a QR token states. It holds no personal data.
type Claims struct {
	ItemID    uuid.UUID
	Kind      Kind
	FirstDate clock.Date
	LastDate  clock.Date
}

// tokenPayload is the signed part of a token, encoded big-endian. Days count from epochDate.
type tokenPayload struct {
	Version  uint8
	KeyID    KeyID
	KindCode uint8
	ItemID   uuid.UUID
	FirstDay uint16
	LastDay  uint16
}

// SignToken returns the token for claims. Equal claims give equal tokens.
func (k *Keyring) SignToken(claims Claims) string {
	// Append fails only for a type without a fixed size.
	payload, _ := binary.Append(nil, binary.BigEndian, tokenPayload{
		Version:  tokenVersion,
		KeyID:    k.publicKeys[0].ID,
		KindCode: codeByKind[claims.Kind],
		ItemID:   claims.ItemID,
		FirstDay: uint16(claims.FirstDate.DaysSince(epochDate)),
		LastDay:  uint16(claims.LastDate.DaysSince(epochDate)),
	})
	return base64.RawURLEncoding.EncodeToString(slices.Concat(payload, ed25519.Sign(k.signingKey, payload)))
}

// VerifyToken returns the claims of a token that one of the keyring's keys signed.
func (k *Keyring) VerifyToken(token string) (Claims, error) {
	data, err := base64.RawURLEncoding.DecodeString(token)
	if err != nil || len(token) != tokenLength {
		return Claims{}, ErrTokenInvalid
	}
	var payload tokenPayload
	payloadSize, err := binary.Decode(data, binary.BigEndian, &payload)
	if err != nil || payload.Version != tokenVersion {
		return Claims{}, ErrTokenInvalid
	}
	isSigner := func(key PublicKey) bool {
		return key.ID == payload.KeyID && ed25519.Verify(key.Key, data[:payloadSize], data[payloadSize:])
	}
	if !slices.ContainsFunc(k.publicKeys, isSigner) {
		return Claims{}, ErrTokenInvalid
	}
	return Claims{
		ItemID:    payload.ItemID,
		Kind:      kindByCode[payload.KindCode],
		FirstDate: epochDate.AddDays(int(payload.FirstDay)),
		LastDate:  epochDate.AddDays(int(payload.LastDay)),
	}, nil
}
