package backoffice

import (
	"fmt"
	"net/http"
	"runtime/debug"
	"slices"

	"kinme.app/server/internal/apperror"
)

const (
	maxPublicBodyBytes = 16 << 10
	// maxBodyBytes exceeds every file's own limit, so that a file slightly above it gets a field error.
	maxBodyBytes = 12 << 20

	contentSecurityPolicy = "default-src 'self'; object-src 'none'; base-uri 'none'; form-action 'self'; " +
		"frame-ancestors 'none'"
)

func setSecurityHeaders(header http.Header) {
	header.Set("Cache-Control", "no-store")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("Referrer-Policy", "same-origin")
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("X-Robots-Tag", "noindex")
}

// serveRoute checks the request's origin and session before it reads the body and calls handle.
func (s *server) serveRoute(c *requestContext, handle handlerFunc) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	if s.originProtection.Check(c.request) != nil {
		return errCrossOrigin
	}
	bodyLimit := int64(maxPublicBodyBytes)
	if !slices.Contains(publicPatterns, c.request.Pattern) {
		token := c.getCookie(sessionCookie)
		if token == "" {
			return apperror.ErrUnauthorized
		}
		if c.adminEmail, err = s.Admins.Authenticate(c.ctx, token); err != nil {
			return err
		}
		bodyLimit = maxBodyBytes
	}
	if c.request.Method == http.MethodPost {
		if c.values, err = readFormValues(c.writer, c.request, bodyLimit); err != nil {
			return err
		}
	}
	return handle(c)
}
