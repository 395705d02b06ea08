package backoffice

import (
	"context"
	"net/http"
	"strconv"

	"github.com/google/uuid"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/backoffice/importer"
	"kinme.app/server/internal/csvtable"
)

// maxShownProblemCount keeps the page short when one wrong column invalidates every row.
const maxShownProblemCount = 200

// csvImport previews and imports a CSV file. The server keeps nothing between the two steps: the
// preview page carries the file, and the import checks it again.
type csvImport[T importer.Item] struct {
	server      *server
	section     string
	subjectType string
	format      importer.Format[T]
	defaults    T
	// listSharedFields, if set, returns the fields that the admin fills in once for all rows.
	listSharedFields func(ctx context.Context, defaults *T) ([]*form.Field, error)
	listStoredItems  func(ctx context.Context, defaults T) ([]T, error)
	setID            func(item *T, id uuid.UUID)
	saveItems        func(ctx context.Context, items []T) error
}

type importRequest[T any] struct {
	defaults T
	encoding csvtable.Encoding
	data     []byte
}

type importView struct {
	Form    *form.Form
	Section string
	Columns []csvtable.Column
	// The remaining fields are set once a file has been read.
	Preview       *importer.Preview
	ShownProblems []importer.Problem
	ChangeCount   int
	ImportID      uuid.UUID
}

func (i csvImport[T]) addRoutes(routes routeTable, path string) {
	routes["GET "+path] = i.showForm
	routes["POST "+path] = i.submitForm
	routes["GET "+path+"/template.csv"] = func(c *requestContext) error {
		return c.sendCSV("kinme-"+i.section+"-template.csv", csvtable.NewTemplate(i.format.Columns, c.language))
	}
}

func (i csvImport[T]) newForm(ctx context.Context) (uploadForm *form.Form, request *importRequest[T], err error) {
	request = &importRequest[T]{defaults: i.defaults, encoding: csvtable.UTF8}
	var fields []*form.Field
	if i.listSharedFields != nil {
		fields, err = i.listSharedFields(ctx, &request.defaults)
	}
	encodings := form.ListOptions("encoding", csvtable.UTF8, csvtable.ShiftJIS)
	return form.New(append(fields,
		form.BindRetainedFile("csv", form.Upload{Accept: ".csv,.tsv,.txt", MaxBytes: csvtable.MaxFileBytes}, &request.data),
		form.BindChoice("encoding", form.WidgetRadio, &request.encoding, encodings),
	)...), request, err
}

func (i csvImport[T]) showForm(c *requestContext) error {
	uploadForm, _, err := i.newForm(c.ctx)
	if err != nil {
		return err
	}
	return i.render(c, http.StatusOK, importView{Form: uploadForm})
}

// submitForm saves only if the request carries the importId of a preview.
func (i csvImport[T]) submitForm(c *requestContext) error {
	uploadForm, request, err := i.newForm(c.ctx)
	if err != nil {
		return err
	}
	if !uploadForm.Parse(c.values) {
		return i.render(c, http.StatusUnprocessableEntity, importView{Form: uploadForm})
	}
	storedItems, err := i.listStoredItems(c.ctx, request.defaults)
	if err != nil {
		return err
	}
	importID, idErr := uuid.Parse(c.values["importId"])
	preview, changedItems := i.format.PlanImport(importer.Source[T]{
		Data: request.data, Encoding: request.encoding, StoredItems: storedItems,
		NewItem: func(rowNumber int) T {
			// With ids derived from the preview's, two concurrent confirmations write the same rows.
			item := request.defaults
			i.setID(&item, uuid.NewSHA1(importID, []byte(strconv.Itoa(rowNumber))))
			return item
		},
	})

	view := importView{Form: uploadForm, Preview: &preview, ChangeCount: len(changedItems), ImportID: uuid.New()}
	switch {
	case len(preview.Problems) > 0:
		view.ShownProblems = preview.Problems[:min(len(preview.Problems), maxShownProblemCount)]
		return i.render(c, http.StatusUnprocessableEntity, view)
	case idErr != nil:
		return i.render(c, http.StatusOK, view)
	default:
		return i.saveImport(c, preview, changedItems)
	}
}

func (i csvImport[T]) saveImport(c *requestContext, preview importer.Preview, changedItems []T) error {
	if err := i.saveItems(c.ctx, changedItems); err != nil {
		return err
	}
	summary := i18n.GetText("import.auditSummary",
		preview.CountRows(importer.OutcomeAdded), preview.CountRows(importer.OutcomeUpdated))
	i.server.publishChange(c, admin.AuditEntry{Action: "imported", SubjectType: i.subjectType, SubjectName: summary})
	return c.redirect(getSectionPath(i.section), "success.imported")
}

func (i csvImport[T]) render(c *requestContext, status int, view importView) error {
	view.Section, view.Columns = i.section, i.format.Columns
	return c.render(page{
		Section:     i.section,
		Template:    "import",
		Title:       c.translate("import.title." + i.section),
		Description: c.translate("import.description"),
		BackURL:     getSectionPath(i.section),
		Status:      status,
		Content:     view,
	})
}
