package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/ticket"
)

var ticketStatusByItemStatus = map[ticket.Status]api.TicketStatus{
	ticket.StatusUpcoming: api.TicketStatusValid,
	ticket.StatusActive:   api.TicketStatusValid,
	ticket.StatusUsed:     api.TicketStatusUsed,
	ticket.StatusExpired:  api.TicketStatusExpired,
	ticket.StatusRefunded: api.TicketStatusRefunded,
}

func (s *server) ListTickets(
	ctx context.Context, request api.ListTicketsRequestObject,
) (api.ListTicketsResponseObject, error) {
	page, err := s.Tickets.ListItems(ctx, getUser(ctx).ID, ticket.KindTicket, getOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListTickets200JSONResponse{
		Items: mapSlice(page.Items, s.encodeTicket), NextCursor: omitZero(page.NextCursor),
	}, nil
}

func (s *server) UseTicket(
	ctx context.Context, request api.UseTicketRequestObject,
) (api.UseTicketResponseObject, error) {
	item, err := s.Tickets.UseTicket(ctx, getUser(ctx).ID, request.ID, getOrZero(request.Params.UsedAt))
	if err != nil {
		return nil, err
	}
	return api.UseTicket200JSONResponse(s.encodeTicket(item)), nil
}

func (s *server) RefundTicket(
	ctx context.Context, request api.RefundTicketRequestObject,
) (api.RefundTicketResponseObject, error) {
	result, err := s.Orders.RefundItem(ctx, getUser(ctx).ID, ticket.KindTicket, request.ID)
	if err != nil {
		return nil, err
	}
	return api.RefundTicket200JSONResponse{
		Ticket:       s.encodeTicket(result.Item),
		RefundStatus: getRefundStatus(result),
		CreditNote:   s.encodeOptionalInvoice(result.CreditNote),
	}, nil
}

func (s *server) encodeTicket(item ticket.Item) api.AttractionTicket {
	return api.AttractionTicket{
		ID:         item.ID,
		OrderID:    item.OrderID,
		UserID:     item.UserID,
		PoiID:      item.CatalogueID,
		PoiName:    item.Name,
		PriceJpy:   item.PriceJPY,
		HolderName: item.HolderName,
		VisitDate:  item.FirstDate,
		QrPayload:  s.getQRPayload(item),
		Status:     ticketStatusByItemStatus[item.GetStatus(s.Clock.Now())],
		UsedAt:     item.UsedAt,
	}
}
