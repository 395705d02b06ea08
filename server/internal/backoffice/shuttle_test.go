package backoffice_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/test/apitest"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testshuttle"
)

const passengerEmail = "passenger@example.com"

// shuttleFixture has one confirmed booking whose window starts in 19 minutes, at 10:00.
type shuttleFixture struct {
	*browser
	booking     shuttle.Booking
	bookingPath string
}

func newShuttleFixture(t *testing.T) shuttleFixture {
	t.Helper()
	client := signInAdmin(t, apitest.NewServer(t))
	request := testshuttle.NewRequest(client.Clock.Now().Add(19*time.Minute), 2)
	booking := client.confirmBooking(t, client.SignIn(t, passengerEmail).User.ID, request)
	return shuttleFixture{browser: client, booking: booking, bookingPath: "/admin/bookings/" + booking.ID.String()}
}

func (b *browser) confirmBooking(t *testing.T, userID uuid.UUID, request shuttle.Request) shuttle.Booking {
	t.Helper()
	testshuttle.SaveService(t, b.Shuttles)
	booking, err := b.Shuttles.CreateBooking(t.Context(), userID, request)
	assert.NoError(t, err)
	b.RunJobs(t)
	return b.getBooking(t, booking.ID)
}

func (b *browser) getBooking(t *testing.T, id uuid.UUID) shuttle.Booking {
	t.Helper()
	booking, err := b.Shuttles.GetBookingForOperator(t.Context(), id)
	assert.NoError(t, err)
	return booking
}

func TestScheduleListsStopsInDrivingOrder(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)

	text := fixture.getPage(t, "/admin/schedule").getText()

	actual := regexp.MustCompile(`Pick up \d|Drop off \d|伊豆急下田|下田海中水族館`).FindAllString(text, -1)
	assert.Equal(t, actual, []string{"Pick up 2", "伊豆急下田", "Drop off 2", "下田海中水族館"})
}

func TestScheduleShowsOnlyChosenDate(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)

	fixture.getPage(t, "/admin/schedule?date=2027-05-02").assertContains(t, "No rides are booked for this day.")
}

func TestPickupIsRecorded(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)

	result := fixture.postForm(t, fixture.bookingPath+"/picked-up", nil)

	fixture.followRedirect(t, result).assertContains(t, "Marked as picked up.", "Dropped off")
	assert.Equal(t, fixture.getBooking(t, fixture.booking.ID).PickedUpAt, new(fixture.Clock.Now()))
}

func TestCompletionIsRecorded(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)

	result := fixture.postForm(t, fixture.bookingPath+"/completed", nil)

	fixture.followRedirect(t, result).assertContains(t, "Marked as completed.")
	assert.Equal(t, fixture.getBooking(t, fixture.booking.ID).Status, shuttle.StatusCompleted)
}

func TestNoShowCancelsBooking(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)
	fixture.Clock.Advance(30 * time.Minute)

	result := fixture.postForm(t, fixture.bookingPath+"/no-show", nil)

	fixture.followRedirect(t, result).assertContains(t, "Marked as a no-show.")
	assert.Equal(t, fixture.getBooking(t, fixture.booking.ID).CancelReason, shuttle.CancelReasonNoShow)
}

func TestNoShowBeforeWindowIsExplained(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)

	result := fixture.postForm(t, fixture.bookingPath+"/no-show", nil)

	fixture.followRedirect(t, result).assertContains(t, "It's too early for that.")
}

func TestCancellationMailsReasonToVisitor(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)

	fixture.postForm(t, fixture.bookingPath+"/cancel", form.Values{"note": "The road is flooded."})

	if text := fixture.Inbox.ListMessages(passengerEmail)[0].Text; !strings.Contains(text, "The road is flooded.") {
		t.Errorf("mail = %q, expected the reason", text)
	}
}

func TestCancellationRequiresReason(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)

	result := fixture.postForm(t, fixture.bookingPath+"/cancel", form.Values{"note": " "})

	result.assertContains(t, "Enter a reason of up to 500 characters.")
}

func TestCancellingCancelledBookingPromisesNoMail(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)
	_, err := fixture.Shuttles.CancelBooking(t.Context(), fixture.booking.UserID, fixture.booking.ID)
	assert.NoError(t, err)

	result := fixture.postForm(t, fixture.bookingPath+"/cancel", form.Values{"note": "The road is flooded."})

	fixture.followRedirect(t, result).assertContains(t, "Nothing was changed")
}

func TestVehicleChangeThatBreaksPromiseLinksToBooking(t *testing.T) {
	t.Parallel()
	fixture := newShuttleFixture(t)
	values := form.Values{"label": "Kinme 1", "seatCount": "1", "active": "true"}

	result := fixture.postForm(t, "/admin/vehicles/"+fixture.booking.VehicleID.String(), values)

	result.assertContains(t, "Passenger seats</a>: This change would break rides", fixture.bookingPath+"/cancel")
}

func TestZoneFormSavesHours(t *testing.T) {
	t.Parallel()
	client := signInAdmin(t, apitest.NewServer(t))
	values := form.Values{"hours.opens": "９:３０", "hours.closes": "24:00", "phone": "0558-00-0000"}

	client.postFiles(t, "/admin/zone", values, form.Values{"zone": outline}).AssertStatus(t, http.StatusSeeOther)

	settings, err := client.Shuttles.GetSettings(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, settings.Hours, shuttle.Hours{Opens: 9*60 + 30, Closes: 24 * 60})
}
