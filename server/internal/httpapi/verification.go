package httpapi

import (
	"context"
	"encoding/base64"
	"encoding/hex"
	"errors"
	"net/http"

	"kinme.app/server/api"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/httpapi/pages"
	"kinme.app/server/internal/ticket"
)

func (s *server) GetVerificationPage(
	ctx context.Context, request api.GetVerificationPageRequestObject,
) (api.GetVerificationPageResponseObject, error) {
	item, err := s.Tickets.FindItemByToken(ctx, request.Token)
	if errors.Is(err, apperror.ErrNotFound) {
		body, err := pages.RenderUnknownToken()
		return pageResponse{status: http.StatusNotFound, body: body}, err
	}
	if err != nil {
		return nil, err
	}
	body, err := pages.RenderVerification(item, s.Clock.Now())
	return pageResponse{status: http.StatusOK, body: body}, err
}

func (s *server) ListTicketKeys(
	context.Context, api.ListTicketKeysRequestObject,
) (api.ListTicketKeysResponseObject, error) {
	return api.ListTicketKeys200JSONResponse{Items: mapSlice(s.Tickets.ListPublicKeys(), encodeTicketKey)}, nil
}

func (s *server) getQRPayload(item ticket.Item) string {
	return s.PublicBaseURL + "/verify/" + s.Tickets.SignToken(item)
}

func encodeTicketKey(key ticket.PublicKey) api.TicketKey {
	return api.TicketKey{
		Kid: hex.EncodeToString(key.ID[:]), Kty: "OKP", Crv: "Ed25519", X: base64.RawURLEncoding.EncodeToString(key.Key),
	}
}
