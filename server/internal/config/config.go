// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"reflect"
	"regexp"
	"strings"

	"github.com/caarlos0/env/v11"
)

// baseURLPattern allows no path, because the back office's links start at the root.
var baseURLPattern = regexp.MustCompile(`^https?://[^/?#@\s]+$`)

// Config holds the settings of `kinme serve`. No secret has a default.
type Config struct {
	DatabaseURL       string      `env:"DATABASE_URL,notEmpty"`
	HTTPAddress       string      `env:"HTTP_ADDRESS"                 envDefault:":8080"`
	MetricsAddress    string      `env:"METRICS_ADDRESS"`
	PublicBaseURL     string      `env:"PUBLIC_BASE_URL,notEmpty"`
	TrustedProxies    NetworkList `env:"TRUSTED_PROXIES"`
	GTFSDirectory     string      `env:"GTFS_DIRECTORY,notEmpty"`
	SMTPURL           string      `env:"SMTP_URL,notEmpty"`
	MailFrom          string      `env:"MAIL_FROM,notEmpty"`
	PaymentGatewayURL string      `env:"PAYMENT_GATEWAY_URL,notEmpty"`
	PaymentGatewayKey string      `env:"PAYMENT_GATEWAY_KEY,notEmpty"`
	TicketSigningKeys []string    `env:"TICKET_SIGNING_KEYS,notEmpty"`
	AuthCodeKey       string      `env:"AUTH_CODE_KEY,notEmpty"`
}

// Load parses environment. Its error has one line for each missing or invalid setting.
func Load(environment map[string]string) (Config, error) {
	var settings Config
	parseErr := env.ParseWithOptions(&settings, env.Options{Environment: environment})
	settings.PublicBaseURL = strings.TrimRight(settings.PublicBaseURL, "/")
	return settings, errors.Join(
		describeParseError(parseErr),
		checkListenAddress("HTTP_ADDRESS", settings.HTTPAddress),
		checkListenAddress("METRICS_ADDRESS", settings.MetricsAddress),
		checkBaseURL(settings.PublicBaseURL),
	)
}

// describeParseError rewords the errors of package env, which name Go fields and share one line.
func describeParseError(err error) error {
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	var problems []error
	for _, problem := range aggregate.Errors {
		if emptyError, ok := errors.AsType[env.EmptyVarError](problem); ok {
			problem = fmt.Errorf("%s is required", emptyError.Key)
		} else if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			problem = fmt.Errorf("%s %w", field.Tag.Get("env"), parseError.Err)
		}
		problems = append(problems, problem)
	}
	return errors.Join(problems...)
}

func checkListenAddress(settingName, address string) error {
	if _, _, err := net.SplitHostPort(address); err != nil && address != "" {
		return fmt.Errorf("%s must have the form [HOST]:PORT, got %q", settingName, address)
	}
	return nil
}

func checkBaseURL(text string) error {
	if text != "" && !baseURLPattern.MatchString(text) {
		return fmt.Errorf("PUBLIC_BASE_URL must have the form https://HOST[:PORT], got %q", text)
	}
	return nil
}

// IsLoopbackHost reports whether host is this machine, the only host that is reached without TLS.
func IsLoopbackHost(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
