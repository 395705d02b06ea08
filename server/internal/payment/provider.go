package payment

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/locale"
)

// Provider is the payment provider. An error from any method means that the outcome is unknown.
type Provider interface {
	// CreateVaultSession opens a card form that ends by navigating to returnURL.
	CreateVaultSession(ctx context.Context, returnURL string, language locale.Language) (VaultSession, error)
	// GetVaultSession returns the card that the form stored, or nil if it has stored none.
	GetVaultSession(ctx context.Context, sessionID string) (*Card, error)
	// DeleteVault deletes a stored card. Deleting a missing one succeeds.
	DeleteVault(ctx context.Context, vaultID string) error
	// Charge charges a stored card, at most once for each orderID.
	Charge(ctx context.Context, orderID uuid.UUID, request ChargeRequest) (Charge, error)
	// GetCharge looks an order's charge up and never moves money.
	GetCharge(ctx context.Context, orderID uuid.UUID) (Charge, error)
	// RefundCharge returns part of an order's charge, at most once for each refundID.
	RefundCharge(ctx context.Context, orderID, refundID uuid.UUID, amountJPY int) error
}

// VaultSession is an open card form.
type VaultSession struct {
	ID        string `json:"id"      validate:"required,max=255,singleline"`
	FormURL   string `json:"formUrl" validate:"http_url"`
	ReturnURL string `json:"-"`
}

// ChargeRequest is an amount to charge. The provider starts no charge at or after ExpiresAt.
type ChargeRequest struct {
	VaultID   string    `json:"vaultId"   validate:"required"`
	AmountJPY int       `json:"amountJpy" validate:"min=1"`
	ExpiresAt time.Time `json:"expiresAt" validate:"required"`
}

// ChargeStatus is a definite answer about a charge.
type ChargeStatus string

// The charge statuses. Only GetCharge returns ChargeNotFound.
const (
	ChargeApproved ChargeStatus = "approved"
	ChargeDeclined ChargeStatus = "declined"
	ChargeNotFound ChargeStatus = "not_found"
)

// Charge is the provider's record of a charge.
type Charge struct {
	ID     string       `json:"id"     validate:"singleline"`
	Status ChargeStatus `json:"status" validate:"oneof=approved declined"`
}
