// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config holds the settings of `kinme serve`. No secret has a default.
type Config struct {
	DatabaseURL       string         `env:"DATABASE_URL,notEmpty"`
	HTTPAddress       string         `env:"HTTP_ADDRESS"                 envDefault:":8080"`
	MetricsAddress    string         `env:"METRICS_ADDRESS"`
	PublicBaseURL     string         `env:"PUBLIC_BASE_URL,notEmpty"`
	TrustedProxies    []netip.Prefix `env:"TRUSTED_PROXIES"`
	GTFSDirectory     string         `env:"GTFS_DIRECTORY,notEmpty"`
	SMTPURL           string         `env:"SMTP_URL,notEmpty"`
	MailFrom          string         `env:"MAIL_FROM,notEmpty"`
	PaymentGatewayURL string         `env:"PAYMENT_GATEWAY_URL,notEmpty"`
	PaymentGatewayKey string         `env:"PAYMENT_GATEWAY_KEY,notEmpty"`
	TicketSigningKeys []string       `env:"TICKET_SIGNING_KEYS,notEmpty"`
	AuthCodeKey       string         `env:"AUTH_CODE_KEY,notEmpty"`
}

// Load parses environment. Its error names every missing or invalid setting.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	baseURL, err := url.Parse(settings.PublicBaseURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "https" && baseURL.Scheme != "http") {
		return Config{}, fmt.Errorf("PUBLIC_BASE_URL must be an http or https address, got %q", settings.PublicBaseURL)
	}
	settings.PublicBaseURL = strings.TrimRight(settings.PublicBaseURL, "/")
	return settings, nil
}

// IsLoopbackHost reports whether host is this machine, the only host that is reached without TLS.
func IsLoopbackHost(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
