package account_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"kinme.app/server/api"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/fakeclock"
	"kinme.app/server/test/fakepayment"
	"kinme.app/server/test/testshuttle"
)

const displayName = "𠮷田 愛子"

func deleteAccount(t *testing.T, buyer apitest.Buyer) apitest.Response {
	t.Helper()
	return buyer.Send(t, http.MethodDelete, "/account", nil)
}

// newFixtureWithHistory returns a buyer who has data in every package and no unexpired pass.
func newFixtureWithHistory(t *testing.T) *apitest.SalesFixture {
	t.Helper()
	fixture := apitest.NewSalesFixture(t)
	fixture.Buyer.Send(t, http.MethodPatch, "/account", api.AccountUpdate{DisplayName: new(displayName)})
	fixture.RefundPass(t, fixture.BuyPasses(t, "2027-05-02", 2).Passes[0].ID).AssertStatus(t, http.StatusOK)
	fixture.BuyTicket(t, "2027-05-20")
	message := api.FeedbackRequest{Category: "question", Message: "This is " + displayName, ReplyEmail: new(email)}
	for _, token := range []string{fixture.Buyer.Token, ""} {
		fixture.Send(t, apitest.Request{Method: http.MethodPost, Path: "/feedback", Token: token, Body: message}).
			AssertStatus(t, http.StatusCreated)
	}
	fixture.Buyer.CreateVaultSession(t)
	testshuttle.SaveService(t, fixture.Shuttles)
	ride := testshuttle.NewRequest(fakeclock.ParseTime(t, "2027-05-05T10:00:00+09:00"), 1)
	_, err := fixture.Shuttles.CreateBooking(t.Context(), fixture.Buyer.User.ID, ride)
	assert.NoError(t, err)
	fixture.Clock.Set(t, "2027-05-04T00:00:00+09:00")
	return fixture
}

func TestDeletionLeavesNoEmailNameOrUserIDInAnyTable(t *testing.T) {
	t.Parallel()
	fixture := newFixtureWithHistory(t)
	assert.Equal(t, fixture.FindTablesContaining(t, displayName),
		[]string{"feedback", "invoices", "issued_items", "orders", "users"})

	deleteAccount(t, fixture.Buyer).AssertStatus(t, http.StatusNoContent)

	for _, text := range []string{email, displayName, fixture.Buyer.User.ID.String()} {
		assert.Equal(t, fixture.FindTablesContaining(t, text), nil)
	}
}

func listAllInvoices(t *testing.T, fixture *apitest.SalesFixture) (documents []invoice.Invoice) {
	t.Helper()
	addDocument := func(document invoice.Invoice) { documents = append(documents, document) }
	today := clock.DateOf(fixture.Clock.Now())
	assert.NoError(t, invoice.VisitInvoices(t.Context(), fixture.Pool, clock.Date{}, today, addDocument))
	if len(documents) == 0 {
		t.Fatal("the database has no invoice")
	}
	return documents
}

func TestDeletionKeepsInvoicesExceptForTheirRecipient(t *testing.T) {
	t.Parallel()
	fixture := newFixtureWithHistory(t)
	expected := listAllInvoices(t, fixture)
	for index := range expected {
		expected[index].UserID, expected[index].RecipientName = uuid.Nil, ""
	}

	deleteAccount(t, fixture.Buyer).AssertStatus(t, http.StatusNoContent)

	assert.Equal(t, listAllInvoices(t, fixture), expected)
}

func TestDeletionRevokesToken(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)

	deleteAccount(t, fixture.Buyer)

	fixture.Buyer.Send(t, http.MethodGet, "/account", nil).AssertError(t, api.ErrorCodeUnauthorized, "")
}

func TestDeletionDeletesVault(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)

	deleteAccount(t, fixture.Buyer)
	fixture.RunJobs(t)

	assert.Equal(t, fixture.Gateway.ListStoredCards(), nil)
}

func TestDeletionIsRefusedDuringLastSecondOfActivePass(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.BuyPasses(t, "2027-05-01", 1)
	fixture.Clock.Set(t, "2027-05-02T23:59:59.500+09:00")

	response := deleteAccount(t, fixture.Buyer)

	response.AssertError(t, api.ErrorCodeAccountHasPasses, "")
}

func TestRefusedDeletionNamesExpiryOfLastPass(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.BuyPasses(t, "2027-05-10", 1)
	fixture.BuyPasses(t, "2027-05-01", 1)

	refusal := apitest.Decode[api.Error](t, deleteAccount(t, fixture.Buyer), http.StatusConflict)

	assert.Equal(t, *refusal.RetryAt, fakeclock.ParseTime(t, "2027-05-12T00:00:00+09:00"))
}

func TestDeletionIsRefusedWhilePaymentIsPending(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.Gateway.SetReplyHook(fakepayment.DropReply)
	fixture.Buyer.SendOrder(t, "key", apitest.NewTicketRequest(t, fixture.POI, "2027-05-01"))

	response := deleteAccount(t, fixture.Buyer)

	response.AssertError(t, api.ErrorCodeAccountHasPasses, "")
}

func TestDeletionIsRefusedWhileRefundIsPending(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	pass := fixture.BuyPasses(t, "2027-05-10", 1).Passes[0]
	fixture.Gateway.SetAvailable(false)
	fixture.RefundPass(t, pass.ID).AssertStatus(t, http.StatusOK)

	response := deleteAccount(t, fixture.Buyer)

	response.AssertError(t, api.ErrorCodeAccountHasPasses, "")
}

func TestDeletionSucceedsAfterUpcomingPassIsRefunded(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	fixture.RefundPass(t, fixture.BuyPasses(t, "2027-05-10", 1).Passes[0].ID)

	response := deleteAccount(t, fixture.Buyer)

	response.AssertStatus(t, http.StatusNoContent)
}

func TestDeletionRacingPurchaseIsRefusedOrChargesNothing(t *testing.T) {
	t.Parallel()
	fixture := apitest.NewSalesFixture(t)
	request := apitest.NewPassRequest(t, fixture.Product, "2027-05-01", 1)
	type outcome struct{ orderStatus, deletionStatus, chargeCount int }
	purchaseFirst := outcome{http.StatusCreated, http.StatusConflict, 1}
	deletionFirst := outcome{http.StatusUnauthorized, http.StatusNoContent, 0}
	for round := range 20 {
		buyer := fixture.CreateBuyer(t, fmt.Sprintf("buyer%d@example.com", round))
		earlierChargeCount := len(fixture.Gateway.ListCharges())

		responses := apitest.SendConcurrently(2, func(index int) apitest.Response {
			if index == 0 {
				return buyer.SendOrder(t, "key", request)
			}
			return deleteAccount(t, buyer)
		})

		actual := outcome{responses[0].Status, responses[1].Status, len(fixture.Gateway.ListCharges()) - earlierChargeCount}
		if actual != purchaseFirst && actual != deletionFirst {
			t.Errorf("outcome = %+v, expected %+v or %+v", actual, purchaseFirst, deletionFirst)
		}
	}
}
