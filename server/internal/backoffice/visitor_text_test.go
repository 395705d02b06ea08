package backoffice_test

import (
	"bytes"
	"strings"
	"testing"
	"time"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/feedback"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testshuttle"
)

// visitorTextFixture has an order, a booking and a message in which the visitor entered one text.
type visitorTextFixture struct {
	*browser
	visitor                              account.User
	orderPath, bookingPath, feedbackPath string
}

func newVisitorTextFixture(t *testing.T, text string) visitorTextFixture {
	t.Helper()
	sales := apitest.NewSalesFixture(t)
	client := signInAdmin(t, sales.Server)
	visitor, err := sales.Accounts.UpdateUser(t.Context(), sales.Buyer.User.ID, account.UserUpdate{DisplayName: &text})
	assert.NoError(t, err)
	message, err := sales.Feedback.CreateFeedback(t.Context(), visitor, feedback.Request{Category: "bug", Message: text})
	assert.NoError(t, err)
	request := testshuttle.NewRequest(sales.Clock.Now().Add(time.Hour), 1)
	request.Pickup.Label = text
	return visitorTextFixture{
		browser:      client,
		visitor:      visitor,
		orderPath:    "/admin/orders/" + sales.BuyTicket(t, "2027-05-01").OrderID.String(),
		bookingPath:  "/admin/bookings/" + client.confirmBooking(t, visitor.ID, request).ID.String(),
		feedbackPath: "/admin/feedback/" + message.ID.String(),
	}
}

func TestVisitorMarkupStaysTextInPages(t *testing.T) {
	t.Parallel()
	const markup = `"><b>bold</b>`
	fixture := newVisitorTextFixture(t, markup)

	for _, path := range []string{
		"/admin/orders", fixture.orderPath, "/admin/schedule", fixture.bookingPath + "/cancel", "/admin/feedback",
	} {
		result := fixture.getPage(t, path)

		result.assertContains(t, markup)
		if bytes.Contains(result.Body, []byte("<b>")) {
			t.Errorf("%s has the visitor's markup unescaped", path)
		}
	}
}

func TestVisitorFormulaStaysTextInMonthlyCSV(t *testing.T) {
	t.Parallel()
	fixture := newVisitorTextFixture(t, "=SUM(A1:A9)")

	report := string(fixture.getPage(t, "/admin/reports/2027-05").Body)

	if expected := ",\"\t=SUM(A1:A9)\","; !strings.Contains(report, expected) {
		t.Errorf("report = %q, expected it to contain %q", report, expected)
	}
}

func TestAuditLogKeepsNothingOfDeletedVisitor(t *testing.T) {
	t.Parallel()
	fixture := newVisitorTextFixture(t, "Aiko Tanaka")
	fixture.postForm(t, "/admin/orders", form.Values{"query": fixture.visitor.Email})
	fixture.postForm(t, fixture.feedbackPath+"/resolve", nil)
	fixture.postForm(t, fixture.bookingPath+"/cancel", form.Values{"note": "Aiko Tanaka phoned to cancel."})

	assert.NoError(t, fixture.Accounts.DeleteUser(t.Context(), fixture.visitor.ID))

	fixture.getPage(t, "/admin/audit").assertContains(t, ">Resolved<", ">Cancelled<")
	assert.Equal(t, fixture.FindTablesContaining(t, "Aiko Tanaka"), nil)
	assert.Equal(t, fixture.FindTablesContaining(t, fixture.visitor.Email), nil)
}

func TestOrderOfDeletedVisitorStillOpens(t *testing.T) {
	t.Parallel()
	fixture := newVisitorTextFixture(t, "Aiko Tanaka")

	assert.NoError(t, fixture.Accounts.DeleteUser(t.Context(), fixture.visitor.ID))

	fixture.getPage(t, fixture.orderPath).assertContains(t, "(Deleted account)", "2027-000001")
}
