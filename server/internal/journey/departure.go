package journey

import (
	"context"
	"net/netip"
	"reflect"
	"time"

	"kinme.app/server/internal/routing"
)

const (
	// MaxStreamDuration ends a departure stream, so an abandoned one does not keep its slot.
	MaxStreamDuration = 30 * time.Minute
	// HeartbeatInterval is shorter than the idle timeout of common proxies.
	HeartbeatInterval = 15 * time.Second
	// PollInterval is how often a stream checks for changes that the passing of time causes.
	PollInterval = 2 * time.Second
)

// DepartureSubscription is one client's stream of a stop's departures.
type DepartureSubscription struct {
	StopID        string
	ClientAddress netip.Addr
	// ShutdownSignal ends the stream when it is closed.
	ShutdownSignal <-chan struct{}
	SendDepartures func(routing.DepartureList) error
	SendHeartbeat  func() error
}

// ListDepartures returns the stop's next departures from queryTime, which is nil for now.
func (s *Service) ListDepartures(stopID string, queryTime *time.Time) (routing.DepartureList, error) {
	from, err := s.resolveTime(queryTime)
	if err != nil {
		return routing.DepartureList{}, err
	}
	return s.routing.ListDepartures(stopID, from)
}

// StreamDepartures sends the departures at once and after every change. It returns nil when ctx is
// cancelled, on shutdown and after MaxStreamDuration. It refuses an unknown stop or a stream over
// the limits before it sends anything.
func (s *Service) StreamDepartures(ctx context.Context, subscription DepartureSubscription) error {
	release, err := s.streams.acquireSlot(subscription.ClientAddress)
	if err != nil {
		return err
	}
	defer release()
	ctx, cancel := context.WithTimeout(ctx, MaxStreamDuration)
	defer cancel()
	pollTicks, heartbeatTicks := time.Tick(PollInterval), time.Tick(HeartbeatInterval)

	var lastSent *routing.DepartureList
	for {
		// Watching starts before the read, so a change between the two is not missed.
		changeSignal := s.routing.WatchChanges()
		list, err := s.ListDepartures(subscription.StopID, nil)
		if err != nil {
			return err
		}
		if !reflect.DeepEqual(&list, lastSent) {
			if err := subscription.SendDepartures(list); err != nil {
				return err
			}
			lastSent = &list
		}
		select {
		case <-ctx.Done():
			return nil
		case <-subscription.ShutdownSignal:
			return nil
		case <-heartbeatTicks:
			if err := subscription.SendHeartbeat(); err != nil {
				return err
			}
		case <-changeSignal:
		case <-pollTicks:
		}
	}
}
