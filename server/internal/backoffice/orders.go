package backoffice

import (
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/backoffice/form"
	"kinme.app/server/internal/invoice"
	"kinme.app/server/internal/order"
)

type ordersView struct {
	listView[order.Order]
	// SearchCursor selects the next page of a search, which is requested by POST.
	SearchCursor string
}

type orderView struct {
	order.Details
	Documents []invoice.Invoice
	// Email is empty once the account is deleted.
	Email            string
	PendingRefundJPY int
	Now              time.Time
}

type unresolvedView struct {
	Payments listView[order.Order]
	Refunds  listView[order.Refund]
}

func (s *server) showOrders(c *requestContext) error {
	orders, err := s.Orders.ListOrders(c.ctx, c.getQuery("cursor"))
	return c.renderSection("orders", ordersView{listView: newListView(c, "cursor", orders)}, err)
}

// searchOrders is a POST, which keeps an email address out of browser history and proxy logs.
func (s *server) searchOrders(c *requestContext) error {
	query := strings.TrimSpace(c.values["query"])
	if query == "" {
		return c.redirect(getSectionPath("orders"), "")
	}
	var err error
	if email, emailErr := account.ParseEmail(query); emailErr == nil {
		err = s.showUserOrders(c, email)
	} else {
		err = s.showInvoiceOrder(c, query)
	}
	if errors.Is(err, apperror.ErrNotFound) {
		view := ordersView{listView: listView[order.Order]{Query: query}}
		return c.render(page{Section: "orders", Content: view})
	}
	return err
}

func (s *server) showUserOrders(c *requestContext, email string) error {
	user, err := s.Accounts.FindUserByEmail(c.ctx, email)
	if err != nil {
		return err
	}
	orders, err := s.Orders.ListUserOrders(c.ctx, user.ID, c.values["cursor"])
	view := ordersView{listView: listView[order.Order]{Items: orders.Items, Query: email}, SearchCursor: orders.NextCursor}
	return c.renderSection("orders", view, err)
}

func (s *server) showInvoiceOrder(c *requestContext, number string) error {
	document, err := s.Invoices.FindInvoiceByNumber(c.ctx, form.NormalizeText(number))
	if err != nil {
		return err
	}
	return c.redirect("/admin/orders/"+document.OrderID.String(), "")
}

func (s *server) showOrder(c *requestContext) error {
	details, err := loadByPathID(c, s.Orders.GetOrderDetails)
	if err != nil {
		return err
	}
	user, err := s.Accounts.GetUser(c.ctx, details.Order.UserID)
	if err != nil && !errors.Is(err, apperror.ErrNotFound) {
		return err
	}
	view := orderView{Details: details, Email: user.Email, Now: s.Clock.Now()}
	if details.Invoice != nil {
		view.Documents = append([]invoice.Invoice{*details.Invoice}, details.CreditNotes...)
	}
	for _, refund := range details.Refunds {
		if refund.CreditNoteID == uuid.Nil {
			view.PendingRefundJPY += refund.AmountJPY
		}
	}
	return c.render(page{
		Section:  "orders",
		Template: "order",
		Title:    details.Order.Name.In(c.language),
		BackURL:  getSectionPath("orders"),
		Content:  view,
	})
}

func (s *server) showUnresolved(c *requestContext) error {
	view, err := s.loadUnresolved(c)
	return c.renderSection("unresolved", view, err)
}

func (s *server) loadUnresolved(c *requestContext) (unresolvedView, error) {
	payments, paymentsErr := s.Orders.ListPendingOrders(c.ctx, c.getQuery("paymentCursor"))
	refunds, refundsErr := s.Orders.ListPendingRefunds(c.ctx, c.getQuery("refundCursor"))
	return unresolvedView{
		Payments: newListView(c, "paymentCursor", payments),
		Refunds:  newListView(c, "refundCursor", refunds),
	}, errors.Join(paymentsErr, refundsErr)
}
