package app_test

import (
	"strings"
	"testing"

	"kinme.app/server/internal/app"
	"kinme.app/server/internal/config"
	"kinme.app/server/test/apitest"
)

func TestInvalidSalesSettingIsRefusedByNameWithoutItsValue(t *testing.T) {
	server := apitest.NewServer(t)
	for expectedName, changeSettings := range map[string]func(*config.Config){
		"AUTH_CODE_KEY":               func(c *config.Config) { c.AuthCodeKey = "secret" },
		"TICKET_SIGNING_KEYS entry 2": func(c *config.Config) { c.TicketSigningKeys = []string{c.AuthCodeKey, "secret="} },
		"PAYMENT_GATEWAY_URL":         func(c *config.Config) { c.PaymentGatewayURL = "http://secret.example" },
	} {
		t.Run(expectedName, func(t *testing.T) {
			settings := server.Config
			changeSettings(&settings)

			_, err := app.New(t.Context(), settings, server.Dependencies)

			if err == nil || !strings.HasPrefix(err.Error(), expectedName) || strings.Contains(err.Error(), "secret") {
				t.Errorf("error = %v, expected it to name %s and omit its value", err, expectedName)
			}
		})
	}
}
