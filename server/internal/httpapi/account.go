package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/account"
	"kinme.app/server/internal/httpapi/middleware"
	"kinme.app/server/internal/locale"
)

func (s *server) RequestSignInCode(
	ctx context.Context, request api.RequestSignInCodeRequestObject,
) (api.RequestSignInCodeResponseObject, error) {
	err := s.Accounts.SendSignInCode(ctx, account.CodeRequest{
		Email:         request.Body.Email,
		Language:      locale.Language(getOrZero(request.Body.Language)),
		ClientAddress: middleware.GetClientAddress(ctx),
	})
	return api.RequestSignInCode204Response{}, err
}

func (s *server) VerifySignInCode(
	ctx context.Context, request api.VerifySignInCodeRequestObject,
) (api.VerifySignInCodeResponseObject, error) {
	session, err := s.Accounts.SignIn(ctx, account.CodeAttempt{
		Email:         request.Body.Email,
		Code:          request.Body.Code,
		ClientAddress: middleware.GetClientAddress(ctx),
	})
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: session.Token, User: encodeUser(session.User)}, nil
}

func (s *server) DeleteSession(
	ctx context.Context, _ api.DeleteSessionRequestObject,
) (api.DeleteSessionResponseObject, error) {
	return api.DeleteSession204Response{}, s.Accounts.RevokeSession(ctx, getSession(ctx).Token)
}

func (*server) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	return api.GetAccount200JSONResponse(encodeUser(getUser(ctx))), nil
}

func (s *server) UpdateAccount(
	ctx context.Context, request api.UpdateAccountRequestObject,
) (api.UpdateAccountResponseObject, error) {
	user, err := s.Accounts.UpdateUser(ctx, getUser(ctx).ID, account.UserUpdate{
		DisplayName: request.Body.DisplayName,
		Language:    (*locale.Language)(request.Body.Language),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateAccount200JSONResponse(encodeUser(user)), nil
}

func (s *server) DeleteAccount(
	ctx context.Context, _ api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, s.Accounts.DeleteUser(ctx, getUser(ctx).ID)
}

func encodeUser(user account.User) api.User {
	return api.User{
		ID:            user.ID,
		Email:         user.Email,
		DisplayName:   user.DisplayName,
		HasChosenName: user.HasChosenName,
		Language:      api.Language(user.Language),
		CreatedAt:     user.CreatedAt,
	}
}
