package middleware

import (
	"net/http"
	"net/netip"
	"testing"

	"kinme.app/server/test/assert"
)

func TestFindClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	for name, testCase := range map[string]struct{ peer, forwardedFor, expected string }{
		"ignores the header from an untrusted peer": {"203.0.113.9:1", "198.51.100.1", "203.0.113.9"},
		"reads the header from a trusted proxy":     {"192.0.2.1:1", "198.51.100.1", "198.51.100.1"},
		"ignores entries that the client wrote":     {"192.0.2.1:1", "203.0.113.7, 198.51.100.1", "198.51.100.1"},
		"follows a chain of trusted proxies":        {"192.0.2.1:1", "198.51.100.1, 192.0.2.2", "198.51.100.1"},
		"keeps the proxy for a malformed entry":     {"192.0.2.1:1", "unknown", "192.0.2.1"},
	} {
		t.Run(name, func(t *testing.T) {
			request := &http.Request{
				RemoteAddr: testCase.peer,
				Header:     http.Header{"X-Forwarded-For": {testCase.forwardedFor}},
			}

			assert.Equal(t, findClientAddress(request, trustedProxies).String(), testCase.expected)
		})
	}
}
