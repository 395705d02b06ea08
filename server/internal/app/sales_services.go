package app

import (
	"time"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/jobs"
)

// addSalesServices builds the account, payment, order, ticket, invoice and feedback services, and
// adds their jobs.
func (a *App) addSalesServices() error {
	codes, err := account.NewCodeIssuer(a.Pool, a.Clock, a.Config.AuthCodeKey, "visitor sign-in")
	if err != nil {
		return err
	}
	a.Accounts = account.NewService(account.Dependencies{Pool: a.Pool, Clock: a.Clock, Mail: a.Mail, Codes: codes})
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: "delete expired sessions and codes", Interval: 10 * time.Minute, Run: a.Accounts.DeleteExpiredRows},
	)
	return nil
}
