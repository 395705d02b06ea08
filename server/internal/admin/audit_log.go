package admin

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/pagination"
)

const auditColumns = "id, created_at, admin_email, action, subject_type, subject_name, changes"

// AuditEntry says who changed what. It must hold nothing that a visitor entered, because account
// deletion does not clear the audit log.
type AuditEntry struct {
	// AddAuditEntry sets ID and CreatedAt.
	ID          uuid.UUID
	CreatedAt   time.Time
	AdminEmail  string
	Action      string
	SubjectType string
	SubjectName locale.Text
	Changes     []Change
}

// Change is one edited value. Before and After are both empty if the value is too long to record.
type Change struct {
	Label  locale.Text `json:"label"`
	Before locale.Text `json:"before"`
	After  locale.Text `json:"after"`
}

// AddAuditEntry appends entry to the audit log.
func (s *Service) AddAuditEntry(ctx context.Context, entry AuditEntry) error {
	_, err := s.pool.Exec(ctx, "INSERT INTO audit_entries ("+auditColumns+") VALUES ($1, $2, $3, $4, $5, $6, $7)",
		uuid.Must(uuid.NewV7()), s.clock.Now(), entry.AdminEmail, entry.Action, entry.SubjectType, entry.SubjectName,
		entry.Changes)
	return err
}

// ListAuditEntries returns one page of the audit log, newest first.
func (s *Service) ListAuditEntries(ctx context.Context, cursor string) (pagination.Page[AuditEntry], error) {
	return pagination.QueryPage(ctx, s.pool, cursor, AuditEntry.getCursor, `
		SELECT `+auditColumns+` FROM audit_entries
		WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`)
}

func (e AuditEntry) getCursor() pagination.Cursor {
	return pagination.Cursor{Time: e.CreatedAt, ID: e.ID}
}
