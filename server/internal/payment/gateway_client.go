package payment

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"kinme.app/server/internal/config"
	"kinme.app/server/internal/validation"
)

const (
	// gatewayTimeout leaves time to answer within the app's request timeout of 15 seconds.
	gatewayTimeout     = 8 * time.Second
	maxResponseBytes   = 64 << 10
	maxIdleConnections = 64
)

var errGatewayNotFound = errors.New("payment gateway: status 404")

// GatewayClient implements Provider over the HTTP contract in docs/payments.md.
type GatewayClient struct {
	baseURL    string
	key        string
	httpClient *http.Client
}

// NewGatewayClient returns a client for PAYMENT_GATEWAY_URL and PAYMENT_GATEWAY_KEY.
func NewGatewayClient(gatewayURL, key string) (*GatewayClient, error) {
	address, err := url.Parse(gatewayURL)
	if err != nil || address.Host == "" || !isSecure(address) {
		return nil, errors.New("PAYMENT_GATEWAY_URL must be an https address, or an http address on loopback")
	}
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return &GatewayClient{
		baseURL: strings.TrimRight(gatewayURL, "/"),
		key:     key,
		httpClient: &http.Client{
			Transport: transport,
			Timeout:   gatewayTimeout,
			// A redirect could end in another server's 404, which would read as "not charged".
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}, nil
}

func isSecure(address *url.URL) bool {
	return address.Scheme == "https" || (address.Scheme == "http" && config.IsLoopbackHost(address.Hostname()))
}

// sendRequest sends body, and decodes and validates the response into result. Either may be nil.
func (c *GatewayClient) sendRequest(ctx context.Context, method, path string, body, result any) error {
	var encodedBody bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&encodedBody).Encode(body); err != nil {
			return err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, &encodedBody)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.key)
	request.Header.Set("Content-Type", "application/json")
	response, err := c.httpClient.Do(request)
	if err != nil {
		// The outer url.Error holds the path, which can hold a vault id that must not be logged.
		return fmt.Errorf("payment gateway: %w", errors.Unwrap(err))
	}
	defer response.Body.Close()

	switch {
	case response.StatusCode == http.StatusNotFound:
		return errGatewayNotFound
	case response.StatusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("payment gateway: status %d", response.StatusCode)
	case result == nil:
		return nil
	}
	if err := json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(result); err != nil {
		return fmt.Errorf("payment gateway: decode the response: %w", err)
	}
	return validateResponse(result)
}

// validateResponse does not wrap the validation error, which would blame the API's caller.
func validateResponse(response any) error {
	if err := validation.ValidateStruct(response); err != nil {
		return errors.New("payment gateway: invalid response: " + err.Error())
	}
	return nil
}
