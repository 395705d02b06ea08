package backoffice

import (
	"embed"
	"html/template"
	"io/fs"
	"net/url"
	"path"
	"strings"
	"sync"
	"time"

	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
)

//go:embed templates
var templateFiles embed.FS

type templateKey struct {
	pageName string
	language locale.Language
}

// confirmation is a POST to Path that first asks the message confirm.KEY.question.
type confirmation struct {
	Key  string
	Path string
}

// loadTemplates combines each file in templates/pages with the shared templates, for each language.
var loadTemplates = sync.OnceValue(func() map[templateKey]*template.Template {
	templates := map[templateKey]*template.Template{}
	pagePaths, _ := fs.Glob(templateFiles, "templates/pages/*.html") // Glob fails only for a malformed pattern.
	for _, language := range pageLanguages {
		shared := template.Must(template.New("").Funcs(newTemplateFuncs(language)).ParseFS(templateFiles, "templates/*.html"))
		for _, pagePath := range pagePaths {
			key := templateKey{strings.TrimSuffix(path.Base(pagePath), ".html"), language}
			templates[key] = template.Must(template.Must(shared.Clone()).ParseFS(templateFiles, pagePath))
		}
	}
	return templates
})

func newTemplateFuncs(language locale.Language) template.FuncMap {
	return template.FuncMap{
		"t":               func(key string, args ...any) string { return i18n.Translate(language, key, args...) },
		"findMessage":     func(key string) string { return i18n.FindText(key).In(language) },
		"localize":        func(text locale.Text) string { return text.In(language) },
		"getOtherText":    func(text locale.Text) string { return getOtherText(text, language) },
		"formatDate":      func(date clock.Date) string { return locale.FormatDate(date).In(language) },
		"formatShortDate": func(date clock.Date) string { return locale.FormatShortDate(date).In(language) },
		"formatMonth":     func(date clock.Date) string { return locale.FormatMonth(date).In(language) },
		"formatDateTime":  func(instant time.Time) string { return locale.FormatDateTime(instant).In(language) },
		"formatTime":      clock.TimeOfDayOf,
		"formatNumber":    locale.FormatNumber,
		"formatYen":       locale.FormatYen,
		"formatModes":     formatModes,
		"getSectionPath":  getSectionPath,
		"getSectionIcon":  getSectionIcon,
		"getStaticURL":    getStaticURL,
		"getMailURL":      func(email string) string { return "mailto:" + url.PathEscape(email) },
		"newConfirmation": func(key, path string) confirmation { return confirmation{Key: key, Path: path} },
	}
}

// getOtherText returns the translation that a page in language does not already show, if any.
func getOtherText(text locale.Text, language locale.Language) string {
	for _, translation := range []string{text.En, text.Ja} {
		if translation != text.In(language) {
			return translation
		}
	}
	return ""
}
