package ticket

import (
	"crypto/ed25519"
	"crypto/sha256"
	"errors"
	"fmt"

	"kinme.app/server/internal/config"
)

// KeyID is the first bytes of a public key's SHA-256 hash.
type KeyID [4]byte

// PublicKey verifies the tokens that carry its ID.
type PublicKey struct {
	ID  KeyID
	Key ed25519.PublicKey
}

// Keyring signs tokens with its first key and verifies them with any.
type Keyring struct {
	signingKey ed25519.PrivateKey
	publicKeys []PublicKey
}

// NewKeyring decodes the Ed25519 seeds of TICKET_SIGNING_KEYS.
func NewKeyring(encodedSeeds []string) (*Keyring, error) {
	if len(encodedSeeds) == 0 {
		return nil, errors.New("TICKET_SIGNING_KEYS must hold at least one key")
	}
	keyring := &Keyring{}
	for index, encodedSeed := range encodedSeeds {
		seed, err := config.DecodeKey(fmt.Sprintf("TICKET_SIGNING_KEYS entry %d", index+1), encodedSeed)
		if err != nil {
			return nil, err
		}
		privateKey := ed25519.NewKeyFromSeed(seed)
		if index == 0 {
			keyring.signingKey = privateKey
		}
		publicKey := privateKey.Public().(ed25519.PublicKey)
		hash := sha256.Sum256(publicKey)
		keyring.publicKeys = append(keyring.publicKeys, PublicKey{ID: KeyID(hash[:]), Key: publicKey})
	}
	return keyring, nil
}
