package backoffice

import (
	"time"

	"kinme.app/server/internal/apperror"
)

const monthLayout = "2006-01"

func (s *server) showReports(c *requestContext) error {
	totals, err := s.Reports.ListMonthlyTotals(c.ctx)
	return c.renderSection("reports", totals, err)
}

func (s *server) downloadReport(c *requestContext) error {
	month, err := time.Parse(monthLayout, c.request.PathValue("month"))
	if err != nil {
		return apperror.ErrNotFound
	}
	content, err := s.Reports.ExportMonth(c.ctx, month.Year(), month.Month(), c.language)
	if err != nil {
		return err
	}
	return c.sendCSV("kinme-sales-"+month.Format(monthLayout)+".csv", content)
}
