package journey_test

import (
	"context"
	"io"
	"net/netip"
	"testing"
	"testing/synctest"
	"time"

	"kinme.app/server/dev/fakerouting"
	"kinme.app/server/internal/apperror"
	"kinme.app/server/internal/clock"
	"kinme.app/server/internal/journey"
	"kinme.app/server/internal/routing"
	"kinme.app/server/test/assert"
)

// These tests run on synctest's clock, which starts at midnight and advances only while all wait.

// streamRecord is what one stream has sent. Read it after synctest.Wait.
type streamRecord struct {
	lists          []routing.DepartureList
	heartbeatCount int
	hasEnded       bool
	err            error
}

func newService(provider routing.Provider) *journey.Service {
	return journey.NewService(journey.Dependencies{Clock: clock.System{}, Routing: provider})
}

func startStream(ctx context.Context, service *journey.Service, clientAddress netip.Addr) *streamRecord {
	record := &streamRecord{}
	go func() {
		record.err = service.StreamDepartures(ctx, journey.DepartureSubscription{
			StopID:        fakerouting.AtamiStopID,
			ClientAddress: clientAddress,
			SendDepartures: func(list routing.DepartureList) error {
				record.lists = append(record.lists, list)
				return nil
			},
			SendHeartbeat: func() error {
				record.heartbeatCount++
				return nil
			},
		})
		record.hasEnded = true
	}()
	synctest.Wait()
	return record
}

// getAddress returns a documentation address whose /64 network is given by networkIndex.
func getAddress(networkIndex, hostIndex int) netip.Addr {
	return netip.AddrFrom16([16]byte{0x20, 0x01, 0x0d, 0xb8, 7: byte(networkIndex), 15: byte(hostIndex)})
}

func advanceTime(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}

func TestUnchangedStreamSendsOnlyHeartbeats(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		record := startStream(t.Context(), newService(fakerouting.New()), getAddress(0, 0))

		advanceTime(3 * journey.HeartbeatInterval)

		assert.Equal(t, len(record.lists), 1)
		assert.Equal(t, record.heartbeatCount, 3)
	})
}

func TestStreamSendsProviderChangeWithoutWaitingForPoll(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		provider := fakerouting.New()
		record := startStream(t.Context(), newService(provider), getAddress(0, 0))

		provider.SetDepartureDelay(time.Minute)
		synctest.Wait()

		assert.Equal(t, len(record.lists), 2)
	})
}

func TestStreamSendsListWhenDepartureHasLeft(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		advanceTime(time.Hour - time.Second)
		record := startStream(t.Context(), newService(fakerouting.New()), getAddress(0, 0))

		advanceTime(journey.PollInterval)

		assert.Equal(t, len(record.lists), 2)
	})
}

func TestStreamEndsAtItsMaximumDuration(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		record := startStream(t.Context(), newService(fakerouting.New()), getAddress(0, 0))

		advanceTime(journey.MaxStreamDuration)

		assert.Equal(t, record.hasEnded, true)
		assert.NoError(t, record.err)
	})
}

func TestStreamEndsWhenSendFails(t *testing.T) {
	err := newService(fakerouting.New()).StreamDepartures(t.Context(), journey.DepartureSubscription{
		StopID:         fakerouting.AtamiStopID,
		SendDepartures: func(routing.DepartureList) error { return io.ErrClosedPipe },
	})

	assert.ErrorIs(t, err, io.ErrClosedPipe)
}

func TestAddressesOfOneIPv6NetworkShareStreamLimit(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newService(fakerouting.New())
		for hostIndex := range journey.MaxStreamCountPerAddress {
			startStream(t.Context(), service, getAddress(0, hostIndex))
		}

		assert.ErrorIs(t, startStream(t.Context(), service, getAddress(0, 255)).err, apperror.ErrRateLimited)
	})
}

func TestEndedStreamsReleaseTheirSlots(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newService(fakerouting.New())
		cancelledCtx, cancel := context.WithCancel(t.Context())
		cancel()
		for range journey.MaxStreamCount {
			startStream(cancelledCtx, service, getAddress(0, 0))
		}

		assert.Equal(t, len(startStream(t.Context(), service, getAddress(0, 0)).lists), 1)
	})
}

func TestTotalStreamCountIsLimited(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := newService(fakerouting.New())
		for index := range journey.MaxStreamCount {
			startStream(t.Context(), service, getAddress(index/journey.MaxStreamCountPerAddress, 0))
		}

		assert.ErrorIs(t, startStream(t.Context(), service, getAddress(255, 0)).err, apperror.ErrServiceUnavailable)
	})
}
