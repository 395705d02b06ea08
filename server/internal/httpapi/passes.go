package httpapi

import (
	"context"
	"time"

	"kinme.app/server/api"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/ticket"
)

func (s *server) ListPasses(
	ctx context.Context, request api.ListPassesRequestObject,
) (api.ListPassesResponseObject, error) {
	page, err := s.Tickets.ListItems(ctx, getUser(ctx).ID, ticket.KindPass, getOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListPasses200JSONResponse{
		Items: mapSlice(page.Items, s.encodePass), NextCursor: omitZero(page.NextCursor),
	}, nil
}

func (s *server) RefundPass(
	ctx context.Context, request api.RefundPassRequestObject,
) (api.RefundPassResponseObject, error) {
	result, err := s.Orders.RefundItem(ctx, getUser(ctx).ID, ticket.KindPass, request.ID)
	if err != nil {
		return nil, err
	}
	return api.RefundPass200JSONResponse{
		Pass:         s.encodePass(result.Item),
		RefundStatus: getRefundStatus(result),
		CreditNote:   s.encodeOptionalInvoice(result.CreditNote),
	}, nil
}

func (s *server) encodePass(item ticket.Item) api.Pass {
	return api.Pass{
		ID:          item.ID,
		OrderID:     item.OrderID,
		UserID:      item.UserID,
		ProductID:   item.CatalogueID,
		ProductName: item.Name,
		Area:        api.AreaID(item.AreaID),
		Modes:       mapSlice(item.Modes, func(mode routing.Mode) api.TransitMode { return api.TransitMode(mode) }),
		PriceJpy:    item.PriceJPY,
		HolderName:  item.HolderName,
		ValidFrom:   item.FirstDate,
		ValidUntil:  item.GetExpiryTime().Add(-time.Second),
		QrPayload:   s.getQRPayload(item),
		Status:      api.PassStatus(item.GetStatus(s.Clock.Now())),
	}
}
