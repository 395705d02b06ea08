package catalogue_test

import (
	"math"
	"testing"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/locale"
	"kinme.app/server/test/assert"
	"kinme.app/server/test/testcatalogue"
)

var (
	saturday        = clock.NewDate(2027, time.May, 1)
	saturdayMorning = catalogue.OpeningPeriod{Weekday: time.Saturday, Opens: 9 * 60, Closes: 12 * 60}
)

func TestIsOpenOn(t *testing.T) {
	weeklyHours := []catalogue.OpeningPeriod{saturdayMorning}
	for name, testCase := range map[string]struct {
		poi      catalogue.POI
		date     clock.Date
		expected bool
	}{
		"no fixed hours":         {catalogue.POI{}, saturday, true},
		"weekday with period":    {catalogue.POI{WeeklyHours: weeklyHours}, saturday, true},
		"weekday without period": {catalogue.POI{WeeklyHours: weeklyHours}, saturday.AddDays(1), false},
		"closed date":            {catalogue.POI{ClosedDates: []clock.Date{saturday}}, saturday, false},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.poi.IsOpenOn(testCase.date), testCase.expected)
		})
	}
}

func TestValidatePOINamesInvalidField(t *testing.T) {
	setPeriods := func(periods ...catalogue.OpeningPeriod) func(*catalogue.POI) {
		return func(p *catalogue.POI) { p.WeeklyHours = periods }
	}
	for name, testCase := range map[string]struct {
		change        func(*catalogue.POI)
		expectedField string
	}{
		"no name":              {func(p *catalogue.POI) { p.Name = locale.Text{} }, "name"},
		"unknown category":     {func(p *catalogue.POI) { p.Category = "casino" }, "category"},
		"no position":          {func(p *catalogue.POI) { p.Position = geo.Point{} }, "position"},
		"swapped coordinates":  {func(p *catalogue.POI) { p.Position = geo.Point{Lat: 138, Lng: 34} }, "position.lat"},
		"NaN longitude":        {func(p *catalogue.POI) { p.Position.Lng = math.NaN() }, "position.lng"},
		"invalid UTF-8":        {func(p *catalogue.POI) { p.Description.Ja = "\xff" }, "description.ja"},
		"inverted period":      {setPeriods(catalogue.OpeningPeriod{Opens: 600, Closes: 540}), "weeklyHours"},
		"overlapping periods":  {setPeriods(saturdayMorning, saturdayMorning), "weeklyHours"},
		"weekday 7":            {setPeriods(catalogue.OpeningPeriod{Weekday: 7, Closes: 1}), "weeklyHours[0].weekday"},
		"ticket without price": {func(p *catalogue.POI) { p.Kind = catalogue.POIKindTicket }, "ticketPriceJpy"},
		"discount with price":  {func(p *catalogue.POI) { p.TicketPriceJPY = 500 }, "ticketPriceJpy"},
		"info with discount":   {func(p *catalogue.POI) { p.Kind = catalogue.POIKindInfo }, "discount.code"},
		"no discount":          {func(p *catalogue.POI) { p.Discount = nil }, "discount.code"},
		"blank discount code":  {func(p *catalogue.POI) { p.Discount.Code = " " }, "discount.code"},
		"no discount text":     {func(p *catalogue.POI) { p.Discount.Text = locale.Text{} }, "discount.text"},
		"no discount end":      {func(p *catalogue.POI) { p.Discount.ValidUntil = clock.Date{} }, "discount.validUntil"},
	} {
		t.Run(name, func(t *testing.T) {
			poi := testcatalogue.NewDiscountPOI()
			testCase.change(&poi)

			assert.FieldError(t, poi.Validate(), testCase.expectedField)
		})
	}
}

func TestSavedPOIIsReadBack(t *testing.T) {
	t.Parallel()
	expected := testcatalogue.NewDiscountPOI()
	expected.ID = uuid.New()
	expected.WeeklyHours = []catalogue.OpeningPeriod{saturdayMorning}
	expected.ClosedDates = []clock.Date{saturday}

	actual := testcatalogue.SavePOI(t, newFixture(t).service, expected)

	assert.Equal(t, actual, expected)
}

func TestSavePOISortsAndDeduplicatesClosedDates(t *testing.T) {
	t.Parallel()
	poi := testcatalogue.NewTicketPOI()
	poi.ClosedDates = []clock.Date{saturday.AddDays(1), saturday, saturday}

	saved := testcatalogue.SavePOI(t, newFixture(t).service, poi)

	assert.Equal(t, saved.ClosedDates, []clock.Date{saturday, saturday.AddDays(1)})
}

func (f catalogueFixture) saveSoldPOI(t *testing.T) catalogue.POI {
	t.Helper()
	saved := testcatalogue.SavePOI(t, f.service, testcatalogue.NewTicketPOI())
	poi, err := catalogue.MarkPOISold(t.Context(), f.pool, saved.ID)
	assert.NoError(t, err)
	return poi
}

func TestSoldPOICannotBeDeleted(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	poi := fixture.saveSoldPOI(t)

	assert.ErrorIs(t, fixture.service.DeletePOI(t.Context(), poi.ID), catalogue.ErrHasSales)
}

func TestUnpublishingSoldPOIStopsSales(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	poi := fixture.saveSoldPOI(t)
	poi.Published = false

	saved := testcatalogue.SavePOI(t, fixture.service, poi)

	assert.Equal(t, saved.SellsTickets(), false)
}

func TestSavePOIsSavesNothingWhenOneIsInvalid(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)

	err := fixture.service.SavePOIs(t.Context(), []catalogue.POI{testcatalogue.NewTicketPOI(), {}})

	assert.FieldError(t, err, "name")
	pois, err := fixture.service.ListPOIs(t.Context())
	assert.NoError(t, err)
	assert.Equal(t, pois, nil)
}

func TestSavePOIsSavesNothingWhenDatabaseRefusesOne(t *testing.T) {
	t.Parallel()
	fixture := newFixture(t)
	_, err := fixture.pool.Exec(t.Context(), `ALTER TABLE pois ADD CHECK (kind <> 'discount')`)
	assert.NoError(t, err)
	batch := []catalogue.POI{testcatalogue.NewTicketPOI(), testcatalogue.NewDiscountPOI()}

	saveErr := fixture.service.SavePOIs(t.Context(), batch)

	pois, err := fixture.service.ListPOIs(t.Context())
	assert.NoError(t, err)
	if saveErr == nil || len(pois) > 0 {
		t.Errorf("SavePOIs error = %v with %d rows saved, expected an error and no rows", saveErr, len(pois))
	}
}

func TestSavePOIsRefusesOversizedBatch(t *testing.T) {
	t.Parallel()
	err := newFixture(t).service.SavePOIs(t.Context(), make([]catalogue.POI, catalogue.MaxBatchSize+1))

	assert.ErrorIs(t, err, apperror.ErrRequestTooLarge)
}
