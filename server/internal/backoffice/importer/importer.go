// Package importer plans a CSV import: which rows add an item, which change one, and which are
// invalid. It parses each row with the form that edits such an item.
package importer

import (
	"errors"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/csvtable"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
)

// Item is a catalogue item that can be checked without saving it.
type Item interface{ Validate() error }

// Format describes the CSV files for one kind of item.
type Format[T Item] struct {
	// Columns are named after the inputs of NewForm.
	Columns     []csvtable.Column
	NewForm     func(*T) *form.Form
	GetIdentity func(T) Identity
}

// Identity is what matches a row to a stored item.
type Identity struct {
	Name     locale.Text
	Position geo.Point
}

// Outcome says what importing a row does.
type Outcome string

// The outcomes.
const (
	OutcomeAdded     Outcome = "added"
	OutcomeUpdated   Outcome = "updated"
	OutcomeUnchanged Outcome = "unchanged"
)

// Row is a valid row.
type Row struct {
	Identity
	Number  int
	Outcome Outcome
	// Changes is set for OutcomeUpdated.
	Changes []admin.Change
}

// Preview describes a file. It can be imported only if it has no problems.
type Preview struct {
	Rows           []Row
	Problems       []Problem
	IgnoredHeaders []string
}

// CountRows returns the number of rows with outcome.
func (p Preview) CountRows(outcome Outcome) (rowCount int) {
	for _, row := range p.Rows {
		if row.Outcome == outcome {
			rowCount++
		}
	}
	return rowCount
}

// Source is a file and the items that its rows can match.
type Source[T Item] struct {
	Data        []byte
	Encoding    csvtable.Encoding
	StoredItems []T
	// NewItem returns the defaults for a row that matches no stored item.
	NewItem func(rowNumber int) T
}

// PlanImport returns the preview of source, and the added and updated items. An updated item keeps
// the values for which the file has no column.
func (f Format[T]) PlanImport(source Source[T]) (preview Preview, changedItems []T) {
	table, err := csvtable.Read(source.Data, source.Encoding, f.Columns)
	if fileError, ok := errors.AsType[*csvtable.FileError](err); ok {
		return Preview{Problems: []Problem{newFileProblem(fileError)}}, nil
	}
	preview.IgnoredHeaders = table.IgnoredHeaders
	items := newMatcher()
	for _, item := range source.StoredItems {
		items.addEntry(f.GetIdentity(item))
	}

	for _, tableRow := range table.Rows {
		item := source.NewItem(tableRow.Number)
		f.NewForm(&item).ParsePartial(tableRow.Cells)
		entry := items.findOrAddEntry(f.GetIdentity(item))
		if entry.rowNumber != 0 {
			message := i18n.GetText("csvError.duplicateRow", entry.rowNumber)
			preview.Problems = append(preview.Problems, Problem{RowNumber: tableRow.Number, Message: message})
			continue
		}

		isStored := entry.index < len(source.StoredItems)
		if isStored {
			item = source.StoredItems[entry.index]
		}
		changes, problems := f.applyRow(&item, table, tableRow)
		if len(problems) > 0 {
			preview.Problems = append(preview.Problems, problems...)
			continue
		}
		entry.rowNumber = tableRow.Number
		row := Row{Identity: f.GetIdentity(item), Number: tableRow.Number, Outcome: OutcomeUnchanged}
		if !isStored {
			row.Outcome, changedItems = OutcomeAdded, append(changedItems, item)
		} else if len(changes) > 0 {
			row.Outcome, row.Changes, changedItems = OutcomeUpdated, changes, append(changedItems, item)
		}
		preview.Rows = append(preview.Rows, row)
	}
	return preview, changedItems
}

// applyRow stores the cells of row in item, and validates it.
func (f Format[T]) applyRow(item *T, table csvtable.Table, row csvtable.Row) ([]admin.Change, []Problem) {
	formBefore, rowForm := f.NewForm(new(*item)), f.NewForm(item)
	rowForm.ParsePartial(row.Cells)
	rowForm.AddDomainError((*item).Validate())
	var problems []Problem
	for _, field := range rowForm.ListInvalidFields() {
		problems = append(problems, newFieldProblem(field, table, row))
	}
	return form.ListChanges(formBefore, f.NewForm(new(*item))), problems
}
