package backoffice

import (
	"errors"
	"math"
	"net/http"

	"kinme.app/server/internal/account"
	"kinme.app/server/internal/admin"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/httpapi/middleware"
)

type signInView struct {
	Email      string
	IsCodeStep bool
	Error      string
}

func showSignIn(c *requestContext) error {
	return renderSignIn(c, http.StatusOK, signInView{})
}

// submitSignIn serves both steps, so that the address travels in the body and never in a URL.
func (s *server) submitSignIn(c *requestContext) error {
	email, clientAddress := c.values["email"], middleware.GetClientAddress(c.ctx)
	code, hasCode := c.values["code"]
	if !hasCode {
		request := account.CodeRequest{Email: email, Language: c.language, ClientAddress: clientAddress}
		return s.renderSignInResult(c, s.Admins.SendSignInCode(c.ctx, request))
	}
	token, err := s.Admins.SignIn(c.ctx, account.CodeAttempt{Email: email, Code: code, ClientAddress: clientAddress})
	if err != nil {
		return s.renderSignInResult(c, err)
	}
	c.setCookie(sessionCookie, token, admin.SessionLifetime)
	return c.redirect(homePath, "")
}

func (s *server) renderSignInResult(c *requestContext, err error) error {
	view := signInView{Email: c.values["email"], IsCodeStep: true}
	if err == nil {
		return renderSignIn(c, http.StatusOK, view)
	}
	status := http.StatusUnprocessableEntity
	switch refusal, _ := errors.AsType[*apperror.Error](err); {
	case errors.Is(err, apperror.ErrValidationFailed):
		view.IsCodeStep, view.Error = false, c.translate("field.email.rule")
	case errors.Is(err, account.ErrCodeInvalid):
		view.Error = c.translate("signIn.codeInvalid")
	case errors.Is(err, apperror.ErrRateLimited):
		waitMinutes := int(math.Ceil(refusal.RetryAt.Sub(s.Clock.Now()).Minutes()))
		status, view.Error = http.StatusTooManyRequests, c.translate("signIn.rateLimited", waitMinutes)
	default:
		return err
	}
	return renderSignIn(c, status, view)
}

func renderSignIn(c *requestContext, status int, view signInView) error {
	return c.render(page{Template: "sign_in", Title: c.translate("signIn.title"), Status: status, Content: view})
}

func (s *server) signOut(c *requestContext) error {
	if err := s.Admins.RevokeSession(c.ctx, c.getCookie(sessionCookie)); err != nil {
		return err
	}
	c.deleteCookie(sessionCookie)
	return c.redirect(signInPath, "success.signedOut")
}
