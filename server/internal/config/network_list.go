package config

import (
	"fmt"
	"net/netip"
	"strings"
)

// NetworkList is a comma-separated setting of CIDR networks and single IP addresses.
type NetworkList []netip.Prefix

// UnmarshalText implements encoding.TextUnmarshaler.
func (l *NetworkList) UnmarshalText(text []byte) error {
	for entry := range strings.SplitSeq(string(text), ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = fmt.Sprintf("%s/%d", address, address.BitLen())
		}
		network, err := netip.ParsePrefix(entry)
		if err != nil {
			return fmt.Errorf("must list IP addresses or CIDR networks, got %q", entry)
		}
		*l = append(*l, network)
	}
	return nil
}
