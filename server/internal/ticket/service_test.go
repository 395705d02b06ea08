package ticket_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/api"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
)

// useTicket omits the usedAt parameter when usedAt is empty.
func useTicket(t *testing.T, fixture *apitest.SalesFixture, id uuid.UUID, usedAt string) apitest.Response {
	t.Helper()
	path := "/tickets/" + id.String() + "/use"
	if usedAt != "" {
		path += "?usedAt=" + url.QueryEscape(usedAt)
	}
	return fixture.Buyer.Send(t, http.MethodPost, path, nil)
}

func getUseTime(t *testing.T, response apitest.Response) time.Time {
	t.Helper()
	return *apitest.Decode[api.AttractionTicket](t, response, http.StatusOK).UsedAt
}

func TestFirstUseOfTicketWins(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	id, expected := fixture.BuyTicket(t, "2027-05-01").ID, fixture.Clock.Now()
	useTicket(t, fixture, id, "")
	fixture.Clock.Advance(48 * time.Hour)

	response := useTicket(t, fixture, id, "")

	assert.Equal(t, getUseTime(t, response), expected)
}

func TestOfflineUseSyncsAfterVisitDate(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	id := fixture.BuyTicket(t, "2027-05-01").ID
	fixture.Clock.Advance(48 * time.Hour)
	const usedAt = "2027-05-01T14:00:00+09:00"

	response := useTicket(t, fixture, id, usedAt)

	assert.Equal(t, getUseTime(t, response), fakeclock.ParseTime(t, usedAt))
}

func TestUseTimeInFutureIsRecordedAsNow(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)

	response := useTicket(t, fixture, fixture.BuyTicket(t, "2027-05-01").ID, "2027-05-02T10:00:00+09:00")

	assert.Equal(t, getUseTime(t, response), fixture.Clock.Now())
}

func TestUseIsRefusedOutsideVisitDate(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	id := fixture.BuyTicket(t, "2027-05-02").ID
	for _, now := range []string{"2027-05-01T23:59:59+09:00", "2027-05-03T00:00:00+09:00"} {
		fixture.Clock.Set(t, now)

		useTicket(t, fixture, id, "").AssertError(t, api.ErrorCodeTicketNotValid, "")
	}
}

func TestUseOfRefundedTicketIsRefused(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	id := fixture.BuyTicket(t, "2027-05-02").ID
	fixture.Buyer.Send(t, http.MethodPost, "/tickets/"+id.String()+"/refund", nil)
	fixture.Clock.Advance(24 * time.Hour)

	useTicket(t, fixture, id, "").AssertError(t, api.ErrorCodeTicketNotValid, "")
}

func TestPassCannotBeUsedAsTicket(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-01", 1).Passes[0]

	useTicket(t, fixture, pass.ID, "").AssertError(t, api.ErrorCodeNotFound, "")
}

func TestTicketListDerivesStatusesFromClock(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	useTicket(t, fixture, fixture.BuyTicket(t, "2027-05-01").ID, "")
	for _, visitDate := range []string{"2027-05-01", "2027-05-02", "2027-05-03"} {
		fixture.BuyTicket(t, visitDate)
	}
	fixture.Clock.Advance(24 * time.Hour)

	response := fixture.Buyer.Send(t, http.MethodGet, "/tickets", nil)

	var statuses []api.TicketStatus
	for _, item := range apitest.Decode[api.TicketList](t, response, http.StatusOK).Items {
		statuses = append(statuses, item.Status)
	}
	assert.Equal(t, statuses, []api.TicketStatus{"valid", "valid", "expired", "used"})
}

func TestPassListPagesThroughEveryPassNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	var expected []api.Pass
	for range 21 {
		expected = append(expected, fixture.BuyPasses(t, "2027-05-01", 5).Passes...)
	}
	slices.Reverse(expected)
	getPage := func(path string) api.PassList {
		return apitest.Decode[api.PassList](t, fixture.Buyer.Send(t, http.MethodGet, path, nil), http.StatusOK)
	}

	firstPage := getPage("/passes")
	secondPage := getPage("/passes?cursor=" + *firstPage.NextCursor)

	assert.Equal(t, firstPage.Items, expected[:100])
	assert.Equal(t, secondPage, api.PassList{Items: expected[100:]})
}
