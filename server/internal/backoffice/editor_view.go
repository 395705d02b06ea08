package backoffice

import (
	"net/http"

	"kinme.app/server/internal/backoffice/drawing"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/shuttle"
)

type editorView struct {
	Form        *form.Form
	SubjectType string
	// DeletionPath is empty unless the item can be deleted.
	DeletionPath string
	HasPolygon   bool
	AreaMap      *drawing.AreaMap
	// IsUnsaved says that the form shows submitted values that are not stored.
	IsUnsaved bool
	// StoredChecksum returns with the form. IsOutdated says that the item has changed in between.
	StoredChecksum      string
	IsOutdated          bool
	ConflictingBookings []shuttle.Booking
}

func (v editorView) getStatus() int {
	switch {
	case v.IsOutdated:
		return http.StatusConflict
	case len(v.Form.ListInvalidFields()) > 0:
		return http.StatusUnprocessableEntity
	default:
		return http.StatusOK
	}
}

func (e editor[T]) newView(c *requestContext, item T, itemForm *form.Form) editorView {
	view := editorView{
		Form: itemForm, SubjectType: e.subjectType,
		HasPolygon: e.getPolygon != nil, IsUnsaved: c.request.Method == http.MethodPost,
	}
	if e.deleteItem != nil && !isNewItem(c) {
		view.DeletionPath = c.request.URL.Path + "/delete"
	}
	if view.HasPolygon {
		view.AreaMap = drawing.NewAreaMap(e.getPolygon(item), e.server.Routing.ListStops())
	}
	return view
}

func (e editor[T]) newPage(c *requestContext, storedItem T, view editorView) page {
	view.StoredChecksum = e.newForm(&storedItem).ComputeChecksum()
	result := page{Section: e.section, Template: "editor", Status: view.getStatus(), Content: view}
	if e.getName == nil {
		return result
	}
	result.BackURL, result.Title = getSectionPath(e.section), e.getName(storedItem).In(c.language)
	if result.Title == "" {
		result.Title = c.translate("subject." + e.subjectType + ".new")
	} else if e.listTabs != nil {
		result.Tabs = e.listTabs(c, storedItem)
	}
	return result
}
