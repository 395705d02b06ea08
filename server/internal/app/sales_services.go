package app

import (
	"cmp"
	"errors"
	"time"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/feedback"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/jobs"
	"kinme.app/server/internal/keyedhash"
	"kinme.app/server/internal/order"
	"kinme.app/server/internal/payment"
	"kinme.app/server/internal/shuttle"
	"kinme.app/server/internal/ticket"
)

// addSalesServices builds the account, payment, order, ticket, invoice and feedback services, and
// adds their jobs.
func (a *App) addSalesServices() error {
	gateway, gatewayErr := payment.NewGatewayClient(a.Config.PaymentGatewayURL, a.Config.PaymentGatewayKey)
	keyring, keyringErr := ticket.NewKeyring(a.Config.TicketSigningKeys)
	codes, codesErr := account.NewCodeIssuer(a.Pool, a.Clock, a.Config.AuthCodeKey, "visitor sign-in")
	feedbackHasher, hasherErr := keyedhash.New(a.Config.AuthCodeKey, "feedback")
	if err := errors.Join(gatewayErr, keyringErr, cmp.Or(codesErr, hasherErr)); err != nil {
		return err
	}

	a.Feedback = feedback.NewService(a.Pool, a.Clock, feedbackHasher)
	a.Invoices = invoice.NewService(a.Pool)
	a.Orders = order.NewService(a.Pool, a.Clock, a.Logger, gateway)
	a.Payments = payment.NewService(a.Pool, a.Clock, a.Logger, gateway)
	a.Tickets = ticket.NewService(a.Pool, a.Clock, keyring)
	a.Accounts = account.NewService(account.Dependencies{
		Pool: a.Pool, Clock: a.Clock, Mail: a.Mail, Codes: codes,
		DeletionSteps: []account.DeletionStep{
			a.Orders.CheckAccountDeletion,
			a.Payments.DeleteUserData,
			ticket.DeleteUserItems,
			order.AnonymizeUserOrders,
			invoice.AnonymizeUserInvoices,
			feedback.DeleteUserFeedback,
			shuttle.DeleteUserBookings,
		},
	})
	a.Jobs = append(a.Jobs,
		jobs.Job{Name: "settle pending orders", Interval: 2 * time.Second, Run: a.Orders.SettlePendingOrders},
		jobs.Job{Name: "complete pending refunds", Interval: 5 * time.Second, Run: a.Orders.CompletePendingRefunds},
		jobs.Job{Name: "delete unused vaults", Interval: 30 * time.Second, Run: a.Payments.DeleteUnusedVaults},
		jobs.Job{Name: "delete expired sessions and codes", Interval: 10 * time.Minute, Run: a.Accounts.DeleteExpiredRows},
	)
	return nil
}
