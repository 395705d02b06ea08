// Package middleware holds the HTTP middleware that the API and the back office share.
package middleware

import (
	"context"
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

type clientAddressKey struct{}

// ResolveClientAddress stores the client's address in the request context. X-Forwarded-For is read
// from the right, and only for as long as the hop that wrote the entry is in trustedProxies.
func ResolveClientAddress(trustedProxies []netip.Prefix, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		address := findClientAddress(request, trustedProxies)
		next.ServeHTTP(writer, request.WithContext(context.WithValue(request.Context(), clientAddressKey{}, address)))
	})
}

// GetClientAddress returns the address that ResolveClientAddress stored.
func GetClientAddress(ctx context.Context) netip.Addr {
	address, _ := ctx.Value(clientAddressKey{}).(netip.Addr)
	return address
}

func findClientAddress(request *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	peer, _ := netip.ParseAddrPort(request.RemoteAddr)
	address := peer.Addr().Unmap()
	entries := strings.Split(strings.Join(request.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(entries) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		if !isTrusted {
			break
		}
		forwardedAddress, err := netip.ParseAddr(strings.TrimSpace(entry))
		if err != nil {
			break
		}
		address = forwardedAddress.Unmap()
	}
	return address
}
