package httpapi

import (
	"net/http"

	"kinme.app/server/internal/httpapi/pages"
)

// pageResponse replaces the generated text/html responses, which cannot set headers.
type pageResponse struct {
	status int
	body   []byte
}

func (r pageResponse) VisitGetVerificationPageResponse(writer http.ResponseWriter) error {
	return r.writePage(writer)
}

func (r pageResponse) VisitGetCardFormReturnPageResponse(writer http.ResponseWriter) error {
	return r.writePage(writer)
}

func (r pageResponse) writePage(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	writer.Header().Set("Content-Security-Policy", pages.ContentSecurityPolicy)
	writer.Header().Set("Referrer-Policy", "no-referrer")
	writer.WriteHeader(r.status)
	_, err := writer.Write(r.body)
	return err
}
