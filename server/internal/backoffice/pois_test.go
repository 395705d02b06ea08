package backoffice_test

import (
	"fmt"
	"image"
	"image/png"
	"maps"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp/cmpopts"

	"kinme.app/server/api"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

// newPOIValues returns the form of testcatalogue.NewDiscountPOI with some values replaced.
func newPOIValues(replacements form.Values) form.Values {
	values := form.Values{
		"name.ja": "下田ロープウェイ", "name.en": "Shimoda Ropeway", "category": "viewpoint", "published": "true",
		"position.lat": "34.6786", "position.lng": "138.9457",
		"discount.text.ja": "10%割引", "discount.text.en": "10% off",
		"discount.code": testcatalogue.DiscountCode, "discount.validUntil": "2027-05-31",
	}
	maps.Copy(values, replacements)
	return values
}

func (b *browser) listPOIs(t *testing.T) []catalogue.POI {
	t.Helper()
	pois, err := b.Catalogue.ListPOIs(t.Context())
	assert.NoError(t, err)
	return pois
}

func newPhotoFixture(t *testing.T) (client *browser, photosPath, photo string) {
	t.Helper()
	client = signInAdmin(t, apitest.NewServer(t))
	poi := testcatalogue.SavePOI(t, client.Catalogue, testcatalogue.NewTicketPOI())
	var content strings.Builder
	assert.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 30, 20))))
	return client, "/admin/pois/" + poi.ID.String() + "/photos", content.String()
}

func TestPOIFormSavesOfferHoursAndClosedDates(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := newPOIValues(form.Values{"weeklyHours.sunday": "９：００～１７：００", "closedDates": "2027/12/31"})

	client.postForm(t, "/admin/pois/new", values)

	expected := testcatalogue.NewDiscountPOI()
	expected.WeeklyHours = []catalogue.OpeningPeriod{{Weekday: time.Sunday, Opens: 9 * 60, Closes: 17 * 60}}
	expected.ClosedDates = []clock.Date{clock.NewDate(2027, time.December, 31)}
	assert.Equal(t, client.listPOIs(t), []catalogue.POI{expected}, cmpopts.IgnoreFields(expected, "ID"))
}

func TestNewPOIIsSearchableAtOnce(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	client.postForm(t, "/admin/pois/new", newPOIValues(nil))

	result := client.Send(t, apitest.Request{Path: "/places?query=Ropeway"})
	assert.Equal(t, len(apitest.Decode[api.PlaceList](t, result, http.StatusOK).Items), 1)
}

func TestTicketPriceTogetherWithOfferIsRefused(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	result := client.postForm(t, "/admin/pois/new", newPOIValues(form.Values{"ticketPriceJpy": "1500"}))

	result.assertContains(t, "leave it empty if the sight has a discount offer")
}

func TestUploadedPhotoIsStored(t *testing.T) {
	t.Parallel()
	client, photosPath, photo := newPhotoFixture(t)

	result := client.followRedirect(t, client.postFiles(t, photosPath, nil, form.Values{"photo": photo}))

	result.assertContains(t, `src="/photos/`+client.listPOIs(t)[0].PhotoIDs[0].String())
}

func TestPhotoCanBeDeleted(t *testing.T) {
	t.Parallel()
	client, photosPath, photo := newPhotoFixture(t)
	client.postFiles(t, photosPath, nil, form.Values{"photo": photo})

	client.postForm(t, photosPath+"/"+client.listPOIs(t)[0].PhotoIDs[0].String()+"/delete", nil)

	assert.Equal(t, client.listPOIs(t)[0].PhotoIDs, nil)
}

func TestPhotoAbove10MegabytesGetsFieldError(t *testing.T) {
	t.Parallel()
	client, photosPath, photo := newPhotoFixture(t)

	result := client.postFiles(t, photosPath, nil, form.Values{"photo": photo + strings.Repeat("\x00", 10<<20)})

	result.assertContains(t, `<a href="#field-photo">Photo</a>: Choose a JPEG, PNG or WebP image of up to 10 MB`)
}

func TestPOISearchIgnoresCaseAndWidth(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	testcatalogue.SavePOI(t, client.Catalogue, testcatalogue.NewTicketPOI())
	testcatalogue.SavePOI(t, client.Catalogue, testcatalogue.NewDiscountPOI())

	result := client.getPage(t, "/admin/pois?query=ｒｏｐｅ")

	result.assertContains(t, "Shimoda Ropeway")
	result.assertLacks(t, "Shimoda Aquarium")
}

func TestPOIListContinuesOnNextPage(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	pois := make([]catalogue.POI, 101)
	for index := range pois {
		pois[index] = testcatalogue.NewTicketPOI()
		pois[index].Name = locale.Text{Ja: fmt.Sprintf("第%03d展望台", index+1)}
	}
	assert.NoError(t, client.Catalogue.SavePOIs(t.Context(), pois))
	firstPage := client.getPage(t, "/admin/pois")
	nextLink := regexp.MustCompile(`rel="next" href="([^"]+)"`).FindStringSubmatch(firstPage.getText())

	secondPage := client.getPage(t, nextLink[1])

	assert.Equal(t, regexp.MustCompile(`第\d+展望台`).FindAllString(secondPage.getText(), -1), []string{"第101展望台"})
}
