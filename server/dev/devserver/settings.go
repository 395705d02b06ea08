package main

import (
	"cmp"
	"crypto/sha256"
	"encoding/base64"
	"net/url"
	"os"

	"github.com/caarlos0/env/v11"

	"kinme.app/server/internal/config"
)

const (
	// bundledGTFSDirectory is relative to the server module, where `npm run dev` starts this command.
	bundledGTFSDirectory = "data"
	gatewayPathPrefix    = "/dev/gateway"
)

// getHTTPAddress defaults to loopback, because the dev routes let any caller sign in as anyone. It
// opens every interface only when PUBLIC_BASE_URL names the address at which a phone reaches it.
func getHTTPAddress() string {
	defaultAddress := "localhost:8080"
	baseURL, err := url.Parse(os.Getenv("PUBLIC_BASE_URL"))
	if err == nil && baseURL.Host != "" && !config.IsLoopbackHost(baseURL.Hostname()) {
		defaultAddress = ":8080"
	}
	return cmp.Or(os.Getenv("HTTP_ADDRESS"), defaultAddress)
}

// loadSettings gives every setting a default. The database, mail and payment settings are always
// replaced, so a shell that holds production values cannot send test logins or charges there.
func loadSettings(databaseURL, smtpURL, loopbackURL string) (config.Config, error) {
	environment := env.ToMap(os.Environ())
	environment["DATABASE_URL"] = databaseURL
	environment["SMTP_URL"] = smtpURL
	environment["PAYMENT_GATEWAY_URL"] = loopbackURL + gatewayPathPrefix
	environment["PAYMENT_GATEWAY_KEY"] = "dev-gateway-key"
	for name, defaultValue := range map[string]string{
		"PUBLIC_BASE_URL":     loopbackURL,
		"GTFS_DIRECTORY":      bundledGTFSDirectory,
		"MAIL_FROM":           "Kinme <no-reply@kinme.example>",
		"TICKET_SIGNING_KEYS": deriveKey("ticket signing"),
		"AUTH_CODE_KEY":       deriveKey("one-time codes"),
	} {
		environment[name] = cmp.Or(environment[name], defaultValue)
	}
	return config.Load(environment)
}

// deriveKey returns a fixed key, so that passes bought before a restart still verify.
func deriveKey(purpose string) string {
	hash := sha256.Sum256([]byte("Kinme development key for " + purpose))
	return base64.RawURLEncoding.EncodeToString(hash[:])
}
