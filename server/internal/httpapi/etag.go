package httpapi

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
)

// bufferedResponse holds a response's status and body back. Its headers are the real writer's.
type bufferedResponse struct {
	http.ResponseWriter
	status int
	body   bytes.Buffer
}

func (r *bufferedResponse) WriteHeader(status int) { r.status = status }

func (r *bufferedResponse) Write(data []byte) (int, error) { return r.body.Write(data) }

// addETag tags a successful response with its body's hash, which is equal on every replica, and
// answers 304 to a matching If-None-Match. The tag is weak because compression changes the bytes.
func addETag(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		response := &bufferedResponse{ResponseWriter: writer, status: http.StatusOK}
		next.ServeHTTP(response, request)
		if response.status == http.StatusOK {
			hash := sha256.Sum256(response.body.Bytes())
			opaqueTag := fmt.Sprintf(`"%x"`, hash[:16])
			writer.Header().Set("ETag", "W/"+opaqueTag)
			writer.Header().Set("Cache-Control", "no-cache")
			if strings.Contains(request.Header.Get("If-None-Match"), opaqueTag) {
				writer.WriteHeader(http.StatusNotModified)
				return
			}
		}
		writer.WriteHeader(response.status)
		_, _ = response.body.WriteTo(writer) // A write fails only when the client is gone.
	})
}
