package backoffice

import (
	"context"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
	"golang.org/x/text/language"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/internal/locale"
)

const (
	sessionCookie  = "kinme_admin_session"
	languageCookie = "kinme_admin_language"
	// flashCookie carries a message key across a redirect.
	flashCookie = "kinme_admin_flash"

	languageLifetime = 365 * 24 * time.Hour
	flashLifetime    = time.Minute
)

var (
	pageLanguages   = []locale.Language{locale.Japanese, locale.English}
	languageMatcher = language.NewMatcher([]language.Tag{language.Japanese, language.English})
)

// requestContext is one request with its response.
type requestContext struct {
	ctx      context.Context
	request  *http.Request
	writer   http.ResponseWriter
	language locale.Language
	// adminEmail is empty on a public route.
	adminEmail string
	// values holds the body of a POST request.
	values      form.Values
	isPlainHTTP bool
}

func (s *server) newRequestContext(writer http.ResponseWriter, request *http.Request) *requestContext {
	c := &requestContext{ctx: request.Context(), request: request, writer: writer, isPlainHTTP: s.IsPlainHTTP}
	chosenLanguage := c.getQuery("language")
	_, index := language.MatchStrings(languageMatcher,
		chosenLanguage, c.getCookie(languageCookie), request.Header.Get("Accept-Language"))
	c.language = pageLanguages[index]
	if chosenLanguage != "" {
		c.setCookie(languageCookie, string(c.language), languageLifetime)
	}
	return c
}

func (c *requestContext) translate(key string, args ...any) string {
	return i18n.Translate(c.language, key, args...)
}

func (c *requestContext) getQuery(name string) string {
	return c.request.URL.Query().Get(name)
}

// getURLWithQuery returns the request's URL with one parameter replaced, or "" if value is empty.
func (c *requestContext) getURLWithQuery(name, value string) string {
	if value == "" {
		return ""
	}
	query := c.request.URL.Query()
	query.Set(name, value)
	return (&url.URL{Path: c.request.URL.Path, RawQuery: query.Encode()}).String()
}

// getPathID returns apperror.ErrNotFound unless the wildcard name holds a UUID.
func (c *requestContext) getPathID(name string) (uuid.UUID, error) {
	id, err := uuid.Parse(c.request.PathValue(name))
	if err != nil {
		return uuid.Nil, apperror.ErrNotFound
	}
	return id, nil
}

// loadByPathID calls load with the UUID in the wildcard {id}.
func loadByPathID[T any](c *requestContext, load func(context.Context, uuid.UUID) (T, error)) (item T, err error) {
	id, err := c.getPathID("id")
	if err != nil {
		return item, err
	}
	return load(c.ctx, id)
}

func (c *requestContext) getCookie(name string) string {
	cookie, err := c.request.Cookie(name)
	if err != nil {
		return ""
	}
	return cookie.Value
}

func (c *requestContext) setCookie(name, value string, lifetime time.Duration) {
	http.SetCookie(c.writer, &http.Cookie{
		Name: name, Value: value, Path: homePath, MaxAge: int(lifetime.Seconds()),
		HttpOnly: true, Secure: !c.isPlainHTTP, SameSite: http.SameSiteLaxMode,
	})
}

func (c *requestContext) deleteCookie(name string) {
	c.setCookie(name, "", -time.Second)
}

// redirect sends the browser to path, which then shows the message flashKey unless that is empty.
func (c *requestContext) redirect(path, flashKey string) error {
	if flashKey != "" {
		c.setCookie(flashCookie, flashKey, flashLifetime)
	}
	http.Redirect(c.writer, c.request, path, http.StatusSeeOther)
	return nil
}

// sendCSV sends a download. fileName must need no quoting.
func (c *requestContext) sendCSV(fileName string, content []byte) error {
	c.writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
	c.writer.Header().Set("Content-Disposition", "attachment; filename="+fileName)
	_, _ = c.writer.Write(content) // A write fails only if the client has disconnected.
	return nil
}
