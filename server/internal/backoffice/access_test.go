package backoffice_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"

	"kinme.app/server/internal/backoffice"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

var (
	wildcardPattern = regexp.MustCompile(`\{\w+\}`)
	publicPatterns  = []string{"GET /admin/sign-in", "GET /admin/static/{name}", "POST /admin/sign-in"}
)

// listOpenRoutes returns the patterns whose response is not a demand to sign in.
func listOpenRoutes(t *testing.T, client *browser) []string {
	t.Helper()
	return slices.DeleteFunc(backoffice.ListRoutePatterns(), func(pattern string) bool {
		method, path, hasMethod := strings.Cut(pattern, " ")
		if !hasMethod {
			method, path = http.MethodDelete, pattern+"unknown"
		}
		path = wildcardPattern.ReplaceAllString(strings.TrimSuffix(path, "{$}"), uuid.NewString())
		result := client.sendRequest(t, method, path, "", nil)
		isSentToSignIn := method == http.MethodGet && result.Header.Get("Location") == "/admin/sign-in"
		return isSentToSignIn || result.Status == http.StatusUnauthorized
	})
}

func TestEveryRouteRefusesGuest(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, apitest.NewServer(t))

	assert.Equal(t, listOpenRoutes(t, guest), publicPatterns)
}

func TestEveryRouteRefusesVisitorTokenEvenOfAdminAddress(t *testing.T) {
	t.Parallel()
	server := signInAdmin(t, apitest.NewServer(t)).Server
	token := server.SignIn(t, adminEmail).Token
	visitor := newBrowser(t, server)
	visitor.header.Set("Authorization", "Bearer "+token)
	visitor.header.Set("Cookie", "kinme_admin_session="+token)

	assert.Equal(t, listOpenRoutes(t, visitor), publicPatterns)
}

func TestCrossOriginPostChangesNothing(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	client.header.Set("Sec-Fetch-Site", "cross-site")

	result := client.postForm(t, "/admin/vehicles/new", form.Values{"label": "Kinme 1", "seatCount": "7"})

	result.AssertStatus(t, http.StatusForbidden)
	client.getPage(t, "/admin/vehicles").assertLacks(t, "Kinme 1")
}

func TestPolicyAllowsOnlyOwnOriginAndNothingInline(t *testing.T) {
	t.Parallel()
	result := newBrowser(t, apitest.NewServer(t)).getPage(t, "/admin/sign-in")

	assert.Equal(t, result.Header.Get("Content-Security-Policy"),
		"default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'")
}

func TestServerServesEveryLinkedStyleScriptAndFont(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, apitest.NewServer(t))
	text := guest.getPage(t, "/admin/sign-in").getText() + guest.getPage(t, "/admin/static/base.css").getText()

	matches := regexp.MustCompile(`(?:/admin/static/|url\()([\w.-]+)`).FindAllStringSubmatch(text, -1)

	if len(matches) == 0 {
		t.Fatal("the page links no static file")
	}
	for _, match := range matches {
		guest.getPage(t, "/admin/static/"+match[1]).AssertStatus(t, http.StatusOK)
	}
}

func TestGuestBodyIsLimitedTo16Kilobytes(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, apitest.NewServer(t))

	result := guest.postForm(t, "/admin/sign-in", form.Values{"email": strings.Repeat("a", 16<<10)})

	result.AssertStatus(t, http.StatusRequestEntityTooLarge)
}

func TestAdminBodyIsLimitedTo12Megabytes(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	result := client.postFiles(t, "/admin/areas/east", nil, form.Values{"polygon": strings.Repeat(" ", 12<<20)})

	result.AssertStatus(t, http.StatusRequestEntityTooLarge)
}
