package backoffice

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
)

// editor shows, saves and deletes one kind of item, and records each change in the audit log.
type editor[T any] struct {
	server  *server
	section string
	// subjectType names the item in the audit log, and the messages subject.TYPE.*.
	subjectType string
	loadItem    func(c *requestContext) (T, error)
	newForm     func(item *T) *form.Form
	saveItem    func(ctx context.Context, item T) (T, error)

	// The remaining fields are optional. An editor without getName edits its section's only item.
	getName    func(item T) locale.Text
	deleteItem func(ctx context.Context, id uuid.UUID) error
	getPolygon func(item T) geo.Polygon
	// listTabs returns the pages of a stored item. Creating an item leads to the last one.
	listTabs func(c *requestContext, item T) []tab
}

func (e editor[T]) addRoutes(routes routeTable, path string) {
	routes["GET "+path] = e.showForm
	routes["POST "+path] = e.submitForm
	if e.deleteItem != nil {
		routes["POST "+path+"/delete"] = e.submitDeletion
	}
}

func (e editor[T]) showForm(c *requestContext) error {
	item, err := e.loadItem(c)
	if err != nil {
		return err
	}
	return c.render(e.newPage(c, item, e.newView(c, item, e.newForm(&item))))
}

func (e editor[T]) submitForm(c *requestContext) error {
	storedItem, err := e.loadItem(c)
	if err != nil {
		return err
	}
	item := storedItem
	itemForm := e.newForm(&item)
	checksum, hasChecksum := c.values["checksum"]
	isOutdated := hasChecksum && checksum != itemForm.ComputeChecksum()
	var saveErr error
	if itemForm.Parse(c.values) && !isOutdated && c.values["action"] != "preview" {
		var savedItem T
		if savedItem, saveErr = e.saveItem(c.ctx, item); saveErr == nil {
			return e.finishSave(c, storedItem, savedItem)
		}
		if itemForm.AddDomainError(saveErr) == nil {
			return saveErr
		}
	}

	view := e.newView(c, item, itemForm)
	view.ConflictingBookings = explainBookingConflict(itemForm, saveErr)
	view.IsOutdated = isOutdated
	return c.render(e.newPage(c, storedItem, view))
}

func (e editor[T]) finishSave(c *requestContext, storedItem, savedItem T) error {
	entry, nextPath := e.newAuditEntry("updated", savedItem), getSectionPath(e.section)
	entry.Changes = form.ListChanges(e.newForm(&storedItem), e.newForm(&savedItem))
	if isNewItem(c) {
		entry.Action = "created"
		if e.listTabs != nil {
			tabs := e.listTabs(c, savedItem)
			nextPath = tabs[len(tabs)-1].URL
		}
	}
	if len(entry.Changes) > 0 {
		e.server.publishChange(c, entry)
	}
	return c.redirect(nextPath, "success.saved")
}

func (e editor[T]) submitDeletion(c *requestContext) error {
	id, idErr := c.getPathID("id")
	item, loadErr := e.loadItem(c)
	if err := errors.Join(idErr, loadErr); err != nil {
		return err
	}
	err := e.deleteItem(c.ctx, id)
	if errors.Is(err, apperror.ErrConflict) {
		return c.redirect(getSectionPath(e.section)+"/"+id.String(), "danger.inUse."+e.subjectType)
	}
	if err != nil {
		return err
	}
	e.server.publishChange(c, e.newAuditEntry("deleted", item))
	return c.redirect(getSectionPath(e.section), "success.deleted")
}

func (e editor[T]) newAuditEntry(action string, item T) admin.AuditEntry {
	entry := admin.AuditEntry{Action: action, SubjectType: e.subjectType}
	if e.getName != nil {
		entry.SubjectName = e.getName(item)
	}
	return entry
}
