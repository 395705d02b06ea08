package transit

import (
	"kinme.app/server/internal/geo"
	"kinme.app/server/internal/routing"
	"kinme.app/server/internal/transit/timetable"
)

// ListStops implements routing.Provider. It leaves out stops that no trip serves.
func (p *Provider) ListStops() []routing.Stop {
	return p.current.Load().stops
}

// FindNearestStop implements routing.Provider.
func (p *Provider) FindNearestStop(position geo.Point) (routing.Stop, bool) {
	schedule := p.current.Load().timetable
	footpaths := schedule.ListFootpaths(position, timetable.MaxPlaceWalkMeters)
	if len(footpaths) == 0 {
		return routing.Stop{}, false
	}
	return newStop(schedule.Stops[schedule.ChildStops[footpaths[0].ChildStop].Stop]), true
}

func listServedStops(schedule *timetable.Timetable) []routing.Stop {
	var stops []routing.Stop
	for _, stop := range schedule.Stops {
		if len(stop.Modes) > 0 {
			stops = append(stops, newStop(stop))
		}
	}
	return stops
}

func newStop(stop timetable.Stop) routing.Stop {
	return routing.Stop{ID: stop.ID, Name: stop.Name, Position: stop.Position, Modes: stop.Modes}
}
