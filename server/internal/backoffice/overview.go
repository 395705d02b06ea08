package backoffice

import (
	"errors"
	"slices"

	"kinme.app/server/internal/backoffice/drawing"
	"kinme.app/server/internal/catalogue"
	"kinme.app/server/internal/locale"
	"kinme.app/server/internal/salesreport"
)

const chartDayCount = 30

type overviewView struct {
	// SetupSteps is empty once every step is done.
	SetupSteps    []setupStep
	FeedWarnings  []feedWarning
	HasUnresolved bool
	Today         salesreport.Total
	Chart         drawing.SalesChart
	PeriodNetJPY  int
	HasDocuments  bool
}

type setupStep struct {
	Section string
	IsDone  bool
}

func (s *server) showOverview(c *requestContext) error {
	today := s.getToday()
	totals, totalsErr := s.Reports.ListDailyTotals(c.ctx, today.AddDays(1-chartDayCount), today)
	steps, stepsErr := s.listSetupSteps(c)
	unresolved, unresolvedErr := s.loadUnresolved(c)
	if err := errors.Join(totalsErr, stepsErr, unresolvedErr); err != nil {
		return err
	}
	view := overviewView{
		HasUnresolved: len(unresolved.Payments.Items)+len(unresolved.Refunds.Items) > 0,
		Today:         totals[len(totals)-1],
		Chart:         drawing.NewSalesChart(totals),
	}
	if slices.ContainsFunc(steps, func(step setupStep) bool { return !step.IsDone }) {
		view.SetupSteps = steps
	}
	for _, feed := range s.listFeedViews() {
		view.FeedWarnings = append(view.FeedWarnings, feed.Warnings...)
	}
	for _, total := range totals {
		view.PeriodNetJPY += total.GetNetJPY()
		view.HasDocuments = view.HasDocuments || total.InvoiceCount+total.CreditNoteCount > 0
	}
	description := c.translate("overview.date", locale.FormatDate(today).In(c.language))
	return c.render(page{Section: "overview", Description: description, Content: view})
}

// listSetupSteps returns the steps in the order in which a new installation needs them.
func (s *server) listSetupSteps(c *requestContext) ([]setupStep, error) {
	operator, operatorErr := s.Catalogue.GetOperator(c.ctx)
	areas, areasErr := s.Catalogue.ListAreas(c.ctx)
	products, productsErr := s.Catalogue.ListProducts(c.ctx)
	pois, poisErr := s.Catalogue.SearchPOIs(c.ctx, catalogue.NameSearch{})
	stations, stationsErr := s.Catalogue.SearchStations(c.ctx, catalogue.NameSearch{})
	settings, settingsErr := s.loadShuttleSettings(c)
	vehicles, vehiclesErr := s.Shuttles.ListVehicles(c.ctx)
	return []setupStep{
		{"seller", !operator.Seller.Name.IsZero() && !operator.CommerceNotice.IsZero()},
		{"areas", len(areas) > 0},
		{"products", len(products) > 0},
		{"pois", len(pois.Items) > 0},
		{"stations", len(stations.Items) > 0},
		{"zone", len(settings.Zone) > 0},
		{"vehicles", len(vehicles) > 0},
	}, errors.Join(operatorErr, areasErr, productsErr, poisErr, stationsErr, settingsErr, vehiclesErr)
}
