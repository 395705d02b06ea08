package payment

import (
	"context"
	"errors"
	"time"

	"kinme.app/server/internal/jobs"
)

// inlineDeletionTimeout keeps a request that makes two gateway calls within the app's timeout.
const inlineDeletionTimeout = 2 * time.Second

var (
	unusedVaults           = jobs.Queue[string]{Table: "unused_vaults", RetryDelay: time.Minute}
	abandonedVaultSessions = jobs.Queue[string]{Table: "vault_sessions", RetryDelay: time.Minute}
)

// DeleteUnusedVaults deletes at the provider the cards that were replaced or deleted here, and
// those that a form stored but the app never saved.
func (s *Service) DeleteUnusedVaults(ctx context.Context) error {
	return errors.Join(
		unusedVaults.ProcessDueRows(ctx, s.pool, s.clock, s.deleteVault),
		abandonedVaultSessions.ProcessDueRows(ctx, s.pool, s.clock, s.deleteAbandonedSession),
	)
}

// tryDeleteVault deletes a queued vault now, and leaves a failure to DeleteUnusedVaults. An empty
// vaultID means that there is none.
func (s *Service) tryDeleteVault(ctx context.Context, vaultID string) {
	if vaultID == "" {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, inlineDeletionTimeout)
	defer cancel()
	if err := s.deleteVault(ctx, vaultID); err != nil {
		s.logger.WarnContext(ctx, "vault deletion is pending", "error", err)
	}
}

func (s *Service) deleteVault(ctx context.Context, vaultID string) error {
	if err := s.provider.DeleteVault(ctx, vaultID); err != nil {
		return err
	}
	_, err := s.pool.Exec(ctx, "DELETE FROM unused_vaults WHERE id = $1", vaultID)
	return err
}

func (s *Service) deleteAbandonedSession(ctx context.Context, sessionID string) error {
	card, err := s.provider.GetVaultSession(ctx, sessionID)
	if err != nil {
		return err
	}
	if card != nil {
		if err := s.provider.DeleteVault(ctx, card.VaultID); err != nil {
			return err
		}
	}
	_, err = s.pool.Exec(ctx, "DELETE FROM vault_sessions WHERE id = $1", sessionID)
	return err
}
