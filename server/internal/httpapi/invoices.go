package httpapi

import (
	"bytes"
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/invoice"
)

func (s *server) ListInvoices(
	ctx context.Context, request api.ListInvoicesRequestObject,
) (api.ListInvoicesResponseObject, error) {
	page, err := s.Invoices.ListUserInvoices(ctx, getUser(ctx).ID, getOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListInvoices200JSONResponse{
		Items: mapSlice(page.Items, s.encodeInvoice), NextCursor: omitZero(page.NextCursor),
	}, nil
}

func (s *server) GetInvoicePdf(
	ctx context.Context, request api.GetInvoicePdfRequestObject,
) (api.GetInvoicePdfResponseObject, error) {
	pdf, err := s.Invoices.GetUserPDF(ctx, getUser(ctx).ID, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetInvoicePdf200ApplicationPdfResponse{Body: bytes.NewReader(pdf), ContentLength: int64(len(pdf))}, nil
}

func (s *server) encodeOptionalInvoice(document *invoice.Invoice) *api.Invoice {
	if document == nil {
		return nil
	}
	return new(s.encodeInvoice(*document))
}

func (s *server) encodeInvoice(document invoice.Invoice) api.Invoice {
	encoded := api.Invoice{
		ID:       document.ID,
		OrderID:  document.OrderID,
		UserID:   document.UserID,
		Kind:     api.InvoiceKind(document.Kind),
		Number:   document.Number,
		IssuedAt: document.IssuedAt.In(clock.Tokyo),
		Lines:    mapSlice(document.Lines, encodeInvoiceLine),
		TotalJpy: document.TotalJPY,
		TaxJpy:   document.TaxJPY,
		PdfURL:   s.PublicBaseURL + "/invoices/" + document.ID.String() + "/pdf",
	}
	if original := document.Original; original != nil {
		encoded.OriginalInvoice = &api.InvoiceReference{
			Number: original.Number, IssuedAt: original.IssuedAt.In(clock.Tokyo),
		}
	}
	return encoded
}

func encodeInvoiceLine(line invoice.Line) api.InvoiceLine {
	return api.InvoiceLine{
		ItemKind:     api.ItemKind(line.ItemKind),
		Name:         line.Name,
		Quantity:     line.Quantity,
		UnitPriceJpy: line.UnitPriceJPY,
		AmountJpy:    line.AmountJPY,
	}
}
