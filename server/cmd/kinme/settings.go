package main

import (
	"errors"
	"fmt"
	"net/url"

	"kinme.app/server/internal/config"
	"kinme.app/server/internal/mail"
	"kinme.app/server/internal/payment"
	"kinme.app/server/internal/ticket"
)

// loadSettings also checks the settings that other packages parse, so that one error lists them
// all before any connection is opened.
func loadSettings(environment map[string]string) (config.Config, error) {
	settings, err := config.Load(environment)
	if err != nil {
		return config.Config{}, err
	}
	_, mailErr := mail.NewClient(settings.SMTPURL, settings.MailFrom)
	_, gatewayErr := payment.NewGatewayClient(settings.PaymentGatewayURL, settings.PaymentGatewayKey)
	_, keyringErr := ticket.NewKeyring(settings.TicketSigningKeys)
	_, codeKeyErr := config.DecodeKey("AUTH_CODE_KEY", settings.AuthCodeKey)
	return settings, errors.Join(checkPublicTLS(settings.PublicBaseURL), mailErr, gatewayErr, keyringErr, codeKeyErr)
}

// checkPublicTLS is not part of config.Load, because the dev entry point serves phones over plain HTTP.
func checkPublicTLS(publicBaseURL string) error {
	address, err := url.Parse(publicBaseURL)
	if err != nil || (address.Scheme != "https" && !config.IsLoopbackHost(address.Hostname())) {
		return fmt.Errorf("PUBLIC_BASE_URL must be an https address, or an http address on loopback, got %q", publicBaseURL)
	}
	return nil
}
