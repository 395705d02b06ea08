package backoffice_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp/cmpopts"
	"golang.org/x/text/encoding/japanese"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

const (
	stationImportPath = "/admin/stations/import"
	poiImportPath     = "/admin/pois/import"
	stationFile       = `station_id,name,lat,lng,capacity,rental_url
1,中央公園,35.1212,138.9101,4,https://bike.example/ports/1
2,駅前広場,35.1267,138.9112,10,https://bike.example/ports/2
`
)

func (b *browser) previewFile(t *testing.T, path, content string) response {
	t.Helper()
	return b.postFiles(t, path, form.Values{"operator": "bike_b", "encoding": "utf-8"}, form.Values{"csv": content})
}

func (b *browser) importFile(t *testing.T, path, content string) {
	t.Helper()
	b.postForm(t, path, b.previewFile(t, path, content).getHiddenValues()).AssertStatus(t, http.StatusSeeOther)
}

func (b *browser) listStations(t *testing.T) []catalogue.Station {
	t.Helper()
	stations, err := b.Catalogue.ListStations(t.Context())
	assert.NoError(t, err)
	return stations
}

func TestImportAddsStationsOfChosenPartner(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	client.importFile(t, stationImportPath, stationFile)

	assert.Equal(t, client.listStations(t), []catalogue.Station{
		{
			OperatorID: "bike_b", Name: locale.Text{Ja: "中央公園"},
			Position: geo.Point{Lat: 35.1212, Lng: 138.9101}, WebsiteURL: "https://bike.example/ports/1",
		},
		{
			OperatorID: "bike_b", Name: locale.Text{Ja: "駅前広場"},
			Position: geo.Point{Lat: 35.1267, Lng: 138.9112}, WebsiteURL: "https://bike.example/ports/2",
		},
	}, cmpopts.IgnoreFields(catalogue.Station{}, "ID", "OperatorName"))
}

func TestPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	preview := client.previewFile(t, stationImportPath, stationFile)

	preview.assertContains(t, "中央公園", "station_id, capacity")
	assert.Equal(t, client.listStations(t), nil)
}

func TestStationImportRequiresPartner(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	result := client.postFiles(t, stationImportPath, form.Values{"encoding": "utf-8"}, form.Values{"csv": stationFile})

	result.assertContains(t, "Choose a partner.")
}

func TestImportingFileTwiceAddsNoDuplicates(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	client.importFile(t, stationImportPath, stationFile)
	expected := client.listStations(t)

	client.importFile(t, stationImportPath, stationFile)

	assert.Equal(t, client.listStations(t), expected)
}

func TestConcurrentConfirmationsAddNoDuplicates(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := client.previewFile(t, stationImportPath, stationFile).getHiddenValues()

	apitest.SendConcurrently(4, func(int) apitest.Response {
		return client.postForm(t, stationImportPath, values).Response
	})

	assert.Equal(t, len(client.listStations(t)), 2)
}

func TestOneInvalidRowStopsWholeImport(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := client.previewFile(t, stationImportPath, stationFile).getHiddenValues()
	invalidFile := stationFile + "3,港,35.1,138.9,4,http://bike.example/\n"

	result := client.postFiles(t, stationImportPath, values, form.Values{"csv": invalidFile})

	result.assertContains(t, "Row 4", ">rental_url<", "starts with https://")
	assert.Equal(t, client.listStations(t), nil)
}

func TestWrongEncodingCanBeCorrectedWithoutUploadingAgain(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	content, err := japanese.ShiftJIS.NewEncoder().String(stationFile)
	assert.NoError(t, err)
	refusal := client.previewFile(t, stationImportPath, content)
	values := refusal.getHiddenValues()
	values["operator"], values["encoding"] = "bike_b", "shift_jis"

	preview := client.postForm(t, stationImportPath, values)

	refusal.assertContains(t, "The file isn't UTF-8.")
	preview.assertContains(t, "中央公園")
}

func TestFileAbove2MegabytesGetsFieldError(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	result := client.previewFile(t, stationImportPath, stationFile+strings.Repeat("\n", 2<<20))

	result.assertContains(t, `<a href="#field-csv">CSV file</a>: Choose a file of up to 2 MB.`)
}

func TestEveryTemplateIsValidAndHasNoUnknownColumn(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	for _, path := range []string{stationImportPath, poiImportPath} {
		for _, language := range []string{"ja", "en"} {
			template := client.getPage(t, path+"/template.csv?language="+language)

			preview := client.previewFile(t, path+"?language=en", string(template.Body))

			preview.AssertStatus(t, http.StatusOK)
			preview.assertLacks(t, "Ignored columns")
		}
	}
}

func TestPOIImportKeepsValuesThatHaveNoColumn(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	expected := testcatalogue.SavePOI(t, client.Catalogue, testcatalogue.NewTicketPOI())

	client.importFile(t, poiImportPath, "名称,緯度,経度,カテゴリー,チケット価格\n下田海中水族館,34.6655,138.946,水族館,\"2,600円\"")

	expected.TicketPriceJPY = 2600
	assert.Equal(t, client.listPOIs(t), []catalogue.POI{expected})
}
