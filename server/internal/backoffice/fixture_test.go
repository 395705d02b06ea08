package backoffice_test

import (
	"bytes"
	"html"
	"mime/multipart"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"regexp"
	"strings"
	"testing"
	"time"

	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/backoffice/i18n"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

const (
	adminEmail  = "operator@example.com"
	mailTimeout = 30 * time.Second
)

var hiddenInputPattern = regexp.MustCompile(`<input type="hidden" name="([^"]+)" value="([^"]*)">`)

// browser sends requests to a server in process. It keeps cookies and follows no redirect.
type browser struct {
	*apitest.Server
	cookies http.CookieJar
	header  http.Header
}

type response struct {
	apitest.Response
}

func newBrowser(t *testing.T, server *apitest.Server) *browser {
	t.Helper()
	cookies, err := cookiejar.New(nil)
	assert.NoError(t, err)
	return &browser{Server: server, cookies: cookies, header: http.Header{"Accept-Language": {"en-GB"}}}
}

// signInAdmin adds adminEmail as an admin of server, and returns its signed-in browser.
func signInAdmin(t *testing.T, server *apitest.Server) *browser {
	t.Helper()
	client := newBrowser(t, server)
	client.submitCode(t, client.requestAdminCode(t)).AssertStatus(t, http.StatusSeeOther)
	return client
}

func (b *browser) requestAdminCode(t *testing.T) string {
	t.Helper()
	_, err := admin.Add(t.Context(), b.Pool, adminEmail)
	assert.NoError(t, err)
	b.postForm(t, "/admin/sign-in", form.Values{"email": adminEmail}).AssertStatus(t, http.StatusOK)
	for deadline := time.Now().Add(mailTimeout); time.Now().Before(deadline); time.Sleep(2 * time.Millisecond) {
		if code := b.Inbox.GetLatestCode(adminEmail); code != "" {
			return code
		}
	}
	t.Fatalf("no code was mailed within %s", mailTimeout)
	return ""
}

func (b *browser) submitCode(t *testing.T, code string) response {
	t.Helper()
	return b.postForm(t, "/admin/sign-in", form.Values{"email": adminEmail, "code": code})
}

func (b *browser) getPage(t *testing.T, path string) response {
	t.Helper()
	return b.sendRequest(t, http.MethodGet, path, "", nil)
}

func (b *browser) postForm(t *testing.T, path string, values form.Values) response {
	t.Helper()
	return b.postFiles(t, path, values, nil)
}

// postFiles posts a multipart form. files maps input names to contents.
func (b *browser) postFiles(t *testing.T, path string, values, files form.Values) response {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range values {
		assert.NoError(t, writer.WriteField(name, value))
	}
	for name, content := range files {
		part, err := writer.CreateFormFile(name, "upload")
		assert.NoError(t, err)
		_, err = part.Write([]byte(content))
		assert.NoError(t, err)
	}
	assert.NoError(t, writer.Close())
	return b.sendRequest(t, http.MethodPost, path, writer.FormDataContentType(), body.Bytes())
}

// sendRequest fails the test if the response lacks a translation.
func (b *browser) sendRequest(t *testing.T, method, path, contentType string, body []byte) response {
	t.Helper()
	request := httptest.NewRequestWithContext(t.Context(), method, b.Config.PublicBaseURL+path, bytes.NewReader(body))
	request.Header = b.header.Clone()
	request.Header.Set("Content-Type", contentType)
	for _, cookie := range b.cookies.Cookies(request.URL) {
		request.AddCookie(cookie)
	}
	recorder := httptest.NewRecorder()
	b.Handler.ServeHTTP(recorder, request)
	b.cookies.SetCookies(request.URL, recorder.Result().Cookies())

	result := response{apitest.Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes()}}
	result.assertLacks(t, i18n.MissingKeyPrefix)
	return result
}

// followRedirect returns the page to which redirect leads.
func (b *browser) followRedirect(t *testing.T, redirect response) response {
	t.Helper()
	redirect.AssertStatus(t, http.StatusSeeOther)
	return b.getPage(t, redirect.Header.Get("Location"))
}

func (b *browser) listAuditEntries(t *testing.T) []admin.AuditEntry {
	t.Helper()
	entries, err := b.Admins.ListAuditEntries(t.Context(), "")
	assert.NoError(t, err)
	return entries.Items
}

// getText returns the body with its character references decoded.
func (r response) getText() string {
	return html.UnescapeString(string(r.Body))
}

// getHiddenValues returns what the page's hidden inputs would submit.
func (r response) getHiddenValues() form.Values {
	values := form.Values{}
	for _, match := range hiddenInputPattern.FindAllStringSubmatch(string(r.Body), -1) {
		values[match[1]] = html.UnescapeString(match[2])
	}
	return values
}

func (r response) assertContains(t *testing.T, expectedTexts ...string) {
	t.Helper()
	for _, expected := range expectedTexts {
		if !strings.Contains(r.getText(), expected) {
			t.Errorf("page with status %d lacks %q:\n%s", r.Status, expected, r.getMainContent())
		}
	}
}

func (r response) assertLacks(t *testing.T, unexpected string) {
	t.Helper()
	if _, rest, isFound := strings.Cut(r.getText(), unexpected); isFound {
		t.Errorf("page has %q before %.80q", unexpected, rest)
	}
}

func (r response) getMainContent() string {
	_, content, _ := strings.Cut(r.getText(), "<main")
	return strings.Join(strings.Fields(content), " ")
}
