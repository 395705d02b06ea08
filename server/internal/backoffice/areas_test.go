package backoffice_test

import (
	"net/http"
	"strings"
	"testing"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/geo"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

const outline = `{"type": "Polygon", "coordinates": [[[138, 34], [141, 34], [139, 37], [138, 34]]]}`

func TestAreaPreviewDrawsOutlineWithoutSaving(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := form.Values{"name.en": "East Izu", "action": "preview"}

	result := client.postFiles(t, "/admin/areas/east", values, form.Values{"polygon": outline})

	result.assertContains(t, `<path class="outline"`, client.Routing.ListStops()[0].Name.En, "Not saved yet")
	_, err := client.Catalogue.GetArea(t.Context(), catalogue.AreaEast)
	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestUploadedOutlineSurvivesErrorInAnotherField(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := client.postFiles(t, "/admin/areas/east", nil, form.Values{"polygon": outline}).getHiddenValues()
	values["name.en"] = "East Izu"

	client.postForm(t, "/admin/areas/east", values).AssertStatus(t, http.StatusSeeOther)

	area, err := client.Catalogue.GetArea(t.Context(), catalogue.AreaEast)
	assert.NoError(t, err)
	assert.Equal(t, area.Polygon, geo.Polygon{{{138, 34}, {141, 34}, {139, 37}, {138, 34}}})
}

func TestInvalidOutlineGetsMessageThatNamesCause(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	for expectedMessage, content := range map[string]string{
		"Choose a GeoJSON file.":       "",
		"isn't valid GeoJSON":          "<kml></kml>",
		"Choose a file of up to 1 MB.": outline + strings.Repeat(" ", 1<<20),
		"This file has 2 polygons":     `{"type": "GeometryCollection", "geometries": [` + outline + "," + outline + `]}`,
		"longitude before latitude":    strings.Replace(outline, "[141, 34]", "[34, 141]", 1),
		"not cross itself":             strings.Replace(outline, "[139, 37]", "[138, 37], [141, 37]", 1),
		"has 2,001 points":             strings.Replace(outline, "[141, 34], ", strings.Repeat("[141, 34], ", 1998), 1),
	} {
		result := client.postFiles(t, "/admin/areas/east", form.Values{"name.en": "East"}, form.Values{"polygon": content})

		result.assertContains(t, expectedMessage)
	}
}
