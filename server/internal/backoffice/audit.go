package backoffice

import (
	"context"
	"fmt"

	"kinme.app/server/internal/admin"
)

func (s *server) showAuditLog(c *requestContext) error {
	entries, err := s.Admins.ListAuditEntries(c.ctx, c.getQuery("cursor"))
	return c.renderSection("audit", newListView(c, "cursor", entries), err)
}

// recordChange adds entry to the audit log. The change is already committed, so a failure is logged
// and not shown as a failed save.
func (s *server) recordChange(c *requestContext, entry admin.AuditEntry) {
	entry.AdminEmail = c.adminEmail
	if err := s.Admins.AddAuditEntry(context.WithoutCancel(c.ctx), entry); err != nil {
		s.logError(c, "audit entry failed", fmt.Errorf("%s %s: %w", entry.SubjectType, entry.Action, err))
	}
}

// publishChange records a change, and applies it to this replica's place search and planner at once.
// Every replica also refreshes on a timer.
func (s *server) publishChange(c *requestContext, entry admin.AuditEntry) {
	s.recordChange(c, entry)
	if err := s.Journeys.Refresh(c.ctx); err != nil {
		s.logError(c, "planning snapshot refresh failed", err)
	}
}
