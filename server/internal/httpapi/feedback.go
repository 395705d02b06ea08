package httpapi

import (
	"context"

	"kinme.app/server/api"
	"kinme.app/server/internal/feedback"
	"kinme.app/server/internal/httpapi/middleware"
)

func (s *server) CreateFeedback(
	ctx context.Context, request api.CreateFeedbackRequestObject,
) (api.CreateFeedbackResponseObject, error) {
	stored, err := s.Feedback.CreateFeedback(ctx, getUser(ctx), feedback.Request{
		Category:      feedback.Category(request.Body.Category),
		Message:       request.Body.Message,
		ReplyEmail:    getOrZero(request.Body.ReplyEmail),
		ClientAddress: middleware.GetClientAddress(ctx),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateFeedback201JSONResponse{
		ID:        stored.ID,
		UserID:    omitZero(stored.UserID),
		Category:  api.FeedbackCategory(stored.Category),
		Message:   stored.Message,
		CreatedAt: stored.CreatedAt,
	}, nil
}
