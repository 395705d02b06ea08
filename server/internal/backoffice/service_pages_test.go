package backoffice_test

import (
	"net/http"
	"testing"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/feedback"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
)

func TestResolvedFeedbackMovesToItsOwnTab(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	request := feedback.Request{Category: "question", Message: "Can I bring a surfboard?"}
	message, err := client.Feedback.CreateFeedback(t.Context(), account.User{}, request)
	assert.NoError(t, err)

	client.postForm(t, "/admin/feedback/"+message.ID.String()+"/resolve", nil)

	client.getPage(t, "/admin/feedback").assertLacks(t, request.Message)
	client.getPage(t, "/admin/feedback?status=resolved").assertContains(t, request.Message)
}

func TestSavedNoticeIsListedWithItsDates(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := form.Values{"title.ja": "黒船祭の交通規制", "startDate": "2027-05-14", "endDate": "2027-05-16"}

	result := client.followRedirect(t, client.postForm(t, "/admin/notices/new", values))

	result.assertContains(t, "黒船祭の交通規制", "Fri 14 May 2027", "Sun 16 May 2027", ">Upcoming<")
}

func TestNoticeThatEndsBeforeItStartsNamesLastDay(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := form.Values{"title.ja": "黒船祭の交通規制", "startDate": "2027-05-14", "endDate": "2027-05-13"}

	client.postForm(t, "/admin/notices/new", values).assertContains(t, `<a href="#field-endDate">Last day</a>`)
}

func TestNoticeThatEndsInYear9999IsRefusedWithValidYears(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := form.Values{"title.ja": "当面の間運休", "startDate": "2027-05-14", "endDate": "9999-12-31"}

	client.postForm(t, "/admin/notices/new", values).assertContains(t, "Enter a date in the years 2000 to 2099.")
}

func TestSellerFormSavesDetailsLegalTextsAndCredits(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := form.Values{
		"seller.name.ja": "株式会社キンメ", "seller.registrationNumber": "T1234567890123", "terms.en": "First\r\nSecond",
		"dataCredits.ja": "\r\n国土数値情報", "dataCredits.en": "Wikidata\r\nMLIT",
	}

	client.postForm(t, "/admin/seller", values).AssertStatus(t, http.StatusSeeOther)

	actual, err := client.Catalogue.GetOperator(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, actual, catalogue.Operator{
		Seller:      catalogue.Seller{Name: locale.Text{Ja: "株式会社キンメ"}, RegistrationNumber: "T1234567890123"},
		Terms:       locale.Text{En: "First\nSecond"},
		DataCredits: []locale.Text{{En: "Wikidata"}, {En: "MLIT", Ja: "国土数値情報"}},
	})
}

func TestRenamedPartnerIsOfferedForNewStations(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))

	client.postForm(t, "/admin/partners/bike_a", form.Values{"name.en": "Izu Pedals"})

	client.getPage(t, "/admin/stations/new").assertContains(t, "Izu Pedals")
}
