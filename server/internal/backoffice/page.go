package backoffice

import (
	"bytes"
	"cmp"
	"fmt"
	"net/http"
	"strings"

	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/pagination"
)

// page is what a handler renders.
type page struct {
	// Section is the sidebar's current item. Template and Title default to the section's own.
	Section     string
	Template    string
	Title       string
	Description string
	// BackURL is set on a page below its section.
	BackURL string
	Tabs    []tab
	// Status defaults to 200.
	Status  int
	Content any
}

type tab struct {
	LabelKey  string
	URL       string
	IsCurrent bool
}

type flash struct {
	// Severity is "success" or "danger".
	Severity string
	Message  locale.Text
}

type layoutView struct {
	page
	Language         locale.Language
	OtherLanguage    locale.Language
	OtherLanguageURL string
	AdminEmail       string
	Navigation       []navigationGroup
	Flash            flash
}

// listView is one page of a list. Each URL is empty if there is no such page.
type listView[T any] struct {
	Items    []T
	FirstURL string
	NextURL  string
	// Query is the text of a search.
	Query string
}

func newListView[T any](c *requestContext, cursorName string, items pagination.Page[T]) listView[T] {
	view := listView[T]{Items: items.Items, NextURL: c.getURLWithQuery(cursorName, items.NextCursor)}
	if query := c.request.URL.Query(); query.Has(cursorName) {
		query.Del(cursorName)
		view.FirstURL = c.request.URL.Path + "?" + query.Encode()
	}
	return view
}

// renderSection renders a section's own page, unless loading its content gave err.
func (c *requestContext) renderSection(section string, content any, err error) error {
	if err != nil {
		return err
	}
	return c.render(page{Section: section, Content: content})
}

// render writes nothing if the template fails.
func (c *requestContext) render(content page) error {
	if content.Title == "" {
		content.Title = c.translate("section." + content.Section + ".title")
		content.Description = cmp.Or(content.Description, c.translate("section."+content.Section+".description"))
	}
	view := layoutView{
		page: content, Language: c.language, OtherLanguage: locale.English,
		AdminEmail: c.adminEmail, Navigation: navigation, Flash: c.takeFlash(),
	}
	if c.language == locale.English {
		view.OtherLanguage = locale.Japanese
	}
	view.OtherLanguageURL = c.getURLWithQuery("language", string(view.OtherLanguage))

	var body bytes.Buffer
	name := cmp.Or(content.Template, content.Section)
	if err := loadTemplates()[templateKey{name, c.language}].ExecuteTemplate(&body, "layout", view); err != nil {
		return fmt.Errorf("render %s: %w", name, err)
	}
	c.writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	c.writer.WriteHeader(cmp.Or(content.Status, http.StatusOK))
	_, _ = body.WriteTo(c.writer) // A write fails only if the client has disconnected.
	return nil
}

// takeFlash returns the message that a redirect left. Its key starts with its severity.
func (c *requestContext) takeFlash() flash {
	key := c.getCookie(flashCookie)
	if key == "" {
		return flash{}
	}
	c.deleteCookie(flashCookie)
	severity, _, _ := strings.Cut(key, ".")
	return flash{Severity: severity, Message: i18n.FindText("flash." + key)}
}
