package ratelimit_test

import (
	"net/netip"
	"reflect"
	"testing"

	"kinme.app/server/internal/config"
	"kinme.app/server/internal/keyedhash"
	"kinme.app/server/internal/ratelimit"
	"kinme.app/server/test/assert"
)

func TestClientsShareBucketOnlyWithinOneIPv6Network(t *testing.T) {
	hasher, err := keyedhash.New(config.GenerateKey(), "test")
	assert.NoError(t, err)
	limit := ratelimit.Limit{Name: "requests"}
	for _, testCase := range []struct {
		firstAddress, secondAddress string
		expected                    bool
	}{
		{"2001:db8:0:1::1", "2001:db8:0:1:ffff::2", true},
		{"2001:db8:0:1::1", "2001:db8:0:2::1", false},
		{"192.0.2.1", "192.0.2.2", false},
	} {
		t.Run(testCase.secondAddress, func(t *testing.T) {
			first := limit.GetClientBucket(hasher, netip.MustParseAddr(testCase.firstAddress))
			second := limit.GetClientBucket(hasher, netip.MustParseAddr(testCase.secondAddress))

			assert.Equal(t, reflect.DeepEqual(first, second), testCase.expected)
		})
	}
}
