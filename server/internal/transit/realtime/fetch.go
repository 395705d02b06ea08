package realtime

import (
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"time"
)

const (
	requestTimeout   = 10 * time.Second
	maxRedirectCount = 5
	// maxMessageBytes applies after HTTP decompression.
	maxMessageBytes = 16 << 20
)

var errTooLarge = errors.New("size limit exceeded")

func newHTTPClient() *http.Client {
	return &http.Client{
		Timeout: requestTimeout,
		CheckRedirect: func(request *http.Request, previous []*http.Request) error {
			// The Referer would hand the key in the URL to the next host.
			request.Header.Del("Referer")
			if len(previous) > maxRedirectCount {
				return http.ErrUseLastResponse
			}
			return nil
		},
	}
}

func fetchBody(ctx context.Context, client *http.Client, address string) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return nil, redactError(err)
	}
	response, err := client.Do(request)
	if err != nil {
		return nil, redactError(err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("HTTP status must be 200, got %d", response.StatusCode)
	}
	body, err := readAtMost(response.Body, maxMessageBytes)
	if err != nil && !errors.Is(err, errTooLarge) {
		return nil, redactError(err)
	}
	return body, err
}

func readAtMost(input io.Reader, maxBytes int) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(input, int64(maxBytes)+1))
	if len(content) > maxBytes {
		return nil, fmt.Errorf("%w: must have at most %d bytes", errTooLarge, maxBytes)
	}
	return content, err
}

// redactError keeps only causes that cannot hold a URL. Other errors of net/http quote the request
// URL, a Location header or the server's reply.
func redactError(err error) error {
	if cause, ok := errors.AsType[*net.OpError](err); ok {
		return cause
	}
	if cause, ok := errors.AsType[*tls.CertificateVerificationError](err); ok {
		return cause
	}
	for _, cause := range []error{context.DeadlineExceeded, context.Canceled, io.ErrUnexpectedEOF, io.EOF} {
		if errors.Is(err, cause) {
			return fmt.Errorf("no complete response: %w", cause)
		}
	}
	return errors.New("invalid URL or HTTP response")
}
