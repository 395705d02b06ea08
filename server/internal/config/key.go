package config

import (
	"crypto/rand"
	"encoding/base64"
	"fmt"
	"strings"
)

const keyByteCount = 32

// GenerateKey returns a random value for AUTH_CODE_KEY or for one entry of TICKET_SIGNING_KEYS.
func GenerateKey() string {
	key := make([]byte, keyByteCount)
	_, _ = rand.Read(key) // rand.Read never returns an error.
	return base64.RawURLEncoding.EncodeToString(key)
}

// DecodeKey decodes a value that GenerateKey returned. Its error names settingName and never
// holds the value.
func DecodeKey(settingName, value string) ([]byte, error) {
	key, err := base64.RawURLEncoding.DecodeString(strings.TrimSpace(value))
	if err != nil || len(key) != keyByteCount {
		return nil, fmt.Errorf(
			"%s must be %d bytes in base64url without padding; `kinme key generate` prints one", settingName, keyByteCount)
	}
	return key, nil
}
