package httpapi

import (
	"context"
	"errors"
	"net/http"

	"kinme.app/server/api"
	"kinme.app/server/internal/httpapi/pages"
	"kinme.app/server/internal/payment"
)

func (s *server) GetPaymentProfile(
	ctx context.Context, _ api.GetPaymentProfileRequestObject,
) (api.GetPaymentProfileResponseObject, error) {
	profile, err := s.Payments.GetProfile(ctx, getUser(ctx).ID)
	if errors.Is(err, payment.ErrProfileRequired) {
		return api.GetPaymentProfile204Response{}, nil
	}
	if err != nil {
		return nil, err
	}
	return api.GetPaymentProfile200JSONResponse(encodePaymentProfile(profile)), nil
}

func (s *server) SavePaymentProfile(
	ctx context.Context, request api.SavePaymentProfileRequestObject,
) (api.SavePaymentProfileResponseObject, error) {
	profile, err := s.Payments.SaveProfile(ctx, getUser(ctx).ID, request.Body.VaultSessionID)
	if err != nil {
		return nil, err
	}
	return api.SavePaymentProfile200JSONResponse(encodePaymentProfile(profile)), nil
}

func (s *server) DeletePaymentProfile(
	ctx context.Context, _ api.DeletePaymentProfileRequestObject,
) (api.DeletePaymentProfileResponseObject, error) {
	return api.DeletePaymentProfile204Response{}, s.Payments.DeleteProfile(ctx, getUser(ctx).ID)
}

func (s *server) CreateVaultSession(
	ctx context.Context, _ api.CreateVaultSessionRequestObject,
) (api.CreateVaultSessionResponseObject, error) {
	session, err := s.Payments.CreateVaultSession(ctx, getUser(ctx), s.PublicBaseURL+"/payment-profile/return")
	if err != nil {
		return nil, err
	}
	return api.CreateVaultSession201JSONResponse{
		ID: session.ID, FormURL: session.FormURL, ReturnURL: session.ReturnURL,
	}, nil
}

func (*server) GetCardFormReturnPage(
	context.Context, api.GetCardFormReturnPageRequestObject,
) (api.GetCardFormReturnPageResponseObject, error) {
	body, err := pages.RenderCardFormReturn()
	return pageResponse{status: http.StatusOK, body: body}, err
}

func encodePaymentProfile(profile payment.Profile) api.PaymentProfile {
	return api.PaymentProfile{
		ID:        profile.ID,
		CardBrand: profile.Brand,
		Last4:     profile.Last4,
		ExpMonth:  profile.ExpMonth,
		ExpYear:   profile.ExpYear,
		CreatedAt: profile.CreatedAt,
	}
}
