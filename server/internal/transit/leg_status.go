package transit

import (
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/planner"
)

// GetLegStatus implements routing.Provider.
func (p *Provider) GetLegStatus(legID string) routing.LegStatus {
	snapshot := p.current.Load()
	ride, found := snapshot.findRide(legID)
	if !found {
		return routing.LegStatus{State: routing.LegStateUnknown}
	}
	return snapshot.getRideStatus(ride)
}

func (s *snapshot) getRideStatus(ride planner.Ride) routing.LegStatus {
	update := s.realtime.Overlay.GetUpdate(ride.Run)
	alertIDs := s.realtime.FindRideAlertIDs(ride.Run, ride.FromPosition, ride.ToPosition)
	if !update.ServesStop(ride.FromPosition) || !update.ServesStop(ride.ToPosition) {
		return routing.LegStatus{State: routing.LegStateCancelled, AlertIDs: alertIDs}
	}
	from, to := update.GetStop(ride.FromPosition), update.GetStop(ride.ToPosition)
	return routing.LegStatus{
		State:             routing.LegStateRunning,
		DepartureDelaySec: getDelaySec(from.State, from.DepartureDelay),
		ArrivalDelaySec:   getDelaySec(to.State, to.ArrivalDelay),
		AlertIDs:          alertIDs,
	}
}
