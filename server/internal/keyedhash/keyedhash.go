// Package keyedhash hashes values that are short enough to guess. Without the key, a copy of the
// database cannot be searched for a one-time code, an email or a client address.
package keyedhash

import (
	"fmt"

	"golang.org/x/crypto/blake2b"

	"kinme.app/server/internal/config"
)

// Hasher computes keyed BLAKE2b hashes for one purpose.
type Hasher struct {
	key     []byte
	purpose string
}

// New returns a Hasher for authCodeKey, the value of AUTH_CODE_KEY. Hashers with different purposes
// return different hashes for the same values.
func New(authCodeKey, purpose string) (Hasher, error) {
	key, err := config.DecodeKey("AUTH_CODE_KEY", authCodeKey)
	return Hasher{key: key, purpose: purpose}, err
}

// ComputeHash returns the 32-byte hash of values.
func (h Hasher) ComputeHash(values ...string) []byte {
	hash, _ := blake2b.New256(h.key) // New256 fails only for a key longer than 64 bytes.
	fmt.Fprintf(hash, "%q%q", h.purpose, values)
	return hash.Sum(nil)
}
