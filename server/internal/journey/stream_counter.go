package journey

import (
	"net/netip"
	"sync"

	"kinme.app/server/internal/apperror"
)

// The limits on one replica's open departure streams.
const (
	MaxStreamCount = 5000
	// MaxStreamCountPerAddress allows for a hotel, whose guests share one address.
	MaxStreamCountPerAddress = 100
)

// ipv6ClientPrefixBits groups IPv6 addresses, because one client can use its whole /64 network.
const ipv6ClientPrefixBits = 64

// streamCounter counts open streams. Its zero value is ready to use.
type streamCounter struct {
	mutex          sync.Mutex
	totalCount     int
	countByNetwork map[netip.Prefix]int
}

func (c *streamCounter) acquireSlot(address netip.Addr) (release func(), err error) {
	network := netip.PrefixFrom(address, min(address.BitLen(), ipv6ClientPrefixBits)).Masked()
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.countByNetwork[network] >= MaxStreamCountPerAddress {
		return nil, apperror.ErrRateLimited.WithReason(
			"a client address may have at most %d open streams", MaxStreamCountPerAddress)
	}
	if c.totalCount >= MaxStreamCount {
		return nil, apperror.ErrServiceUnavailable.WithReason("the server has its maximum of %d open streams", MaxStreamCount)
	}
	if c.countByNetwork == nil {
		c.countByNetwork = map[netip.Prefix]int{}
	}
	c.totalCount++
	c.countByNetwork[network]++
	return func() { c.releaseSlot(network) }, nil
}

func (c *streamCounter) releaseSlot(network netip.Prefix) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.totalCount--
	c.countByNetwork[network]--
	if c.countByNetwork[network] == 0 {
		delete(c.countByNetwork, network)
	}
}
