package backoffice

import (
	"errors"
	"net/http"

	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/httpapi/middleware"
)

var errCrossOrigin = errors.New("the request comes from another origin")

// errorView names the messages error.KEY.title and error.KEY.text.
type errorView struct {
	Key       string
	RequestID string
}

func (s *server) renderError(c *requestContext, err error) {
	status, key := classifyError(err)
	// A redirect would discard a submitted form. From the error page, a reload sends it again.
	if status == http.StatusUnauthorized && c.request.Method == http.MethodGet {
		http.Redirect(c.writer, c.request, signInPath, http.StatusSeeOther)
		return
	}
	view := errorView{Key: key}
	if status == http.StatusInternalServerError {
		view.RequestID = middleware.GetRequestID(c.ctx)
		s.logError(c, "back office request failed", err)
	}
	errorPage := page{Template: "error", Status: status, Title: c.translate("error." + key + ".title"), Content: view}
	if err := c.render(errorPage); err != nil {
		s.logError(c, "back office error page failed", err)
		http.Error(c.writer, http.StatusText(status), status)
	}
}

func classifyError(err error) (status int, messageKey string) {
	switch {
	case errors.Is(err, apperror.ErrUnauthorized):
		return http.StatusUnauthorized, "signedOut"
	case errors.Is(err, errCrossOrigin):
		return http.StatusForbidden, "crossOrigin"
	case errors.Is(err, apperror.ErrNotFound):
		return http.StatusNotFound, "notFound"
	case errors.Is(err, apperror.ErrRequestTooLarge):
		return http.StatusRequestEntityTooLarge, "tooLarge"
	case errors.Is(err, apperror.ErrValidationFailed):
		return http.StatusBadRequest, "badRequest"
	default:
		return http.StatusInternalServerError, "internal"
	}
}

func (s *server) logError(c *requestContext, message string, err error) {
	if !errors.Is(err, c.ctx.Err()) {
		s.Logger.ErrorContext(c.ctx, message, "request_id", middleware.GetRequestID(c.ctx), "error", err)
	}
}
