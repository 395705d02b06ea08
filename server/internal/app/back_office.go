package app

import (
	"net/http"
	"strings"
	"time"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/backoffice"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/salesreport"
)

// mountBackOffice builds the admin service, adds its job, and serves the back office under /admin.
func (a *App) mountBackOffice(mux *http.ServeMux) error {
	codes, err := account.NewCodeIssuer(a.Pool, a.Clock, a.Config.AuthCodeKey, "admin sign-in")
	if err != nil {
		return err
	}
	a.Admins = admin.NewService(admin.Dependencies{
		Pool: a.Pool, Clock: a.Clock, Logger: a.Logger, Mail: a.Mail, Codes: codes,
	})
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: "delete expired admin sessions", Interval: time.Hour, Run: a.Admins.DeleteExpiredSessions})

	handler := backoffice.NewHandler(backoffice.Dependencies{
		Logger:      a.Logger,
		Clock:       a.Clock,
		IsPlainHTTP: strings.HasPrefix(a.Config.PublicBaseURL, "http://"),
		Accounts:    a.Accounts,
		Admins:      a.Admins,
		Catalogue:   a.Catalogue,
		Feedback:    a.Feedback,
		Invoices:    a.Invoices,
		Journeys:    a.Journeys,
		Orders:      a.Orders,
		Reports:     salesreport.NewService(a.Pool),
		Routing:     a.Routing,
		Shuttles:    a.Shuttles,
	})
	mux.Handle("/admin", handler)
	mux.Handle("/admin/", handler)
	return nil
}
