package httpapi

import (
	"context"

	"kinme.app/server/api"
)

func (s *server) GetOperator(
	ctx context.Context, _ api.GetOperatorRequestObject,
) (api.GetOperatorResponseObject, error) {
	operator, err := s.Journeys.GetOperator(ctx)
	if err != nil {
		return nil, err
	}
	return api.GetOperator200JSONResponse{
		Seller: api.Seller{
			Name:               operator.Seller.Name.WithFallback(),
			RegistrationNumber: operator.Seller.RegistrationNumber,
			Address:            operator.Seller.Address.WithFallback(),
			Phone:              operator.Seller.Phone,
			Email:              operator.Seller.Email,
		},
		Terms:          operator.Terms.WithFallback(),
		PrivacyNotice:  operator.PrivacyNotice.WithFallback(),
		CommerceNotice: operator.CommerceNotice.WithFallback(),
		DataCredits:    replaceNilSlice(operator.DataCredits),
	}, nil
}
