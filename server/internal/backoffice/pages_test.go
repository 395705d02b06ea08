package backoffice_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"kinme.app/server/internal/backoffice"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

func TestEveryPageOfNewInstallationRendersInBothLanguages(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	for _, pattern := range backoffice.ListRoutePatterns() {
		if path, isGet := strings.CutPrefix(pattern, "GET "); isGet && !strings.Contains(path, "{") {
			client.getPage(t, path+"?language=en").AssertStatus(t, http.StatusOK)
			client.getPage(t, path+"?language=ja").AssertStatus(t, http.StatusOK)
		}
	}
}

func TestEveryFormRefusesControlCharactersWithFieldError(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	inputPattern := regexp.MustCompile(`id="input-([^"]+)"`)

	for _, path := range []string{
		"products/new", "areas/east", "pois/new", "stations/new", "partners/car_a", "vehicles/new", "zone",
		"notices/new", "seller", "pois/import", "stations/import",
	} {
		values := form.Values{}
		for _, match := range inputPattern.FindAllStringSubmatch(client.getPage(t, "/admin/"+path).getText(), -1) {
			values[match[1]] = "a\x00\xff"
		}

		client.postForm(t, "/admin/"+path, values).AssertStatus(t, http.StatusUnprocessableEntity)
	}
}

func TestMalformedAddressGetsClientError(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	for path, expectedStatus := range map[string]int{
		"/admin/unknown":                  http.StatusNotFound,
		"/admin/orders/1":                 http.StatusNotFound,
		"/admin/areas/west":               http.StatusNotFound,
		"/admin/partners/%00":             http.StatusNotFound,
		"/admin/reports/2027-13":          http.StatusNotFound,
		"/admin/static/missing.css":       http.StatusNotFound,
		"/admin/orders?cursor=1":          http.StatusBadRequest,
		"/admin/pois?cursor=1":            http.StatusBadRequest,
		"/admin/stations?query=%00":       http.StatusBadRequest,
		"/admin/schedule?date=2027-02-30": http.StatusBadRequest,
	} {
		if actual := client.getPage(t, path).Status; actual != expectedStatus {
			t.Errorf("status of %s = %d, expected %d", path, actual, expectedStatus)
		}
	}
}

func TestLanguageDefaultsToJapanese(t *testing.T) {
	t.Parallel()
	guest := newBrowser(t, apitest.NewServer(t))
	guest.header.Del("Accept-Language")

	guest.getPage(t, "/admin/sign-in").assertContains(t, `<html lang="ja">`, "コードを送信")
}

func TestChosenLanguageOutlastsPageAndOverridesBrowser(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	client.getPage(t, "/admin?language=ja")

	client.getPage(t, "/admin/orders").assertContains(t, "注文はまだありません")
}

func TestSetupListMarksFinishedSteps(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	testcatalogue.SaveProduct(t, client.Catalogue, testcatalogue.NewProduct())

	overview := client.getPage(t, "/admin")

	overview.assertContains(t, "Set up Kinme")
	assert.Equal(t, strings.Count(overview.getText(), ">Done<"), 2)
}
