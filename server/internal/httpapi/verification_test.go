package httpapi_test

import (
	"crypto/ed25519"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

func getElementText(response apitest.Response, tagName string) string {
	return string(regexp.MustCompile(`(?s)<` + tagName + `>(.*)</` + tagName + `>`).FindSubmatch(response.Body)[1])
}

func TestVerificationPageShowsCurrentStatus(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	usedTicket, upcomingPasses := fixture.BuyTicket(t, "2027-05-01"), fixture.BuyPasses(t, "2027-05-03", 2).Passes
	payloadByTitle := map[string]string{
		"有効 Active":           fixture.BuyPasses(t, "2027-05-01", 1).Passes[0].QrPayload,
		"期限切れ Expired":        fixture.BuyTicket(t, "2027-05-01").QrPayload,
		"使用済み Used":           usedTicket.QrPayload,
		"利用開始前 Not valid yet": upcomingPasses[0].QrPayload,
		"払い戻し済み Refunded":     upcomingPasses[1].QrPayload,
	}
	fixture.Buyer.Send(t, http.MethodPost, "/tickets/"+usedTicket.ID.String()+"/use", nil)
	fixture.RefundPass(t, upcomingPasses[1].ID)
	fixture.Clock.Advance(24 * time.Hour)

	for expectedTitle, payload := range payloadByTitle {
		t.Run(expectedTitle, func(t *testing.T) {
			response := fixture.Send(t, apitest.Request{Path: payload})

			assert.Equal(t, getElementText(response, "title"), expectedTitle+" · Kinme")
		})
	}
}

func TestVerificationPageOmitsHolder(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-01", 1).Passes[0]

	response := fixture.Send(t, apitest.Request{Path: pass.QrPayload})

	response.AssertStatus(t, http.StatusOK)
	assert.Equal(t, strings.Contains(string(response.Body), pass.HolderName), false)
}

func TestVerificationPageEscapesProductName(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Product.Name.En, fixture.Product.Name.Ja = "<b>Izu</b>", ""
	testcatalogue.SaveProduct(t, fixture.Catalogue, fixture.Product)

	response := fixture.Send(t, apitest.Request{Path: fixture.BuyPasses(t, "2027-05-01", 1).Passes[0].QrPayload})

	assert.Equal(t, getElementText(response, "h2"), "&lt;b&gt;Izu&lt;/b&gt;")
}

func TestVerificationPageAnswers404ForInvalidToken(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Send(t, apitest.Request{Path: "/verify/invalid"})

	response.AssertStatus(t, http.StatusNotFound)
	assert.Equal(t, getElementText(response, "title"), "無効なコード Code not recognised · Kinme")
}

func TestContentSecurityPolicyAllowsOnlyInlineStyleSheet(t *testing.T) {
	t.Parallel()
	response := apitest.NewServer(t).Send(t, apitest.Request{Path: "/payment-profile/return"})

	hash := sha256.Sum256([]byte(getElementText(response, "style")))
	assert.Equal(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'; base-uri 'none'; "+
		"form-action 'none'; frame-ancestors 'none'; style-src 'sha256-"+base64.StdEncoding.EncodeToString(hash[:])+"'")
}

func TestQRTokenHasDocumentedLayoutAndVerifiesWithPublishedKey(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-01", 1).Passes[0]
	keys := apitest.Decode[api.TicketKeyList](t, fixture.Send(t, apitest.Request{Path: "/ticket-keys"}), http.StatusOK)

	token, err := base64.RawURLEncoding.DecodeString(strings.TrimPrefix(pass.QrPayload, "https://kinme.example/verify/"))
	assert.NoError(t, err)
	publicKey, err := base64.RawURLEncoding.DecodeString(keys.Items[0].X)
	assert.NoError(t, err)

	const version, passKind, firstDay, lastDay = "01", "01", "51cb", "51cc"
	expectedPayload := version + keys.Items[0].Kid + passKind + hex.EncodeToString(pass.ID[:]) + firstDay + lastDay
	assert.Equal(t, hex.EncodeToString(token[:26]), expectedPayload)
	assert.Equal(t, ed25519.Verify(publicKey, token[:26], token[26:]), true)
}
