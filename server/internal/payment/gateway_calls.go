package payment

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"github.com/google/uuid"

	"kinme.app/server/internal/locale"
)

// CreateVaultSession implements Provider.
func (c *GatewayClient) CreateVaultSession(
	ctx context.Context, returnURL string, language locale.Language,
) (VaultSession, error) {
	session := VaultSession{ReturnURL: returnURL}
	body := map[string]any{"returnUrl": returnURL, "language": language}
	err := c.sendRequest(ctx, http.MethodPost, "/vault-sessions", body, &session)
	return session, err
}

// GetVaultSession implements Provider.
func (c *GatewayClient) GetVaultSession(ctx context.Context, sessionID string) (*Card, error) {
	var session struct {
		Card   `validate:"-"`
		Status string `json:"status" validate:"required"`
	}
	err := c.sendRequest(ctx, http.MethodGet, "/vault-sessions/"+url.PathEscape(sessionID), nil, &session)
	if err != nil || session.Status != "completed" {
		return nil, ignoreNotFound(err)
	}
	return &session.Card, validateResponse(session.Card)
}

// DeleteVault implements Provider.
func (c *GatewayClient) DeleteVault(ctx context.Context, vaultID string) error {
	return ignoreNotFound(c.sendRequest(ctx, http.MethodDelete, "/vaults/"+url.PathEscape(vaultID), nil, nil))
}

// Charge implements Provider.
func (c *GatewayClient) Charge(ctx context.Context, orderID uuid.UUID, request ChargeRequest) (Charge, error) {
	var charge Charge
	err := c.sendRequest(ctx, http.MethodPut, "/charges/"+orderID.String(), request, &charge)
	return charge, err
}

// GetCharge implements Provider.
func (c *GatewayClient) GetCharge(ctx context.Context, orderID uuid.UUID) (Charge, error) {
	var charge Charge
	err := c.sendRequest(ctx, http.MethodGet, "/charges/"+orderID.String(), nil, &charge)
	if errors.Is(err, errGatewayNotFound) {
		return Charge{Status: ChargeNotFound}, nil
	}
	return charge, err
}

// RefundCharge implements Provider.
func (c *GatewayClient) RefundCharge(ctx context.Context, orderID, refundID uuid.UUID, amountJPY int) error {
	var refund struct {
		Status string `json:"status"`
	}
	path := fmt.Sprintf("/charges/%s/refunds/%s", orderID, refundID)
	if err := c.sendRequest(ctx, http.MethodPut, path, map[string]int{"amountJpy": amountJPY}, &refund); err != nil {
		return err
	}
	if refund.Status != "approved" {
		return fmt.Errorf("payment gateway: refund %s has status %.40q", refundID, refund.Status)
	}
	return nil
}

func ignoreNotFound(err error) error {
	if errors.Is(err, errGatewayNotFound) {
		return nil
	}
	return err
}
