package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/order"
	"kinme.app/server/internal/ticket"
)

func (s *server) CreateOrder(
	ctx context.Context, request api.CreateOrderRequestObject,
) (api.CreateOrderResponseObject, error) {
	result, err := s.Orders.CreateOrder(ctx, getUser(ctx), order.Request{
		IdempotencyKey:   request.Params.IdempotencyKey,
		ProductID:        getOrZero(request.Body.ProductID),
		POIID:            getOrZero(request.Body.PoiID),
		StartDate:        request.Body.StartDate,
		Quantity:         request.Body.Quantity,
		ExpectedTotalJPY: request.Body.ExpectedTotalJpy,
	})
	if err != nil {
		return nil, err
	}
	if result.Order.Status == order.StatusPending {
		return api.CreateOrder202JSONResponse(s.encodeOrderResult(result)), nil
	}
	return api.CreateOrder201JSONResponse(s.encodeOrderResult(result)), nil
}

func (s *server) GetOrder(ctx context.Context, request api.GetOrderRequestObject) (api.GetOrderResponseObject, error) {
	result, err := s.Orders.GetUserOrder(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetOrder200JSONResponse(s.encodeOrderResult(result)), nil
}

func (s *server) encodeOrderResult(result order.Result) api.OrderResult {
	encoded := api.OrderResult{
		Order:   encodeOrder(result.Order),
		Passes:  []api.Pass{},
		Tickets: []api.AttractionTicket{},
		Invoice: s.encodeOptionalInvoice(result.Invoice),
	}
	if result.Order.Kind == ticket.KindPass {
		encoded.Passes = mapSlice(result.Items, s.encodePass)
	} else {
		encoded.Tickets = mapSlice(result.Items, s.encodeTicket)
	}
	return encoded
}

func encodeOrder(source order.Order) api.Order {
	item := api.OrderItem{Name: source.Name, Qty: source.Quantity, UnitPriceJpy: source.PriceJPY}
	if source.Kind == ticket.KindPass {
		item.ProductID = &source.CatalogueID
	} else {
		item.PoiID = &source.CatalogueID
	}
	return api.Order{
		ID:              source.ID,
		UserID:          source.UserID,
		Items:           []api.OrderItem{item},
		TotalJpy:        source.GetTotalJPY(),
		Status:          api.OrderStatus(source.Status),
		ProviderOrderID: omitZero(source.ProviderOrderID),
		CreatedAt:       source.CreatedAt,
	}
}

func getRefundStatus(result order.RefundResult) api.RefundStatus {
	if result.CreditNote == nil {
		return api.RefundStatusPending
	}
	return api.RefundStatusCompleted
}
