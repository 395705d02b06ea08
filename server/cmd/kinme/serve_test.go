package main

import (
	"fmt"
	"io"
	"maps"
	"regexp"
	"strings"
	"testing"

	"kinme.app/server/internal/config"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testdb"
	"kinme.app/server/test/testfeeds"
)

var settingNamePattern = regexp.MustCompile(`\b[A-Z]+(_[A-Z]+)+\b`)

// createEnvironment returns valid settings with changes applied. Nothing listens at their addresses.
func createEnvironment(changes map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":        "postgres:///kinme?host=/nonexistent",
		"PUBLIC_BASE_URL":     "https://kinme.example",
		"GTFS_DIRECTORY":      testfeeds.GetBundledDirectory(),
		"SMTP_URL":            "smtp://mail.example",
		"MAIL_FROM":           "no-reply@kinme.example",
		"PAYMENT_GATEWAY_URL": "https://gateway.example",
		"PAYMENT_GATEWAY_KEY": "key",
		"TICKET_SIGNING_KEYS": config.GenerateKey(),
		"AUTH_CODE_KEY":       config.GenerateKey(),
	}
	maps.Copy(environment, changes)
	return environment
}

// getServeError returns the standard error of a `kinme serve` that refuses to start.
func getServeError(t *testing.T, environment map[string]string) string {
	t.Helper()
	var stderr strings.Builder
	assert.Equal(t, runCommand(t.Context(), []string{"serve"}, environment, io.Discard, &stderr), exitFailure)
	return stderr.String()
}

func TestServeNamesEveryMissingSetting(t *testing.T) {
	message := getServeError(t, map[string]string{"HTTP_ADDRESS": "localhost:0"})

	assert.Equal(t, settingNamePattern.FindAllString(message, -1), []string{
		"DATABASE_URL", "PUBLIC_BASE_URL", "GTFS_DIRECTORY", "SMTP_URL", "MAIL_FROM",
		"PAYMENT_GATEWAY_URL", "PAYMENT_GATEWAY_KEY", "TICKET_SIGNING_KEYS", "AUTH_CODE_KEY",
	})
}

func TestServeNamesInvalidSetting(t *testing.T) {
	for _, assignment := range []string{
		"DATABASE_URL=mysql://localhost/kinme",
		"HTTP_ADDRESS=8080",
		"METRICS_ADDRESS=http://localhost:9090",
		"PUBLIC_BASE_URL=kinme.example",
		"PUBLIC_BASE_URL=https://kinme.example/api",
		"PUBLIC_BASE_URL=http://kinme.example",
		"TRUSTED_PROXIES=proxy.example",
		"SMTP_URL=mail.example:587",
		"MAIL_FROM=Kinme",
		"PAYMENT_GATEWAY_URL=http://gateway.example",
		"TICKET_SIGNING_KEYS=short",
		"AUTH_CODE_KEY=short",
	} {
		t.Run(assignment, func(t *testing.T) {
			name, value, _ := strings.Cut(assignment, "=")

			message := getServeError(t, createEnvironment(map[string]string{name: value}))

			assert.Equal(t, settingNamePattern.FindAllString(message, -1), []string{name})
		})
	}
}

func TestServeOmitsPasswordOfInvalidDatabaseURL(t *testing.T) {
	message := getServeError(t, createEnvironment(map[string]string{
		"DATABASE_URL": "postgres://kinme:top/secret@localhost:port/kinme",
	}))

	if strings.Contains(message, "top") || strings.Contains(message, "secret") {
		t.Errorf("the error holds the password: %s", message)
	}
}

func TestServeRefusesUnmigratedDatabase(t *testing.T) {
	message := getServeError(t, createEnvironment(map[string]string{"DATABASE_URL": testdb.CreateEmpty(t)}))

	if !strings.HasSuffix(message, "got 0; run `kinme migrate`\n") {
		t.Errorf("error = %q, expected it to ask for `kinme migrate`", message)
	}
}

func TestTrustedProxiesAcceptAddressesAndNetworks(t *testing.T) {
	settings, err := loadSettings(createEnvironment(map[string]string{"TRUSTED_PROXIES": "127.0.0.1, ::1, 10.0.0.0/8"}))

	assert.NoError(t, err)
	assert.Equal(t, fmt.Sprint(settings.TrustedProxies), "[127.0.0.1/32 ::1/128 10.0.0.0/8]")
}

func TestPublicBaseURLLosesTrailingSlash(t *testing.T) {
	settings, err := loadSettings(createEnvironment(map[string]string{"PUBLIC_BASE_URL": "https://kinme.example/"}))

	assert.NoError(t, err)
	assert.Equal(t, settings.PublicBaseURL, "https://kinme.example")
}
